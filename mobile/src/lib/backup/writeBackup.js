// Streams a backup archive, holding one photo or one part of a table in memory at a time.
import { strToU8, Zip, ZipDeflate, ZipPassThrough } from 'fflate';
import { yieldToEventLoop } from '../import/batches';
import {
  DIARY_TABLE_NAMES,
  FORMAT_NAME,
  FORMAT_VERSION,
  getPartPath,
  MANIFEST_PATH,
} from './format';
import { preferencesSchema } from './schemas';

// In characters. Far enough below MAX_ENTRY_BYTES for any encoding and any last entity.
const TARGET_PART_LENGTH = 250_000;

function* serializeInParts(entities) {
  let jsonTexts = [];
  let length = 0;
  for (const entity of entities) {
    jsonTexts.push(JSON.stringify(entity));
    length += jsonTexts.at(-1).length;
    if (length < TARGET_PART_LENGTH) continue;
    yield jsonTexts;
    jsonTexts = [];
    length = 0;
  }
  if (jsonTexts.length > 0) yield jsonTexts;
}

function buildManifest({ diary, settings, now }) {
  return {
    format: FORMAT_NAME,
    version: FORMAT_VERSION,
    createdAt: now.toISOString(),
    entityCounts: Object.fromEntries(DIARY_TABLE_NAMES.map((name) => [name, diary[name].length])),
    preferences: preferencesSchema.parse(settings),
  };
}

async function addEntry(zip, entry, bytes) {
  zip.add(entry);
  entry.push(bytes, true);
  await yieldToEventLoop();
}

async function addTable(zip, tableName, entities) {
  let partNumber = 1;
  for (const jsonTexts of serializeInParts(entities)) {
    const entry = new ZipDeflate(getPartPath(tableName, partNumber));
    await addEntry(zip, entry, strToU8(`[${jsonTexts.join(',\n')}]`));
    partNumber += 1;
  }
}

/**
 * `readPhoto(photoUri)` resolves with a JPEG's bytes, or with null if the file is gone, in which
 * case its drink is written without a photo. `writeBytes` appends to the output.
 */
export async function writeBackup({ diary, settings, now }, { readPhoto, writeBytes, onProgress }) {
  const zip = new Zip((error, chunk) => {
    if (error) throw error;
    writeBytes(chunk);
  });
  const manifestText = JSON.stringify(buildManifest({ diary, settings, now }), null, 2);
  await addEntry(zip, new ZipDeflate(MANIFEST_PATH), strToU8(manifestText));

  const photoCount = diary.drinks.filter(({ photoUri }) => photoUri !== null).length;
  let finishedStepCount = 0;
  function reportStep() {
    finishedStepCount += 1;
    onProgress?.(finishedStepCount / (photoCount + DIARY_TABLE_NAMES.length));
  }

  const drinks = [];
  for (const drink of diary.drinks) {
    const bytes = drink.photoUri && (await readPhoto(drink.photoUri));
    // A JPEG is already compressed.
    if (bytes) await addEntry(zip, new ZipPassThrough(drink.photoUri), bytes);
    if (drink.photoUri) reportStep();
    drinks.push(bytes ? drink : { ...drink, photoUri: null });
  }

  const tables = { ...diary, drinks };
  for (const tableName of DIARY_TABLE_NAMES) {
    await addTable(zip, tableName, tables[tableName]);
    reportStep();
  }
  zip.end();
}
