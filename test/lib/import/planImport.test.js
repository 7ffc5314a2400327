import { putEntities, putTasting } from '@aftersip/mobile/src/lib/diary/changes';
import { EMPTY_DIARY } from '@aftersip/mobile/src/lib/diary/entities';
import fc from 'fast-check';
import { buildDiary } from '../../../dev/sample/buildDiary';
import { previewLines } from './previewContent';

const HEADER = 'Name,Producer,Rating,Date';
const NO_ADDITIONS = { drinks: [], tastings: [], wishlist: [], tags: [], collections: [] };

async function importLines(lines, { diary = EMPTY_DIARY, ...options } = {}) {
  return putEntities(diary, (await previewLines(lines, { diary, ...options })).additions);
}

test('a row joins the same drink in the library', async () => {
  const diary = buildDiary({ drinks: [{ name: 'Côte Sauvage', producer: 'Gull Works' }] });
  const preview = await previewLines([HEADER, 'cote-sauvage,,8,2021'], { diary });
  expect(preview).toMatchObject({ drinks: [], tastings: [{ drinkId: diary.drinks[0].id }] });
});

test('a row without a producer stays apart when two producers have its name', async () => {
  const { drinks } = await previewLines([HEADER, 'Pils,,8,', 'Pils,North,8,', 'Pils,South,8,']);
  expect(drinks.map(({ producer }) => producer)).toEqual([null, 'North', 'South']);
});

test('two identical rows are two tastings', async () => {
  const { tastings } = await previewLines([HEADER, 'Pils,,8,2021-03-04', 'Pils,,8,2021-03-04']);
  expect(tastings).toHaveLength(2);
});

test('a longer version of a file adds only its new row', async () => {
  const diary = await importLines([HEADER, 'Pils,,8,2021-03-04']);
  const preview = await previewLines([HEADER, 'Pils,,6,2021-03-04', 'Pils,,8,2021-03-04'], {
    diary,
  });
  expect(preview).toMatchObject({
    tastings: [{ rating: 6 }],
    skippedRows: [{ rowNumber: 3, errorKey: 'skipReasons.duplicate' }],
  });
});

test.each([
  ['was rated since', { rating: 3 }],
  ['was imported in another zone', { tastedAt: '2021-03-04T20:00:00+09:00' }],
])('a tasting that %s is not added again', async (_description, changes) => {
  const lines = [HEADER, 'Pils,,,2021-03-04 20:00'];
  const importedDiary = await importLines(lines);
  const diary = { ...importedDiary, tastings: [{ ...importedDiary.tastings[0], ...changes }] };
  expect((await previewLines(lines, { diary })).additions).toEqual(NO_ADDITIONS);
});

test('a row without a time adds a different tasting of the same day', async () => {
  const header = 'Name,Rating,Date,Notes';
  const diary = await importLines([header, 'Pils,8,2021-03-04,lunch']);
  const { tastings } = await previewLines([header, 'Pils,6,2021-03-04,dinner'], { diary });
  expect(tastings).toMatchObject([{ rating: 6, notes: 'dinner' }]);
});

test.each([
  ['a time', 'Pils,,8,2021-03-04'],
  ['a date', 'Pils,,8,'],
])(
  'a row without %s is not added again after its tasting was edited',
  async (_description, line) => {
    const lines = [HEADER, line];
    const importedDiary = await importLines(lines);
    const changes = { rating: 3, updatedAt: '2025-01-09T12:00:00.000Z' };
    const diary = putTasting(importedDiary, { ...importedDiary.tastings[0], ...changes });
    expect((await previewLines(lines, { diary })).additions).toEqual(NO_ADDITIONS);
  },
);

test('importing any file again on another day adds nothing', async () => {
  const names = fc.constantFrom('Tinto', 'tinto', 'Bruto');
  const rows = fc.tuple(
    names,
    fc.constantFrom('', 'North', 'South'),
    fc.constantFrom('', '3', '4'),
    fc.constantFrom('', '2021-03-04', '2025-01-09'),
    fc.constantFrom('', '', '2021-03-04'),
  );
  const drinks = fc.record({ name: names, producer: fc.constantFrom(null, 'North', 'West') });
  const diaries = fc
    .record({
      drinks: fc.array(drinks, { maxLength: 3 }),
      wishlist: fc.array(drinks, { maxLength: 2 }),
    })
    .map(buildDiary);

  const property = fc.asyncProperty(
    diaries,
    fc.array(rows, { minLength: 1 }),
    async (initialDiary, fileRows) => {
      const lines = ['Wine name,Winery,Your rating,Scan date,Wishlisted date', ...fileRows];
      const diary = await importLines(lines, {
        diary: initialDiary,
        now: new Date(2025, 0, 9, 15),
      });
      expect((await previewLines(lines, { diary })).additions).toEqual(NO_ADDITIONS);
    },
  );
  await fc.assert(property, { seed: 1, numRuns: 300 });
});
