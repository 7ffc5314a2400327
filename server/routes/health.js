// GET /health: whether this process can serve requests.
const { Router } = require('express');

const { ApiError } = require('../lib/errors');

function createHealthRouter({ db, reader }) {
  return Router().get('/health', async (_req, res) => {
    if (!reader.isReady()) throw new ApiError('busy', 'The photo reader is not ready');
    try {
      await db.execute('SELECT 1 FROM schema_migrations LIMIT 1');
    } catch (error) {
      throw new ApiError('busy', 'The database is not ready', { cause: error });
    }
    res.json({ status: 'ok' });
  });
}

module.exports = { createHealthRouter };
