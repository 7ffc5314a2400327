// A miniature library in the palette `scheme`.
import { StyleSheet, View } from 'react-native';
import { palettes, radii, spacing } from '../../theme';

const SAMPLE_COLLECTIONS = ['wine', 'tea', 'spirits'];

export default function ThemeMiniature({ scheme }) {
  const colors = palettes[scheme];
  return (
    <View style={[styles.page, { backgroundColor: colors.page }]}>
      {SAMPLE_COLLECTIONS.map((collectionId) => (
        <View key={collectionId} style={[styles.row, { backgroundColor: colors.inset }]}>
          <View style={[styles.dot, { backgroundColor: colors.collections[collectionId] }]} />
          <View style={[styles.line, { backgroundColor: colors.controlOutline }]} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, gap: spacing.xs, padding: spacing.sm },
  row: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.xs,
    borderRadius: radii.xs,
  },
  dot: { width: spacing.sm, height: spacing.sm, borderRadius: radii.pill },
  line: { flex: 0.7, height: spacing.xs, borderRadius: radii.pill },
});
