// Sequences that several journeys share.
import { expect } from './fixtures';
import { MENU_TEXT } from './photos';

export async function completeOnboarding(app) {
  for (const title of ['Welcome to Aftersip', 'Which currency do you use?', 'Light or dark?']) {
    await expect(app.getByRole('heading', title)).toBeVisible();
    await app.pressButton('Continue');
  }
  await app.pressButton('Allow notifications');
}

/** Starts on the Smart Pick screen and ends on the result. */
export async function pickFromPastedMenu(app) {
  await app.pressButton('Paste menu text');
  await app.fillFields({ 'Menu text': MENU_TEXT });
  await app.pressButton('Pick');
  await expect(app.getText('YOUR PICK')).toBeVisible();
}

/** Checks the Stats screen's cards, given by their labels. */
export async function expectFigures(app, valuesByLabel) {
  for (const [label, value] of Object.entries(valuesByLabel)) {
    await expect(app.getByRole('group', `${label}: ${value}`)).toBeVisible();
  }
}

export function describeDrinks(count) {
  return Array.from({ length: count }, (_, index) => ({ name: `Drink ${index + 1}` }));
}
