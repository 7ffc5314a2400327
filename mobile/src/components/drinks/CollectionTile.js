// A collection's glyph on its own hue.
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { createTint, getCollectionColor, getCollectionGlyph, sizes, useTheme } from '../../theme';

const GLYPH_RATIO = 0.58;
const RADIUS_RATIO = 0.25;
const LIQUID_OPACITY = 0.35;
const STROKE_WIDTH = 1.5;

export default function CollectionTile({ collectionId, size = sizes.thumbnail }) {
  const color = getCollectionColor(useTheme().colors, collectionId);
  const { outline, liquid } = getCollectionGlyph(collectionId);
  const frame = { width: size, height: size, borderRadius: size * RADIUS_RATIO };
  return (
    <View aria-hidden style={[styles.tile, frame, { backgroundColor: createTint(color) }]}>
      <Svg width={size * GLYPH_RATIO} height={size * GLYPH_RATIO} viewBox="0 0 24 24">
        <Path d={liquid} fill={color} fillOpacity={LIQUID_OPACITY} />
        <Path
          d={outline}
          fill="none"
          stroke={color}
          strokeWidth={STROKE_WIDTH}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({ tile: { alignItems: 'center', justifyContent: 'center' } });
