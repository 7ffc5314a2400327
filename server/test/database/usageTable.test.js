// The compare-and-swap that keeps the quota atomic across processes.
const assert = require('node:assert/strict');
const { test } = require('node:test');

const { openDatabase } = require('../../db');
const { compareAndSwapUsage, readUsage } = require('../../lib/quota/usageTable');
const { createDatabaseUrl } = require('../support/temporaryFiles');

test('of two writes based on the same revision, only the first is applied', async (t) => {
  const db = await openDatabase({ url: createDatabaseUrl() });
  t.after(() => db.close());
  // The first round inserts the row and the second updates it.
  for (const pickCount of [1, 2]) {
    const usage = await readUsage(db, 'install');
    assert.equal(await compareAndSwapUsage(db, 'install', { ...usage, pickCount }), true);
    assert.equal(await compareAndSwapUsage(db, 'install', { ...usage, pickCount: 99 }), false);
    assert.equal((await readUsage(db, 'install')).pickCount, pickCount);
  }
});
