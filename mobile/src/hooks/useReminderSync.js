// Reconciles the scheduled reminders after each change and each time the app is opened.
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { selectSettings } from '../store/selectors/device';
import { selectDiary } from '../store/selectors/diary';
import { syncReminders } from '../store/thunks/reminders';
import useServices from './useServices';

export default function useReminderSync() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { analytics } = useServices();
  const diary = useSelector(selectDiary);
  // `lastOpenedAt` changes on each opening, which also covers a change of time zone.
  const settings = useSelector(selectSettings);

  useEffect(() => {
    dispatch(syncReminders(t)).catch((error) => analytics.reportCrash(error, { isFatal: false }));
  }, [analytics, diary, dispatch, settings, t]);
}
