// Reads and writes an install's free-tier usage.
const { INITIAL_USAGE } = require('@aftersip/common/allowance');

/** Returns the install's usage with the `revision` that `compareAndSwapUsage` checks. */
async function readUsage(db, installId) {
  const { rows } = await db.execute({
    sql: `SELECT scan_date AS scanDate, scan_count AS scanCount, pick_count AS pickCount,
                 last_pick_at AS lastPickAt, revision
          FROM usage WHERE install_id = ?`,
    args: [installId],
  });
  return rows[0] ?? { ...INITIAL_USAGE, revision: 0 };
}

/** Writes `usage` unless the row has changed since `usage.revision`. Returns whether it wrote. */
async function compareAndSwapUsage(db, installId, usage) {
  const { rowsAffected } = await db.execute({
    sql: `INSERT INTO usage (install_id, scan_date, scan_count, pick_count, last_pick_at)
          VALUES (:installId, :scanDate, :scanCount, :pickCount, :lastPickAt)
          ON CONFLICT DO UPDATE
          SET scan_date = :scanDate, scan_count = :scanCount, pick_count = :pickCount,
              last_pick_at = :lastPickAt, revision = revision + 1
          WHERE revision = :revision`,
    args: { installId, ...usage },
  });
  return rowsAffected === 1;
}

module.exports = { compareAndSwapUsage, readUsage };
