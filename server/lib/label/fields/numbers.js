// Reads a label's numbers (ABV, contents, vintage, age) and removes them from its text.
const { findAbv } = require('../../text/abv');

const MIN_UNMARKED_ABV_CONFIDENCE = 0.8;
const BLEND_PATTERN = /%[^%]*%/;

const VOLUME_PATTERN =
  /(?<![\d.,])\d[\dO]{0,3}(?:[.,]\d{1,3})? ?(?:[mc][l1i]|l|lt|lit(?:re|er|ro)s?|f[l1i]\.? ?[o0]z|pint)\.? ?[e℮]?(?!\p{L})/giu;
const WEIGHT_PATTERN =
  /(?<![\d.,])\d{1,4}(?:[.,]\d{1,2})? ?(?:g|gr|grams?|kg|[o0]z|lbs?)\.? ?[e℮]?(?!\p{L})/giu;

// The standard containers of each trade. Oil and shampoo rarely come in these sizes.
const CONTAINER_PATTERNS = {
  Wine: /^(?:750 ?m|75 ?c|0[.,]75 ?l)/i,
  Spirits: /^(?:700 ?m|70 ?c|0[.,]70? ?l)/i,
  Beer: /^(?:(?:440|568) ?m|1 ?pint)/i,
};
const OTHER_BOTTLE_SIZE_PATTERN = /^(?:(?:330|355|375|473|720) ?m|0[.,]33 ?l|1[26] ?f|\d+ ?c)/i;

const YEAR_PATTERN = /(?<![\d.,/-])(?:1\d|20)\d\d(?![\d%/-]|[.,]\d)/g;
const MIN_VINTAGE = 1950;
const NON_VINTAGE_CONTEXT_PATTERN =
  /(?:\b(?:est[abd'.]{0,4}|established|since|anno|dal|seit|sinds|gegr\p{L}{0,5}|depuis|desde|f[ou]{1,2}nd\p{L}{2,4}|before|end|exp|batch|lot|no|medal|d'or|concours|awards?)|n°)[\s.:]{0,3}(?:[ie][nm]\s?)?$/iu;
const CONTEXT_LENGTH = 24;

const AGES_BY_WORD = { eight: 8, ten: 10, twelve: 12, fifteen: 15, sixteen: 16, eighteen: 18 };
const AGE_NUMBER = [String.raw`\d{1,2}`, ...Object.keys(AGES_BY_WORD)].join('|');
const AGE_UNIT = String.raw`years?|yrs?|a[nñ]os|ans|anni|jahre`;
const AGE_PATTERN = new RegExp(
  String.raw`(?:aged\s?)?(?<!\d|over\s)(${AGE_NUMBER})[\s-]?(?:aged\s)?(${AGE_UNIT})(?:[\s-]?(?:old|d'[aâ]ge|alt))?(?!\p{L})`,
  'giu',
);
const BARE_AGE_PATTERN = /^(?:aged ?)?(1[0-8]|2[015]|30)$/i;
const BARE_NUMBER_PATTERN = /^([1-9]\d{1,3})$/;

// Shares of the largest font size from which a number without a unit belongs to the name.
const MIN_BARE_AGE_SIZE = 0.4;
const MIN_BARE_NUMBER_SIZE = 1;

const PRICE_PATTERN = /(?:[$€£] ?\d{1,3}|\d[.,]\d\d ?[€$]?)$/gm;

/** A bare percentage counts only if it was read clearly and is not one share of a blend. */
function findLineAbv({ text, confidence }) {
  const match = findAbv(text);
  const isDoubtful = confidence < MIN_UNMARKED_ABV_CONFIDENCE || BLEND_PATTERN.test(text);
  return match?.notation === 'unmarked' && isDoubtful ? null : match;
}

function findLabelAbv(lines) {
  const matches = lines.map(findLineAbv).filter(Boolean);
  return matches.find(({ notation }) => notation === 'explicit') ?? matches.at(-1);
}

function findVintage(text) {
  const currentYear = new Date().getFullYear();
  const match = Array.from(text.matchAll(YEAR_PATTERN)).find(({ 0: year, index }) => {
    const context = text.slice(Math.max(0, index - CONTEXT_LENGTH), index);
    const isInRange = Number(year) >= MIN_VINTAGE && Number(year) <= currentYear;
    return isInRange && !NON_VINTAGE_CONTEXT_PATTERN.test(context);
  });
  return match?.[0] ?? null;
}

function findBareNumber(lines, pattern, minRelativeSize) {
  const minFontSize = minRelativeSize * Math.max(...lines.map((line) => line.fontSize));
  const line = lines.find(({ text, fontSize }) => fontSize >= minFontSize && pattern.test(text));
  return line ? pattern.exec(line.text)[1] : null;
}

function findAgeStatement(text) {
  const [match] = text.matchAll(AGE_PATTERN);
  if (!match) return null;
  const [, number, unit] = match;
  const yearCount = AGES_BY_WORD[number.toLowerCase()] ?? number;
  return `${yearCount} ${/^y/i.test(unit) ? 'Years' : unit.replace(/anos/i, 'Años')}`;
}

/** Returns the numbers in `lines`. `vintage`, `age` and `nameNumber` are strings or null. */
function readNumbers(lines) {
  const text = lines.map((line) => line.text).join('\n');
  const abvMatch = findLabelAbv(lines);
  const volumes = text.match(VOLUME_PATTERN) ?? [];
  const hasVolumeOf = (pattern) => volumes.some((volume) => pattern.test(volume));
  const containerCollection =
    Object.keys(CONTAINER_PATTERNS).find((name) => hasVolumeOf(CONTAINER_PATTERNS[name])) ?? null;
  const vintage = findVintage(text);
  return {
    abv: abvMatch?.abv ?? null,
    isAbvCertain: abvMatch !== undefined && abvMatch.notation !== 'unmarked',
    hasVolume: volumes.length > 0,
    hasBottleSize: containerCollection !== null || hasVolumeOf(OTHER_BOTTLE_SIZE_PATTERN),
    containerCollection,
    vintage,
    age: findAgeStatement(text) ?? findBareNumber(lines, BARE_AGE_PATTERN, MIN_BARE_AGE_SIZE),
    nameNumber: findBareNumber(lines, BARE_NUMBER_PATTERN, MIN_BARE_NUMBER_SIZE),
    priceCount: text.match(PRICE_PATTERN)?.length ?? 0,
  };
}

function removeAbv(text) {
  const match = findAbv(text);
  return match ? removeAbv(`${text.slice(0, match.start)} ${text.slice(match.end)}`) : text;
}

/** Returns `text` without its ABV, proof, contents, age and years. */
function removeNumbers(text) {
  return removeAbv(text)
    .replace(VOLUME_PATTERN, ' ')
    .replace(WEIGHT_PATTERN, ' ')
    .replace(AGE_PATTERN, ' ')
    .replace(YEAR_PATTERN, ' ')
    .replace(/\s+/g, ' ')
    .trim();
}

module.exports = { readNumbers, removeNumbers };
