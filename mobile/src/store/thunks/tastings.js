// Creates, edits and deletes tastings. `fields` is the output of the tasting form schema.
import { buildTasting } from '../../lib/diary/entities';
import { selectTasting } from '../selectors/diary';
import { diaryActions } from '../slices/diary';
import { commitChange } from './commit';

/** For use inside commitChange. Returns the new ID. */
export function insertTasting(drinkId, fields) {
  return (dispatch, _getState, { services }) => {
    const id = services.generateId();
    const tasting = buildTasting({ ...fields, drinkId }, { id, now: new Date() });
    dispatch(diaryActions.tastingSaved(tasting));
    return id;
  };
}

export function createTasting(drinkId, fields) {
  return commitChange(insertTasting(drinkId, fields));
}

export function updateTasting(tastingId, fields) {
  return commitChange((dispatch, getState) => {
    dispatch(diaryActions.tastingSaved({ ...selectTasting(getState(), tastingId), ...fields }));
  });
}

export function deleteTasting(tastingId) {
  return commitChange(diaryActions.tastingDeleted(tastingId));
}
