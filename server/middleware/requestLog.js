// Logs one line per request. It names the matched route rather than the URL, and holds no header,
// address or body, so nothing that a client sent reaches the log.

function createRequestLogger(logger) {
  return function logRequest(req, res, next) {
    const startTime = performance.now();
    res.once('close', () => {
      const fields = {
        method: req.method,
        route: req.route?.path,
        durationMs: Math.round(performance.now() - startTime),
      };
      if (res.headersSent) {
        const { errorCode } = res.locals;
        logger.info({ ...fields, status: res.statusCode, errorCode }, 'Request completed');
      } else {
        logger.info(fields, 'Request aborted');
      }
    });
    next();
  };
}

module.exports = { createRequestLogger };
