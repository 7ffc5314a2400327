import { createI18n } from '@aftersip/mobile/src/i18n/createI18n';
import { listSeriousViolations } from './support/axe';
import { expect, test } from './support/fixtures';
import { createScreenTour } from './support/screenTour';

const { t } = createI18n('en', String);
const MIN_TARGET_SIZE = 44;

// Runs in the page. The platform's own switch has its own size, so it is not measured.
function listSmallTargets(minSize) {
  const selector =
    'button, input:not([role=switch]), [role=checkbox], [role=radio], [role=tab], [role=link]';
  return [...document.querySelectorAll(selector)]
    .filter((element) => element.offsetWidth > 0 && !element.closest('[aria-hidden=true]'))
    .filter((element) => Math.min(element.offsetWidth, element.offsetHeight) < minSize)
    .map((element) => element.ariaLabel ?? element.textContent);
}

function createAuditTour(app) {
  return createScreenTour(app, t, async (screenName) => {
    expect.soft(await listSeriousViolations(app.page), screenName).toEqual([]);
    expect.soft(await app.page.evaluate(listSmallTargets, MIN_TARGET_SIZE), screenName).toEqual([]);
  });
}

for (const colorScheme of ['light', 'dark']) {
  test.describe(`in the ${colorScheme} theme, no serious axe finding or small target is on`, () => {
    test.use({ colorScheme, contextOptions: { reducedMotion: 'reduce' }, permissions: ['camera'] });

    test('onboarding and the empty screens', async ({ app }) => {
      await app.open();
      await createAuditTour(app).visitOnboarding();
    });

    test('the library, a drink and the editors', async ({ app }) => {
      await app.open('&sample');
      await createAuditTour(app).visitLibrary('Coal Harbour');
    });

    test('the other tabs and their screens', async ({ app }) => {
      await app.open('&sample');
      await createAuditTour(app).visitTabs();
    });

    test('Scan and Smart Pick', async ({ app }) => {
      await app.open('&sample');
      await createAuditTour(app).visitRecognition();
    });
  });
}
