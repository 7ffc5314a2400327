// One drink: its fields, its ratings and its tastings. Route parameter: `drinkId`.
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import FavoriteButton from '../../components/drinks/FavoriteButton';
import TastingCard from '../../components/drinks/TastingCard';
import { IconButton, Screen, ScreenList, StackHeader, Text } from '../../components/ui';
import useConfirmedDeletion from '../../hooks/useConfirmedDeletion';
import { selectDrink, selectDrinkTastings } from '../../store/selectors/diary';
import { deleteDrink } from '../../store/thunks/drinks';
import DrinkOverview from './DrinkOverview';

const renderTasting = (tasting) => <TastingCard tasting={tasting} />;

export default function DrinkDetailScreen({ navigation, route }) {
  const { drinkId } = route.params;
  const { t } = useTranslation();
  const confirmAndDelete = useConfirmedDeletion();
  const drink = useSelector((state) => selectDrink(state, drinkId));
  const tastings = useSelector((state) => selectDrinkTastings(state, drinkId));

  async function handleDelete() {
    const question = {
      title: t('common.deleteQuestion', { name: drink.name }),
      message: t('drink.deleteMessage'),
    };
    if (await confirmAndDelete(question, deleteDrink(drinkId))) navigation.goBack();
  }

  // The drink is gone while its screen slides away.
  if (!drink) return <Screen />;
  return (
    <Screen>
      <StackHeader>
        <FavoriteButton isFilled drink={drink} />
        <IconButton
          isFilled
          icon="create-outline"
          label={t('drink.editTitle')}
          onPress={() => navigation.navigate('DrinkEditor', { drinkId })}
        />
        <IconButton
          isFilled
          icon="trash-outline"
          color="error"
          label={t('drink.delete')}
          onPress={handleDelete}
        />
      </StackHeader>
      <ScreenList
        data={tastings}
        renderRow={renderTasting}
        ListHeaderComponent={<DrinkOverview drink={drink} tastings={tastings} />}
        ListEmptyComponent={<Text color="secondaryInk">{t('drink.noTastings')}</Text>}
      />
    </Screen>
  );
}
