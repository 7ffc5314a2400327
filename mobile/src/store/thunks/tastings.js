// Creates, edits and deletes tastings. `fields` is the output of the tasting form schema.
import { buildTasting } from '../../lib/diary/entities';
import { selectDrinkWishlistItem, selectTasting } from '../selectors/diary';
import { diaryActions } from '../slices/diary';
import { commitChange } from './commit';
import { mergeIntoDrink } from './drinks';

/** For use inside commitChange. Returns the new ID. */
export function insertTasting(drinkId, fields) {
  return (dispatch, _getState, { services }) => {
    const id = services.generateId();
    const tasting = buildTasting({ ...fields, drinkId }, { id, now: new Date() });
    dispatch(diaryActions.tastingSaved(tasting));
    return id;
  };
}

/** A drink that is tasted also leaves the wishlist. */
export function createTasting(drinkId, fields) {
  return commitChange((dispatch, getState) => {
    dispatch(insertTasting(drinkId, fields));
    const item = selectDrinkWishlistItem(getState(), drinkId);
    if (!item) return;
    dispatch(mergeIntoDrink(drinkId, item));
    dispatch(diaryActions.wishlistItemDeleted(item.id));
  });
}

export function updateTasting(tastingId, fields) {
  return commitChange((dispatch, getState) => {
    const tasting = selectTasting(getState(), tastingId);
    const updatedAt = new Date().toISOString();
    dispatch(diaryActions.tastingSaved({ ...tasting, ...fields, updatedAt }));
  });
}

export function deleteTasting(tastingId) {
  return commitChange(diaryActions.tastingDeleted(tastingId));
}
