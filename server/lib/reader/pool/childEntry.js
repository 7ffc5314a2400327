// Entry point of a reader child process. It answers the calls made by readerProcess.js.
const { createPageReader } = require('../ocr/pageReader');

let pageReader;
let abortController;

const methods = {
  async loadModels(options) {
    pageReader = await createPageReader(options);
  },
  readPage({ imageBuffer, kind }) {
    abortController = new AbortController();
    return pageReader.readPage(imageBuffer, { kind, signal: abortController.signal });
  },
};

async function answerCall({ method, parameters }) {
  try {
    process.send({ result: await methods[method](parameters) });
  } catch ({ name, message }) {
    process.send({ error: { name, message } });
  }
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
