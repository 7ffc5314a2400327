// The one way in which stored state changes.
import { slicesReplaced } from '../rootReducer';

/**
 * Dispatches `change` (an action, or a synchronous thunk that dispatches several) and resolves with
 * its result once it is on disk, in one transaction. If `change` throws or the write fails, the
 * state is rolled back and the error is rethrown, so the screen never shows unsaved data as saved.
 */
export function commitChange(change) {
  return (dispatch, getState, { enqueueCommit, flushWrites }) =>
    enqueueCommit(async () => {
      const { diary, pendingPhotos, settings } = getState();
      try {
        const result = dispatch(change);
        await flushWrites();
        return result;
      } catch (error) {
        dispatch(slicesReplaced({ diary, pendingPhotos, settings }));
        throw error;
      }
    });
}
