// Limits that the app and the server both enforce.

module.exports = {
  FREE_DRINK_LIMIT: 30,
  MAX_ABV: 100,
  MAX_CONTEXT_DRINKS: 50,
  MAX_MENU_TEXT_LENGTH: 20_000,
  MAX_NAME_LENGTH: 120,
  MAX_RATING: 10,
  MIN_RATING: 1,
};
