import { act, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { createMemoryReminders } from '../support/memoryReminders';
import { readStoredState, restartApp, startApp } from '../support/phone/renderApp';
import {
  advanceTime,
  pressAlertButton,
  pressLabel,
  pressText,
  returnToApp,
  sendEvent,
  settleApp,
} from '../support/phone/user';

const drinks = [{ name: 'Harbor IPA', tastings: [{ rating: null }] }];
const MINUTE_MS = 60_000;

async function openSettings(options) {
  const services = await startApp(options);
  await pressText('Settings');
  return services;
}

const turnSwitchOff = (label) => sendEvent(screen.getByLabelText(label), 'valueChange', false);

async function findRateReminder({ reminders }) {
  return (await reminders.listScheduled()).find(({ content }) => content.kind === 'rateOne');
}

describe('Settings', () => {
  test('keeps the dark theme across a restart', async () => {
    const services = await openSettings();
    await pressText('Dark');
    await restartApp(services);
    await pressText('Settings');
    expect(screen.getByRole('radio', { checked: true })).toHaveTextContent(/Dark/);
  });

  test('sends no queued event after the analytics opt-out', async () => {
    const { api } = await openSettings();
    await turnSwitchOff('Share anonymous usage data');
    await advanceTime(MINUTE_MS);
    expect(api.listRequests('sendEvents')).toEqual([]);
  });

  test('"Delete all data" empties the diary and returns to onboarding', async () => {
    const services = await openSettings({ drinks });
    await pressText('Delete all data');
    await pressAlertButton('Delete');
    expect(screen.getByText('Welcome to Aftersip')).toBeOnTheScreen();
    expect((await readStoredState(services)).diary.drinks).toEqual([]);
  });
});

describe('a denied notification permission', () => {
  const openWithDeniedPermission = () =>
    openSettings({ drinks, reminders: createMemoryReminders({ permission: 'denied' }) });

  test('shows a link to the system’s settings', async () => {
    await openWithDeniedPermission();
    await sendEvent(screen.getByRole('link', { name: /Enable in system settings/ }), 'press');
    expect(Linking.openSettings).toHaveBeenCalledTimes(1);
  });

  test('is checked again on return to the app', async () => {
    const services = await openWithDeniedPermission();
    services.reminders.setPermission('granted');
    await returnToApp();
    expect(screen.queryByText('Enable in system settings')).toBeNull();
    expect(await findRateReminder(services)).toBeDefined();
  });
});

describe('the rate reminder', () => {
  async function tapRateReminder(services) {
    const { id } = await findRateReminder(services);
    act(() => services.reminders.simulateTap(id));
    await settleApp();
  }

  test('is scheduled for 10:00 the next day', async () => {
    const services = await startApp({ drinks });
    expect((await findRateReminder(services)).date).toEqual(new Date('2030-06-16T10:00:00+02:00'));
  });

  test('is cancelled by its switch', async () => {
    const services = await openSettings({ drinks });
    await turnSwitchOff('Unrated tastings');
    expect(await findRateReminder(services)).toBeUndefined();
  });

  test('opens its tasting when tapped', async () => {
    await tapRateReminder(await startApp({ drinks }));
    expect(screen.getByText('Edit tasting')).toBeOnTheScreen();
  });

  test('closes an open sheet when tapped', async () => {
    const services = await startApp({ drinks });
    await pressLabel('Add');
    await tapRateReminder(services);
    expect(screen.queryByTestId('native-modal', { includeHiddenElements: true })).toBeNull();
  });
});
