// Measures whether a text is worded like a name or like a description.
const { CONNECTORS, TASTING_WORDS } = require('../vocabulary');

const CASED_WORD_PATTERN = /[\p{Lu}\p{Ll}][\p{L}\p{M}'’]*/gu;
const LIST_SEPARATOR_PATTERN = /[,、،;+·•/]/g;
// The reader lowers the case of some capitals, so upper case is judged by the majority.
const MIN_UPPER_CASE_FRACTION = 0.7;
// These are upper case on every menu.
const STYLE_ACRONYM_PATTERN = /^(?:[A-Z]{1,3}PA|ESB)$/;
const MIN_SENTENCE_WORDS = 5;
const MAX_NAME_WORDS = 9;
const MAX_USUAL_NAME_LENGTH = 40;

const countMatches = (text, pattern) => text.match(pattern)?.length ?? 0;

const isCapitalized = (word) => /^(?:\p{Lu}|\p{L}['’]\p{Lu})/u.test(word);

/** Returns 'upper', 'title', 'sentence', 'lower', or 'none' for a script without case. */
function getLetterCase(text) {
  const words = text.match(CASED_WORD_PATTERN);
  if (!words) return 'none';
  const letterCount = countMatches(text, /[\p{Lu}\p{Ll}]/gu);
  const isUpperCase = countMatches(text, /\p{Lu}/gu) >= MIN_UPPER_CASE_FRACTION * letterCount;
  if (isUpperCase) return STYLE_ACRONYM_PATTERN.test(text) ? 'none' : 'upper';
  if (!isCapitalized(words[0])) return 'lower';
  const laterWords = words.slice(1).filter((word) => !CONNECTORS.hasPhrase(word));
  return laterWords.filter(isCapitalized).length >= laterWords.length / 2 ? 'title' : 'sentence';
}

/** Returns whether `text` is a sentence or a list of ingredients. */
function isProse(text) {
  const wordCount = countMatches(text, CASED_WORD_PATTERN);
  const separatorCount = countMatches(text, LIST_SEPARATOR_PATTERN);
  const isTooLong = wordCount > MAX_NAME_WORDS || text.length > 2 * MAX_USUAL_NAME_LENGTH;
  if (isTooLong || separatorCount >= 2) return true;

  const hasTastingWord = TASTING_WORDS.occursIn(text);
  const hints = [
    separatorCount > 0,
    text.length > MAX_USUAL_NAME_LENGTH,
    /\p{L}{3}[.!]$/u.test(text),
    hasTastingWord,
  ];
  if (hints.filter(Boolean).length >= 2) return true;
  if (!['sentence', 'lower'].includes(getLetterCase(text))) return false;
  return wordCount >= MIN_SENTENCE_WORDS || separatorCount > 0 || hasTastingWord;
}

/** Returns whether `text` stops in the middle of a phrase: "Blanc de", "Gin &", "lime,". */
function endsMidPhrase(text) {
  const lastWord = text.slice(text.lastIndexOf(' ') + 1);
  return /[,&+-]$/.test(text) || (/^\p{Ll}+$/u.test(lastWord) && CONNECTORS.hasPhrase(lastWord));
}

module.exports = { endsMidPhrase, getLetterCase, isProse };
