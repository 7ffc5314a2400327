// `npm run screenshots`: the README's pictures, from the sample diary and the real server.
require('./registerBabel');

const path = require('node:path');
const { renderMenuImage } = require('@aftersip/server/test/support/menuImages');
const { chromium } = require('@playwright/test');
const { AppDriver } = require('../test/journeys/support/AppDriver');
const { launchOptions, phoneOptions } = require('./browserOptions');
const sampleMenu = require('./sample/sampleMenu.json');
const { startPreview } = require('./startPreview');

const OUTPUT_DIRECTORY = path.join(__dirname, '../docs/screenshots');
const SETTLE_MS = 1000;

const SCREENSHOTS = [
  { name: 'library', colorScheme: 'light', openScreen: (app) => app.openTab('Library') },
  {
    name: 'pick',
    colorScheme: 'dark',
    async openScreen(app) {
      await app.submitMenuPhoto(await renderMenuImage(sampleMenu));
      await app.getText('YOUR PICK').waitFor();
    },
  },
  { name: 'drink', colorScheme: 'light', openScreen: (app) => app.pressButton(/^Coal Harbour/) },
  {
    name: 'stats',
    colorScheme: 'dark',
    async openScreen(app) {
      await app.openTab('Stats');
      await app.chooseOption('90 days');
    },
  },
];

async function main() {
  const { url, stopPreview } = await startPreview();
  const browser = await chromium.launch(launchOptions);
  try {
    for (const { name, colorScheme, openScreen } of SCREENSHOTS) {
      const page = await browser.newPage({ ...phoneOptions, colorScheme, deviceScaleFactor: 2 });
      const app = new AppDriver(page, url);
      await app.open('&sample');
      await openScreen(app);
      await page.waitForTimeout(SETTLE_MS);
      await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, `${name}.png`) });
    }
  } finally {
    await browser.close();
    await stopPreview();
  }
}

main();
