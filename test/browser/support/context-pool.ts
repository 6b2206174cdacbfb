/**
 * Browser contexts that keep the app's service worker from one test to the next, and nothing else. Downloading and
 * compiling the app in a new context takes as long as the rest of most tests.
 * The first page of each context stays blank and open, so that a test opens a tab instead of a window.
 */
export class ContextPool {
  private readonly idleContexts = [];

  constructor(private readonly browser) {}

  async acquireContext() {
    if (this.idleContexts.length > 0) return this.idleContexts.pop();
    const context = await this.browser.newContext();
    await context.newPage();
    return context;
  }

  /** Closes the test's pages, and deletes the data of `origin`. */
  async releaseContext(context, origin) {
    const [blankPage, ...testPages] = context.pages();
    // `page.clock` affects the whole context, and cannot be uninstalled.
    const hasFakeClock = await blankPage.evaluate(() => !String(Date).includes('[native code]'));
    if (hasFakeClock) return context.close();

    await Promise.all(testPages.map((page) => page.close()));
    const session = await context.newCDPSession(blankPage);
    await Promise.all([
      session.send('Storage.clearDataForOrigin', { origin, storageTypes: 'cookies,indexeddb,local_storage' }),
      context.setOffline(false),
      context.setGeolocation(null),
      context.clearPermissions(),
      context.unrouteAll(),
    ]);
    await session.detach();
    this.idleContexts.push(context);
  }
}
