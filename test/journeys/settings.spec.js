import { expect, test } from './support/fixtures';
import { completeOnboarding } from './support/steps';

const DARK_THEME_INK = 'rgb(243, 238, 227)';

test.beforeEach(async ({ app }) => {
  await app.openWithDiary({ drinks: [{ name: 'Harbor IPA', tags: ['winter'] }] });
  await app.openTab('Settings');
});

test('acceptance 12: the dark theme persists after a restart', async ({ app }) => {
  await app.chooseOption('Dark');
  await app.restart();
  await expect(app.getByRole('heading', 'Library')).toHaveCSS('color', DARK_THEME_INK);
});

test('"Delete all data" gives a fresh install', async ({ app }) => {
  await app.pressButton('Delete all data');
  await app.answerDialog('Delete');
  await completeOnboarding(app);
  await app.restart();
  await expect(app.getText('Log your first drink')).toBeVisible();
});

test.describe('in the collections manager', () => {
  test.beforeEach(({ app }) => app.pressButton('Collections and tags'));

  async function saveName(app, buttonName, name) {
    await app.pressButton(buttonName);
    await app.fillFields({ Name: name });
    await app.pressButton('Save');
  }

  test('a collection can be created and renamed', async ({ app }) => {
    await saveName(app, 'New collection', 'Cider');
    await saveName(app, /^Cider/, 'Perry');
    await expect(app.getByRole('button', /^(Cider|Perry)/)).toHaveAccessibleName('Perry 0 drinks');
  });

  test('the name of a built-in collection is taken', async ({ app }) => {
    await saveName(app, 'New collection', 'beer');
    await expect(app.getText('That name is already in use.')).toBeVisible();
  });

  test('a tag can be renamed', async ({ app }) => {
    await saveName(app, /^winter/, 'fireside');
    await expect(app.getByRole('button', 'fireside 1 drink')).toBeVisible();
  });
});
