import { fillField, getScreen, goOffline, pressButton, selectTab, signIn } from './support/actions';
import { expect, test } from './support/fixtures';

test('a new account starts empty', { tag: '@check01' }, async ({ page, user }) => {
  await signIn(page, user);
  await expect(page.getByRole('button', { name: 'Add your first apiary' })).toBeVisible();
  await expect(getScreen(page)).not.toContainText(/\d+ hives?/);
});

test('sign-in reports an unreachable server', async ({ page }) => {
  await page.goto('/');
  await goOffline(page);
  await fillField(page, 'Email', 'keeper@example.org');
  await pressButton(page, 'Send me a code');
  await expect(page.getByRole('alert')).toHaveText("Can't reach sign-in, try again");
});

test('a new device shows progress, not the empty state, until the first sync ends', async ({ page, user }) => {
  await user.createApiary();
  const heldPull = new Promise((resolve) => page.route('**/sync/pull', resolve, { times: 1 }));
  const signingIn = signIn(page, user);
  await expect(page.getByRole('progressbar', { name: 'Restoring your records' })).toBeVisible();
  await (await heldPull).continue();
  await signingIn;
  await expect(getScreen(page)).toContainText('Orchard');
});

test('sign-out counts unsent work before it deletes any', async ({ page, user }) => {
  await signIn(page, user, '/apiaries/edit');
  await goOffline(page);
  await fillField(page, 'Name', 'Unsent');
  await pressButton(page, 'Save');
  await page.getByRole('heading', { name: 'Unsent' }).waitFor();
  await pressButton(page, 'Back');
  await selectTab(page, 'Settings');
  await pressButton(page, 'Sign out');
  await expect(page.getByRole('dialog')).toContainText('1 change exists only on this device');
});

test("sign-out deletes the account's database from the device", async ({ page, user }) => {
  await signIn(page, user, '/settings');
  await pressButton(page, 'Sign out');
  await page.getByRole('textbox', { name: 'Email' }).waitFor();
  expect(await page.evaluate(() => indexedDB.databases())).not.toContainEqual(
    expect.objectContaining({ name: `hivelog_${user.id}` }),
  );
});
