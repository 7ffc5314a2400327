// The large title of a tab; `children` are its icon buttons.
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { sizes, spacing } from '../../theme';
import Stack from './Stack';
import Text from './Text';

export default function TabHeader({ title, subtitle, children }) {
  const isNarrow = useWindowDimensions().width < sizes.narrowScreen;
  return (
    <Stack isRow gap="sm" style={styles.header}>
      <View style={styles.titles}>
        <Text
          role="heading"
          variant={isNarrow ? 'title' : 'largeTitle'}
          numberOfLines={1}
          adjustsFontSizeToFit
          isCompact
        >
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
