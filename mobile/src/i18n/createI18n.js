// Builds the i18next instance for one language.
import { createInstance } from 'i18next';
import PluralRules from 'intl-pluralrules/plural-rules';
import { CATALOG_LOADERS } from './catalogs';
import { getLanguageDirection } from './languages';

const WORD_JOINER = '\u2060';
const ISOLATE_START = '\u2068';
const ISOLATE_END = '\u2069';

// Hermes has no Intl.PluralRules, without which i18next knows only "one" and "other".
Intl.PluralRules ??= class extends PluralRules {
  constructor(locales, options) {
    // The polyfill selects from the formatted count, and misreads a grouped one such as "1,003".
    super(locales, { ...options, useGrouping: false });
  }
};

// Replaces HTML escaping, which text views do not need. A value must not be taken for a later
// placeholder, and a Latin name must not reorder the Arabic or Hebrew sentence around it.
function escapeValue(value, language) {
  const text = String(value).replaceAll('{{', `{${WORD_JOINER}{`);
  return getLanguageDirection(language) === 'rtl' ? ISOLATE_START + text + ISOLATE_END : text;
}

/** `formatNumber` formats `{{value, number}}`, so that numbers follow the region. */
export function createI18n(language, formatNumber) {
  const i18n = createInstance();
  i18n.init({
    lng: language,
    // Every catalogue is complete, so no second one is loaded.
    fallbackLng: false,
    resources: { [language]: { translation: CATALOG_LOADERS[language]() } },
    initAsync: false,
    showSupportNotice: false,
    interpolation: { escape: (text) => escapeValue(text, language) },
  });
  i18n.services.formatter.add('number', (value) => formatNumber(value));
  return i18n;
}
