// The ways in which a menu item can resemble a logged drink. Each relation returns the start of a
// reason, or null when it does not hold.

// Most distinctive first. The remaining traits fit too many drinks to explain a pick.
const DISTINCTIVE_TRAITS = [
  'smoky',
  'roasty',
  'hoppy',
  'sour',
  'bitter',
  'floral',
  'spicy',
  'oaky',
  'herbal',
  'creamy',
  'malty',
  'earthy',
  'citrusy',
  'fruity',
  'sweet',
  'crisp',
];

function findShared(leftValues, rightValues) {
  return leftValues.find((value) => rightValues.includes(value));
}

function relateByProducer(item, drink) {
  const isShared = item.producerKey && item.producerKey === drink.producerKey;
  return isShared ? { code: 'same_producer', producer: item.producer } : null;
}

/** The last origin is the country, which is too broad to be a reason. */
function relateByRegion(item, drink) {
  const origin = findShared(item.origins.slice(0, -1), drink.origins);
  return origin && item.collection === drink.collection ? { code: 'same_origin', origin } : null;
}

function relateByCloseStyle(item, drink) {
  const style = findShared(item.closeStyles, drink.closeStyles);
  return style ? { code: 'same_style', style } : null;
}

/** Covers the styles that the catalog lacks. */
function relateByPrintedStyle(item, drink) {
  const { style } = item.source;
  const isShared =
    style && item.styleKey === drink.styleKey && item.collection === drink.collection;
  return isShared ? { code: 'same_style', style } : null;
}

/** Among single malts, "Islay" says more than the style does. */
function relateByMaltRegion(item, drink) {
  return item.styles.includes('Single Malt') ? relateByRegion(item, drink) : null;
}

function relateByFamily(item, drink) {
  const isShared = item.family && item.family === drink.family;
  return isShared ? { code: 'related_style', style: item.styles[0] } : null;
}

function relateByBroadStyle(item, drink) {
  const style = findShared(item.styles, drink.styles);
  return style ? { code: 'same_style', style } : null;
}

function relateByTrait(item, drink) {
  const trait = findShared(DISTINCTIVE_TRAITS, listSharedTraits(item, drink));
  return trait ? { code: 'shared_trait', trait } : null;
}

function relateByCollection({ source: { collection } }, drink) {
  const isShared = collection !== 'Other' && collection === drink.source.collection;
  return isShared ? { code: 'same_collection', collection } : null;
}

function listSharedTraits(item, drink) {
  return item.traits.filter((trait) => drink.traits.includes(trait));
}

// Both lists run from the most to the least specific.
const STRONG_RELATIONS = [
  relateByProducer,
  relateByMaltRegion,
  relateByCloseStyle,
  relateByPrintedStyle,
  relateByFamily,
  relateByRegion,
];
const WEAK_RELATIONS = [relateByBroadStyle, relateByTrait, relateByCollection];

module.exports = {
  STRONG_RELATIONS,
  WEAK_RELATIONS,
  listSharedTraits,
  relateByCloseStyle,
  relateByFamily,
};
