// Takes or chooses the form's `photoUri`, and deletes photos that end up unused.
import { useEffect, useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import useAsyncAction from '../../hooks/useAsyncAction';
import useServices from '../../hooks/useServices';
import { releasePhotos } from '../../store/thunks/photos';
import { showToast } from '../ui';

export default function usePhotoField({ control, delaySubmitUntil }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { imagePicker, photos } = useServices();
  const { field } = useController({ control, name: 'photoUri' });
  const [heldPhotoUris] = useState(() => new Set([field.value]));

  useEffect(() => () => dispatch(releasePhotos([...heldPhotoUris])), [dispatch, heldPhotoUris]);

  async function storePhoto(sourceUri) {
    const photoUri = await photos.importPhoto(sourceUri);
    heldPhotoUris.add(photoUri);
    field.onChange(photoUri);
  }

  const [importPhoto, isImporting] = useAsyncAction(
    async (getSourceUri) => {
      const sourceUri = await getSourceUri();
      if (sourceUri) await delaySubmitUntil(storePhoto(sourceUri));
    },
    { errorKey: 'errors.photoFailed' },
  );

  async function takePhotoIfPermitted() {
    if (await imagePicker.requestCameraPermission()) return imagePicker.takePhoto();
    showToast(t('camera.deniedMessage'), 'error');
    return null;
  }

  return {
    photoUri: field.value,
    isImporting,
    takePhoto: () => importPhoto(takePhotoIfPermitted),
    choosePhoto: () => importPhoto(imagePicker.pickFromGallery),
    removePhoto: () => field.onChange(null),
  };
}
