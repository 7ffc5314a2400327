// A real SQLite file whose statements can be made to fail, stall or end in a crash.
import { copyFileSync, existsSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { openNodeDatabase } from '../../support/nodeDatabase';

const STATEMENT_METHODS = ['execAsync', 'runAsync', 'getFirstAsync'];
const STALL_MS = 15;
const UNLIMITED_PAGE_COUNT = 2 ** 30;

export function createFaultyDisk() {
  const directory = mkdtempSync(path.join(tmpdir(), 'aftersip-faults-'));
  let generation = 0;
  let connection = null;
  let armedFault = null;

  const getFilePath = (fileGeneration, suffix = '') =>
    path.join(directory, `${fileGeneration}.db${suffix}`);

  async function runStatement(execute) {
    const fault = armedFault;
    if (!fault) return execute();
    fault.remainingCount -= 1;
    if (fault.remainingCount >= 0) return execute();

    armedFault = null;
    if (fault.kind === 'error') throw new Error('disk I/O error');
    if (fault.kind === 'stall') return sleep(STALL_MS).then(execute);
    // The process dies after the statement ran and before the app hears of it.
    await execute();
    fault.onCrash();
    return new Promise(() => {});
  }

  return {
    /** Opens a copy of the files as they are now, as a new process would find them. */
    async openDatabase() {
      for (const suffix of ['', '-wal']) {
        const sourcePath = getFilePath(generation, suffix);
        if (existsSync(sourcePath)) copyFileSync(sourcePath, getFilePath(generation + 1, suffix));
      }
      await connection?.closeAsync();
      generation += 1;
      const database = openNodeDatabase(getFilePath(generation));
      connection = database;
      const wrapMethod = (name) => [
        name,
        (...parameters) => runStatement(() => database[name](...parameters)),
      ];
      return { ...database, ...Object.fromEntries(STATEMENT_METHODS.map(wrapMethod)) };
    },

    /**
     * Runs `task` with `fault` (`{ kind, statementIndex }` or null), where `kind` is "error",
     * "stall", "crash" or "full". Resolves with "confirmed", "failed" or "crashed".
     */
    async runWithFault(fault, task) {
      // SQLite raises a page limit that is too low to the file's current size.
      if (fault?.kind === 'full') await connection.execAsync('PRAGMA max_page_count = 1');
      const outcome = await new Promise((resolve) => {
        if (fault && fault.kind !== 'full') {
          armedFault = {
            kind: fault.kind,
            remainingCount: fault.statementIndex,
            onCrash: () => resolve('crashed'),
          };
        }
        task().then(
          () => resolve('confirmed'),
          () => resolve('failed'),
        );
      });
      armedFault = null;
      if (fault?.kind === 'full')
        await connection.execAsync(`PRAGMA max_page_count = ${UNLIMITED_PAGE_COUNT}`);
      return outcome;
    },

    async deleteFiles() {
      await connection.closeAsync();
      rmSync(directory, { recursive: true });
    },
  };
}
