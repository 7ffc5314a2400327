// Mocks of the packages' native modules. Each package's own JavaScript runs on top of them.
import { EventEmitter } from 'node:events';
import baseConfig from '@aftersip/mobile/base.config';
import { NativeModules } from 'react-native';

export const GRANTED = { status: 'granted', granted: true, canAskAgain: true };
export const DENIED = { status: 'denied', granted: false, canAskAgain: false };

const eventEmitter = new EventEmitter();
const keychain = new Map();
const resolveEmpty = async () => undefined;

const resolveCanceled = async () => ({ canceled: true, assets: null });
// An Android picker that the user never answers.
const OPEN_DIALOG = { dismiss: resolveEmpty, open: () => new Promise(() => {}) };

const DEFAULT_IMPLEMENTATIONS = {
  ExpoCamera: {
    getCameraPermissionsAsync: async () => GRANTED,
    requestCameraPermissionsAsync: async () => GRANTED,
  },
  ExpoDocumentPicker: { getDocumentAsync: resolveCanceled },
  ExpoHaptics: {
    impactAsync: resolveEmpty,
    notificationAsync: resolveEmpty,
    selectionAsync: resolveEmpty,
  },
  ExpoIap: {
    acknowledgePurchaseAndroid: resolveEmpty,
    deepLinkToSubscriptionsAndroid: resolveEmpty,
    fetchProducts: async () => [],
    finishTransaction: resolveEmpty,
    getAvailableItems: async () => [],
    initConnection: async () => true,
    requestPurchase: async () => null,
    syncIOS: async () => true,
  },
  ExpoImageManipulator: { manipulate: () => undefined },
  ExponentImagePicker: {
    launchCameraAsync: resolveCanceled,
    launchImageLibraryAsync: resolveCanceled,
    requestCameraPermissionsAsync: async () => GRANTED,
  },
  ExpoNotificationChannelGroupManager: {},
  ExpoNotificationChannelManager: { setNotificationChannelAsync: resolveEmpty },
  ExpoNotificationPermissionsModule: {
    getPermissionsAsync: async () => GRANTED,
    requestPermissionsAsync: async () => GRANTED,
  },
  ExpoNotificationPresenter: { dismissAllNotificationsAsync: resolveEmpty },
  ExpoNotificationScheduler: {
    cancelAllScheduledNotificationsAsync: resolveEmpty,
    cancelScheduledNotificationAsync: resolveEmpty,
    getAllScheduledNotificationsAsync: async () => [],
    scheduleNotificationAsync: resolveEmpty,
  },
  ExpoNotificationsEmitter: {
    clearLastNotificationResponse: () => undefined,
    getLastNotificationResponse: () => null,
  },
  ExpoSecureStore: {
    deleteValueWithKeyAsync: async (key) => keychain.delete(key),
    getValueWithKeyAsync: async (key) => keychain.get(key) ?? null,
    setValueWithKeyAsync: async (value, key) => keychain.set(key, value),
  },
  ExpoSharing: { shareAsync: resolveEmpty },
  ExpoSplashScreen: { hide: () => undefined, preventAutoHideAsync: resolveEmpty },
  RNCDatePicker: OPEN_DIALOG,
  RNCMaterialDatePicker: OPEN_DIALOG,
  RNCMaterialTimePicker: OPEN_DIALOG,
  RNCNetInfo: {
    addListener: () => undefined,
    configure: () => undefined,
    getCurrentState: async () => ({ isConnected: true }),
    removeListeners: () => undefined,
  },
  RNCTimePicker: OPEN_DIALOG,
};

function installNativeModule(moduleName, members) {
  if (!moduleName.startsWith('Expo')) {
    Object.defineProperty(NativeModules, moduleName, { value: members });
    return;
  }
  globalThis.expo.modules[moduleName] = {
    __expo_module_name__: moduleName,
    addListener(eventName, listener) {
      eventEmitter.on(eventName, listener);
      return { remove: () => eventEmitter.off(eventName, listener) };
    },
    ...members,
  };
}

/** A Jest mock per native function, by module name. */
export const nativeModules = {};

for (const [moduleName, implementations] of Object.entries(DEFAULT_IMPLEMENTATIONS)) {
  nativeModules[moduleName] = Object.fromEntries(
    Object.entries(implementations).map(([name, implementation]) => [
      name,
      jest.fn(implementation),
    ]),
  );
  installNativeModule(moduleName, nativeModules[moduleName]);
}

installNativeModule('ExponentConstants', { executionEnvironment: 'bare', manifest: baseConfig });

export function emitNativeEvent(eventName, payload) {
  eventEmitter.emit(eventName, payload);
}

export function resetNativeModules() {
  jest.clearAllMocks();
  eventEmitter.removeAllListeners();
  keychain.clear();
  for (const [moduleName, implementations] of Object.entries(DEFAULT_IMPLEMENTATIONS)) {
    for (const [name, implementation] of Object.entries(implementations)) {
      nativeModules[moduleName][name].mockReset().mockImplementation(implementation);
    }
  }
}
