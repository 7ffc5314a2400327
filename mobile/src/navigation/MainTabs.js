// The four tabs.
import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import LibraryScreen from '../screens/library/LibraryScreen';
import SettingsScreen from '../screens/settings/SettingsScreen';
import StatsScreen from '../screens/stats/StatsScreen';
import WishlistScreen from '../screens/wishlist/WishlistScreen';
import FloatingTabBar from './FloatingTabBar';
import useReminderNavigation from './useReminderNavigation';

const Tab = createBottomTabNavigator();

const renderTabBar = (props) => <FloatingTabBar {...props} />;

export default function MainTabs() {
  useReminderNavigation();
  return (
    <Tab.Navigator tabBar={renderTabBar} screenOptions={{ headerShown: false, freezeOnBlur: true }}>
      <Tab.Screen name="Library" component={LibraryScreen} />
      <Tab.Screen name="Wishlist" component={WishlistScreen} />
      <Tab.Screen name="Stats" component={StatsScreen} />
      <Tab.Screen name="Settings" component={SettingsScreen} />
    </Tab.Navigator>
  );
}
