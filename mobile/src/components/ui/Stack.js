// Lays out its children with a gap from the spacing scale: in a column, or in a centred row.
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';

export default function Stack({ gap = 'md', isRow = false, grows = false, style, ...viewProps }) {
  return (
    <View
      style={[isRow && styles.row, grows && styles.grow, { gap: spacing[gap] }, style]}
      {...viewProps}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  grow: { flex: 1 },
});
