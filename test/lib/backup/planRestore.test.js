import { planRestore } from '@aftersip/mobile/src/lib/backup/planRestore';
import { putDrink, putTasting } from '@aftersip/mobile/src/lib/diary/changes';
import { buildDiary } from '../../../dev/sample/buildDiary';

const OLDER_DATE = new Date('2024-01-01T12:00:00Z');
const NEWER_DATE = new Date('2024-06-01T12:00:00Z');

// buildDiary numbers its IDs from 1; another phone's IDs must differ.
function buildOtherPhoneDiary(description) {
  return JSON.parse(JSON.stringify(buildDiary(description)).replaceAll('"00000000-', '"11111111-'));
}

test('a newer local edit is kept', () => {
  const diary = buildDiary({ drinks: [{ name: 'Pils' }], now: NEWER_DATE });
  const backup = buildDiary({ drinks: [{ name: 'Pilz', style: 'Lager' }], now: OLDER_DATE });
  expect(planRestore(diary, backup)).toMatchObject({
    additions: { drinks: [] },
    updates: { drinks: [] },
  });
});

test('a newer edit in the backup replaces the local drink', () => {
  const diary = buildDiary({ drinks: [{ name: 'Pilz' }], now: OLDER_DATE });
  const backup = buildDiary({ drinks: [{ name: 'Pils' }], now: NEWER_DATE });
  expect(planRestore(diary, backup).updates.drinks).toEqual(backup.drinks);
});

test.each([
  [undefined, NEWER_DATE, 1],
  [OLDER_DATE, NEWER_DATE, 1],
  [NEWER_DATE, undefined, 0],
  [NEWER_DATE, OLDER_DATE, 0],
  [NEWER_DATE, NEWER_DATE, 0],
])(
  'a tasting edited at %j, and at %j in the backup, has %i updates',
  (storedDate, backupDate, expectedCount) => {
    const buildEditedDiary = (editDate) => {
      const diary = buildDiary({ drinks: [{ name: 'Pils', tastings: [{}] }], now: OLDER_DATE });
      return putTasting(diary, { ...diary.tastings[0], updatedAt: editDate?.toISOString() });
    };
    const plan = planRestore(buildEditedDiary(storedDate), buildEditedDiary(backupDate));
    expect(plan.additions.tastings).toEqual([]);
    expect(plan.updates.tastings).toHaveLength(expectedCount);
  },
);

test('a tag that a newer local edit removed does not return', () => {
  const backup = buildDiary({ drinks: [{ name: 'Pils', tags: ['gift'] }], now: OLDER_DATE });
  const drink = { ...backup.drinks[0], tagIds: [], updatedAt: NEWER_DATE.toISOString() };
  expect(planRestore(putDrink(backup, { drink }), backup)).toMatchObject({
    additions: { tags: [] },
    updates: { drinks: [] },
  });
});

test("the same drink from another phone takes the backup's tastings and missing fields", () => {
  const diary = buildDiary({ drinks: [{ name: 'pils', style: 'Pilsner' }] });
  const backup = buildOtherPhoneDiary({
    drinks: [{ name: 'Pils', style: 'Lager', photoUri: 'photos/a.jpg', tastings: [{ rating: 8 }] }],
  });
  const [drink] = diary.drinks;
  expect(planRestore(diary, backup)).toMatchObject({
    additions: { drinks: [], tastings: [{ drinkId: drink.id, rating: 8 }] },
    updates: { drinks: [{ ...drink, photoUri: 'photos/a.jpg' }] },
  });
});

test('a tasting that was imported on both phones is not doubled', () => {
  const description = { drinks: [{ name: 'Pils', tastings: [{ rating: 8 }] }], now: OLDER_DATE };
  const { additions } = planRestore(buildDiary(description), buildOtherPhoneDiary(description));
  expect(additions.tastings).toEqual([]);
});

test.each([
  [[null, null], 1],
  [['North', null], 1],
  [['North', 'South'], 2],
])('drinks of one name with producers %j stay apart', (producers, expectedCount) => {
  const diary = buildDiary({ drinks: [{ name: 'Pils' }] });
  const backup = buildOtherPhoneDiary({
    drinks: producers.map((producer) => ({ name: 'Pils', producer })),
  });
  expect(planRestore(diary, backup).additions.drinks).toHaveLength(expectedCount);
});

test('tags and collections merge by name, whatever the case', () => {
  const diary = {
    ...buildDiary({ drinks: [{ name: 'Perry', tags: ['Été'] }] }),
    collections: [{ id: 'local', name: 'Cider', builtIn: false, sort: 8 }],
  };
  const backup = {
    ...buildOtherPhoneDiary({ drinks: [{ name: 'Brut', collectionId: 'remote', tags: ['été'] }] }),
    collections: [{ id: 'remote', name: 'CIDER', builtIn: false, sort: 8 }],
  };
  expect(planRestore(diary, backup).additions).toMatchObject({
    drinks: [{ collectionId: 'local', tagIds: [diary.tags[0].id] }],
    collections: [],
    tags: [],
  });
});

test('a wishlist item that was tried since the backup does not return', () => {
  const backup = buildOtherPhoneDiary({ wishlist: [{ name: 'Pils' }, { name: 'Porter' }] });
  const { additions } = planRestore(buildDiary({ drinks: [{ name: 'Pils' }] }), backup);
  expect(additions.wishlist).toMatchObject([{ name: 'Porter' }]);
});
