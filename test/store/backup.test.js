import { readBackup } from '@aftersip/mobile/src/lib/backup/readBackup';
import { shareBackup } from '@aftersip/mobile/src/store/thunks/backup';
import { purchasePremium } from '@aftersip/mobile/src/store/thunks/entitlement';
import { deleteAllData } from '@aftersip/mobile/src/store/thunks/settings';
import { unzipSync } from 'fflate';
import { buildPhotoBytes, createBackupFile, openStore, PHOTO_DRINKS } from './backupSteps';

test('a backup holds no install ID or entitlement', async () => {
  const store = await openStore({ drinks: [{ name: 'A' }] });
  await store.dispatch(purchasePremium());
  const entries = unzipSync((await createBackupFile(store)).bytes);
  expect(Buffer.concat(Object.values(entries)).toString()).not.toMatch(/install|premium|expires/i);
});

test('each photo is written out before the next is read', async () => {
  const events = [];
  function recordWrite(bytes) {
    if (PHOTO_DRINKS.some(({ photoUri }) => Buffer.compare(bytes, buildPhotoBytes(photoUri)) === 0))
      events.push('write');
  }
  const documents = { shareDocument: (_options, writeContent) => writeContent(recordWrite) };
  const { dispatch, services } = await openStore({ drinks: PHOTO_DRINKS }, { documents });
  jest.spyOn(services.photos, 'readPhoto').mockImplementation(async (photoUri) => {
    events.push('read');
    return buildPhotoBytes(photoUri);
  });
  await dispatch(shareBackup());
  expect(events).toEqual(['read', 'write', 'read', 'write']);
});

test('a drink whose photo file is gone is backed up without it', async () => {
  const store = await openStore({ drinks: PHOTO_DRINKS });
  await store.services.photos.deletePhoto('photos/a.jpg');
  const { diary } = await readBackup(await createBackupFile(store));
  expect(diary.drinks).toMatchObject([{ photoUri: null }, { photoUri: 'photos/b.jpg' }]);
});

test.each(PHOTO_DRINKS)(
  '"Delete all data" while $photoUri is read shares no backup',
  async (drink) => {
    const { dispatch, services } = await openStore({ drinks: PHOTO_DRINKS });
    const { readPhoto } = services.photos;
    jest.spyOn(services.photos, 'readPhoto').mockImplementation(async (photoUri) => {
      const bytes = await readPhoto(photoUri);
      if (photoUri === drink.photoUri) await dispatch(deleteAllData());
      return bytes;
    });
    await expect(dispatch(shareBackup())).rejects.toThrow('deleted during the backup');
    expect(services.documents.sharedDocuments).toEqual([]);
  },
);
