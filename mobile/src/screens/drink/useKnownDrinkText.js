// Words the offer of a drink that is already in the library.
import { useTranslation } from 'react-i18next';
import { useStore } from 'react-redux';
import { useFormatters } from '../../i18n/FormattersContext';
import { findLatestRatedTasting } from '../../lib/diary/ratings';
import { selectDrinkTastings } from '../../store/selectors/diary';

export default function useKnownDrinkText() {
  const { t } = useTranslation();
  const store = useStore();
  const { formatDate } = useFormatters();

  return function getKnownDrinkText(drink) {
    const tasting = findLatestRatedTasting(selectDrinkTastings(store.getState(), drink.id));
    const message = tasting
      ? t('drink.knownRated', { rating: tasting.rating, date: formatDate(tasting.tastedAt) })
      : t('drink.knownUnrated');
    return { title: t('drink.knownTitle', { name: drink.name }), message };
  };
}
