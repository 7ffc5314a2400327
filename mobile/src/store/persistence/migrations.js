// The diary's database schema. The format version is SQLite's `user_version`: the number of
// migrations applied. A released migration is never edited; a change appends a new one.
import { NewerFormatError } from '../../lib/errors';

const MIGRATION_1 = `
  CREATE TABLE drinks (
    id TEXT PRIMARY KEY NOT NULL,
    data TEXT NOT NULL,
    CHECK (json_type(data, '$.name') IS 'text'),
    CHECK (json_type(data, '$.collectionId') IS 'text'),
    CHECK (json_type(data, '$.tagIds') IS 'array')
  );
  CREATE TABLE tastings (
    id TEXT PRIMARY KEY NOT NULL,
    data TEXT NOT NULL,
    drink_id TEXT NOT NULL GENERATED ALWAYS AS (data ->> '$.drinkId') STORED
      REFERENCES drinks (id) DEFERRABLE INITIALLY DEFERRED,
    CHECK (json_type(data, '$.tastedAt') IS 'text'),
    CHECK (data ->> '$.rating' BETWEEN 1 AND 10)
  );
  CREATE INDEX tastings_by_drink ON tastings (drink_id);
  CREATE TABLE collections (
    id TEXT PRIMARY KEY NOT NULL,
    data TEXT NOT NULL CHECK (json_type(data, '$.name') IS 'text')
  );
  CREATE TABLE tags (
    id TEXT PRIMARY KEY NOT NULL,
    data TEXT NOT NULL CHECK (json_type(data, '$.name') IS 'text')
  );
  CREATE TABLE wishlist (
    id TEXT PRIMARY KEY NOT NULL,
    data TEXT NOT NULL CHECK (json_type(data, '$.name') IS 'text')
  );
  CREATE TABLE picks (
    id TEXT PRIMARY KEY NOT NULL,
    data TEXT NOT NULL CHECK (json_type(data, '$.choice') IS 'object')
  );
  CREATE TABLE pending_photos (
    id TEXT PRIMARY KEY NOT NULL,
    data TEXT NOT NULL CHECK (json_type(data, '$.photoUri') IS 'text')
  );
  CREATE TABLE settings (
    id TEXT PRIMARY KEY NOT NULL,
    data TEXT NOT NULL CHECK (json_type(data) IS 'object')
  );
`;

const MIGRATIONS = [MIGRATION_1];

/** Applies each pending migration in its own transaction. Throws rather than skip one. */
export async function migrateDatabase(database, migrations = MIGRATIONS) {
  const { user_version: storedVersion } = await database.getFirstAsync('PRAGMA user_version');
  if (storedVersion > migrations.length) {
    throw new NewerFormatError(
      `Stored format version ${storedVersion} exceeds supported version ${migrations.length}`,
    );
  }
  for (let version = storedVersion + 1; version <= migrations.length; version += 1) {
    await database.withTransactionAsync(() =>
      database.execAsync(`${migrations[version - 1]}; PRAGMA user_version = ${version}`),
    );
  }
}
