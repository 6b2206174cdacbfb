/** `page.clock` affects the whole context, and cannot be uninstalled. */
async function hasFakeClock(context) {
  const [page] = context.pages();
  return !page || page.evaluate(() => !String(Date).includes('[native code]'));
}

/**
 * Browser contexts that keep the app's service worker from one test to the next, and nothing else. Downloading and
 * compiling the app in a new context takes as long as the rest of most tests.
 */
export class ContextPool {
  private readonly idleContexts = [];

  constructor(private readonly browser) {}

  /** Resolves to a blank page in a context that holds no data of `origin`. */
  async acquirePage(origin) {
    const context = this.idleContexts.pop() ?? (await this.browser.newContext());
    const page = await context.newPage();
    const session = await context.newCDPSession(page);
    await session.send('Storage.clearDataForOrigin', { origin, storageTypes: 'cookies,indexeddb,local_storage' });
    return page;
  }

  async releaseContext(context) {
    if (await hasFakeClock(context)) return context.close();
    await Promise.all(context.pages().map((page) => page.close()));
    await Promise.all([
      context.setOffline(false),
      context.setGeolocation(null),
      context.clearPermissions(),
      context.unrouteAll(),
    ]);
    this.idleContexts.push(context);
  }
}
