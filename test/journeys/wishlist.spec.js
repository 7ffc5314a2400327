import { expect, test } from './support/fixtures';
import { expectFigures, pickFromPastedMenu } from './support/steps';

const BAROLO = { name: 'Barolo', collectionId: 'wine' };

test('acceptance 7: a saved pick is on the wishlist, and the library and stats are unchanged', async ({
  app,
}) => {
  await app.openWithDiary({
    drinks: [{ name: 'Coal Harbour', style: 'Stout', tastings: [{ rating: 9 }] }],
  });
  await app.openAddAction('Smart Pick');
  await pickFromPastedMenu(app);
  await app.getByRole('button', 'Save to wishlist').first().click();
  await app.pressButton('Back');
  await app.pressButton('Back');

  await expect(app.getText('1 drink')).toBeVisible();
  await app.openTab('Wishlist');
  await expect(app.getByRole('group', 'Midnight Oat Stout')).toContainText(
    'Coal Harbour, which you rated 9',
  );
  await app.openTab('Stats');
  await expectFigures(app, { Drinks: '1', Tastings: '1', Average: '9.0' });
});

test('acceptance 8: "I tried it" moves the item into the library with one tasting', async ({
  app,
}) => {
  await app.openWithDiary({ wishlist: [BAROLO] });
  await app.openTab('Wishlist');
  await app.pressButton('I tried it');
  await app.saveTasting({ rating: 7 });
  await expect(app.getText('Nothing to try yet')).toBeVisible();
  await app.openTab('Library');
  await app.pressButton(/^Barolo/);
  await expect(app.getByRole('img', /^Rated/)).toHaveText(['7']);
});

test('cancelling "I tried it" leaves the item', async ({ app }) => {
  await app.openWithDiary({ wishlist: [BAROLO] });
  await app.openTab('Wishlist');
  await app.pressButton('I tried it');
  await app.pressButton('Cancel');
  await expect(app.getByRole('group', 'Barolo')).toBeVisible();
});

test('an item can be added by hand', async ({ app }) => {
  await app.openWithDiary();
  await app.openTab('Wishlist');
  await app.pressButton('Add to wishlist');
  await app.fillFields({ Name: 'Barolo', Notes: 'For spring' });
  await app.pressButton('Save');
  await expect(app.getByRole('group', 'Barolo')).toContainText('For spring');
});
