import { readFileSync } from 'node:fs';
import { FREE_DRINK_LIMIT } from '@aftersip/common/limits';
import {
  createCollection,
  deleteCollection,
  deleteTag,
} from '@aftersip/mobile/src/store/thunks/collections';
import { createDrink } from '@aftersip/mobile/src/store/thunks/drinks';
import { deleteAllData, updateSettings } from '@aftersip/mobile/src/store/thunks/settings';
import { updateTasting } from '@aftersip/mobile/src/store/thunks/tastings';
import { createWishlistItem } from '@aftersip/mobile/src/store/thunks/wishlist';
import fc from 'fast-check';
import { unzipSync } from 'fflate';
import { generateDiary } from '../../dev/sample/generateDiary';
import { diaryArbitrary } from '../lib/backup/diaryArbitrary';
import { createMemoryDocument, createMemoryFiles } from '../support/memoryFiles';
import {
  buildPhotoBytes,
  createBackupFile,
  expectPhotos,
  listPhotoUris,
  openStore,
  openStoreWithDiary,
  PHOTO_DRINKS,
  restoreFile,
} from './backupSteps';

test('backup, wipe and restore give back the same diary and photos', async () => {
  const property = fc.asyncProperty(diaryArbitrary, async (diary) => {
    const store = await openStoreWithDiary(diary);
    const file = await createBackupFile(store);
    await store.dispatch(deleteAllData());
    await restoreFile(store, file);
    expect((await store.readStoredState()).diary).toEqual(diary);
    await expectPhotos(store, listPhotoUris(diary));
  });
  await fc.assert(property, { seed: 1, numRuns: 50 });
});

test('a backup of format 1 still restores', async () => {
  const store = await openStore();
  const bytes = readFileSync(require.resolve('../fixtures/backup-format-1.zip'));
  await restoreFile(store, createMemoryDocument(bytes), { includesSettings: true });
  expect(await store.readStoredState()).toMatchObject({
    diary: {
      drinks: [
        {
          name: 'Côte Sauvage',
          isFavorite: true,
          photoUri: (await store.services.photos.listPhotos())[0],
        },
        { name: '玉露' },
      ],
      tastings: [{ rating: 9, priceMinor: 650, currency: 'EUR' }, { rating: null }],
      collections: [{ name: 'Perry' }],
      tags: [{ name: 'Summer' }],
      wishlist: [{ name: 'Midnight Oat Stout' }],
      picks: [{ outcome: 'wishlisted' }],
    },
    settings: { theme: 'dark', currency: 'EUR' },
  });
});

test('log A, back up, log B, restore: A and B are there once each', async () => {
  const store = await openStore({ drinks: [{ name: 'A', tastings: [{ rating: 7 }] }] });
  const file = await createBackupFile(store);
  await store.dispatch(createDrink({ name: 'B' }));
  await restoreFile(store, file);
  expect(store.getDiary()).toMatchObject({
    drinks: [{ name: 'A' }, { name: 'B' }],
    tastings: [{ rating: 7 }],
  });
});

test('photos are restored under another documents directory', async () => {
  const file = await createBackupFile(await openStore({ drinks: PHOTO_DRINKS }));
  const store = await openStore({}, { files: createMemoryFiles('file:///other') });
  await restoreFile(store, file);
  const photoUris = listPhotoUris(store.getDiary());
  expect(store.services.photos.resolvePhotoUri(photoUris[0])).toBe('file:///other/photos/a.jpg');
  await expectPhotos(store, photoUris);
});

test('a free user restores a diary of several parts, past the drink limit', async () => {
  const diary = generateDiary({ drinkCount: FREE_DRINK_LIMIT * 20 });
  const file = await createBackupFile(await openStoreWithDiary(diary));
  const store = await openStore();
  await restoreFile(store, file);
  expect(Object.keys(unzipSync(file.bytes))).toContain('diary/tastings-2.json');
  expect(store.getDiary()).toEqual(diary);
});

test("a backup's newer edit of a tasting replaces the stored tasting", async () => {
  const description = { drinks: [{ name: 'A', tastings: [{}] }], now: new Date(2024, 0) };
  const otherStore = await openStore(description);
  await otherStore.dispatch(updateTasting(otherStore.getDiary().tastings[0].id, { rating: 9 }));
  const store = await openStore(description);
  await restoreFile(store, await createBackupFile(otherStore));
  expect((await store.readStoredState()).diary).toEqual(otherStore.getDiary());
});

test('a restore reverts the deletion of a tag', async () => {
  const store = await openStore({ drinks: [{ name: 'A', tags: ['cask', 'gift'] }] });
  const expectedDiary = store.getDiary();
  const file = await createBackupFile(store);
  await store.dispatch(deleteTag(expectedDiary.tags[1].id));
  await restoreFile(store, file);
  expect((await store.readStoredState()).diary).toEqual(expectedDiary);
});

test('a restore reverts the deletion of a collection', async () => {
  const store = await openStore();
  const collectionId = await store.dispatch(createCollection('Perry'));
  await store.dispatch(createDrink({ name: 'A', collectionId }));
  await store.dispatch(createWishlistItem({ name: 'B', collectionId }));
  const expectedDiary = store.getDiary();
  const file = await createBackupFile(store);
  await store.dispatch(deleteCollection(collectionId));
  await restoreFile(store, file);
  expect((await store.readStoredState()).diary).toEqual(expectedDiary);
});

test.each([
  [true, { theme: 'dark', analyticsOn: false }],
  [false, { theme: 'system', analyticsOn: false }],
])('with includesSettings=%s, a user who opted out has %j', async (includesSettings, expected) => {
  const store = await openStore();
  await store.dispatch(updateSettings({ theme: 'dark', analyticsOn: true }));
  const file = await createBackupFile(store);
  await store.dispatch(updateSettings({ theme: 'system', analyticsOn: false }));
  await restoreFile(store, file, { includesSettings });
  expect(store.getState().settings).toMatchObject(expected);
});

describe('a failed restore leaves no row and no photo', () => {
  let file;
  let store;

  beforeEach(async () => {
    file = await createBackupFile(await openStore({ drinks: PHOTO_DRINKS }));
    store = await openStore();
  });

  async function expectCleanFailure(message) {
    await expect(restoreFile(store, file)).rejects.toThrow(message);
    expect(store.getDiary().drinks).toEqual([]);
    expect(await store.services.photos.listPhotos()).toEqual([]);
    await expectPhotos(store, []);
  }

  test('when the last photo is corrupt', async () => {
    file.bytes[file.bytes.indexOf(buildPhotoBytes('photos/b.jpg'))] ^= 1;
    await expectCleanFailure('code=damaged');
  });

  test('when the database write fails', async () => {
    jest.spyOn(store.database, 'runAsync').mockRejectedValueOnce(new Error('SQLITE_FULL'));
    await expectCleanFailure('SQLITE_FULL');
  });

  test('when a thumbnail cannot be written', async () => {
    jest.spyOn(store.services.files, 'moveFile').mockRejectedValueOnce(new Error('ENOSPC'));
    await expectCleanFailure('ENOSPC');
  });
});
