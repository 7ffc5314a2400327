// The navigation container, and the work that runs for as long as the app does.
import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { useMemo } from 'react';
import useAppLifecycle from '../hooks/useAppLifecycle';
import useReminderSync from '../hooks/useReminderSync';
import { useTheme } from '../theme';
import RootStack from './RootStack';

// A component of its own, so that a change to the diary does not render the navigators again.
function BackgroundTasks() {
  useAppLifecycle();
  useReminderSync();
  return null;
}

export default function AppNavigator() {
  const { colors, direction, scheme } = useTheme();
  const navigationTheme = useMemo(() => {
    const baseTheme = scheme === 'dark' ? DarkTheme : DefaultTheme;
    return { ...baseTheme, colors: { ...baseTheme.colors, background: colors.page } };
  }, [colors, scheme]);

  return (
    <NavigationContainer theme={navigationTheme} direction={direction}>
      <BackgroundTasks />
      <RootStack />
    </NavigationContainer>
  );
}
