// Runs the production entry point as a child process, on a free port and a temporary database.
const { spawn } = require('node:child_process');
const { once } = require('node:events');
const { readFileSync } = require('node:fs');
const path = require('node:path');
const readline = require('node:readline');
const { text } = require('node:stream/consumers');

const dotenv = require('dotenv');

const { createDatabaseUrl } = require('./temporaryFiles');
const { waitUntil } = require('./waitUntil');

const ENTRY_FILE = require.resolve('../../index');
// Every setting as an empty variable, which overrides real store credentials in a local .env.
const DEFAULT_ENV = dotenv.parse(readFileSync(path.join(__dirname, '../../../.env.example')));

/** Resolves once the server listens. Rejects with its error output if it exits first. */
async function startServerProcess(settings) {
  const env = {
    ...DEFAULT_ENV,
    HOST: '127.0.0.1',
    PORT: 0,
    DATABASE_URL: createDatabaseUrl(),
    ...settings,
  };
  const child = spawn(process.execPath, [ENTRY_FILE], { env });
  const errorOutput = text(child.stderr);
  const exitEvent = once(child, 'exit');
  const logEntries = [];
  readline.createInterface(child.stdout).on('line', (line) => logEntries.push(JSON.parse(line)));

  function waitForLog(message) {
    return waitUntil(async () => {
      const entry = logEntries.find(({ msg }) => msg === message);
      if (entry || child.exitCode === null) return entry;
      throw new Error(`Server exited with code ${child.exitCode}: ${await errorOutput}`);
    });
  }

  /** Sends SIGTERM and resolves with the exit code. */
  async function stop() {
    child.kill('SIGTERM');
    const [exitCode] = await exitEvent;
    return exitCode;
  }

  const { port } = await waitForLog('Server listening');
  return {
    url: `http://127.0.0.1:${port}`,
    databaseUrl: env.DATABASE_URL,
    pid: child.pid,
    waitForLog,
    stop,
  };
}

module.exports = { DEFAULT_ENV, startServerProcess };
