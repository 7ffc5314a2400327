// Browser journeys: the development app's web export against the real server.
const { defineConfig } = require('@playwright/test');
const { launchOptions, phoneOptions } = require('./dev/browserOptions');

module.exports = defineConfig({
  testDir: 'test/journeys',
  globalSetup: './test/journeys/support/globalSetup.js',
  fullyParallel: true,
  workers: 2,
  timeout: 180_000,
  expect: { timeout: 30_000 },
  reporter: 'list',
  use: { ...phoneOptions, launchOptions, actionTimeout: 30_000, screenshot: 'only-on-failure' },
});
