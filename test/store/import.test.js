import { FREE_DRINK_LIMIT } from '@aftersip/common/limits';
import { DrinkLimitError } from '@aftersip/mobile/src/lib/errors';
import { readTable } from '@aftersip/mobile/src/lib/import/readTable';
import { createDrink } from '@aftersip/mobile/src/store/thunks/drinks';
import { purchasePremium } from '@aftersip/mobile/src/store/thunks/entitlement';
import {
  commitImport,
  prepareImport,
  shareCsvExport,
} from '@aftersip/mobile/src/store/thunks/importExport';
import { syncReminders } from '@aftersip/mobile/src/store/thunks/reminders';
import { BRITISH_LOCALE } from '../lib/import/previewContent';
import { createMemoryDocument, createMemoryDocuments } from '../support/memoryFiles';
import { openTestStore } from '../support/openTestStore';

const SHEET = [
  'Name,Type,Rating,Date',
  'Newest,Tea,8,2023-05-01',
  'Oldest,Mead,7,2021-05-01',
  'Middle,Tea,6,2022-05-01',
  'Drink 0,Beer,9,2020-05-01',
].join('\n');

async function prepareContent({ dispatch }, content) {
  const table = await readTable(createMemoryDocument(content), BRITISH_LOCALE);
  return dispatch(prepareImport(table, { locale: BRITISH_LOCALE }));
}

async function importContent(store, content, options) {
  await store.dispatch(commitImport(await prepareContent(store, content), options));
}

function openStoreWithCapacity(capacity, serviceOptions) {
  const drinks = Array.from({ length: FREE_DRINK_LIMIT - capacity }, (_, index) => ({
    name: `Drink ${index}`,
  }));
  return openTestStore({ drinks }, serviceOptions);
}

const listRatings = ({ tastings }) => tastings.map(({ rating }) => rating);

test('an import is stored, with its tastings newest first', async () => {
  const store = await openTestStore();
  await importContent(store, SHEET);
  expect(listRatings(store.getDiary())).toEqual([8, 6, 7, 9]);
  expect((await store.readStoredState()).diary).toEqual(store.getDiary());
});

test('committing one preview twice adds nothing', async () => {
  const store = await openTestStore();
  const preview = await prepareContent(store, SHEET);
  await Promise.all([store.dispatch(commitImport(preview)), store.dispatch(commitImport(preview))]);
  expect(store.getDiary().tastings).toHaveLength(4);
});

test('a failed write changes nothing', async () => {
  const store = await openTestStore();
  const previousDiary = store.getDiary();
  jest.spyOn(store.database, 'runAsync').mockRejectedValueOnce(new Error('SQLITE_FULL'));
  await expect(importContent(store, SHEET)).rejects.toThrow('SQLITE_FULL');
  expect(store.getDiary()).toBe(previousDiary);
});

test('the drink limit is checked again at the commit', async () => {
  const store = await openStoreWithCapacity(3);
  const preview = await prepareContent(store, SHEET);
  await store.dispatch(createDrink({ name: 'Added meanwhile' }));
  await expect(store.dispatch(commitImport(preview))).rejects.toThrow(DrinkLimitError);
  expect(store.getDiary().tastings).toEqual([]);
});

test('a free user takes the newest drinks that fit, and tastings of stored drinks', async () => {
  const store = await openStoreWithCapacity(2);
  await importContent(store, SHEET, { keepsNewestOnly: true });
  expect(store.getDiary().drinks.slice(-2)).toMatchObject([{ name: 'Newest' }, { name: 'Middle' }]);
  expect(listRatings(store.getDiary())).toEqual([8, 6, 9]);
  expect(store.getDiary().collections).toEqual([]);
});

test('with Premium, the same file then adds the rest', async () => {
  const store = await openStoreWithCapacity(2);
  await importContent(store, SHEET, { keepsNewestOnly: true });
  await store.dispatch(purchasePremium());
  await importContent(store, SHEET);
  expect(listRatings(store.getDiary())).toEqual([8, 6, 7, 9]);
});

test('old unrated tastings and old wishlist rows schedule no reminder', async () => {
  const store = await openTestStore();
  await importContent(store, 'Wine name,Scan date,Wishlisted date\nA,2021-03-04,\nB,,2021-03-04');
  await store.dispatch(syncReminders(String));
  expect(store.getDiary()).toMatchObject({
    tastings: [{ rating: null }],
    wishlist: [{ name: 'B' }],
  });
  expect(await store.services.reminders.listScheduled()).toMatchObject([{ id: 'inactive' }]);
});

test('a free user at the limit exports every drink', async () => {
  const documents = createMemoryDocuments();
  await (await openStoreWithCapacity(0, { documents })).dispatch(shareCsvExport());
  const { additions } = await prepareContent(
    await openTestStore(),
    documents.sharedDocuments[0].bytes,
  );
  expect(additions.drinks).toHaveLength(FREE_DRINK_LIMIT);
});
