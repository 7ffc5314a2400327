// Shows the library's sort order, and opens the sheet that changes it.
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip, ChoiceSheet } from '../../components/ui';
import { SORT_ORDERS } from '../../lib/library/entries';

export default function SortButton({ sortOrder, onChange }) {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const getLabel = (value) => t(`sortOrders.${value}`);
  return (
    <>
      <Chip
        icon="swap-vertical"
        label={getLabel(sortOrder)}
        aria-label={`${t('library.sortBy')}: ${getLabel(sortOrder)}`}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <ChoiceSheet
          title={t('library.sortBy')}
          options={SORT_ORDERS.map((value) => ({ value, label: getLabel(value) }))}
          value={sortOrder}
          onChange={onChange}
          onClosed={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
