// The supported languages, and the choice among them for a device.
import { CATALOG_LOADERS } from './catalogs';

export const LANGUAGES = Object.keys(CATALOG_LOADERS);

const FALLBACK_LANGUAGE = 'en';
const RTL_LANGUAGES = ['ar', 'he'];
const SYSTEM_FONT_LANGUAGES = 'ar el he hi ja ko ru th uk vi zh-Hans zh-Hant'.split(' ');
const TRADITIONAL_CHINESE_SUBTAGS = ['hant', 'tw', 'hk', 'mo'];
// Android still reports the withdrawn codes for Hebrew and Indonesian.
const LANGUAGE_ALIASES = { in: 'id', iw: 'he', nn: 'nb', no: 'nb' };

function findLanguage(languageTag) {
  const [code, ...subtags] = languageTag.toLowerCase().split(/[-_]/);
  if (code !== 'zh') return LANGUAGES.find((tag) => tag === (LANGUAGE_ALIASES[code] ?? code));
  const isTraditional =
    !subtags.includes('hans') && subtags.some((tag) => TRADITIONAL_CHINESE_SUBTAGS.includes(tag));
  return isTraditional ? 'zh-Hant' : 'zh-Hans';
}

/** `preference` is a supported language or "system"; `deviceLocales` is in order of preference. */
export function resolveLanguage(preference, deviceLocales) {
  if (LANGUAGES.includes(preference)) return preference;
  const languages = deviceLocales.map(({ languageTag }) => findLanguage(languageTag));
  return languages.find(Boolean) ?? FALLBACK_LANGUAGE;
}

export function getLanguageDirection(language) {
  return RTL_LANGUAGES.includes(language) ? 'rtl' : 'ltr';
}

/** Returns whether the bundled font lacks letters of `language`. */
export function needsSystemFont(language) {
  return SYSTEM_FONT_LANGUAGES.includes(language);
}
