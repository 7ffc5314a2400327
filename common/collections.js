// The built-in collections, by the names that the HTTP API uses, in display order.

const COLLECTION_NAMES = [
  'Wine',
  'Beer',
  'Coffee',
  'Tea',
  'Cocktails',
  'Whisky',
  'Spirits',
  'Other',
];

const SPIRIT_COLLECTIONS = ['Whisky', 'Spirits'];
const ALCOHOLIC_COLLECTIONS = ['Wine', 'Beer', 'Cocktails', ...SPIRIT_COLLECTIONS];

module.exports = { ALCOHOLIC_COLLECTIONS, COLLECTION_NAMES, SPIRIT_COLLECTIONS };
