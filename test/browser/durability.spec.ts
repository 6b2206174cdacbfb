import { fillField, getScreen, openApp, pressButton, waitUntilSynced } from './support/actions';
import { test as baseTest, expect } from './support/fixtures';
import { getNextReleaseScript, startReleaseProxy } from './support/release-proxy';
import { storeSecret } from './support/secrets';
import { waitForServiceWorker } from './support/service-worker';

const test = baseTest.extend({
  releaseProxy: async ({ baseURL }, provideFixture) => {
    const proxy = await startReleaseProxy(baseURL);
    await provideFixture(proxy);
    proxy.stopProxy();
  },
});

function updateServiceWorker(page) {
  return page.evaluate(async () => {
    const takeover = new Promise((resolve) => navigator.serviceWorker.addEventListener('controllerchange', resolve));
    await (await navigator.serviceWorker.ready).update();
    await takeover;
  });
}

test('a new version takes over without losing a draft', async ({ page, user, releaseProxy }) => {
  test.slow();
  await openApp(page, user, `${releaseProxy.url}/apiaries/edit`);
  await waitForServiceWorker(page);
  await fillField(page, 'Name', 'Heath');

  releaseProxy.deployNextRelease();
  await updateServiceWorker(page);
  // Retried, because the old page reloads by itself when it misses one of its scripts.
  await expect(() => page.reload()).toPass();
  await expect(getNextReleaseScript(page)).toBeAttached();
  await expect(getScreen(page)).toContainText('Your unsaved entries are back.');
  await pressButton(page, 'Save');
  await expect.poll(() => user.pullRows('apiaries')).toMatchObject([{ name: 'Heath' }]);
});

test('an open page loads the new version when one of its scripts is gone', async ({
  page,
  user,
  releaseProxy,
  pageErrors,
}) => {
  await openApp(page, user, releaseProxy.url);
  await waitForServiceWorker(page);
  releaseProxy.deployNextRelease();
  await updateServiceWorker(page);

  // The form's map is a script of its own.
  await pressButton(page, 'Add your first apiary');
  await expect(getNextReleaseScript(page)).toBeAttached();
  await expect(page.getByRole('textbox', { name: 'Name' })).toBeVisible();
  expect(pageErrors.splice(0).filter((error) => !/Loading (CSS )?chunk/.test(error))).toEqual([]);
});

test('a save that the storage refuses says so, and can be repeated', async ({ page, user, pageErrors }) => {
  await openApp(page, user, '/apiaries/edit');
  await fillField(page, 'Name', 'Heath');
  const originalCommit = await page.evaluateHandle(() => IDBTransaction.prototype.commit);
  await page.evaluate(() => Reflect.set(IDBTransaction.prototype, 'commit', IDBTransaction.prototype.abort));
  await pressButton(page, 'Save');
  await page.getByText('Not saved. Free some space on this device').waitFor();

  await page.evaluate((commit) => Reflect.set(IDBTransaction.prototype, 'commit', commit), originalCommit);
  await pressButton(page, 'Save');
  await expect.poll(() => user.pullRows('apiaries')).toMatchObject([{ name: 'Heath' }]);
  await waitUntilSynced(page);
  expect(pageErrors.splice(0).filter((error) => !error.includes('IndexedDB failed'))).toEqual([]);
});

test("a rolled-back version says that the newer one's records are safe", async ({ page, user, pageErrors }) => {
  await openApp(page, user);
  await page.evaluate(storeSecret, [`schemaVersion.hivelog_${user.id}`, '1000']);
  await page.reload();
  await expect(page.getByText('They are safe on this device')).toBeVisible();
  expect(pageErrors.splice(0).filter((error) => !error.includes('schema version is 1000'))).toEqual([]);
});
