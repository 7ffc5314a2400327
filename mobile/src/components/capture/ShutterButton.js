// The round shutter of the camera.
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { borders, createThemedStyles, radii, sizes, spacing } from '../../theme';
import { Touchable } from '../ui';

export default function ShutterButton(touchableProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Touchable aria-label={t('camera.takePhoto')} style={styles.ring} {...touchableProps}>
      <View style={styles.disc} />
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  ring: {
    width: sizes.shutter,
    height: sizes.shutter,
    padding: spacing.xs,
    borderRadius: radii.pill,
    borderWidth: borders.thick,
    borderColor: colors.ink,
  },
  disc: { flex: 1, borderRadius: radii.pill, backgroundColor: colors.amber },
}));
