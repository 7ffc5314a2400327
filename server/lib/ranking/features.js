// Turns a drink's profile into the weighted features that the taste model learns from.
const { foldText } = require('@aftersip/common/text');

// The variance of each kind of effect relative to the noise in one rating: a feature needs about
// 1 / weight ratings before half of its observed effect is trusted.
const FEATURE_WEIGHTS = {
  collection: 0.3,
  family: 0.1,
  style: 0.05,
  printedStyle: 0.1,
  producer: 0.2,
  origin: 0.05,
  trait: 0.05,
  smoke: 0.1,
  ingredient: 0.05,
  descriptor: 0.05,
  word: 0.1,
  prior: 0.05,
  age: 0.02,
  vintage: 0.1,
  strength: 0.4,
};

// The effect assumed until the user's ratings say otherwise, in standard deviations of those
// ratings. Strength has none, so a drink never gains from its ABV alone.
const DEFAULT_EFFECTS = { prior: 0.3, age: 0.5, vintage: 0.3 };

const TYPICAL_ABV = new Map([
  ['Beer', 5.5],
  ['Wine', 13],
  ['Whisky', 45],
  ['Spirits', 40],
]);
const MIN_ABV_RATIO = 0.5;
const MAX_ABV_RATIO = 2.5;
const STRENGTH_PER_DOUBLING = 2;

// A young age statement is no worse than none.
const MIN_AGE = 10;
const TYPICAL_AGE = 12;

const VINTAGE_PATTERN = /\b(?:19[5-9]|20[0-4])\d\b/;
const WORD_PATTERN = /\p{L}{3,}/gu;

function measureStrength({ source: { abv }, collection }) {
  if (!Number.isFinite(abv) || !TYPICAL_ABV.has(collection)) return 0;
  const ratio = Math.min(Math.max(abv / TYPICAL_ABV.get(collection), MIN_ABV_RATIO), MAX_ABV_RATIO);
  return STRENGTH_PER_DOUBLING * Math.log2(ratio);
}

function createFeature(kind, label, value) {
  const defaultEffect = DEFAULT_EFFECTS[kind] ?? 0;
  return { key: `${kind}:${label}`, value, weight: FEATURE_WEIGHTS[kind], defaultEffect };
}

/** Each collection has its own slopes: a liking for strong beer says nothing about wine. */
function listNumericFeatures(profile) {
  const { source, collection, age, prior } = profile;
  const valuesByKind = {
    prior,
    age: age ? Math.log2(Math.max(age, MIN_AGE) / TYPICAL_AGE) : 0,
    vintage: Number(collection === 'Whisky' && VINTAGE_PATTERN.test(source.name)),
    strength: measureStrength(profile),
  };
  return Object.entries(valuesByKind)
    .filter(([, value]) => value !== 0)
    .map(([kind, value]) => createFeature(kind, collection, value));
}

function listCategoricalFeatures(profile) {
  const labelsByKind = {
    collection: [profile.collection],
    family: [profile.family],
    style: profile.styles,
    printedStyle: [profile.styleKey],
    producer: [profile.producerKey],
    origin: profile.origins,
    trait: profile.traits,
    // Smoke divides drinkers more than any other trait, and its absence counts too.
    smoke: [profile.traits.includes('smoky') ? 'present' : 'absent'],
    ingredient: profile.ingredients,
    descriptor: profile.descriptors,
    word: [...new Set(foldText(profile.source.name).match(WORD_PATTERN))],
  };
  return Object.entries(labelsByKind).flatMap(([kind, labels]) =>
    labels.filter(Boolean).map((label) => createFeature(kind, label, 1)),
  );
}

/** Returns `[{ key, value, weight, defaultEffect }]`. */
function listFeatures(profile) {
  return [...listCategoricalFeatures(profile), ...listNumericFeatures(profile)];
}

module.exports = { listFeatures };
