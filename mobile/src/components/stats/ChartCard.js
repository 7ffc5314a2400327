// A titled card on the Stats screen.
import { Card, Stack, Text } from '../ui';

export default function ChartCard({ title, subtitle, children }) {
  return (
    <Card>
      <Stack gap="xxs">
        <Text role="heading" variant="headline">
          {title}
        </Text>
        <Text variant="detail" color="secondaryInk">
          {subtitle}
        </Text>
      </Stack>
      {children}
    </Card>
  );
}
