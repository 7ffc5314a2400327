// The file and image services over a Map. An "encoded" image's bytes are its source URI as text.

export function createMemoryFiles(documentsUri = 'file:///documents') {
  const bytesByPath = new Map();
  const listPaths = (directory) =>
    [...bytesByPath.keys()].filter((path) => path.startsWith(`${directory}/`));

  return {
    resolveUri: (path) => `${documentsUri}/${path}`,
    writeBytes: async (path, bytes) => bytesByPath.set(path, bytes),
    moveFile: async (sourceUri, path) => bytesByPath.set(path, new TextEncoder().encode(sourceUri)),
    deleteFile: async (path) => bytesByPath.delete(path),
    deleteDirectory: async (directory) =>
      listPaths(directory).forEach((path) => bytesByPath.delete(path)),
    clearCacheDirectory: async () => {},
    listFiles: async (directory) => listPaths(directory),

    async readBytes(path) {
      if (!bytesByPath.has(path)) throw new Error(`No file at path=${path}`);
      return bytesByPath.get(path);
    },
  };
}

export function createMemoryImages() {
  return { encodeJpeg: async (sourceUri) => sourceUri, clearCaches: async () => {} };
}
