// Stand-ins for the services that a browser lacks.
import { createMemoryReminders } from '../../../test/support/memoryReminders';
import DateTimeInput from './DateTimeInput';
import { showDialog } from './dialogs';
import { documents } from './documents';
import { createBrowserFiles } from './files';
import { createBrowserSystem } from './system';

const secureStorage = {
  getItem: async (key) => localStorage.getItem(key),
  setItem: async (key, value) => localStorage.setItem(key, value),
  removeItem: async (key) => localStorage.removeItem(key),
};

export function createBrowserStandIns(deviceServices) {
  const { files, filesLoaded } = createBrowserFiles();
  return {
    DateTimePicker: DateTimeInput,
    documents,
    files,
    // The app renders once the database is open, and then resolves file URIs synchronously.
    openDatabase: () => filesLoaded.then(deviceServices.openDatabase),
    reminders: createMemoryReminders(),
    secureStorage,
    showDialog,
    system: createBrowserSystem(deviceServices.system),
  };
}
