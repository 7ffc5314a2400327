// The values that a Smart Pick context may hold.
const assert = require('node:assert/strict');
const { test } = require('node:test');

const fc = require('fast-check');

const { MAX_NAME_LENGTH } = require('../limits');
const { pickRequestSchema } = require('../schemas');

const DRINK = { name: 'Harbor IPA', collection: 'Beer' };

function parseContext(context) {
  return pickRequestSchema.safeParse({ localDate: '2030-06-15', mode: 'solid', context });
}

function parseDrink(fields) {
  return parseContext(JSON.stringify([{ ...DRINK, ...fields }])).data?.context[0];
}

test('absent, null and blank optional values all become null', () => {
  assert.deepEqual(parseDrink({ style: ' ', abv: null }), {
    ...DRINK,
    averageRating: null,
    style: null,
    producer: null,
    abv: null,
  });
});

test('a custom collection is accepted', () => {
  assert.equal(parseDrink({ collection: '日本酒' }).collection, '日本酒');
});

test('long text is truncated', () => {
  assert.equal(parseDrink({ producer: 'a'.repeat(500) }).producer.length, MAX_NAME_LENGTH);
});

test('a fractional rating is accepted, also below 1', () => {
  assert.equal(parseDrink({ averageRating: 0.5 }).averageRating, 0.5);
});

test('a rating above 10 is invalid', () => {
  assert.equal(parseDrink({ averageRating: 88 }), undefined);
});

test('an impossible ABV becomes null', () => {
  assert.equal(parseDrink({ abv: 140 }).abv, null);
});

test('unlisted fields are dropped', () => {
  assert.equal('notes' in parseDrink({ notes: 'text' }), false);
});

test('any context text is either accepted or refused under the name context', () => {
  fc.assert(
    fc.property(fc.oneof(fc.json(), fc.string()), (text) => {
      const { success, error } = parseContext(text);
      assert.ok(success || error.issues[0].path[0] === 'context');
    }),
    { seed: 1 },
  );
});
