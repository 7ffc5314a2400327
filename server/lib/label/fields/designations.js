// Finds the generic words that can complete a name: the style, the place and the qualifiers.
const { buildNameKey } = require('@aftersip/common/text');
const { findSpanOfKind } = require('../vocabulary/spans');
const { splitWords } = require('../vocabulary/words');

const QUALIFIER_KINDS = ['qualifier', 'descriptor'];
const MIN_QUALIFIER_PROMINENCE = 0.3;
const MAX_QUALIFIER_COUNT = 2;

// A longer style is given by its short form: "Kentucky Straight Bourbon Whiskey" by "Bourbon".
const MAX_PRINTED_STYLE_LENGTH = 12;

// A wine is named after its appellation, and a coffee after its region or country.
const PLACE_KINDS = { Wine: ['region'], Coffee: ['region', 'country'], Tea: ['region'] };

function shortenStyle(printedText, styleName) {
  const isAcronym = styleName === styleName.toUpperCase();
  const isShortForm = isAcronym || buildNameKey(printedText).includes(buildNameKey(styleName));
  return printedText.length > MAX_PRINTED_STYLE_LENGTH && isShortForm ? styleName : printedText;
}

/** Returns the text of `block` from its first term to its last, without a repeated translation. */
function extractTerms(block, kinds) {
  const spans = block.spans
    .filter((span) => kinds.includes(span.kind))
    .filter((span, index, all) => all.findIndex(({ name }) => name.includes(span.name)) === index);
  if (spans.length === 0) return '';
  const text = block.text.slice(spans[0].start, spans.at(-1).end);
  return spans.length === 1 && spans[0].kind === 'style' ? shortenStyle(text, spans[0].name) : text;
}

/** "Classic" completes a name on a line of its own, but only describes in "Bold & Classic". */
function isDescription({ text, spans }) {
  const isAdjective = ({ kind, collection, name }) =>
    kind === 'qualifier' && collection === null && !name.includes(' ');
  return spans.every(isAdjective) && splitWords(text).length > spans.length;
}

/** Returns `{ style, place, qualifiers }` as blocks. `style` and `place` can be undefined. */
function findDesignations({ blocks, collection }) {
  const placeKinds = PLACE_KINDS[collection] ?? [];
  const termKinds = ['style', 'roast', ...QUALIFIER_KINDS, ...placeKinds];
  const designations = blocks
    .filter((block) => block.role === 'designation' && !isDescription(block))
    .map((block) => ({ ...block, text: extractTerms(block, termKinds) }));
  const findByKind = (kinds) =>
    designations.find(({ spans }) =>
      spans.some(
        (span) => kinds.includes(span.kind) && (span.collection ?? collection) === collection,
      ),
    );

  const place = findByKind(placeKinds);
  const style = findByKind(place ? ['style'] : ['style', 'roast']);
  const qualifiers = designations
    .filter((block) => findSpanOfKind(block, QUALIFIER_KINDS) && !findSpanOfKind(block, ['style']))
    .filter((block) => block.prominence >= MIN_QUALIFIER_PROMINENCE)
    .slice(0, MAX_QUALIFIER_COUNT);
  return { style, place, qualifiers };
}

module.exports = { findDesignations };
