// Prints event and crash counts: npm run analytics:summary [-- --days 7]
const { parseArgs } = require('node:util');

const { loadConfig } = require('./config');
const { openDatabase } = require('./db');
const { RETENTION_DAYS, summarizeEvents } = require('./lib/analytics');
const { formatSummary } = require('./lib/analytics/formatSummary');
const { exitWithError } = require('./lifecycle');

function parseDayCount() {
  const { values } = parseArgs({ options: { days: { type: 'string', default: '30' } } });
  const dayCount = Number(values.days);
  if (!Number.isInteger(dayCount) || dayCount < 1 || dayCount > RETENTION_DAYS) {
    throw new Error(`--days must be an integer from 1 to ${RETENTION_DAYS}, got "${values.days}"`);
  }
  return dayCount;
}

async function main() {
  const dayCount = parseDayCount();
  const db = await openDatabase(loadConfig().database);
  console.log(formatSummary(await summarizeEvents(db, { dayCount, now: new Date() })));
  db.close();
}

main().catch(exitWithError);
