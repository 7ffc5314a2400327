// The Expo configuration that the release app and the development app share.
const blockedPermissions = require('./config/blockedPermissions');
const privacyManifest = require('./config/privacyManifest');
const { version } = require('./package.json');
const languageNames = require('./src/i18n/languageNames.json');

const APP_ID = 'app.aftersip';
const LANGUAGES = Object.keys(languageNames);
const BRAND_COLORS = { amber: '#D8922A', night: '#0C0F18', paper: '#FAF6EE' };

const readPermissionTexts = (language) =>
  require(`./src/i18n/locales/${language}.json`).permissions;

function buildPermissionPrompts(language) {
  const { camera, photos } = readPermissionTexts(language);
  return { ios: { NSCameraUsageDescription: camera, NSPhotoLibraryUsageDescription: photos } };
}

const englishTexts = readPermissionTexts('en');

module.exports = {
  name: 'Aftersip',
  slug: 'aftersip',
  version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  locales: Object.fromEntries(LANGUAGES.map((tag) => [tag, buildPermissionPrompts(tag)])),
  ios: {
    bundleIdentifier: APP_ID,
    buildNumber: '1',
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      CFBundleAllowMixedLocalizations: true,
      // A debug build loads its bundle from the local network.
      NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true },
    },
    privacyManifests: privacyManifest,
  },
  android: {
    package: APP_ID,
    versionCode: 1,
    blockedPermissions,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/monochrome-icon.png',
      backgroundColor: BRAND_COLORS.night,
    },
  },
  plugins: [
    // Plugins change the native projects from last to first, so these see the others' results.
    '@aftersip/mobile/config/withAndroidBackup',
    '@aftersip/mobile/config/withLegacyStoragePermission',
    '@aftersip/mobile/config/withoutPushEntitlement',
    [
      'expo-camera',
      {
        cameraPermission: englishTexts.camera,
        microphonePermission: false,
        recordAudioAndroid: false,
        barcodeScannerEnabled: false,
      },
    ],
    [
      'expo-image-picker',
      {
        cameraPermission: englishTexts.camera,
        photosPermission: englishTexts.photos,
        microphonePermission: false,
      },
    ],
    ['expo-localization', { supportedLocales: LANGUAGES }],
    ['expo-notifications', { icon: './assets/notification-icon.png', color: BRAND_COLORS.amber }],
    // The plugin's own backup rules would leave the diary out of the phone's backup.
    ['expo-secure-store', { configureAndroidBackup: false, faceIDPermission: false }],
    [
      'expo-splash-screen',
      {
        image: './assets/splash-icon.png',
        imageWidth: 160,
        backgroundColor: BRAND_COLORS.paper,
        dark: { backgroundColor: BRAND_COLORS.night },
      },
    ],
    'expo-font',
    'expo-iap',
    'expo-sqlite',
  ],
  extra: { billing: { productId: 'aftersip.premium.monthly', androidPackageName: APP_ID } },
};
