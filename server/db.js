// Opens the libSQL database and applies the numbered files in migrations/.
const { mkdirSync, readdirSync, readFileSync } = require('node:fs');
const path = require('node:path');
const { setTimeout: delay } = require('node:timers/promises');
const { fileURLToPath, pathToFileURL } = require('node:url');

const { createClient } = require('@libsql/client');

const MIGRATIONS_DIRECTORY = path.join(__dirname, 'migrations');
const BUSY_TIMEOUT_MS = 5_000;
const LOCK_RETRY_INTERVAL_MS = 20;

function readMigrations() {
  return readdirSync(MIGRATIONS_DIRECTORY)
    .filter((fileName) => fileName.endsWith('.sql'))
    .sort()
    .map((fileName) => ({
      version: Number.parseInt(fileName, 10),
      sql: readFileSync(path.join(MIGRATIONS_DIRECTORY, fileName), 'utf8'),
    }));
}

// The version is read inside the write transaction, so of two processes that start together the
// second one waits and then finds nothing left to apply.
async function applyMigrations(db) {
  const migrations = readMigrations();
  const latestVersion = migrations.at(-1).version;
  const transaction = await db.transaction('write');
  try {
    await transaction.execute(
      'CREATE TABLE IF NOT EXISTS schema_migrations (version INTEGER PRIMARY KEY)',
    );
    const { rows } = await transaction.execute(
      'SELECT max(version) AS version FROM schema_migrations',
    );
    const currentVersion = rows[0].version ?? 0;
    if (currentVersion > latestVersion) {
      throw new Error(
        `Database schema version ${currentVersion} is newer than this server's (${latestVersion})`,
      );
    }
    for (const { version, sql } of migrations) {
      if (version <= currentVersion) continue;
      await transaction.executeMultiple(sql);
      await transaction.execute({
        sql: 'INSERT INTO schema_migrations VALUES (?)',
        args: [version],
      });
    }
    await transaction.commit();
  } finally {
    transaction.close();
  }
}

// SQLite ignores the busy timeout when two processes change the journal mode at once.
async function enableWriteAheadLog(db) {
  const deadline = Date.now() + BUSY_TIMEOUT_MS;
  while (true) {
    try {
      await db.executeMultiple('PRAGMA journal_mode = WAL');
      return;
    } catch (error) {
      if (error.code !== 'SQLITE_BUSY' || Date.now() > deadline) throw error;
      await delay(LOCK_RETRY_INTERVAL_MS);
    }
  }
}

function createParentDirectory(fileUrl) {
  const filePath = fileURLToPath(new URL(fileUrl, pathToFileURL('./')));
  mkdirSync(path.dirname(filePath), { recursive: true });
}

/** Returns a client for the database at `url`, migrated to the latest schema. */
async function openDatabase({ url, authToken }) {
  const isLocalFile = url.startsWith('file:');
  if (isLocalFile) createParentDirectory(url);
  const db = createClient({ url, authToken, timeout: BUSY_TIMEOUT_MS });
  try {
    if (isLocalFile) await enableWriteAheadLog(db);
    await applyMigrations(db);
    return db;
  } catch (error) {
    db.close();
    throw new Error(`Cannot open DATABASE_URL: ${error.message}`, { cause: error });
  }
}

module.exports = { openDatabase };
