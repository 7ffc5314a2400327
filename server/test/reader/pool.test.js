// The reader pool with real child processes: queueing, cancellation, failure and shutdown.
const assert = require('node:assert/strict');
const { spawn } = require('node:child_process');
const { once } = require('node:events');
const { before, describe, it } = require('node:test');

const { ReaderBusyError } = require('../../lib/reader');
const { getTexts, startReaderPool } = require('../support/readerPool');
const { renderTextImage } = require('../support/textImages');
const { waitUntil } = require('../support/waitUntil');

const TEXTS = ['Porter'];

describe('reader pool', () => {
  let image;
  before(async () => {
    image = await renderTextImage([{ text: 'Porter' }]);
  });

  async function startPool(testContext, options) {
    const pool = await startReaderPool(options);
    testContext.after(() => pool.close());
    return pool;
  }

  async function readTexts(pool, { photo = image, signal } = {}) {
    return getTexts(await pool.readText(photo, { kind: 'menu', signal }));
  }

  it('returns each concurrent read its own page', async (testContext) => {
    const pool = await startPool(testContext, { processCount: 2 });
    const words = ['Porter', 'Stout', 'Lager', 'Cider'];
    const photos = await Promise.all(words.map((text) => renderTextImage([{ text }])));
    const results = await Promise.all(photos.map((photo) => readTexts(pool, { photo })));
    assert.deepEqual(results.flat(), words);
  });

  it('rejects only the reads beyond queueLimit', async (testContext) => {
    const pool = await startPool(testContext, { queueLimit: 1 });
    const acceptedReads = [readTexts(pool), readTexts(pool)];
    await assert.rejects(readTexts(pool), ReaderBusyError);
    assert.deepEqual(await Promise.all(acceptedReads), [TEXTS, TEXTS]);
  });

  it('frees the queue slot of an aborted read', async (testContext) => {
    const pool = await startPool(testContext, { queueLimit: 1 });
    const controller = new AbortController();
    const runningRead = readTexts(pool);
    const queuedRead = readTexts(pool, { signal: controller.signal });
    controller.abort(new Error('client disconnected'));
    await assert.rejects(queuedRead, /client disconnected/);
    assert.deepEqual(await Promise.all([runningRead, readTexts(pool)]), [TEXTS, TEXTS]);
  });

  it('reuses the process after a running read is aborted', async (testContext) => {
    const pool = await startPool(testContext);
    const controller = new AbortController();
    const photo = await renderTextImage([{ text: 'Stout' }]);
    const abortedRead = readTexts(pool, { photo, signal: controller.signal });
    controller.abort();
    await assert.rejects(abortedRead, { name: 'AbortError' });
    assert.deepEqual(await readTexts(pool), TEXTS);
    assert.equal(pool.readerPids.length, 1);
  });

  it('fails only the running read when the process is killed', async (testContext) => {
    const pool = await startPool(testContext);
    const [runningRead, queuedRead] = [readTexts(pool), readTexts(pool)];
    process.kill(pool.readerPids[0], 'SIGKILL');
    await assert.rejects(runningRead, ReaderBusyError);
    assert.deepEqual(await queuedRead, TEXTS);
  });

  it('replaces a process that exceeds timeoutMs', async (testContext) => {
    const pool = await startPool(testContext, { timeoutMs: 100 });
    process.kill(pool.readerPids[0], 'SIGSTOP');
    await assert.rejects(readTexts(pool), ReaderBusyError);
    await waitUntil(() => pool.readerPids.length === 2);
    assert.equal(pool.isReady(), true);
  });

  it('finishes a read when the process receives SIGINT and SIGTERM', async (testContext) => {
    const pool = await startPool(testContext);
    const read = readTexts(pool);
    process.kill(pool.readerPids[0], 'SIGINT');
    process.kill(pool.readerPids[0], 'SIGTERM');
    assert.deepEqual(await read, TEXTS);
  });

  it('finishes accepted reads while closing, and rejects new ones', async (testContext) => {
    const pool = await startPool(testContext);
    const acceptedReads = [readTexts(pool), readTexts(pool)];
    const closing = pool.close();
    await assert.rejects(readTexts(pool), ReaderBusyError);
    await closing;
    assert.deepEqual(await Promise.all(acceptedReads), [TEXTS, TEXTS]);
  });

  it('leaves no process after closing', async (testContext) => {
    const pool = await startPool(testContext);
    await pool.close();
    assert.throws(() => process.kill(pool.readerPids[0], 0), { code: 'ESRCH' });
  });

  it('leaves no process after the parent is killed', { timeout: 120_000 }, async () => {
    const script = `require('../support/readerPool').startReaderPool()
      .then(() => process.kill(process.pid, 'SIGKILL'))`;
    const parent = spawn(process.execPath, ['--eval', script], { cwd: __dirname });
    // The reader inherits the parent's output pipes, so 'close' waits for both processes.
    const [, signal] = await once(parent, 'close');
    assert.equal(signal, 'SIGKILL');
  });
});
