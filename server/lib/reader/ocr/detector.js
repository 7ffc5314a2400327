// Finds lines of text with the PP-OCR detection model, which marks the core of each line.
const ort = require('onnxruntime-node');
const { findComponents } = require('./components');
const { CHANNEL_COUNT, resizeImage } = require('./image');
const { fitLines } = require('./lineFitting');

const SIDE_MULTIPLE = 32;
// ImageNet statistics, which PaddleOCR applies to the channels in BGR order.
const CHANNEL_MEANS = [0.485, 0.456, 0.406];
const CHANNEL_DEVIATIONS = [0.229, 0.224, 0.225];

const roundSide = (side) => Math.max(1, Math.round(side / SIDE_MULTIPLE)) * SIDE_MULTIPLE;

function buildInputTensor({ pixels, width, height }) {
  const pixelCount = width * height;
  const values = new Float32Array(CHANNEL_COUNT * pixelCount);
  for (let plane = 0; plane < CHANNEL_COUNT; plane++) {
    const channel = CHANNEL_COUNT - 1 - plane;
    const scale = 1 / (255 * CHANNEL_DEVIATIONS[plane]);
    const shift = CHANNEL_MEANS[plane] / CHANNEL_DEVIATIONS[plane];
    for (let index = 0; index < pixelCount; index++) {
      values[plane * pixelCount + index] = pixels[index * CHANNEL_COUNT + channel] * scale - shift;
    }
  }
  return new ort.Tensor('float32', values, [1, CHANNEL_COUNT, height, width]);
}

async function createDetector({ model, threadCount }) {
  const session = await ort.InferenceSession.create(model, {
    intraOpNumThreads: threadCount,
    extra: { session: { intra_op: { allow_spinning: '0' } } },
  });

  /** Runs the model on `image` resized by `scale`. The lines are in the coordinates of `image`. */
  async function detectLines(image, scale) {
    const size = { width: roundSide(image.width * scale), height: roundSide(image.height * scale) };
    const input = buildInputTensor(await resizeImage(image, size));
    const outputs = await session.run({ [session.inputNames[0]]: input });
    const components = findComponents(outputs[session.outputNames[0]].data, size.width);
    return fitLines(components, [image.width / size.width, image.height / size.height]);
  }

  return { detectLines };
}

module.exports = { createDetector };
