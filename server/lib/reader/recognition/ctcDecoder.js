// Turns the recognition model's time steps into characters by greedy CTC decoding.

const BLANK_CLASS = 0;
// The model was trained mostly on Chinese, so the space class often loses to blank between words.
const SPACE_THRESHOLD = 0.03;

/**
 * Returns glyphs, `[{ character, probability, position, followsSpace }]`, where `position` is a
 * fraction of the line's length. The classes are blank, the `dictionary`, then space.
 */
function decodeCtc({ bestClasses, bestProbabilities, spaceProbabilities }, dictionary) {
  const spaceClass = dictionary.length + 1;
  const stepCount = bestClasses.length;
  const glyphs = [];
  let previousClass = BLANK_CLASS;
  let followsSpace = false;
  for (let step = 0; step < stepCount; step++) {
    const bestClass = Number(bestClasses[step]);
    const isNewCharacter = ![BLANK_CLASS, spaceClass, previousClass].includes(bestClass);
    if (isNewCharacter) {
      glyphs.push({
        character: dictionary[bestClass - 1],
        probability: bestProbabilities[step],
        position: (step + 0.5) / stepCount,
        followsSpace,
      });
      followsSpace = false;
    } else if (spaceProbabilities[step] > SPACE_THRESHOLD) {
      followsSpace = true;
    }
    previousClass = bestClass;
  }
  return glyphs;
}

module.exports = { decodeCtc };
