// Decides whether a name typed into a diary and a name printed on a menu mean the same drink.
const { buildNameKey } = require('@aftersip/common/text');
const { distance } = require('fastest-levenshtein');

const { removeAgeUnit } = require('../knowledge');

const SERVING_PATTERN =
  /\b(?:(?:pint|glass|bottle|can|cup) of|draught|draft|on tap|vom fass|pression|de barril)\b/gi;
const MAX_TYPO_DISTANCE = 1;

/** Returns a key that ignores the serving and the unit of an age. */
function buildDrinkNameKey(name) {
  return buildNameKey(removeAgeUnit(name).replace(SERVING_PATTERN, '')) || buildNameKey(name);
}

function hasSameName(left, right) {
  return left.fullNameKeys.includes(right.nameKey) || right.fullNameKeys.includes(left.nameKey);
}

function isShortenedOrMistyped(leftKey, rightKey) {
  return (
    leftKey.includes(rightKey) ||
    rightKey.includes(leftKey) ||
    distance(leftKey, rightKey) <= MAX_TYPO_DISTANCE
  );
}

/**
 * Returns whether two names differ only in how they give the producer or the style: "Neck Oil" and
 * "Beavertown Neck Oil IPA", or "Jever" and "Jever Pils".
 */
function isNameVariant(left, right) {
  if (left.collection !== right.collection || left.coreNameKey !== right.coreNameKey) return false;

  // Two aliases of one term can be different drinks, such as a vanilla and a caramel latte.
  if (!isShortenedOrMistyped(left.nameKey, right.nameKey)) return false;

  const hasSameStyle = left.styles[0] === right.styles[0];
  return left.hasGenericName
    ? hasSameStyle && left.producerKey === right.producerKey
    : hasSameStyle || !left.styleKey || !right.styleKey;
}

/** Returns whether the whole name of `drink` describes `item`, as "Rioja" does "Rioja Reserva". */
function isGenericNameOf(drink, item) {
  const hasOtherProducer = drink.producerKey && drink.producerKey !== item.producerKey;
  if (!drink.hasGenericName || hasOtherProducer) return false;
  return (
    item.nameKey.includes(drink.nameKey) ||
    item.closeStyles.map(buildNameKey).includes(drink.nameKey)
  );
}

module.exports = { buildDrinkNameKey, hasSameName, isGenericNameOf, isNameVariant };
