// Local notifications. `content` is `{ title, body, kind, targetId }`.
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

const CHANNEL_ID = 'reminders';

Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: false,
    shouldSetBadge: false,
  }),
});

function getPermissionStatus({ granted, canAskAgain }) {
  if (granted) return 'granted';
  return canAskAgain ? 'undetermined' : 'denied';
}

function convertRequest({ identifier, content: { title, body, data } }) {
  const { kind, targetId = null, timestamp } = data;
  return { id: identifier, date: new Date(timestamp), content: { title, body, kind, targetId } };
}

export const reminders = {
  /** Resolves with "granted", "denied" or "undetermined". */
  getPermission: async () => getPermissionStatus(await Notifications.getPermissionsAsync()),

  /** Android shows its prompt only once setChannelName has created the channel. */
  requestPermission: async () => getPermissionStatus(await Notifications.requestPermissionsAsync()),

  /** Creates or renames the Android channel. It does nothing on iOS. */
  async setChannelName(name) {
    if (Platform.OS !== 'android') return;
    const importance = Notifications.AndroidImportance.DEFAULT;
    await Notifications.setNotificationChannelAsync(CHANNEL_ID, { name, importance });
  },

  async schedule(id, date, { title, body, kind, targetId }) {
    await Notifications.scheduleNotificationAsync({
      identifier: id,
      // The platforms report a scheduled trigger differently, so the time is kept in the data.
      content: {
        title,
        body,
        data: { kind, timestamp: date.getTime(), ...(targetId && { targetId }) },
      },
      trigger: {
        type: Notifications.SchedulableTriggerInputTypes.DATE,
        date,
        channelId: CHANNEL_ID,
      },
    });
  },

  cancel: (id) => Notifications.cancelScheduledNotificationAsync(id),

  /** Also removes delivered notifications, which name drinks. */
  async cancelAll() {
    await Notifications.cancelAllScheduledNotificationsAsync();
    await Notifications.dismissAllNotificationsAsync();
  },

  async listScheduled() {
    const requests = await Notifications.getAllScheduledNotificationsAsync();
    return requests.map(convertRequest);
  },

  /** Calls `listener(content)` for each tap, including the one that started the app. */
  subscribeToTaps(listener) {
    function handleResponse(response) {
      Notifications.clearLastNotificationResponse();
      listener(convertRequest(response.notification.request).content);
    }
    const launchResponse = Notifications.getLastNotificationResponse();
    if (launchResponse) handleResponse(launchResponse);
    const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
    return () => subscription.remove();
  },
};
