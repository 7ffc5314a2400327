import { expect, test } from './support/fixtures';
import { MENU_TEXT } from './support/photos';

async function logUnratedTasting(app) {
  await app.openWithDiary();
  await app.saveNewDrink({ Name: 'Harbor IPA' });
  await app.saveTasting();
}

async function openTasting(app) {
  await app.pressButton(/^Harbor IPA/);
  await app.pressButton(/[AP]M Not rated$/);
}

async function listRateReminders(app) {
  return (await app.listReminders()).filter(({ id }) => id.startsWith('rate:'));
}

async function tapRateReminder(app) {
  const [{ id }] = await listRateReminders(app);
  await app.page.evaluate((value) => globalThis.aftersipServices.reminders.simulateTap(value), id);
}

test('acceptance 10: an unrated tasting has one reminder at 10:00, until it is rated', async ({
  app,
  page,
}) => {
  await page.clock.install({ time: new Date('2026-03-10T21:00:00+01:00') });
  await logUnratedTasting(app);
  await expect
    .poll(() => listRateReminders(app))
    .toMatchObject([{ date: new Date('2026-03-11T10:00:00+01:00') }]);
  await openTasting(app);
  await app.saveTasting({ rating: 7 });
  await expect.poll(() => listRateReminders(app)).toEqual([]);
});

test.describe('with a rate reminder scheduled', () => {
  test.beforeEach(async ({ app }) => {
    await logUnratedTasting(app);
    await expect.poll(() => listRateReminders(app)).toHaveLength(1);
  });

  test('tapping it opens its tasting', async ({ app }) => {
    await tapRateReminder(app);
    await expect(app.getByRole('heading', 'Edit tasting')).toBeVisible();
  });

  test('tapping it does not open its tasting twice', async ({ app }) => {
    await openTasting(app);
    await tapRateReminder(app);
    await app.pressButton('Cancel');
    await expect(app.getByRole('heading', 'Harbor IPA')).toBeVisible();
  });

  test('a pick that arrives after the tap leaves the tasting open', async ({ app, page }) => {
    await page.route('**/pick', (route) => tapRateReminder(app).then(() => route.continue()));
    await app.openAddAction('Smart Pick');
    await app.pressButton('Paste menu text');
    await app.fillFields({ 'Menu text': MENU_TEXT });
    await app.pressButton('Pick');
    await expect(page.getByText('YOUR PICK')).toBeAttached();
    await app.saveTasting({ rating: 7 });
    await expect(app.getText('YOUR PICK')).toBeVisible();
  });

  test('turning its switch off cancels it', async ({ app }) => {
    await app.openTab('Settings');
    await app.getByRole('switch', 'Unrated tastings').click();
    await expect.poll(() => listRateReminders(app)).toEqual([]);
  });
});
