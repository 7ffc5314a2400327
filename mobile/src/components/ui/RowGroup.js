// A rounded group of rows, with an optional title and footnote.
import { Children } from 'react';
import { StyleSheet, View } from 'react-native';
import { createThemedStyles, spacing } from '../../theme';
import Caption from './Caption';
import Card from './Card';
import Stack from './Stack';
import Text from './Text';

export default function RowGroup({ title, footnote, children }) {
  const styles = useStyles();
  return (
    <Stack gap="sm">
      {title && (
        <Caption role="heading" style={styles.inset}>
          {title}
        </Caption>
      )}
      <Card style={styles.card}>
        {Children.toArray(children).map((row, index) => (
          <View key={row.key} style={index > 0 && styles.separated}>
            {row}
          </View>
        ))}
      </Card>
      {footnote && (
        <Text variant="small" color="secondaryInk" style={styles.inset}>
          {footnote}
        </Text>
      )}
    </Stack>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  inset: { paddingHorizontal: spacing.xs },
  card: { gap: 0, padding: 0 },
  separated: { borderTopWidth: StyleSheet.hairlineWidth, borderTopColor: colors.outline },
}));
