// What the diary already says about a menu item. `marks` is the result of selectMenuItemMarks.
import { useTranslation } from 'react-i18next';
import { joinDetails } from '../../lib/formatters';
import { Text } from '../ui';

export default function DiaryMarks({ marks: { isLogged, latestRating, wishlistItemId } }) {
  const { t } = useTranslation();
  if (!isLogged && !wishlistItemId) return null;
  const loggedText =
    latestRating === null ? t('pick.inLibrary') : t('pick.youRated', { rating: latestRating });
  return (
    <Text variant="control" color="amberInk">
      {joinDetails([isLogged && loggedText, wishlistItemId && t('pick.onWishlist')])}
    </Text>
  );
}
