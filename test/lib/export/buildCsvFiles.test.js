import { findById } from '@aftersip/mobile/src/lib/arrays';
import { MAX_NOTES_LENGTH } from '@aftersip/mobile/src/lib/diary/formSchemas';
import { buildCsvFiles } from '@aftersip/mobile/src/lib/export/buildCsvFiles';
import { MAX_IMPORT_BYTES } from '@aftersip/mobile/src/lib/import/limits';
import fc from 'fast-check';
import Papa from 'papaparse';
import { buildDiary } from '../../../dev/sample/buildDiary';
import { diaryArbitrary } from '../backup/diaryArbitrary';
import { previewContent } from '../import/previewContent';

async function exportText(diary, usesDecimalComma = false) {
  const [chunks] = await buildCsvFiles(diary, { usesDecimalComma });
  return Buffer.concat(chunks).toString();
}

// Replaces generated IDs with names, and drops the times of creation.
function describeLibrary({ drinks, tastings, tags, collections }) {
  const describeTasting = ({ id, drinkId, createdAt, ...fields }) => JSON.stringify(fields);
  return drinks.map(({ id, collectionId, tagIds, photoUri, createdAt, updatedAt, ...fields }) => ({
    ...fields,
    collection: findById(collections, collectionId)?.name ?? collectionId,
    tags: tagIds.map((tagId) => findById(tags, tagId).name),
    tastings: tastings
      .filter(({ drinkId }) => drinkId === id)
      .map(describeTasting)
      .sort(),
  }));
}

test.each([
  [false, 'Pils,,Beer,8,2024-05-01 20:30:00,UTC+02:00,6.50,EUR,,,,,4.8,,,1'],
  [true, 'Pils;;Beer;8;2024-05-01 20:30:00;UTC+02:00;6,50;EUR;;;;;4,8;;;1'],
])(
  'with usesDecimalComma=%s, a file has a BOM, CRLF and local numbers',
  async (usesDecimalComma, expectedRow) => {
    const tasting = {
      rating: 8,
      priceMinor: 650,
      currency: 'EUR',
      tastedAt: '2024-05-01T20:30:00+02:00',
    };
    const diary = buildDiary({ drinks: [{ name: 'Pils', abv: 4.8, tastings: [tasting] }] });
    const lines = (await exportText(diary, usesDecimalComma)).split('\r\n');
    expect(lines).toEqual([expect.stringMatching(/^\ufeffName/), expectedRow, '']);
  },
);

test.each(['=1+1', '+1', '-1', '@SUM(A1)', '=1\n+1'])('%j is written as text', async (notes) => {
  const text = await exportText(buildDiary({ drinks: [{ name: 'Pils', tastings: [{ notes }] }] }));
  expect(Papa.parse(text, { header: true }).data[0].Notes).toBe(`'${notes}`);
});

test('an export imports into an empty diary as the same library', async () => {
  const property = fc.asyncProperty(
    diaryArbitrary,
    fc.boolean(),
    async (diary, usesDecimalComma) => {
      const { additions } = await previewContent(await exportText(diary, usesDecimalComma));
      expect(describeLibrary(additions)).toEqual(describeLibrary(diary));
    },
  );
  await fc.assert(property, { seed: 1, numRuns: 200 });
});

test('an export adds nothing to the diary that it came from', async () => {
  const property = fc.asyncProperty(diaryArbitrary, async (diary) => {
    const { additions } = await previewContent(await exportText(diary), { diary });
    expect(Object.values(additions).flat()).toEqual([]);
  });
  await fc.assert(property, { seed: 1 });
});

test('an export that a spreadsheet saved without seconds adds nothing', async () => {
  const tastings = ['21:00:37', '21:00:52', '00:00:09'].map((time) => ({
    tastedAt: `2024-03-20T${time}+01:00`,
  }));
  const diary = buildDiary({ drinks: [{ name: 'Pils', tastings }] });
  const text = (await exportText(diary)).replace(/2024-03-20 (\d+:\d+):\d+/g, '3/20/2024 $1');
  const { skippedRows } = await previewContent(text, { diary });
  expect(skippedRows).toMatchObject(tastings.map(() => ({ errorKey: 'skipReasons.duplicate' })));
});

test('a library past the import limit is split into files within it', async () => {
  const notes = '酒'.repeat(MAX_NOTES_LENGTH);
  const tastingCount = Math.ceil(MAX_IMPORT_BYTES / Buffer.byteLength(notes));
  const diary = buildDiary({
    drinks: [{ name: 'Sake', tastings: Array(tastingCount).fill({ notes }) }],
  });
  const files = await buildCsvFiles(diary, { usesDecimalComma: false });
  expect(files.map((chunks) => Buffer.concat(chunks).length <= MAX_IMPORT_BYTES)).toEqual([
    true,
    true,
  ]);
});
