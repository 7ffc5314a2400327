// The form of the tasting editor, and what saving it does.
import { CommonActions } from '@react-navigation/native';
import { formatISO } from 'date-fns/formatISO';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'react-redux';
import { showToast } from '../../components/ui';
import useEditorForm from '../../hooks/useEditorForm';
import usePaywall from '../../hooks/usePaywall';
import useServices from '../../hooks/useServices';
import { useFormatters } from '../../i18n/FormattersContext';
import { createTastingFormSchema } from '../../lib/diary/formSchemas';
import { selectSettings } from '../../store/selectors/device';
import {
  selectDrink,
  selectDrinkTastings,
  selectDrinkWishlistItem,
  selectTasting,
  selectWishlistItem,
} from '../../store/selectors/diary';
import { createTasting, updateTasting } from '../../store/thunks/tastings';
import { convertWishlistItem } from '../../store/thunks/wishlist';

function selectInitialFields(state, { tastingId, drinkId, isRepeat }) {
  if (tastingId) return selectTasting(state, tastingId);
  if (!isRepeat) return { drinkId };
  const tastings = selectDrinkTastings(state, drinkId);
  const { priceMinor, currency } = tastings.find((tasting) => tasting.priceMinor !== null) ?? {};
  const location = tastings.find((tasting) => tasting.location !== null)?.location;
  return { drinkId, priceMinor, currency, location };
}

function prepareForm(state, params, { formatPriceInput, groupSeparator }) {
  const fields = selectInitialFields(state, params);
  const wishlistItem = params.drinkId
    ? selectDrinkWishlistItem(state, params.drinkId)
    : selectWishlistItem(state, params.wishlistItemId);
  const price = fields.currency
    ? { amount: formatPriceInput(fields.priceMinor, fields.currency), currency: fields.currency }
    : { amount: '', currency: selectSettings(state).currency };
  return {
    drink: selectDrink(state, fields.drinkId) ?? wishlistItem,
    schema: createTastingFormSchema(groupSeparator),
    defaultValues: {
      rating: fields.rating ?? null,
      price,
      location: fields.location ?? '',
      tastedAt: fields.tastedAt ?? formatISO(new Date()),
      // The wishlist item is deleted on saving, so its note moves into the tasting.
      notes: fields.notes ?? wishlistItem?.note ?? '',
    },
  };
}

export default function useTastingEditor(params) {
  const { t } = useTranslation();
  const store = useStore();
  const { analytics } = useServices();
  const formatters = useFormatters();
  const { dispatchWithinDrinkLimit } = usePaywall();
  const [{ drink, schema, defaultValues }] = useState(() =>
    prepareForm(store.getState(), params, formatters),
  );

  async function saveTasting(fields) {
    if (params.tastingId) {
      await store.dispatch(updateTasting(params.tastingId, fields));
    } else if (params.wishlistItemId) {
      const result = await dispatchWithinDrinkLimit(
        convertWishlistItem(params.wishlistItemId, fields),
      );
      if (!result) return null;
      if (result.isNewDrink) analytics.trackEvent('drink_created', { source: 'wishlist' });
      showToast(t('wishlist.movedToLibrary'));
    } else {
      await store.dispatch(createTasting(params.drinkId, fields));
    }
    analytics.trackEvent('tasting_saved', { isRated: fields.rating !== null });
    return CommonActions.goBack();
  }

  return { drink, editor: useEditorForm({ schema, defaultValues, onSave: saveTasting }) };
}
