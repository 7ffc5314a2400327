// The one text component: `variant` names a step of the type scale, `color` a colour role.
import { I18nManager, Text as NativeText } from 'react-native';
import { COMPACT_FONT_SCALE, createThemedStyles, useTheme } from '../../theme';

export default function Text({
  variant = 'body',
  color = 'ink',
  isCentered = false,
  isCompact = false,
  style,
  ...textProps
}) {
  const { colors } = useTheme();
  const styles = useStyles();
  return (
    <NativeText
      maxFontSizeMultiplier={isCompact ? COMPACT_FONT_SCALE : undefined}
      style={[
        styles.base,
        styles[variant],
        { color: colors[color] },
        isCentered && styles.centered,
        style,
      ]}
      {...textProps}
    />
  );
}

const useStyles = createThemedStyles(({ direction, typography }) => ({
  ...typography,
  // A Latin name in an Arabic layout keeps its own direction but aligns with the layout. Where
  // I18nManager is right to left, it swaps the two sides itself.
  base: { textAlign: direction === 'rtl' && !I18nManager.isRTL ? 'right' : 'left', flexShrink: 1 },
  centered: { textAlign: 'center' },
}));
