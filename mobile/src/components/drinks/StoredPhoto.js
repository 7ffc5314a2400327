// A stored photo at full size.
import { Image } from 'expo-image';
import { useTranslation } from 'react-i18next';
import useServices from '../../hooks/useServices';

export default function StoredPhoto({ photoUri, ...imageProps }) {
  const { t } = useTranslation();
  const { photos } = useServices();
  return (
    <Image
      accessibilityLabel={t('fields.photo')}
      source={{ uri: photos.resolvePhotoUri(photoUri) }}
      cachePolicy="memory"
      {...imageProps}
    />
  );
}
