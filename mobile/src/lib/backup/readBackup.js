// Opens a backup archive and validates everything in it but the photos, which are read on demand.
import { strFromU8 } from 'fflate';
import { yieldToEventLoop } from '../import/batches';
import { FileError } from '../import/FileError';
import { parseJson } from '../import/jsonTable';
import {
  assertUnpackedSize,
  DIARY_TABLE_NAMES,
  FORMAT_VERSION,
  getPartPath,
  MANIFEST_PATH,
  MAX_ARCHIVE_BYTES,
  MAX_DIARY_BYTES,
  MAX_ENTRY_BYTES,
} from './format';
import { ENTITY_SCHEMAS, formatSchema, hasValidReferences, manifestSchema } from './schemas';
import { listZipEntries } from './zipDirectory';
import { readZipEntry } from './zipEntry';

// An absolute path, a drive letter or a ".." segment, with either kind of slash.
const UNSAFE_PATH_PATTERN = /^[/\\]|^[a-z]:|(?:^|[/\\])\.\.(?:[/\\]|$)/i;

const sumSizes = (entries) => entries.reduce((total, { size }) => total + size, 0);

function validateContent(schema, content) {
  const { success, data, error } = schema.safeParse(content);
  if (!success) throw new FileError('damaged', { cause: error });
  return data;
}

async function readJsonEntry(file, entry) {
  return parseJson(strFromU8(await readZipEntry(file, entry)));
}

async function readManifest(file, entry) {
  const content = entry && (await readJsonEntry(file, entry));
  if (!formatSchema.safeParse(content).success) throw new FileError('notBackup');
  if (content.version > FORMAT_VERSION) throw new FileError('newerFormat');
  return validateContent(manifestSchema, content);
}

function listParts(entriesByPath, tableName) {
  const parts = [];
  for (let number = 1; entriesByPath.has(getPartPath(tableName, number)); number += 1) {
    parts.push({ ...entriesByPath.get(getPartPath(tableName, number)), tableName });
  }
  return parts;
}

async function readDiary(file, entriesByPath, onProgress) {
  const parts = DIARY_TABLE_NAMES.flatMap((tableName) => listParts(entriesByPath, tableName));
  assertUnpackedSize(sumSizes(parts), MAX_DIARY_BYTES);

  const diary = Object.fromEntries(DIARY_TABLE_NAMES.map((tableName) => [tableName, []]));
  for (const [index, part] of parts.entries()) {
    const entities = await readJsonEntry(file, part);
    if (!Array.isArray(entities)) throw new FileError('damaged');
    for (const entity of entities) {
      diary[part.tableName].push(validateContent(ENTITY_SCHEMAS[part.tableName], entity));
    }
    onProgress?.((index + 1) / parts.length);
    await yieldToEventLoop();
  }
  return diary;
}

/**
 * `file` is `{ size, readBytes(offset, length) }`. Resolves with `{ createdAt, preferences, diary,
 * readPhoto(photoUri) }`. Both this function and `readPhoto` reject with FileError.
 */
export async function readBackup(file, onProgress) {
  const entries = await listZipEntries(file);
  if (entries.some(({ path }) => UNSAFE_PATH_PATTERN.test(path))) throw new FileError('unsafePath');
  const entriesByPath = new Map(entries.map((entry) => [entry.path, entry]));

  // The version is checked before the sizes, because a newer format can have other limits.
  const manifest = await readManifest(file, entriesByPath.get(MANIFEST_PATH));
  entries.forEach(({ size }) => assertUnpackedSize(size, MAX_ENTRY_BYTES));
  assertUnpackedSize(sumSizes(entries), MAX_ARCHIVE_BYTES);

  const diary = await readDiary(file, entriesByPath, onProgress);
  const isComplete = (tableName) => diary[tableName].length === manifest.entityCounts[tableName];
  if (!DIARY_TABLE_NAMES.every(isComplete) || !hasValidReferences(diary, entriesByPath)) {
    throw new FileError('damaged');
  }
  return {
    createdAt: manifest.createdAt,
    preferences: manifest.preferences,
    diary,
    readPhoto: (photoUri) => readZipEntry(file, entriesByPath.get(photoUri)),
  };
}
