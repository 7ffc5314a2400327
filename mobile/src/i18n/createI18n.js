// Builds the i18next instance for one language.
// Hermes has no Intl.PluralRules, without which i18next knows only "one" and "other".
import 'intl-pluralrules';
import { createInstance } from 'i18next';
import { CATALOG_LOADERS } from './catalogs';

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
