import { expect } from '@playwright/test';

const INSTALL_TIMEOUT_MS = 45_000;

/** Precaching the whole app is most of a short test's cost, so registration waits for `installServiceWorker`. */
export function deferServiceWorker(context) {
  return context.addInitScript(() => {
    const container = navigator.serviceWorker;
    if (!container) return;
    const register = container.register.bind(container);
    container.register = (...parameters) =>
      new Promise((resolve) =>
        addEventListener('installserviceworker', () => resolve(register(...parameters)), { once: true }),
      );
  });
}

export function installServiceWorker(page) {
  const requestInstallation = () => {
    dispatchEvent(new Event('installserviceworker'));
    return navigator.serviceWorker.controller !== null;
  };
  return expect
    .poll(() => page.evaluate(requestInstallation), { timeout: INSTALL_TIMEOUT_MS, intervals: [200] })
    .toBe(true);
}
