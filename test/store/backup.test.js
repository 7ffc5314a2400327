import { readFileSync } from 'node:fs';
import { FREE_DRINK_LIMIT } from '@aftersip/common/limits';
import { readBackup } from '@aftersip/mobile/src/lib/backup/readBackup';
import { diaryActions } from '@aftersip/mobile/src/store/slices/diary';
import { restoreBackup, shareBackup } from '@aftersip/mobile/src/store/thunks/backup';
import { commitChange } from '@aftersip/mobile/src/store/thunks/commit';
import { createDrink } from '@aftersip/mobile/src/store/thunks/drinks';
import { purchasePremium } from '@aftersip/mobile/src/store/thunks/entitlement';
import { deleteAllData, updateSettings } from '@aftersip/mobile/src/store/thunks/settings';
import fc from 'fast-check';
import { unzipSync } from 'fflate';
import { generateDiary } from '../../dev/sample/generateDiary';
import { diaryArbitrary } from '../lib/backup/diaryArbitrary';
import {
  createMemoryDocument,
  createMemoryDocuments,
  createMemoryFiles,
} from '../support/memoryFiles';
import { openTestStore } from '../support/openTestStore';

const PHOTO_DRINKS = ['a', 'b'].map((name) => ({ name, photoUri: `photos/${name}.jpg` }));

// A photo can contain the zip format's own signatures.
const buildPhotoBytes = (photoUri) => new TextEncoder().encode(`PK\x07\x08 PK\x03\x04 ${photoUri}`);
const listPhotoUris = ({ drinks }) => drinks.map(({ photoUri }) => photoUri).filter(Boolean);

async function writePhotos({ getDiary, services }) {
  for (const photoUri of listPhotoUris(getDiary())) {
    await services.photos.writePhoto(photoUri, buildPhotoBytes(photoUri));
  }
}

async function expectPhotos({ services }, photoUris) {
  expect(await services.files.listFiles('thumbnails')).toHaveLength(photoUris.length);
  for (const photoUri of photoUris) {
    expect([...(await services.files.readBytes(photoUri))]).toEqual([...buildPhotoBytes(photoUri)]);
  }
}

async function openStore(description, serviceOptions) {
  const documents = createMemoryDocuments();
  const store = await openTestStore(description, { documents, ...serviceOptions });
  await writePhotos(store);
  return store;
}

async function openStoreWithDiary(diary) {
  const store = await openStore();
  await store.dispatch(commitChange(diaryActions.entitiesMerged(diary)));
  await writePhotos(store);
  return store;
}

async function createBackupFile({ dispatch, services }) {
  await dispatch(shareBackup());
  return services.documents.sharedDocuments.at(-1);
}

async function restoreFile({ dispatch }, file, options) {
  await dispatch(restoreBackup(await readBackup(file), options));
}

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
