import { DAY_MS } from '../../src/domain/time';
import { ApiUser } from '../support/api-user';
import { shareWith } from '../support/sharing';
import { chooseOption, fillField, getScreen, openApp, pressButton } from './support/actions';
import { expect, test } from './support/fixtures';

test('the status filter finds the urgent hive among twelve', async ({ page, user }) => {
  const names = Array.from({ length: 12 }, (_, index) => `H${index + 1}`);
  const { apiaryId, hiveIds } = await user.createApiary('Orchard', names);
  await user.saveRecord('visits', { hiveId: hiveIds[10], at: Date.now(), reserves: 1 });
  await openApp(page, user, `/apiaries/${apiaryId}`);
  await chooseOption(page, '1 urgent');
  await expect(page.getByRole('button', { name: /^H\d/ })).toHaveText([/^H11/]);
});

test('on a laptop, a task on every hive is assigned to the editor of the apiary', async ({ page, user }) => {
  const { apiaryId } = await user.createApiary('Orchard', ['H1', 'H2']);
  const editor = await ApiUser.signIn(user.serverUrl);
  await editor.saveRecord('profiles', { displayName: 'Camille' }, editor.id);
  await shareWith(user, editor, { apiaryId });
  await page.setViewportSize({ width: 1280, height: 800 });
  await openApp(page, user, `/apiaries/${apiaryId}`);
  for (const name of ['Several hives at once', 'Plan a task']) await pressButton(page, name);
  await chooseOption(page, 'Camille');
  await pressButton(page, 'Save');
  await expect.poll(() => user.pullRows('tasks')).toMatchObject([{ assigneeId: editor.id }, { assigneeId: editor.id }]);
});

test("a hive's overdue task is completed on the hive's screen", async ({ page, user }) => {
  const { hiveId } = await user.createApiary();
  await user.saveRecord('tasks', { hiveId, title: 'Feed', dueAt: Date.now() - DAY_MS });
  await openApp(page, user, `/hives/${hiveId}`);
  await getScreen(page).getByRole('checkbox', { name: 'Feed, H1' }).click();
  await expect.poll(() => user.pullRows('tasks')).toMatchObject([{ status: 'done' }]);
});

test('the lot form warns before treated honey is blended', { tag: '@registers' }, async ({ page, user }) => {
  const { hiveId } = await user.createApiary();
  await user.saveRecord('treatments', { hiveId, product: 'Apivar', startOn: '2025-07-01', endOn: '2025-09-01' });
  await user.saveRecord('harvests', {
    scope: 'hive',
    hiveIds: [hiveId],
    date: '2025-07-15',
    honeyType: 'lime',
    weightKg: 9,
  });
  await openApp(page, user, '/lots/edit');
  await pressButton(page, 'Choose harvests');
  await page.getByRole('dialog').getByRole('checkbox').click();
  await pressButton(page, 'Close');
  await expect(getScreen(page)).toContainText('Not for sale: amitraz (Apivar)');
});

test('saving a treatment scrolls to the missing unit on a small phone', async ({ page, user }) => {
  const { apiaryId } = await user.createApiary('Orchard', ['H1', 'H2']);
  await page.setViewportSize({ width: 360, height: 640 });
  await openApp(page, user, `/treatments/edit?apiaryId=${apiaryId}`);
  await fillField(page, /^Dose/, '30');
  await fillField(page, 'Product', 'Syrup mix');
  await pressButton(page, 'Save');
  await expect(getScreen(page).getByRole('alert').first()).toBeInViewport();
});
