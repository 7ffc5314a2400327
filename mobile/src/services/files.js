// Files in the app's documents directory. Paths are relative to it, because iOS moves the
// directory when the app is updated.
import { Directory, File, Paths } from 'expo-file-system';

// Expo keeps the fonts that it has loaded in the cache directory, under this prefix.
const ASSET_FILE_PREFIX = 'ExponentAsset-';

const getFile = (path) => new File(Paths.document, path);
const getDirectory = (path) => new Directory(Paths.document, path);

function prepareFile(path) {
  const file = getFile(path);
  file.parentDirectory.create({ intermediates: true, idempotent: true });
  return file;
}

function deleteIfPresent(entry) {
  if (entry.exists) entry.delete();
}

export const files = {
  resolveUri: (path) => getFile(path).uri,
  readBytes: (path) => getFile(path).bytes(),
  writeBytes: async (path, bytes) => prepareFile(path).write(bytes),
  moveFile: (sourceUri, path) => new File(sourceUri).move(prepareFile(path), { overwrite: true }),
  deleteFile: async (path) => deleteIfPresent(getFile(path)),
  deleteDirectory: async (path) => deleteIfPresent(getDirectory(path)),

  /** Deletes the file at `uri` only if it is in the app's cache directory. */
  async deleteTemporaryFile(uri) {
    if (uri.startsWith(Paths.cache.uri)) deleteIfPresent(new File(uri));
  },

  async clearCacheDirectory() {
    const entries = Paths.cache.list().filter(({ name }) => !name.startsWith(ASSET_FILE_PREFIX));
    entries.forEach(deleteIfPresent);
  },

  async listFiles(path) {
    const directory = getDirectory(path);
    return directory.exists ? directory.list().map(({ name }) => `${path}/${name}`) : [];
  },

  /** React Native's XMLHttpRequest, which axios uses, uploads a file given in this shape. */
  buildUploadPart: async (path) => ({
    uri: getFile(path).uri,
    name: 'photo.jpg',
    type: 'image/jpeg',
  }),
};
