import { chooseOption, fillField, getScreen, goOffline, openApp, pressButton, selectTab } from './support/actions';
import { expect, test } from './support/fixtures';

async function openAddForm(page, name) {
  await pressButton(page, 'Add');
  await pressButton(page, name);
}

test.describe('a colony', { tag: '@colony' }, () => {
  test('splitting H1 into N1 links both timelines, and adds one colony', async ({ page, user }) => {
    const { hiveId } = await user.createApiary();
    await openApp(page, user, `/hives/${hiveId}`);
    await goOffline(page);
    await openAddForm(page, /^Queen, split/);
    await chooseOption(page, 'Split');
    await fillField(page, 'Name of the new hive', 'N1');
    await pressButton(page, 'Save');
    await pressButton(page, 'Split into N1');
    await expect(page.getByRole('heading', { level: 1 })).toHaveText('N1');
    await pressButton(page, 'Split from H1');
    await expect(page.getByRole('heading', { level: 1 })).toHaveText('H1');
    await pressButton(page, 'Back');
    await selectTab(page, 'Inventory');
    await expect(getScreen(page)).toContainText('2living colonies');
  });

  test('a new queen shows her marking, and links to her mother', async ({ page, user }) => {
    const { hiveId } = await user.createApiary('Orchard', ['H1', 'H2']);
    await openApp(page, user, `/hives/${hiveId}`);
    await openAddForm(page, /^Queen, split/);
    await chooseOption(page, 'Unmarked');
    await chooseOption(page, 'H2');
    await pressButton(page, 'Save');
    await expect(page.getByRole('img', { name: /^Queen \d{4}, unmarked$/ })).toHaveCount(2);
    await pressButton(page, 'Mother in H2');
    await expect(page.getByRole('article')).toHaveText(/^Daughter queen.*Introduced into H1$/);
  });

  test('a death in February is a winter loss, with its cause', async ({ page, user }) => {
    const { hiveId } = await user.createApiary('Orchard', ['H1', 'H2', 'H3', 'H4']);
    const year = new Date().getFullYear() - 1;
    await openApp(page, user, `/colony-events/edit?hiveId=${hiveId}`);
    await chooseOption(page, 'Death');
    await chooseOption(page, 'Starvation');
    await page.getByLabel('Date', { exact: true }).fill(`${year}-02-10`);
    await pressButton(page, 'Save');
    await selectTab(page, 'Inventory');
    await pressButton(page, 'Winter losses');
    await expect(getScreen(page)).toContainText(
      `Winter ${year - 1}–${year}25%1 lost of 4Orchard · 1 lost of 425%Starvation: 1`,
    );
  });

  test("setting the status to Dead in the hive's form ends its treatments and tasks", async ({ page, user }) => {
    const { hiveId } = await user.createApiary();
    await user.saveRecord('treatments', { hiveId, product: 'Apivar', startOn: '2024-08-15' });
    await user.saveRecord('tasks', { hiveId, title: 'Feed', dueAt: Date.now() });
    await openApp(page, user, `/hives/edit?id=${hiveId}`);
    await chooseOption(page, 'Dead');
    await page.getByLabel('Ended on').fill('2024-09-20');
    await pressButton(page, 'Save');
    await expect.poll(() => user.pullRows('treatments')).toMatchObject([{ endOn: '2024-09-20' }]);
    expect(await user.pullRows('tasks')).toMatchObject([{ status: 'cancelled' }]);
  });

  test('deleting a merge brings the colony back', async ({ page, user }) => {
    const { hiveId } = await user.createApiary('Orchard', ['H1', 'H2']);
    await openApp(page, user, `/hives/${hiveId}`);
    await openAddForm(page, /^Queen, split/);
    await chooseOption(page, 'Merge');
    await chooseOption(page, 'H2');
    await pressButton(page, 'Save');
    await expect(getScreen(page).getByText('Merged', { exact: true })).toBeVisible();
    await pressButton(page, /^Edit: Merge/);
    await pressButton(page, 'Delete event');
    await expect(page.getByRole('button', { name: 'Start a visit' })).toBeVisible();
  });

  test('a count over its threshold suggests a treatment, until the threshold is raised', async ({ page, user }) => {
    const { hiveId } = await user.createApiary();
    await openApp(page, user, `/hives/${hiveId}`);
    await openAddForm(page, 'Varroa count');
    await chooseOption(page, 'Sugar roll');
    await fillField(page, 'Mites counted', '12');
    await chooseOption(page, 'Before treatment');
    await pressButton(page, 'Save');
    await expect(getScreen(page)).toContainText('Treat for varroa');

    await selectTab(page, 'Health');
    await pressButton(page, 'Varroa thresholds');
    await page.getByRole('textbox', { name: 'Before treatment' }).first().fill('4,5');
    await pressButton(page, 'Save');
    await expect(page.getByRole('group', { name: 'Mites per 100 bees' })).toContainText('Count: 4Threshold: 4.5');
    await expect(getScreen(page)).not.toContainText('Treat for varroa');
  });

  test('a visit keeps its extras, and its suggestions become tasks from the form or the hive', async ({
    page,
    user,
  }) => {
    const { hiveId } = await user.createApiary();
    await user.saveRecord('visits', { hiveId, at: Date.now(), reserves: 1, swarming: 'queenCells' });
    await openApp(page, user, `/hives/${hiveId}`);
    await pressButton(page, /^Edit the visit/);
    for (const name of ['Super added', 'Hornets', 'Signs of disease', 'Chalkbrood', /^Feed/])
      await page.getByRole('checkbox', { name }).check();
    await pressButton(page, 'Save');
    await expect(page.getByRole('article')).toContainText('ChalkbroodHornetsSuper added');
    await pressButton(page, /^Plan for .*: Look for eggs$/);
    await expect(page.getByRole('group', { name: 'Suggested follow-ups' })).toBeHidden();
    await expect
      .poll(async () => (await user.pullRows('tasks')).map(({ title }) => title).sort())
      .toEqual(['Feed', 'Look for eggs']);
  });

  test('a feeding of two hives is corrected on both, and totalled apart from fondant', async ({ page, user }) => {
    const { apiaryId, hiveId } = await user.createApiary('Orchard', ['H1', 'H2']);
    await user.saveRecord('feedings', { hiveId, date: '2024-02-01', kind: 'fondant', amount: 2, unit: 'kg' });
    await openApp(page, user, `/feedings/edit?apiaryId=${apiaryId}`);
    await chooseOption(page, 'ml');
    await fillField(page, 'Amount per hive (ml)', '50');
    await page.getByLabel('Date', { exact: true }).fill('2024-04-01');
    await pressButton(page, 'Save');
    await pressButton(page, /^Orchard/);
    await pressButton(page, /^H1 Never visited/);
    await pressButton(page, 'Edit: Feeding, 1 Apr 2024');
    await page.getByRole('checkbox', { name: 'Apply to all 2 hives' }).check();
    await fillField(page, 'Amount per hive (ml)', '500');
    await pressButton(page, 'Save');
    await selectTab(page, 'Health');
    await expect(page.getByRole('listitem')).toHaveText(['Heavy syrup0.5 L', 'Fondant2 kg']);
    await expect
      .poll(async () => (await user.pullRows('feedings')).filter(({ amount }) => amount === 500))
      .toHaveLength(2);
  });
});

test('each form of a past event refuses a future date', async ({ page, user }) => {
  const { hiveId } = await user.createApiary();
  await openApp(page, user);
  for (const form of ['visits', 'harvests', 'colony-events', 'feedings', 'varroa']) {
    await page.goto(`/${form}/edit?hiveId=${hiveId}&step=notes`);
    await page.getByLabel('Date', { exact: true }).fill(`${new Date().getFullYear() + 2}-05-01`);
    await pressButton(page, 'Save');
    await expect(getScreen(page), form).toContainText('This date is in the future.');
  }
});
