// The dark, rounded frame of the viewfinder and of the photo that was taken.
import { StyleSheet, View } from 'react-native';
import { cameraColors, radii, sizes } from '../../theme';

export default function PhotoFrame({ children }) {
  return <View style={styles.frame}>{children}</View>;
}

const styles = StyleSheet.create({
  frame: {
    flex: 1,
    minHeight: sizes.minViewfinder,
    overflow: 'hidden',
    borderRadius: radii.xl,
    backgroundColor: cameraColors.background,
  },
});
