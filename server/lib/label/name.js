// Composes the drink's name from its title or brand, its designation, and its vintage or age.
const { buildNameKey } = require('@aftersip/common/text');
const { findSpanOfKind } = require('./spans');
const { isRepetition } = require('./titles');

const PRODUCER_MARKER_KINDS = ['producerPrefix', 'producerSuffix'];
const QUALIFIER_KINDS = ['qualifier', 'descriptor'];
const AGED_COLLECTIONS = ['Whisky', 'Spirits', 'Wine'];

// Beers and wines share one title across a range, so the style tells them apart.
const COLLECTIONS_NAMED_BY_STYLE = ['Wine', 'Beer'];

// A title much smaller than the style is a slogan or a place, not the product.
const MIN_TITLE_TO_STYLE_RATIO = 0.7;
const MIN_QUALIFIER_PROMINENCE = 0.2;
const MAX_DESIGNATION_LENGTH = 32;

function findStyleBlock({ blocks, collection }) {
  const designations = blocks.filter((block) => block.role === 'designation');
  const findByKind = (kind) =>
    designations.find(({ spans }) =>
      spans.some((span) => span.kind === kind && span.collection === collection),
    );
  const [styleBlock, regionBlock] = [findByKind('style'), findByKind('region')];
  if (collection === 'Whisky' || !regionBlock) return styleBlock ?? findByKind('roast');
  return styleBlock?.prominence > MIN_TITLE_TO_STYLE_RATIO * regionBlock.prominence
    ? styleBlock
    : regionBlock;
}

function getDesignation(block) {
  if (!block) return null;
  if (block.text.length <= MAX_DESIGNATION_LENGTH) return block.text;
  return findSpanOfKind(block, ['style', 'region', 'roast', ...QUALIFIER_KINDS]).name;
}

function findProductTitle({ titles }, producer, styleBlock) {
  const minProminence = MIN_TITLE_TO_STYLE_RATIO * (styleBlock?.prominence ?? 0);
  const isProducer = (title) =>
    title === producer.block ||
    isRepetition(title.key, buildNameKey(producer.text)) ||
    (findSpanOfKind(title, PRODUCER_MARKER_KINDS) && title.prominence < producer.block.prominence);
  return titles.find(
    (title) => title.prominence >= minProminence && !(producer && isProducer(title)),
  );
}

/** Returns the brand with whatever follows it in its title: "Tern Night Flight". */
function getBrandTitle({ brand, block }) {
  const isPlainTitle = block.role === 'title' && !findSpanOfKind(block, ['producerSuffix']);
  return isPlainTitle ? block.text : brand;
}

function listNameParts(label, producer, age) {
  const { blocks, collection } = label;
  const styleBlock = findStyleBlock(label);
  const title = findProductTitle(label, producer, styleBlock);
  const estate = [producer?.block, title].find(
    (block) => block?.role === 'title' && findSpanOfKind(block, ['estatePrefix']),
  );
  if (estate && !(title?.prominence > estate.prominence)) return [estate.text];

  if (title) {
    const needsStyle =
      COLLECTIONS_NAMED_BY_STYLE.includes(collection) &&
      !findSpanOfKind(title, ['style', 'region']);
    return [title.text, needsStyle && getDesignation(styleBlock)];
  }

  const qualifierBlock = blocks.find(
    (block) =>
      block.role === 'designation' &&
      block.prominence >= MIN_QUALIFIER_PROMINENCE &&
      findSpanOfKind(block, QUALIFIER_KINDS),
  );
  const needsStyle = collection !== 'Whisky' || !(age || qualifierBlock);
  const designations = [needsStyle && styleBlock, qualifierBlock]
    .filter(Boolean)
    .sort((first, second) => first.top - second.top);
  return [producer && getBrandTitle(producer), ...designations.map(getDesignation)];
}

/** Returns the unformatted name of the drink on `label`, or null if nothing on it can serve. */
function composeName(label, producer) {
  const { blocks, collection, numbers } = label;
  const age = AGED_COLLECTIONS.includes(collection) ? numbers.age : null;
  const vintage = collection === 'Wine' ? numbers.vintage : null;

  let name = '';
  for (const part of listNameParts(label, producer, age).filter(Boolean)) {
    if (!buildNameKey(name).includes(buildNameKey(part))) name += ` ${part.trim()}`;
  }
  name ||= blocks.find((block) => block.role === 'designation')?.text;
  return name ? `${name} ${vintage ?? age ?? ''}`.trim() : null;
}

module.exports = { composeName };
