// Enforces the free tier. An install is charged only after its answer exists, so a refusal, a
// failed read, a dropped connection or a server crash leaves nothing to refund.
const {
  PREMIUM_ALLOWANCE,
  computeAllowance,
  recordPick,
  recordScan,
} = require('@aftersip/common/allowance');

const { ApiError } = require('../errors');
const { compareAndSwapUsage, readUsage } = require('./usageTable');

const FEATURES = {
  scan: { countField: 'scansLeft', nextFreeField: 'nextScanDate', recordUse: recordScan },
  pick: { countField: 'picksLeft', nextFreeField: 'nextPickAt', recordUse: recordPick },
};

function assertAllowanceLeft(allowance, feature) {
  const { countField, nextFreeField } = FEATURES[feature];
  if (allowance[countField] === 0) {
    throw new ApiError('quota_used', `No free ${feature} is left`, {
      details: { nextFreeAt: allowance[nextFreeField], allowance },
    });
  }
}

function createQuota({ db, entitlements, getNow }) {
  /** Returns `{ premium, expiresAt, allowance }` for the install. */
  async function getStatus({ installId, localDate }) {
    const entitlement = await entitlements.getEntitlement(installId);
    if (entitlement.premium) return { ...entitlement, allowance: PREMIUM_ALLOWANCE };
    const usage = await readUsage(db, installId);
    return { ...entitlement, allowance: computeAllowance(usage, { localDate, now: getNow() }) };
  }

  // A swap fails only when another request was charged, so the allowance bounds the retries.
  async function chargeInstall({ feature, installId, localDate, signal }) {
    while (true) {
      const usage = await readUsage(db, installId);
      const time = { localDate, now: getNow() };
      assertAllowanceLeft(computeAllowance(usage, time), feature);
      signal.throwIfAborted();
      const nextUsage = FEATURES[feature].recordUse(usage, time);
      const isCharged = await compareAndSwapUsage(db, installId, nextUsage);
      if (isCharged) return computeAllowance(nextUsage, time);
    }
  }

  /**
   * Runs `buildAnswer` as one use of `request.feature` ('scan' or 'pick') and returns its result
   * with the remaining `allowance`. `request` also has `installId`, `localDate` and `signal`.
   */
  async function runMetered(request, buildAnswer) {
    const { premium, allowance } = await getStatus(request);
    assertAllowanceLeft(allowance, request.feature);
    const answer = await buildAnswer();
    return { ...answer, allowance: premium ? allowance : await chargeInstall(request) };
  }

  return { getStatus, runMetered };
}

module.exports = { createQuota };
