// A row that will not be imported: its number, the invalid cell and the reason.
import { MAX_NAME_LENGTH } from '@aftersip/common/limits';
import { useTranslation } from 'react-i18next';
import { Card, Stack, Text } from '../../components/ui';
import { describeValidationError } from '../../i18n/wording';
import { joinDetails } from '../../lib/formatters';

// A rejected cell can be megabytes long.
const truncateText = (text) => text?.slice(0, MAX_NAME_LENGTH);

export default function SkippedRowCard({ row: { rowNumber, name, field, cell, errorKey } }) {
  const { t } = useTranslation();
  return (
    <Card accessible isDense>
      <Stack gap="xxs">
        <Text variant="emphasis" numberOfLines={1}>
          {joinDetails([t('import.row', { row: rowNumber }), truncateText(name)])}
        </Text>
        {field && (
          <Text variant="detail" color="error" numberOfLines={1}>
            {joinDetails([t(`fields.${field}`), truncateText(cell)])}
          </Text>
        )}
        <Text variant="detail" color="secondaryInk">
          {describeValidationError(errorKey, t)}
        </Text>
      </Stack>
    </Card>
  );
}
