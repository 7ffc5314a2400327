// Entry point of a recognition worker thread. It answers the calls made by recognizer.js.
const { parentPort } = require('node:worker_threads');
const { createSession } = require('../models/session');
const { decodeCtc } = require('./ctcDecoder');

let session;
let dictionary;

async function loadModel(message) {
  session = await createSession(message.model, { intraOpNumThreads: 1 });
  dictionary = message.dictionary;
  // Frees this thread's copy of the model file, once `message` is out of scope.
  setImmediate(globalThis.gc);
}

async function recognizeCrop({ crop }) {
  return decodeCtc(await session.runInference(crop), dictionary);
}

parentPort.on('message', async (message) => {
  try {
    const result = await (message.crop ? recognizeCrop(message) : loadModel(message));
    parentPort.postMessage({ result });
  } catch (error) {
    parentPort.postMessage({ error });
  }
  // Frees the crop. This thread allocates too little on the heap for V8 to collect it promptly.
  setImmediate(globalThis.gc, { type: 'minor' });
});
