// Settings of the operating system that the app reads or overrides.
import { reloadAppAsync } from 'expo';
import { getLocales } from 'expo-localization';
import * as SplashScreen from 'expo-splash-screen';
import { Appearance, I18nManager, Linking } from 'react-native';

// The splash screen stays until the diary has loaded.
SplashScreen.preventAutoHideAsync();

export const system = {
  hideSplashScreen: SplashScreen.hide,
  getLocales,
  getLayoutDirection: () => (I18nManager.isRTL ? 'rtl' : 'ltr'),

  /** Takes effect when the app next starts. */
  setLayoutDirection(direction) {
    I18nManager.allowRTL(direction === 'rtl');
    I18nManager.forceRTL(direction === 'rtl');
  },

  /** Makes dialogs, pickers and the keyboard follow the app's theme. */
  setColorScheme: (theme) => Appearance.setColorScheme(theme === 'system' ? 'unspecified' : theme),

  restartApp: () => reloadAppAsync(),
  openAppSettings: () => Linking.openSettings(),
};
