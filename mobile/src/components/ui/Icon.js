// A decorative Ionicon. The control around it carries the accessibility label.
import Ionicons from '@expo/vector-icons/Ionicons';
import { iconSizes, useTheme } from '../../theme';

const DIRECTIONAL_ICONS = ['chevron-back', 'chevron-forward'];

export default function Icon({ name, size = 'md', color = 'secondaryInk' }) {
  const { colors, mirrorInRtl } = useTheme();
  return (
    <Ionicons
      aria-hidden
      name={name}
      size={iconSizes[size]}
      color={colors[color]}
      style={DIRECTIONAL_ICONS.includes(name) && mirrorInRtl}
    />
  );
}
