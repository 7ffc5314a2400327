// Buttons that share a line when their labels fit, and stack when they do not.
import { Children } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';

export default function ButtonRow({ children }) {
  return (
    <View style={styles.row}>
      {Children.map(children, (child) => child && <View style={styles.cell}>{child}</View>)}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  cell: { flexGrow: 1, maxWidth: '100%' },
});
