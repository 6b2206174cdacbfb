import { expect } from '@playwright/test';

const INSTALL_TIMEOUT_MS = 45_000;

export function waitForServiceWorker(page) {
  const isPageControlled = () => page.evaluate(() => navigator.serviceWorker.controller !== null);
  return expect.poll(isPageControlled, { timeout: INSTALL_TIMEOUT_MS, intervals: [200] }).toBe(true);
}
