import { isDeepStrictEqual } from 'node:util';
import { test as baseTest, expect } from '@playwright/test';
import { ApiUser } from '../../support/api-user';
import { ContextPool } from './context-pool';

const IGNORED_CONSOLE_PREFIXES = [
  // Chromium logs every failed request, and the tests go offline on purpose.
  'Failed to load resource',
];

/** Returns the function that stops collecting. */
function collectErrors(context, errors) {
  const handleError = (webError) => errors.push(webError.error().stack);
  const handleMessage = (message) => {
    const isIgnored = IGNORED_CONSOLE_PREFIXES.some((prefix) => message.text().startsWith(prefix));
    if (message.type() === 'error' && !isIgnored) errors.push(message.text());
  };
  context.on('weberror', handleError).on('console', handleMessage);
  return () => context.off('weberror', handleError).off('console', handleMessage);
}

/** Provides a page with storage of its own. A test that changes a context option gets a new context. */
async function provideDevice({ browser, contextPool, baseURL, pageErrors, hasDefaultOptions }, provideFixture) {
  const context = await (hasDefaultOptions ? contextPool.acquireContext() : browser.newContext());
  const stopCollecting = collectErrors(context, pageErrors);
  await provideFixture(await context.newPage());
  stopCollecting();
  await (hasDefaultOptions ? contextPool.releaseContext(context, baseURL) : context.close());
}

export const test = baseTest.extend({
  baseURL: process.env.TEST_SERVER_URL,

  contextPool: [({ browser }, provideFixture) => provideFixture(new ContextPool(browser)), { scope: 'worker' }],

  /** Covers the options that playwright.config.ts sets. List any other there and here before a test uses it. */
  hasDefaultOptions: ({ locale, timezoneId, viewport, permissions, serviceWorkers }, provideFixture, { project }) => {
    const options = Object.entries({ locale, timezoneId, viewport, permissions, serviceWorkers });
    return provideFixture(options.every(([name, value]) => isDeepStrictEqual(value, project.use[name])));
  },

  page: provideDevice,
  secondDevice: provideDevice,
  context: ({ page }, provideFixture) => provideFixture(page.context()),

  /** Fails the test on any uncaught exception or console error. A test that expects one empties the list. */
  // biome-ignore lint/correctness/noEmptyPattern: Playwright reads a fixture's dependencies from this pattern
  pageErrors: async ({}, provideFixture) => {
    const errors = [];
    await provideFixture(errors);
    expect(errors).toEqual([]);
  },

  /** A new account, with an HTTP client for arranging and checking its records. */
  user: async ({ baseURL }, provideFixture) => provideFixture(await ApiUser.signIn(baseURL)),
});

export { expect };
