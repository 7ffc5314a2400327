// A drink's name and producer, beside its collection's glyph when it has no photo.
import CollectionTile from '../../components/drinks/CollectionTile';
import { Stack, Text } from '../../components/ui';
import { sizes } from '../../theme';

// A longer name is set smaller and takes the full width.
const MAX_SHORT_NAME_LENGTH = 40;

export default function DrinkTitle({ drink: { name, producer, collectionId, photoUri } }) {
  const isShortName = name.length <= MAX_SHORT_NAME_LENGTH;
  return (
    <Stack isRow gap="lg">
      {isShortName && !photoUri && (
        <CollectionTile collectionId={collectionId} size={sizes.tileLarge} />
      )}
      <Stack grows gap="xxs">
        <Text role="heading" variant={isShortName ? 'title' : 'heading'}>
          {name}
        </Text>
        {producer && <Text color="secondaryInk">{producer}</Text>}
      </Stack>
    </Stack>
  );
}
