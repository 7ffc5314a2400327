// The form of the drink editor, and what saving it does.
import { CommonActions, StackActions } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'react-redux';
import useConfirmation from '../../hooks/useConfirmation';
import useEditorForm from '../../hooks/useEditorForm';
import usePaywall from '../../hooks/usePaywall';
import useServices from '../../hooks/useServices';
import { useFormatters } from '../../i18n/FormattersContext';
import { removeById } from '../../lib/arrays';
import { createDrinkMatcher } from '../../lib/diary/drinkMatcher';
import { drinkFormSchema } from '../../lib/diary/formSchemas';
import {
  selectDrink,
  selectDrinkMatcher,
  selectDrinks,
  selectTagsById,
} from '../../store/selectors/diary';
import { completeDrink, createDrink, updateDrink } from '../../store/thunks/drinks';
import useKnownDrinkText from './useKnownDrinkText';

function buildFormValues(drink, tagsById, formatNumber) {
  return {
    name: drink.name ?? '',
    producer: drink.producer ?? '',
    collectionId: drink.collectionId ?? null,
    tags: { names: (drink.tagIds ?? []).map((id) => tagsById.get(id).name), draft: '' },
    style: drink.style ?? '',
    origin: drink.origin ?? '',
    abv: typeof drink.abv === 'number' ? formatNumber(drink.abv) : '',
    photoUri: drink.photoUri ?? null,
  };
}

const buildTastingAction = (drinkId) => StackActions.replace('TastingEditor', { drinkId });

export default function useDrinkEditor({ drinkId, scannedFields }) {
  const { t } = useTranslation();
  const store = useStore();
  const { analytics, showDialog } = useServices();
  const { formatNumber } = useFormatters();
  const { dispatchWithinDrinkLimit } = usePaywall();
  const requestConfirmation = useConfirmation();
  const getKnownDrinkText = useKnownDrinkText();
  const [defaultValues] = useState(() => {
    const drink = selectDrink(store.getState(), drinkId) ?? scannedFields ?? {};
    return buildFormValues(drink, selectTagsById(store.getState()), formatNumber);
  });

  async function saveAsNewDrink(fields) {
    const newDrinkId = await dispatchWithinDrinkLimit(createDrink(fields));
    if (!newDrinkId) return null;
    analytics.trackEvent('drink_created', { source: scannedFields ? 'scan' : 'manual' });
    return buildTastingAction(newDrinkId);
  }

  async function saveIntoKnownDrink(knownDrink, fields) {
    await store.dispatch(completeDrink(knownDrink.id, fields));
    return buildTastingAction(knownDrink.id);
  }

  async function offerKnownDrink(knownDrink, fields) {
    const answer = await showDialog({
      ...getKnownDrinkText(knownDrink),
      buttons: [
        { id: 'cancel', text: t('common.cancel'), style: 'cancel' },
        { id: 'new', text: t('drink.saveAsNew') },
        { id: 'known', text: t('drink.useKnown') },
      ],
    });
    if (answer === 'known') return saveIntoKnownDrink(knownDrink, fields);
    return answer === 'new' ? saveAsNewDrink(fields) : null;
  }

  async function saveChanges(fields) {
    const otherDrinks = removeById(selectDrinks(store.getState()), drinkId);
    const isRenamed =
      fields.name !== defaultValues.name || (fields.producer ?? '') !== defaultValues.producer;
    const knownDrink = isRenamed && createDrinkMatcher(otherDrinks).findMatch(fields);
    if (knownDrink) {
      const question = { ...getKnownDrinkText(knownDrink), confirmText: t('common.save') };
      if (!(await requestConfirmation(question))) return null;
    }
    await store.dispatch(updateDrink(drinkId, fields));
    return CommonActions.goBack();
  }

  async function saveDrink(fields) {
    if (drinkId) return saveChanges(fields);
    const knownDrink = selectDrinkMatcher(store.getState()).findMatch(fields);
    return knownDrink ? offerKnownDrink(knownDrink, fields) : saveAsNewDrink(fields);
  }

  const editor = useEditorForm({
    schema: drinkFormSchema,
    defaultValues,
    hasUnsavedDefaults: Boolean(scannedFields?.name),
    onSave: saveDrink,
  });

  function acceptKnownDrink(knownDrink) {
    editor.setValue('collectionId', knownDrink.collectionId);
    editor.submitWith((fields) => saveIntoKnownDrink(knownDrink, fields));
  }

  return { editor, acceptKnownDrink };
}
