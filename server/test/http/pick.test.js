// POST /pick with a pasted menu: the answer, the context that it accepts, and the pick quota.
const assert = require('node:assert/strict');
const { describe, test } = require('node:test');

const { MAX_MENU_TEXT_LENGTH } = require('@aftersip/common/limits');
const { MS_PER_DAY } = require('@aftersip/common/time');

const { MENU_TEXT, assertRefusal, countStatuses } = require('../support/apiClient');
const { startTestServer } = require('../support/testServer');

const ITEM_FIELDS = ['abv', 'collection', 'name', 'origin', 'price', 'producer', 'style'];

function postPicks(client, count) {
  return Promise.all(Array.from({ length: count }, () => client.postPick()));
}

describe('answer', () => {
  test('the choice and two alternatives are the first menu items', async (t) => {
    const client = (await startTestServer(t)).createClient();
    const { choice, alternatives, menuItems } = (await client.postPick()).body;
    assert.equal(menuItems.length, 4);
    assert.deepEqual([choice, ...alternatives], menuItems.slice(0, 3));
  });

  test('a menu item has exactly the documented fields', async (t) => {
    const client = (await startTestServer(t)).createClient();
    const { menuItems } = (await client.postPick()).body;
    assert.deepEqual(Object.keys(menuItems[0]).sort(), [...ITEM_FIELDS, 'reason'].sort());
  });

  test('the reason names a drink from the context', async (t) => {
    const client = (await startTestServer(t)).createClient();
    const drink = { name: 'Cellar Stout', collection: 'Beer', style: 'Stout', averageRating: 9 };
    const { choice } = (await client.postPick({ context: JSON.stringify([drink]) })).body;
    assert.equal(choice.name, 'Midnight Stout');
    assert.equal(choice.reason.drink, 'Cellar Stout');
  });

  test('a context sent as a JSON file part equals one sent as a field', async (t) => {
    const server = await startTestServer(t);
    const context = JSON.stringify([{ name: 'Café Stout', collection: 'Beer', averageRating: 9 }]);
    const contextFile = new Blob([context], { type: 'application/json' });
    const expected = await server.createClient().postPick({ context });
    const actual = await server.createClient().postPick({ context: contextFile });
    assert.deepEqual([actual.status, actual.body], [200, expected.body]);
  });

  test('menuText may be a file part', async (t) => {
    const client = (await startTestServer(t)).createClient();
    const { body } = await client.postPick({ menuText: new Blob([MENU_TEXT]) });
    assert.equal(body.menuItems.length, 4);
  });

  test('a line break counts as one character of menuText', async (t) => {
    const client = (await startTestServer(t)).createClient();
    const menuText = 'Drinks'.padEnd(MAX_MENU_TEXT_LENGTH - MENU_TEXT.length, '\n') + MENU_TEXT;
    assert.equal((await client.postPick({ menuText })).status, 200);
  });
});

describe('quota', () => {
  test('a new install has one scan and three picks', async (t) => {
    const client = (await startTestServer(t)).createClient();
    assert.deepEqual((await client.getEntitlement()).body, {
      premium: false,
      expiresAt: null,
      allowance: { scansLeft: 1, nextScanDate: null, picksLeft: 3, nextPickAt: null },
    });
  });

  test('a pick returns the allowance that is left after it', async (t) => {
    const client = (await startTestServer(t)).createClient();
    assert.equal((await client.postPick()).body.allowance.picksLeft, 2);
  });

  test('exactly 3 of 20 simultaneous picks succeed', async (t) => {
    const client = (await startTestServer(t)).createClient();
    assert.deepEqual(countStatuses(await postPicks(client, 20)), { 200: 3, 402: 17 });
  });

  test('the refusal gives the time of the next free pick', async (t) => {
    const server = await startTestServer(t);
    const client = server.createClient();
    await postPicks(client, 3);
    server.advanceClock(2 * MS_PER_DAY);
    const response = await client.postPick();
    assertRefusal(response, 402, 'quota_used');
    assert.equal(response.body.nextFreeAt, '2030-06-22T11:00:00.000Z');
    assert.deepEqual(response.body.allowance, await client.getAllowance());
  });

  test('one more pick is allowed seven days after the last', async (t) => {
    const server = await startTestServer(t);
    const client = server.createClient();
    await postPicks(client, 3);
    server.advanceClock(7 * MS_PER_DAY);
    assert.deepEqual(countStatuses(await postPicks(client, 2)), { 200: 1, 402: 1 });
  });

  test('text without drinks costs nothing', async (t) => {
    const client = (await startTestServer(t)).createClient();
    const response = await client.postPick({ menuText: 'Please wait here to be seated.' });
    assertRefusal(response, 422, 'no_menu_found');
    assert.equal((await client.getAllowance()).picksLeft, 3);
  });

  test('installs do not share a quota', async (t) => {
    const server = await startTestServer(t);
    await server.createClient().postPick();
    assert.equal((await server.createClient().getAllowance()).picksLeft, 3);
  });

  test('the install ID is case-insensitive', async (t) => {
    const server = await startTestServer(t);
    const client = server.createClient();
    await client.postPick();
    const upperCaseClient = server.createClient({ installId: client.installId.toUpperCase() });
    assert.equal((await upperCaseClient.getAllowance()).picksLeft, 2);
  });
});
