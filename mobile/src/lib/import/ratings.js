// Converts stars and points to the diary's ratings.
import { MAX_RATING, MIN_RATING } from '@aftersip/common/limits';
import { parseDecimal } from '../numberInput';
import { normalizeNumericCell } from './cells';

const STAR_SCALE = 5;
const POINT_SCALE = 100;
export const RATING_SCALES = [STAR_SCALE, MAX_RATING, 20, POINT_SCALE];

const MAX_CELL_LENGTH = 30;
const FRACTION_PATTERN = /^(.+?)(?:\/|out of|of) ?(\d+)(?: ?stars)?$/i;
const STATED_SCALE_PATTERN = /(?:\/|out of|\b[01] ?[-–]) ?[1-9]\d?\)?$/i;
const STAR_COUNT_PATTERN = /^([\d.,]+) ?(?:stars?|[★⭐*])$/i;
const POINTS_PATTERN = /^(.+?)(?:points?|pts?\.?)$/i;
// NFKC turns "½" into "1⁄2".
const STAR_SYMBOLS_PATTERN = /^([★⭐*]+)(1⁄2)?☆*$/;

// `scale` is null unless the cell states it; `score` is null if the cell is not a number.
function parseScore(cell) {
  const text = normalizeNumericCell(cell).replace(/\ufe0f/g, '');
  if (text === '') return { score: 0, scale: null };
  if (text.length > MAX_CELL_LENGTH) return { score: null, scale: null };

  const fraction = FRACTION_PATTERN.exec(text);
  if (fraction) return { score: parseDecimal(fraction[1]), scale: Number(fraction[2]) };
  const starCount = STAR_COUNT_PATTERN.exec(text);
  if (starCount) return { score: parseDecimal(starCount[1]), scale: STAR_SCALE };
  const symbols = STAR_SYMBOLS_PATTERN.exec(text);
  if (symbols) return { score: symbols[1].length + (symbols[2] ? 0.5 : 0), scale: STAR_SCALE };
  if (text.endsWith('%')) return { score: parseDecimal(text.slice(0, -1)), scale: POINT_SCALE };
  return { score: parseDecimal(POINTS_PATTERN.exec(text)?.[1] ?? text), scale: null };
}

/** Returns the scale of the `cells` that state none, or null if there are no such cells. */
export function inferRatingScale(cells, { header, sourceScale }) {
  const scores = cells
    .map(parseScore)
    .filter(({ score, scale }) => score > 0 && scale === null)
    .map(({ score }) => score)
    .sort((left, right) => left - right);
  if (scores.length === 0) return null;
  if (sourceScale) return sourceScale;

  const headerScale = Number(header.match(/\d+/g)?.pop());
  if (RATING_SCALES.includes(headerScale) || STATED_SCALE_PATTERN.test(header)) return headerScale;

  // The median keeps one mistyped 77 from turning every 7 into a 1.
  const median = scores[Math.floor((scores.length - 1) / 2)];
  if (median > MAX_RATING) return RATING_SCALES.find((scale) => scale >= median) ?? POINT_SCALE;
  const exceedsStarScale = (score) => score > STAR_SCALE && score <= MAX_RATING;
  return scores.some(exceedsStarScale) ? MAX_RATING : STAR_SCALE;
}

/** Returns `{ value }` or `{ error }`. A blank cell and a bare 0 mean unrated. */
export function parseRating(cell, defaultScale) {
  const { score, scale: statedScale } = parseScore(cell);
  if (score === 0 && statedScale === null) return { value: null };

  const scale = statedScale ?? defaultScale;
  if (score === null || !scale || score > scale) return { error: 'skipReasons.rating' };
  return { value: Math.max(Math.round((score * MAX_RATING) / scale), MIN_RATING) };
}
