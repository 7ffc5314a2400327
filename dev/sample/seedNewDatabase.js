// Writes a starting diary through the app's own storage engine.
import { openSqliteStorage } from '@aftersip/mobile/src/store/persistence/sqliteStorage';

/**
 * Does nothing unless `database` has just been created. `buildSeed()` returns `{ diary, settings?,
 * photoUrls? }`, where `photoUrls` maps each `photoUri` to the URL of a JPEG.
 */
export async function seedNewDatabase(database, photos, buildSeed) {
  const { user_version: formatVersion } = await database.getFirstAsync('PRAGMA user_version');
  if (formatVersion > 0) return;

  const { diary, settings, photoUrls = {} } = buildSeed();
  for (const [photoUri, url] of Object.entries(photoUrls)) {
    const response = await fetch(url);
    await photos.writePhoto(photoUri, new Uint8Array(await response.arrayBuffer()));
  }

  const storage = await openSqliteStorage(database);
  const emptyState = await storage.getItem();
  const lastOpenedAt = new Date().toISOString();
  await storage.setItem('root', {
    ...emptyState,
    diary: { ...emptyState.diary, ...diary },
    settings: { ...emptyState.settings, isOnboarded: true, lastOpenedAt, ...settings },
  });
  await storage.waitForLastWrite();
}
