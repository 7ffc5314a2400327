import { reminders } from '@aftersip/mobile/src/services/reminders';
import { Platform } from 'react-native';
import { DENIED, emitNativeEvent, GRANTED, nativeModules } from '../support/phone/nativeModules';

const {
  ExpoNotificationChannelManager: channelManager,
  ExpoNotificationPermissionsModule: permissions,
  ExpoNotificationPresenter: presenter,
  ExpoNotificationScheduler: scheduler,
  ExpoNotificationsEmitter: emitter,
} = nativeModules;

const DATE = new Date('2030-06-16T10:00:00+02:00');
const CONTENT = { title: 'How was it?', body: 'Rate it.', kind: 'rateOne', targetId: 'tasting-1' };

/** Resolves with the request as the platform reports it back: Android's data is a JSON string. */
async function scheduleReminder(reminderContent) {
  await reminders.schedule('reminder-1', DATE, reminderContent);
  const [identifier, { data, ...text }] = scheduler.scheduleNotificationAsync.mock.lastCall;
  const payload = Platform.select({ ios: { data }, android: { dataString: JSON.stringify(data) } });
  return { identifier, content: { ...text, ...payload } };
}

test.each([
  ['granted', GRANTED],
  ['denied', DENIED],
  // Android 13 reports the status "denied" before it has ever asked.
  ['undetermined', { ...DENIED, canAskAgain: true }],
])('getPermission reports "%s"', async (expectedPermission, nativeResponse) => {
  permissions.getPermissionsAsync.mockResolvedValue(nativeResponse);
  expect(await reminders.getPermission()).toBe(expectedPermission);
});

test('setChannelName creates a channel on Android only', async () => {
  await reminders.setChannelName('Erinnerungen');
  expect(channelManager.setNotificationChannelAsync.mock.calls).toMatchObject(
    Platform.select({ ios: [], android: [['reminders', { name: 'Erinnerungen' }]] }),
  );
});

test('schedule uses a date trigger on that channel', async () => {
  await scheduleReminder(CONTENT);
  const [, , trigger] = scheduler.scheduleNotificationAsync.mock.lastCall;
  expect(trigger).toEqual({ type: 'date', timestamp: DATE.getTime(), channelId: 'reminders' });
});

test.each(['tasting-1', null])(
  'listScheduled gives back a reminder with targetId=%s',
  async (targetId) => {
    const content = { ...CONTENT, targetId };
    scheduler.getAllScheduledNotificationsAsync.mockResolvedValue([
      await scheduleReminder(content),
    ]);
    expect(await reminders.listScheduled()).toEqual([{ id: 'reminder-1', date: DATE, content }]);
  },
);

test('cancel removes one reminder', async () => {
  await reminders.cancel('reminder-1');
  expect(scheduler.cancelScheduledNotificationAsync).toHaveBeenCalledWith('reminder-1');
});

test('cancelAll also removes delivered reminders', async () => {
  await reminders.cancelAll();
  expect(scheduler.cancelAllScheduledNotificationsAsync).toHaveBeenCalled();
  expect(presenter.dismissAllNotificationsAsync).toHaveBeenCalled();
});

describe('subscribeToTaps', () => {
  const listener = jest.fn();
  const buildResponse = async () => ({
    notification: { request: await scheduleReminder(CONTENT) },
  });

  test('reports a tap while the app runs', async () => {
    reminders.subscribeToTaps(listener);
    emitNativeEvent('onDidReceiveNotificationResponse', await buildResponse());
    expect(listener.mock.calls).toEqual([[CONTENT]]);
  });

  test('reports the tap that started the app, and clears it', async () => {
    emitter.getLastNotificationResponse.mockReturnValue(await buildResponse());
    reminders.subscribeToTaps(listener);
    expect(listener.mock.calls).toEqual([[CONTENT]]);
    expect(emitter.clearLastNotificationResponse).toHaveBeenCalled();
  });
});
