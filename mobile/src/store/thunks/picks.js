// What the user can do with the result of a Smart Pick. `item` is any line of its menu.
import { findMissingFields } from '../../lib/diary/entities';
import { convertItemToDrinkFields } from '../../lib/picks/menuItems';
import { selectPick, selectWishlistMatcher } from '../selectors/diary';
import { diaryActions } from '../slices/diary';
import { commitChange } from './commit';
import { findOrInsertDrink } from './drinks';
import { insertWishlistItem } from './wishlist';

// Takes the whole pick, because a result is shown even if storing it failed.
function recordOutcome(pick, outcome) {
  return (dispatch, getState) => {
    if (selectPick(getState(), pick.id)?.outcome === 'ordered') return;
    dispatch(diaryActions.pickSaved({ ...pick, outcome }));
  };
}

export function savePick(pick) {
  return commitChange(diaryActions.pickSaved(pick));
}

export function deletePick(pickId) {
  return commitChange(diaryActions.pickDeleted(pickId));
}

/** Resolves with `{ drinkId, isNewDrink }`; throws DrinkLimitError. */
export function orderMenuItem(pick, item) {
  return commitChange((dispatch, getState) => {
    const fields = convertItemToDrinkFields(item);
    const wishlistItem = selectWishlistMatcher(getState()).findMatch(item) ?? {};
    const collectionId = wishlistItem.collectionId ?? fields.collectionId;
    dispatch(recordOutcome(pick, 'ordered'));
    return dispatch(
      findOrInsertDrink({ ...fields, ...findMissingFields(fields, wishlistItem), collectionId }),
    );
  });
}

export function addMenuItemToWishlist(pick, item) {
  return commitChange((dispatch, getState) => {
    if (selectWishlistMatcher(getState()).findMatch(item)) return;
    const fields = { ...convertItemToDrinkFields(item), pickId: pick.id, reason: item.reason };
    dispatch(recordOutcome(pick, 'wishlisted'));
    dispatch(insertWishlistItem(fields));
  });
}
