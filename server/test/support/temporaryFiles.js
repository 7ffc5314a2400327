// Files and databases that are deleted when the process exits.
const { randomUUID } = require('node:crypto');
const { mkdtempSync, rmSync, writeFileSync } = require('node:fs');
const os = require('node:os');
const path = require('node:path');
const { pathToFileURL } = require('node:url');

const directory = mkdtempSync(path.join(os.tmpdir(), 'aftersip-'));
process.once('exit', () => rmSync(directory, { recursive: true, force: true }));

/** Returns the URL of a database file that does not exist yet. */
function createDatabaseUrl() {
  return pathToFileURL(path.join(directory, `${randomUUID()}.db`)).href;
}

/** Returns the path of a new file that holds `contents`. */
function writeTemporaryFile(contents) {
  const filePath = path.join(directory, randomUUID());
  writeFileSync(filePath, contents);
  return filePath;
}

module.exports = { createDatabaseUrl, writeTemporaryFile };
