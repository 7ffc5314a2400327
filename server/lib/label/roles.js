// Decides what part a piece of text plays on a label.
const { buildNameKey } = require('@aftersip/common/text');
const { isMisreadBoilerplate } = require('./misreadings');
const { findSpanOfKind, findSpans, replaceSpans } = require('./spans');
const { isDistinctiveWord, isParticle, splitWords } = require('./words');

const LEGAL_KINDS = ['boilerplate', 'credit', 'importer', 'legalForm'];
const PREFIX_KINDS = ['estatePrefix', 'producerPrefix', 'cuveePrefix'];
const DESIGNATION_KINDS = ['style', 'region', 'collection', 'descriptor', 'qualifier', 'roast'];

const MAX_TITLE_WORD_COUNT = 5;
const MIN_PROSE_WORD_COUNT = 3;
const LIST_OR_ADDRESS_PATTERN = /\p{L} ?[,，;:•·|] ?\p{L}|\.com\b|@|\d{5}/iu;

function isProse(text) {
  const words = splitWords(text);
  const contentWords = words.filter((word) => !isParticle(word));
  const hasLowercaseWord = contentWords.some((word) => /^\p{Ll}{3}/u.test(word));
  return (
    contentWords.length > MAX_TITLE_WORD_COUNT ||
    (words.length >= MIN_PROSE_WORD_COUNT && hasLowercaseWord) ||
    LIST_OR_ADDRESS_PATTERN.test(text)
  );
}

/** A marker turns even known terms into a name: "Château Pomerol", "Islay Brewing Co". */
function hasMarkedName(block) {
  const prefix = findSpanOfKind(block, PREFIX_KINDS);
  const suffix = findSpanOfKind(block, ['producerSuffix']);
  if (!prefix && !suffix) return false;
  return splitWords(block.text.slice(prefix?.end, suffix?.start)).some(isDistinctiveWord);
}

function selectRole(block) {
  const hasName = block.unknownWords.length > 0 || hasMarkedName(block);
  if (findSpanOfKind(block, LEGAL_KINDS)) return 'legal';
  if (hasName && isMisreadBoilerplate(block.key)) return 'legal';
  if (hasName && isProse(block.text)) return 'prose';
  if (hasName || findSpanOfKind(block, ['producer'])) return 'title';
  if (findSpanOfKind(block, PREFIX_KINDS)) return 'prefix';
  if (findSpanOfKind(block, ['producerSuffix'])) return 'suffix';
  return findSpanOfKind(block, DESIGNATION_KINDS) ? 'designation' : 'filler';
}

/**
 * Returns `line` as a block, with `key`, `spans`, `unknownWords` and a `role`: title (a proper
 * name), designation ("Rioja Reserva"), prefix ("Domaine de"), suffix ("Brewing Co"), legal, prose
 * or filler.
 */
function classifyLine(line, collection = null) {
  const spans = findSpans(line.text, collection);
  const unknownWords = splitWords(replaceSpans(line.text, spans, () => ' ')).filter(
    isDistinctiveWord,
  );
  const block = { ...line, key: buildNameKey(line.text), spans, unknownWords };
  return { ...block, role: selectRole(block) };
}

module.exports = { DESIGNATION_KINDS, classifyLine };
