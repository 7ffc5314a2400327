import { readFile } from 'node:fs/promises';
import { writeBackup } from '@aftersip/mobile/src/lib/backup/writeBackup';
import { DEFAULT_SETTINGS } from '@aftersip/mobile/src/store/slices/settings';
import { buildDiary } from '../../dev/sample/buildDiary';
import { listSeriousViolations } from './support/axe';
import { expect, test } from './support/fixtures';
import { completeOnboarding, describeDrinks, expectFigures } from './support/steps';

const BACKUP_PATH = require.resolve('../fixtures/backup-format-1.zip');
const SHEET = [
  'Name;Type;Rating;Date',
  'Huila;Coffee;4;03/04/2021',
  'Heather Gold;Mead;3;05/06/2022',
  'Tide Table;Beer;great;07/08/2022',
].join('\n');

async function chooseFile(app, name, content) {
  const fileChooser = app.page.waitForEvent('filechooser');
  await app.pressButton('Choose a file');
  const file = { name, mimeType: 'application/octet-stream', buffer: Buffer.from(content) };
  await (await fileChooser).setFiles(file);
}

async function pressSettingsRow(app, name) {
  await app.openTab('Settings');
  await app.pressButton(name);
}

async function downloadFromSettings(app, rowName) {
  const download = app.page.waitForEvent('download');
  await pressSettingsRow(app, rowName);
  return readFile(await (await download).path());
}

test('a sheet is previewed, corrected and imported from the empty Library', async ({ app }) => {
  await app.openWithDiary();
  await app.pressButton(/^Import from Untappd/);
  await chooseFile(app, 'drinks.csv', SHEET);
  await expectFigures(app, { Drinks: 2, Tastings: 2, 'Your collections': 1 });
  await expect(app.getText('Row 4 · Tide Table')).toBeVisible();
  await expect(app.getByRole('radio', '5')).toBeChecked();

  for (const option of ['10', 'Day first']) {
    await app.chooseOption(option);
    await expect(app.getByRole('radio', option)).toBeChecked();
  }
  await app.pressButton('Import');
  await app.pressButton(/^Huila.*Rated 4 out of 10/);
  await expect(app.getText(/Apr 3, 2021/)).toBeVisible();
});

test.describe('on a German phone with the app in English', () => {
  test.use({ locale: 'de-DE' });

  test('German month names are read', async ({ app }) => {
    await app.openWithDiary({ settings: { language: 'en' } });
    await pressSettingsRow(app, /Import/);
    await chooseFile(app, 'drinks.csv', 'Name;Date\nHuila;3. März 2024');
    await expectFigures(app, { Tastings: 1 });
  });
});

test.describe('when an import would pass the free limit', () => {
  test.beforeEach(async ({ app }) => {
    await app.openWithDiary({ drinks: describeDrinks(29) });
    await pressSettingsRow(app, /Import/);
    await chooseFile(app, 'drinks.csv', SHEET);
    await expect(app.getText(/New drinks that fit: 1 of 2/)).toBeVisible();
  });

  test('the user may take the newest that fit', async ({ app }) => {
    await app.pressButton('Import the newest that fit');
    await expect(app.getText('30 drinks')).toBeVisible();
  });

  test('buying Premium imports everything', async ({ app }) => {
    await app.pressButton('Get Premium');
    await app.pressButton(/^Subscribe for/);
    await app.answerDialog('success');
    await expect(app.getText('31 drinks')).toBeVisible();
  });
});

test('an exported CSV has nothing to add to its own diary', async ({ app }) => {
  await app.openWithDiary({ drinks: [{ name: 'Pils', tastings: [{ rating: 8, notes: '=1+1' }] }] });
  const csv = await downloadFromSettings(app, /Export as CSV/);
  await app.pressButton(/Import/);
  await chooseFile(app, 'export.csv', csv);
  await expect(app.getText('Already in your diary.')).toBeVisible();
  await expect(app.getByRole('button', 'Import')).toBeDisabled();
});

test('a backup brings the diary back after "Delete all data"', async ({ app }) => {
  await app.openWithDiary({ drinks: [{ name: 'Pils', tastings: [{ rating: 8 }] }] });
  const backup = await downloadFromSettings(app, /Back up/);
  await app.pressButton('Delete all data');
  await app.answerDialog('Delete');
  await completeOnboarding(app);

  await pressSettingsRow(app, 'Restore a backup');
  await chooseFile(app, 'backup.zip', backup);
  await expectFigures(app, { Drinks: 1, Tastings: 1 });
  await app.pressButton('Restore');
  await expect(app.getByRole('button', /^Pils.*Rated 8 out of 10/)).toBeVisible();
});

test("a backup's newer edit of a tasting is previewed and restored", async ({ app }) => {
  const description = { drinks: [{ name: 'Pils', tastings: [{}] }], now: new Date(2024, 0) };
  const diary = buildDiary(description);
  const tasting = { ...diary.tastings[0], rating: 9, updatedAt: '2024-06-01T12:00:00.000Z' };
  const chunks = [];
  await writeBackup(
    { diary: { ...diary, tastings: [tasting] }, settings: DEFAULT_SETTINGS, now: new Date() },
    { writeBytes: (bytes) => chunks.push(bytes) },
  );

  await app.openWithDiary(description);
  await pressSettingsRow(app, 'Restore a backup');
  await chooseFile(app, 'backup.zip', Buffer.concat(chunks));
  await expectFigures(app, { Tastings: 1 });
  await app.pressButton('Restore');
  await expect(app.getByRole('button', /^Pils.*Rated 9 out of 10/)).toBeVisible();
});

test("another phone's backup restores with its photo", async ({ app, page }) => {
  await app.openWithDiary();
  await pressSettingsRow(app, 'Restore a backup');
  await chooseFile(app, 'backup.zip', await readFile(BACKUP_PATH));
  await expectFigures(app, { Drinks: 2, Photos: 1 });
  await app.pressButton('Restore');
  await expect(app.getText('2 drinks')).toBeVisible();
  await app.restart();
  const thumbnail = page.locator('img[src^="blob:"]').first();
  await expect.poll(() => thumbnail.evaluate((image) => image.naturalWidth)).toBeGreaterThan(0);
});

test('a truncated backup is refused with its cause', async ({ app }) => {
  await app.openWithDiary();
  await pressSettingsRow(app, 'Restore a backup');
  await chooseFile(app, 'backup.zip', (await readFile(BACKUP_PATH)).subarray(0, 1000));
  await expect(app.getText(/This backup is incomplete/)).toBeVisible();
});

for (const colorScheme of ['light', 'dark']) {
  test.describe(`in the ${colorScheme} theme, no serious axe finding is on`, () => {
    test.use({ colorScheme, contextOptions: { reducedMotion: 'reduce' } });

    async function auditScreen(app, buttonName) {
      await expect(app.getByRole('button', buttonName)).toBeEnabled();
      expect.soft(await listSeriousViolations(app.page), buttonName).toEqual([]);
    }

    test('the Import screen and its preview', async ({ app }) => {
      await app.openWithDiary({ drinks: describeDrinks(29) });
      await pressSettingsRow(app, /Import/);
      await auditScreen(app, 'Choose a file');
      await chooseFile(app, 'drinks.csv', SHEET);
      await auditScreen(app, 'Import the newest that fit');
    });

    test('the Restore screen and its preview', async ({ app }) => {
      await app.openWithDiary();
      await pressSettingsRow(app, 'Restore a backup');
      await auditScreen(app, 'Choose a file');
      await chooseFile(app, 'backup.zip', await readFile(BACKUP_PATH));
      await auditScreen(app, 'Restore');
    });
  });
}
