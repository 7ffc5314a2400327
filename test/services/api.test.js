import '../support/phone/nativeNetworking';
import { once } from 'node:events';
import { readFileSync } from 'node:fs';
import { pathToFileURL } from 'node:url';
import { createApiClient } from '@aftersip/mobile/src/services/api';
import { files } from '@aftersip/mobile/src/services/files';
import express from 'express';
import multer from 'multer';
import { Platform } from 'react-native';
import { FULL_ALLOWANCE } from '../support/fakeApi';

const INSTALL_ID = '3f0c9a52-7b1e-4d68-9c35-2a8e6f4b7d10';
const PHOTO_FILE = require.resolve('@aftersip/mobile/assets/notification-icon.png');
const SUCCESS_BODY = { premium: false, allowance: FULL_ALLOWANCE };

let server;
let receivedRequest;

// The file system here is in memory, so only the part's address is replaced by a file on disk.
async function buildUploadPart(photoUri) {
  return { ...(await files.buildUploadPart(photoUri)), uri: pathToFileURL(PHOTO_FILE).href };
}

async function connectClient(respond = (response) => response.json(SUCCESS_BODY), options = {}) {
  const app = express().use(express.json(), multer().single('photo'), (request, response) => {
    receivedRequest = request;
    respond(response);
  });
  server = app.listen(0, '127.0.0.1');
  await once(server, 'listening');
  const baseUrl = `http://127.0.0.1:${server.address().port}`;
  return createApiClient({ baseUrl, buildUploadPart, getInstallId: () => INSTALL_ID, ...options });
}

afterEach(() => {
  server.close();
  server.closeAllConnections();
});

describe('requests', () => {
  const localDate = expect.stringMatching(/^\d{4}-\d{2}-\d{2}$/);

  test('getEntitlement sends the install ID and the local day', async () => {
    const api = await connectClient();
    expect(await api.getEntitlement()).toEqual(SUCCESS_BODY);
    expect(receivedRequest.get('X-Install-Id')).toBe(INSTALL_ID);
    expect(receivedRequest.query).toEqual({ localDate });
  });

  test('scanLabel uploads the photo as a JPEG file part', async () => {
    const api = await connectClient();
    await api.scanLabel({ photoUri: 'photos/label.jpg' });
    const { path, body, file } = receivedRequest;
    expect({ path, body }).toEqual({ path: '/scan', body: { localDate } });
    expect(file).toMatchObject({ originalname: 'photo.jpg', mimetype: 'image/jpeg' });
    expect(file.buffer).toEqual(readFileSync(PHOTO_FILE));
  });

  test('requestPick sends a pasted menu and the context as text fields', async () => {
    const api = await connectClient();
    const context = [{ name: '獺祭', collection: 'Other' }];
    await api.requestPick({ mode: 'new', context, menuText: 'Crémant 7 €' });
    expect(receivedRequest.body).toEqual({
      localDate,
      mode: 'new',
      context: JSON.stringify(context),
      menuText: 'Crémant 7 €',
    });
  });

  test('confirmPurchase sends the token, but not the store’s record', async () => {
    const api = await connectClient();
    await api.confirmPurchase({ platform: 'ios', purchaseToken: 'token', storePurchase: {} });
    expect(receivedRequest.body).toEqual({ platform: 'ios', purchaseToken: 'token', localDate });
  });

  test('sendEvents sends no install ID', async () => {
    const api = await connectClient();
    await api.sendEvents({ appVersion: '1.0.0', events: [] });
    expect(receivedRequest.body).toEqual({
      platform: Platform.OS,
      appVersion: '1.0.0',
      events: [],
    });
    expect(receivedRequest.get('X-Install-Id')).toBeUndefined();
  });
});

describe('failures', () => {
  test('a refusal carries the server’s code and allowance', async () => {
    const allowance = { ...FULL_ALLOWANCE, scansLeft: 0 };
    const api = await connectClient((response) =>
      response.status(402).json({ error: { code: 'quota_used' }, allowance }),
    );
    await expect(api.getEntitlement()).rejects.toMatchObject({ code: 'quota_used', allowance });
  });

  test.each([
    ['a proxy’s error page', 'server_error', (response) => response.status(502).send('<html>')],
    ['a Wi-Fi sign-in page', 'unreachable', (response) => response.send('<html>')],
    ['a dropped connection', 'unreachable', (response) => response.destroy()],
  ])('%s is "%s"', async (_description, code, respond) => {
    const api = await connectClient(respond);
    await expect(api.getEntitlement()).rejects.toMatchObject({ name: 'ApiError', code });
  });

  test('a server that never answers is "timeout"', async () => {
    const api = await connectClient(() => {}, { timeoutMs: 50 });
    await expect(api.getEntitlement()).rejects.toMatchObject({ code: 'timeout' });
  });

  test('aborting the signal is "cancelled", and closes the connection', async () => {
    const controller = new AbortController();
    let closeEvent;
    const api = await connectClient((response) => {
      closeEvent = once(response, 'close');
      controller.abort();
    });
    const scan = api.scanLabel({ photoUri: 'photos/label.jpg', signal: controller.signal });
    await expect(scan).rejects.toMatchObject({ code: 'cancelled' });
    await expect(closeEvent).resolves.toEqual([]);
  });
});
