// Weighs each known word on a label as a vote for a collection.
const { isWeakEvidence } = require('./evidence');
const { findProcess } = require('./style');

// Terms name a drink or its source. The other spans, such as "brewed by", only accompany one.
const TERM_WEIGHTS = { style: 3, collection: 3, roast: 3, producer: 3, region: 2 };
const PHRASE_WEIGHT = 2;

// A phrase this long does not arise by chance, even if it was misread.
const MIN_LONG_PHRASE_LENGTH = 11;
const LONG_PHRASE_WEIGHT = 3;

const INEXACT_FACTOR = 0.6;
const PROSE_FACTOR = 0.4;

// "Port" is probably the wine on a line of its own, and probably not in "Port Authority".
const AMBIGUOUS_FACTOR = 0.3;
const AMBIGUOUS_DESIGNATION_FACTOR = 0.6;

// Cocktails are named after places and everyday things, as brands and streets are.
const COCKTAIL_FACTOR = 0.6;

// In "Coffee Stout" and "Whisky Liqueur" only the last noun says what the drink is.
const MODIFIER_FACTOR = 0.3;
const NOUN_KINDS = ['style', 'collection'];

const PROCESS_VOTE = {
  collection: 'Coffee',
  weight: TERM_WEIGHTS.style,
  isTerm: true,
  isWeak: false,
};

function isModifier(span, block) {
  const headNoun = block.spans.findLast(
    ({ kind, isAmbiguous }) => NOUN_KINDS.includes(kind) && !isAmbiguous,
  );
  return (
    headNoun !== undefined && span.start < headNoun.start && span.collection !== headNoun.collection
  );
}

function getBaseWeight({ kind, name, isExact }) {
  if (!(kind in TERM_WEIGHTS) && name.length >= MIN_LONG_PHRASE_LENGTH) return LONG_PHRASE_WEIGHT;
  return (TERM_WEIGHTS[kind] ?? PHRASE_WEIGHT) * (isExact ? 1 : INEXACT_FACTOR);
}

function computeWeight(span, block) {
  const isStyleLine = ['style', 'qualifier'].includes(span.kind) && block.role === 'designation';
  let weight = getBaseWeight(span) * (1 + block.prominence);
  if (span.isAmbiguous) weight *= isStyleLine ? AMBIGUOUS_DESIGNATION_FACTOR : AMBIGUOUS_FACTOR;
  if (span.kind === 'style' && span.collection === 'Cocktails') weight *= COCKTAIL_FACTOR;
  if (block.role === 'prose') weight *= PROSE_FACTOR;
  if (isModifier(span, block)) weight *= MODIFIER_FACTOR;
  return weight;
}

/** Returns `[{ collection, weight, isTerm, isWeak }]`. A word that is repeated votes once. */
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
        isWeak: isWeakEvidence(span, block),
      });
    }
  }
  return [...votesByName.values(), ...(findProcess(blocks) ? [PROCESS_VOTE] : [])];
}

module.exports = { listVotes };
