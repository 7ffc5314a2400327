// A loader per catalogue. Metro evaluates a module on its first require, so only the catalogue of
// the chosen language is evaluated.

export const CATALOG_LOADERS = {
  en: () => require('./locales/en.json'),
};
