// A switch bound to the boolean setting `settingName`.
import { useSelector } from 'react-redux';
import useSaveChange from '../../hooks/useSaveChange';
import { selectSettings } from '../../store/selectors/device';
import { updateSettings } from '../../store/thunks/settings';
import { SwitchRow } from '../ui';

export default function SettingSwitchRow({ settingName, ...rowProps }) {
  const saveChange = useSaveChange();
  const settings = useSelector(selectSettings);
  return (
    <SwitchRow
      isOn={settings[settingName]}
      onChange={(isOn) => saveChange(updateSettings({ [settingName]: isOn }))}
      {...rowProps}
    />
  );
}
