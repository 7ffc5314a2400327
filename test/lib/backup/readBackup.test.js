import { readFileSync } from 'node:fs';
import { MAX_ENTRY_BYTES } from '@aftersip/mobile/src/lib/backup/format';
import { readBackup } from '@aftersip/mobile/src/lib/backup/readBackup';
import { FileError } from '@aftersip/mobile/src/lib/import/FileError';
import fc from 'fast-check';
import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import { createMemoryDocument } from '../../support/memoryFiles';

const ARCHIVE = readFileSync(require.resolve('../../fixtures/backup-format-1.zip'));
const ENTRIES = unzipSync(new Uint8Array(ARCHIVE));
const PHOTO_PATH = Object.keys(ENTRIES).find((path) => path.startsWith('photos/'));

async function readWholeBackup(bytes) {
  const { diary, preferences, readPhoto } = await readBackup(createMemoryDocument(bytes));
  return { diary, preferences, photo: Buffer.from(await readPhoto(PHOTO_PATH)).toString('hex') };
}

function expectRefusal(bytes, code) {
  return expect(readWholeBackup(bytes)).rejects.toMatchObject({ code });
}

// Changes the manifest, or the first entity of a table's part.
function buildChangedArchive(path, changes) {
  const content = JSON.parse(strFromU8(ENTRIES[path]));
  Object.assign(Array.isArray(content) ? content[0] : content, changes);
  return zipSync({ ...ENTRIES, [path]: strToU8(JSON.stringify(content)) });
}

test('an archive that was unpacked and zipped again reads the same', async () => {
  const bytes = zipSync({ '.DS_Store': strToU8('x'), ...ENTRIES });
  expect(await readWholeBackup(bytes)).toEqual(await readWholeBackup(ARCHIVE));
});

test('a file that is no zip is refused', () => expectRefusal('Name,Rating\nPils,8', 'notBackup'));

test('a zip without a manifest is refused', () =>
  expectRefusal(zipSync({ 'notes.txt': strToU8('x') }), 'notBackup'));

test('a newer format is refused', () =>
  expectRefusal(
    buildChangedArchive('manifest.json', { version: 2, preferences: 0 }),
    'newerFormat',
  ));

test.each(['../x.jpg', 'photos/../../x', '/x', 'C:\\x', 'photos\\..\\..\\x'])(
  'an entry at %s is refused',
  (path) => expectRefusal(zipSync({ ...ENTRIES, [path]: strToU8('x') }), 'unsafePath'),
);

describe('an entry that unpacks past the limit', () => {
  const size = MAX_ENTRY_BYTES + 1;
  const buildArchive = () =>
    Buffer.from(zipSync({ ...ENTRIES, [PHOTO_PATH]: new Uint8Array(size) }));

  test('is refused', () => expectRefusal(buildArchive(), 'unpacksTooLarge'));

  test('is refused when the archive understates its size', () => {
    const bytes = buildArchive();
    bytes.writeUInt32LE(100, bytes.lastIndexOf(Buffer.from(Uint32Array.of(size).buffer)));
    return expectRefusal(bytes, 'unpacksTooLarge');
  });
});

test.each([
  ['drinks', { name: '' }],
  ['drinks', { collectionId: 'missing' }],
  ['drinks', { tagIds: ['missing'] }],
  ['drinks', { photoUri: 'manifest.json' }],
  ['drinks', { photoUri: 'photos/../SQLite/diary.jpg' }],
  ['tastings', { rating: 11 }],
  ['tastings', { drinkId: 'missing' }],
  ['tastings', { priceMinor: 100, currency: null }],
  ['tastings', { priceMinor: 100, currency: 'XXX' }],
  ['collections', { id: 'wine' }],
  ['wishlist', { pickId: 'missing' }],
  ['picks', { choice: null }],
])('an entity of %s with %j is refused', (tableName, changes) =>
  expectRefusal(buildChangedArchive(`diary/${tableName}-1.json`, changes), 'damaged'),
);

test.each([PHOTO_PATH, 'diary/tastings-1.json'])('an archive without %s is refused', (path) => {
  const { [path]: removedEntry, ...otherEntries } = ENTRIES;
  return expectRefusal(zipSync(otherEntries), 'damaged');
});

test('an archive cut at any length is refused as truncated', async () => {
  const lengths = fc.integer({ min: 30, max: ARCHIVE.length - 1 });
  const property = fc.asyncProperty(lengths, (length) =>
    expectRefusal(ARCHIVE.subarray(0, length), 'truncated'),
  );
  await fc.assert(property, { seed: 1 });
});

test('a flipped bit is refused, or changes nothing that is read', async () => {
  const expected = await readWholeBackup(ARCHIVE);
  const property = fc.asyncProperty(fc.nat(ARCHIVE.length - 1), fc.nat(7), (index, bit) => {
    const bytes = Buffer.from(ARCHIVE);
    bytes[index] ^= 1 << bit;
    return readWholeBackup(bytes).then(
      (backup) => expect(backup).toEqual(expected),
      (error) => expect(error).toBeInstanceOf(FileError),
    );
  });
  await fc.assert(property, { seed: 1, numRuns: 300 });
});
