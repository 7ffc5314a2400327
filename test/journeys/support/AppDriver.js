// Operates the app in a Playwright page as a user does: by roles and visible names.
import { MAX_RATING, MIN_RATING } from '@aftersip/common/limits';
import { buildDiary } from '../../../dev/sample/buildDiary';

export class AppDriver {
  constructor(page, url) {
    this.page = page;
    this.url = url;
  }

  /** Opens a fresh install, at onboarding. `query` adds options of the development entry point. */
  async open(query = '') {
    await this.page.goto(`${this.url}${query}`);
  }

  /** Opens an onboarded install. The other options describe its diary, as for buildDiary. */
  async openWithDiary({ settings, photoUrls, ...description } = {}) {
    const seed = { diary: buildDiary(description), settings, photoUrls };
    await this.page.addInitScript((value) => (globalThis.aftersipSeed = value), seed);
    await this.open();
  }

  /** Waits for the write in progress first, as closing an app by hand takes longer than a write. */
  async restart() {
    await this.page.evaluate(async () => {
      const database = await globalThis.aftersipServices.openDatabase();
      while (await database.isInTransactionAsync());
    });
    await this.page.reload();
  }

  /** Screens under the current one stay mounted, so only visible elements count. */
  getByRole(role, name) {
    return this.page.getByRole(role, { name, exact: true }).filter({ visible: true });
  }

  getText(text) {
    const exposedElements = this.page.locator(':not([aria-hidden="true"] *)');
    return this.page
      .getByText(text, { exact: true })
      .and(exposedElements)
      .filter({ visible: true });
  }

  getField(label) {
    return this.getByRole('textbox', label);
  }

  getDialog() {
    return this.page.getByRole('alertdialog');
  }

  async pressButton(name) {
    await this.getByRole('button', name).click();
  }

  async chooseOption(name) {
    await this.getByRole('radio', name).click();
  }

  async answerDialog(buttonName) {
    await this.getDialog().getByRole('button', { name: buttonName, exact: true }).click();
  }

  async openTab(name) {
    await this.getByRole('tab', name).click();
  }

  async openAddAction(name) {
    await this.pressButton('Add');
    await this.page.getByRole('dialog').getByRole('button', { name }).click();
  }

  async fillFields(valuesByLabel) {
    for (const [label, value] of Object.entries(valuesByLabel))
      await this.getField(label).fill(value);
  }

  async setRating(rating, direction = 'ltr') {
    const slider = this.page.getByRole('slider');
    const { width, height } = await slider.boundingBox();
    const stepsFromLeft = direction === 'rtl' ? MAX_RATING - rating : rating - MIN_RATING;
    const fraction = stepsFromLeft / (MAX_RATING - MIN_RATING);
    await slider.click({ position: { x: 1 + fraction * (width - 2), y: height / 2 } });
  }

  /** Fills the open tasting editor and saves it. Other keys are field labels. */
  async saveTasting({ rating, ...valuesByLabel } = {}) {
    await this.page.getByRole('slider').waitFor();
    if (rating) await this.setRating(rating);
    await this.fillFields(valuesByLabel);
    await this.pressButton('Save');
    await this.page.getByRole('slider').waitFor({ state: 'hidden' });
  }

  /** Adds a drink by hand, which opens the tasting editor. Other keys are field labels. */
  async saveNewDrink({ collection = 'Beer', ...valuesByLabel }) {
    await this.openAddAction('Enter manually');
    await this.chooseOption(collection);
    await this.fillFields(valuesByLabel);
    await this.pressButton('Save');
  }

  async choosePhoto(buffer, buttonName = 'Choose from gallery') {
    const fileChooser = this.page.waitForEvent('filechooser');
    await this.pressButton(buttonName);
    await (await fileChooser).setFiles({ name: 'photo.jpg', mimeType: 'image/jpeg', buffer });
  }

  async submitMenuPhoto(buffer) {
    await this.openAddAction('Smart Pick');
    await this.pressButton('Photograph the menu');
    await this.choosePhoto(buffer);
  }

  listReminders() {
    return this.page.evaluate(() => globalThis.aftersipServices.reminders.listScheduled());
  }
}
