// Orders or saves any item of a pick, and deletes the pick.
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useStore } from 'react-redux';
import { showToast } from '../../components/ui';
import useAsyncAction from '../../hooks/useAsyncAction';
import useConfirmedDeletion from '../../hooks/useConfirmedDeletion';
import usePaywall from '../../hooks/usePaywall';
import useServices from '../../hooks/useServices';
import { addMenuItemToWishlist, deletePick, orderMenuItem } from '../../store/thunks/picks';

export default function usePickActions(pick) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const store = useStore();
  const { analytics, haptics } = useServices();
  const { dispatchWithinDrinkLimit } = usePaywall();
  const confirmAndDelete = useConfirmedDeletion();

  const [orderItem] = useAsyncAction(async (item) => {
    const result = await dispatchWithinDrinkLimit(orderMenuItem(pick, item));
    if (!result) return;
    if (result.isNewDrink) analytics.trackEvent('drink_created', { source: 'pick' });
    navigation.navigate('TastingEditor', { drinkId: result.drinkId });
  });

  const [saveItem] = useAsyncAction(async (item) => {
    await store.dispatch(addMenuItemToWishlist(pick, item));
    analytics.trackEvent('wishlist_item_added', { source: 'pick' });
    haptics.playSuccess();
    showToast(t('pick.savedToWishlist'));
  });

  async function confirmDeletion() {
    const question = { title: t('pick.deleteTitle'), message: t('pick.deleteMessage') };
    if (await confirmAndDelete(question, deletePick(pick.id))) navigation.goBack();
  }

  return { confirmDeletion, orderItem, saveItem };
}
