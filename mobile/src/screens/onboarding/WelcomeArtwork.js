// The glyphs of five collections, fanned out like cards.
import { StyleSheet, View } from 'react-native';
import CollectionTile from '../../components/drinks/CollectionTile';
import { RowEntrance } from '../../components/ui';
import { sizes, spacing, useTheme } from '../../theme';

const COLLECTION_IDS = ['coffee', 'beer', 'wine', 'cocktails', 'tea'];
const DEGREES_PER_TILE = 7;

export default function WelcomeArtwork() {
  const degreesPerTile = useTheme().direction === 'rtl' ? -DEGREES_PER_TILE : DEGREES_PER_TILE;
  return (
    <View style={styles.row}>
      {COLLECTION_IDS.map((collectionId, index) => {
        const offset = index - (COLLECTION_IDS.length - 1) / 2;
        const transform = [
          { translateY: offset ** 2 * spacing.xs },
          { rotate: `${offset * degreesPerTile}deg` },
        ];
        return (
          <RowEntrance key={collectionId} index={index}>
            <View style={{ transform }}>
              <CollectionTile
                collectionId={collectionId}
                size={offset === 0 ? sizes.tileLarge : sizes.tileMedium}
              />
            </View>
          </RowEntrance>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.xl,
  },
});
