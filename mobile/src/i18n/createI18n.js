// Builds the i18next instance for one language.
import { createInstance } from 'i18next';
import PluralRules from 'intl-pluralrules/plural-rules';
import { CATALOG_LOADERS } from './catalogs';

// Hermes has no Intl.PluralRules, without which i18next knows only "one" and "other".
Intl.PluralRules ??= class extends PluralRules {
  constructor(locales, options) {
    // The polyfill selects from the formatted count, and misreads a grouped one such as "1,003".
    super(locales, { ...options, useGrouping: false });
  }
};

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
    // React Native renders values as text, never as markup.
    interpolation: { escapeValue: false },
  });
  i18n.services.formatter.add('number', (value) => formatNumber(value));
  return i18n;
}
