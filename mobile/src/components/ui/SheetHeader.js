// A sheet's handle, title and close button. Dragging it down dismisses the sheet.
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { withSpring } from 'react-native-reanimated';
import { createThemedStyles, motion, radii, sizes, spacing } from '../../theme';
import IconButton from './IconButton';
import Stack from './Stack';
import Text from './Text';

/** `dragOffset` is the shared value by which the sheet follows the finger. */
export default function SheetHeader({ title, dragOffset, onDismiss }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const dragGesture = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetY(spacing.sm)
    .onUpdate(({ translationY }) => dragOffset.set(Math.max(translationY, 0)))
    .onEnd(({ translationY }) => {
      if (translationY > motion.sheetDismissDistance) onDismiss();
      else dragOffset.set(withSpring(0, motion.spring));
    });

  return (
    <GestureDetector gesture={dragGesture}>
      <View>
        <View style={styles.handle} />
        <Stack isRow style={styles.header}>
          <Text role="heading" variant="heading" numberOfLines={3} style={styles.title}>
            {title}
          </Text>
          <IconButton isFilled icon="close" label={t('common.close')} onPress={onDismiss} />
        </Stack>
      </View>
    </GestureDetector>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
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
