// The rules of a Smart Pick that the server applies to its context and the app to the whole diary.

const PICK_MODES = ['solid', 'new'];
const MAX_ALTERNATIVES = 2;

/** "Solid choice" does not lead with a drink whose average rating is below this. */
const MIN_SOLID_RATING = 6;

module.exports = { MAX_ALTERNATIVES, MIN_SOLID_RATING, PICK_MODES };
