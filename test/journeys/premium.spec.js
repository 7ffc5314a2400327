import { addHours } from 'date-fns/addHours';
import { expect, test } from './support/fixtures';
import { renderLabelPhoto } from './support/photos';
import { describeDrinks, pickFromPastedMenu } from './support/steps';

test.describe('when a free user saves drink 31', () => {
  test.beforeEach(async ({ app }) => {
    await app.openWithDiary({ drinks: describeDrinks(30) });
    await app.saveNewDrink({ Name: 'Harbor IPA' });
  });

  async function subscribeWithOutcome(app, outcome) {
    await app.pressButton(/^Subscribe for/);
    await app.answerDialog(outcome);
  }

  test('acceptance 4: the Paywall appears and no drink is created', async ({ app, page }) => {
    await expect(app.getText('Make room for more drinks')).toBeVisible();
    await page.reload();
    await expect(app.getText('30 drinks')).toBeVisible();
  });

  test('what was typed survives the Paywall', async ({ app }) => {
    await app.pressButton('Close');
    await expect(app.getField('Name')).toHaveValue('Harbor IPA');
  });

  test('buying Premium saves that drink', async ({ app }) => {
    await subscribeWithOutcome(app, 'success');
    await app.saveTasting({ rating: 8 });
    await expect(app.getText('31 drinks')).toBeVisible();
    await expect(app.getByRole('button', /^Harbor IPA/)).toBeVisible();
  });

  test('a pending purchase carries on once the store reports it', async ({ app }) => {
    await subscribeWithOutcome(app, 'pending');
    await expect(app.getText(/waiting for approval/)).toBeVisible();
    await expect(app.getByRole('heading', 'New tasting')).toBeVisible();
  });

  test('a failed purchase is shown on the Paywall', async ({ app }) => {
    await subscribeWithOutcome(app, 'error');
    await expect(app.getText(/The store couldn’t complete that/)).toBeVisible();
  });
});

test("acceptance 5: after today's scan, Scan opens the Paywall without a request", async ({
  app,
  page,
}) => {
  await app.openWithDiary({ settings: { analyticsOn: false } });
  await app.openAddAction('Scan with camera');
  await app.choosePhoto(await renderLabelPhoto());
  await app.pressButton('Save');
  await app.saveTasting();

  const apiRequests = [];
  page.on(
    'request',
    (request) => request.resourceType() === 'xhr' && apiRequests.push(request.url()),
  );
  await app.openAddAction('Scan with camera');
  await expect(app.getText('You’ve used today’s free scan')).toBeVisible();
  expect(apiRequests).toEqual([]);
});

test('acceptance 6: two days after the third pick, the Paywall shows the next free date', async ({
  app,
  page,
  timezoneId,
}) => {
  await app.openWithDiary();
  await app.openAddAction('Smart Pick');
  for (let pickCount = 0; pickCount < 3; pickCount += 1) {
    await pickFromPastedMenu(app);
    await app.pressButton('Back');
  }
  const lastPickTime = new Date();

  await page.clock.install({ time: addHours(lastPickTime, 2 * 24) });
  await page.reload();
  await app.openAddAction('Smart Pick');
  const expectedDate = addHours(lastPickTime, 7 * 24).toLocaleDateString('en-US', {
    dateStyle: 'medium',
    timeZone: timezoneId,
  });
  await expect(app.getText(`Your next free Smart Pick is on ${expectedDate}.`)).toBeVisible();
});
