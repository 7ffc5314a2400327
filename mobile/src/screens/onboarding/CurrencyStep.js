// The currency suggested by the device's region, with a sheet to choose another.
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import CurrencySheet from '../../components/settings/CurrencySheet';
import { Row, RowGroup } from '../../components/ui';

export default function CurrencyStep({ currency, onChange }) {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <RowGroup>
        <Row
          isLarge
          icon="cash-outline"
          label={t(`currencies.${currency}`)}
          value={currency}
          onPress={() => setIsSheetOpen(true)}
        />
      </RowGroup>
      {isSheetOpen && (
        <CurrencySheet
          value={currency}
          onChange={onChange}
          onClosed={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
