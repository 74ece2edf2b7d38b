import { test as baseTest, expect } from '@playwright/test';
import { Northstep } from './Northstep';

export { expect };

export const test = baseTest.extend<{ app: Northstep }>({
  /** The app before its launch. An uncaught exception in the page fails the test. */
  async app({ page }, runTest) {
    const uncaughtErrors: Error[] = [];
    page.on('pageerror', error => uncaughtErrors.push(error));
    await page.clock.install();
    await runTest(new Northstep(page));
    expect(uncaughtErrors).toEqual([]);
  },
});
