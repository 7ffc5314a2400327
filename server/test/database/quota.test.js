// The quota under concurrency. Two quota objects on one database stand for two processes.
const assert = require('node:assert/strict');
const { test } = require('node:test');

const { MS_PER_MINUTE } = require('@aftersip/common/time');

const { openDatabase } = require('../../db');
const { createEntitlements } = require('../../lib/billing');
const { createQuota } = require('../../lib/quota');
const { createDatabaseUrl } = require('../support/temporaryFiles');

const PICK_REQUEST = {
  feature: 'pick',
  installId: 'install',
  localDate: '2030-06-15',
  signal: new AbortController().signal,
};

async function openQuota(t, { url = createDatabaseUrl(), getNow = () => new Date() }) {
  const db = await openDatabase({ url });
  t.after(() => db.close());
  const entitlements = createEntitlements({ db, purchaseVerifiers: {}, getNow });
  return createQuota({ db, entitlements, getNow });
}

test('interleaved charges from two quota objects never exceed the allowance', async (t) => {
  const url = createDatabaseUrl();
  const quotas = [await openQuota(t, { url }), await openQuota(t, { url })];
  const picks = quotas.flatMap((quota) =>
    Array.from({ length: 5 }, () => quota.runMetered(PICK_REQUEST, () => ({}))),
  );
  const results = await Promise.allSettled(picks);
  const remainingCounts = results.flatMap(({ value }) => value?.allowance.picksLeft ?? []);
  assert.deepEqual(remainingCounts.sort(), [0, 1, 2]);
});

test("a request that waited a minute for its install's earlier request is busy", async (t) => {
  let time = 0;
  const quota = await openQuota(t, { getNow: () => new Date(time) });
  const slowPick = quota.runMetered(PICK_REQUEST, () => {
    time += MS_PER_MINUTE;
  });
  const waitingPick = quota.runMetered(PICK_REQUEST, () => ({}));
  await assert.rejects(waitingPick, { code: 'busy' });
  await slowPick;
});

test('a request that waited a minute and has no allowance left is quota_used', async (t) => {
  let time = 0;
  const quota = await openQuota(t, { getNow: () => new Date(time) });
  const scanRequest = { ...PICK_REQUEST, feature: 'scan' };
  const slowScan = quota.runMetered(scanRequest, () => {
    time += MS_PER_MINUTE;
  });
  const waitingScan = quota.runMetered(scanRequest, () => ({}));
  await assert.rejects(waitingScan, { code: 'quota_used' });
  await slowScan;
});
