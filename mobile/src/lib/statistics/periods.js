// The periods of the statistics and the timeline.
import { subDays } from 'date-fns/subDays';
import { findPartitionIndex } from '../arrays';

const PERIOD_DAYS = { month: 30, quarter: 90, year: 365, all: null };

export const PERIODS = Object.keys(PERIOD_DAYS);

/** Returns the first instant of `period`, or null for all time. */
export function getPeriodStart(period, now) {
  return PERIOD_DAYS[period] === null ? null : subDays(now, PERIOD_DAYS[period]);
}

/** Returns the slice indices of the tastings in [now − N days, now]. */
export function findPeriodRange(sortedTastings, period, now) {
  const periodStart = getPeriodStart(period, now);
  if (periodStart === null) return { startIndex: 0, endIndex: sortedTastings.length };

  const getTime = ({ tastedAt }) => Date.parse(tastedAt);
  return {
    startIndex: findPartitionIndex(sortedTastings, (tasting) => getTime(tasting) > now),
    endIndex: findPartitionIndex(sortedTastings, (tasting) => getTime(tasting) >= periodStart),
  };
}
