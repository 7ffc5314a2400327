import { expect, test } from './support/fixtures';

async function listRateReminders(app) {
  return (await app.listReminders()).filter(({ id }) => id.startsWith('rate:'));
}

test.beforeEach(async ({ app, page }) => {
  await page.clock.install({ time: new Date('2026-03-10T21:00:00+01:00') });
  await app.openWithDiary();
  await app.saveNewDrink({ Name: 'Harbor IPA' });
  await app.saveTasting();
});

test('acceptance 10: an unrated tasting has one reminder at 10:00, until it is rated', async ({
  app,
}) => {
  await expect
    .poll(() => listRateReminders(app))
    .toMatchObject([{ date: new Date('2026-03-11T10:00:00+01:00') }]);
  await app.pressButton(/^Harbor IPA/);
  await app.pressButton(/^Mar 10/);
  await app.saveTasting({ rating: 7 });
  await expect.poll(() => listRateReminders(app)).toEqual([]);
});

test('tapping the reminder opens its tasting', async ({ app, page }) => {
  await page.evaluate(() => globalThis.aftersipServices.reminders.simulateTap('rate:2026-03-10'));
  await expect(app.getByRole('heading', 'Edit tasting')).toBeVisible();
});

test('turning the switch off cancels the reminder', async ({ app }) => {
  await app.openTab('Settings');
  await app.getByRole('switch', 'Unrated tastings').click();
  await expect.poll(() => listRateReminders(app)).toEqual([]);
});
