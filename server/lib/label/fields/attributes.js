// Infers the style and the origin from a label's grapes, appellations, address and brand.
const { identifyDrink } = require('../../knowledge');
const usStates = require('../data/usStates.json');
const { findSpanOfKind, listSpansOfKind, replaceSpans } = require('../vocabulary/spans');
const { selectStyle } = require('./style');

const STATE_CODE_PATTERN = /\p{L}{3}, ?([A-Z]{2})\.?(?:,? ?(?:\d{5}|U\.?S\.?A)|$)/u;
const IMITATION_PATTERN = /^[ -]?(?:style|type|oak)/i;
const ADDRESS_KINDS = ['place', 'region', 'appellation', 'boilerplate'];

/** Returns whether `span` would suggest a wrong style or origin for the drink. */
function isMisleading(span, block, country) {
  // Another brand's name says nothing of this drink, and "French Roast" is not from France.
  if (span.kind === 'producer' || span.kind === 'roast') return true;
  if (span.kind === 'country') {
    return (
      IMITATION_PATTERN.test(block.text.slice(span.end)) ||
      (!span.isExact && block.role === 'prose')
    );
  }
  const isDoubtfulRegion = span.kind === 'region' && (!span.isExact || span.isAmbiguous);
  return isDoubtfulRegion && country !== undefined && !span.origin?.endsWith(country.name);
}

function joinReliableText(blocks) {
  const country = listSpansOfKind(blocks, ['country']).find((span) => span.isExact);
  return blocks
    .map((block) => {
      const misleadingSpans = block.spans.filter((span) => isMisleading(span, block, country));
      return replaceSpans(block.text, misleadingSpans, () => '\n');
    })
    .join('\n');
}

function identifyBlocks(blocks, collection, producer) {
  const designations = blocks.filter(({ role }) => role === 'designation');
  const otherBlocks = blocks.filter(({ role }) => role !== 'designation');
  return identifyDrink({
    collection,
    producer: producer?.isKnown ? producer.text : null,
    name: joinReliableText([...designations, ...otherBlocks]),
  });
}

/** Returns the origin that an address or one country's legal wording gives, or null. */
function findAddressOrigin(blocks) {
  const state = blocks
    .map(({ text }) => usStates[STATE_CODE_PATTERN.exec(text)?.[1]])
    .find(Boolean);
  if (state) return `${state}, United States`;

  // "Bière belge" states the origin, whereas "Belgian Wit" names a style.
  const statement = blocks.find(
    (block) =>
      block.spans.length === 2 &&
      ['country', 'collection'].every((kind) => findSpanOfKind(block, [kind])) &&
      !/style/i.test(block.text),
  );
  if (statement) return findSpanOfKind(statement, ['country']).origin;

  // A place in the largest text is part of a name, as in "London Fog".
  const smallerBlocks = blocks.filter(({ prominence }) => prominence < 1);
  const isReliable = ({ kind, origin, isExact, isAmbiguous }) =>
    origin && !isAmbiguous && (isExact || kind !== 'region');
  return listSpansOfKind(smallerBlocks, ADDRESS_KINDS).find(isReliable)?.origin ?? null;
}

/** Returns `{ style, origin }`, null where unknown. */
function inferAttributes(label, producer) {
  const blocks = label.blocks.filter((block) => !findSpanOfKind(block, ['importer']));

  // Prose mentions casks and flavours, and "Porter Creek" is no porter, so these only fill gaps.
  const isIncidental = (block) =>
    block.role === 'prose' || (block === producer?.block && !producer.isKnown);
  const primary = identifyBlocks(
    blocks.filter((block) => !isIncidental(block)),
    label.collection,
    producer,
  );
  const fallback = identifyBlocks(blocks, label.collection, producer);
  const brand = identifyBlocks([], label.collection, producer);
  return {
    style: selectStyle(label, primary.style ?? fallback.style),
    origin: primary.origin ?? fallback.origin ?? brand.origin ?? findAddressOrigin(blocks),
  };
}

module.exports = { inferAttributes };
