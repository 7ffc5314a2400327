import { act, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Platform } from 'react-native';
import { createMemoryReminders } from '../support/memoryReminders';
import { openNodeDatabase } from '../support/nodeDatabase';
import { nativeModules } from '../support/phone/nativeModules';
import {
  createAppServices,
  readStoredState,
  renderApp,
  restartApp,
  startApp,
} from '../support/phone/renderApp';
import { pressText } from '../support/phone/user';

const SWISS_LOCALE = {
  languageTag: 'en-CH',
  languageCode: 'en',
  regionCode: 'CH',
  currencyCode: 'CHF',
};

async function completeOnboarding(lastButtonText) {
  const services = createAppServices({
    reminders: createMemoryReminders({ permission: 'undetermined' }),
    system: { getLocales: () => [SWISS_LOCALE] },
  });
  await renderApp(services);
  for (const text of ['Continue', 'Continue', 'Continue', lastButtonText]) await pressText(text);
  return services;
}

describe('onboarding', () => {
  test('leads to the empty Library', async () => {
    await completeOnboarding('Not now');
    expect(screen.getByText('Log your first drink')).toBeOnTheScreen();
  });

  if (Platform.OS === 'android') {
    test('goes back a step with the system’s back button', async () => {
      await renderApp(createAppServices());
      await pressText('Continue');
      await act(async () => DeviceEventEmitter.emit('hardwareBackPress'));
      expect(screen.getByText('Welcome to Aftersip')).toBeOnTheScreen();
    });
  }

  test('stores the currency of the device’s region', async () => {
    const services = await completeOnboarding('Not now');
    expect((await readStoredState(services)).settings.currency).toBe('CHF');
  });

  test.each([
    ['Allow notifications', 'granted'],
    ['Not now', 'undetermined'],
  ])('"%s" leaves the notification permission %s', async (buttonText, expectedPermission) => {
    const { reminders } = await completeOnboarding(buttonText);
    expect(await reminders.getPermission()).toBe(expectedPermission);
  });
});

describe('an unreadable diary', () => {
  async function startWithOneFailedOpen() {
    const openDatabase = jest.fn(async () => openNodeDatabase());
    openDatabase.mockRejectedValueOnce(new Error('disk I/O error'));
    await renderApp(createAppServices({ openDatabase }));
  }

  test('gets its own screen in place of the splash screen', async () => {
    await startWithOneFailedOpen();
    expect(screen.getByText('Your diary couldn’t be opened')).toBeOnTheScreen();
    expect(nativeModules.ExpoSplashScreen.hide).toHaveBeenCalled();
  });

  test('can be opened again', async () => {
    await startWithOneFailedOpen();
    await pressText('Try again');
    expect(screen.getByText('Welcome to Aftersip')).toBeOnTheScreen();
  });

  test('asks for an update when its format is newer', async () => {
    const database = openNodeDatabase();
    await database.execAsync('PRAGMA user_version = 999');
    await renderApp(createAppServices({ database }));
    expect(screen.getByText(/saved by a newer version/)).toBeOnTheScreen();
  });
});

describe('a rendering error', () => {
  async function crashDrinkDetail() {
    // No release stores this currency, so formatting the price throws.
    const tastings = [{ priceMinor: 650, currency: 'XXX' }];
    const services = await startApp({ drinks: [{ name: 'Harbor IPA', tastings }] });
    console.error.mockImplementation(() => {});
    await pressText('Harbor IPA');
    return services;
  }

  test('shows the crash screen, which restarts the app', async () => {
    const { system } = await crashDrinkDetail();
    expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
    await pressText('Restart');
    expect(system.restartApp).toHaveBeenCalledTimes(1);
  });

  test('is reported after the restart', async () => {
    const services = await crashDrinkDetail();
    await restartApp(services);
    await services.analytics.flushEvents();
    expect(services.api.listRequests('sendEvents')[0].events).toContainEqual({
      name: 'crash',
      properties: expect.objectContaining({ errorClass: 'TypeError', isFatal: true }),
    });
  });
});

describe('the layout direction', () => {
  test('causes no restart when it suits the system’s language', async () => {
    const { system } = await startApp();
    expect(system.restartApp).not.toHaveBeenCalled();
  });

  test('is corrected by a restart after the system’s language has changed', async () => {
    const { system } = await startApp({
      system: { getLayoutDirection: () => 'rtl', setLayoutDirection: jest.fn() },
    });
    expect(system.setLayoutDirection).toHaveBeenCalledWith('ltr');
    expect(system.restartApp).toHaveBeenCalledTimes(1);
  });

  test('causes no second restart when the first did not correct it', async () => {
    const services = await startApp({ system: { getLayoutDirection: () => 'rtl' } });
    await restartApp(services);
    expect(services.system.restartApp).toHaveBeenCalledTimes(1);
  });
});
