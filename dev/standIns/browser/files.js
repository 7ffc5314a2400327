// The documents directory, kept in IndexedDB as a Blob per path.
import { del, entries, get, set } from 'idb-keyval';

export function createBrowserFiles() {
  const urisByPath = new Map();
  const registerFile = ([path, blob]) => urisByPath.set(path, URL.createObjectURL(blob));
  const listPaths = (directory) =>
    [...urisByPath.keys()].filter((path) => path.startsWith(`${directory}/`));

  async function writeBlob(path, blob) {
    await set(path, blob);
    registerFile([path, blob]);
  }

  async function deleteFile(path) {
    await del(path);
    urisByPath.delete(path);
  }

  const files = {
    deleteFile,
    resolveUri: (path) => urisByPath.get(path),
    readBytes: async (path) => new Uint8Array(await (await get(path)).arrayBuffer()),
    writeBytes: (path, bytes) => writeBlob(path, new Blob([bytes])),
    moveFile: async (sourceUri, path) => writeBlob(path, await (await fetch(sourceUri)).blob()),
    deleteDirectory: (directory) => Promise.all(listPaths(directory).map(deleteFile)),
    deleteTemporaryFile: async (uri) => URL.revokeObjectURL(uri),
    clearCacheDirectory: async () => {},
    listFiles: async (directory) => listPaths(directory),
    buildUploadPart: async (path) =>
      new File([await get(path)], 'photo.jpg', { type: 'image/jpeg' }),
  };

  return { files, filesLoaded: entries().then((storedFiles) => storedFiles.forEach(registerFile)) };
}
