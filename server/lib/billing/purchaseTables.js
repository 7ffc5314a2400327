// Reads and writes verified purchases and the installs that they serve.

const MAX_INSTALLS_PER_PURCHASE = 5;

/** Returns the purchase that serves the install, or undefined. */
async function findPurchase(db, installId) {
  const { rows } = await db.execute({
    sql: `SELECT store_name AS storeName, purchase_id AS purchaseId,
                 purchase_token AS purchaseToken, expires_at AS expiresAt,
                 verified_at AS verifiedAt, refresh_at AS refreshAt
          FROM activations JOIN purchases USING (store_name, purchase_id)
          WHERE install_id = ?`,
    args: [installId],
  });
  return rows[0];
}

/** Stores `purchase` unless a later verification exists: a slow response cannot undo a refund. */
async function savePurchase(db, purchase) {
  await db.execute({
    sql: `INSERT INTO purchases
            (store_name, purchase_id, purchase_token, expires_at, verified_at, refresh_at)
          VALUES (:storeName, :purchaseId, :purchaseToken, :expiresAt, :verifiedAt, :refreshAt)
          ON CONFLICT DO UPDATE
          SET purchase_token = :purchaseToken, expires_at = :expiresAt,
              verified_at = :verifiedAt, refresh_at = :refreshAt
          WHERE verified_at <= :verifiedAt`,
    args: purchase,
  });
}

async function scheduleRefresh(db, { storeName, purchaseId }, refreshAt) {
  await db.execute({
    sql: 'UPDATE purchases SET refresh_at = ? WHERE store_name = ? AND purchase_id = ?',
    args: [refreshAt, storeName, purchaseId],
  });
}

/**
 * Makes the purchase serve the install. Past the limit the oldest activation is removed: a
 * reinstall can bring a new install ID, so refusing would eventually lock the subscriber out.
 */
async function saveActivation(db, installId, { storeName, purchaseId }) {
  await db.batch(
    [
      {
        sql: 'REPLACE INTO activations (install_id, store_name, purchase_id) VALUES (?, ?, ?)',
        args: [installId, storeName, purchaseId],
      },
      {
        sql: `DELETE FROM activations WHERE id IN (
                SELECT id FROM activations WHERE store_name = ? AND purchase_id = ?
                ORDER BY id DESC LIMIT -1 OFFSET ?
              )`,
        args: [storeName, purchaseId, MAX_INSTALLS_PER_PURCHASE],
      },
    ],
    'write',
  );
}

module.exports = {
  MAX_INSTALLS_PER_PURCHASE,
  findPurchase,
  saveActivation,
  savePurchase,
  scheduleRefresh,
};
