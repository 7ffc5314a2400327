// Sends a photo to the server, and keeps it for a retry, across restarts too.
import { useState } from 'react';
import { useDispatch, useStore } from 'react-redux';
import { selectPendingPhotoUri } from '../store/selectors/device';
import { detachPendingPhoto, releasePhotos, savePendingPhoto } from '../store/thunks/photos';
import useAsyncAction from './useAsyncAction';
import useMeteredRequest from './useMeteredRequest';
import useSaveChange from './useSaveChange';

/**
 * `quota` is "scans" or "picks". `buildThunk({ photoUri, signal })` returns the request.
 * `onResponse(response, photoUri)` receives the response of useMeteredRequest.
 */
export default function usePhotoRequest({ quota, buildThunk, onResponse }) {
  const dispatch = useDispatch();
  const store = useStore();
  const saveChange = useSaveChange();
  const { cancelRequest, sendRequest } = useMeteredRequest(quota);
  // Local state, so that the camera does not start again while the screen is being replaced.
  const [photoUri, setPhotoUri] = useState(() => selectPendingPhotoUri(store.getState(), quota));
  const [messageKey, setMessageKey] = useState(null);

  const [sendPhoto, isRunning] = useAsyncAction(async (sentPhotoUri) => {
    setMessageKey(null);
    const response = await sendRequest((signal) => buildThunk({ photoUri: sentPhotoUri, signal }));
    setMessageKey(response.messageKey);
    // Once the server has read a photo, a retry would give the same answer.
    const isRead = response.outcome === 'success' || response.outcome === 'not_found';
    if (isRead) await saveChange(detachPendingPhoto(quota));
    await onResponse(response, sentPhotoUri);
  });

  async function submitPhoto(sourceUri) {
    const storedPhotoUri = await dispatch(savePendingPhoto(quota, sourceUri));
    setPhotoUri(storedPhotoUri);
    await sendPhoto(storedPhotoUri);
  }

  async function discardPhoto() {
    if (!(await saveChange(detachPendingPhoto(quota)))) return;
    await dispatch(releasePhotos([photoUri]));
    setPhotoUri(null);
    setMessageKey(null);
  }

  const retryRequest = () => sendPhoto(photoUri);

  return {
    quota,
    photoUri,
    messageKey,
    isRunning,
    submitPhoto,
    retryRequest,
    cancelRequest,
    discardPhoto,
  };
}
