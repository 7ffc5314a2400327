// The anonymous ID by which the server counts the allowance and grants Premium.

const INSTALL_ID_KEY = 'installId';

/** Returns `getInstallId()`. Concurrent first calls share one ID; a failed read is retried. */
export function createInstallIdLoader({ secureStorage, generateId }) {
  let installIdPromise = null;

  async function loadInstallId() {
    const storedId = await secureStorage.getItem(INSTALL_ID_KEY);
    if (storedId) return storedId;
    const installId = generateId();
    await secureStorage.setItem(INSTALL_ID_KEY, installId);
    return installId;
  }

  return function getInstallId() {
    installIdPromise ??= loadInstallId().catch((error) => {
      installIdPromise = null;
      throw error;
    });
    return installIdPromise;
  };
}
