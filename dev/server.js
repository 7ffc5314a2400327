// The development entry point: the real server and reader with a stand-in purchase verifier. It
// does not read .env, which may point at a production database.
const { buildDatabaseUrl, parseConfig } = require('@aftersip/server/config');
const { exitWithError, runServer } = require('@aftersip/server/lifecycle');

const { purchaseVerifier } = require('./standIns/purchaseVerifier');

async function main() {
  const config = parseConfig({
    ...process.env,
    DATABASE_URL: process.env.DATABASE_URL || buildDatabaseUrl('development.db'),
  });
  await runServer({
    // The browser preview runs on another port, and so on another origin.
    config: { ...config, corsOrigins: '*' },
    purchaseVerifiers: { ios: purchaseVerifier, android: purchaseVerifier },
  });
}

main().catch(exitWithError);
