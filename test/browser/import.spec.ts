import { chooseOption, fillField, getScreen, goOffline, openApp, pressButton } from './support/actions';
import { expect, test } from './support/fixtures';

async function chooseFile(page, file) {
  const [fileChooser] = await Promise.all([page.waitForEvent('filechooser'), pressButton(page, 'Choose a file')]);
  await fileChooser.setFiles(file);
}

const chooseCsv = (page, text) =>
  chooseFile(page, { name: 'log.csv', mimeType: 'text/csv', buffer: Buffer.from(text) });
const expectHeading = (page, name) =>
  expect(page.getByRole('heading', { name, exact: true })).toBeVisible({ timeout: 30_000 });

test.describe('import', { tag: '@import' }, () => {
  test('a keeper answers a question, corrects a column and imports', async ({ page, user }) => {
    const { hiveId } = await user.createApiary();
    await openApp(page, user, '/settings/import');
    await chooseCsv(page, 'Carnet\nDate;Ruche;Faim;Cadres de couvain\n03/04/2024;H1;10;6\nhier;H1;2;5');
    await expect(page.getByRole('button', { name: 'Import', exact: true })).toBeDisabled({ timeout: 30_000 });
    await chooseOption(page, 'Day first');
    await expectHeading(page, '1 visit');

    await page.getByRole('button', { name: /^Faim/ }).click();
    await pressButton(page, 'Goes to: Notes');
    for (const option of ['Reserves', '0 to 10']) await chooseOption(page, option);
    await page.getByRole('checkbox', { name: 'Reverse the scale' }).click();
    await pressButton(page, 'Apply');
    await expect(getScreen(page)).toContainText('Reserves: Empty');

    await pressButton(page, 'Import');
    await expectHeading(page, '1 record imported');
    expect(await user.pullRows('visits')).toMatchObject([{ hiveId, reserves: 1, notes: 'Cadres de couvain: 6' }]);
    await pressButton(page, 'See why');
    await expect(page.getByRole('dialog')).toContainText(/Row 4\s*“hier” is not a date/);
  });

  test('an import shows on Home, until it is undone from the history', async ({ page, user }) => {
    await openApp(page, user, '/settings/import');
    await chooseCsv(page, 'Date,Hive,Honey (kg)\n2024-07-21,H1,12');
    await page.getByRole('button', { name: /^Apiary Not chosen/ }).click();
    await fillField(page, 'Name', 'Hillside');
    for (const name of ['Apply', 'Import']) await pressButton(page, name);
    await expectHeading(page, '3 records imported');
    await pressButton(page, 'See my apiaries');
    await expect(getScreen(page)).toContainText('Hillside');

    await page.goto('/settings/import');
    await page.getByRole('button', { name: /^log\.csv/ }).click();
    for (const name of ['Undo this import', 'Remove the imported records']) await pressButton(page, name);
    await expectHeading(page, 'Import undone');
    await pressButton(page, 'See my apiaries');
    await expect(page.getByRole('tab', { name: 'Home' })).toBeVisible();
    await expect(getScreen(page)).not.toContainText('Hillside');
  });

  test('the export offered before account deletion fills another account', async ({ page, user, secondDevice }) => {
    await user.createApiary('Orchard', ['H1', 'H2']);
    await openApp(page, user, '/settings/delete-account');
    const [download] = await Promise.all([page.waitForEvent('download'), pressButton(page, 'Export everything')]);

    await openApp(secondDevice, { serverUrl: user.serverUrl, email: `copy-${user.email}` }, '/settings/import');
    await chooseFile(secondDevice, await download.path());
    await expect(getScreen(secondDevice)).toContainText(/Hivelog export\s*2 hives/);
    await pressButton(secondDevice, 'Import');
    await expectHeading(secondDevice, '3 records imported');
  });

  test('offline, choosing a file says that it needs a connection', async ({ page, user }) => {
    await openApp(page, user, '/settings/import');
    await goOffline(page);
    await chooseCsv(page, 'Date,Hive\n2024-05-21,H1');
    await expect(getScreen(page).getByRole('alert')).toContainText('This needs a connection');
  });
});
