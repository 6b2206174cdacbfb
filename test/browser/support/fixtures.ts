import { test as baseTest, expect } from '@playwright/test';
import { ApiUser } from '../../support/api-user';
import { deferServiceWorker } from './service-worker';

const IGNORED_CONSOLE_PREFIXES = [
  // Chromium logs every failed request, and the tests go offline on purpose.
  'Failed to load resource',
];

function collectErrors(context, errors) {
  context.on('weberror', (webError) => errors.push(webError.error().stack));
  context.on('console', (message) => {
    const isIgnored = IGNORED_CONSOLE_PREFIXES.some((prefix) => message.text().startsWith(prefix));
    if (message.type() === 'error' && !isIgnored) errors.push(message.text());
  });
}

export const test = baseTest.extend({
  baseURL: process.env.TEST_SERVER_URL,

  context: async ({ context }, provideFixture) => {
    await deferServiceWorker(context);
    await provideFixture(context);
  },

  /** Fails the test on any uncaught exception or console error. A test that expects one empties the list. */
  pageErrors: [
    async ({ context }, provideFixture) => {
      const errors = [];
      collectErrors(context, errors);
      await provideFixture(errors);
      expect(errors).toEqual([]);
    },
    { auto: true },
  ],

  /** A new account, with an HTTP client for arranging and checking its records. */
  user: async ({ baseURL }, provideFixture) => provideFixture(await ApiUser.signIn(baseURL)),

  /** A page in another browser context, with storage of its own. */
  secondDevice: async ({ browser, pageErrors }, provideFixture) => {
    const context = await browser.newContext();
    await deferServiceWorker(context);
    collectErrors(context, pageErrors);
    await provideFixture(await context.newPage());
    await context.close();
  },
});

export { expect };
