// The photo store over the real file and image services, on expo-file-system's in-memory module.
import { randomUUID } from 'node:crypto';
import { files } from '@aftersip/mobile/src/services/files';
import { images } from '@aftersip/mobile/src/services/images';
import { createPhotoStore } from '@aftersip/mobile/src/services/photos';
import { File, Paths } from 'expo-file-system';
import { nativeModules } from '../support/phone/nativeModules';

const photos = createPhotoStore({ files, images, generateId: randomUUID });

// An image file here holds its size and format as JSON.
function writeImage(image) {
  const file = new File(Paths.cache, randomUUID());
  file.write(JSON.stringify(image));
  return file.uri;
}

const readImage = (uri) => JSON.parse(new File(uri).textSync());

function createManipulatorContext(sourceUri) {
  const { width, height } = readImage(sourceUri);
  let scale = 1;
  return {
    release: () => {},
    resize(size) {
      scale = size.width ? size.width / width : size.height / height;
      return this;
    },
    async renderAsync() {
      const size = { width: width * scale, height: height * scale };
      const saveAsync = async ({ format }) => ({ uri: writeImage({ ...size, format }) });
      return { ...size, saveAsync, release: () => {} };
    },
  };
}

const importPhoto = (width = 800, height = 600) =>
  photos.importPhoto(writeImage({ width, height, format: 'heic' }));

beforeEach(() => {
  nativeModules.ExpoImageManipulator.manipulate.mockImplementation(createManipulatorContext);
  for (const entry of [...Paths.document.list(), ...Paths.cache.list()]) entry.delete();
});

test.each([
  [4000, 3000, { width: 1600, height: 1200 }],
  [3000, 4000, { width: 1200, height: 1600 }],
  [800, 600, { width: 800, height: 600 }],
])('a %i by %i image is stored as a JPEG of %j', async (width, height, expectedSize) => {
  const photoUri = await importPhoto(width, height);
  expect(readImage(photos.resolvePhotoUri(photoUri))).toEqual({ ...expectedSize, format: 'jpeg' });
});

test('the full-size original is deleted from the cache', async () => {
  await importPhoto();
  expect(Paths.cache.list()).toEqual([]);
});

test('a photo gets a thumbnail', async () => {
  const thumbnail = readImage(photos.resolveThumbnailUri(await importPhoto()));
  expect(thumbnail).toMatchObject({ width: 256, height: 192 });
});

test('a photo is listed by its path relative to the documents directory', async () => {
  const photoUri = await importPhoto();
  expect(photoUri).toMatch(/^photos\/[\da-f-]{36}\.jpg$/);
  expect(await photos.listPhotos()).toEqual([photoUri]);
});

test('the upload part has the absolute URI, a name and a type', async () => {
  expect(await files.buildUploadPart('photos/label.jpg')).toEqual({
    uri: `${Paths.document.uri}photos/label.jpg`,
    name: 'photo.jpg',
    type: 'image/jpeg',
  });
});

test('writePhoto stores the bytes unchanged, creating the directory', async () => {
  const bytes = await new File(writeImage({ width: 800, height: 600 })).bytes();
  await photos.writePhoto('photos/restored.jpg', bytes);
  expect(await photos.readPhoto('photos/restored.jpg')).toEqual(bytes);
});

test('readPhoto gives the thumbnail when the full-size file is missing', async () => {
  const photoUri = await importPhoto();
  await files.deleteFile(photoUri);
  const thumbnailBytes = await new File(photos.resolveThumbnailUri(photoUri)).bytes();
  expect(await photos.readPhoto(photoUri)).toEqual(thumbnailBytes);
});

test('deletePhoto deletes the photo and its thumbnail', async () => {
  await photos.deletePhoto(await importPhoto());
  expect(Paths.document.list().flatMap((directory) => directory.list())).toEqual([]);
});

test('deleteAllPhotos also deletes temporary copies, but not the loaded fonts', async () => {
  await importPhoto();
  new File(Paths.cache, 'ExponentAsset-1.ttf').create();
  await photos.deleteAllPhotos();
  expect(Paths.document.list()).toEqual([]);
  expect(Paths.cache.list().map(({ name }) => name)).toEqual(['ExponentAsset-1.ttf']);
});
