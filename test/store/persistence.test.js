import { mkdtempSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { NewerFormatError } from '@aftersip/mobile/src/lib/errors';
import { createAppStore } from '@aftersip/mobile/src/store/createAppStore';
import { diffEntities } from '@aftersip/mobile/src/store/persistence/diffEntities';
import { migrateDatabase } from '@aftersip/mobile/src/store/persistence/migrations';
import { createDrink } from '@aftersip/mobile/src/store/thunks/drinks';
import { deleteAllData } from '@aftersip/mobile/src/store/thunks/settings';
import { createTasting } from '@aftersip/mobile/src/store/thunks/tastings';
import fc from 'fast-check';
import formatOneState from '../fixtures/diary-format-1.json';
import { openNodeDatabase } from '../support/nodeDatabase';
import { openTestStore } from '../support/openTestStore';
import { createTestServices } from '../support/testServices';

const DRINK = { name: 'Harbor IPA', collectionId: 'beer' };
const openStoreOver = (database) => createAppStore(createTestServices({ database }));

let directory;
let databaseFile;

beforeEach(() => {
  directory = mkdtempSync(path.join(tmpdir(), 'aftersip-'));
  databaseFile = path.join(directory, 'diary.db');
});
afterEach(() => rmSync(directory, { recursive: true }));

describe('saving', () => {
  test('any text survives a restart unchanged', async () => {
    const name = `'); DROP TABLE drinks; -- "\\ \u0000 \ud83c 🍺\n`;
    const { dispatch, readStoredState } = await openTestStore();
    await dispatch(createDrink({ ...DRINK, name }));
    expect((await readStoredState()).diary.drinks).toMatchObject([{ name }]);
  });

  test('a new tasting writes one row', async () => {
    const { database, dispatch, getDiary } = await openTestStore({
      drinks: [{ ...DRINK, tastings: [{ daysAgo: 1 }, { daysAgo: 9000 }] }],
    });
    const countChanges = async () =>
      (await database.getFirstAsync('SELECT total_changes() AS count')).count;
    const countBefore = await countChanges();
    await dispatch(createTasting(getDiary().drinks[0].id, { tastedAt: '2020-01-01T12:00:00Z' }));
    expect((await countChanges()) - countBefore).toBe(1);
  });

  test('a failed write rejects and leaves the state as it was', async () => {
    const { database, dispatch, getDiary } = await openTestStore();
    await database.execAsync('PRAGMA query_only = ON');
    await expect(dispatch(createDrink(DRINK))).rejects.toMatchObject({ code: 'SQLITE_READONLY' });
    expect(getDiary().drinks).toEqual([]);
  });

  test('retrying a failed write stores the change once', async () => {
    const { database, dispatch, readStoredState } = await openTestStore();
    jest.spyOn(database, 'runAsync').mockRejectedValueOnce(new Error('disk I/O error'));
    await Promise.allSettled([dispatch(createDrink(DRINK)), dispatch(createDrink(DRINK))]);
    expect((await readStoredState()).diary.drinks).toHaveLength(1);
  });

  test('"Delete all data" leaves no text in the database files', async () => {
    const { dispatch } = await openTestStore(
      { drinks: [DRINK] },
      { database: openNodeDatabase(databaseFile) },
    );
    await dispatch(deleteAllData());
    const contents = readdirSync(directory).map((name) =>
      readFileSync(path.join(directory, name), 'latin1'),
    );
    expect(contents.join().includes(DRINK.name)).toBe(false);
  });

  test('applying the diff of two lists to the first gives the second', () => {
    const versions = [0, 1, 2, 3, 4, 5].flatMap((id) => [
      { id, version: 1 },
      { id, version: 2 },
    ]);
    const listArbitrary = fc.uniqueArray(fc.constantFrom(...versions), {
      selector: ({ id }) => id,
    });
    fc.assert(
      fc.property(listArbitrary, listArbitrary, (previous, next) => {
        const { upserts, deletedIds } = diffEntities(previous, next);
        const rows = new Map(previous.map((entity) => [entity.id, entity]));
        deletedIds.forEach((id) => rows.delete(id));
        upserts.forEach((entity) => rows.set(entity.id, entity));
        expect(new Set(rows.values())).toEqual(new Set(next));
      }),
      { seed: 1, numRuns: 2000 },
    );
  });
});

describe('opening', () => {
  test('a diary of format 1 opens whole', async () => {
    const database = openNodeDatabase();
    await database.execAsync(
      readFileSync(path.join(__dirname, '../fixtures/diary-format-1.sql'), 'utf8'),
    );
    expect((await openStoreOver(database)).getState()).toMatchObject(formatOneState);
  });

  test('a damaged file is refused and left unchanged', async () => {
    const damagedContent = 'not a database'.repeat(100);
    writeFileSync(databaseFile, damagedContent);
    await expect(openStoreOver(openNodeDatabase(databaseFile))).rejects.toMatchObject({
      code: 'SQLITE_NOTADB',
    });
    expect(readFileSync(databaseFile, 'utf8')).toBe(damagedContent);
  });

  test('a damaged row is refused and left unchanged', async () => {
    const { database } = await openTestStore({ drinks: [DRINK] });
    await database.execAsync(
      `PRAGMA ignore_check_constraints = ON; UPDATE drinks SET data = '{"na'`,
    );
    await expect(openStoreOver(database)).rejects.toThrow(SyntaxError);
    expect(await database.getFirstAsync('SELECT data FROM drinks')).toEqual({ data: '{"na' });
  });

  test('a newer format is refused', async () => {
    const database = openNodeDatabase();
    await database.execAsync('PRAGMA user_version = 999');
    await expect(openStoreOver(database)).rejects.toThrow(NewerFormatError);
  });

  test('a failed migration is rolled back to the previous version', async () => {
    const database = openNodeDatabase();
    const migrations = ['CREATE TABLE first (id)', 'DROP TABLE first; SELECT * FROM missing'];
    await expect(migrateDatabase(database, migrations)).rejects.toMatchObject({
      code: 'SQLITE_ERROR',
    });
    const query = 'SELECT user_version, name FROM pragma_user_version, sqlite_master';
    expect(await database.getFirstAsync(query)).toEqual({ user_version: 1, name: 'first' });
  });
});
