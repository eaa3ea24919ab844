import { expect, test as base } from '@playwright/test';

/** Each test starts as a fresh install, and fails if the page throws an uncaught error. */
export const test = base.extend({
  page: async ({ page }, runTest) => {
    const errorMessages: string[] = [];
    page.on('pageerror', (error) => errorMessages.push(error.message));
    await runTest(page);
    expect(errorMessages).toEqual([]);
  },
});

export { expect };
