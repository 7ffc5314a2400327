// Builds the Express app from its parts. It opens no port, file or process of its own.
const cors = require('cors');
const express = require('express');
const helmet = require('helmet');

const { createEntitlements } = require('./lib/billing');
const { createQuota } = require('./lib/quota');
const { createErrorHandler, rejectUnknownRoute } = require('./middleware/errors');
const { createRateLimiter } = require('./middleware/rateLimit');
const { createRequestLogger } = require('./middleware/requestLog');
const { createUploadParser } = require('./middleware/upload');
const { createEntitlementRouter } = require('./routes/entitlement');
const { createEventsRouter } = require('./routes/events');
const { createHealthRouter } = require('./routes/health');
const { createPickRouter } = require('./routes/pick');
const { createScanRouter } = require('./routes/scan');

// Responses depend on the X-Install-Id header, which a shared cache does not key on.
function disableCaching(_req, res, next) {
  res.set('Cache-Control', 'no-store');
  next();
}

function createApp({
  config,
  db,
  reader,
  parser,
  purchaseVerifiers,
  logger,
  getNow = () => new Date(),
}) {
  const entitlements = createEntitlements({ db, purchaseVerifiers, logger, getNow });
  const quota = createQuota({ db, entitlements, getNow });
  const parseUpload = createUploadParser({
    memoryLimitBytes: config.uploadMemoryLimitBytes,
    readerCapacity: config.reader.processCount + config.reader.queueLimit,
  });

  const app = express();
  app.set('trust proxy', config.trustedProxyCount);
  app.set('etag', false);

  app.use(helmet());
  app.use(cors({ origin: config.corsOrigins, exposedHeaders: ['Retry-After'] }));
  app.use(disableCaching);
  // Health probes are frequent, so they are neither logged nor rate-limited.
  app.use(createHealthRouter({ db, reader }));
  app.use(createRequestLogger(logger));
  app.use(createRateLimiter(config.rateLimitPerMinute));

  app.use(createScanRouter({ parseUpload, quota, reader, parser, getNow }));
  app.use(createPickRouter({ parseUpload, quota, reader, parser, getNow }));
  app.use(createEntitlementRouter({ entitlements, quota, getNow }));
  app.use(createEventsRouter({ db, getNow }));

  app.use(rejectUnknownRoute);
  app.use(createErrorHandler(logger));
  return app;
}

module.exports = { createApp };
