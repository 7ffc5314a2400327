// The whole photo, over a blurred copy that fills the frame whatever the photo's shape.
import { StyleSheet, View } from 'react-native';
import StoredPhoto from '../../components/drinks/StoredPhoto';
import { radii } from '../../theme';

const BLUR_RADIUS = 40;

export default function DrinkPhoto({ photoUri }) {
  return (
    <View style={styles.frame}>
      <StoredPhoto
        aria-hidden
        accessibilityLabel=""
        photoUri={photoUri}
        blurRadius={BLUR_RADIUS}
        style={StyleSheet.absoluteFill}
      />
      <StoredPhoto photoUri={photoUri} contentFit="contain" style={StyleSheet.absoluteFill} />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { aspectRatio: 3 / 2, overflow: 'hidden', borderRadius: radii.xl },
});
