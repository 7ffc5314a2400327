// Selects the collection by the votes of a label's words, checked against its numbers.

// An ABV outside min and max counts against a collection; one in the typical range votes for it.
const ABV_RANGES = {
  Beer: { min: 0, max: 15, typicalMin: 3, typicalMax: 10 },
  Wine: { min: 0, max: 23, typicalMin: 10, typicalMax: 16 },
  Spirits: { min: 11, max: 100, typicalMin: 16, typicalMax: 100 },
  Whisky: { min: 30, max: 75, typicalMin: 40, typicalMax: 70 },
  Cocktails: { min: 0, max: 39 },
  Other: { min: 0, max: 22 },
};
const IMPLAUSIBLE_ABV_FACTOR = 0.35;
const NUMBER_VOTE_WEIGHT = 1.5;

function listNumberVotes({ abv, vintage }) {
  const collections = Object.entries(ABV_RANGES)
    .filter(([, range]) => abv !== null && abv >= range.typicalMin && abv < range.typicalMax)
    .map(([collection]) => collection);
  if (vintage) collections.push('Wine');
  return collections.map((collection) => ({ collection, weight: NUMBER_VOTE_WEIGHT }));
}

/** Returns the collection that `vote` counts for, given the rest of the label. */
function resolveCollection(vote, votes, abv) {
  const isSpirit = vote.collection === 'Spirits' || vote.collection === 'Whisky';
  const hasTermOf = (collection) =>
    votes.some((other) => other.collection === collection && other.isTerm);

  // A spirit at the strength of a beer has been mixed, unless it is the cask of a beer.
  const isDiluted = abv !== null && abv > 0 && abv < ABV_RANGES.Spirits.min;
  if (isSpirit && isDiluted && !hasTermOf('Beer')) return 'Cocktails';

  // "Distillery" and "distilled" hold for whisky as for any spirit.
  const isGeneric = isSpirit && !vote.isTerm;
  return isGeneric && hasTermOf('Whisky') && !hasTermOf('Spirits') ? 'Whisky' : vote.collection;
}

function isPlausibleAbv(abv, collection) {
  const range = ABV_RANGES[collection];
  return abv === null || (range !== undefined && abv >= range.min && abv <= range.max);
}

/** Returns the collection with the most votes. Without any, the container decides, or else Other. */
function selectCollection(wordVotes, numbers) {
  const abv = numbers.isAbvCertain || numbers.hasVolume ? numbers.abv : null;
  const totals = new Map([[numbers.containerCollection ?? 'Other', 0]]);
  for (const vote of [...wordVotes, ...listNumberVotes(numbers)]) {
    const collection = resolveCollection(vote, wordVotes, abv);
    const factor = isPlausibleAbv(abv, collection) ? 1 : IMPLAUSIBLE_ABV_FACTOR;
    totals.set(collection, (totals.get(collection) ?? 0) + vote.weight * factor);
  }
  const [[winner]] = [...totals].sort((first, second) => second[1] - first[1]);
  return winner;
}

module.exports = { isPlausibleAbv, selectCollection };
