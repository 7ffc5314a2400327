// Keeps a fixed number of reader processes running, and tracks which of them are idle.
const { setTimeout: delay } = require('node:timers/promises');
const { forkReaderProcess } = require('./readerProcess');

const RESTART_DELAY_MS = 1000;

/** Calls `onIdle` each time a reader becomes available to `acquireReader`. */
function createSupervisor({ processCount, modelOptions, logger, onIdle }) {
  // Maps each running reader to 'loading', 'idle' or 'busy'.
  const readerStates = new Map();
  let isStopped = false;

  async function startReader() {
    const reader = forkReaderProcess();
    readerStates.set(reader, 'loading');
    reader.exited.then((reason) => handleExit(reader, reason));
    try {
      await reader.loadModels(modelOptions);
    } catch (error) {
      reader.kill();
      throw error;
    }
    logger?.info({ readerPid: reader.pid }, 'Reader process is ready');
    releaseReader(reader);
  }

  function handleExit(reader, reason) {
    const wasLoading = readerStates.get(reader) === 'loading';
    readerStates.delete(reader);
    // The caller of startReader handles an exit during loading.
    if (wasLoading || isStopped) return;
    logger?.warn({ readerPid: reader.pid, reason }, 'Reader process exited');
    replaceReader();
  }

  async function replaceReader() {
    while (!isStopped) {
      try {
        await startReader();
        return;
      } catch (error) {
        if (!isStopped) logger?.error({ err: error }, 'Reader process failed to start');
        await delay(RESTART_DELAY_MS, undefined, { ref: false });
      }
    }
  }

  /** Returns an idle reader and marks it busy, or returns undefined. */
  function acquireReader() {
    const idleReader = [...readerStates.keys()].find(
      (reader) => readerStates.get(reader) === 'idle',
    );
    if (idleReader) readerStates.set(idleReader, 'busy');
    return idleReader;
  }

  function releaseReader(reader) {
    if (!readerStates.has(reader)) return;
    readerStates.set(reader, 'idle');
    onIdle();
  }

  async function startReaders() {
    try {
      await Promise.all(Array.from({ length: processCount }, startReader));
    } catch (error) {
      await stopReaders();
      throw error;
    }
  }

  async function stopReaders() {
    isStopped = true;
    const readers = [...readerStates.keys()];
    for (const reader of readers) reader.kill();
    await Promise.all(readers.map((reader) => reader.exited));
  }

  const hasLoadedReader = () => [...readerStates.values()].some((state) => state !== 'loading');

  return { acquireReader, hasLoadedReader, releaseReader, startReaders, stopReaders };
}

module.exports = { createSupervisor };
