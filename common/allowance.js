// The free tier's rules for scans and Smart Picks. The server enforces them and the app displays
// the result.
//
// usage:     { scanDate, scanCount, pickCount, lastPickAt }, stored per install by the server
// allowance: { scansLeft, nextScanDate, picksLeft, nextPickAt }, as the API returns it
//
// Calendar days are YYYY-MM-DD strings, which sort chronologically. Instants are ISO 8601 strings,
// except `now`, which is a Date.
const { MS_PER_DAY, MS_PER_HOUR, formatUtcDate } = require('./time');

const FREE_SCANS_PER_DAY = 1;
const FREE_INITIAL_PICKS = 3;
const PICK_INTERVAL_DAYS = 7;

const MIN_UTC_OFFSET_MS = -12 * MS_PER_HOUR;
const MAX_UTC_OFFSET_MS = 14 * MS_PER_HOUR;

const INITIAL_USAGE = { scanDate: null, scanCount: 0, pickCount: 0, lastPickAt: null };
const PREMIUM_ALLOWANCE = {
  scansLeft: null,
  nextScanDate: null,
  picksLeft: null,
  nextPickAt: null,
};

/** Returns whether `localDate` is the current calendar day in some time zone. */
function isTodaySomewhere(localDate, now) {
  return (
    localDate >= formatUtcDate(now.getTime() + MIN_UTC_OFFSET_MS) &&
    localDate <= formatUtcDate(now.getTime() + MAX_UTC_OFFSET_MS)
  );
}

// The scan day only moves forward, so alternating between time zones yields no extra scans.
function advanceScanDate(usage, localDate) {
  const isNewDay = usage.scanDate === null || localDate > usage.scanDate;
  return isNewDay ? { ...usage, scanDate: localDate, scanCount: 0 } : usage;
}

function computeScanAllowance(usage, localDate) {
  const { scanDate, scanCount } = advanceScanDate(usage, localDate);
  if (scanCount < FREE_SCANS_PER_DAY) {
    return { scansLeft: FREE_SCANS_PER_DAY - scanCount, nextScanDate: null };
  }
  return { scansLeft: 0, nextScanDate: formatUtcDate(Date.parse(scanDate) + MS_PER_DAY) };
}

function computePickAllowance({ pickCount, lastPickAt }) {
  if (pickCount < FREE_INITIAL_PICKS) {
    return { picksLeft: FREE_INITIAL_PICKS - pickCount, nextPickAt: null };
  }
  const nextPickTime = Date.parse(lastPickAt) + PICK_INTERVAL_DAYS * MS_PER_DAY;
  return { picksLeft: 0, nextPickAt: new Date(nextPickTime).toISOString() };
}

/** Returns `allowance` with the scans or the pick restored once their waiting time has passed. */
function refreshAllowance(allowance, { localDate, now }) {
  const { nextScanDate, nextPickAt } = allowance;
  const isScanDue = nextScanDate !== null && localDate >= nextScanDate;
  const isPickDue = nextPickAt !== null && now.getTime() >= Date.parse(nextPickAt);
  return {
    ...allowance,
    ...(isScanDue && { scansLeft: FREE_SCANS_PER_DAY, nextScanDate: null }),
    ...(isPickDue && { picksLeft: 1, nextPickAt: null }),
  };
}

/** Returns the allowance of a free install with the given `usage`. */
function computeAllowance(usage, { localDate, now }) {
  const allowance = { ...computeScanAllowance(usage, localDate), ...computePickAllowance(usage) };
  return refreshAllowance(allowance, { localDate, now });
}

/** Returns `usage` after one more scan. The caller checks the allowance first. */
function recordScan(usage, { localDate }) {
  const currentUsage = advanceScanDate(usage, localDate);
  return { ...currentUsage, scanCount: currentUsage.scanCount + 1 };
}

/** Returns `usage` after one more pick. The caller checks the allowance first. */
function recordPick(usage, { now }) {
  return { ...usage, pickCount: usage.pickCount + 1, lastPickAt: now.toISOString() };
}

module.exports = {
  FREE_INITIAL_PICKS,
  INITIAL_USAGE,
  PREMIUM_ALLOWANCE,
  computeAllowance,
  isTodaySomewhere,
  recordPick,
  recordScan,
  refreshAllowance,
};
