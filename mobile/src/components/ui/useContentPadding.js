// The padding that keeps scrolling content clear of the home indicator and the floating tab bar.
import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext, useMemo } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { sizes, spacing } from '../../theme';

export default function useContentPadding() {
  const isInTab = useContext(BottomTabBarHeightContext) !== undefined;
  const tabBarClearance = isInTab ? sizes.tabBar + spacing.lg : 0;
  const paddingBottom = useSafeAreaInsets().bottom + tabBarClearance + spacing.xl;
  return useMemo(
    () => ({ paddingHorizontal: spacing.gutter, paddingTop: spacing.sm, paddingBottom }),
    [paddingBottom],
  );
}
