// The reasons that the server can give for a pick. The app has a translation for each.

/** The values that accompany each reason code. `drink` and `rating` refer to a logged drink. */
const REASON_VALUES = {
  rated_before: ['drink', 'rating'],
  logged_before: ['drink'],
  same_style: ['style', 'drink', 'rating'],
  same_producer: ['producer', 'drink', 'rating'],
  same_origin: ['origin', 'drink', 'rating'],
  same_collection: ['collection', 'drink', 'rating'],
  related_style: ['style', 'drink', 'rating'],
  shared_trait: ['trait', 'drink', 'rating'],
  new_related_style: ['style', 'drink', 'rating'],
  new_style: ['style'],
  new_collection: ['collection'],
  not_logged: [],
  classic: [],
  no_history: [],
};

const FLAVOR_TRAITS = [
  'bitter',
  'citrusy',
  'creamy',
  'crisp',
  'dry',
  'earthy',
  'floral',
  'fruity',
  'herbal',
  'hoppy',
  'malty',
  'oaky',
  'rich',
  'roasty',
  'smoky',
  'sour',
  'spicy',
  'sweet',
];

module.exports = { FLAVOR_TRAITS, REASON_VALUES };
