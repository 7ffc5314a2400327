// The three reminder switches; `children` is a further row.
import { useTranslation } from 'react-i18next';
import { RowGroup } from '../ui';
import SettingSwitchRow from './SettingSwitchRow';

const SETTING_ICONS = {
  remindRate: 'star-half-outline',
  remindWishlist: 'bookmark-outline',
  remindInactive: 'moon-outline',
};

export default function ReminderSwitches({ children }) {
  const { t } = useTranslation();
  return (
    <RowGroup title={t('settings.reminders')}>
      {Object.entries(SETTING_ICONS).map(([settingName, icon]) => (
        <SettingSwitchRow
          key={settingName}
          settingName={settingName}
          icon={icon}
          label={t(`reminderSettings.${settingName}.label`)}
          hint={t(`reminderSettings.${settingName}.hint`)}
        />
      ))}
      {children}
    </RowGroup>
  );
}
