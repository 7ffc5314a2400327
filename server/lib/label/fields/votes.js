// Weighs each known word on a label as a vote for a collection.

// Terms name a drink or its source. The other spans, such as "brewed by", only accompany one.
const TERM_WEIGHTS = { style: 3, collection: 3, roast: 3, producer: 3, region: 2 };
const PHRASE_WEIGHT = 2;
const INEXACT_FACTOR = 0.6;
const PROSE_FACTOR = 0.4;

// "Port" is probably the wine on a line of its own, and probably not in "Port Authority".
const AMBIGUOUS_FACTOR = 0.3;
const AMBIGUOUS_DESIGNATION_FACTOR = 0.6;

// In "Coffee Stout" and "Whisky Liqueur" only the last noun says what the drink is.
const MODIFIER_FACTOR = 0.3;
const NOUN_KINDS = ['style', 'collection'];

function isModifier(span, block) {
  const headNoun = block.spans.findLast(
    ({ kind, isAmbiguous }) => NOUN_KINDS.includes(kind) && !isAmbiguous,
  );
  return (
    headNoun !== undefined && span.start < headNoun.start && span.collection !== headNoun.collection
  );
}

function computeWeight(span, block) {
  const isStyleLine = span.kind === 'style' && block.role === 'designation';
  let weight = (TERM_WEIGHTS[span.kind] ?? PHRASE_WEIGHT) * (1 + block.prominence);
  if (span.isAmbiguous) weight *= isStyleLine ? AMBIGUOUS_DESIGNATION_FACTOR : AMBIGUOUS_FACTOR;
  if (!span.isExact) weight *= INEXACT_FACTOR;
  if (block.role === 'prose') weight *= PROSE_FACTOR;
  if (isModifier(span, block)) weight *= MODIFIER_FACTOR;
  return weight;
}

/** Returns `[{ collection, weight, isTerm }]`. A word that is repeated votes once. */
function listVotes(blocks) {
  const votesByName = new Map();
  for (const block of blocks) {
    for (const span of block.spans) {
      const { collection, kind, name } = span;
      if (!collection || votesByName.has(name)) continue;
      votesByName.set(name, {
        collection,
        weight: computeWeight(span, block),
        isTerm: kind in TERM_WEIGHTS,
      });
    }
  }
  return [...votesByName.values()];
}

module.exports = { listVotes };
