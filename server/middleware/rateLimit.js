// Limits requests per client address. The counters live in this process's memory.
const { MS_PER_MINUTE } = require('@aftersip/common/time');
const { rateLimit } = require('express-rate-limit');

const { ApiError } = require('../lib/errors');

function createRateLimiter(limitPerMinute) {
  return rateLimit({
    windowMs: MS_PER_MINUTE,
    limit: limitPerMinute,
    standardHeaders: true,
    legacyHeaders: false,
    // Ignoring forwarding headers is intended unless TRUSTED_PROXY_COUNT is set.
    validate: { xForwardedForHeader: false, forwardedHeader: false },
    handler: (_req, _res, next) => {
      next(new ApiError('rate_limited', `More than ${limitPerMinute} requests in one minute`));
    },
  });
}

module.exports = { createRateLimiter };
