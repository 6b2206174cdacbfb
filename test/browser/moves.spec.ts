import { chooseOption, fillField, getScreen, goOffline, openApp, pressButton } from './support/actions';
import { expect, test } from './support/fixtures';

test('a moved hive is listed in its new apiary, with a Move entry', { tag: '@check07' }, async ({ page, user }) => {
  const { apiaryId } = await user.createApiary('Orchard', ['H1', 'H2']);
  await user.createApiary('Heath', []);
  await openApp(page, user, `/apiaries/${apiaryId}`);
  await goOffline(page);
  await pressButton(page, 'Apiary actions');
  await pressButton(page, 'Move hives');
  await page.getByRole('checkbox', { name: 'H2' }).uncheck();
  await chooseOption(page, 'Heath');
  await pressButton(page, 'Move 1 hive');
  await expect(page.getByRole('button', { name: /^H\d Never visited/ })).toHaveText([/^H2/]);
  await pressButton(page, 'Back');
  await pressButton(page, /^Heath/);
  await pressButton(page, /^H1 Never visited/);
  await expect(page.getByRole('article')).toHaveText(/^Move.*From Orchard to Heath$/);
});

test('a clashing name gets a proposal, which Undo reverts with the move', async ({ page, user }) => {
  const { hiveId } = await user.createApiary('Orchard', ['H1']);
  await user.createApiary('Heath', ['H1']);
  await openApp(page, user, `/hives/${hiveId}`);
  await pressButton(page, 'Add');
  await pressButton(page, 'Move this hive');
  await chooseOption(page, 'Heath');
  await expect(page.getByRole('textbox', { name: 'New name for H1' })).toHaveValue('H1 (2)');
  await pressButton(page, 'Move 1 hive');
  await expect(getScreen(page)).toContainText('H1 (2)Heath');
  await pressButton(page, 'Undo');
  await expect(getScreen(page)).toContainText('H1Orchard');
});

test('a move is corrected, then deleted, from the timeline', async ({ page, user }) => {
  const { apiaryId: fromApiaryId, hiveId } = await user.createApiary('Orchard', ['H1']);
  const { apiaryId: toApiaryId } = await user.createApiary('Heath', []);
  await user.createApiary('Woods', []);
  await user.saveRecord('moves', { hiveId, fromApiaryId, toApiaryId, at: Date.parse('2025-06-01T19:00Z') });
  await openApp(page, user, `/hives/${hiveId}`);
  await pressButton(page, 'Edit the move of 1 Jun 2025');
  await chooseOption(page, 'Woods');
  await pressButton(page, 'Save');
  await expect(getScreen(page)).toContainText('H1Woods');
  await pressButton(page, 'Edit the move of 1 Jun 2025');
  await pressButton(page, 'Delete move');
  await expect(getScreen(page)).toContainText('H1Orchard');
});

test('hives found by search in a large apiary move to an apiary added from the form', async ({ page, user }) => {
  const { apiaryId } = await user.createApiary(
    'Orchard',
    Array.from({ length: 200 }, (_, index) => `H${index + 1}`),
  );
  await openApp(page, user, `/moves/new?apiaryId=${apiaryId}`);
  await pressButton(page, /^200 hives/);
  await page.getByRole('checkbox', { name: 'Orchard' }).uncheck();
  await fillField(page, 'Find a hive or an apiary', 'h19');
  await page.getByRole('checkbox', { name: 'Orchard' }).check();
  await pressButton(page, 'Done (11)');
  await pressButton(page, 'New apiary');
  await fillField(page, 'Name', 'Heath');
  await pressButton(page, 'Save');
  await pressButton(page, 'Move 11 hives');
  await expect(page.getByRole('button', { name: /^Heath/ })).toContainText('11 hives');
});
