// The form's `price`: the amount as typed, and its currency.
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import CurrencySheet from '../settings/CurrencySheet';
import { Button, FormField, Input, Stack } from '../ui';

export default function PriceField({ control }) {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name: 'price' });
  const { ref, value: price, onChange } = field;
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <FormField label={t('fields.price')} error={fieldState.error}>
      <Stack isRow gap="sm">
        <Input
          ref={ref}
          aria-label={t('fields.price')}
          inputMode="decimal"
          isInvalid={fieldState.invalid}
          value={price.amount}
          onChangeText={(amount) => onChange({ ...price, amount })}
          style={styles.amount}
        />
        <Button
          variant="secondary"
          icon="chevron-down"
          label={price.currency}
          aria-label={t('tasting.currencyButton', { currency: price.currency })}
          onPress={() => setIsSheetOpen(true)}
        />
      </Stack>
      {isSheetOpen && (
        <CurrencySheet
          value={price.currency}
          onChange={(currency) => onChange({ ...price, currency })}
          onClosed={() => setIsSheetOpen(false)}
        />
      )}
    </FormField>
  );
}

const styles = StyleSheet.create({ amount: { flex: 1 } });
