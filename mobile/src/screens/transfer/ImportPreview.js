// What a file will add, what was assumed about it, and each row that is skipped.
import { FREE_DRINK_LIMIT } from '@aftersip/common/limits';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import { Caption, Notice, ScreenList, Stack, Text } from '../../components/ui';
import { keepNewestDrinks } from '../../lib/import/keepNewestDrinks';
import { countUndatedTastings } from '../../lib/import/previewImport';
import { selectRemainingDrinkCapacity } from '../../store/selectors/device';
import { spacing } from '../../theme';
import AdditionCounts, { hasAdditions } from './AdditionCounts';
import AssumptionFields from './AssumptionFields';
import ChosenFile from './ChosenFile';
import ImportButtons from './ImportButtons';
import SkippedRowCard from './SkippedRowCard';
import TransferError from './TransferError';

const renderSkippedRow = (row) => <SkippedRowCard row={row} />;
const getRowKey = ({ rowNumber }) => String(rowNumber);

export default function ImportPreview({ transfer, onAssumptionsChange }) {
  const { t } = useTranslation();
  const capacity = useSelector((state) => selectRemainingDrinkCapacity(state, new Date()));
  const { additions, assumptions, ignoredHeaders, skippedRows } = transfer.preview;
  const drinkCount = additions.drinks.length;
  const isOverLimit = drinkCount > capacity;
  const allowedAdditions = useMemo(
    () => keepNewestDrinks(additions, capacity),
    [additions, capacity],
  );
  const undatedCount = countUndatedTastings(allowedAdditions);

  const summary = (
    <Stack gap="lg" style={styles.summary}>
      <TransferError message={transfer.errorMessage} />
      <ChosenFile label={transfer.fileName} onPress={transfer.chooseFile} />
      {isOverLimit && (
        <Notice
          icon="lock-closed-outline"
          title={t('import.limitTitle', { limit: FREE_DRINK_LIMIT })}
          message={t('import.limitMessage', { fitting: capacity, total: drinkCount })}
        />
      )}
      <AdditionCounts
        additions={allowedAdditions}
        footnote={undatedCount > 0 && t('import.undated', { total: undatedCount })}
      />
      <AssumptionFields assumptions={assumptions} onChange={onAssumptionsChange} />
      {ignoredHeaders.length > 0 && (
        <Text variant="detail" color="secondaryInk" numberOfLines={4}>
          {t('import.ignoredColumns', { names: ignoredHeaders.join(', ') })}
        </Text>
      )}
      {skippedRows.length > 0 && (
        <Caption role="heading">{t('import.skipped', { total: skippedRows.length })}</Caption>
      )}
    </Stack>
  );

  return (
    <>
      <ScreenList
        data={skippedRows}
        keyExtractor={getRowKey}
        renderRow={renderSkippedRow}
        ListHeaderComponent={summary}
      />
      <ImportButtons
        transfer={transfer}
        canImport={hasAdditions(allowedAdditions)}
        isOverLimit={isOverLimit}
      />
    </>
  );
}

const styles = StyleSheet.create({ summary: { paddingBottom: spacing.sm } });
