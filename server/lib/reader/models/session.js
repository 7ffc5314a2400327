// An ONNX Runtime session for a model that takes one image.

// The native library reads this variable when it loads.
process.env.ORT_DISABLE_TELEMETRY = '1';
const ort = require('onnxruntime-node');

const LOG_SEVERITY_ERROR = 3;

/** `model` holds the bytes of an ONNX file. `options` are ONNX Runtime's session options. */
async function createSession(model, options) {
  const session = await ort.InferenceSession.create(model, {
    // Memory patterns are planned per input shape, and nearly every input has a new shape.
    enableMemPattern: false,
    logSeverityLevel: LOG_SEVERITY_ERROR,
    ...options,
  });
  const [inputName] = session.inputNames;

  /** `values` holds one plane for each colour channel. Resolves to each output's data by name. */
  async function runInference({ values, width, height }) {
    const channelCount = values.length / (width * height);
    const input = new ort.Tensor('float32', values, [1, channelCount, height, width]);
    const outputs = await session.run({ [inputName]: input });
    return Object.fromEntries(Object.entries(outputs).map(([name, { data }]) => [name, data]));
  }

  return { runInference, release: () => session.release() };
}

module.exports = { createSession };
