import { readFile } from 'node:fs/promises';
import { buildDue } from '../../src/domain/tasks/schedule';
import { extractPdfText } from '../support/pdf';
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

const HARVEST = { scope: 'apiary', date: '2024-07-01', honeyType: 'chestnut', weightKg: 30 };
const LOT = { name: 'L2024-01', honeyType: 'chestnut', extractedOn: '2024-07-02', weightKg: 12 };

async function createLot(user) {
  const { apiaryId, hiveId } = await user.createApiary('Orchard', ['H1', 'H2']);
  const harvestIds = [await user.saveRecord('harvests', { ...HARVEST, apiaryId })];
  return { hiveId, lotId: await user.saveRecord('lots', { ...LOT, harvestIds }) };
}

const fillDate = (page, label, day) => getScreen(page).getByLabel(label, { exact: true }).fill(day);

async function downloadByButton(page, buttonName) {
  const [download] = await Promise.all([page.waitForEvent('download'), pressButton(page, buttonName)]);
  return readFile(await download.path());
}

test.describe('lots', { tag: '@registers' }, () => {
  test('a second lot takes the rest of a harvest and the next number, offline', async ({ page, user }) => {
    await createLot(user);
    await openApp(page, user, '/harvests');
    await goOffline(page);
    await pressButton(page, 'Lots and registers');
    await pressButton(page, /^Lots Lot numbers/);
    await pressButton(page, 'Add a lot');
    await pressButton(page, 'Choose harvests');
    await page.getByRole('checkbox', { name: /^Chestnut/ }).click();
    await pressButton(page, 'Done');
    await fillDate(page, 'Extraction date', '2024-07-03');
    await fillField(page, 'Moisture (%)', '20.5');
    await expect(getScreen(page)).toContainText('above the limit of 20%');
    await pressButton(page, 'Save');
    await expect(page.getByRole('heading', { name: 'L2024-02' })).toBeVisible();

    await goOnline(page);
    const expectedLot = { name: 'L2024-02', honeyType: 'chestnut', weightKg: 18, bestBeforeOn: '2026-07-03' };
    await expect.poll(() => user.pullRows('lots')).toContainEqual(expect.objectContaining(expectedLot));
  });

  test('a typed lot number stays when the extraction date changes', async ({ page, user }) => {
    await openApp(page, user, '/lots/edit');
    await fillField(page, 'Lot number', 'SPRING');
    await fillDate(page, 'Extraction date', '2024-07-03');
    await expect(page.getByLabel('Best before')).toHaveValue('2026-07-03');
    await expect(page.getByRole('textbox', { name: 'Lot number' })).toHaveValue('SPRING');
  });

  test('jar runs and deliveries reduce what is left', async ({ page, user }) => {
    const { lotId } = await createLot(user);
    await openApp(page, user, `/lots/${lotId}`);
    await pressButton(page, 'Fill jars');
    await fillField(page, 'Number of jars', '20');
    await pressButton(page, 'Save');
    await pressButton(page, 'Deliver');
    await fillField(page, 'Destination', 'Bakery');
    await fillField(page, 'Number of jars', '6');
    await pressButton(page, 'Save');
    for (const text of ['9 kg', '2 kg in bulk', '14 × 500 g'])
      await expect(getScreen(page).getByText(text, { exact: true })).toBeVisible();
  });

  test('a lot number leads from Search to its hives and treatments', async ({ page, user }) => {
    const { hiveId } = await createLot(user);
    await user.saveRecord('treatments', {
      hiveId,
      product: 'Apivar',
      batch: 'B7',
      startOn: '2023-08-10',
      endOn: '2023-10-19',
    });
    await openApp(page, user, '/search');
    await getScreen(page).locator('input').fill('l2024-01');
    await pressButton(page, /^L2024-01/);
    await expect(page.getByRole('button', { name: 'Orchard H1, H2' })).toBeVisible();
    await expect(getScreen(page)).toContainText(/Apivar\s*10 Aug 2023 – 19 Oct 2023 · Batch B7\sH1(?!,)/);
  });
});

test.describe('registers', { tag: '@registers' }, () => {
  test("the PDF holds the chosen period and the keeper's details just typed", async ({ page, user }) => {
    await createLot(user);
    await openApp(page, user, '/registers');
    await chooseOption(page, 'Other dates');
    await fillDate(page, 'From', '2024-07-01');
    await pressButton(page, /^Keeper’s details/);
    await fillField(page, 'Keeper number (NAPI)', 'A1234');
    await pressButton(page, 'Save');
    const [pageText] = await extractPdfText(await downloadByButton(page, 'Get the PDF: Honey house register'));
    expect(pageText).toMatch(/From 1 Jul 2024.*A1234.*L2024-01/s);
  });

  test('a register warns of a change that could not be sent', async ({ page, user }) => {
    await openApp(page, user, '/registers');
    await page.context().route('**/sync/push', (route) => route.abort());
    await pressButton(page, /^Keeper’s details/);
    await fillField(page, 'SIRET', '987');
    await pressButton(page, 'Save');
    await pressButton(page, 'Get the PDF: Livestock and medicine register');
    await expect(page.getByText(/on this device ha(s|ve) not reached the server/)).toBeVisible();
    const [pageText] = await extractPdfText(await downloadByButton(page, 'Get the PDF anyway'));
    expect(pageText).toContain('Livestock and medicine register');
  });

  test('the declaration and its task work offline, unlike a PDF', async ({ page, user }) => {
    await user.createApiary('Orchard', ['H1', 'H2']);
    await openApp(page, user, '/registers');
    await goOffline(page);
    await expect(getScreen(page)).toContainText('This needs a connection');
    await pressButton(page, /^Yearly declaration/);
    await pressButton(page, /Add its commune/);
    await fillField(page, 'Commune', 'Crest');
    await pressButton(page, 'Save');
    await expect(getScreen(page)).toContainText(/Crest\s*2 colonies/);
    await pressButton(page, 'Remind me every year');
    await expect(page.getByRole('button', { name: /^Declare my colonies/ })).toBeVisible();
    await expect(page.getByRole('button', { name: 'Remind me every year' })).toBeHidden();
  });

  test('open tasks export as iCalendar, offline', async ({ page, user }) => {
    const { hiveId } = await user.createApiary();
    await user.saveRecord('tasks', { hiveId, title: 'Feed, then weigh', ...buildDue('2100-05-01') });
    await user.saveRecord('tasks', { title: 'Finished', status: 'done', ...buildDue('2100-05-01') });
    await openApp(page, user, '/tasks');
    await goOffline(page);
    await selectTab(page, 'Calendar');
    const calendar = String(await downloadByButton(page, 'Export to my calendar'));
    expect(calendar.match(/^(SUMMARY|LOCATION):.*/gm)).toEqual(['SUMMARY:Feed\\, then weigh', 'LOCATION:Orchard · H1']);
  });
});
