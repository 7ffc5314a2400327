// Creates, edits and deletes drinks.
import { FREE_DRINK_LIMIT } from '@aftersip/common/limits';
import { OTHER_COLLECTION_ID } from '../../lib/diary/collections';
import { buildDrink, findMissingFields } from '../../lib/diary/entities';
import { findByName } from '../../lib/diary/names';
import { DrinkLimitError } from '../../lib/errors';
import { selectRemainingDrinkCapacity } from '../selectors/device';
import {
  selectCollectionsById,
  selectDrink,
  selectDrinkMatcher,
  selectTags,
  selectTagsById,
} from '../selectors/diary';
import { diaryActions } from '../slices/diary';
import { commitChange } from './commit';
import { releasePhotos } from './photos';

function resolveTags(tagNames, existingTags, generateId) {
  const newTags = [];
  const tagIds = new Set();
  for (const name of tagNames) {
    let tag = findByName([...existingTags, ...newTags], name);
    if (!tag) {
      tag = { id: generateId(), name };
      newTags.push(tag);
    }
    tagIds.add(tag.id);
  }
  return { tagIds: [...tagIds], newTags };
}

function storeDrink(drink, tagNames) {
  return (dispatch, getState, { services }) => {
    const { tagIds, newTags } = resolveTags(tagNames, selectTags(getState()), services.generateId);
    const hasCollection = selectCollectionsById(getState()).has(drink.collectionId);
    const collectionId = hasCollection ? drink.collectionId : OTHER_COLLECTION_ID;
    dispatch(diaryActions.drinkSaved({ drink: { ...drink, collectionId, tagIds }, newTags }));
    return drink.id;
  };
}

function insertDrink({ tags = [], ...fields }) {
  return (dispatch, getState, { services }) => {
    const now = new Date();
    if (selectRemainingDrinkCapacity(getState(), now) === 0) {
      throw new DrinkLimitError(`Drink count has reached FREE_DRINK_LIMIT=${FREE_DRINK_LIMIT}`);
    }
    return dispatch(storeDrink(buildDrink(fields, { id: services.generateId(), now }), tags));
  };
}

/** For use inside commitChange. Adds the tags and missing details of `fields` to a stored drink. */
export function mergeIntoDrink(drinkId, { tags = [], ...fields }) {
  return (dispatch, getState) => {
    const drink = selectDrink(getState(), drinkId);
    const missingFields = findMissingFields(drink, fields);
    if (Object.keys(missingFields).length + tags.length === 0) return;
    const storedTags = drink.tagIds.map((id) => selectTagsById(getState()).get(id).name);
    const updatedAt = new Date().toISOString();
    dispatch(storeDrink({ ...drink, ...missingFields, updatedAt }, [...storedTags, ...tags]));
  };
}

/** For use inside commitChange. Returns the ID of the same drink, or else of a new one. */
export function findOrInsertDrink(fields) {
  return (dispatch, getState) => {
    const existingDrink = selectDrinkMatcher(getState()).findMatch(fields);
    if (!existingDrink) return { drinkId: dispatch(insertDrink(fields)), isNewDrink: true };
    dispatch(mergeIntoDrink(existingDrink.id, fields));
    return { drinkId: existingDrink.id, isNewDrink: false };
  };
}

/** `fields` is the output of drinkFormSchema. Resolves with the new ID; throws DrinkLimitError. */
export function createDrink(fields) {
  return commitChange(insertDrink(fields));
}

/** Keeps what was typed or scanned when the user chooses the existing drink over a new one. */
export function completeDrink(drinkId, fields) {
  return commitChange(mergeIntoDrink(drinkId, fields));
}

export function updateDrink(drinkId, { tags, ...fields }) {
  function applyUpdate(dispatch, getState) {
    const previousDrink = selectDrink(getState(), drinkId);
    const updatedAt = new Date().toISOString();
    dispatch(storeDrink({ ...previousDrink, ...fields, updatedAt }, tags));
    return previousDrink;
  }
  return async (dispatch) => {
    const previousDrink = await dispatch(commitChange(applyUpdate));
    await dispatch(releasePhotos([previousDrink.photoUri]));
  };
}

export function toggleFavorite(drinkId) {
  return commitChange((dispatch, getState) => {
    const drink = selectDrink(getState(), drinkId);
    const changes = { isFavorite: !drink.isFavorite, updatedAt: new Date().toISOString() };
    dispatch(diaryActions.drinkSaved({ drink: { ...drink, ...changes } }));
  });
}

/** Also deletes the drink's tastings and photo. */
export function deleteDrink(drinkId) {
  return async (dispatch, getState) => {
    const { photoUri } = selectDrink(getState(), drinkId);
    await dispatch(commitChange(diaryActions.drinkDeleted(drinkId)));
    await dispatch(releasePhotos([photoUri]));
  };
}
