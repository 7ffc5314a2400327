// Steps that the backup and restore tests share.
import { readBackup } from '@aftersip/mobile/src/lib/backup/readBackup';
import { diaryActions } from '@aftersip/mobile/src/store/slices/diary';
import { restoreBackup, shareBackup } from '@aftersip/mobile/src/store/thunks/backup';
import { commitChange } from '@aftersip/mobile/src/store/thunks/commit';
import { createMemoryDocuments } from '../support/memoryFiles';
import { openTestStore } from '../support/openTestStore';

export const PHOTO_DRINKS = ['a', 'b'].map((name) => ({ name, photoUri: `photos/${name}.jpg` }));

// A photo can contain the zip format's own signatures.
export const buildPhotoBytes = (photoUri) =>
  new TextEncoder().encode(`PK\x07\x08 PK\x03\x04 ${photoUri}`);
export const listPhotoUris = ({ drinks }) => drinks.map(({ photoUri }) => photoUri).filter(Boolean);

async function writePhotos({ getDiary, services }) {
  for (const photoUri of listPhotoUris(getDiary())) {
    await services.photos.writePhoto(photoUri, buildPhotoBytes(photoUri));
  }
}

export async function expectPhotos({ services }, photoUris) {
  expect(await services.files.listFiles('thumbnails')).toHaveLength(photoUris.length);
  for (const photoUri of photoUris) {
    expect([...(await services.files.readBytes(photoUri))]).toEqual([...buildPhotoBytes(photoUri)]);
  }
}

export async function openStore(description, serviceOptions) {
  const documents = createMemoryDocuments();
  const store = await openTestStore(description, { documents, ...serviceOptions });
  await writePhotos(store);
  return store;
}

export async function openStoreWithDiary(diary) {
  const store = await openStore();
  await store.dispatch(commitChange(diaryActions.entitiesMerged(diary)));
  await writePhotos(store);
  return store;
}

export async function createBackupFile({ dispatch, services }) {
  await dispatch(shareBackup());
  return services.documents.sharedDocuments.at(-1);
}

export async function restoreFile({ dispatch }, file, options) {
  await dispatch(restoreBackup(await readBackup(file), options));
}
