// Counts tastings per day, week, month or year, for the activity chart.
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { eachDayOfInterval } from 'date-fns/eachDayOfInterval';
import { eachMonthOfInterval } from 'date-fns/eachMonthOfInterval';
import { eachYearOfInterval } from 'date-fns/eachYearOfInterval';
import { min } from 'date-fns/min';
import { parseISO } from 'date-fns/parseISO';
import { getLocalDay, getTastingDay } from '../dates';
import { getPeriodStart } from './periods';

// The first unit whose `maxDays` covers the interval is used, which keeps the bars readable.
const BUCKET_UNITS = [
  { unit: 'day', maxDays: 31, listStarts: eachDayOfInterval },
  { unit: 'week', maxDays: 180, listStarts: (range) => eachDayOfInterval(range, { step: 7 }) },
  { unit: 'month', maxDays: 1095, listStarts: eachMonthOfInterval },
  { unit: 'year', maxDays: Infinity, listStarts: eachYearOfInterval },
];

function getChartStart(sortedTastings, period, end) {
  if (period !== 'all') return getPeriodStart(period, end);
  return min([parseISO(getTastingDay(sortedTastings.at(-1))), getPeriodStart('month', end)]);
}

/** `sortedTastings` is the non-empty range of `period`. Buckets are returned oldest first. */
export function buildActivity(sortedTastings, period, today) {
  const end = parseISO(today);
  const start = getChartStart(sortedTastings, period, end);
  const dayCount = differenceInCalendarDays(end, start);
  const { unit, listStarts } = BUCKET_UNITS.find(({ maxDays }) => dayCount <= maxDays);

  const buckets = listStarts({ start, end }).map((date) => ({
    startDay: getLocalDay(date),
    tastingCount: 0,
  }));
  const lastIndex = buckets.length - 1;
  let index = lastIndex;
  for (const { tastedAt } of sortedTastings) {
    while (index > 0 && tastedAt < buckets[index].startDay) index -= 1;
    // An earlier instant in another zone can be on a later day.
    while (index < lastIndex && tastedAt >= buckets[index + 1].startDay) index += 1;
    buckets[index].tastingCount += 1;
  }
  return { unit, buckets };
}
