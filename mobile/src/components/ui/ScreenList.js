// The recycling list of a screen. `renderRow(item)` renders a row without its gap.
import { FlashList } from '@shopify/flash-list';
import { useCallback } from 'react';
import { StyleSheet, View } from 'react-native';
import { getId } from '../../lib/arrays';
import { spacing } from '../../theme';
import RowEntrance from './RowEntrance';
import useContentPadding from './useContentPadding';

// By default the list holds its scroll position, which would hide a new first row.
const FOLLOW_DATA = { disabled: true };

export default function ScreenList({ renderRow, keyExtractor = getId, ...listProps }) {
  const padding = useContentPadding();
  const renderItem = useCallback(
    ({ item, index }) => (
      <RowEntrance index={index}>
        <View style={styles.row}>{renderRow(item)}</View>
      </RowEntrance>
    ),
    [renderRow],
  );

  return (
    <FlashList
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={FOLLOW_DATA}
      contentContainerStyle={padding}
      keyExtractor={keyExtractor}
      renderItem={renderItem}
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({ row: { paddingBottom: spacing.sm } });
