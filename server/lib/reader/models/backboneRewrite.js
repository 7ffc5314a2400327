// Rewrites the bundled PP-OCRv4 graphs into equivalent ones that run faster.
//
// Paddle exports each backbone convolution followed by up to eight element-wise nodes. Each is a
// full pass over memory, and forces ONNX Runtime out of its blocked channel layout. The runtime
// fuses the same arithmetic when it is written as BatchNormalization and HardSigmoid.
const { createFloatVectorNode, createNode, editGraph } = require('./onnxGraph');

const AFFINE_PATTERN = ['Mul', 'Add'];
const HARD_SWISH_PATTERN = ['Add', 'Clip', 'Mul', 'Div'];

const readScalar = (tensor) => Buffer.from(tensor.rawData).readFloatLE();

/** Expresses `scale * x + bias`, with scalar constants, as a BatchNormalization. */
function rewriteAffine([multiply, add], constants, channelCount) {
  const [scaleName, inputName] = multiply.input;
  const [outputName] = add.output;
  const parameterNodes = Object.entries({
    scale: readScalar(constants.get(scaleName)),
    bias: readScalar(constants.get(add.input[1])),
    mean: 0,
    variance: 1,
  }).map(([name, value]) =>
    createFloatVectorNode(`${outputName}.${name}`, Array(channelCount).fill(value)),
  );
  const input = [inputName, ...parameterNodes.map((node) => node.output[0])];
  return [...parameterNodes, createNode('BatchNormalization', input, outputName, { epsilon: 0 })];
}

/** Expresses `x * clip(x + 3, 0, 6) / 6` as `x * HardSigmoid(x)`. */
function rewriteHardSwish(nodes) {
  const [inputName] = nodes[0].input;
  const [outputName] = nodes.at(-1).output;
  const gateName = `${outputName}.gate`;
  return [
    createNode('HardSigmoid', [inputName], gateName, { alpha: 1 / 6, beta: 0.5 }),
    createNode('Mul', [inputName, gateName], outputName),
  ];
}

/** Removes and returns the leading `nodes` if their operators equal `pattern`; else null. */
function takePattern(nodes, pattern) {
  const isMatch = pattern.every((opType, index) => nodes[index]?.opType === opType);
  return isMatch ? nodes.splice(0, pattern.length) : null;
}

function rewriteNodes(graph) {
  const constantNodes = graph.node.filter((node) => node.opType === 'Constant');
  const remainingNodes = graph.node.filter((node) => node.opType !== 'Constant');
  const constants = new Map(constantNodes.map((node) => [node.output[0], node.attribute[0].t]));
  const rewrittenNodes = [...constantNodes];

  while (remainingNodes.length > 0) {
    const node = remainingNodes.shift();
    rewrittenNodes.push(node);
    if (node.opType !== 'Conv') continue;
    const channelCount = Number(constants.get(node.input[1]).dims[0]);
    const firstAffine = takePattern(remainingNodes, AFFINE_PATTERN);
    const hardSwish = takePattern(remainingNodes, HARD_SWISH_PATTERN);
    const secondAffine = takePattern(remainingNodes, AFFINE_PATTERN);
    if (firstAffine) rewrittenNodes.push(...rewriteAffine(firstAffine, constants, channelCount));
    if (hardSwish) rewrittenNodes.push(...rewriteHardSwish(hardSwish));
    if (secondAffine) rewrittenNodes.push(...rewriteAffine(secondAffine, constants, channelCount));
  }

  graph.node = rewrittenNodes;
}

/** Returns the rewritten ONNX file. It relies on the node order of the bundled models. */
const rewriteBackbone = (modelBytes) => editGraph(modelBytes, rewriteNodes);

module.exports = { rewriteBackbone };
