// Files that enter through the system's document picker or leave through its share sheet.
import { MS_PER_DAY } from '@aftersip/common/time';
import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

const OUTPUT_DIRECTORY = 'shared';

function readRange(file, offset, length) {
  const handle = file.open(FileMode.ReadOnly);
  try {
    handle.offset = offset;
    return handle.readBytes(length);
  } finally {
    handle.close();
  }
}

/**
 * Resolves with `{ name, size, readBytes(offset, length), release() }`, or null if cancelled.
 * `release` deletes the app's temporary copy, never the user's file.
 */
async function pickDocument() {
  // No type filter: file providers disagree about the MIME types of CSV and zip files.
  const { canceled, assets } = await getDocumentAsync({ copyToCacheDirectory: true });
  if (canceled) return null;
  const file = new File(assets[0].uri);
  return {
    name: assets[0].name,
    size: file.size,
    readBytes: async (offset, length) => readRange(file, offset, length),
    release() {
      if (file.exists) file.delete();
    },
  };
}

// The receiving app can still be reading a file after the sheet closes, so recent files stay.
function createOutputFile(name) {
  const directory = new Directory(Paths.cache, OUTPUT_DIRECTORY);
  directory.create({ idempotent: true });
  for (const previousFile of directory.list()) {
    if (Date.now() - previousFile.lastModified > MS_PER_DAY) previousFile.delete();
  }
  const file = new File(directory, name);
  file.create({ overwrite: true });
  return file;
}

/** Streams a file through `writeContent(writeBytes)`, then offers it in the share sheet. */
async function shareDocument({ name, mimeType }, writeContent) {
  const file = createOutputFile(name);
  const handle = file.open(FileMode.WriteOnly);
  try {
    await writeContent((bytes) => handle.writeBytes(bytes));
  } catch (error) {
    handle.close();
    file.delete();
    throw error;
  }
  handle.close();
  await shareAsync(file.uri, { mimeType });
}

export const documents = { pickDocument, shareDocument };
