// Sends a photo to the server, and keeps it for a retry, across restarts too.
import { useState } from 'react';
import { useDispatch, useStore } from 'react-redux';
import { selectPendingPhotoUri } from '../store/selectors/device';
import { deletePendingPhoto, savePendingPhoto } from '../store/thunks/photos';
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
    await onResponse(response, sentPhotoUri);
  });

  async function submitPhoto(sourceUri) {
    const storedPhotoUri = await dispatch(savePendingPhoto(quota, sourceUri));
    setPhotoUri(storedPhotoUri);
    await sendPhoto(storedPhotoUri);
  }

  async function discardPhoto() {
    if (!(await saveChange(deletePendingPhoto(quota)))) return;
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
