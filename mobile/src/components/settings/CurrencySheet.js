// Chooses one of the supported currencies.
import { useTranslation } from 'react-i18next';
import { buildCurrencyOption } from '../../i18n/wording';
import { CURRENCY_CODES } from '../../lib/currencies';
import { ChoiceSheet } from '../ui';

export default function CurrencySheet(sheetProps) {
  const { t } = useTranslation();
  const options = CURRENCY_CODES.map((code) => buildCurrencyOption(code, t));
  return <ChoiceSheet title={t('settings.currency')} options={options} {...sheetProps} />;
}
