// One tasting, which opens its editor. With `drink`, the card leads with the drink's name.
import { useNavigation } from '@react-navigation/native';
import { useFormatters } from '../../i18n/FormattersContext';
import { sizes } from '../../theme';
import { Card, Stack, Text } from '../ui';
import DrinkSummary from './DrinkSummary';
import DrinkThumbnail from './DrinkThumbnail';
import ScoreBadge from './ScoreBadge';

const TIMELINE_NOTE_LINES = 2;

export default function TastingCard({ tasting, drink }) {
  const navigation = useNavigation();
  const { formatDate, formatPrice, formatTime } = useFormatters();
  const { id, tastedAt, priceMinor, currency, location, notes, rating } = tasting;
  const price = priceMinor !== null && formatPrice(priceMinor, currency);
  return (
    <Card
      isDense={Boolean(drink)}
      onPress={() => navigation.navigate('TastingEditor', { tastingId: id })}
    >
      <Stack isRow>
        {drink && <DrinkThumbnail drink={drink} size={sizes.tileMedium} />}
        <DrinkSummary
          name={drink?.name ?? formatDate(tastedAt)}
          details={[formatTime(tastedAt), price, location]}
          maxNameLines={3}
        />
        <ScoreBadge rating={rating} />
      </Stack>
      {notes && <Text numberOfLines={drink ? TIMELINE_NOTE_LINES : undefined}>{notes}</Text>}
    </Card>
  );
}
