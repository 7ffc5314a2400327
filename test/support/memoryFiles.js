// The file, image and document services in memory. An "encoded" image's bytes are its source URI.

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
    deleteTemporaryFile: async () => {},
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

/** Returns `content` (text or bytes) in the shape of a picked document. */
export function createMemoryDocument(content, name = 'document') {
  const bytes = Buffer.from(content);
  return {
    name,
    bytes,
    size: bytes.length,
    readBytes: async (offset, length) => new Uint8Array(bytes.subarray(offset, offset + length)),
    release() {},
  };
}

/** The picker returns `documentsToPick` in order, then cancels. */
export function createMemoryDocuments(documentsToPick = []) {
  const sharedDocuments = [];
  return {
    pickDocument: async () => documentsToPick.shift() ?? null,

    async shareDocument({ name }, writeContent) {
      const chunks = [];
      await writeContent((bytes) => chunks.push(Buffer.from(bytes)));
      sharedDocuments.push(createMemoryDocument(Buffer.concat(chunks), name));
    },

    /** Not part of the service: what the share sheet received. */
    sharedDocuments,
  };
}
