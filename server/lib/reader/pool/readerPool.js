// A bounded queue of reads in front of a fixed number of reader processes.
const os = require('node:os');
const { setTimeout: sleep } = require('node:timers/promises');
const { ReaderBusyError } = require('../errors');
const { forkReaderProcess } = require('./readerProcess');

const MAX_THREADS_PER_PROCESS = 4;
const DEFAULT_PROCESS_COUNT = 1;
const DEFAULT_QUEUE_LIMIT = 24;
const DEFAULT_TIMEOUT_MS = 25_000;
const RESTART_DELAY_MS = 1000;

function getThreadCount(processCount) {
  const coresPerProcess = Math.floor(os.availableParallelism() / processCount);
  return Math.max(1, Math.min(coresPerProcess, MAX_THREADS_PER_PROCESS));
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
  const readers = new Set();
  const idleReaders = new Set();
  const readyReaders = new Set();
  const queuedJobs = new Set();
  const pendingReads = new Set();
  let isClosing = false;
  let isClosed = false;

  async function startReader() {
    const reader = forkReaderProcess();
    readers.add(reader);
    reader.exited.then((reason) => handleExit(reader, reason));
    try {
      await reader.loadModels({ modelDirectory, threadCount: getThreadCount(processCount) });
    } catch (error) {
      reader.kill();
      throw error;
    }
    logger?.info({ readerPid: reader.pid }, 'Reader process is ready');
    readyReaders.add(reader);
    releaseReader(reader);
  }

  function handleExit(reader, reason) {
    readers.delete(reader);
    idleReaders.delete(reader);
    const wasReady = readyReaders.delete(reader);
    if (!wasReady || isClosed) return;
    logger?.warn({ readerPid: reader.pid, reason }, 'Reader process exited');
    replaceReader();
  }

  async function replaceReader() {
    while (!isClosed) {
      try {
        return await startReader();
      } catch (error) {
        logger?.error({ err: error }, 'Reader process failed to start');
        await sleep(RESTART_DELAY_MS, undefined, { ref: false });
      }
    }
  }

  function releaseReader(reader) {
    if (readyReaders.has(reader)) idleReaders.add(reader);
    dispatchJob();
  }

  function dispatchJob() {
    const [job] = queuedJobs;
    const [reader] = idleReaders;
    if (!job || !reader) return;
    queuedJobs.delete(job);
    idleReaders.delete(reader);
    job.reader = reader;
    reader
      .readPage(job.imageBuffer, job.kind)
      .finally(() => releaseReader(reader))
      .then(job.resolve, job.reject);
  }

  async function readText(imageBuffer, { kind, signal }) {
    signal?.throwIfAborted();
    if (isClosing) throw new ReaderBusyError('The reader pool is closed');
    if (idleReaders.size === 0 && queuedJobs.size >= queueLimit) {
      throw new ReaderBusyError(`The read queue is full (queueLimit ${queueLimit})`);
    }

    const job = { imageBuffer, kind, reader: null };
    const read = new Promise((resolve, reject) => Object.assign(job, { resolve, reject }));
    function handleAbort() {
      job.reject(signal.reason);
      job.reader?.abortRead();
    }
    function handleTimeout() {
      job.reject(new ReaderBusyError(`The read timed out (timeoutMs ${timeoutMs})`));
      job.reader?.kill();
    }
    const timer = setTimeout(handleTimeout, timeoutMs);
    signal?.addEventListener('abort', handleAbort);
    pendingReads.add(read);
    queuedJobs.add(job);
    dispatchJob();
    try {
      return await read;
    } finally {
      clearTimeout(timer);
      signal?.removeEventListener('abort', handleAbort);
      pendingReads.delete(read);
      queuedJobs.delete(job);
    }
  }

  async function close() {
    isClosing = true;
    await Promise.allSettled(pendingReads);
    isClosed = true;
    readers.forEach((reader) => reader.kill());
    await Promise.all([...readers].map((reader) => reader.exited));
  }

  async function start() {
    try {
      await Promise.all(Array.from({ length: processCount }, startReader));
    } catch (error) {
      await close();
      throw error;
    }
  }

  return { start, isReady: () => !isClosing && readyReaders.size > 0, readText, close };
}

module.exports = { createReaderPool };
