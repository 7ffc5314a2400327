import { expect, test } from './support/fixtures';
import { expectFigures } from './support/steps';

test.beforeEach(async ({ app }) => {
  await app.openWithDiary({
    drinks: [
      {
        name: 'Old Vine',
        collectionId: 'wine',
        tastings: [{ daysAgo: 40, rating: 4, priceMinor: 900, currency: 'USD' }],
      },
      {
        name: 'Harbor IPA',
        tastings: [{ daysAgo: 5, rating: 8, priceMinor: 650, currency: 'USD' }],
      },
    ],
  });
  await app.openTab('Stats');
});

test('acceptance 9: 30 days counts only the recent tasting in every card and the chart', async ({
  app,
}) => {
  await app.chooseOption('30 days');
  await expectFigures(app, { Drinks: '1', Tastings: '1', Spent: '$6.50', Average: '8.0' });
  await expect(app.getByRole('img', /^(Beer|Wine):/)).toHaveAccessibleName('Beer: 1 tasting');
});

test('the timeline opens with the chosen period', async ({ app }) => {
  await app.chooseOption('30 days');
  await app.pressButton('Timeline');
  await expect(app.getByRole('button', /(Old Vine|Harbor IPA) .*\$/)).toHaveAccessibleName(
    /^Harbor IPA/,
  );
});

test('Random pick opens a drink of the library', async ({ app }) => {
  await app.pressButton('Random pick');
  await expect(app.getByRole('heading', /Old Vine|Harbor IPA/)).toBeVisible();
});
