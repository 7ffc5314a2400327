// Holds every catalogue in step with English, and English in step with the source.
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { FLAVOR_TRAITS, REASON_VALUES } from '@aftersip/common/reasons';
import { CATALOG_LOADERS } from '@aftersip/mobile/src/i18n/catalogs';
import LANGUAGE_NAMES from '@aftersip/mobile/src/i18n/languageNames.json';

const SOURCE_DIRECTORY = path.join(__dirname, '../../mobile/src');
const PLURAL_SUFFIX = /_(zero|one|two|few|many|other)$/;
// Shorter texts, such as "Aftersip Premium", can be the same in many languages.
const MIN_TRANSLATED_WORD_COUNT = 3;

function flattenCatalog(node, prefix = '') {
  return Object.entries(node).flatMap(([name, value]) =>
    typeof value === 'string'
      ? [[prefix + name, value]]
      : flattenCatalog(value, `${prefix}${name}.`),
  );
}

function readCatalog(language) {
  const filePath = path.join(SOURCE_DIRECTORY, `i18n/locales/${language}.json`);
  return new Map(flattenCatalog(JSON.parse(readFileSync(filePath, 'utf8'))));
}

const listPlaceholders = (text) => [...new Set(text.match(/{{.*?}}/g))].sort();
const english = readCatalog('en');
const getEnglishText = (key) => english.get(key.replace(PLURAL_SUFFIX, '_other'));

describe.each(Object.keys(LANGUAGE_NAMES))('the catalogue [%s]', (language) => {
  const pluralRules = new Intl.PluralRules(language);

  test("has the keys of English, with the language's own plural forms", () => {
    const { pluralCategories } = pluralRules.resolvedOptions();
    const expectedKeys = [...english.keys()].flatMap((key) =>
      pluralCategories.map((category) => key.replace(PLURAL_SUFFIX, `_${category}`)),
    );
    expect([...readCatalog(language).keys()].sort()).toEqual([...new Set(expectedKeys)].sort());
  });

  test('has the placeholders of English', () => {
    const categories = Array.from({ length: 200 }, (_, count) => pluralRules.select(count));
    for (const [key, text] of readCatalog(language)) {
      // A form that stands for exactly one number, such as the Arabic dual, may spell it out.
      const isSingleCount =
        categories.filter((category) => key.endsWith(`_${category}`)).length === 1;
      const placeholders = listPlaceholders(isSingleCount ? `${text}{{count, number}}` : text);
      expect({ key, placeholders }).toEqual({
        key,
        placeholders: listPlaceholders(getEnglishText(key)),
      });
    }
  });

  test('has no blank or untranslated text', () => {
    const countWords = (text) => text.replace(/{{.*?}}/g, '').match(/\p{L}+/gu)?.length;
    const isUntranslated = (key, text) =>
      language !== 'en' &&
      text === english.get(key) &&
      countWords(text) >= MIN_TRANSLATED_WORD_COUNT;
    expect(
      [...readCatalog(language)].filter(
        ([key, text]) => text.trim() === '' || isUntranslated(key, text),
      ),
    ).toEqual([]);
  });
});

test('each of the 32 languages has a loader for its own catalogue', () => {
  const loadedCatalogs = Object.values(CATALOG_LOADERS).map((loadCatalog) =>
    flattenCatalog(loadCatalog()),
  );
  expect(loadedCatalogs).toHaveLength(32);
  expect(loadedCatalogs).toEqual(
    Object.keys(LANGUAGE_NAMES).map((language) => [...readCatalog(language)]),
  );
});

describe('the source', () => {
  const source = readdirSync(SOURCE_DIRECTORY, { recursive: true })
    .filter((fileName) => fileName.endsWith('.js'))
    .map((fileName) => readFileSync(path.join(SOURCE_DIRECTORY, fileName), 'utf8'))
    .join('\n');
  const keys = [...english.keys()].map((key) => key.replace(PLURAL_SUFFIX, ''));
  const sectionPattern = [...new Set(keys.map((key) => key.split('.')[0]))].join('|');
  // A key in quotes, or a template such as `periods.${period}`, which stands for several.
  const keyPatterns = [
    ...source.matchAll(new RegExp(`['\`]((?:${sectionPattern})\\.[^'\`]+)['\`]`, 'g')),
  ].map(
    ([, reference]) =>
      new RegExp(`^${reference.replace(/\$\{.*?\}/g, '\\w+').replaceAll('.', '\\.')}$`),
  );

  test('uses every key', () => {
    // The permission prompts are used by the Expo configuration.
    const appKeys = keys.filter((key) => !key.startsWith('permissions.'));
    expect(appKeys.filter((key) => !keyPatterns.some((pattern) => pattern.test(key)))).toEqual([]);
  });

  test('uses no missing key', () => {
    expect(keyPatterns.filter((pattern) => !keys.some((key) => pattern.test(key)))).toEqual([]);
  });
});

test.each(Object.entries(REASON_VALUES))(
  'the reason %s is worded with its values',
  (code, valueNames) => {
    const names = listPlaceholders(english.get(`reasons.${code}`)).map(
      (placeholder) => placeholder.match(/\w+/)[0],
    );
    expect(names).toEqual([...valueNames].sort());
  },
);

test('every flavour trait has a word', () => {
  expect(FLAVOR_TRAITS.filter((trait) => !english.has(`traits.${trait}`))).toEqual([]);
});
