// Decides whether the text in a photo is that of a drink's label.
const { buildNameKey } = require('@aftersip/common/text');
const cityGroups = require('../data/cities.json');
const { MAX_MISREAD_CONFIDENCE } = require('../vocabulary/misreadings');
const { findSpanOfKind, listSpansOfKind } = require('../vocabulary/spans');
const { hasListedWord, splitWords } = require('../vocabulary/words');

// One clear vote reaches the minimum. An ambiguous or misread word needs support.
const MIN_EVIDENCE = 2.2;
const SUPPORT_EVIDENCE = 1.5;

// A label can lack numbers, have only weak words, or have a word of signs, but not two of these.
const MAX_DOUBT_COUNT = 1;

// A canned cocktail states its ABV and contents, so its name alone proves little.
const COCKTAIL_FACTOR = 0.6;

const MIN_OTHER_PRODUCT_PROMINENCE = 0.3;

// More prices than this are a menu or a receipt.
const MAX_PRICE_COUNT = 5;

// Without a known word, text that is read less clearly than this may be in another script.
const MIN_UNSUPPORTED_TITLE_CONFIDENCE = 0.9;

const CITY_NAMES = cityGroups.flatMap(({ phrases }) => phrases);

/** In English the last word is the noun: "Wine Tasting" is no wine, but "Vino Belmora" is. */
function modifiesUnknownWord({ name, start, end }, { text, role, unknownWords }) {
  const isEnglish = buildNameKey(text.slice(start, end)) === buildNameKey(name);
  return isEnglish && role === 'title' && unknownWords.includes(splitWords(text.slice(end)).at(-1));
}

/** Returns whether `span` is as likely on a sign as on a label, like a city or a cocktail's name. */
function isWeakEvidence(span, block) {
  if (span.kind === 'region') return CITY_NAMES.includes(span.name);
  if (span.kind !== 'style' && span.kind !== 'collection') return false;
  const isOtherWord = !span.isExact && block.confidence > MAX_MISREAD_CONFIDENCE;
  return span.collection === 'Cocktails' || isOtherWord || modifiesUnknownWord(span, block);
}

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

/** "Porter Street" is a sign, whereas "Mill Street Porter" and "Mill Street Brewery" are not. */
function isSign(blocks) {
  const endsWithDrinkWord = ({ text, spans }) =>
    spans.some(
      ({ kind, end, isExact, collection }) =>
        collection && kind !== 'region' && isExact && splitWords(text.slice(end)).length === 0,
    );
  return (
    blocks.some(({ text }) => hasListedWord(text, 'signWords')) && !blocks.some(endsWithDrinkWord)
  );
}

function isClearTitle({ role, confidence }) {
  return role === 'title' && confidence >= MIN_UNSUPPORTED_TITLE_CONFIDENCE;
}

/** Returns whether there is an ABV, a bottle size, or enough in known words and other numbers. */
function hasDrinkEvidence(blocks, votes, numbers) {
  if (numbers.priceCount > MAX_PRICE_COUNT) return false;
  if (votes.length === 0 && !blocks.some(isClearTitle)) return false;
  if (numbers.isAbvCertain) return true;
  if (blocks.some(isOtherProduct)) return false;
  if (numbers.hasBottleSize) return true;

  const hasAlcoholNotice = listSpansOfKind(blocks, ['alcoholNotice']).length > 0;
  const supportCount = [
    numbers.abv || numbers.vintage,
    numbers.hasVolume || hasAlcoholNotice,
  ].filter(Boolean).length;
  const doubtCount = [
    supportCount === 0,
    votes.every((vote) => vote.isWeak),
    isSign(blocks),
  ].filter(Boolean).length;
  if (doubtCount > MAX_DOUBT_COUNT) return false;

  const wordEvidence = votes.reduce((total, vote) => total + getVoteEvidence(vote), 0);
  return wordEvidence + supportCount * SUPPORT_EVIDENCE >= MIN_EVIDENCE;
}

module.exports = { hasDrinkEvidence, isWeakEvidence };
