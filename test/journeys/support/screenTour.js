// Visits every screen of the app, in any language, and calls `inspectScreen(name)` on each.
import { MENU_TEXT, renderFoodMenuPhoto } from './photos';

/** `t` translates in the app's language. Each tour starts from a newly opened app. */
export function createScreenTour(app, t, inspectScreen) {
  const findButton = (name) => app.page.getByRole('button', { name }).first();
  const pressButton = (key) => app.pressButton(t(key));

  async function visitScreen(name, button) {
    await button.click();
    await inspectScreen(name);
  }
  const visitByKey = (name, key) => visitScreen(name, findButton(t(key)));
  const visitTab = (name) => visitScreen(name, app.getByRole('tab', t(`tabs.${name}`)));

  return {
    async visitOnboarding() {
      await findButton(t('common.continue')).waitFor();
      await inspectScreen('welcome');
      for (const step of ['currency', 'theme', 'reminders'])
        await visitByKey(step, 'common.continue');
      await visitByKey('empty library', 'onboarding.notNow');
      await visitTab('stats');
      await visitTab('wishlist');
      await visitByKey('no past picks', 'pick.pastPicks');
    },

    async visitLibrary(drinkName) {
      await visitTab('library');
      await visitByKey('sort sheet', 'library.sortBy');
      await pressButton('common.close');
      await visitScreen('drink', findButton(drinkName));
      await visitByKey('drink editor', 'drink.editTitle');
      await pressButton('common.cancel');
      await pressButton('drink.sameAgain');
      await pressButton('rating.increase');
      await app.getField(t('fields.price')).fill('-1');
      await visitByKey('tasting editor', 'common.save');
    },

    async visitTabs() {
      await visitTab('wishlist');
      await visitByKey('wishlist editor', 'wishlist.add');
      await pressButton('common.cancel');
      await visitTab('stats');
      await visitByKey('timeline', 'stats.timeline');
      await pressButton('common.back');
      await visitTab('settings');
      await visitByKey('collections', 'collections.title');
      await visitByKey('collection editor', 'collections.new');
      await pressButton('common.cancel');
      await pressButton('common.back');
      await visitByKey('paywall', 'premium.get');
      await visitByKey('privacy notice', 'legal.privacy.title');
    },

    async visitRecognition() {
      await visitScreen('add sheet', app.getByRole('button', t('add.button')));
      await findButton(t('add.scan')).click();
      await findButton(t('camera.chooseFromGallery')).waitFor();
      await inspectScreen('scan');
      await pressButton('common.back');
      await pressButton('add.button');
      await findButton(t('add.pick')).click();
      await pressButton('pick.photographMenu');
      await app.choosePhoto(await renderFoodMenuPhoto(), t('camera.chooseFromGallery'));
      await app.getText(t('errors.noMenuFound')).waitFor();
      await inspectScreen('no menu found');
      await visitByKey('smart pick', 'common.back');
      await visitByKey('paste menu', 'pick.pasteMenu');
      await app.getField(t('fields.menuText')).fill(MENU_TEXT);
      await pressButton('pick.submit');
      await findButton(t('pick.ordered')).waitFor();
      await inspectScreen('pick result');
      await pressButton('common.back');
      await visitByKey('past picks', 'pick.pastPicks');
    },
  };
}
