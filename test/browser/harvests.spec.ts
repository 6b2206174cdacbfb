import { readFile } from 'node:fs/promises';
import { ApiUser } from '../support/api-user';
import { shareWith } from '../support/sharing';
import { chooseOption, fillField, getScreen, goOffline, openApp, pressButton, selectTab } from './support/actions';
import { expect, test } from './support/fixtures';

const HARVEST = { scope: 'apiary', date: '2025-07-15', honeyType: 'chestnut', weightKg: 30 };

const fillDate = (page, label, day) => page.getByLabel(label, { exact: true }).fill(day);
const getBar = (page, label) => page.getByRole('group', { name: label });

test("an apiary's 30 kg gives each of its two hives 15 kg", { tag: '@check05' }, async ({ page, user }) => {
  await user.createApiary('Orchard', ['H1', 'H2']);
  await openApp(page, user, '/harvests');
  await goOffline(page);
  await pressButton(page, 'Record a harvest');
  await chooseOption(page, 'Apiary');
  await fillField(page, 'Weight (kg)', '30');
  await pressButton(page, 'Save');
  await expect(getScreen(page)).toContainText(/Season \d{4}30\skg15\skg per hive/);
  await selectTab(page, 'Hives');
  await expect(getBar(page, /^H\d/)).toHaveText([/^H1.*15\skg$/, /^H2.*15\skg$/]);
});

test("a correction from the timeline changes the hive's part", async ({ page, user }) => {
  const { apiaryId, hiveId } = await user.createApiary('Orchard', ['H1', 'H2']);
  await user.saveRecord('harvests', { ...HARVEST, apiaryId, weightKg: 300 });
  await openApp(page, user, `/hives/${hiveId}`);
  await pressButton(page, 'Edit the harvest of 15 Jul 2025');
  await fillField(page, 'Weight (kg)', '30');
  await pressButton(page, 'Save');
  await expect(page.getByRole('article')).toContainText('15 kgChestnutThis hive’s part of 30 kg from 2 hives');
});

test('an edit keeps the hives that have since died or been deleted', async ({ page, user }) => {
  const { apiaryId, hiveIds } = await user.createApiary('Orchard', ['H1', 'H2', 'H3']);
  const harvestId = await user.saveRecord('harvests', { ...HARVEST, apiaryId, hiveIds });
  await user.pushRows('hives', { id: hiveIds[0], status: 'dead' }, { id: hiveIds[1], deleted: true });
  await openApp(page, user, `/harvests/edit?id=${harvestId}`);
  await fillDate(page, 'Date', '2025-07-16');
  await pressButton(page, 'Save');
  await expect
    .poll(() => user.pullRows('harvests'))
    .toMatchObject([{ date: '2025-07-16', hiveIds: JSON.stringify(hiveIds) }]);
});

test("a dead hive's harvest is refused until it is dated before the end", async ({ page, user }) => {
  const { hiveId } = await user.createApiary();
  await user.saveRecord('hives', { status: 'dead', endedOn: '2025-08-01' }, hiveId);
  await openApp(page, user, `/harvests/edit?hiveId=${hiveId}`);
  await fillField(page, 'Weight (kg)', '8');
  await fillDate(page, 'Date', '2025-08-01');
  await pressButton(page, 'Save');
  await expect(page.getByRole('alert')).toContainText('A dead or sold hive cannot receive a harvest');
  await fillDate(page, 'Date', '2025-07-31');
  await expect(page.getByRole('alert')).toBeHidden();
});

test('a new honey flow takes two weighings that exceed 500 kg together', async ({ page, user }) => {
  const { apiaryId } = await user.createApiary('Orchard', ['H1', 'H2']);
  await openApp(page, user, `/harvests/edit?apiaryId=${apiaryId}`);
  await chooseOption(page, 'Honey flow');
  await pressButton(page, 'New honey flow');
  await fillField(page, 'Name', 'Plateau');
  await pressButton(page, 'Save');
  await fillField(page, 'Weight (kg)', '500');
  await pressButton(page, 'Save and add another weighing');
  await expect(getScreen(page)).toContainText('1 weighing saved: 500 kg');
  await fillField(page, 'Weight (kg)', '120');
  await pressButton(page, 'Save');
  await selectTab(page, 'Harvests');
  await selectTab(page, 'Compare');
  await expect(getBar(page, 'Plateau')).toContainText('620 kg');
});

test('two taps on Save store one harvest', async ({ page, user }) => {
  const { hiveId } = await user.createApiary();
  await openApp(page, user, `/harvests/edit?hiveId=${hiveId}`);
  await fillField(page, 'Weight (kg)', '7');
  await page.getByRole('button', { name: 'Save', exact: true }).evaluate(async (button) => {
    button.click();
    await new Promise((resolve) => setTimeout(resolve, 50));
    button.click();
  });
  await selectTab(page, 'Harvests');
  await expect(getBar(page, 'Wildflower')).toHaveText('Wildflower7 kg');
});

test('a weight in pounds does not drift when saved again', async ({ page, user }) => {
  await user.createApiary();
  await user.saveRecord('profiles', { weightUnit: 'lb' }, user.id);
  await openApp(page, user, '/harvests');
  await pressButton(page, 'Record a harvest');
  await fillField(page, 'Weight (lb)', '33.3');
  await pressButton(page, 'Save');
  await pressButton(page, /33\.3\slb/);
  await expect(page.getByRole('textbox', { name: 'Weight (lb)' })).toHaveValue('33.3');
  await fillField(page, 'Supers', '2');
  await pressButton(page, 'Save');
  await expect.poll(() => user.pullRows('harvests')).toMatchObject([{ weightKg: 15.105, supers: 2 }]);
});

test('Save stays in view at 360×640 with the keyboard open', async ({ page, user }) => {
  const keyboardHeight = 300;
  await user.createApiary('Orchard', ['H1', 'H2']);
  await openApp(page, user, '/harvests/edit');
  // The page asks browsers to resize its content for the keyboard.
  await page.setViewportSize({ width: 360, height: 640 - keyboardHeight });
  const weightField = page.getByRole('textbox', { name: 'Weight (kg)' });
  await weightField.click();
  await expect(weightField).toBeInViewport();
  await expect(page.getByRole('button', { name: 'Save', exact: true })).toBeInViewport({ ratio: 1 });
});

test("a viewer sees the shared hive's part, with nothing to add or edit", async ({ page, user, baseURL }) => {
  const owner = await ApiUser.signIn(baseURL);
  const { apiaryId, hiveId } = await owner.createApiary('Orchard', ['H1', 'H2']);
  await owner.saveRecord('harvests', { ...HARVEST, apiaryId });
  await shareWith(owner, user, { hiveId }, 'viewer');
  await openApp(page, user, '/harvests');
  await expect(getBar(page, /^H\d/)).toHaveText([/^H1.*15\skg$/]);
  await expect(getScreen(page).getByRole('button', { name: /^(?!Honey flows$|Lots and registers$)/ })).toHaveCount(0);
});

test.describe('in French', () => {
  test.use({ locale: 'fr-FR' });

  test('12,5, a note that starts with = and a warning reach the CSV file offline', async ({ page, user }) => {
    const { hiveId } = await user.createApiary('Verger', ['H1', 'H2']);
    await user.saveRecord('treatments', { hiveId, product: 'MAQS', startOn: '2025-07-10', endOn: '2025-07-17' });
    await openApp(page, user, '/harvests');
    await goOffline(page);
    await pressButton(page, 'Noter une récolte');
    await fillField(page, 'Poids (kg)', '12,5');
    await chooseOption(page, 'Châtaignier');
    await fillDate(page, 'Date', '2025-07-15');
    await fillField(page, 'Notes', '=1+1');
    await pressButton(page, 'Enregistrer');
    const [download] = await Promise.all([page.waitForEvent('download'), pressButton(page, 'Exporter en CSV')]);
    expect((await readFile(await download.path(), 'utf8')).split('\r\n')).toEqual([
      expect.stringMatching(/^\ufeffSaison;Type de miel;Date;/),
      `2025;Châtaignier;2025-07-15;Verger;;"H1, H2";2;12,5;6,25;8,8;;'=1+1;Pendant un traitement\u00a0: MAQS`,
      '',
    ]);
  });
});

for (const timezoneId of ['Pacific/Kiritimati', 'Pacific/Pago_Pago']) {
  test.describe(`in ${timezoneId}`, () => {
    test.use({ timezoneId });

    test('a harvest on 31 December keeps its day and season', async ({ page, user }) => {
      await user.createApiary();
      await openApp(page, user, '/harvests');
      await pressButton(page, 'Record a harvest');
      await fillField(page, 'Weight (kg)', '5');
      await fillDate(page, 'Date', '2025-12-31');
      await pressButton(page, 'Save');
      await expect(getScreen(page)).toContainText(/Season 2025.*31 Dec 2025/);
      await expect.poll(() => user.pullRows('harvests')).toMatchObject([{ date: '2025-12-31', season: 2025 }]);
    });
  });
}
