// The diary: drinks, tastings, custom collections, tags, the wishlist and past picks.
import { createSlice, original } from '@reduxjs/toolkit';
import * as changes from '../../lib/diary/changes';
import { EMPTY_DIARY } from '../../lib/diary/entities';

// Iterating over an Immer draft creates a proxy per entity, so changes get the plain state.
function createCaseReducer(applyChange) {
  return (draft, { payload }) => applyChange(original(draft), payload);
}

const diarySlice = createSlice({
  name: 'diary',
  initialState: EMPTY_DIARY,
  reducers: {
    drinkSaved: createCaseReducer(changes.putDrink),
    drinkDeleted: createCaseReducer(changes.removeDrink),
    tastingSaved: createCaseReducer(changes.putTasting),
    tastingDeleted: createCaseReducer(changes.removeTasting),
    collectionSaved: createCaseReducer(changes.putCollection),
    collectionDeleted: createCaseReducer(changes.removeCollection),
    tagRenamed: createCaseReducer(changes.setTagName),
    tagDeleted: createCaseReducer(changes.removeTag),
    wishlistItemSaved: createCaseReducer(changes.putWishlistItem),
    wishlistItemDeleted: createCaseReducer(changes.removeWishlistItem),
    pickSaved: createCaseReducer(changes.putPick),
    pickDeleted: createCaseReducer(changes.removePick),
    entitiesMerged: createCaseReducer(changes.putEntities),
  },
});

export const diaryActions = diarySlice.actions;
export default diarySlice.reducer;
