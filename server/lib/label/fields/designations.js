// Finds the generic words that can complete a name: the style, the place and the qualifiers.
const { buildNameKey } = require('@aftersip/common/text');

const QUALIFIER_KINDS = ['qualifier', 'descriptor'];
const MIN_QUALIFIER_PROMINENCE = 0.2;
const MAX_QUALIFIER_COUNT = 2;

// A longer style is given by its short form: "Kentucky Straight Bourbon Whiskey" by "Bourbon".
const MAX_PRINTED_STYLE_LENGTH = 13;

// A wine is named after its appellation, and a coffee after its region or country.
const PLACE_KINDS = { Wine: ['region'], Coffee: ['region', 'country'], Tea: ['region'] };

function getSpanText({ kind, name, start, end }, text) {
  const printedText = text.slice(start, end);
  const isShortForm =
    name === name.toUpperCase() || buildNameKey(printedText).includes(buildNameKey(name));
  return kind === 'style' && printedText.length > MAX_PRINTED_STYLE_LENGTH && isShortForm
    ? name
    : printedText;
}

/** Returns `block` with only its terms as text, without filler, translations or other places. */
function removeFiller(block, collection) {
  const kinds = ['style', 'roast', ...QUALIFIER_KINDS, ...(PLACE_KINDS[collection] ?? [])];
  const text = block.spans
    .filter((span) => kinds.includes(span.kind))
    .filter(
      (span, index, spans) => spans.findIndex(({ name }) => name.includes(span.name)) === index,
    )
    .map((span) => getSpanText(span, block.text))
    .join(' ');
  return { ...block, text };
}

/** Returns the most prominent blocks as `{ style, place, qualifiers }`; the first two if any. */
function findDesignations({ blocks, collection }) {
  const designations = blocks
    .filter((block) => block.role === 'designation')
    .map((block) => removeFiller(block, collection));
  const filterByKind = (kinds) =>
    designations.filter(({ spans }) =>
      spans.some(
        (span) => kinds.includes(span.kind) && (span.collection ?? collection) === collection,
      ),
    );
  const [place] = filterByKind(PLACE_KINDS[collection] ?? []);
  const [style] = filterByKind(place ? ['style'] : ['style', 'roast']);
  const qualifiers = filterByKind(QUALIFIER_KINDS)
    .filter((block) => block.prominence >= MIN_QUALIFIER_PROMINENCE)
    .slice(0, MAX_QUALIFIER_COUNT);
  return { style, place, qualifiers };
}

module.exports = { findDesignations };
