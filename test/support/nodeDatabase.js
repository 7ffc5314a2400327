// Real SQLite on one connection, behind the part of expo-sqlite's interface that the app uses.
import Database from 'libsql';

export function openNodeDatabase(filePath = ':memory:') {
  const connection = new Database(filePath);

  return {
    execAsync: async (sql) => connection.exec(sql),
    runAsync: async (sql, parameters = []) => connection.prepare(sql).run(parameters),
    getFirstAsync: async (sql, parameters = []) =>
      connection.prepare(sql).all(parameters)[0] ?? null,
    closeAsync: async () => connection.close(),

    async withTransactionAsync(task) {
      await this.execAsync('BEGIN');
      await task()
        .then(() => this.execAsync('COMMIT'))
        .catch(async (error) => {
          await this.execAsync('ROLLBACK');
          throw error;
        });
    },
  };
}
