// A pill for filters, choices and suggestions. `isSelected` is omitted for a plain action.
import { View } from 'react-native';
import useServices from '../../hooks/useServices';
import { borders, createThemedStyles, radii, sizes, spacing } from '../../theme';
import Icon from './Icon';
import Text from './Text';
import Touchable from './Touchable';

export default function Chip({ label, icon, trailingIcon, isSelected, onPress, ...props }) {
  const { haptics } = useServices();
  const styles = useStyles();
  const color = isSelected ? 'amberInk' : 'secondaryInk';

  function handlePress() {
    haptics.playLightImpact();
    onPress();
  }

  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'checkbox'}
      aria-checked={isSelected}
      onPress={handlePress}
      style={styles.target}
      {...props}
    >
      <View style={[styles.pill, isSelected && styles.selected]}>
        {icon && <Icon name={icon} size="sm" color={color} />}
        <Text variant="control" color={color} numberOfLines={1}>
          {label}
        </Text>
        {trailingIcon && <Icon name={trailingIcon} size="sm" color={color} />}
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  target: {
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    maxWidth: sizes.maxChipWidth,
    justifyContent: 'center',
  },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    minHeight: sizes.chip,
    paddingHorizontal: spacing.md,
    borderRadius: radii.pill,
    borderWidth: borders.thin,
    borderColor: colors.outline,
    backgroundColor: colors.card,
  },
  selected: { borderColor: colors.amber, backgroundColor: colors.amberWash },
}));
