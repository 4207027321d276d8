import { test as base, expect } from '@playwright/test';

export { expect };

export const test = base.extend({
  /** Regular expressions for the console errors that a test provokes on purpose. */
  expectedErrors: async ({ browserName: _browserName }, use) => use([]),

  page: async ({ page, baseURL, expectedErrors }, use) => {
    const errors = [];
    page.on('pageerror', (error) => errors.push(error.stack));
    page.on('console', (message) => {
      if (message.type() === 'error') errors.push(message.text());
    });
    // The app works offline: a request for anything but its own files or feedback is an error.
    const isForbidden = (url) =>
      url.origin !== new URL(baseURL).origin && url.pathname !== '/feedback';
    await page.context().route(isForbidden, (route) => {
      errors.push(`Blocked a request for ${route.request().url()}`);
      return route.abort();
    });
    // Against a development server, an edit must not reload the page in mid-test.
    await page.routeWebSocket(/\/(hot|message)$/, () => {});

    await use(page);

    const isExpected = (error) => expectedErrors.some((pattern) => pattern.test(error));
    expect(errors.filter((error) => !isExpected(error))).toEqual([]);
  },

  /** Whether the window has the navigation rail and docked panels. */
  isWide: async ({ viewport }, use) => use(viewport.width >= 840),
});
