import { ApiUser } from '../support/api-user';
import { shareWith } from '../support/sharing';
import {
  chooseOption,
  fillField,
  getScreen,
  goOffline,
  goOnline,
  openApp,
  pressButton,
  selectTab,
} from './support/actions';
import { expect, test } from './support/fixtures';

const listHiveNames = (hiveCount) => Array.from({ length: hiveCount }, (_, index) => `H${index + 1}`);
const pullLiveRows = async (user, table) => (await user.pullRows(table)).filter((row) => !row.deleted);

test.describe('treatments', { tag: '@colony' }, () => {
  test('17 hives get 17 identical doses, and ending 15 leaves 2 with badge and reminder', async ({ page, user }) => {
    const { apiaryId } = await user.createApiary('Orchard', listHiveNames(17));
    await openApp(page, user, `/apiaries/${apiaryId}`);
    await goOffline(page);
    await pressButton(page, 'Apiary actions');
    await pressButton(page, 'Several hives at once');
    await pressButton(page, 'Treat');
    await chooseOption(page, 'Apivar');
    await fillField(page, 'Dose per hive', '2');
    await fillField(page, 'Withdrawal period (days)', '0');
    await pressButton(page, 'Save');

    await pressButton(page, 'End a treatment');
    await pressButton(page, /^17 hives/);
    for (const name of ['H1', 'H2']) await page.getByRole('checkbox', { name, exact: true }).uncheck();
    await pressButton(page, 'Done (15)');
    await pressButton(page, 'End on 15 hives');
    await expect(getScreen(page)).toContainText('For 17 hives');
    await pressButton(page, 'Back');
    await expect(page.getByRole('button', { name: /In treatment: Apivar/ })).toHaveText([/^H1N/, /^H2N/]);

    await goOnline(page);
    await expect
      .poll(() => pullLiveRows(user, 'treatments'))
      .toMatchObject(new Array(17).fill({ dose: 2, doseUnit: 'strips', withdrawalDays: 0 }));
    const openTasks = (await pullLiveRows(user, 'tasks')).filter(({ status }) => status === 'open');
    expect(openTasks).toMatchObject(new Array(2).fill({ title: 'Remove Apivar', remindAt: expect.any(Number) }));
  });

  test('a 70-day treatment moved to 15 August is due for removal on 24 October', async ({ page, user }) => {
    const { hiveId } = await user.createApiary();
    await openApp(page, user, `/hives/${hiveId}`);
    await pressButton(page, 'Add');
    await pressButton(page, 'Treatment');
    await chooseOption(page, 'Apivar');
    await page.getByLabel('Start', { exact: true }).fill('2024-08-15');
    await pressButton(page, 'Save');
    await expect(page.getByRole('article')).toContainText('Remove on 24 Oct 2024');
    await expect.poll(() => pullLiveRows(user, 'tasks')).toMatchObject([{ hiveId, dueOn: '2024-10-24' }]);
  });

  test('a purchase entered from a treatment is used by it, and so is its correction', async ({ page, user }) => {
    const { hiveId } = await user.createApiary();
    await openApp(page, user, `/treatments/edit?hiveId=${hiveId}`);
    await pressButton(page, 'Add a purchase');
    await fillField(page, 'Batch number', 'A12');
    await chooseOption(page, 'Apiguard');
    await pressButton(page, 'Save');
    await expect(page.getByRole('radio', { name: 'Apiguard · A12' })).toBeChecked();
    await pressButton(page, 'Save');

    await selectTab(page, 'Inventory');
    await pressButton(page, 'Medicine purchases');
    await pressButton(page, /^Apiguard/);
    await fillField(page, 'Batch number', 'A21');
    await pressButton(page, 'Save');
    await expect
      .poll(() => pullLiveRows(user, 'treatments'))
      .toMatchObject([{ product: 'Apiguard', substance: 'thymol', batch: 'A21' }]);
  });

  test('a task planned on 400 hives is one row on Home, and completing it offers the treatment', async ({
    page,
    user,
  }) => {
    const { apiaryId } = await user.createApiary('Orchard', listHiveNames(400));
    await openApp(page, user, `/selection?apiaryId=${apiaryId}`);
    await pressButton(page, 'Plan a task');
    await chooseOption(page, 'Treatment');
    await pressButton(page, 'Save');
    await expect(getScreen(page)).toContainText('For 400 hives');
    await pressButton(page, 'Back');
    await page.getByRole('checkbox', { name: 'Treatment' }).click();
    await pressButton(page, 'Record the treatment');
    await expect(getScreen(page)).toContainText('New treatment400 hives · Orchard');
  });

  test('a harvest during an amitraz treatment is flagged before it is saved, and in the register', async ({
    page,
    user,
  }) => {
    const { apiaryId, hiveId } = await user.createApiary('Orchard', ['H1', 'H2']);
    await user.saveRecord('treatments', { hiveId, product: 'Apivar', startOn: '2024-08-15', withdrawalDays: 0 });
    await openApp(page, user, `/harvests/edit?apiaryId=${apiaryId}`);
    await expect(page.getByRole('alert')).toHaveText(
      'H1: supers were on during Apivar (amitraz). This honey is not for sale.',
    );
    await fillField(page, 'Weight (kg)', '20');
    await pressButton(page, 'Save');
    await selectTab(page, 'Harvests');
    await expect(getScreen(page)).toContainText('Not for sale: amitraz (Apivar)');
  });

  test('a viewer reads a treatment, and opens none of the health forms', async ({ page, user, baseURL }) => {
    const owner = await ApiUser.signIn(baseURL);
    const { apiaryId, hiveId } = await owner.createApiary();
    const id = await owner.saveRecord('treatments', { hiveId, product: 'Apivar', startOn: '2024-08-15' });
    await shareWith(owner, user, { apiaryId }, 'viewer');
    await openApp(page, user, `/hives/${hiveId}`);
    await expect(page.getByRole('article')).toContainText('Withdrawal not recorded');
    await expect(page.getByRole('article').getByRole('button')).toHaveCount(0);

    const hiveForms = ['treatments/edit', 'treatments/end', 'feedings/edit', 'varroa/edit', 'colony-events/edit'];
    for (const path of [...hiveForms.map((form) => `/${form}?hiveId=${hiveId}`), `/treatments/edit?id=${id}`]) {
      await page.goto(path);
      await expect(getScreen(page)).toContainText('Nothing to open here');
    }
  });
});
