// The rating scale and the date order. Each appears only if the file depends on it.
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FormField, PillSelector } from '../../components/ui';
import { useFormatters } from '../../i18n/FormattersContext';
import { DATE_ORDERS } from '../../lib/import/dateCells';
import { RATING_SCALES } from '../../lib/import/ratings';

export default function AssumptionFields({ assumptions, onChange }) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  // A header can state a scale of its own, such as "out of 4".
  const [ratingScales] = useState(() => [
    ...new Set([...RATING_SCALES, assumptions.ratingScale ?? RATING_SCALES[0]]),
  ]);
  const fields = [
    {
      name: 'ratingScale',
      label: t('import.ratingScale'),
      options: ratingScales.map((value) => ({ value, label: formatNumber(value) })),
    },
    {
      name: 'dateOrder',
      label: t('import.dateOrder'),
      options: DATE_ORDERS.map((value) => ({ value, label: t(`import.dateOrders.${value}`) })),
    },
  ];
  return fields
    .filter(({ name }) => assumptions[name] !== null)
    .map(({ name, label, options }) => (
      <FormField key={name} label={label}>
        <PillSelector
          label={label}
          options={options}
          value={assumptions[name]}
          onChange={(value) => onChange({ ...assumptions, [name]: value })}
        />
      </FormField>
    ));
}
