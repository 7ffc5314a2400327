// Brings the scheduled notifications in line with the current state.
import { planReminders } from '../../lib/reminders/plan';
import { reconcileReminders } from '../../lib/reminders/reconcile';

/** `t` translates the notification text. */
export function syncReminders(t) {
  return (_dispatch, getState, { enqueueReminderSync, services: { reminders } }) =>
    enqueueReminderSync(async () => {
      await reminders.setChannelName(t('settings.reminders'));
      const isPermitted = (await reminders.getPermission()) === 'granted';
      const { diary, settings } = getState();
      const plan = isPermitted ? planReminders({ diary, settings, now: new Date() }) : [];
      await reconcileReminders(plan, reminders, t);
    });
}
