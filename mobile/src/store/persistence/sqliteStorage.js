// The storage engine for redux-persist: writes only the rows that changed.
import { freeze } from '@reduxjs/toolkit';
import { createTaskQueue } from '../../lib/taskQueue';
import { diffEntities } from './diffEntities';
import { migrateDatabase } from './migrations';
import { readTables, writeChanges } from './rows';
import { convertStateToTables, convertTablesToState, TABLE_NAMES } from './tables';

const CONNECTION_PRAGMAS = `
  PRAGMA journal_mode = WAL;
  PRAGMA synchronous = FULL;
  PRAGMA foreign_keys = ON;
  PRAGMA secure_delete = ON;
`;

function listChanges(storedTables, nextTables) {
  return TABLE_NAMES.map((tableName) => ({
    tableName,
    ...diffEntities(storedTables[tableName], nextTables[tableName]),
  })).filter(({ upserts, deletedIds }) => upserts.length + deletedIds.length > 0);
}

/**
 * Loads the diary, then returns the engine. redux-persist treats a failed read as empty state and
 * writes that back, so the read happens here: an unreadable diary rejects, and no engine exists.
 */
export async function openSqliteStorage(database) {
  await database.execAsync(CONNECTION_PRAGMAS);
  await migrateDatabase(database);
  // Immer would otherwise freeze the whole diary during the first save.
  let storedState = freeze(convertTablesToState(await readTables(database)), true);

  const enqueueWrite = createTaskQueue();
  let lastWrite = Promise.resolve();

  async function writeState(nextState) {
    const changes = listChanges(convertStateToTables(storedState), convertStateToTables(nextState));
    if (changes.length > 0) await writeChanges(database, changes);
    storedState = nextState;
  }

  return {
    getItem: async () => storedState,

    async setItem(_key, stagedState) {
      // redux-persist mutates and reuses `stagedState`.
      const nextState = { ...stagedState };
      lastWrite = enqueueWrite(() => writeState(nextState));
    },

    /** Settles as the most recent write did. redux-persist's own flush() hides failures. */
    waitForLastWrite: () => lastWrite,
  };
}
