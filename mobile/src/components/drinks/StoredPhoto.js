// A stored photo at full size or, where a restored phone has only that, its thumbnail.
import { Image } from 'expo-image';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import useServices from '../../hooks/useServices';

export default function StoredPhoto({ photoUri, ...imageProps }) {
  const { t } = useTranslation();
  const { photos } = useServices();
  const [failedPhotoUri, setFailedPhotoUri] = useState(null);
  const resolveUri =
    photoUri === failedPhotoUri ? photos.resolveThumbnailUri : photos.resolvePhotoUri;
  return (
    <Image
      accessibilityLabel={t('fields.photo')}
      source={{ uri: resolveUri(photoUri) }}
      cachePolicy="memory"
      onError={() => setFailedPhotoUri(photoUri)}
      {...imageProps}
    />
  );
}
