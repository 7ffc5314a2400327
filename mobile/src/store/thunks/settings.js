// Changes preferences, and resets the app.
import { EMPTY_DIARY } from '../../lib/diary/entities';
import { slicesReplaced } from '../rootReducer';
import { selectSettings } from '../selectors/device';
import { DEFAULT_SETTINGS, settingsChanged } from '../slices/settings';
import { commitChange } from './commit';

export function updateSettings(changes) {
  return commitChange(settingsChanged(changes));
}

/** Deletes every row, photo and reminder. The install ID and the entitlement stay. */
export function deleteAllData() {
  return async (dispatch, getState, { enqueueReminderSync, services }) => {
    // Onboarding follows: it stays in the user's language, and an opt-out stays in force.
    const { analyticsOn, language } = selectSettings(getState());
    const settings = { ...DEFAULT_SETTINGS, analyticsOn, language };
    const emptyState = { diary: EMPTY_DIARY, pendingPhotos: [], settings };
    await dispatch(commitChange(slicesReplaced(emptyState)));
    await Promise.all([
      enqueueReminderSync(() => services.reminders.cancelAll()),
      services.photos.deleteAllPhotos(),
    ]);
  };
}
