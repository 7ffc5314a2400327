// A round button that shows only an icon; `label` is read by screen readers.
import { createThemedStyles, radii, sizes } from '../../theme';
import Icon from './Icon';
import Touchable from './Touchable';

export default function IconButton({ icon, label, color = 'ink', isFilled = false, ...props }) {
  const styles = useStyles();
  return (
    <Touchable aria-label={label} style={[styles.button, isFilled && styles.filled]} {...props}>
      <Icon name={icon} color={color} size={isFilled ? 'md' : 'lg'} />
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    borderRadius: radii.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  filled: { backgroundColor: colors.inset },
}));
