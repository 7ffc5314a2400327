// Decides by a weighted vote whether a label shows a drink, and of which collection.
const { findSpanOfKind } = require('./spans');

const KIND_WEIGHTS = { style: 3, collection: 3, roast: 3, producer: 3, region: 1.5, qualifier: 1 };
const DEFAULT_KIND_WEIGHT = 2;
const AMBIGUOUS_FACTOR = 0.3;
const INEXACT_FACTOR = 0.7;
const PROSE_FACTOR = 0.4;

// In "Coffee Stout" and "Whisky Liqueur" only the last noun says what the drink is.
const MODIFIER_FACTOR = 0.3;
const NOUN_KINDS = ['style', 'collection'];

// One plain term is enough evidence of a drink. A place or an ambiguous word needs support.
const MIN_EVIDENCE = 3.1;
const SUPPORTING_NUMBER_WEIGHT = 1.5;
const MIN_OTHER_PRODUCT_PROMINENCE = 0.3;

const ABV_RANGES = {
  Beer: { min: 0, max: 15, typicalMin: 3, typicalMax: 10 },
  Wine: { min: 0, max: 23, typicalMin: 10, typicalMax: 16 },
  Spirits: { min: 11, max: 100, typicalMin: 16, typicalMax: 100 },
  Whisky: { min: 30, max: 75, typicalMin: 40, typicalMax: 70 },
  Cocktails: { min: 0, max: 39 },
  Other: { min: 0, max: 22 },
};
const IMPLAUSIBLE_ABV_FACTOR = 0.1;

function computeSpanWeight(span, block) {
  const headNoun = block.spans.findLast(
    ({ kind, isAmbiguous }) => NOUN_KINDS.includes(kind) && !isAmbiguous,
  );
  const isModifier = span.start < headNoun?.start && span.collection !== headNoun.collection;
  let weight = (KIND_WEIGHTS[span.kind] ?? DEFAULT_KIND_WEIGHT) * (1 + block.prominence);
  if (span.isAmbiguous) weight *= AMBIGUOUS_FACTOR;
  if (!span.isExact) weight *= INEXACT_FACTOR;
  if (block.role === 'prose') weight *= PROSE_FACTOR;
  if (isModifier) weight *= MODIFIER_FACTOR;
  return weight;
}

/** Returns one vote for each distinct term or phrase, from its most prominent block. */
function listWordVotes(blocks) {
  const votesByName = new Map();
  for (const block of blocks) {
    for (const span of block.spans) {
      if (!span.collection || votesByName.has(span.name)) continue;
      const { collection, kind } = span;
      votesByName.set(span.name, { collection, kind, weight: computeSpanWeight(span, block) });
    }
  }
  return [...votesByName.values()];
}

function listNumberVotes({ abv, vintage }) {
  const collections = Object.entries(ABV_RANGES)
    .filter(([, range]) => abv !== null && abv >= range.typicalMin && abv < range.typicalMax)
    .map(([collection]) => collection);
  if (vintage) collections.push('Wine');
  return collections.map((collection) => ({ collection, weight: SUPPORTING_NUMBER_WEIGHT }));
}

const sumWeights = (votes) => votes.reduce((total, { weight }) => total + weight, 0);

function hasDrinkEvidence(blocks, wordVotes, numbers) {
  const isOtherProduct = blocks.some(
    (block) =>
      block.role !== 'prose' &&
      block.prominence >= MIN_OTHER_PRODUCT_PROMINENCE &&
      findSpanOfKind(block, ['otherProduct'])?.isExact,
  );
  if (numbers.isAbvCertain) return true;
  if (isOtherProduct) return false;
  const supportCount = [numbers.abv, numbers.vintage, numbers.hasVolume].filter(Boolean).length;
  const evidence = sumWeights(wordVotes) + supportCount * SUPPORTING_NUMBER_WEIGHT;
  return numbers.hasBottleSize || evidence >= MIN_EVIDENCE;
}

/** Returns the collection that `vote` counts for, given the rest of the label. */
function resolveCollection(vote, votes, abv) {
  const isSpirit = vote.collection === 'Spirits' || vote.collection === 'Whisky';
  const hasTermOf = (collection) =>
    votes.some((other) => other.collection === collection && other.kind in KIND_WEIGHTS);

  // A spirit at the strength of a beer has been mixed, unless it is the cask of a beer.
  const isDiluted = abv !== null && abv > 0 && abv < ABV_RANGES.Spirits.min;
  if (isSpirit && isDiluted && !hasTermOf('Beer')) return 'Cocktails';

  // "Distillery" and "distilled" hold for whisky as for any spirit.
  const isGeneric = isSpirit && !(vote.kind in KIND_WEIGHTS);
  return isGeneric && hasTermOf('Whisky') && !hasTermOf('Spirits') ? 'Whisky' : vote.collection;
}

function isPlausibleAbv(abv, collection) {
  const range = ABV_RANGES[collection];
  return abv === null || (range !== undefined && abv >= range.min && abv <= range.max);
}

/** Returns the collection of the drink that `blocks` and `numbers` show, or null for no drink. */
function selectCollection(blocks, numbers) {
  const wordVotes = listWordVotes(blocks);
  if (!hasDrinkEvidence(blocks, wordVotes, numbers)) return null;

  const abv = numbers.isAbvCertain || numbers.hasVolume ? numbers.abv : null;
  const totals = new Map([['Other', 0]]);
  for (const vote of [...wordVotes, ...listNumberVotes(numbers)]) {
    const collection = resolveCollection(vote, wordVotes, abv);
    const factor = isPlausibleAbv(abv, collection) ? 1 : IMPLAUSIBLE_ABV_FACTOR;
    totals.set(collection, (totals.get(collection) ?? 0) + vote.weight * factor);
  }
  const [[winner]] = [...totals].sort((first, second) => second[1] - first[1]);
  return winner;
}

module.exports = { isPlausibleAbv, selectCollection };
