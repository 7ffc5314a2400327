// Reads the age statement in the name of a whisky or another spirit.
const { SPIRIT_COLLECTIONS } = require('@aftersip/common/collections');

// Outside this range a number without a unit is more often an edition or a proof than an age.
const MIN_BARE_AGE = 8;
const MAX_BARE_AGE = 45;

const AGE_UNIT_PATTERN =
  /(?<=\d)[ -]?(?:(?:years?|yrs?)(?:[ -]old)?|y\.?o?|ans|a[nñ]os|anni|jahre|jaar)\b/i;
const STATED_AGE_PATTERN = new RegExp(
  String.raw`(?<![\d.,])\d{1,2}(?=${AGE_UNIT_PATTERN.source})`,
  'i',
);
const BARE_NUMBER_PATTERN =
  /(?<![\d.,/#'-]|\b(?:no|batch|cask|edition|release)\.? ?)\d{1,2}(?!\w|[.,/]\d| ?(?:[%°]|[cm]l\b))/gi;

/** Returns the age in years, or null. A number inside one of `matches` ("Monkey 47") is no age. */
function findAge(name, { collection, matches }) {
  if (!SPIRIT_COLLECTIONS.includes(collection)) return null;
  const statedAge = STATED_AGE_PATTERN.exec(name);
  if (statedAge) return Number(statedAge[0]);

  const nameMatches = matches.filter((match) => match.field === 'name');
  const bareAge = [...name.matchAll(BARE_NUMBER_PATTERN)]
    .filter(({ index }) => !nameMatches.some(({ start, end }) => start <= index && index < end))
    .map(([digits]) => Number(digits))
    .find((age) => age >= MIN_BARE_AGE && age <= MAX_BARE_AGE);
  return bareAge ?? null;
}

/** Returns `name` without the unit of its age: "Oban 14 Year Old" becomes "Oban 14". */
function removeAgeUnit(name) {
  return name.replace(AGE_UNIT_PATTERN, '');
}

module.exports = { findAge, removeAgeUnit };
