// Turns the recognition model's class probabilities into text by greedy CTC decoding.

const BLANK_CLASS = 0;
// The model was trained mostly on Chinese, so the space class rarely wins between Latin words.
const SPACE_THRESHOLD = 0.1;

/** `probabilities` has one row per time step; its classes are blank, `characters`, then space. */
function decodeCtc(probabilities, characters) {
  const classCount = characters.length + 2;
  const spaceClass = classCount - 1;
  let text = '';
  let total = 0;
  let characterCount = 0;
  let previousClass = BLANK_CLASS;
  let hasPendingSpace = false;
  for (let offset = 0; offset < probabilities.length; offset += classCount) {
    let bestClass = BLANK_CLASS;
    for (let index = 1; index < classCount; index++) {
      if (probabilities[offset + index] > probabilities[offset + bestClass]) bestClass = index;
    }
    if (bestClass !== BLANK_CLASS && bestClass !== spaceClass && bestClass !== previousClass) {
      text += (hasPendingSpace && text ? ' ' : '') + characters[bestClass - 1];
      total += probabilities[offset + bestClass];
      characterCount++;
      hasPendingSpace = false;
    } else if (probabilities[offset + spaceClass] > SPACE_THRESHOLD) {
      hasPendingSpace = true;
    }
    previousClass = bestClass;
  }
  return { text, confidence: characterCount ? total / characterCount : 0 };
}

module.exports = { decodeCtc };
