// The large title of a tab; `children` are its icon buttons.
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';
import Stack from './Stack';
import Text from './Text';

export default function TabHeader({ title, subtitle, children }) {
  return (
    <Stack isRow gap="sm" style={styles.header}>
      <View style={styles.titles}>
        <Text role="heading" variant="largeTitle" isCompact>
          {title}
        </Text>
        {subtitle && (
          <Text variant="detail" color="secondaryInk" isCompact>
            {subtitle}
          </Text>
        )}
      </View>
      {children}
    </Stack>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: spacing.gutter, paddingTop: spacing.lg, paddingBottom: spacing.sm },
  titles: { flex: 1 },
});
