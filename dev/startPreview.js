// Serves the web export beside a development server with a temporary database, on free ports.
const { spawn } = require('node:child_process');
const { once } = require('node:events');
const { mkdtempSync, rmSync } = require('node:fs');
const { tmpdir } = require('node:os');
const path = require('node:path');
const readline = require('node:readline');
const { pathToFileURL } = require('node:url');
const express = require('express');
const { exportWeb } = require('./exportWeb');

const HOST = '127.0.0.1';

function waitForPort(apiProcess) {
  return new Promise((resolve, reject) => {
    apiProcess.once('exit', (code) => reject(new Error(`API server exited with code=${code}`)));
    readline.createInterface(apiProcess.stdout).on('line', (line) => {
      const { port } = JSON.parse(line);
      if (port) resolve(port);
    });
  });
}

/** Resolves with `{ url, stopPreview }`. WEB_EXPORT_DIRECTORY names an existing export to reuse. */
async function startPreview() {
  const temporaryDirectory = mkdtempSync(path.join(tmpdir(), 'aftersip-preview-'));
  const webDirectory = process.env.WEB_EXPORT_DIRECTORY ?? path.join(temporaryDirectory, 'web');
  if (!process.env.WEB_EXPORT_DIRECTORY) exportWeb(webDirectory);

  const apiProcess = spawn(process.execPath, [require.resolve('./server')], {
    env: {
      HOST,
      PORT: '0',
      DATABASE_URL: pathToFileURL(path.join(temporaryDirectory, 'server.db')).href,
      RATE_LIMIT_PER_MINUTE: '100000',
    },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const apiExit = once(apiProcess, 'exit');
  const apiPort = await waitForPort(apiProcess);

  const webServer = express().use(express.static(webDirectory)).listen(0, HOST);
  await once(webServer, 'listening');

  async function stopPreview() {
    webServer.close();
    apiProcess.kill();
    await apiExit;
    rmSync(temporaryDirectory, { recursive: true });
  }

  return { url: `http://${HOST}:${webServer.address().port}/?apiPort=${apiPort}`, stopPreview };
}

module.exports = { startPreview };
