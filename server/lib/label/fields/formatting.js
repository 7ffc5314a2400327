// Turns text as it was printed and read into text as a person would type it.
const { MAX_NAME_LENGTH } = require('@aftersip/common/limits');
const { buildNameKey } = require('@aftersip/common/text');
const { abbreviations, acronyms } = require('../data/words.json');
const { isSameReading } = require('../vocabulary/misreadings');
const { findSpans, getAdjacentLetters, replaceSpans } = require('../vocabulary/spans');
const { hasListedWord, isParticle, splitWords } = require('../vocabulary/words');

const LETTER_RUN_PATTERN = /[\p{L}\p{M}]+/gu;
const CONSONANTS_PATTERN = /^[B-DF-HJ-NP-TV-XZ]{2,4}$/;
const EDGE_PUNCTUATION_PATTERN = /^[^\p{L}\p{N}]+|[^\p{L}\p{M}\p{N})!]+$/gu;
const AMPERSAND_PATTERN = /(?<=\p{L}{2}) ?& ?(?=\p{L})/gu;
const LOST_SPACE_PATTERN = /(?<=\p{Ll}{3})(?=\p{Lu}\p{Ll})/gu;

/** Restores the accents, spaces and misread letters of the known terms in `text`. */
function restoreSpelling(text) {
  return replaceSpans(text, findSpans(text), ({ name, start, end, isExact }) => {
    const printedText = text.slice(start, end);
    const [lettersBefore, lettersAfter] = getAdjacentLetters(text, { start, end });
    const isPartOfWord = [lettersBefore, lettersAfter].some(
      (letters) => /^\p{L}{1,2}$/u.test(letters) && !(letters.length === 2 && isParticle(letters)),
    );
    if (isPartOfWord) return printedText;
    const [printedKey, key] = [printedText, name].map(buildNameKey);
    const isSameWord = printedKey === key || (!isExact && isSameReading(printedKey, key));
    const spelling = isSameWord ? name : printedText;
    return `${lettersBefore && ' '}${spelling}${lettersAfter && ' '}`;
  });
}

/** An article is in lower case only after a preposition: "Clos La Tour", "Clos de la Tour". */
function isInnerParticle(word, offset, text) {
  if (offset === 0 || offset + word.length === text.length) return false;
  const previousWord = splitWords(text.slice(0, offset)).at(-1) ?? '';
  return hasListedWord(hasListedWord(word, 'articles') ? previousWord : word, 'connectors');
}

function capitalizeWord(word, offset, text) {
  const lowercaseWord = word.toLowerCase();
  const isMixedCase = word !== lowercaseWord && word !== word.toUpperCase();
  const isAcronym =
    acronyms.includes(word) ||
    (CONSONANTS_PATTERN.test(word) && !abbreviations.includes(lowercaseWord));
  if (isMixedCase || isAcronym) return word;

  const isWordEnding = word.length <= 2 && /(?:\p{L}['’]|\d)$/u.test(text.slice(0, offset));
  if (isWordEnding || isInnerParticle(word, offset, text)) return lowercaseWord;
  return lowercaseWord.replace(/^\p{L}|(?<=^mc)\p{L}/gu, (letter) => letter.toUpperCase());
}

function trimPunctuation(text) {
  return text.replace(EDGE_PUNCTUATION_PATTERN, '');
}

/** Returns `text` as a field's value: "CHATEAU DE L'ETANG," becomes "Château de l'Etang". */
function formatName(text) {
  const spacedText = text.replace(LOST_SPACE_PATTERN, ' ').replace(AMPERSAND_PATTERN, ' & ');
  const name = trimPunctuation(restoreSpelling(spacedText)).replace(
    LETTER_RUN_PATTERN,
    capitalizeWord,
  );
  return trimPunctuation(name.slice(0, MAX_NAME_LENGTH));
}

module.exports = { formatName, trimPunctuation };
