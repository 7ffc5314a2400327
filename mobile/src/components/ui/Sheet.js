// A bottom sheet, open while it is mounted. `children(closeSheet)` renders its content.
import { Modal, Pressable, ScrollView, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createThemedStyles, radii, sizes, spacing } from '../../theme';
import SheetHeader from './SheetHeader';
import useSheetTransition from './useSheetTransition';

export default function Sheet({ title, onClosed, children }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { closeSheet, finishClosing, isVisible, progress } = useSheetTransition(onClosed);
  const dragOffset = useSharedValue(0);
  const fadeStyle = useAnimatedStyle(() => ({ opacity: progress.get() }));
  const slideStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: `${(1 - progress.get()) * 100}%` }, { translateY: dragOffset.get() }],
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
      {/* An Android modal is a window of its own, outside the app's gesture root. */}
      <GestureHandlerRootView style={styles.container} onAccessibilityEscape={dismissSheet}>
        <Animated.View aria-hidden style={[StyleSheet.absoluteFill, fadeStyle]}>
          <Pressable tabIndex={-1} onPress={dismissSheet} style={styles.backdrop} />
        </Animated.View>
        <Animated.View style={[styles.panel, slideStyle]}>
          <SheetHeader title={title} dragOffset={dragOffset} onDismiss={dismissSheet} />
          <ScrollView contentContainerStyle={{ paddingBottom: insets.bottom + spacing.lg }}>
            {children(closeSheet)}
          </ScrollView>
        </Animated.View>
      </GestureHandlerRootView>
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
}));
