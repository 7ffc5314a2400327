// The release configuration, as Expo's config plugins apply it to the native projects.
import { execFileSync } from 'node:child_process';
import path from 'node:path';
import expoEnvironment from '../../dev/expoEnvironment';

const API_URL = 'https://api.example.com';

function introspectConfig(apiUrl) {
  const cliArguments = [
    require.resolve('expo/bin/cli'),
    'config',
    '--type',
    'introspect',
    '--json',
  ];
  const output = execFileSync(process.execPath, cliArguments, {
    cwd: path.dirname(require.resolve('@aftersip/mobile/package.json')),
    env: { ...process.env, ...expoEnvironment, API_URL: apiUrl, NODE_ENV: 'production' },
    stdio: 'pipe',
  });
  return JSON.parse(output);
}

const { extra, ios, _internal } = introspectConfig(API_URL);
const { manifest } = _internal.modResults.android.manifest;

describe('API_URL', () => {
  test('reaches the app', () => {
    expect(extra.apiUrl).toBe(API_URL);
  });

  test.each(['', 'http://api.example.com'])('"%s" stops the build', (apiUrl) => {
    expect(() => introspectConfig(apiUrl)).toThrow('API_URL must be');
  });
});

describe('iOS', () => {
  test('asks only for the camera and photos', () => {
    const usageKeys = Object.keys(ios.infoPlist).filter((key) => key.endsWith('UsageDescription'));
    expect(usageKeys.sort()).toEqual([
      'NSCameraUsageDescription',
      'NSPhotoLibraryUsageDescription',
    ]);
  });

  test('has no entitlement, not even for push', () => {
    expect(_internal.modResults.ios.entitlements).toEqual({});
  });

  test('requires HTTPS', () => {
    expect(ios.infoPlist.NSAppTransportSecurity.NSAllowsArbitraryLoads).toBe(false);
  });
});

describe('Android', () => {
  test('adds only the permissions that the app uses', () => {
    const permissions = manifest['uses-permission']
      .filter(({ $ }) => $['tools:node'] !== 'remove')
      .map(({ $ }) => [$['android:name'], $['android:maxSdkVersion'] ?? 'any API level']);
    expect(Object.fromEntries(permissions)).toEqual({
      'android.permission.CAMERA': 'any API level',
      'android.permission.INTERNET': 'any API level',
      'android.permission.VIBRATE': 'any API level',
      'android.permission.WRITE_EXTERNAL_STORAGE': '28',
      'com.android.vending.BILLING': 'any API level',
    });
  });

  test('is backed up by the app’s own rules, not those of expo-secure-store', () => {
    expect(manifest.application[0].$).toMatchObject({
      'android:allowBackup': 'true',
      'android:dataExtractionRules': '@xml/data_extraction_rules',
      'android:fullBackupContent': '@xml/backup_rules',
    });
  });
});
