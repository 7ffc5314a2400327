// Composes the drink's name from its brand, its title, its designations, and its vintage or age.
const { SPIRIT_COLLECTIONS } = require('@aftersip/common/collections');
const { buildNameKey } = require('@aftersip/common/text');
const { isRepetition } = require('../layout/titles');
const { findSpanOfKind } = require('../vocabulary/spans');
const { findDesignations } = require('./designations');
const { trimPunctuation } = require('./formatting');

// Beers and wines share one title across a range, so the style tells them apart.
const COLLECTIONS_NAMED_BY_STYLE = ['Wine', 'Beer'];

// A title smaller than the style is a motto or a place, unless it directly follows the brand.
const MIN_TITLE_TO_STYLE_RATIO = 0.9;
const MIN_SUBTITLE_TO_STYLE_RATIO = 0.6;
const MIN_STYLE_TO_PLACE_RATIO = 0.7;

/** Returns whether `title` is the producer again, or a lesser one such as its parent company. */
function isProducerTitle(title, producer) {
  if (title === producer.block || isRepetition(title.key, buildNameKey(producer.text))) return true;
  const hasProducerSpan = title.spans.some(
    ({ kind, isAmbiguous }) =>
      kind === 'producerSuffix' || (['producer', 'producerPrefix'].includes(kind) && !isAmbiguous),
  );
  return hasProducerSpan && title.prominence < producer.block.prominence;
}

function findProductTitle(titles, producer, { style, qualifiers }) {
  if (!producer) return titles[0];
  const styleProminence = Math.max(style?.prominence ?? 0, qualifiers[0]?.prominence ?? 0);
  return titles.find((title) => {
    const isSubtitle = title.top > producer.block.top && title.top < style?.top;
    const minRatio = isSubtitle ? MIN_SUBTITLE_TO_STYLE_RATIO : MIN_TITLE_TO_STYLE_RATIO;
    return title.prominence >= minRatio * styleProminence && !isProducerTitle(title, producer);
  });
}

function listTextsInReadingOrder(blocks) {
  return blocks
    .filter(Boolean)
    .sort((first, second) => first.top - second.top)
    .map((block) => block.text);
}

/** A spirit always goes by its brand; another drink does if the brand is the larger text. */
function isNamedByBrand(collection, { block, brand }, title) {
  if (block.role !== 'title') return false;
  const isBareBrand = brand === block.text;
  return (
    block.prominence > title.prominence || (isBareBrand && SPIRIT_COLLECTIONS.includes(collection))
  );
}

function listTitledNameParts({ collection }, producer, title, { style, place }) {
  const needsBrand = producer && isNamedByBrand(collection, producer, title);
  const needsStyle =
    COLLECTIONS_NAMED_BY_STYLE.includes(collection) && !findSpanOfKind(title, ['style', 'region']);
  const needsPlace = place?.prominence > title.prominence;
  return [
    needsBrand && producer.brand,
    ...listTextsInReadingOrder([title, needsPlace && place]),
    needsStyle && style?.text,
  ];
}

function listUntitledNameParts({ collection, numbers }, producer, { style, place, qualifiers }) {
  const isNamedByPlace =
    place && !(style?.prominence > MIN_STYLE_TO_PLACE_RATIO * place.prominence);
  const isIdentifiedWhisky = collection === 'Whisky' && (numbers.age || qualifiers.length > 0);
  const designation = isNamedByPlace ? place : style;
  return [
    producer?.brand,
    ...listTextsInReadingOrder([!isIdentifiedWhisky && designation, ...qualifiers]),
  ];
}

function listNameParts(label, producer) {
  const designations = findDesignations(label);
  const title = findProductTitle(label.titles, producer, designations);

  // An estate's wine is known by the estate's name, without its appellation.
  const isEstateWine =
    producer?.block.role === 'title' &&
    findSpanOfKind(producer.block, ['estatePrefix']) &&
    !(
      title &&
      (title.prominence > producer.block.prominence || findSpanOfKind(title, ['cuveePrefix']))
    );
  if (isEstateWine) return [producer.brand, designations.style?.text];
  return title
    ? listTitledNameParts(label, producer, title, designations)
    : listUntitledNameParts(label, producer, designations);
}

function selectNumber({ collection, numbers }) {
  if (collection === 'Wine') return numbers.vintage ?? numbers.age ?? numbers.nameNumber;
  return (SPIRIT_COLLECTIONS.includes(collection) && numbers.age) || numbers.nameNumber;
}

function joinDistinctParts(parts) {
  let name = '';
  for (const part of parts.filter(Boolean)) {
    if (!buildNameKey(name).includes(buildNameKey(part))) name += ` ${trimPunctuation(part)}`;
  }
  return name.trim();
}

/** Returns the unformatted name of the drink on `label`, or null if nothing on it can serve. */
function composeName(label, producer) {
  const largestDesignation = label.blocks.find(({ role }) => role === 'designation');
  const name = joinDistinctParts(listNameParts(label, producer)) || largestDesignation?.text;
  return name ? joinDistinctParts([name, selectNumber(label)]) : null;
}

module.exports = { composeName };
