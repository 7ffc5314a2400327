// Infers the style and the origin from a label's grapes, appellations, address and brand.
const { buildNameKey } = require('@aftersip/common/text');
const { identifyDrink } = require('../../knowledge');
const usStates = require('../data/usStates.json');
const { findSpanOfKind, replaceSpans } = require('../vocabulary/spans');
const { formatName } = require('./formatting');

const UNITED_STATES = 'United States';
const STATE_CODE_PATTERN = /\p{L}{3}, ?([A-Z]{2})\.?(?:,? ?(?:\d{5}|U\.?S\.?A)|$)/u;
const STATE_NAME_PATTERN = new RegExp(`(?:,| in) ?(${Object.values(usStates).join('|')})\\b`, 'i');
const IMITATION_PATTERN = /^[ -]?(?:style|type|oak)/i;

// Grapes and beer styles have a name in each language, and drinkers use the one on the label.
const COLLECTIONS_WITH_LOCAL_STYLES = ['Wine', 'Beer'];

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

function joinReliableText(blocks, country) {
  return blocks
    .map((block) => {
      const misleadingSpans = block.spans.filter((span) => isMisleading(span, block, country));
      return replaceSpans(block.text, misleadingSpans, () => '\n');
    })
    .join('\n');
}

/** Returns the origin that an American address gives by its state's name or code, or null. */
function findUsOrigin(blocks) {
  for (const { text } of blocks) {
    const code = STATE_CODE_PATTERN.exec(text)?.[1];
    const name = STATE_NAME_PATTERN.exec(text)?.[1];
    const state = usStates[code] ?? (name && formatName(name));
    if (state) return `${state}, ${UNITED_STATES}`;
  }
  return null;
}

/** Returns the label's own word for `style`, such as "Garnacha" for Grenache. */
function findPrintedStyle({ blocks }, style) {
  const [printedText] = blocks.flatMap(({ text, spans }) =>
    spans
      .filter((span) => span.kind === 'style' && span.name === style && span.isExact)
      .map(({ start, end }) => text.slice(start, end)),
  );
  const isSynonym = printedText && !buildNameKey(style).includes(buildNameKey(printedText));
  return isSynonym ? formatName(printedText) : style;
}

function selectStyle(label, knownStyle) {
  if (label.collection === 'Coffee') {
    const roast = label.blocks.flatMap(({ spans }) => spans).find(({ kind }) => kind === 'roast');
    return roast?.name ?? knownStyle;
  }
  return knownStyle && COLLECTIONS_WITH_LOCAL_STYLES.includes(label.collection)
    ? findPrintedStyle(label, knownStyle)
    : knownStyle;
}

/** Returns `{ style, origin }`, null where unknown. */
function inferAttributes(label, producerName) {
  const blocks = label.blocks.filter((block) => !findSpanOfKind(block, ['importer']));
  const country = blocks
    .flatMap(({ spans }) => spans)
    .find(({ kind, isExact }) => kind === 'country' && isExact);
  const designations = blocks.filter(({ role }) => role === 'designation');
  const otherBlocks = blocks.filter(({ role }) => role !== 'designation');
  const { style, origin } = identifyDrink({
    collection: label.collection,
    producer: producerName,
    name: joinReliableText(designations, country),
    description: joinReliableText(otherBlocks, country),
  });
  return { style: selectStyle(label, style), origin: origin ?? findUsOrigin(blocks) };
}

module.exports = { inferAttributes };
