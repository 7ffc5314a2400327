// Guesses which title is the producer on a label that has neither a known brand nor a marker.
const { buildNameKey } = require('@aftersip/common/text');
const { isAdjacent, isDirectlyAbove } = require('../layout/lines');
const { removeDesignation } = require('../layout/titles');
const { findSpanOfKind } = require('../vocabulary/spans');
const { hasListedWord, splitWords } = require('../vocabulary/words');

const PRODUCT_KINDS = ['style', 'qualifier', 'descriptor', 'region', 'country', 'place'];
const BYLINE_PATTERN = /^(?:by|par|por) /i;

// A spirit's brand is its first title, even with an article. Other makers also sign at the foot.
const COLLECTIONS_LED_BY_BRAND = ['Whisky', 'Spirits'];

// A lager is sold under its brand, so the text at its foot is a motto or a town.
const BRANDED_STYLE_PATTERN = /\b(?:lager|pils)/i;

// Text at the foot that is longer or less clear than this is a motto or misread small print.
const MAX_SIGNATURE_WORD_COUNT = 3;
const MIN_SIGNATURE_CONFIDENCE = 0.93;

/** A style with an unknown word before it, such as "Damson Stout", still describes the drink. */
function isDesignation(block) {
  const endsWithStyle = findSpanOfKind(block, ['style'])?.end === block.text.length;
  return block.role === 'designation' || (block.role === 'title' && endsWithStyle);
}

function isBareName({ text, confidence }) {
  return (
    confidence >= MIN_SIGNATURE_CONFIDENCE &&
    splitWords(text).length <= MAX_SIGNATURE_WORD_COUNT &&
    !hasListedWord(text, 'fillerWords')
  );
}

/** Returns whether `title` is the maker's name below both `mainTitle` and its designations. */
function isSignature(title, mainTitle, { blocks, collection }) {
  if (!isBareName(title)) return false;
  const designations = blocks.filter((block) => isDesignation(block) && block.top > mainTitle.top);
  if (designations.some(({ text }) => BRANDED_STYLE_PATTERN.test(text))) return false;
  const isAtFoot = designations.every(
    ({ top, prominence }) => top < title.top || prominence < title.prominence / 2,
  );
  if (!isAtFoot) return false;
  if (collection === 'Wine') return designations.length > 0 || !isAdjacent(mainTitle, title);

  // On cans, bags and boxes the designation is next to the product's name, and not the maker's.
  const hasDesignation = (block) => designations.some((other) => isAdjacent(block, other));
  return hasDesignation(mainTitle) && !hasDesignation(title);
}

/** A vineyard's name is printed directly under an appellation that is the largest text. */
function isVineyard(title, [largestBlock]) {
  return (
    largestBlock.role === 'designation' &&
    findSpanOfKind(largestBlock, ['region']) &&
    isDirectlyAbove(largestBlock, title)
  );
}

function isProductName(title, collection) {
  return (
    findSpanOfKind(title, PRODUCT_KINDS) ||
    hasListedWord(title.text, 'productWords') ||
    (/^the /i.test(title.text) && !COLLECTIONS_LED_BY_BRAND.includes(collection))
  );
}

/** Returns 1 if `title` reads as a person or a firm ("Tern Coffee"), -1 as a product, or else 0. */
function computeFirmScore(title, { blocks, collection }) {
  if (isProductName(title, collection)) return -1;
  const collectionWord = findSpanOfKind(title, ['collection']);
  if (collectionWord) return collectionWord.start > 0 ? 1 : -1;
  if (BYLINE_PATTERN.test(title.text) || hasListedWord(title.text, 'givenNames')) return 1;
  return isVineyard(title, blocks) ? -1 : 0;
}

/** Returns the title that the label's web address is named after, or undefined. */
function findSiteTitle({ titles, siteName }) {
  const siteKey = buildNameKey(siteName ?? '');
  return titles.find(({ unknownWords: [word] }) => word && siteKey.includes(buildNameKey(word)));
}

function selectTitleByLayout(label) {
  const candidates = label.titles.filter((title) => !findSpanOfKind(title, ['cuveePrefix']));
  const [mainTitle, ...otherTitles] = candidates;
  const secondTitle = otherTitles.find((title) => !isDesignation(title));
  if (!secondTitle) return mainTitle;

  const isBelow = secondTitle.top > mainTitle.top;
  if (isBelow && COLLECTIONS_LED_BY_BRAND.includes(label.collection)) return mainTitle;

  const scoreDifference = computeFirmScore(secondTitle, label) - computeFirmScore(mainTitle, label);
  if (scoreDifference !== 0) return scoreDifference > 0 ? secondTitle : mainTitle;
  return !isBelow || isSignature(secondTitle, mainTitle, label) ? secondTitle : mainTitle;
}

/** Returns the producer that the titles of `label` suggest as `{ text, brand, block }`, or null. */
function guessProducer(label) {
  const block = findSiteTitle(label) ?? selectTitleByLayout(label);
  if (!block) return null;
  const removeByline = (text) => text.replace(BYLINE_PATTERN, '');
  return { text: removeByline(removeDesignation(block)), brand: removeByline(block.text), block };
}

module.exports = { findSiteTitle, guessProducer };
