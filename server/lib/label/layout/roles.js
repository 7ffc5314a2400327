// Decides what part a piece of text plays on a label.
const { buildNameKey } = require('@aftersip/common/text');
const { findSpanOfKind, findSpans, replaceSpans } = require('../vocabulary/spans');
const { isDistinctiveWord, isParticle, splitWords } = require('../vocabulary/words');

const LEGAL_KINDS = [
  'alcoholNotice',
  'appellation',
  'boilerplate',
  'credit',
  'importer',
  'legalForm',
];
const PREFIX_KINDS = ['estatePrefix', 'producerPrefix', 'cuveePrefix'];
const DESIGNATION_KINDS = [
  'style',
  'region',
  'country',
  'collection',
  'descriptor',
  'qualifier',
  'roast',
];
const NAMING_ROLES = ['title', 'designation'];

const MIN_BORROWED_NAME_PROMINENCE = 0.7;
const MAX_TITLE_WORD_COUNT = 5;
const MIN_PROSE_WORD_COUNT = 3;
const LIST_OR_ADDRESS_PATTERN = /\p{L} ?[,，;:•·|] ?\p{L}|([/+]| - ).+\1|@|\d{5}/iu;
const SERIAL_OR_COUNT_PATTERN =
  /^(?:barrel|batch|bottle|cask|lote?)\W{0,3}\d|^\d+ ?(?:bottles|months|mois|mes[ei]s?|points|pts|sachets|servings)\b/i;
const SENTENCE_START_PATTERN = /^(?:our|your|we|this|it's|made|enjoy|with|from|for|and|an?) /i;
const SENTENCE_END_PATTERN = /^\p{Ll}.*[.,]$/u;
const NUMBERED_NAME_PATTERN = /^(?:old )?(?:n[o°º]\.?|bin|cuv[eé]e) ?\d{1,3}$/i;

/** "The Queen of Beers" speaks of the collection; "Harbour Coffee" is a name. */
function isSlogan({ text, spans }) {
  const hasCollectionWord = spans.some(
    ({ kind, isAmbiguous }) => kind === 'collection' && !isAmbiguous,
  );
  return hasCollectionWord && splitWords(text).some(isParticle);
}

function isProse(block) {
  const words = splitWords(block.text);
  const contentWords = words.filter((word) => !isParticle(word));
  const lowercaseWordCount = contentWords.filter((word) => /^\p{Ll}{3}/u.test(word)).length;
  return (
    block.isSmallPrint ||
    contentWords.length > MAX_TITLE_WORD_COUNT ||
    (words.length >= MIN_PROSE_WORD_COUNT && lowercaseWordCount > contentWords.length / 2) ||
    LIST_OR_ADDRESS_PATTERN.test(block.text) ||
    SERIAL_OR_COUNT_PATTERN.test(block.text) ||
    SENTENCE_START_PATTERN.test(block.text) ||
    SENTENCE_END_PATTERN.test(block.text) ||
    isSlogan(block)
  );
}

/** A marker turns even known terms into a name: "Château Pomerol", "Islay Brewing Co". */
function hasMarkedName(block) {
  const prefix = findSpanOfKind(block, PREFIX_KINDS);
  const suffix = findSpanOfKind(block, ['producerSuffix']);
  if (!prefix && !suffix) return false;
  return splitWords(block.text.slice(prefix?.end, suffix?.start)).some(isDistinctiveWord);
}

/** The largest text is a name even if it has a comma or a word of boilerplate: "Brewed Awake". */
function isHeadline({ text, spans, prominence = 0 }) {
  const hasLegalPhrase = spans.some(
    ({ kind, name, isExact }) =>
      LEGAL_KINDS.includes(kind) && (kind !== 'boilerplate' || name.includes(' ') || !isExact),
  );
  return prominence === 1 && splitWords(text).length <= MAX_TITLE_WORD_COUNT && !hasLegalPhrase;
}

function selectRole(block) {
  const hasName = block.unknownWords.length > 0 || hasMarkedName(block);
  if (hasName && isHeadline(block)) return 'title';
  if (findSpanOfKind(block, LEGAL_KINDS)) return 'legal';
  if (findSpanOfKind(block, ['description'])) return 'prose';
  if (hasName && isProse(block)) return 'prose';
  if (hasName || findSpanOfKind(block, ['producer'])) return 'title';
  if (NUMBERED_NAME_PATTERN.test(block.text)) return 'title';
  if (findSpanOfKind(block, PREFIX_KINDS)) return 'prefix';
  if (findSpanOfKind(block, ['producerSuffix'])) return 'suffix';
  return findSpanOfKind(block, DESIGNATION_KINDS) ? 'designation' : 'filler';
}

/** In large text, a place or another collection's term is only a name: a lager called "Paloma". */
function isBorrowedName(span, { prominence }, collection) {
  if (collection === null || prominence < MIN_BORROWED_NAME_PROMINENCE) return false;
  if (span.kind === 'place') return true;
  const isBorrowable = ['style', 'region'].includes(span.kind) || !span.isExact;
  return isBorrowable && span.collection !== null && span.collection !== collection;
}

/**
 * Returns `line` as a block, with `key`, `spans`, `unknownWords` and a `role`: title (a proper
 * name), designation ("Rioja Reserva"), prefix ("Domaine de"), suffix ("Brewing Co"), legal, prose
 * or filler. `collection` is given on the second pass, when `line` also has its `prominence`.
 */
function classifyLine(line, collection = null) {
  const spans = findSpans(line.text, collection).filter(
    (span) => !isBorrowedName(span, line, collection),
  );
  const unknownWords = splitWords(replaceSpans(line.text, spans, () => ' ')).filter(
    isDistinctiveWord,
  );
  const block = { ...line, key: buildNameKey(line.text), spans, unknownWords };
  return { ...block, role: selectRole(block) };
}

module.exports = { DESIGNATION_KINDS, LEGAL_KINDS, NAMING_ROLES, PREFIX_KINDS, classifyLine };
