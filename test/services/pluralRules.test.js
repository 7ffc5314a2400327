// The plural rules that the app installs on Hermes, against those of Node's ICU.
import { runInNewContext } from 'node:vm';
import '@aftersip/mobile/src/i18n/createI18n';
import languageNames from '@aftersip/mobile/src/i18n/languageNames.json';

const IcuPluralRules = runInNewContext('Intl.PluralRules');
const COUNTS = [0, 1, 2, 3, 5, 11, 12, 20, 21, 22, 101, 1000, 1001, 1003, 1011, 50_000];

const selectForms = (pluralRules) => COUNTS.map((count) => pluralRules.select(count));

test.each(Object.keys(languageNames))('%s has the plural forms of ICU', (language) => {
  const expectedForms = selectForms(new IcuPluralRules(language));
  expect(selectForms(new Intl.PluralRules(language))).toEqual(expectedForms);
});
