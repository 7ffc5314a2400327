// A drink's small photo or, without one, its collection's glyph.
import { Image } from 'expo-image';
import useServices from '../../hooks/useServices';
import { radii, sizes } from '../../theme';
import CollectionTile from './CollectionTile';

export default function DrinkThumbnail({ drink, size = sizes.thumbnail }) {
  const { photos } = useServices();
  if (!drink.photoUri) return <CollectionTile collectionId={drink.collectionId} size={size} />;
  return (
    <Image
      aria-hidden
      accessibilityLabel=""
      source={{ uri: photos.resolveThumbnailUri(drink.photoUri) }}
      // Blanks a recycled row at once, so that it never shows the previous drink's photo.
      recyclingKey={drink.photoUri}
      // A disk cache would keep a copy of the photo after it is deleted.
      cachePolicy="memory"
      style={{ width: size, height: size, borderRadius: radii.md }}
    />
  );
}
