// Splits text into the folded words that term matching compares.
const { foldText } = require('@aftersip/common/text');

// A change of case or a digit also ends a token, because OCR loses spaces: "HouseMerlot175ml".
const TOKEN_PATTERN = /\p{Lu}?[\p{Ll}\p{M}]+|(?:\p{Lu}\p{M}*(?!\p{Ll}))+|\p{L}+|\p{N}+|&/gu;

// Punctuation between the fields or list items of a line. No term spans it.
const BOUNDARY_PATTERN = /[,;|•·()\n]/;
const CANONICAL_WORDS = new Map([
  ['&', 'and'],
  ['saint', 'st'],
]);

/**
 * Returns `[{ key, start, end, startsWord, startsPhrase }]`. `start` and `end` are offsets into
 * `text`; `startsWord` is false for a token that touches the previous one.
 */
function splitTokens(text) {
  const tokens = [];
  for (const match of text.matchAll(TOKEN_PATTERN)) {
    const previous = tokens.at(-1);
    const gap = text.slice(previous?.end ?? 0, match.index);
    const word = foldText(match[0]);
    tokens.push({
      key: CANONICAL_WORDS.get(word) ?? word,
      start: match.index,
      end: match.index + match[0].length,
      startsWord: !previous || gap !== '',
      startsPhrase: !previous || BOUNDARY_PATTERN.test(gap),
    });
  }
  return tokens;
}

/** Returns the lookup key of `tokens`, which ignores where the spaces are. */
function joinTokenKeys(tokens) {
  return tokens.map((token) => token.key).join('');
}

module.exports = { joinTokenKeys, splitTokens };
