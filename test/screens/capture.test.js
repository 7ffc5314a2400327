import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { SCANNED_DRINK } from '../support/fakeApi';
import { DENIED, nativeModules } from '../support/phone/nativeModules';
import { readStoredState, restartApp, startApp } from '../support/phone/renderApp';
import { pressLabel, pressText, returnToApp, sendEvent, typeText } from '../support/phone/user';

const SLOW_RESPONSE = { delayMs: 30_000 };
const QUOTA_REFUSAL = {
  errorCode: 'quota_used',
  allowance: {
    scansLeft: 0,
    nextScanDate: '2030-06-16',
    picksLeft: 0,
    nextPickAt: '2030-06-16T12:00:00.000Z',
  },
};
const FAILURE_MESSAGES = [
  ['timeout', /took too long/],
  ['server_error', /wrong on our side/],
];

const SCAN = { methodName: 'scanLabel', buttonTexts: ['Scan with camera'] };
const PICK = {
  methodName: 'requestPick',
  buttonTexts: ['Scan menu (Smart Pick)', 'Photograph the menu'],
};

async function openCamera({ buttonTexts }) {
  await pressLabel('Add');
  for (const text of buttonTexts) await pressText(text);
}

async function takePhoto(flow, response, serviceOverrides) {
  const services = await startApp(serviceOverrides);
  services.api.setNextResponse(flow.methodName, response);
  await openCamera(flow);
  await pressLabel('Take photo');
  return services;
}

async function expectRetryToSendKeptPhoto({ api, photos }, { methodName }) {
  const [photoUri] = await photos.listPhotos();
  await pressText('Try again');
  expect(api.listRequests(methodName)).toMatchObject([{ photoUri }, { photoUri }]);
}

describe('the camera', () => {
  async function openRefusedCamera() {
    nativeModules.ExpoCamera.requestCameraPermissionsAsync.mockResolvedValue(DENIED);
    await startApp();
    await openCamera(SCAN);
  }

  test('plays a medium impact at the shutter', async () => {
    await takePhoto(SCAN);
    expect(nativeModules.ExpoHaptics.impactAsync).toHaveBeenLastCalledWith('medium');
  });

  test('leads to the system’s settings when refused', async () => {
    await openRefusedCamera();
    await pressText('Enable in system settings');
    expect(Linking.openSettings).toHaveBeenCalledTimes(1);
  });

  test('starts once it has been allowed in the system’s settings', async () => {
    await openRefusedCamera();
    await returnToApp();
    expect(screen.getByLabelText('Take photo')).toBeEnabled();
  });

  test('offers the gallery when it cannot start', async () => {
    await startApp();
    await openCamera(SCAN);
    await sendEvent(screen.getByTestId('native-camera'), 'mountError', { nativeEvent: {} });
    expect(screen.getByText('Choose from gallery')).toBeOnTheScreen();
  });
});

describe.each([SCAN, PICK])('$methodName', (flow) => {
  test('keeps the photo when cancelled', async () => {
    const services = await takePhoto(flow, SLOW_RESPONSE);
    await pressText('Cancel');
    await expectRetryToSendKeptPhoto(services, flow);
  });

  test('keeps the photo across a restart', async () => {
    const services = await takePhoto(flow, SLOW_RESPONSE);
    await restartApp(services);
    await openCamera(flow);
    await expectRetryToSendKeptPhoto(services, flow);
  });

  test('keeps the photo and sends nothing while offline', async () => {
    const network = { isOffline: async () => true, subscribe: (listener) => listener(true) };
    const { api, photos } = await takePhoto(flow, {}, { network });
    expect(screen.getByText('Needs a connection')).toBeOnTheScreen();
    expect(api.listRequests(flow.methodName)).toEqual([]);
    expect(await photos.listPhotos()).toHaveLength(1);
  });

  test('keeps the photo behind the Paywall of a quota refusal', async () => {
    const { photos } = await takePhoto(flow, QUOTA_REFUSAL);
    expect(screen.getByText(/next free .* is on Jun 16, 2030/)).toBeOnTheScreen();
    await pressLabel('Close');
    expect(screen.getByText('Try again')).toBeOnTheScreen();
    expect(await photos.listPhotos()).toHaveLength(1);
  });
});

describe('a scan', () => {
  test('opens the editor with what was read', async () => {
    await takePhoto(SCAN);
    expect(screen.getByLabelText('Name')).toHaveDisplayValue(SCANNED_DRINK.name);
  });

  test('carries on after a purchase', async () => {
    await takePhoto(SCAN, QUOTA_REFUSAL);
    await pressText(/^Subscribe for/);
    expect(screen.getByLabelText('Name')).toHaveDisplayValue(SCANNED_DRINK.name);
  });

  test.each(FAILURE_MESSAGES)(
    'opens a blank editor with the photo after %s',
    async (errorCode, message) => {
      const { photos } = await takePhoto(SCAN, { errorCode });
      expect(screen.getByText(message)).toBeOnTheScreen();
      expect(screen.getByLabelText('Name')).toHaveDisplayValue('');
      expect(screen.getByText('Change photo')).toBeOnTheScreen();
      expect(await photos.listPhotos()).toHaveLength(1);
    },
  );
});

describe('a Smart Pick', () => {
  test('words the reason for its choice', async () => {
    await takePhoto(PICK);
    expect(screen.getByText('Stout, like Coal Harbour, which you rated 9.')).toBeOnTheScreen();
  });

  test('saves an item of the menu to the wishlist only', async () => {
    const services = await takePhoto(PICK);
    await sendEvent(screen.getAllByText('Save to wishlist')[0], 'press');
    expect((await readStoredState(services)).diary).toMatchObject({
      drinks: [],
      wishlist: [{ name: 'Midnight Oat Stout' }],
    });
  });

  test('takes a pasted menu', async () => {
    const { api } = await startApp();
    await pressLabel('Add');
    await pressText('Scan menu (Smart Pick)');
    await pressText('Paste menu text');
    await typeText('Menu text', 'Midnight Oat Stout 6.50');
    await pressText('Pick');
    expect(api.listRequests('requestPick')).toMatchObject([
      { menuText: 'Midnight Oat Stout 6.50' },
    ]);
    expect(screen.getByText('YOUR PICK')).toBeOnTheScreen();
  });

  test.each(FAILURE_MESSAGES)('keeps the photo after %s', async (errorCode, message) => {
    const services = await takePhoto(PICK, { errorCode });
    expect(screen.getByText(message)).toBeOnTheScreen();
    await expectRetryToSendKeptPhoto(services, PICK);
  });
});
