// The free tier's rules.
const assert = require('node:assert/strict');
const { test } = require('node:test');

const fc = require('fast-check');

const {
  INITIAL_USAGE,
  PREMIUM_ALLOWANCE,
  computeAllowance,
  isTodaySomewhere,
  recordPick,
  recordScan,
  refreshAllowance,
} = require('../allowance');
const { MS_PER_DAY, MS_PER_HOUR, formatUtcDate } = require('../time');

fc.configureGlobal({ seed: 1 });

const START_TIME = Date.parse('2030-12-31T12:00:00Z');
const WEEK_MS = 7 * MS_PER_DAY;
const durationArbitrary = fc.integer({ min: 0, max: 10 * 24 }).map((hours) => hours * MS_PER_HOUR);

function buildTime(elapsedMs = 0) {
  const now = new Date(START_TIME + elapsedMs);
  return { localDate: formatUtcDate(now), now };
}

function recordUses(recorders) {
  return recorders.reduce((usage, recordUse) => recordUse(usage, buildTime()), INITIAL_USAGE);
}

test('the next scan date crosses the end of a year', () => {
  const { scansLeft, nextScanDate } = computeAllowance(recordUses([recordScan]), buildTime());
  assert.deepEqual({ scansLeft, nextScanDate }, { scansLeft: 0, nextScanDate: '2031-01-01' });
});

test('unused scans do not accumulate', () => {
  assert.equal(computeAllowance(recordUses([recordScan]), buildTime(WEEK_MS)).scansLeft, 1);
});

test('the fourth pick is allowed exactly seven days after the third', () => {
  const usage = recordUses([recordPick, recordPick, recordPick]);
  assert.equal(computeAllowance(usage, buildTime(WEEK_MS - 1)).picksLeft, 0);
  assert.equal(computeAllowance(usage, buildTime(WEEK_MS)).picksLeft, 1);
});

test('unused weekly picks do not accumulate', () => {
  const usage = recordUses([recordPick, recordPick, recordPick]);
  assert.equal(computeAllowance(usage, buildTime(10 * WEEK_MS)).picksLeft, 1);
});

test('refreshing leaves a Premium allowance unlimited', () => {
  assert.deepEqual(refreshAllowance(PREMIUM_ALLOWANCE, buildTime()), PREMIUM_ALLOWANCE);
});

test("the app's refreshed allowance equals what the server would return", () => {
  const recordersArbitrary = fc.array(fc.constantFrom(recordScan, recordPick));
  fc.assert(
    fc.property(recordersArbitrary, durationArbitrary, (recorders, elapsedMs) => {
      const usage = recordUses(recorders);
      const cachedAllowance = computeAllowance(usage, buildTime());
      const laterTime = buildTime(elapsedMs);
      assert.deepEqual(
        refreshAllowance(cachedAllowance, laterTime),
        computeAllowance(usage, laterTime),
      );
    }),
  );
});

test('the current day at every UTC offset is today somewhere', () => {
  fc.assert(
    fc.property(durationArbitrary, fc.integer({ min: -12, max: 14 }), (elapsedMs, offsetHours) => {
      const { now } = buildTime(elapsedMs);
      assert.ok(isTodaySomewhere(formatUtcDate(now.getTime() + offsetHours * MS_PER_HOUR), now));
    }),
  );
});

test('a day begins at midnight in UTC+14', () => {
  assert.equal(isTodaySomewhere('2030-06-15', new Date('2030-06-14T23:59:59+14:00')), false);
  assert.equal(isTodaySomewhere('2030-06-15', new Date('2030-06-15T00:00:00+14:00')), true);
});

test('a day ends at midnight in UTC-12', () => {
  assert.equal(isTodaySomewhere('2030-06-15', new Date('2030-06-15T23:59:59-12:00')), true);
  assert.equal(isTodaySomewhere('2030-06-15', new Date('2030-06-16T00:00:00-12:00')), false);
});
