// The reminder switches, with a way to grant the notification permission while it is missing.
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import ReminderSwitches from '../../components/settings/ReminderSwitches';
import { Row } from '../../components/ui';
import useAppStateListener from '../../hooks/useAppStateListener';
import useAsyncAction from '../../hooks/useAsyncAction';
import useServices from '../../hooks/useServices';
import { syncReminders } from '../../store/thunks/reminders';

export default function RemindersGroup() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { reminders, system } = useServices();
  const [permission, setPermission] = useState('granted');
  const isDenied = permission === 'denied';

  useEffect(() => {
    reminders.getPermission().then(setPermission);
  }, [reminders]);
  useAppStateListener('active', () => reminders.getPermission().then(setPermission));

  const [requestPermission] = useAsyncAction(async () => {
    setPermission(await reminders.requestPermission());
    await dispatch(syncReminders(t));
  });

  return (
    <ReminderSwitches>
      {permission !== 'granted' && (
        <Row
          role={isDenied ? 'link' : 'button'}
          icon="notifications-off-outline"
          label={isDenied ? t('settings.openSystemSettings') : t('settings.allowNotifications')}
          hint={t('settings.notificationsOff')}
          onPress={isDenied ? system.openAppSettings : requestPermission}
        />
      )}
    </ReminderSwitches>
  );
}
