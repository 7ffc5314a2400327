// Measures whether a text is worded like a name or like a description.
const { CONNECTORS, FLAVORS, TASTING_WORDS, listUncoveredWords } = require('../vocabulary');

const CASED_WORD_PATTERN = /[\p{Lu}\p{Ll}][\p{L}\p{M}'’]*/gu;
// "2022er", "20th" and "12yo" are no lower-case words.
const NUMBER_SUFFIX_PATTERN = /(?<=\d)[a-z]{2}\b/g;
const LIST_SEPARATOR_PATTERN = /[,、،;+·•/]/g;
// The reader lowers the case of some capitals, so upper case is judged by the majority.
const MIN_UPPER_CASE_FRACTION = 0.7;
// These are upper case on every menu.
const STYLE_ACRONYM_PATTERN = /^(?:[A-Z]{1,3}PA|ESB)$/;
const MIN_SENTENCE_WORDS = 5;
const MAX_NAME_WORDS = 9;
const MAX_USUAL_NAME_LENGTH = 40;

const splitAt = (text, index) => [text.slice(0, index), text.slice(index)];

const countMatches = (text, pattern) => text.match(pattern)?.length ?? 0;

const isCapitalized = (word) => /^(?:\p{Lu}|\p{L}['’]\p{Lu})/u.test(word);

/** Returns 'upper', 'title', 'sentence', 'lower', or 'none' for a script without case. */
function getLetterCase(text) {
  const words = text.replace(NUMBER_SUFFIX_PATTERN, '').match(CASED_WORD_PATTERN);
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

/** Returns whether `text` names nothing but a flavour, as "Salted Caramel" does. */
function isFlavor(text) {
  const flavors = FLAVORS.findPhrases(text);
  const spans = [...flavors, ...CONNECTORS.findPhrases(text)];
  return flavors.length > 0 && listUncoveredWords(text, spans).length === 0;
}

module.exports = { endsMidPhrase, getLetterCase, isFlavor, isProse, splitAt };
