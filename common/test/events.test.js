// The event allow-list and crash redaction.
const assert = require('node:assert/strict');
const { test } = require('node:test');

const fc = require('fast-check');

const {
  MAX_EVENTS_PER_BATCH,
  buildCrashEvent,
  eventBatchSchema,
  eventSchema,
} = require('../events');

fc.configureGlobal({ seed: 1 });

const VALID_BATCH = { platform: 'ios', appVersion: '1.0.0', events: [{ name: 'app_opened' }] };
const INVALID_FIELDS = {
  'an install ID': { installId: '00000000-0000-4000-8000-000000000001' },
  'text as its version': { appVersion: 'Harbor IPA' },
  'an unlisted event': { events: [{ name: 'drink_viewed' }] },
  'text in an enum': { events: [{ name: 'drink_created', properties: { source: 'Harbor IPA' } }] },
  'text in a crash frame': {
    events: [
      { name: 'crash', properties: { errorClass: 'Error', isFatal: true, frames: ['IPA'] } },
    ],
  },
  'too many events': { events: Array(MAX_EVENTS_PER_BATCH + 1).fill({ name: 'app_opened' }) },
};

test('an event without properties may omit them', () => {
  assert.deepEqual(eventBatchSchema.parse(VALID_BATCH).events[0].properties, {});
});

for (const [description, fields] of Object.entries(INVALID_FIELDS)) {
  test(`a batch with ${description} is invalid`, () => {
    assert.equal(eventBatchSchema.safeParse({ ...VALID_BATCH, ...fields }).success, false);
  });
}

test('a Hermes stack is reduced to its class and code positions', () => {
  const error = new TypeError('Cannot save Harbor IPA');
  error.stack = [
    'TypeError: Cannot save Harbor IPA',
    '    at saveDrink (address at index.android.bundle:1:48211)',
    '    at apply (native)',
    '    at anonymous (address at index.android.bundle:1:907)',
  ].join('\n');
  assert.deepEqual(buildCrashEvent(error, { isFatal: true }), {
    name: 'crash',
    properties: { errorClass: 'TypeError', isFatal: true, frames: ['1:48211', '1:907'] },
  });
});

test('a message line that looks like a stack frame is not reported', () => {
  const error = new Error('Invalid note: dinner\n  at home:2000:30');
  const { frames } = buildCrashEvent(error, { isFatal: false }).properties;
  assert.equal(frames.includes('2000:30'), false);
});

test('an unlisted error name is not reported', () => {
  const { errorClass } = buildCrashEvent({ name: 'Harbor IPA' }, { isFatal: false }).properties;
  assert.equal(errorClass, 'Unknown');
});

test('any thrown value gives a valid crash event', () => {
  const errorArbitrary = fc.string().map((message) => new Error(message));
  fc.assert(
    fc.property(fc.oneof(fc.anything(), errorArbitrary), (thrownValue) => {
      assert.ok(eventSchema.safeParse(buildCrashEvent(thrownValue, { isFatal: true })).success);
    }),
  );
});
