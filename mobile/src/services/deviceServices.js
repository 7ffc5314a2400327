// The services that wrap the phone itself.
import DateTimePicker from '@react-native-community/datetimepicker';
import Constants from 'expo-constants';
import { randomUUID } from 'expo-crypto';
import { openDatabase } from './database';
import { showDialog } from './dialogs';
import { documents } from './documents';
import { files } from './files';
import { haptics } from './haptics';
import { imagePicker } from './imagePicker';
import { images } from './images';
import { network } from './network';
import { reminders } from './reminders';
import { secureStorage } from './secureStorage';
import { system } from './system';

export const deviceServices = {
  appVersion: Constants.expoConfig.version,
  DateTimePicker,
  documents,
  files,
  generateId: randomUUID,
  haptics,
  imagePicker,
  images,
  network,
  openDatabase,
  reminders,
  secureStorage,
  showDialog,
  system,
};
