// Every currency, starting with the one that the device's region suggests.
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ChoiceList, RowGroup } from '../../components/ui';
import { buildCurrencyOption } from '../../i18n/wording';
import { CURRENCY_CODES } from '../../lib/currencies';

export default function CurrencyStep({ currency, onChange }) {
  const { t } = useTranslation();
  const [codes] = useState(() => [...new Set([currency, ...CURRENCY_CODES])]);
  const options = codes.map((code) => buildCurrencyOption(code, t));
  return (
    <RowGroup>
      <ChoiceList
        label={t('settings.currency')}
        options={options}
        value={currency}
        onChange={onChange}
      />
    </RowGroup>
  );
}
