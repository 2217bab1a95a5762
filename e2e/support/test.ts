import { test as baseTest, expect } from '@playwright/test';

/** Playwright's `test`, which also fails on an uncaught error or a console warning in the page. */
export const test = baseTest.extend({
  page: async ({ page }, runTest) => {
    const problems: string[] = [];
    page.on('pageerror', (error) => problems.push(error.stack ?? error.message));
    page.on('console', (message) => {
      // Chromium itself logs each response with an error status, which some flows expect.
      const isHttpStatusLog = message.text().startsWith('Failed to load resource');
      if (['warning', 'error'].includes(message.type()) && !isHttpStatusLog) problems.push(message.text());
    });
    await runTest(page);
    expect(problems).toEqual([]);
  },
});
