// Enforces the free tier. An install is charged only after its result exists, so a refusal, a
// failed read, a dropped connection or a server crash leaves nothing to refund.
const {
  PREMIUM_ALLOWANCE,
  computeAllowance,
  recordPick,
  recordScan,
} = require('@aftersip/common/allowance');

const { ApiError } = require('../errors');
const { createKeyedMutex } = require('./keyedMutex');
const { compareAndSwapUsage, readUsage } = require('./usageTable');

const MAX_LOCK_WAIT_MS = 30_000;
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
  const runExclusive = createKeyedMutex();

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

  async function processRequest(request, computeResult, arrivalTime) {
    request.signal.throwIfAborted();
    const { premium, allowance } = await getStatus(request);
    assertAllowanceLeft(allowance, request.feature);
    if (getNow() - arrivalTime > MAX_LOCK_WAIT_MS) {
      throw new ApiError('busy', 'This install has too many requests in progress');
    }
    const result = await computeResult();
    return { ...result, allowance: premium ? allowance : await chargeInstall(request) };
  }

  /**
   * Runs `computeResult` as one use of `request.feature` ('scan' or 'pick') and returns its result
   * with the remaining `allowance`. `request` also has `installId`, `localDate` and `signal`.
   *
   * An install's requests run one at a time, so that it cannot fill the reading queue with photos
   * that its allowance does not cover. Atomicity across processes comes from `chargeInstall`.
   */
  function runMetered(request, computeResult) {
    const arrivalTime = getNow();
    return runExclusive(request.installId, () =>
      processRequest(request, computeResult, arrivalTime),
    );
  }

  return { getStatus, runMetered };
}

module.exports = { createQuota };
