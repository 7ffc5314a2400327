// Scans text for known spellings: longest match first, left to right, in linear time.
const ambiguousSpellings = require('./data/ambiguousSpellings.json');
const everydayWords = require('./data/everydayWords.json');
const { createSpellingIndex } = require('./spellingIndex');
const { joinTokenKeys, splitTokens } = require('./tokens');

const MAX_SPAN_TOKENS = 7;
const MAX_KEY_LENGTH = 36;

// Short keys arise by chance across words ("a le") and inside them ("important").
const MIN_SPLIT_KEY_LENGTH = 7;
const MIN_EMBEDDED_KEY_LENGTH = 5;
const MIN_DISTINCTIVE_KEY_LENGTH = 7;
const MIN_JOINED_WORD_LENGTH = 4;

const AMBIGUOUS_KEYS = new Set(ambiguousSpellings.map((text) => joinTokenKeys(splitTokens(text))));
const EVERYDAY_WORDS = new Set(everydayWords);

/** Returns the runs of tokens that start at `startIndex` and could be one term, longest first. */
function listSpans(tokens, startIndex) {
  const spans = [];
  const spanTokens = [];
  for (const token of tokens.slice(startIndex, startIndex + MAX_SPAN_TOKENS)) {
    if (spanTokens.length > 0 && token.startsPhrase) break;
    spanTokens.push(token);
    const key = joinTokenKeys(spanTokens);
    if (key.length > MAX_KEY_LENGTH) break;
    spans.unshift({ key, tokens: [...spanTokens] });
  }
  return spans;
}

function hasExtraSpaces(span, spelling) {
  const spaceCount = span.tokens.slice(1).filter((token) => token.startsWord).length;
  return spaceCount >= spelling.words.length;
}

function findExactSpelling(index, span) {
  const spelling = index.findExact(span.key) ?? findSingularSpelling(index, span);
  if (!spelling || !hasExtraSpaces(span, spelling)) return spelling;
  const isInitialism = span.tokens.every((token) => token.key.length === 1);
  return isInitialism || spelling.key.length >= MIN_SPLIT_KEY_LENGTH ? spelling : undefined;
}

function findSingularSpelling(index, span) {
  const lastWord = span.tokens.at(-1).key;
  const isPlural = lastWord.length > 1 && lastWord.endsWith('s') && !EVERYDAY_WORDS.has(lastWord);
  return isPlural ? index.findExact(span.key.slice(0, -1)) : undefined;
}

function isPlausibleMisreading(span, spelling) {
  if (AMBIGUOUS_KEYS.has(spelling.key) || hasExtraSpaces(span, spelling)) return false;
  const hasSurplusToken = [span.tokens.slice(1), span.tokens.slice(0, -1)].some(
    (tokens) => joinTokenKeys(tokens) === spelling.key,
  );
  const hasEverydayWord = span.tokens.some(
    ({ key }) => EVERYDAY_WORDS.has(key) && !spelling.words.includes(key),
  );
  return !hasSurplusToken && !hasEverydayWord;
}

function createMatch(spelling, start, end, isExact) {
  const isAmbiguous = AMBIGUOUS_KEYS.has(spelling.key);
  return { entry: spelling.entry, start, end, isExact, isAmbiguous };
}

function matchLongestSpan(index, spans) {
  for (const span of spans) {
    const exactSpelling = findExactSpelling(index, span);
    const spelling =
      exactSpelling ??
      index.findSimilar(span.key).find((candidate) => isPlausibleMisreading(span, candidate));
    if (!spelling) continue;
    const isExact = Boolean(exactSpelling);
    return createMatch(spelling, span.tokens[0].start, span.tokens.at(-1).end, isExact);
  }
  return null;
}

/** A short key counts only as a style at one end of `tokenKey`, beside a word: "ICEDLATTE". */
function isPlausibleEmbedding(tokenKey, offset, { key, entry }) {
  if (key.length >= MIN_DISTINCTIVE_KEY_LENGTH) return true;
  const isAtEdge = offset === 0 || offset + key.length === tokenKey.length;
  const hasJoinedWord = tokenKey.length - key.length >= MIN_JOINED_WORD_LENGTH;
  return entry.kind === 'style' && isAtEdge && hasJoinedWord;
}

function findEmbeddedSpelling(index, tokenKey, offset) {
  const maxLength = Math.min(MAX_KEY_LENGTH, tokenKey.length - offset);
  for (let length = maxLength; length >= MIN_EMBEDDED_KEY_LENGTH; length -= 1) {
    const spelling = index.findExact(tokenKey.slice(offset, offset + length));
    if (!spelling || AMBIGUOUS_KEYS.has(spelling.key)) continue;
    if (isPlausibleEmbedding(tokenKey, offset, spelling)) return spelling;
  }
  return null;
}

/** Finds the terms inside a token whose spaces were lost, such as "HOUSEPINOTNOIR". */
function matchInsideToken(index, token) {
  if (EVERYDAY_WORDS.has(token.key)) return [];
  const matches = [];
  let offset = 0;
  while (offset + MIN_EMBEDDED_KEY_LENGTH <= token.end - token.start) {
    const spelling = findEmbeddedSpelling(index, token.key, offset);
    if (spelling) {
      // Folding can lengthen a token (ß becomes ss), so `end` is clamped to the token.
      const end = Math.min(token.start + offset + spelling.key.length, token.end);
      matches.push(createMatch(spelling, token.start + offset, end, false));
    }
    offset += spelling?.key.length ?? 1;
  }
  return matches;
}

/**
 * Returns a function from text to `[{ entry, start, end, isExact, isAmbiguous }]`.
 * `getSpellings(entry)` lists the texts that stand for an entry.
 */
function createMatcher(entries, getSpellings) {
  const index = createSpellingIndex(
    entries.flatMap((entry) => getSpellings(entry).map((text) => ({ text, entry }))),
  );

  return function findMatches(text) {
    const tokens = splitTokens(text);
    const matches = [];
    tokens.forEach((token, tokenIndex) => {
      if (token.start < (matches.at(-1)?.end ?? 0)) return;
      const match = matchLongestSpan(index, listSpans(tokens, tokenIndex));
      matches.push(...(match ? [match] : matchInsideToken(index, token)));
    });
    return matches;
  };
}

module.exports = { createMatcher };
