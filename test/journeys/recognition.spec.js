import { expect, test } from './support/fixtures';
import { renderDrinksMenuPhoto, renderFoodMenuPhoto, renderLabelPhoto } from './support/photos';
import { completeOnboarding, pickFromPastedMenu } from './support/steps';

test('a new user logs three drinks and gets a pick from a menu photo that names one', async ({
  app,
  page,
}) => {
  await app.open();
  await completeOnboarding(app);
  for (const [name, style, rating] of [
    ['Coal Harbour', 'Stout', 9],
    ['Low Tide', 'IPA', 4],
    ['Bright Field', 'Pilsner', 6],
  ]) {
    await app.saveNewDrink({ Name: name, Style: style });
    await app.saveTasting({ rating });
  }
  await page.reload();
  await expect(app.getText('3 drinks')).toBeVisible();

  await app.submitMenuPhoto(await renderDrinksMenuPhoto());
  await expect(app.getByRole('group', 'Midnight Oat Stout')).toContainText(
    /YOUR PICK.*Coal Harbour, which you rated 9/,
  );
});

test('a scanned label fills the editor', async ({ app }) => {
  await app.openWithDiary();
  await app.openAddAction('Scan with camera');
  await app.choosePhoto(await renderLabelPhoto());
  await expect(app.getField('Name')).toHaveValue(/Monte Claro/);
  await expect(app.getField('Origin')).toHaveValue('Rioja, Spain');
  await expect(app.getField('ABV (%)')).toHaveValue('13.5');
  await expect(app.getByRole('radio', 'Wine')).toBeChecked();
});

test('a camera shot without a label opens a blank editor that keeps the photo', async ({
  app,
  context,
  page,
}) => {
  await context.grantPermissions(['camera']);
  await app.openWithDiary();
  await app.openAddAction('Scan with camera');
  await page.waitForFunction(() => document.querySelector('video')?.readyState === 4);
  await app.pressButton('Take photo');
  await expect(app.getField('Name')).toHaveValue('');
  await expect(app.getByRole('button', 'Change photo')).toBeVisible();
});

test('a food menu is refused', async ({ app }) => {
  await app.openWithDiary();
  await app.submitMenuPhoto(await renderFoodMenuPhoto());
  await expect(app.getText("Couldn't read a drinks menu — try a clearer photo.")).toBeVisible();
});

test.describe('without a connection', () => {
  test.beforeEach(async ({ app, context }) => {
    await app.openWithDiary();
    await expect(app.getText('Log your first drink')).toBeVisible();
    await context.setOffline(true);
  });

  test('acceptance 11: a tasting saves, and Smart Pick needs a connection', async ({ app }) => {
    await app.saveNewDrink({ Name: 'Harbor IPA' });
    await app.saveTasting({ rating: 8 });
    await expect(app.getByRole('img', 'Rated 8 out of 10')).toBeVisible();
    await app.openAddAction('Smart Pick');
    await expect(app.getText('Needs a connection')).toBeVisible();
  });

  test('a menu photo is kept and can be retried after a restart', async ({
    app,
    context,
    page,
  }) => {
    await app.submitMenuPhoto(await renderDrinksMenuPhoto());
    await expect(app.getByRole('button', 'Try again')).toBeVisible();
    await context.setOffline(false);
    await page.reload();
    await app.openAddAction('Smart Pick');
    await app.pressButton('Photograph the menu');
    await app.pressButton('Try again');
    await expect(app.getText('YOUR PICK')).toBeVisible();
  });
});

test.describe('on a result', () => {
  test.beforeEach(async ({ app }) => {
    await app.openWithDiary({ wishlist: [{ name: 'Valley Pilsner' }] });
    await app.openAddAction('Smart Pick');
    await pickFromPastedMenu(app);
  });

  test('any line of the menu can be ordered, and then shows its rating', async ({ app }) => {
    await app.pressButton(/^Pinot Noir/);
    await app.page.getByRole('dialog').getByRole('button', { name: 'I ordered it' }).click();
    await app.saveTasting({ rating: 8 });
    await expect(app.getByRole('button', /^Pinot Noir/)).toContainText('You rated this 8');
  });

  test('a line that is on the wishlist is marked', async ({ app }) => {
    await expect(app.getByRole('button', /^Valley Pilsner/)).toContainText('On your wishlist');
  });

  test('the menu can be filtered by collection', async ({ app }) => {
    await app.getByRole('checkbox', 'Wine').click();
    await expect(app.getByRole('button', /Pinot|Pilsner|Stout/)).toHaveAccessibleName(
      /^Pinot Noir/,
    );
  });

  test('the pick can be reopened later', async ({ app }) => {
    await app.pressButton('Back');
    await app.pressButton('Past picks');
    await app.pressButton(/Solid choice · 3 drinks/);
    await expect(app.getText('YOUR PICK')).toBeVisible();
  });
});
