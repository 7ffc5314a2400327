// Chips that wrap onto more lines or, with `scrolls`, scroll from screen edge to screen edge.
import { ScrollView, StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';

export default function ChipGroup({ scrolls = false, ...props }) {
  if (!scrolls) return <View style={styles.wrapping} {...props} />;
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.scroller}
      contentContainerStyle={styles.scrollContent}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  wrapping: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
  scroller: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.gutter },
  scrollContent: { gap: spacing.sm, paddingHorizontal: spacing.gutter },
});
