import { expect, test } from './support/fixtures';
import { expectFigures } from './support/steps';

const EXPECTED_BY_LOCALE = {
  'de-DE': { price: /6,50\s€/, abv: /^5,2\s%$/ },
  'en-US': { price: /€6\.50/, abv: '5.2%' },
};

for (const [locale, expected] of Object.entries(EXPECTED_BY_LOCALE)) {
  test.describe(`in ${locale}`, () => {
    test.use({ locale });

    for (const [price, abv] of [
      ['6,50', '5,2'],
      ['6.50', '5.2'],
    ]) {
      test(`${price} and ${abv} are saved straight from the focused field`, async ({ app }) => {
        await app.openWithDiary({ settings: { currency: 'EUR', language: 'en' } });
        await app.saveNewDrink({ Name: 'Harbor IPA', 'ABV (%)': abv });
        await app.saveTasting({ Price: price });
        await app.pressButton(/^Harbor IPA/);
        await expect(app.getText(expected.abv)).toBeVisible();
        await expect(app.getText(expected.price)).toBeVisible();
      });
    }
  });
}

test('switching the currency relabels no total', async ({ app }) => {
  const tastings = [
    { priceMinor: 650, currency: 'EUR' },
    { priceMinor: 800, currency: 'JPY' },
  ];
  await app.openWithDiary({
    drinks: [{ name: 'Harbor IPA', tastings }],
    settings: { currency: 'EUR' },
  });
  await app.openTab('Settings');
  await app.pressButton('Currency EUR');
  await app.chooseOption('Japanese Yen JPY');
  await app.openTab('Stats');
  await expectFigures(app, { Spent: '¥800', 'Spent in other currencies': '€6.50' });
});

test.describe('when the phone changes time zone', () => {
  // Chromium accepts one zone override per page, and this journey sets its own.
  test.use({ timezoneId: '' });

  test('a tasting at 00:30 in Berlin stays on its day in New York', async ({
    app,
    context,
    page,
  }) => {
    const devTools = await context.newCDPSession(page);
    await devTools.send('Emulation.setTimezoneOverride', { timezoneId: 'Europe/Berlin' });
    await app.openWithDiary();
    await app.saveNewDrink({ Name: 'Harbor IPA' });
    await app.pressButton(/, \d{4}$/);
    await page.locator('input[type=date]').fill('2026-03-10');
    await app.pressButton(/[AP]M$/);
    await page.locator('input[type=time]').fill('00:30');
    await app.saveTasting();

    await devTools.send('Emulation.setTimezoneOverride', { timezoneId: 'America/New_York' });
    await page.reload();
    await app.openTab('Stats');
    await app.pressButton('Timeline');
    await expect(app.getByRole('heading', 'Tuesday, March 10, 2026')).toBeVisible();
  });
});
