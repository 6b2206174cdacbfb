import { ApiUser } from '../support/api-user';
import { shareWith } from '../support/sharing';
import { chooseOption, fillField, getScreen, openApp, pressButton } from './support/actions';
import { expect, test } from './support/fixtures';

test('a quantity of −1 is rejected at its field until it is corrected', { tag: '@check12' }, async ({ page, user }) => {
  const { apiaryId } = await user.createApiary();
  await openApp(page, user, '/inventory');
  await pressButton(page, 'Add equipment');
  for (const option of ['Supers', 'New', 'Orchard']) await chooseOption(page, option);
  await fillField(page, 'Quantity', '-1');
  await pressButton(page, 'Save');
  await expect(getScreen(page).getByRole('alert')).toHaveText('Enter 0 or more.');
  await expect(page.getByRole('textbox', { name: 'Quantity' })).toHaveAttribute('aria-invalid', 'true');

  await fillField(page, 'Quantity', '12');
  await pressButton(page, 'Save');
  await expect(page.getByRole('button', { name: 'Supers Orchard · New 12' })).toBeVisible();
  await expect
    .poll(() => user.pullRows('inventory_items'))
    .toMatchObject([{ category: 'super', quantity: 12, condition: 'new', apiaryId }]);
});

test("colonies are the user's own living hives, nuclei included", async ({ page, user }) => {
  const { apiaryId } = await user.createApiary('Orchard', ['H1', 'H2']);
  await user.saveRecord('hives', { apiaryId, name: 'N1', type: 'nucleus' });
  await user.saveRecord('hives', { apiaryId, name: 'H3', status: 'dead' });
  await user.saveRecord('hives', { apiaryId, name: 'H4', deleted: true });
  const otherOwner = await ApiUser.signIn(user.serverUrl);
  await shareWith(otherOwner, user, { hiveId: (await otherOwner.createApiary()).hiveId }, 'editor');
  await openApp(page, user, '/inventory');
  await expect(getScreen(page)).toContainText(/3\s*living colonies/);
  await expect(getScreen(page).getByRole('listitem')).toHaveText([/Dadant\s*2/, /Nucleus\s*1/]);
});
