// Calendar days (`YYYY-MM-DD`) and wall-clock times, which do not move with the device's zone.
import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';

const DAY_LENGTH = 'YYYY-MM-DD'.length;
const WALL_CLOCK_LENGTH = 'YYYY-MM-DDTHH:mm:ss'.length;

/** Returns the calendar day of `instant` (a Date, timestamp or ISO text) in the device's zone. */
export function getLocalDay(instant) {
  return formatISO(new Date(instant), { representation: 'date' });
}

/** Returns the day of `tasting` in the zone where it was logged. */
export function getTastingDay(tasting) {
  return tasting.tastedAt.slice(0, DAY_LENGTH);
}

/** Returns the ISO date-time `isoText` without its UTC offset. */
export function getWallClockText(isoText) {
  return isoText.slice(0, WALL_CLOCK_LENGTH);
}

/**
 * Returns `tastedAt` with the wall-clock time of the local Date `date`. A tasting from another
 * zone keeps its offset; one from the device's zone takes that zone's offset on the new date.
 */
export function replaceWallClockTime(tastedAt, date) {
  const isInDeviceZone = formatISO(parseISO(tastedAt)) === tastedAt;
  if (isInDeviceZone) return formatISO(date);
  return getWallClockText(formatISO(date)) + tastedAt.slice(WALL_CLOCK_LENGTH);
}
