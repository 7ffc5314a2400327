// The word lists in data/, indexed for lookup regardless of case, accents and spaces.
const { buildNameKey } = require('@aftersip/common/text');

const knowledge = require('../knowledge');
const foodPhrases = require('./data/foods.json');
const wordLists = require('./data/words.json');
const { memoizeByText } = require('./memoize');

// In these scripts a word can start at any character, so each character is a token.
const UNSPACED_CHARACTER = String.raw`[\p{sc=Han}\p{sc=Hira}\p{sc=Kana}ー\p{sc=Hang}\p{sc=Thai}]`;
const WORD_PATTERN = new RegExp(
  String.raw`${UNSPACED_CHARACTER}|(?:(?!${UNSPACED_CHARACTER})[\p{L}\p{M}])+`,
  'gu',
);
const MAX_PHRASE_WORDS = 6;
const MIN_STEM_LENGTH = 4;
const MIN_SUFFIX_LENGTH = 5;

/** Returns the words of `text` as `{ key, start, end }`. Digits and punctuation are skipped. */
const splitWords = memoizeByText((text) =>
  Array.from(text.matchAll(WORD_PATTERN), ({ 0: word, index }) => ({
    key: buildNameKey(word),
    start: index,
    end: index + word.length,
  })),
);

const findTerms = memoizeByText(knowledge.findTerms);

/** Returns the lookup keys of a data file's `{ language: 'phrase, phrase' }` record. */
function listPhraseKeys(phrasesByLanguage) {
  return Object.values(phrasesByLanguage).flatMap((list) => list.split(',').map(buildNameKey));
}

/** Returns the words of `text` that lie outside all of `spans`. */
function listUncoveredWords(text, spans) {
  return splitWords(text).filter(
    (word) => !spans.some(({ start, end }) => start <= word.start && word.end <= end),
  );
}

function createVocabulary(phraseKeys) {
  const keys = new Set(phraseKeys);

  /** Returns `{ key, start, end }` of every phrase in `text`, in order of `start`. */
  function findPhrases(text) {
    const words = splitWords(text);
    const phrases = [];
    words.forEach(({ start }, index) => {
      let key = '';
      for (const word of words.slice(index, index + MAX_PHRASE_WORDS)) {
        key += word.key;
        if (keys.has(key)) phrases.push({ key, start, end: word.end });
      }
    });
    return phrases;
  }

  /** Returns the words of `text` that end with a phrase, as "Käsekuchen" ends with "Kuchen". */
  function findCompounds(text) {
    return splitWords(text).filter(({ key }) => {
      for (let start = MIN_STEM_LENGTH; start <= key.length - MIN_SUFFIX_LENGTH; start += 1) {
        if (keys.has(key.slice(start))) return true;
      }
      return false;
    });
  }

  return {
    keys,
    findCompounds,
    findPhrases,
    hasPhrase: (phrase) => keys.has(buildNameKey(phrase)),
    occursIn: (text) => findPhrases(text).length > 0,
  };
}

const addPluralKeys = (keys) => keys.flatMap((key) => [key, `${key}s`]);

module.exports = {
  COMPANIES: createVocabulary(listPhraseKeys(wordLists.companies)),
  CONNECTORS: createVocabulary(listPhraseKeys(wordLists.connectors)),
  COOKING_PREPOSITIONS: createVocabulary(listPhraseKeys(wordLists.cookingPrepositions)),
  DESSERTS_IN_DRINK_NAMES: createVocabulary(
    addPluralKeys(listPhraseKeys(wordLists.dessertsInDrinkNames)),
  ),
  EXTRAS: createVocabulary(addPluralKeys(listPhraseKeys(wordLists.extras))),
  FLAVORS: createVocabulary(addPluralKeys(listPhraseKeys(wordLists.flavors))),
  FOODS: createVocabulary(addPluralKeys(listPhraseKeys(foodPhrases))),
  NOTICES: createVocabulary(addPluralKeys(listPhraseKeys(wordLists.notices))),
  PAGE_LINKS: createVocabulary(listPhraseKeys(wordLists.pageLinks)),
  SERIES_LABELS: createVocabulary(listPhraseKeys(wordLists.seriesLabels)),
  SERVINGS: createVocabulary(listPhraseKeys(wordLists.servings)),
  SIZE_SUFFIXES: createVocabulary(listPhraseKeys(wordLists.sizeSuffixes)),
  STYLE_QUALIFIERS: createVocabulary(listPhraseKeys(wordLists.styleQualifiers)),
  SWEETNESS_LEVELS: createVocabulary(listPhraseKeys(wordLists.sweetnessLevels)),
  TASTING_WORDS: createVocabulary(listPhraseKeys(wordLists.tastingWords)),
  VARIANTS: createVocabulary(listPhraseKeys(wordLists.variants)),
  WINE_COLORS: createVocabulary(listPhraseKeys(wordLists.wineColors)),
  createVocabulary,
  findTerms,
  listPhraseKeys,
  listUncoveredWords,
  splitWords,
};
