// The services that are one or two native calls each.
import { showDialog } from '@aftersip/mobile/src/services/dialogs';
import { haptics } from '@aftersip/mobile/src/services/haptics';
import { imagePicker } from '@aftersip/mobile/src/services/imagePicker';
import { network } from '@aftersip/mobile/src/services/network';
import { system } from '@aftersip/mobile/src/services/system';
import { Alert, Appearance, DeviceEventEmitter, I18nManager } from 'react-native';
import { nativeModules } from '../support/phone/nativeModules';

const { ExpoHaptics, ExponentImagePicker, RNCNetInfo } = nativeModules;

describe('network', () => {
  test.each([
    [true, false],
    [null, false],
    [false, true],
  ])('isConnected=%s gives isOffline=%s', async (isConnected, expectedIsOffline) => {
    RNCNetInfo.getCurrentState.mockResolvedValue({ isConnected });
    expect(await network.isOffline()).toBe(expectedIsOffline);
  });

  test('reports a lost connection to a subscriber', () => {
    const listener = jest.fn();
    const unsubscribe = network.subscribe(listener);
    DeviceEventEmitter.emit('netInfo.networkStatusDidChange', { isConnected: true });
    DeviceEventEmitter.emit('netInfo.networkStatusDidChange', { isConnected: false });
    unsubscribe();
    expect(listener.mock.calls.slice(-2)).toEqual([[false], [true]]);
  });

  test('sends no reachability request to a third party', async () => {
    const fetchSpy = jest.spyOn(globalThis, 'fetch').mockResolvedValue({ status: 204 });
    await network.isOffline();
    expect(fetchSpy).not.toHaveBeenCalled();
  });
});

describe('haptics', () => {
  test.each([
    ['playSelection', 'selectionAsync', []],
    ['playLightImpact', 'impactAsync', ['light']],
    ['playMediumImpact', 'impactAsync', ['medium']],
    ['playSuccess', 'notificationAsync', ['success']],
  ])('%s calls %s', async (methodName, nativeName, expectedArguments) => {
    await haptics[methodName]();
    expect(ExpoHaptics[nativeName].mock.calls).toEqual([expectedArguments]);
  });

  test('do not reject on a device without a motor', async () => {
    ExpoHaptics.selectionAsync.mockRejectedValue(new Error('No vibrator'));
    await expect(haptics.playSelection()).resolves.toBeUndefined();
  });
});

describe.each([
  ['pickFromGallery', 'launchImageLibraryAsync'],
  ['takePhoto', 'launchCameraAsync'],
])('imagePicker.%s', (methodName, nativeName) => {
  test('gives the URI of the image', async () => {
    const uri = 'file:///cache/ImagePicker/label.heic';
    ExponentImagePicker[nativeName].mockResolvedValue({ canceled: false, assets: [{ uri }] });
    expect(await imagePicker[methodName]()).toBe(uri);
  });

  test('gives null when cancelled', async () => {
    expect(await imagePicker[methodName]()).toBeNull();
  });
});

test('a dialog that is dismissed gives null', async () => {
  jest.spyOn(Alert, 'alert').mockImplementation((_title, _message, _buttons, options) => {
    options.onDismiss();
  });
  expect(await showDialog({ title: 'Delete?', buttons: [{ id: 'yes', text: 'Yes' }] })).toBeNull();
});

describe('system', () => {
  test.each([
    ['rtl', true],
    ['ltr', false],
  ])('setLayoutDirection("%s") overrides the system’s direction', (direction, isRtl) => {
    jest.spyOn(I18nManager, 'allowRTL');
    jest.spyOn(I18nManager, 'forceRTL');
    system.setLayoutDirection(direction);
    expect(I18nManager.allowRTL).toHaveBeenCalledWith(isRtl);
    expect(I18nManager.forceRTL).toHaveBeenCalledWith(isRtl);
  });

  test.each([
    ['dark', 'dark'],
    ['system', 'unspecified'],
  ])('the theme "%s" sets the native scheme "%s"', (theme, expectedScheme) => {
    jest.spyOn(Appearance, 'setColorScheme');
    system.setColorScheme(theme);
    expect(Appearance.setColorScheme).toHaveBeenCalledWith(expectedScheme);
  });
});
