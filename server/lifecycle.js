// Starts and stops the server's parts: the database, the reader, the parser and the HTTP listener.
const { once } = require('node:events');
const http = require('node:http');

const pino = require('pino');

const { createApp } = require('./app');
const { openDatabase } = require('./db');
const { createParser } = require('./lib/parser');
const { createReaderPool } = require('./lib/reader');

const UPLOAD_TIMEOUT_MS = 45_000;
const TIMEOUT_CHECK_INTERVAL_MS = 5_000;
const IDLE_CHECK_INTERVAL_MS = 50;
const SHUTDOWN_TIMEOUT_MS = 60_000;
const SHUTDOWN_SIGNALS = ['SIGTERM', 'SIGINT'];

function trackOpenSockets(httpServer) {
  const sockets = new Set();
  httpServer.on('connection', (socket) => {
    sockets.add(socket);
    socket.once('close', () => sockets.delete(socket));
  });
  return sockets;
}

async function closeHttpServer(httpServer, sockets) {
  function closeIdleConnections() {
    httpServer.closeIdleConnections();
    // Node leaves out connections without a first request, which browsers and proxies open early.
    for (const socket of sockets) {
      if (socket.bytesRead === 0) socket.destroy();
    }
  }

  // A keep-alive connection would otherwise stay open after its response and accept more requests.
  httpServer.prependListener('request', (_req, res) => res.setHeader('Connection', 'close'));
  const idleTimer = setInterval(closeIdleConnections, IDLE_CHECK_INTERVAL_MS);
  const timeoutTimer = setTimeout(() => httpServer.closeAllConnections(), SHUTDOWN_TIMEOUT_MS);
  await once(httpServer.close(), 'close');
  clearInterval(idleTimer);
  clearTimeout(timeoutTimer);
}

/** Serves `app` and returns `{ port, close }`. `close` resolves once requests in flight end. */
async function startHttpServer(app, { host, port }) {
  const httpServer = http.createServer(
    { requestTimeout: UPLOAD_TIMEOUT_MS, connectionsCheckingInterval: TIMEOUT_CHECK_INTERVAL_MS },
    app,
  );
  const sockets = trackOpenSockets(httpServer);
  await once(httpServer.listen({ host, port }), 'listening');
  return { port: httpServer.address().port, close: () => closeHttpServer(httpServer, sockets) };
}

// The listeners stay attached, because a terminal and npm each deliver the same signal.
function waitForShutdownSignal() {
  return new Promise((resolve) => {
    for (const signal of SHUTDOWN_SIGNALS) process.on(signal, resolve);
  });
}

/** Runs the server until SIGTERM or SIGINT, then finishes the requests in flight. */
async function runServer({ config, purchaseVerifiers }) {
  const logger = pino({ level: config.logLevel, base: { pid: process.pid } });
  const db = await openDatabase(config.database);
  const reader = createReaderPool({ ...config.reader, logger });
  const parser = createParser();
  await Promise.all([reader.start(), parser.start()]);

  const app = createApp({ config, db, reader, parser, purchaseVerifiers, logger });
  const httpServer = await startHttpServer(app, config);
  const shutdownSignal = waitForShutdownSignal();
  logger.info({ port: httpServer.port }, 'Server listening');

  logger.info({ signal: await shutdownSignal }, 'Server stopping');
  await httpServer.close();
  await Promise.all([reader.close(), parser.close()]);
  db.close();
}

/** Reports an error that ends a command, such as an invalid setting, and exits with status 1. */
function exitWithError(error) {
  console.error(error.message);
  process.exit(1);
}

module.exports = { exitWithError, runServer, startHttpServer };
