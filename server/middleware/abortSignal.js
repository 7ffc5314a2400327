// Lets a route stop its work when the client disconnects.

/** Sets `res.locals.signal`, which aborts when the response has been sent or can no longer be. */
function attachAbortSignal(_req, res, next) {
  const controller = new AbortController();
  res.once('close', () => controller.abort());
  res.locals.signal = controller.signal;
  next();
}

module.exports = { attachAbortSignal };
