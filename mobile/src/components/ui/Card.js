// An outlined surface. With `onPress`, the whole card is one control.
import { View } from 'react-native';
import { borders, createThemedStyles, radii, spacing } from '../../theme';
import Touchable from './Touchable';

export default function Card({ isDense = false, isHighlighted = false, style, ...props }) {
  const styles = useStyles();
  const Container = props.onPress ? Touchable : View;
  return (
    <Container
      style={[styles.card, isDense && styles.dense, isHighlighted && styles.highlighted, style]}
      {...props}
    />
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: {
    gap: spacing.md,
    padding: spacing.lg,
    borderRadius: radii.lg,
    borderWidth: borders.thin,
    borderColor: colors.outline,
    backgroundColor: colors.card,
  },
  dense: { gap: spacing.sm, padding: spacing.md },
  highlighted: { borderColor: colors.amber, backgroundColor: colors.amberWash },
}));
