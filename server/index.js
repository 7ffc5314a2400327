// The production entry point: runs the server with the real stores' purchase verifiers.
const { loadConfig } = require('./config');
const { createPurchaseVerifiers } = require('./lib/billing');
const { exitWithError, runServer } = require('./lifecycle');

async function main() {
  const config = loadConfig();
  await runServer({ config, purchaseVerifiers: createPurchaseVerifiers(config) });
}

main().catch(exitWithError);
