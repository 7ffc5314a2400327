// One tab of the floating tab bar.
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet } from 'react-native';
import { Icon, Text, Touchable } from '../components/ui';
import useServices from '../hooks/useServices';
import { sizes, spacing } from '../theme';

const TABS = {
  Library: { icon: 'wine', labelKey: 'tabs.library' },
  Wishlist: { icon: 'bookmark', labelKey: 'tabs.wishlist' },
  Stats: { icon: 'stats-chart', labelKey: 'tabs.stats' },
  Settings: { icon: 'settings', labelKey: 'tabs.settings' },
};

// iOS has no trait for a tab, so VoiceOver would read it as plain text.
const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';

export default function TabBarItem({ route, navigation, isSelected }) {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const { icon, labelKey } = TABS[route.name];
  const color = isSelected ? 'amberInk' : 'secondaryInk';

  function selectTab() {
    haptics.playLightImpact();
    // A list scrolls to its top when its tab is pressed again.
    navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
    if (!isSelected) navigation.navigate(route.name);
  }

  return (
    <Touchable role={TAB_ROLE} aria-selected={isSelected} onPress={selectTab} style={styles.item}>
      <Icon name={isSelected ? icon : `${icon}-outline`} size="lg" color={color} />
      <Text variant="tab" color={color} numberOfLines={1} adjustsFontSizeToFit isCompact>
        {t(labelKey)}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  // A long label takes width from its neighbour.
  item: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xxs,
  },
});
