// Gives each journey an `app` driver, and fails the journey on any uncaught error in the page.
import { test as baseTest, expect } from '@playwright/test';
import { AppDriver } from './AppDriver';

export const test = baseTest.extend({
  async app({ page }, provideFixture) {
    const pageErrors = [];
    page.on('pageerror', (error) => pageErrors.push(error.stack));
    await provideFixture(new AppDriver(page, process.env.PREVIEW_URL));
    expect(pageErrors).toEqual([]);
  },
});

export { expect };
