import { addPhotos, fillField, getScreen, goOffline, openApp, pressButton, selectTab, signIn } from './support/actions';
import { expect, test } from './support/fixtures';

async function saveApiaryOffline(page, user) {
  await openApp(page, user, '/apiaries/edit');
  await goOffline(page);
  await fillField(page, 'Name', 'Heath');
  await pressButton(page, 'Save');
  await page.getByText('Saved', { exact: true }).waitFor();
}

test('a record survives closing the tab right after "Saved", with no network', async ({ page, context, user }) => {
  await saveApiaryOffline(page, user);
  await page.close();
  const reopened = await context.newPage();
  await reopened.goto('/');
  await expect(getScreen(reopened)).toContainText('Heath');
  await expect(getScreen(reopened)).toContainText('1 change waiting, offline');
});

test("a second tab takes over without losing the first one's unsent record", async ({ page, context, user }) => {
  await saveApiaryOffline(page, user);
  const secondTab = await context.newPage();
  await secondTab.goto('/');
  await pressButton(secondTab, 'Use here');
  await expect(getScreen(secondTab)).toContainText('Heath');
  await expect(getScreen(page)).toContainText('Open in another tab');
});

test("the browser's Back button follows the screens", async ({ page, user }) => {
  await user.createApiary();
  await openApp(page, user);
  await pressButton(page, /^Orchard/);
  await pressButton(page, 'H1 Never visited');
  await page.waitForURL('**/hives/*');
  await page.goBack();
  await expect(page.getByRole('heading', { level: 1 })).toHaveText('Orchard');
});

test('the app is installable', async ({ page, context }) => {
  await page.goto('/');
  const { installabilityErrors } = await (await context.newCDPSession(page)).send('Page.getInstallabilityErrors');
  expect(installabilityErrors.filter(({ errorId }) => errorId !== 'in-incognito')).toEqual([]);
});

test('a second device receives apiaries, visits and photos', { tag: '@check11' }, async ({
  page,
  secondDevice,
  user,
}) => {
  const { hiveId } = await user.createApiary();
  await openApp(page, user, `/visits/edit?hiveId=${hiveId}`);
  await selectTab(page, 'Notes and photos');
  await fillField(page, 'Notes', 'Recorded on the old phone');
  await addPhotos(page, 1);
  await page.getByText('Photos (1 of 10)').waitFor();
  await pressButton(page, 'Save');
  await expect.poll(() => user.pullRows('photos')).toMatchObject([{ uploadState: 'uploaded' }]);

  await signIn(secondDevice, user);
  await pressButton(secondDevice, /^Orchard/);
  await pressButton(secondDevice, /^H1/);
  await expect(secondDevice.getByRole('article')).toContainText('Recorded on the old phone');
  await expect(secondDevice.getByRole('article').locator('img')).toHaveJSProperty('naturalWidth', 320);
  await pressButton(secondDevice, 'Open photo 1');
  await expect(secondDevice.getByRole('dialog').locator('img')).toHaveJSProperty('naturalWidth', 640);
});
