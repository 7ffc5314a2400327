// The app's providers. The entry point supplies `services`.
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import CrashBoundary from './src/components/app/CrashBoundary';
import StoreProvider from './src/components/app/StoreProvider';
import { ToastHost } from './src/components/ui';
import { ServicesContext } from './src/hooks/useServices';
import AppNavigator from './src/navigation/AppNavigator';

export default function App({ services }) {
  return (
    <ServicesContext value={services}>
      <CrashBoundary>
        <GestureHandlerRootView>
          <SafeAreaProvider>
            <StoreProvider>
              <AppNavigator />
              <ToastHost />
            </StoreProvider>
          </SafeAreaProvider>
        </GestureHandlerRootView>
      </CrashBoundary>
    </ServicesContext>
  );
}
