// Every screen of the app: onboarding or the tabs, the screens pushed over them, and the modals.
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useReducedMotion } from 'react-native-reanimated';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { useSelector } from 'react-redux';
import CollectionEditorScreen from '../screens/collections/CollectionEditorScreen';
import CollectionsScreen from '../screens/collections/CollectionsScreen';
import TagEditorScreen from '../screens/collections/TagEditorScreen';
import DrinkDetailScreen from '../screens/drink/DrinkDetailScreen';
import DrinkEditorScreen from '../screens/drink/DrinkEditorScreen';
import LegalScreen from '../screens/legal/LegalScreen';
import OnboardingScreen from '../screens/onboarding/OnboardingScreen';
import PaywallScreen from '../screens/paywall/PaywallScreen';
import MenuCameraScreen from '../screens/pick/MenuCameraScreen';
import MenuTextScreen from '../screens/pick/MenuTextScreen';
import PastPicksScreen from '../screens/pick/PastPicksScreen';
import PickResultScreen from '../screens/pick/PickResultScreen';
import SmartPickScreen from '../screens/pick/SmartPickScreen';
import ScanScreen from '../screens/scan/ScanScreen';
import TimelineScreen from '../screens/stats/TimelineScreen';
import TastingEditorScreen from '../screens/tasting/TastingEditorScreen';
import ImportScreen from '../screens/transfer/ImportScreen';
import RestoreScreen from '../screens/transfer/RestoreScreen';
import WishlistEditorScreen from '../screens/wishlist/WishlistEditorScreen';
import { selectIsOnboarded } from '../store/selectors/device';
import MainTabs from './MainTabs';

const Stack = createNativeStackNavigator();

// A form reads its subject once, so other parameters must open another editor, not update this one.
const getEditorId = ({ params }) => JSON.stringify(params ?? {});

// An iOS modal starts below the status bar, so it measures its own safe area.
const renderModalLayout = ({ children }) => <SafeAreaProvider>{children}</SafeAreaProvider>;

export default function RootStack() {
  const isOnboarded = useSelector(selectIsOnboarded);
  const prefersReducedMotion = useReducedMotion();
  const pushOptions = { headerShown: false, animation: prefersReducedMotion ? 'fade' : 'default' };
  const modalOptions = {
    presentation: 'modal',
    animation: prefersReducedMotion ? 'fade' : 'slide_from_bottom',
  };

  return (
    <Stack.Navigator screenOptions={pushOptions}>
      {isOnboarded ? (
        <Stack.Group>
          <Stack.Screen name="Tabs" component={MainTabs} />
          <Stack.Screen name="DrinkDetail" component={DrinkDetailScreen} />
          <Stack.Screen name="Timeline" component={TimelineScreen} />
          <Stack.Screen name="Collections" component={CollectionsScreen} />
          <Stack.Screen name="Scan" component={ScanScreen} />
          <Stack.Screen name="SmartPick" component={SmartPickScreen} />
          <Stack.Screen name="MenuCamera" component={MenuCameraScreen} />
          <Stack.Screen name="MenuText" component={MenuTextScreen} />
          <Stack.Screen name="PickResult" component={PickResultScreen} />
          <Stack.Screen name="PastPicks" component={PastPicksScreen} />
          <Stack.Screen name="Import" component={ImportScreen} />
          <Stack.Screen name="Restore" component={RestoreScreen} />
        </Stack.Group>
      ) : (
        <Stack.Screen name="Onboarding" component={OnboardingScreen} />
      )}
      <Stack.Group screenOptions={modalOptions} screenLayout={renderModalLayout}>
        <Stack.Screen name="DrinkEditor" component={DrinkEditorScreen} getId={getEditorId} />
        <Stack.Screen name="TastingEditor" component={TastingEditorScreen} getId={getEditorId} />
        <Stack.Screen name="WishlistEditor" component={WishlistEditorScreen} getId={getEditorId} />
        <Stack.Screen
          name="CollectionEditor"
          component={CollectionEditorScreen}
          getId={getEditorId}
        />
        <Stack.Screen name="TagEditor" component={TagEditorScreen} getId={getEditorId} />
        <Stack.Screen name="Paywall" component={PaywallScreen} />
        <Stack.Screen name="Legal" component={LegalScreen} />
      </Stack.Group>
    </Stack.Navigator>
  );
}
