// Entry point of a reader child process. It answers the calls made by readerProcess.js.
const { loadModels } = require('../models/loadModels');
const { readPage } = require('../pageReader');

let models;
let abortController;

const methods = {
  async loadModels(options) {
    models = await loadModels(options);
  },
  readPage({ imageBuffer, kind }) {
    abortController = new AbortController();
    return readPage({ ...models, signal: abortController.signal }, imageBuffer, kind);
  },
};

async function answerCall({ method, parameters }) {
  try {
    process.send({ result: await methods[method](parameters) });
  } catch ({ name, message }) {
    process.send({ error: { name, message } });
  }
  // Frees the pixel buffers while the process is idle. V8 would let those of many photos pile up.
  globalThis.gc();
}

process.on('message', (message) => {
  if (message.method === 'abortRead') abortController.abort();
  else answerCall(message);
});

// Terminals and service managers signal the whole process group. The parent kills this process
// once the reads in flight are done.
process.on('SIGINT', () => {});
process.on('SIGTERM', () => {});

// process.exit() would terminate worker threads during inference, which aborts with a core dump.
process.on('disconnect', () => process.kill(process.pid, 'SIGKILL'));
