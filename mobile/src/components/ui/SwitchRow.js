// A row that ends in the platform's switch.
import { Switch } from 'react-native';
import { palettes, spacing, useTheme } from '../../theme';
import Row from './Row';

export default function SwitchRow({ isOn, onChange, ...rowProps }) {
  const { colors } = useTheme();
  const toggle = (
    <Switch
      aria-label={rowProps.label}
      value={isOn}
      onValueChange={onChange}
      hitSlop={spacing.md}
      thumbColor={palettes.light.card}
      activeThumbColor={palettes.light.card}
      trackColor={{ false: colors.controlOutline, true: colors.amber }}
    />
  );
  return <Row trailing={toggle} {...rowProps} />;
}
