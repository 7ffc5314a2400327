// The OCR pipeline: decode the image, detect its lines, recognise each line.
const { readFile } = require('node:fs/promises');
const ort = require('onnxruntime-node');
const { cropLine } = require('./crop');
const { decodeCtc } = require('./ctcDecoder');
const { createDetector } = require('./detector');
const { CHANNEL_COUNT, decodeImage } = require('./image');
const { getCorners } = require('./line');
const { resolveModelPaths } = require('./modelFiles');

const DETECTION_PIXELS = { menu: 900_000, label: 400_000 };
const MIN_CONFIDENCE = 0.5;

async function createPageReader({ modelDirectory, threadCount }) {
  const paths = await resolveModelPaths(modelDirectory);
  const characters = (await readFile(paths.dictionaryPath, 'utf8')).split(/\r?\n/).filter(Boolean);
  const detector = await createDetector({ model: paths.detectionPath, threadCount });
  const session = await ort.InferenceSession.create(paths.recognitionPath, {
    intraOpNumThreads: 1,
  });

  async function readPage(imageBuffer, { kind, signal }) {
    const image = await decodeImage(imageBuffer);
    const scale = Math.sqrt(DETECTION_PIXELS[kind] / (image.width * image.height));
    const boxes = [];
    for (const line of await detector.detectLines(image, Math.min(scale, 1.5))) {
      signal?.throwIfAborted();
      const { values, width, height } = cropLine(image, line);
      const input = new ort.Tensor('float32', values, [1, CHANNEL_COUNT, height, width]);
      const outputs = await session.run({ [session.inputNames[0]]: input });
      const result = decodeCtc(outputs[session.outputNames[0]].data, characters);
      const corners = getCorners(line).map((corner) => corner.map(Math.round));
      if (result.confidence >= MIN_CONFIDENCE) boxes.push({ ...result, corners });
    }
    return { width: image.width, height: image.height, boxes };
  }

  return { readPage };
}

module.exports = { createPageReader };
