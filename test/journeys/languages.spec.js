import { createI18n } from '@aftersip/mobile/src/i18n/createI18n';
import { createFormatters } from '@aftersip/mobile/src/lib/formatters';
import { expect, test } from './support/fixtures';

const LANGUAGE_CASES = [
  { language: 'de', locale: 'de-DE', direction: 'ltr', name: 'Kölsch', price: '6,50' },
  { language: 'ar', locale: 'ar-EG', direction: 'rtl', name: 'شاي بالنعناع', price: '٦٫٥٠' },
];

for (const { language, locale, direction, name, price } of LANGUAGE_CASES) {
  test.describe(`on a phone set to ${locale}`, () => {
    test.use({ locale });

    test('a drink can be logged and rated', async ({ app }) => {
      const { t } = createI18n(language, createFormatters(locale).formatNumber);
      await app.openWithDiary();
      await app.pressButton(t('add.title'));
      await app.getField(t('fields.name')).fill(name);
      await app.chooseOption(t('collectionNames.other'));
      await app.pressButton(t('common.save'));
      await app.setRating(8, direction);
      await app.getField(t('fields.price')).fill(price);
      await app.pressButton(t('common.save'));

      await app.pressButton(new RegExp(`^${name}`));
      await expect(app.getByRole('img', t('rating.value', { rating: 8 }))).toBeVisible();
      await expect(app.getText(new RegExp(price))).toBeVisible();
    });
  });
}

test('choosing Hebrew in Settings lays the tabs out from right to left', async ({ app }) => {
  const { t } = createI18n('he', String);
  const getTabPosition = async (key) => (await app.getByRole('tab', t(key)).boundingBox()).x;
  await app.openWithDiary();
  await app.openTab('Settings');
  await app.pressButton('Language System');
  await Promise.all([app.page.waitForEvent('load'), app.chooseOption('עברית')]);
  expect(await getTabPosition('tabs.library')).toBeGreaterThan(
    await getTabPosition('tabs.settings'),
  );
});
