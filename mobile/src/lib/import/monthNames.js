// Recognises month names, which Intl supplies for each language.
import { foldText } from '@aftersip/common/text';

export const MONTHS_PER_YEAR = 12;

// Slavic languages and Finnish inflect a month name that follows a day.
const FORMAT_OPTIONS = ['long', 'short'].flatMap((month) => [
  { month },
  { month, day: 'numeric', year: 'numeric' },
]);
const MIN_PREFIX_LENGTH = 3;
// A Thai abbreviation contains dots.
const TOKEN_PATTERN = /\d+|[\p{L}\p{M}]+(?:\.[\p{L}\p{M}]+)*/gu;

export const isWord = (token) => !/^\d/.test(token);

/** Returns the numbers and words of a date. */
export function splitDateTokens(text) {
  return text.match(TOKEN_PATTERN) ?? [];
}

// Returns an array of words per month. Hermes has no formatToParts on iOS.
function listWordsByMonth(languageTag, options) {
  const format = new Intl.DateTimeFormat(languageTag, {
    ...options,
    calendar: 'gregory',
    timeZone: 'UTC',
  });
  return Array.from({ length: MONTHS_PER_YEAR }, (_, monthIndex) =>
    splitDateTokens(foldText(format.format(Date.UTC(2000, monthIndex)))).filter(isWord),
  );
}

/**
 * Covers English and `languageTags`. A literal is a word of a date format that is the same in every
 * month, such as "de". `findMonthNumber` returns 0 for an unknown or ambiguous word.
 */
export function createMonthLookup(languageTags) {
  const literals = new Set();
  const monthNames = [];
  for (const languageTag of new Set(['en', ...languageTags])) {
    for (const options of FORMAT_OPTIONS) {
      const wordsByMonth = listWordsByMonth(languageTag, options);
      for (const word of wordsByMonth.flat()) {
        const hasWord = (words) => words.includes(word);
        if (wordsByMonth.every(hasWord)) literals.add(word);
        else monthNames.push({ name: word, monthNumber: wordsByMonth.findIndex(hasWord) + 1 });
      }
    }
  }

  // An exact name comes first, because the Czech name of June is a prefix of that of July.
  function listMatches(word) {
    const exactMatches = monthNames.filter(({ name }) => name === word);
    if (exactMatches.length > 0 || word.length < MIN_PREFIX_LENGTH) return exactMatches;
    return monthNames.filter(({ name }) => name.startsWith(word));
  }

  function findMonthNumber(word) {
    const monthNumbers = listMatches(foldText(word)).map(({ monthNumber }) => monthNumber);
    return new Set(monthNumbers).size === 1 ? monthNumbers[0] : 0;
  }

  return { findMonthNumber, isLiteral: (word) => literals.has(foldText(word)) };
}
