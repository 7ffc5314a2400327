// Stored photos. A `photoUri` is a relative path, `photos/<uuid>.jpg`; each has a thumbnail.

const PHOTO_DIRECTORY = 'photos';
const THUMBNAIL_DIRECTORY = 'thumbnails';
const PHOTO_MAX_EDGE = 1600;
const THUMBNAIL_MAX_EDGE = 256;

const getThumbnailPath = (photoUri) => photoUri.replace(PHOTO_DIRECTORY, THUMBNAIL_DIRECTORY);

export function createPhotoStore({ files, images, generateId }) {
  async function writeThumbnail(photoUri) {
    const temporaryUri = await images.encodeJpeg(files.resolveUri(photoUri), THUMBNAIL_MAX_EDGE);
    await files.moveFile(temporaryUri, getThumbnailPath(photoUri));
  }

  return {
    resolvePhotoUri: (photoUri) => files.resolveUri(photoUri),
    resolveThumbnailUri: (photoUri) => files.resolveUri(getThumbnailPath(photoUri)),
    listPhotos: () => files.listFiles(PHOTO_DIRECTORY),

    // Android's cloud backup restores only the thumbnail.
    readPhoto: (photoUri) =>
      files.readBytes(photoUri).catch(() => files.readBytes(getThumbnailPath(photoUri))),

    /** Stores a capture or a gallery image, and returns its `photoUri`. */
    async importPhoto(sourceUri) {
      const photoUri = `${PHOTO_DIRECTORY}/${generateId()}.jpg`;
      await files.moveFile(await images.encodeJpeg(sourceUri, PHOTO_MAX_EDGE), photoUri);
      await writeThumbnail(photoUri);
      // The camera's or the picker's copy is full-size and can hold the location.
      await files.deleteTemporaryFile(sourceUri);
      return photoUri;
    },

    async writePhoto(photoUri, jpegBytes) {
      await files.writeBytes(photoUri, jpegBytes);
      await writeThumbnail(photoUri);
    },

    // The thumbnail goes first: if this is interrupted, listPhotos still finds the photo.
    async deletePhoto(photoUri) {
      await files.deleteFile(getThumbnailPath(photoUri));
      await files.deleteFile(photoUri);
    },

    async deleteAllPhotos() {
      await files.deleteDirectory(THUMBNAIL_DIRECTORY);
      await files.deleteDirectory(PHOTO_DIRECTORY);
      await images.clearCaches();
      // The camera, the pickers and the share sheet leave copies there.
      await files.clearCacheDirectory();
    },
  };
}
