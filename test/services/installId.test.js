import { randomUUID } from 'node:crypto';
import { createInstallIdLoader } from '@aftersip/mobile/src/services/installId';
import { secureStorage } from '@aftersip/mobile/src/services/secureStorage';
import { nativeModules } from '../support/phone/nativeModules';

const createLoader = () => createInstallIdLoader({ secureStorage, generateId: randomUUID });

test('concurrent first calls share one ID', async () => {
  const getInstallId = createLoader();
  const [firstId, secondId] = await Promise.all([getInstallId(), getInstallId()]);
  expect(secondId).toBe(firstId);
});

test('the ID survives a restart', async () => {
  const installId = await createLoader()();
  expect(await createLoader()()).toBe(installId);
});

test('a failed keychain read is retried, and does not replace the ID', async () => {
  const installId = await createLoader()();
  const getInstallId = createLoader();
  nativeModules.ExpoSecureStore.getValueWithKeyAsync.mockRejectedValueOnce(new Error('Locked'));
  await expect(getInstallId()).rejects.toThrow('Locked');
  expect(await getInstallId()).toBe(installId);
});
