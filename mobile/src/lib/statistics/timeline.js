// The rows of the timeline.
import { groupBy } from '../arrays';
import { getTastingDay } from '../dates';

/** Returns a flat list, newest first, in which each `YYYY-MM-DD` string precedes its tastings. */
export function buildTimelineRows(sortedTastings) {
  const tastingsByDay = groupBy(sortedTastings, getTastingDay);
  // Across time zones, the order of instants is not always the order of calendar days.
  const days = [...tastingsByDay.keys()].sort().reverse();
  const rows = [];
  for (const day of days) {
    rows.push(day);
    for (const tasting of tastingsByDay.get(day)) rows.push(tasting);
  }
  return rows;
}

export function isDayRow(row) {
  return typeof row === 'string';
}
