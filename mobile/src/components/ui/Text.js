// The one text component: `variant` names a step of the type scale, `color` a colour role.
import { Text as NativeText } from 'react-native';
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
  // A Latin name in an Arabic layout still aligns with the layout.
  base: { writingDirection: direction, flexShrink: 1 },
  centered: { textAlign: 'center' },
}));
