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

module.exports = { COLLECTION_NAMES };
