// A labelled button: "primary", "secondary", "plain" or "destructive".
import { ActivityIndicator } from 'react-native';
import { borders, createThemedStyles, radii, sizes, spacing, useTheme } from '../../theme';
import Icon from './Icon';
import Text from './Text';
import Touchable from './Touchable';

const LABEL_COLORS = {
  primary: 'inkOnAmber',
  secondary: 'ink',
  plain: 'amberInk',
  destructive: 'error',
};

export default function Button({
  label,
  icon,
  variant = 'primary',
  isSmall = false,
  isCompact = false,
  isBusy = false,
  style,
  ...touchableProps
}) {
  const { colors } = useTheme();
  const styles = useStyles();
  const color = LABEL_COLORS[variant];
  return (
    <Touchable
      aria-busy={isBusy}
      style={[styles.button, styles[variant], isSmall && styles.small, style]}
      {...touchableProps}
    >
      {isBusy && <ActivityIndicator aria-hidden size="small" color={colors[color]} />}
      {!isBusy && icon && <Icon name={icon} color={color} />}
      <Text
        variant={isSmall ? 'emphasis' : 'headline'}
        color={color}
        isCentered
        isCompact={isCompact}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minHeight: sizes.button,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.md,
  },
  small: {
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    paddingHorizontal: spacing.md,
  },
  primary: { backgroundColor: colors.amber },
  secondary: {
    backgroundColor: colors.inset,
    borderWidth: borders.thin,
    borderColor: colors.outline,
  },
  destructive: { backgroundColor: colors.errorWash },
}));
