// Durations in milliseconds, and UTC calendar days.

const MS_PER_MINUTE = 60 * 1000;
const MS_PER_HOUR = 60 * MS_PER_MINUTE;
const MS_PER_DAY = 24 * MS_PER_HOUR;

/** Returns the UTC calendar day of `time`, a Date or a timestamp, as YYYY-MM-DD. */
function formatUtcDate(time) {
  return new Date(time).toISOString().split('T')[0];
}

module.exports = { MS_PER_DAY, MS_PER_HOUR, MS_PER_MINUTE, formatUtcDate };
