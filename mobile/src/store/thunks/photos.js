// Keeps the photo files in step with the rows that refer to them.
import { selectPendingPhotos, selectPendingPhotoUri } from '../selectors/device';
import { selectDrinks } from '../selectors/diary';
import { pendingPhotoDeleted, pendingPhotoSaved } from '../slices/pendingPhotos';
import { commitChange } from './commit';

/**
 * Deletes those of `photoUris` (null entries are ignored) that no stored row refers to. It never
 * rejects: a file that cannot be deleted now is deleted at the next start.
 */
export function releasePhotos(photoUris) {
  return (_dispatch, getState, { enqueueCommit, services }) =>
    enqueueCommit(async () => {
      const candidateUris = photoUris.filter(Boolean);
      if (candidateUris.length === 0) return;
      const owners = [...selectDrinks(getState()), ...selectPendingPhotos(getState())];
      const usedUris = new Set(owners.map(({ photoUri }) => photoUri));
      const unusedUris = candidateUris.filter((photoUri) => !usedUris.has(photoUri));
      await Promise.allSettled(unusedUris.map((photoUri) => services.photos.deletePhoto(photoUri)));
    });
}

/** For the start of the app only: an open editor can hold a photo that no row refers to yet. */
export function deleteOrphanPhotos() {
  return async (dispatch, _getState, { services }) => {
    await dispatch(releasePhotos(await services.photos.listPhotos()));
  };
}

/** Stores the image at `sourceUri` for `quota` ("scans" or "picks") and returns its `photoUri`. */
export function savePendingPhoto(quota, sourceUri) {
  return async (dispatch, getState, { services }) => {
    const photoUri = await services.photos.importPhoto(sourceUri);
    const previousUri = selectPendingPhotoUri(getState(), quota);
    try {
      await dispatch(commitChange(pendingPhotoSaved({ id: quota, photoUri })));
      return photoUri;
    } finally {
      await dispatch(releasePhotos([previousUri, photoUri]));
    }
  };
}

/** Forgets the pending photo but keeps its file, which the caller takes over. */
export function detachPendingPhoto(quota) {
  return commitChange(pendingPhotoDeleted(quota));
}
