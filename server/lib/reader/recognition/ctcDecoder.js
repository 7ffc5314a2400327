// Turns the recognition model's time steps into characters by greedy CTC decoding.

const BLANK_CLASS = 0;

/**
 * Returns glyphs, `[{ character, probability, position, spaceProbability }]`. `position` is a
 * fraction of the line's length, and `spaceProbability` is that of a space before the character.
 * The classes are blank, the `dictionary`, then space.
 */
function decodeCtc({ bestClasses, bestProbabilities, spaceProbabilities }, dictionary) {
  const spaceClass = dictionary.length + 1;
  const stepCount = bestClasses.length;
  const glyphs = [];
  let previousClass = BLANK_CLASS;
  let spaceProbability = 0;
  for (let step = 0; step < stepCount; step++) {
    const bestClass = Number(bestClasses[step]);
    const isNewCharacter = ![BLANK_CLASS, spaceClass, previousClass].includes(bestClass);
    if (isNewCharacter) {
      glyphs.push({
        character: dictionary[bestClass - 1],
        probability: bestProbabilities[step],
        position: (step + 0.5) / stepCount,
        spaceProbability,
      });
      spaceProbability = 0;
    } else {
      spaceProbability = Math.max(spaceProbability, spaceProbabilities[step]);
    }
    previousClass = bestClass;
  }
  return glyphs;
}

module.exports = { decodeCtc };
