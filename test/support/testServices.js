// The services that the store needs, for tests on Node: real SQLite, the rest in memory.
import { randomUUID } from 'node:crypto';
import { createAnalytics } from '@aftersip/mobile/src/services/analytics';
import { createPhotoStore } from '@aftersip/mobile/src/services/photos';
import { createBillingSwitch } from '../../dev/standIns/billingSwitch';
import { createFakeApi } from './fakeApi';
import { createMemoryFiles, createMemoryImages } from './memoryFiles';
import { createMemoryReminders } from './memoryReminders';
import { openNodeDatabase } from './nodeDatabase';

function createMemoryStorage() {
  const valuesByKey = new Map();
  return {
    getItem: async (key) => valuesByKey.get(key) ?? null,
    setItem: async (key, value) => valuesByKey.set(key, value),
    removeItem: async (key) => valuesByKey.delete(key),
  };
}

/** Calling createAppStore again with the same services is a restart of the app. */
export function createTestServices({
  database = openNodeDatabase(),
  purchaseOutcome = 'success',
  ...overrides
} = {}) {
  const baseServices = {
    api: createFakeApi(),
    appVersion: '1.0.0',
    files: createMemoryFiles(),
    generateId: () => randomUUID(),
    images: createMemoryImages(),
    network: { isOffline: async () => false, subscribe: () => () => {} },
    openDatabase: async () => database,
    reminders: createMemoryReminders(),
    secureStorage: createMemoryStorage(),
    ...overrides,
  };
  return {
    analytics: createAnalytics(baseServices),
    billing: createBillingSwitch({ ...baseServices, chooseOutcome: () => purchaseOutcome }),
    photos: createPhotoStore(baseServices),
    ...baseServices,
  };
}
