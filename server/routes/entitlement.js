// GET /entitlement reports an install's Premium status and allowance. POST /entitlement first
// activates a purchase, whether new or restored.
const { datedRequestSchema, purchaseRequestSchema } = require('@aftersip/common/schemas');
const { Router } = require('express');

const { parseJsonBody } = require('../middleware/jsonBody');
const { parseDatedInput, requireInstallId } = require('../middleware/validation');

function createEntitlementRouter({ entitlements, quota, getNow }) {
  const router = Router();

  router.get('/entitlement', requireInstallId, async (req, res) => {
    const { installId } = res.locals;
    const { localDate } = parseDatedInput(datedRequestSchema, req.query, getNow());
    res.json(await quota.getStatus({ installId, localDate }));
  });

  router.post('/entitlement', requireInstallId, parseJsonBody, async (req, res) => {
    const { installId } = res.locals;
    const { localDate, ...purchase } = parseDatedInput(purchaseRequestSchema, req.body, getNow());
    await entitlements.activatePurchase({ installId, ...purchase });
    res.json(await quota.getStatus({ installId, localDate }));
  });

  return router;
}

module.exports = { createEntitlementRouter };
