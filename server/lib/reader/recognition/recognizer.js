// Runs the recognition model on several lines at once, one line for each worker thread.
// A line is too small an input for ONNX Runtime to divide efficiently between threads.
const { once } = require('node:events');
const { Worker } = require('node:worker_threads');

const WORKER_ENTRY_PATH = require.resolve('./workerEntry');

async function callWorker(worker, message, transferList) {
  worker.postMessage(message, transferList);
  const [{ result, error }] = await once(worker, 'message');
  if (error) throw error;
  return result;
}

async function createRecognizer({ model, dictionary, threadCount }) {
  const idleWorkers = Array.from({ length: threadCount }, () => new Worker(WORKER_ENTRY_PATH));
  await Promise.all(idleWorkers.map((worker) => callWorker(worker, { model, dictionary })));
  const waitQueue = [];

  function acquireWorker() {
    return idleWorkers.pop() ?? new Promise((resolve) => waitQueue.push(resolve));
  }

  function releaseWorker(worker) {
    const resolveNext = waitQueue.shift();
    if (resolveNext) resolveNext(worker);
    else idleWorkers.push(worker);
  }

  /** Resolves to glyphs. Calls `createCrop` once a worker is free, so waiting costs no memory. */
  async function recognizeCrop(createCrop, signal) {
    const worker = await acquireWorker();
    try {
      signal.throwIfAborted();
      const crop = createCrop();
      return await callWorker(worker, { crop }, [crop.values.buffer]);
    } finally {
      releaseWorker(worker);
    }
  }

  return { recognizeCrop };
}

module.exports = { createRecognizer };
