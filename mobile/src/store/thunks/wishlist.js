// Creates, edits, converts and deletes wishlist items.
import { buildWishlistItem } from '../../lib/diary/entities';
import { selectWishlistItem } from '../selectors/diary';
import { diaryActions } from '../slices/diary';
import { commitChange } from './commit';
import { findOrInsertDrink } from './drinks';
import { insertTasting } from './tastings';

/** For use inside commitChange. Returns the new ID. */
export function insertWishlistItem(fields) {
  return (dispatch, _getState, { services }) => {
    const id = services.generateId();
    dispatch(diaryActions.wishlistItemSaved(buildWishlistItem(fields, { id, now: new Date() })));
    return id;
  };
}

export function createWishlistItem(fields) {
  return commitChange(insertWishlistItem(fields));
}

export function updateWishlistItem(itemId, fields) {
  return commitChange((dispatch, getState) => {
    const item = selectWishlistItem(getState(), itemId);
    dispatch(diaryActions.wishlistItemSaved({ ...item, ...fields }));
  });
}

export function deleteWishlistItem(itemId) {
  return commitChange(diaryActions.wishlistItemDeleted(itemId));
}

/**
 * "I tried it": in one transaction, the item becomes a drink (or joins the same drink) with a
 * tasting. Resolves with `{ drinkId, isNewDrink }`; throws DrinkLimitError.
 */
export function convertWishlistItem(itemId, tastingFields) {
  return commitChange((dispatch, getState) => {
    const result = dispatch(findOrInsertDrink(selectWishlistItem(getState(), itemId)));
    dispatch(insertTasting(result.drinkId, tastingFields));
    dispatch(diaryActions.wishlistItemDeleted(itemId));
    return result;
  });
}
