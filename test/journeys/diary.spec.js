import { expect, test } from './support/fixtures';
import { renderLabelPhoto } from './support/photos';
import { completeOnboarding, expectFigures } from './support/steps';

const HARBOR_IPA = {
  name: 'Harbor IPA',
  tastings: [
    { rating: 6, daysAgo: 9 },
    { rating: 9, daysAgo: 2, priceMinor: 650, currency: 'EUR', location: 'The Lantern' },
  ],
};

test('acceptance 1: a fresh install has an empty library and zeros in the stats', async ({
  app,
}) => {
  await app.open();
  await completeOnboarding(app);
  await expect(app.getText('Log your first drink')).toBeVisible();
  await app.openTab('Stats');
  await expectFigures(app, { Drinks: '0', Tastings: '0', Spent: '$0.00', Average: '0.0' });
});

test('acceptance 2: a logged drink shows its rating and counts in the stats', async ({ app }) => {
  await app.openWithDiary();
  await app.saveNewDrink({ Name: 'Harbor IPA', collection: 'Beer' });
  await app.saveTasting({ rating: 8, Price: '6.50' });
  await expect(app.getByRole('button', 'Harbor IPA Beer Rated 8 out of 10')).toBeVisible();
  await app.openTab('Stats');
  await expectFigures(app, { Drinks: '1', Tastings: '1', Spent: '$6.50', Average: '8.0' });
});

test.describe("on a drink's screen", () => {
  test.beforeEach(async ({ app }) => {
    await app.openWithDiary({ drinks: [HARBOR_IPA] });
    await app.pressButton(/^Harbor IPA/);
  });

  test('acceptance 3: ratings of 6 and 9 average 7.5 and are listed newest first', async ({
    app,
  }) => {
    await expect(app.getText('7.5')).toBeVisible();
    await expect(app.getByRole('img', /^Rated/)).toHaveText(['9', '6']);
  });

  test('"Same again" and Save repeat the last price and place', async ({ app }) => {
    await app.pressButton('Same again');
    await app.pressButton('Save');
    await expect(app.getByRole('button', /€6.50 · The Lantern/)).toHaveCount(2);
  });

  test('the place field offers recent places', async ({ app }) => {
    await app.pressButton('Add tasting');
    await app.pressButton('The Lantern');
    await expect(app.getField('Place')).toHaveValue('The Lantern');
  });

  test('a rating can be cleared', async ({ app }) => {
    await app.pressButton(/Rated 9/);
    await app.pressButton('Clear');
    await app.pressButton('Save');
    await expect(app.getText('6.0')).toBeVisible();
  });

  test('tapping two tastings at once does not copy one over the other', async ({ app }) => {
    await app.getByRole('button', /Rated 6/).waitFor();
    await app.getByRole('button', /Rated/).evaluateAll(async (cards) => {
      for (const card of cards) await new Promise(requestAnimationFrame).then(() => card.click());
    });
    await expect(app.page.getByRole('slider')).toHaveAttribute('aria-valuenow', '6');
  });

  test('a tasting can be deleted', async ({ app }) => {
    await app.pressButton(/Rated 9/);
    await app.pressButton('Delete');
    await app.answerDialog('Delete');
    await expect(app.getByRole('img', /^Rated/)).toHaveText(['6']);
  });

  test('a future date is refused at its field', async ({ app, page }) => {
    await app.pressButton('Add tasting');
    await app.pressButton(/, \d{4}$/);
    await page.locator('input[type=date]').fill('2999-01-01');
    await page.setViewportSize({ width: 320, height: 480 });
    await app.pressButton('Save');
    await expect(app.getText('The date and time can’t be in the future.')).toBeInViewport();
  });

  test('deleting the drink asks first', async ({ app }) => {
    await app.pressButton('Delete drink');
    await app.answerDialog('Delete');
    await expect(app.getText('Log your first drink')).toBeVisible();
  });
});

test('cancelling the first tasting keeps the drink', async ({ app }) => {
  await app.openWithDiary();
  await app.saveNewDrink({ Name: 'Harbor IPA' });
  await expect(app.getByRole('heading', 'New tasting')).toBeVisible();
  await app.pressButton('Cancel');
  await expect(app.getByRole('button', 'Harbor IPA Beer Not rated')).toBeVisible();
});

test('typed text is not discarded without a question', async ({ app }) => {
  await app.openWithDiary();
  await app.openAddAction('Enter manually');
  await app.fillFields({ Name: 'Harbor IPA' });
  await app.pressButton('Cancel');
  await app.answerDialog('Keep editing');
  await expect(app.getField('Name')).toHaveValue('Harbor IPA');
});

test('a collection created from the editor is chosen', async ({ app }) => {
  await app.openWithDiary();
  await app.openAddAction('Enter manually');
  await app.pressButton('New collection');
  await app.fillFields({ Name: 'Cider' });
  await app.pressButton('Save');
  await expect(app.getByRole('radio', 'Cider')).toBeChecked();
});

test('saving waits for a photo that is still being encoded', async ({ app, page }) => {
  await app.openWithDiary();
  await app.openAddAction('Enter manually');
  await app.chooseOption('Beer');
  await app.fillFields({ Name: 'Harbor IPA' });
  await page.evaluate(() => {
    const { photos } = globalThis.aftersipServices;
    const { importPhoto } = photos;
    photos.importPhoto = (uri) =>
      new Promise((resolve) => (globalThis.finishEncoding = () => resolve(importPhoto(uri))));
  });
  await app.pressButton('Add photo');
  await app.choosePhoto(await renderLabelPhoto());
  await page.waitForFunction(() => Boolean(globalThis.finishEncoding));
  await app.pressButton('Save');
  await page.evaluate(() => globalThis.finishEncoding());
  await app.saveTasting();
  await app.pressButton(/^Harbor IPA/);
  await expect(app.getByRole('img', 'Photo')).toBeVisible();
});

test('dragging a sheet down dismisses it', async ({ app, page }) => {
  await app.openWithDiary();
  await app.pressButton('Add');
  await app.getByRole('heading', 'Add a drink').hover();
  await page.mouse.down();
  await page.mouse.move(100, page.viewportSize().height - 1, { steps: 10 });
  await page.mouse.up();
  await expect(page.getByRole('dialog')).toBeHidden();
});

test('the Favourites chip shows starred drinks only', async ({ app }) => {
  await app.openWithDiary({ drinks: [HARBOR_IPA, { name: 'Low Tide' }] });
  await app.getByRole('checkbox', 'Favourite: Low Tide').click();
  await app.getByRole('checkbox', 'Favourites').click();
  await expect(app.getText(/Harbor IPA|Low Tide/)).toHaveText(['Low Tide']);
});

test.describe('a drink saved as Crème de Mûre', () => {
  test.beforeEach(({ app }) =>
    app.openWithDiary({
      drinks: [{ name: 'Crème de Mûre', tastings: [{ rating: 8, daysAgo: 1 }] }, HARBOR_IPA],
    }),
  );

  test('is found by searching for creme de mure', async ({ app, page }) => {
    await page.getByRole('searchbox').fill('creme de mure');
    await expect(app.getText(/Harbor IPA|Crème de Mûre/)).toHaveText(['Crème de Mûre']);
  });

  test('is named before another drink is renamed to it', async ({ app }) => {
    await app.pressButton(/^Harbor IPA/);
    await app.pressButton('Edit drink');
    await app.fillFields({ Name: 'creme de mure' });
    await app.pressButton('Save');
    await expect(app.getDialog()).toContainText('“Crème de Mûre” is already in your library');
  });

  test('gains the details that were typed before it was chosen', async ({ app }) => {
    await app.openAddAction('Enter manually');
    await app.fillFields({ Origin: 'Dijon', Name: 'creme de mure' });
    await app.pressButton('Add a tasting to it');
    await app.saveTasting();
    await app.pressButton(/^Crème de Mûre/);
    await expect(app.getText('Dijon')).toBeVisible();
  });

  test('is offered instead of a duplicate', async ({ app }) => {
    await app.saveNewDrink({ Name: 'creme de mure' });
    await expect(app.getDialog()).toContainText('You gave this 8');
    await app.answerDialog('Add a tasting to it');
    await app.saveTasting({ rating: 5 });
    await expect(app.getByRole('button', /m[uû]re/i)).toHaveAccessibleName(
      'Crème de Mûre Beer Rated 5 out of 10',
    );
  });
});
