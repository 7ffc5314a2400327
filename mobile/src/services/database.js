// The on-device SQLite database that holds the diary.
import { openDatabaseAsync } from 'expo-sqlite';

export function openDatabase() {
  return openDatabaseAsync('aftersip.db');
}
