import sharp from 'sharp';
import { expect, test } from './support/fixtures';
import { describeDrinks } from './support/steps';

// Runs in the page: jumps through the list and records each row's images on every frame.
async function recordRowsWhileScrolling() {
  const listRows = () =>
    [...document.querySelectorAll('button')].filter(({ textContent }) =>
      textContent.startsWith('Drink '),
    );
  let scroller = listRows()[0];
  while (getComputedStyle(scroller).overflowY !== 'auto') scroller = scroller.parentElement;

  const observations = [];
  for (const scrollTop of [600, 1200, 1800, 2400, 3200, 1500, 0, 3000, 900]) {
    scroller.scrollTop = scrollTop;
    for (let frame = 0; frame < 5; frame += 1) {
      await new Promise(requestAnimationFrame);
      for (const row of listRows()) {
        const [name] = row.textContent.match(/Drink \d+/);
        row.querySelectorAll('img').forEach(({ src }) => observations.push({ name, src }));
      }
    }
  }
  return observations;
}

test("no row shows another drink's photo while scrolling fast", async ({ app, page }) => {
  const jpeg = await sharp({ create: { width: 8, height: 8, channels: 3, background: 'red' } })
    .jpeg()
    .toBuffer();
  const drinks = describeDrinks(40).map((drink, index) => ({
    ...drink,
    photoUri: index % 3 === 0 ? `photos/${drink.name}.jpg` : null,
  }));
  const photoUrls = Object.fromEntries(
    drinks
      .filter(({ photoUri }) => photoUri)
      .map(({ photoUri }) => [photoUri, `data:image/jpeg;base64,${jpeg.toString('base64')}`]),
  );
  await app.openWithDiary({ drinks, photoUrls });
  await expect(app.getText('Drink 40')).toBeVisible();

  const observations = await page.evaluate(recordRowsWhileScrolling);
  const expected = await page.evaluate(
    (rows) =>
      rows.map(({ name }) => ({
        name,
        src: globalThis.aftersipServices.photos.resolveThumbnailUri(`photos/${name}.jpg`),
      })),
    observations,
  );
  expect(new Set(observations.map(({ name }) => name)).size).toBeGreaterThan(8);
  expect(observations).toEqual(expected);
});
