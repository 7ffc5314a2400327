// A config plugin that limits WRITE_EXTERNAL_STORAGE to Android 9 and older, where
// expo-image-picker refuses to open the camera without it.
const { withAndroidManifest } = require('expo/config-plugins');

const PERMISSION_NAME = 'android.permission.WRITE_EXTERNAL_STORAGE';
const ANDROID_9_API_LEVEL = '28';

module.exports = function withLegacyStoragePermission(config) {
  return withAndroidManifest(config, (modConfig) => {
    const permissions = modConfig.modResults.manifest['uses-permission'];
    const permission = permissions.find(({ $ }) => $['android:name'] === PERMISSION_NAME);
    permission.$['android:maxSdkVersion'] = ANDROID_9_API_LEVEL;
    permission.$['tools:replace'] = 'android:maxSdkVersion';
    return modConfig;
  });
};
