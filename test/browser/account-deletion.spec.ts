import { fillField, getScreen, pressButton, signIn, triggerSync } from './support/actions';
import { expect, test } from './support/fixtures';
import { pressProviderButton } from './support/providers';

async function confirmDeletion(page) {
  await fillField(page, 'Type DELETE to confirm', 'delete');
  await pressButton(page, 'Delete my account');
}

test('deleting an account needs the confirmation word', async ({ page, user }) => {
  await signIn(page, user, '/settings/delete-account');
  await pressButton(page, 'Delete my account');
  await expect(page.getByRole('alert')).toHaveText('Type the word DELETE first.');
  expect((await user.sendRequest('POST', '/sync/pull', {})).status).toBe(200);
});

test('deleting an account removes its database from both devices', async ({ page, secondDevice, user }) => {
  await user.createApiary();
  await signIn(secondDevice, user);
  await signIn(page, user, '/settings');
  await pressButton(page, 'Delete account');
  await confirmDeletion(page);

  for (const device of [page, secondDevice]) {
    await triggerSync(device);
    await expect(getScreen(device)).toContainText('Your account has been deleted');
    expect(await device.evaluate(() => indexedDB.databases())).not.toContainEqual(
      expect.objectContaining({ name: `hivelog_${user.id}` }),
    );
  }
});

test('signing up again after a deletion opens an empty Home', async ({ page, user }) => {
  await user.createApiary();
  await signIn(page, user, '/settings/delete-account');
  await confirmDeletion(page);
  await pressProviderButton(page, 'Apple', user.email);
  await expect(page.getByRole('button', { name: 'Add your first apiary' })).toBeVisible();
  await expect(page).toHaveURL('/');
});
