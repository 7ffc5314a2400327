// Renders the whole app on fake timers, over real SQLite and the fake API.
import App from '@aftersip/mobile/App';
import { deviceServices } from '@aftersip/mobile/src/services/deviceServices';
import { createAppStore } from '@aftersip/mobile/src/store/createAppStore';
import { render, screen } from '@testing-library/react-native';
import { Alert } from 'react-native';
import { buildDiary } from '../../../dev/sample/buildDiary';
import { seedNewDatabase } from '../../../dev/sample/seedNewDatabase';
import { createTestServices } from '../testServices';
import { settleApp } from './user';

export const START_TIME = new Date('2030-06-15T20:00:00+02:00');

beforeEach(() => {
  jest.useFakeTimers({ now: START_TIME });
  jest.spyOn(Alert, 'alert').mockImplementation(() => {});
});

/** `overrides` is as for createTestServices. Its `system` replaces members of the real service. */
export function createAppServices({ system, ...overrides } = {}) {
  return {
    ...deviceServices,
    ...createTestServices(overrides),
    system: { ...deviceServices.system, restartApp: jest.fn(), ...system },
  };
}

export async function renderApp(services) {
  render(<App services={services} />);
  await settleApp();
}

/**
 * Starts the app past onboarding and returns its services. `drinks` and `wishlist` are as for
 * buildDiary; other options are service overrides.
 */
export async function startApp({ drinks, wishlist, settings, ...overrides } = {}) {
  const services = createAppServices(overrides);
  const seed = { diary: buildDiary({ drinks, wishlist }), settings };
  await seedNewDatabase(await services.openDatabase(), services.photos, () => seed);
  await renderApp(services);
  return services;
}

export async function restartApp(services) {
  screen.unmount();
  await renderApp(services);
}

/** Resolves with the state that a restart would load. */
export async function readStoredState(services) {
  return (await createAppStore(services)).getState();
}

/** While `isReadOnly` is true, SQLite itself rejects every write. */
export async function setDatabaseReadOnly(services, isReadOnly) {
  const database = await services.openDatabase();
  await database.execAsync(`PRAGMA query_only = ${isReadOnly}`);
}
