// Reads and writes entities as JSON rows. Each table crosses the native boundary as one string,
// which is much faster than one call or one object per row.
import { ignoreFailure } from '../../lib/errors';
import { TABLE_NAMES } from './tables';

export async function readTables(database) {
  const tables = {};
  for (const tableName of TABLE_NAMES) {
    const { entities } = await database.getFirstAsync(
      `SELECT group_concat(data) AS entities FROM (SELECT data FROM ${tableName} ORDER BY rowid)`,
    );
    tables[tableName] = JSON.parse(`[${entities ?? ''}]`);
  }
  return tables;
}

async function writeTableChange(database, { tableName, upserts, deletedIds }) {
  if (deletedIds.length > 0) {
    await database.runAsync(
      `DELETE FROM ${tableName} WHERE id IN (SELECT value FROM json_each(?))`,
      [JSON.stringify(deletedIds)],
    );
  }
  if (upserts.length > 0) {
    // SQLite's parser needs a WHERE clause between INSERT ... SELECT and ON CONFLICT.
    await database.runAsync(
      `INSERT INTO ${tableName} (id, data)
       SELECT value ->> '$.id', value FROM json_each(?) WHERE true
       ON CONFLICT (id) DO UPDATE SET data = excluded.data`,
      [JSON.stringify(upserts)],
    );
  }
}

/** Applies `changes` (`{ tableName, upserts, deletedIds }`) in one transaction. */
export async function writeChanges(database, changes) {
  await database.withTransactionAsync(async () => {
    for (const change of changes) await writeTableChange(database, change);
  });

  // Deleted text stays in the write-ahead log until it is truncated. The transaction is already
  // committed, so a failed truncation is not a failed write; the next deletion repeats it.
  if (changes.some(({ deletedIds }) => deletedIds.length > 0)) {
    await ignoreFailure(database.execAsync('PRAGMA wal_checkpoint(TRUNCATE)'));
  }
}
