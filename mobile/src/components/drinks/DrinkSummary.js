// A drink's name over its dot-separated `details`; `children` are further lines.
import { joinDetails } from '../../lib/formatters';
import { Stack, Text } from '../ui';

export default function DrinkSummary({
  name,
  details,
  nameVariant = 'headline',
  maxNameLines = 2,
  children,
}) {
  const detailText = joinDetails(details);
  return (
    <Stack grows gap="xxs">
      <Text variant={nameVariant} numberOfLines={maxNameLines}>
        {name}
      </Text>
      {detailText !== '' && (
        <Text variant="detail" color="secondaryInk" numberOfLines={maxNameLines - 1}>
          {detailText}
        </Text>
      )}
      {children}
    </Stack>
  );
}
