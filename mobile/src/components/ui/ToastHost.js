// Renders toasts above every screen.
import { Platform } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FullWindowOverlay } from 'react-native-screens';
import Toast from 'react-native-toast-message';
import { borders, createThemedStyles, radii, sizes, spacing } from '../../theme';
import Icon from './Icon';
import Stack from './Stack';
import Text from './Text';

function ToastMessage({ icon, color, message }) {
  const styles = useStyles();
  return (
    <Stack isRow style={styles.toast}>
      <Icon name={icon} color={color} />
      <Text variant="emphasis">{message}</Text>
    </Stack>
  );
}

const TOAST_CONFIG = {
  success: ({ text1 }) =>
    text1 ? <ToastMessage icon="checkmark-circle" color="success" message={text1} /> : null,
  error: ({ text1 }) => <ToastMessage icon="alert-circle" color="error" message={text1} />,
};

export default function ToastHost() {
  // Below the header, so that a toast never covers Save or Back, nor hides behind the keyboard.
  const topOffset = useSafeAreaInsets().top + sizes.touchTarget + spacing.xl;
  const toast = <Toast config={TOAST_CONFIG} topOffset={topOffset} />;
  if (Platform.OS !== 'ios') return toast;
  // iOS presents modal screens above the root view.
  return (
    <FullWindowOverlay unstable_accessibilityContainerViewIsModal={false}>
      {toast}
    </FullWindowOverlay>
  );
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  toast: {
    maxWidth: '92%',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.md,
    borderWidth: borders.thin,
    borderColor: colors.outline,
    backgroundColor: colors.raised,
    boxShadow: shadows.high,
  },
}));
