// Moves the choice of the best class into the recognition model's graph.
// The full output, 6,625 probabilities for each time step, would be megabytes of garbage per line.
const { createIntegerNode, createNode, createOutput, editGraph } = require('./onnxGraph');

const CLASS_AXIS = 2n;
// Blank comes before the dictionary's classes, and space after them.
const EXTRA_CLASS_COUNT = 2;

function getClassCount(output) {
  const tensorType = output.type.value.value;
  return Number(tensorType.shape.dim.at(-1).value.value);
}

/**
 * Returns the model with the outputs `bestClasses`, `bestProbabilities` and `spaceProbabilities`,
 * each with one value per time step. Throws if the model does not match `dictionaryLength`.
 */
function reduceOutput(modelBytes, dictionaryLength) {
  return editGraph(modelBytes, (graph) => {
    const [output] = graph.output;
    const classCount = getClassCount(output);
    const expectedLength = classCount - EXTRA_CLASS_COUNT;
    if (dictionaryLength !== expectedLength) {
      throw new Error(
        `The dictionary has ${dictionaryLength} characters; the model expects ${expectedLength}`,
      );
    }
    graph.node.push(
      createNode('ArgMax', [output.name], 'bestClasses', { axis: CLASS_AXIS }),
      // Equals ReduceMax over the classes, whose signature differs between opset versions.
      createNode('GlobalMaxPool', [output.name], 'bestProbabilities'),
      createIntegerNode('spaceClass', classCount - 1),
      createNode('Gather', [output.name, 'spaceClass'], 'spaceProbabilities', { axis: CLASS_AXIS }),
    );
    graph.output = ['bestClasses', 'bestProbabilities', 'spaceProbabilities'].map(createOutput);
  });
}

module.exports = { reduceOutput };
