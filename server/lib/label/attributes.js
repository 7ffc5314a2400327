// Infers the style and the origin from a label's grapes, appellations, address and brand.
const { identifyDrink } = require('../knowledge');
const { findSpanOfKind, replaceSpans } = require('./spans');

// Another brand's name says nothing of this drink, and "French Roast" is not from France.
const MISLEADING_KINDS = ['producer', 'roast'];

function joinBlockTexts(blocks) {
  return blocks
    .map(({ text, spans }) =>
      replaceSpans(
        text,
        spans.filter(({ kind }) => MISLEADING_KINDS.includes(kind)),
        () => '\n',
      ),
    )
    .join('\n');
}

/** Returns `{ style, origin }`, null where unknown. */
function inferAttributes({ blocks, collection }, producerName) {
  const ownBlocks = blocks.filter((block) => !findSpanOfKind(block, ['importer']));
  const { style, origin } = identifyDrink({
    collection,
    producer: producerName,
    name: joinBlockTexts(ownBlocks.filter((block) => block.role === 'designation')),
    description: joinBlockTexts(ownBlocks.filter((block) => block.role !== 'designation')),
  });
  const roast = blocks.flatMap((block) => block.spans).find(({ kind }) => kind === 'roast');
  return { style: (collection === 'Coffee' && roast?.name) || style, origin };
}

module.exports = { inferAttributes };
