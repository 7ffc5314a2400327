// POST /events: counts a batch of anonymous usage and diagnostic events.
const { eventBatchSchema } = require('@aftersip/common/events');
const { Router } = require('express');

const { recordEvents } = require('../lib/analytics');
const { parseJsonBody } = require('../middleware/jsonBody');
const { parseInput } = require('../middleware/validation');

function createEventsRouter({ db, getNow }) {
  return Router().post('/events', parseJsonBody, async (req, res) => {
    const batch = parseInput(eventBatchSchema, req.body);
    await recordEvents(db, batch, getNow());
    res.json({ accepted: batch.events.length });
  });
}

module.exports = { createEventsRouter };
