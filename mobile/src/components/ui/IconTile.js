// An icon on a rounded, tinted square.
import { StyleSheet, View } from 'react-native';
import { radii, sizes, useTheme } from '../../theme';
import Icon from './Icon';

const ICON_SIZES = { small: 'sm', medium: 'md', large: 'xl' };

export default function IconTile({ icon, size = 'small', isDestructive = false }) {
  const { colors } = useTheme();
  const backgroundColor = isDestructive ? colors.errorWash : colors.amberWash;
  return (
    <View style={[styles.tile, styles[size], { backgroundColor }]}>
      <Icon name={icon} size={ICON_SIZES[size]} color={isDestructive ? 'error' : 'amberInk'} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { aspectRatio: 1, alignItems: 'center', justifyContent: 'center' },
  small: { width: sizes.tileSmall, borderRadius: radii.sm },
  medium: { width: sizes.tileMedium, borderRadius: radii.md },
  large: { width: sizes.tileLarge, borderRadius: radii.xl },
});
