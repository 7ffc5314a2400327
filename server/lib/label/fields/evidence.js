// Decides whether the text in a photo is that of a drink's label.
const { findSpanOfKind, listSpansOfKind } = require('../vocabulary/spans');

// One clear vote reaches the minimum. An ambiguous or misread word needs support.
const MIN_EVIDENCE = 2.2;
const SUPPORT_EVIDENCE = 1.5;

// A canned cocktail states its ABV and contents, so its name alone proves little.
const COCKTAIL_FACTOR = 0.6;

const MIN_OTHER_PRODUCT_PROMINENCE = 0.3;

// More prices than this are a menu or a receipt.
const MAX_PRICE_COUNT = 5;

function isOtherProduct(block) {
  return (
    block.role !== 'prose' &&
    block.prominence >= MIN_OTHER_PRODUCT_PROMINENCE &&
    findSpanOfKind(block, ['otherProduct'])?.isExact
  );
}

function getVoteEvidence({ collection, weight }) {
  return collection === 'Cocktails' ? weight * COCKTAIL_FACTOR : weight;
}

/** Returns whether there is an ABV, a bottle size, or enough in known words and other numbers. */
function hasDrinkEvidence(blocks, votes, numbers) {
  if (numbers.priceCount > MAX_PRICE_COUNT) return false;
  if (numbers.isAbvCertain) return true;
  if (blocks.some(isOtherProduct)) return false;
  if (numbers.hasBottleSize) return true;

  const hasAlcoholNotice = listSpansOfKind(blocks, ['alcoholNotice']).length > 0;
  const supportCount = [
    numbers.abv || numbers.vintage,
    numbers.hasVolume || hasAlcoholNotice,
  ].filter(Boolean).length;
  const wordEvidence = votes.reduce((total, vote) => total + getVoteEvidence(vote), 0);
  return wordEvidence + supportCount * SUPPORT_EVIDENCE >= MIN_EVIDENCE;
}

module.exports = { hasDrinkEvidence };
