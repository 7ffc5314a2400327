// Looks up one key among known spellings, exactly or through a small misreading.
const { distance } = require('fastest-levenshtein');

const { joinTokenKeys, splitTokens } = require('./tokens');

const MIN_LOOKALIKE_LENGTH = 3;
const MIN_LOOSE_LOOKALIKE_LENGTH = 6;
const MIN_ONE_EDIT_LENGTH = 8;
const MIN_TWO_EDIT_LENGTH = 14;

// One edit leaves the prefix or the suffix intact, so only spellings that share one are compared.
const AFFIX_LENGTH = 4;

/** Returns a key that is equal for words that OCR confuses. Long words tolerate more. */
function mergeLookalikes(key) {
  const merged = key.replace(/[i1]/g, 'l').replaceAll('0', 'o').replaceAll('5', 's');
  if (key.length < MIN_LOOSE_LOOKALIKE_LENGTH) return merged;
  return merged
    .replaceAll('rn', 'm')
    .replaceAll('vv', 'w')
    .replaceAll('c', 'e')
    .replaceAll('q', 'g')
    .replace(/[vy]/g, 'u');
}

function getAffixes(key) {
  return [`${key.slice(0, AFFIX_LENGTH)}-`, `-${key.slice(-AFFIX_LENGTH)}`];
}

function isWithinEditLimit(key, spellingKey) {
  const editLimit = spellingKey.length >= MIN_TWO_EDIT_LENGTH ? 2 : 1;
  return (
    Math.abs(key.length - spellingKey.length) <= editLimit &&
    distance(key, spellingKey) <= editLimit
  );
}

/** Indexes `[{ text, entry }]`. Lookups return spellings as `{ key, words, entry }`. */
function createSpellingIndex(sources) {
  const byKey = new Map();
  const byLookalikeKey = new Map();
  const byAffix = new Map();

  for (const { text, entry } of sources) {
    const tokens = splitTokens(text);
    const key = joinTokenKeys(tokens);
    const spelling = { key, words: tokens.map((token) => token.key), entry };
    byKey.set(key, spelling);
    if (key.length >= MIN_LOOKALIKE_LENGTH) byLookalikeKey.set(mergeLookalikes(key), spelling);
    if (key.length < MIN_ONE_EDIT_LENGTH) continue;
    for (const affix of getAffixes(key)) {
      if (!byAffix.has(affix)) byAffix.set(affix, []);
      byAffix.get(affix).push(spelling);
    }
  }

  function findExact(key) {
    return byKey.get(key);
  }

  /** Returns the spellings that `key` may be a misreading of, closest first. */
  function findSimilar(key) {
    const lookalike = byLookalikeKey.get(mergeLookalikes(key));
    if (lookalike) return [lookalike];
    return getAffixes(key)
      .flatMap((affix) =>
        (byAffix.get(affix) ?? []).filter((spelling) => isWithinEditLimit(key, spelling.key)),
      )
      .sort((left, right) => distance(key, left.key) - distance(key, right.key));
  }

  return { findExact, findSimilar };
}

module.exports = { createSpellingIndex };
