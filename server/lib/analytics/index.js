// Stores usage and diagnostic events as daily counters, bounded in age and in number.
const { MS_PER_DAY, formatUtcDate } = require('@aftersip/common/time');

const RETENTION_DAYS = 90;
// App versions and crash positions come from clients, so their combinations need a bound.
const MAX_DAILY_COUNTERS_PER_EVENT = 500;

const INCREMENT_COUNTER_SQL = `
  UPDATE event_counts SET count = count + 1
  WHERE (day, name, platform, app_version, properties)
      = (:day, :name, :platform, :appVersion, :properties)`;

const CREATE_COUNTER_SQL = `
  INSERT OR IGNORE INTO event_counts (day, name, platform, app_version, properties, count)
  SELECT :day, :name, :platform, :appVersion, :properties, 0
  WHERE (SELECT count(*) FROM event_counts WHERE day = :day AND name = :name) < :counterLimit`;

function computeFirstDay({ dayCount, now }) {
  return formatUtcDate(now.getTime() - (dayCount - 1) * MS_PER_DAY);
}

/** Counts the events of a validated batch and deletes counters past the retention period. */
async function recordEvents(db, { platform, appVersion, events }, now) {
  const day = formatUtcDate(now);
  const countStatements = events.flatMap(({ name, properties }) => {
    const args = { day, name, platform, appVersion, properties: JSON.stringify(properties) };
    return [
      { sql: CREATE_COUNTER_SQL, args: { ...args, counterLimit: MAX_DAILY_COUNTERS_PER_EVENT } },
      { sql: INCREMENT_COUNTER_SQL, args },
    ];
  });
  const deleteStatement = {
    sql: 'DELETE FROM event_counts WHERE day < ?',
    args: [computeFirstDay({ dayCount: RETENTION_DAYS, now })],
  };
  await db.batch([deleteStatement, ...countStatements], 'write');
}

/** Returns `{ firstDay, usage, crashes }` for the last `dayCount` UTC days, including today. */
async function summarizeEvents(db, { dayCount, now }) {
  const firstDay = computeFirstDay({ dayCount, now });
  const usage = await db.execute({
    sql: `SELECT name, properties, sum(count) AS total FROM event_counts
          WHERE day >= ? AND name <> 'crash'
          GROUP BY name, properties ORDER BY name, total DESC`,
    args: [firstDay],
  });
  const crashes = await db.execute({
    sql: `SELECT platform, app_version AS appVersion, properties, sum(count) AS total
          FROM event_counts WHERE day >= ? AND name = 'crash'
          GROUP BY platform, app_version, properties ORDER BY total DESC`,
    args: [firstDay],
  });
  const parseRow = (row) => ({ ...row, properties: JSON.parse(row.properties) });
  return { firstDay, usage: usage.rows.map(parseRow), crashes: crashes.rows.map(parseRow) };
}

module.exports = { MAX_DAILY_COUNTERS_PER_EVENT, RETENTION_DAYS, recordEvents, summarizeEvents };
