// A bottom sheet, open while it is mounted. `children(closeSheet)` renders its content.
import { useTranslation } from 'react-i18next';
import { Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createThemedStyles, radii, sizes, spacing } from '../../theme';
import IconButton from './IconButton';
import Stack from './Stack';
import Text from './Text';
import useSheetTransition from './useSheetTransition';

export default function Sheet({ title, onClosed, children }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { closeSheet, finishClosing, isVisible, progress } = useSheetTransition(onClosed);
  const fadeStyle = useAnimatedStyle(() => ({ opacity: progress.get() }));
  const slideStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: `${(1 - progress.get()) * 100}%` }],
  }));
  const dismissSheet = () => closeSheet();

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      visible={isVisible}
      onDismiss={finishClosing}
      onRequestClose={dismissSheet}
    >
      <View style={styles.container} onAccessibilityEscape={dismissSheet}>
        <Animated.View aria-hidden style={[StyleSheet.absoluteFill, fadeStyle]}>
          <Pressable tabIndex={-1} onPress={dismissSheet} style={styles.backdrop} />
        </Animated.View>
        <Animated.View style={[styles.panel, slideStyle]}>
          <View style={styles.handle} />
          <Stack isRow style={styles.header}>
            <Text role="heading" variant="heading" numberOfLines={3} style={styles.title}>
              {title}
            </Text>
            <IconButton isFilled icon="close" label={t('common.close')} onPress={dismissSheet} />
          </Stack>
          <ScrollView contentContainerStyle={{ paddingBottom: insets.bottom + spacing.lg }}>
            {children(closeSheet)}
          </ScrollView>
        </Animated.View>
      </View>
    </Modal>
  );
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  container: { flex: 1, justifyContent: 'flex-end', alignItems: 'center' },
  backdrop: { flex: 1, backgroundColor: colors.backdrop },
  panel: {
    width: '100%',
    maxWidth: sizes.maxContentWidth,
    maxHeight: '85%',
    paddingHorizontal: spacing.xs,
    borderTopLeftRadius: radii.xl,
    borderTopRightRadius: radii.xl,
    backgroundColor: colors.card,
    boxShadow: shadows.high,
  },
  handle: {
    alignSelf: 'center',
    width: sizes.sheetHandle,
    height: spacing.xs,
    marginTop: spacing.sm,
    borderRadius: radii.pill,
    backgroundColor: colors.outline,
  },
  header: { paddingHorizontal: spacing.md, paddingVertical: spacing.sm },
  title: { flex: 1 },
}));
