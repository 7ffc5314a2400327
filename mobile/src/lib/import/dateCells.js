// Parses dates as apps, spreadsheets and people write them.
import { MS_PER_DAY } from '@aftersip/common/time';
import { formatISO } from 'date-fns/formatISO';
import { isValid } from 'date-fns/isValid';
import { parseISO } from 'date-fns/parseISO';
import { getWallClockText } from '../dates';
import { normalizeNumericCell } from './cells';
import { isWord, MONTHS_PER_YEAR, splitDateTokens } from './monthNames';

export const DATE_ORDERS = ['dayFirst', 'monthFirst'];

const MAX_CELL_LENGTH = 60;
// As in POSIX: 68 is 2068, and 69 is 1969.
const TWO_DIGIT_YEAR_PIVOT = 69;
// Spreadsheets count days from here.
const SERIAL_EPOCH = Date.UTC(1899, 11, 30);
const MS_PER_SECOND = 1000;

const SERIAL_PATTERN = /^[2-9]\d{4}(?:[.,]\d+)?$/;
const COMPACT_DAY_PATTERN = /^(\d{4})(\d{2})(\d{2})$/;
const ORDERED_DAY_PATTERN = /^(\d{1,2})([-./ ]) ?(\d{1,2})[-./ ]+\d{2}/;
const TIME_PATTERN =
  /[t ](\d{1,2}):(\d{2})(?::(\d{2})(?:[.,]\d+)?)? ?(?:([ap])\.?m\.?)? ?(z|utc|gmt)?(?:([+-]\d{2}):?(\d{2})?)?$/;
const FILLER_WORD_PATTERN =
  /^(?:st|nd|rd|th|er|of|at|(?:mon|tue|wed|thu|fri|sat|sun)[a-z]*|[年月日년월일])$/;
const ISO_DAY_PATTERN = /^[12]\d{3}-\d{2}-\d{2}$/;

const padNumber = (value) => String(value).padStart(2, '0');

function expandYear(year) {
  if (year.length !== 2) return year;
  return `${Number(year) < TWO_DIGIT_YEAR_PIVOT ? 20 : 19}${year}`;
}

// Returns `[year, month, day]`, of which the last two can be absent.
function orderTokens(tokens, dateOrder) {
  const [first, second, third] = tokens;
  if (/^\d{4}$/.test(first)) return tokens;
  if (third === undefined) return [second, first];
  const isMonthFirst = isWord(first) || (dateOrder === 'monthFirst' && !isWord(second));
  return isMonthFirst ? [expandYear(third), first, second] : [expandYear(third), second, first];
}

function convertDayToIso(text, { dateOrder, monthLookup }) {
  const tokens = splitDateTokens(text.replace(COMPACT_DAY_PATTERN, '$1-$2-$3')).filter(
    (token) => !FILLER_WORD_PATTERN.test(token) && !monthLookup.isLiteral(token),
  );
  if (tokens.length > 3) return null;

  const [year, month = '1', day = '1'] = orderTokens(tokens, dateOrder);
  const monthNumber = isWord(month) ? monthLookup.findMonthNumber(month) : month;
  const isoDay = `${year}-${padNumber(monthNumber)}-${padNumber(day)}`;
  return ISO_DAY_PATTERN.test(isoDay) ? isoDay : null;
}

// `offset` is blank for local time.
function splitTime(text) {
  const match = TIME_PATTERN.exec(text);
  if (!match) return { dayText: text, time: '00:00:00', offset: '' };

  const [, hour, minute, second = '00', meridiem, utcName, offsetHours, offsetMinutes = '00'] =
    match;
  const fullHour = meridiem ? (Number(hour) % 12) + (meridiem === 'p' ? 12 : 0) : hour;
  const namedOffset = utcName ? 'Z' : '';
  return {
    dayText: text.slice(0, match.index),
    time: `${padNumber(fullHour)}:${minute}:${second}`,
    offset: offsetHours ? `${offsetHours}:${offsetMinutes}` : namedOffset,
  };
}

function expandSerialNumber(text) {
  if (!SERIAL_PATTERN.test(text)) return text;
  const seconds = Math.round((Number(text.replace(',', '.')) * MS_PER_DAY) / MS_PER_SECOND);
  return getWallClockText(new Date(SERIAL_EPOCH + seconds * MS_PER_SECOND).toISOString());
}

/**
 * Returns `{ value }`, an ISO date-time with an offset or null for a blank cell, or `{ error }`.
 * `options` is `{ dateOrder, monthLookup }`.
 */
export function parseDateCell(cell, options) {
  const text = expandSerialNumber(normalizeNumericCell(cell)).toLowerCase();
  if (text === '') return { value: null };
  if (text.length > MAX_CELL_LENGTH) return { error: 'skipReasons.date' };

  const { dayText, time, offset } = splitTime(text);
  const isoDay = convertDayToIso(dayText, options);
  const isoText = `${isoDay}T${time}${offset}`;
  const date = isoDay && parseISO(isoText);
  if (!isValid(date)) return { error: 'skipReasons.date' };
  return { value: offset ? isoText : formatISO(date) };
}

/** Returns the order of day and month in `cells`, or null if no cell depends on it. */
export function inferDateOrder(cells, regionOrder) {
  const matches = cells
    .map((cell) => ORDERED_DAY_PATTERN.exec(normalizeNumericCell(cell).replace(/^\p{L}+,? /u, '')))
    .filter(Boolean);
  if (matches.length === 0) return null;

  const countDays = (groupIndex) =>
    matches.filter((match) => Number(match[groupIndex]) > MONTHS_PER_YEAR).length;
  const dayFirstLead = countDays(1) - countDays(3);
  if (dayFirstLead !== 0) return dayFirstLead > 0 ? 'dayFirst' : 'monthFirst';
  // The regions that write dates with dots put the day first.
  return matches[0][2] === '.' ? 'dayFirst' : regionOrder;
}
