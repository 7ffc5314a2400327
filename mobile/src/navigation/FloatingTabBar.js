// The floating, blurred tab bar, with the Add button raised in its middle.
import { BlurView } from 'expo-blur';
import { StyleSheet, View } from 'react-native';
import { borders, createThemedStyles, radii, sizes, spacing, useTheme } from '../theme';
import AddButton from './AddButton';
import TabBarItem from './TabBarItem';

const BLUR_INTENSITY = 60;

export default function FloatingTabBar({ state, navigation, insets }) {
  const { scheme } = useTheme();
  const styles = useStyles();
  const items = state.routes.map((route, index) => (
    <TabBarItem
      key={route.key}
      route={route}
      navigation={navigation}
      isSelected={index === state.index}
    />
  ));
  const middleIndex = items.length / 2;

  return (
    <View style={[styles.container, { bottom: Math.max(insets.bottom, spacing.md) }]}>
      <View style={styles.bar}>
        <View style={styles.glass}>
          <BlurView tint={scheme} intensity={BLUR_INTENSITY} style={StyleSheet.absoluteFill} />
          <View role="tablist" style={styles.tabs}>
            <View style={styles.half}>{items.slice(0, middleIndex)}</View>
            <View style={styles.addButtonGap} />
            <View style={styles.half}>{items.slice(middleIndex)}</View>
          </View>
        </View>
      </View>
      <AddButton style={styles.addButton} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  // The top padding keeps the raised button inside its parent, where Android delivers touches.
  container: {
    position: 'absolute',
    alignSelf: 'center',
    width: '94%',
    maxWidth: sizes.maxContentWidth,
    paddingTop: spacing.md,
    pointerEvents: 'box-none',
  },
  bar: { borderRadius: radii.tabBar, boxShadow: shadows.high },
  glass: {
    overflow: 'hidden',
    borderRadius: radii.tabBar,
    borderWidth: borders.thin,
    borderColor: colors.outline,
  },
  tabs: {
    flexDirection: 'row',
    height: sizes.tabBar,
    paddingHorizontal: spacing.xs,
    backgroundColor: colors.frostedGlass,
  },
  half: { flex: 1, flexDirection: 'row', gap: spacing.xs },
  // The labels are below the round button, so they may reach a little under it.
  addButtonGap: { width: sizes.tileSmall },
  addButton: { position: 'absolute', top: 0, alignSelf: 'center' },
}));
