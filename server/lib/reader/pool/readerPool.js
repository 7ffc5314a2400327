// A bounded queue of reads in front of the reader processes.
const os = require('node:os');
const { ReaderBusyError } = require('../errors');
const { clamp } = require('../math');
const { createSupervisor } = require('./supervisor');

// Each thread holds a copy of the recognition model; more would take a process past 500 MB.
const MAX_THREADS_PER_PROCESS = 4;
const DEFAULT_PROCESS_COUNT = 1;
const DEFAULT_QUEUE_LIMIT = 8;
const DEFAULT_TIMEOUT_MS = 25_000;

function getThreadCount(processCount) {
  return clamp(Math.floor(os.availableParallelism() / processCount), 1, MAX_THREADS_PER_PROCESS);
}

/**
 * `queueLimit` bounds the reads that wait for a process. `timeoutMs` covers waiting and reading.
 * `modelDirectory` replaces the bundled weights. `logger` is a pino logger.
 */
function createReaderPool({
  modelDirectory,
  processCount = DEFAULT_PROCESS_COUNT,
  queueLimit = DEFAULT_QUEUE_LIMIT,
  timeoutMs = DEFAULT_TIMEOUT_MS,
  logger,
} = {}) {
  const modelOptions = { modelDirectory, threadCount: getThreadCount(processCount) };
  const supervisor = createSupervisor({ processCount, modelOptions, logger, onIdle: dispatchJob });
  const queuedJobs = new Set();
  const pendingReads = new Set();
  let isClosed = false;

  function dispatchJob() {
    const [job] = queuedJobs;
    const reader = job && supervisor.acquireReader();
    if (!reader) return;
    queuedJobs.delete(job);
    job.reader = reader;
    // The job's own timeout may have been spent in the queue, which is no fault of the process.
    const watchdogTimer = setTimeout(reader.kill, timeoutMs);
    reader
      .readPage(job.imageBuffer, job.kind)
      .finally(() => {
        clearTimeout(watchdogTimer);
        supervisor.releaseReader(reader);
      })
      .then(job.resolve, job.reject);
  }

  /** Resolves to a Page. Rejects with ReaderBusyError, ImageDecodeError or `signal.reason`. */
  async function readText(imageBuffer, { kind, signal }) {
    signal?.throwIfAborted();
    if (isClosed) throw new ReaderBusyError('The reader pool is closed');

    const job = { imageBuffer, kind, reader: null };
    const read = new Promise((resolve, reject) => Object.assign(job, { resolve, reject }));
    function cancelJob(reason) {
      queuedJobs.delete(job);
      job.reader?.abortRead();
      job.reject(reason);
    }
    const handleAbort = () => cancelJob(signal.reason);
    const handleTimeout = () =>
      cancelJob(new ReaderBusyError(`The read exceeded timeoutMs (${timeoutMs})`));

    queuedJobs.add(job);
    dispatchJob();
    if (queuedJobs.size > queueLimit) {
      cancelJob(new ReaderBusyError(`The read queue exceeded queueLimit (${queueLimit})`));
    }

    const timer = setTimeout(handleTimeout, timeoutMs);
    signal?.addEventListener('abort', handleAbort);
    pendingReads.add(read);
    try {
      return await read;
    } finally {
      clearTimeout(timer);
      signal?.removeEventListener('abort', handleAbort);
      pendingReads.delete(read);
    }
  }

  /** Refuses new reads, and stops the processes once the accepted reads have settled. */
  async function close() {
    isClosed = true;
    await Promise.allSettled(pendingReads);
    await supervisor.stopReaders();
  }

  const isReady = () => !isClosed && supervisor.hasLoadedReader();

  return { start: supervisor.startReaders, isReady, readText, close };
}

module.exports = { createReaderPool };
