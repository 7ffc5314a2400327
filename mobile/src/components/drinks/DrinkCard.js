// A drink in the library.
import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import useCollectionName from '../../hooks/useCollectionName';
import { spacing } from '../../theme';
import { Card, Touchable } from '../ui';
import DrinkSummary from './DrinkSummary';
import DrinkThumbnail from './DrinkThumbnail';
import FavoriteButton from './FavoriteButton';
import ScoreBadge from './ScoreBadge';

function DrinkCard({ drink, rating }) {
  const navigation = useNavigation();
  const getCollectionName = useCollectionName();
  const details = [drink.style ?? getCollectionName(drink.collectionId), drink.producer];
  return (
    <Card style={styles.card}>
      <Touchable
        style={styles.link}
        onPress={() => navigation.navigate('DrinkDetail', { drinkId: drink.id })}
      >
        <DrinkThumbnail drink={drink} />
        <DrinkSummary name={drink.name} details={details} />
        <ScoreBadge rating={rating} />
      </Touchable>
      <FavoriteButton drink={drink} />
    </Card>
  );
}

export default memo(DrinkCard);

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: 0, padding: 0, paddingEnd: spacing.xs },
  link: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
    paddingStart: spacing.md,
  },
});
