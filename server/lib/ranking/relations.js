// The ways in which a menu item can resemble a logged drink. Each relation returns the start of a
// reason, or null when it does not hold.

// Most distinctive first. The remaining traits fit too many drinks to explain a pick.
const CROSS_COLLECTION_TRAITS = ['smoky', 'roasty', 'hoppy', 'sour', 'bitter', 'floral', 'oaky'];
const SAME_COLLECTION_TRAITS = [
  ...CROSS_COLLECTION_TRAITS,
  'spicy',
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

function isSmoky({ traits }) {
  return traits.includes('smoky');
}

/** A peated and an unpeated whisky taste unalike, whatever their style. */
function differsInPeat(item, drink) {
  return item.collection === 'Whisky' && isSmoky(item) !== isSmoky(drink);
}

function relateByProducer(item, drink) {
  const isShared = item.producerKey && item.producerKey === drink.producerKey;
  return isShared ? { code: 'same_producer', producer: item.producer } : null;
}

/** The last origin is the country, which is too broad to be a reason except for coffee. */
function relateByRegion(item, drink) {
  const origins = item.collection === 'Coffee' ? item.origins : item.origins.slice(0, -1);
  const origin = findShared(origins, drink.origins);
  return origin && item.collection === drink.collection ? { code: 'same_origin', origin } : null;
}

function relateByCloseStyle(item, drink) {
  const style = findShared(item.closeStyles, drink.closeStyles);
  return style && !differsInPeat(item, drink) ? { code: 'same_style', style } : null;
}

/** Covers the styles that the catalog lacks. */
function relateByPrintedStyle(item, drink) {
  const { style } = item.source;
  const isShared =
    style && item.styleKey === drink.styleKey && item.collection === drink.collection;
  return isShared && !differsInPeat(item, drink) ? { code: 'same_style', style } : null;
}

function relateBySmoke(item, drink) {
  return isSmoky(item) && isSmoky(drink) ? { code: 'shared_trait', trait: 'smoky' } : null;
}

/** Among single malts, "Islay" or "smoky" says more than the style does. */
function relateByMaltCharacter(item, drink) {
  if (!item.styles.includes('Single Malt') || differsInPeat(item, drink)) return null;
  return relateByRegion(item, drink) ?? relateBySmoke(item, drink);
}

function relateByRelatedStyle(item, drink) {
  const isSameFamily = item.family && item.family === drink.family;
  const isRelated = isSameFamily || findShared(item.relatedStyles, drink.closeStyles);
  return isRelated && !differsInPeat(item, drink)
    ? { code: 'related_style', style: item.styles[0] }
    : null;
}

function relateByBroadStyle(item, drink) {
  const style = findShared(item.styles, drink.styles);
  return style ? { code: 'same_style', style } : null;
}

function relateByTrait(item, drink) {
  const traits =
    item.collection === drink.collection ? SAME_COLLECTION_TRAITS : CROSS_COLLECTION_TRAITS;
  const trait = findShared(traits, listSharedTraits(item, drink));
  return trait ? { code: 'shared_trait', trait } : null;
}

function relateByCollection({ source: { collection } }, drink) {
  const isShared = collection !== 'Other' && collection === drink.source.collection;
  return isShared ? { code: 'same_collection', collection } : null;
}

function listSharedTraits(item, drink) {
  return item.traits.filter((trait) => drink.traits.includes(trait));
}

// Each list runs from the most to the least specific.
const CLOSE_RELATIONS = [
  relateByProducer,
  relateByMaltCharacter,
  relateByCloseStyle,
  relateByPrintedStyle,
  relateBySmoke,
];
const MODERATE_RELATIONS = [relateByRelatedStyle, relateByRegion];
const DISTANT_RELATIONS = [relateByBroadStyle, relateByTrait, relateByCollection];

module.exports = {
  CLOSE_RELATIONS,
  DISTANT_RELATIONS,
  MODERATE_RELATIONS,
  listSharedTraits,
  relateByCloseStyle,
  relateByRelatedStyle,
  relateBySmoke,
};
