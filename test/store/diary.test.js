import { readTables } from '@aftersip/mobile/src/store/persistence/rows';
import {
  createCollection,
  deleteCollection,
  deleteTag,
} from '@aftersip/mobile/src/store/thunks/collections';
import { createDrink, deleteDrink, updateDrink } from '@aftersip/mobile/src/store/thunks/drinks';
import { purchasePremium } from '@aftersip/mobile/src/store/thunks/entitlement';
import { savePendingPhoto } from '@aftersip/mobile/src/store/thunks/photos';
import { addMenuItemToWishlist, orderMenuItem } from '@aftersip/mobile/src/store/thunks/picks';
import { requestPick } from '@aftersip/mobile/src/store/thunks/recognition';
import { syncReminders } from '@aftersip/mobile/src/store/thunks/reminders';
import { deleteAllData, updateSettings } from '@aftersip/mobile/src/store/thunks/settings';
import { createTasting } from '@aftersip/mobile/src/store/thunks/tastings';
import {
  convertWishlistItem,
  createWishlistItem,
} from '@aftersip/mobile/src/store/thunks/wishlist';
import { openTestStore } from '../support/openTestStore';

const TASTING = { rating: 7, tastedAt: '2026-03-10T20:00:00+01:00' };

describe('tags', () => {
  test('a tag is reused whatever its case', async () => {
    const { dispatch, getDiary } = await openTestStore({ drinks: [{ name: 'A', tags: ['Été'] }] });
    await dispatch(createDrink({ name: 'B', tags: ['éTÉ', 'été'] }));
    expect(getDiary().drinks[1].tagIds).toEqual(getDiary().drinks[0].tagIds);
  });

  test('deleting a tag removes it from its drinks', async () => {
    const { dispatch, getDiary } = await openTestStore({
      drinks: [{ name: 'A', tags: ['winter'] }],
    });
    await dispatch(deleteTag(getDiary().tags[0].id));
    expect(getDiary()).toMatchObject({ tags: [], drinks: [{ tagIds: [] }] });
  });
});

test('deleting a collection moves its drinks and wishlist items to Other', async () => {
  const { dispatch, getDiary } = await openTestStore();
  const collectionId = await dispatch(createCollection('Cider'));
  await dispatch(createDrink({ name: 'A', collectionId }));
  await dispatch(createWishlistItem({ name: 'B', collectionId }));
  await dispatch(deleteCollection(collectionId));
  expect(getDiary()).toMatchObject({
    collections: [],
    drinks: [{ collectionId: 'other' }],
    wishlist: [{ collectionId: 'other' }],
  });
});

test('deleting a drink deletes its tastings only', async () => {
  const { dispatch, getDiary } = await openTestStore({
    drinks: [
      { name: 'A', tastings: [{ rating: 1 }] },
      { name: 'B', tastings: [{ rating: 2 }] },
    ],
  });
  await dispatch(deleteDrink(getDiary().drinks[0].id));
  expect(getDiary().tastings).toMatchObject([{ rating: 2 }]);
});

describe('photos', () => {
  test('replacing a photo deletes the previous file', async () => {
    const { dispatch, services } = await openTestStore();
    const drinkId = await dispatch(
      createDrink({ name: 'A', photoUri: await services.photos.importPhoto('first') }),
    );
    const photoUri = await services.photos.importPhoto('second');
    await dispatch(updateDrink(drinkId, { photoUri, tags: [] }));
    expect(await services.photos.listPhotos()).toEqual([photoUri]);
  });

  test('a photo kept for a retry survives a restart', async () => {
    const { dispatch, readStoredState } = await openTestStore();
    const photoUri = await dispatch(savePendingPhoto('picks', 'menu'));
    expect((await readStoredState()).pendingPhotos).toEqual([{ id: 'picks', photoUri }]);
  });

  test('a photo that is saved with a drink is no longer kept for a retry', async () => {
    const { dispatch, getState } = await openTestStore();
    await dispatch(
      createDrink({ name: 'A', photoUri: await dispatch(savePendingPhoto('scans', 'label')) }),
    );
    expect(getState().pendingPhotos).toEqual([]);
  });
});

describe('the same-drink rule', () => {
  test('"I tried it" adds the tasting to the existing drink', async () => {
    const { dispatch, getDiary } = await openTestStore({
      drinks: [{ name: 'Crème de Mûre' }],
      wishlist: [{ name: 'creme de mure' }],
    });
    const [drink] = getDiary().drinks;
    await dispatch(convertWishlistItem(getDiary().wishlist[0].id, TASTING));
    expect(getDiary()).toMatchObject({
      drinks: [drink],
      tastings: [{ drinkId: drink.id }],
      wishlist: [],
    });
  });

  test('"I ordered it" finds the existing drink', async () => {
    const { dispatch, getDiary } = await openTestStore({
      drinks: [{ name: 'midnight oat-stout' }],
    });
    const pick = await dispatch(requestPick({ mode: 'solid', menuText: 'Beer' }));
    expect(await dispatch(orderMenuItem(pick, pick.choice))).toEqual({
      drinkId: getDiary().drinks[0].id,
      isNewDrink: false,
    });
  });

  test('"I ordered it" keeps the producer and collection of a wishlist item', async () => {
    const item = { name: 'Midnight Oat Stout', producer: 'Old Mill', collectionId: 'other' };
    const { dispatch, getDiary } = await openTestStore({ wishlist: [item] });
    const pick = await dispatch(requestPick({ mode: 'solid', menuText: 'Beer' }));
    await dispatch(orderMenuItem(pick, pick.choice));
    expect(getDiary().drinks).toMatchObject([item]);
  });

  test('a tasting takes its drink off the wishlist', async () => {
    const { dispatch, getDiary } = await openTestStore({
      drinks: [{ name: 'Barolo' }],
      wishlist: [{ name: 'barolo' }, { name: 'Chablis' }],
    });
    await dispatch(createTasting(getDiary().drinks[0].id, TASTING));
    expect(getDiary().wishlist).toMatchObject([{ name: 'Chablis' }]);
  });

  test('saving an alternative twice gives one wishlist item, with its own reason', async () => {
    const { dispatch, getDiary } = await openTestStore();
    const pick = await dispatch(requestPick({ mode: 'solid', menuText: 'Beer' }));
    await dispatch(addMenuItemToWishlist(pick, pick.alternatives[0]));
    await dispatch(addMenuItemToWishlist(pick, pick.alternatives[0]));
    expect(getDiary().wishlist).toMatchObject([
      { pickId: pick.id, reason: pick.alternatives[0].reason },
    ]);
  });
});

describe('after "Delete all data" and a further change', () => {
  let context;

  beforeAll(async () => {
    context = await openTestStore({
      drinks: [{ name: 'A', tags: ['winter'], tastings: [{}] }],
      wishlist: [{ name: 'B' }],
    });
    const { dispatch } = context;
    await dispatch(purchasePremium());
    await dispatch(savePendingPhoto('scans', 'label'));
    await dispatch(updateSettings({ analyticsOn: false }));
    await dispatch(syncReminders(String));
    await dispatch(deleteAllData());
    await dispatch(updateSettings({ theme: 'dark' }));
  });

  test('no row is left', async () => {
    expect(Object.values(await readTables(context.database)).flat()).toEqual([]);
  });

  test.each(['photos', 'thumbnails'])('no file is left in %s', async (directory) => {
    expect(await context.services.files.listFiles(directory)).toEqual([]);
  });

  test('no reminder is left', async () => {
    expect(await context.services.reminders.listScheduled()).toEqual([]);
  });

  test('Premium is kept', async () => {
    expect((await context.readStoredState()).entitlement.premium).toBe(true);
  });

  test('the analytics opt-out is kept', () => {
    expect(context.getState().settings.analyticsOn).toBe(false);
  });
});
