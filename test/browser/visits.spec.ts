import sharp from 'sharp';
import {
  addPhotos,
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

async function openNotesStep(page) {
  await pressButton(page, 'Start a visit');
  await selectTab(page, 'Notes and photos');
}

async function signInAtHive(page, user) {
  const { hiveId } = await user.createApiary();
  await openApp(page, user, `/hives/${hiveId}`);
  return hiveId;
}

test('all six answers are saved in nine taps from Home', async ({ page, user }) => {
  await user.createApiary();
  await openApp(page, user);
  await pressButton(page, /^Orchard/);
  await pressButton(page, 'Visit H1');
  for (const answer of ['4 Strong', '3 Moderate', '2 Low', '1 Very gentle', 'Queen cells', 'Queen seen'])
    await chooseOption(page, answer);
  await pressButton(page, 'Save');
  await expect(page.getByRole('button', { name: 'H1 Queen cells Today' })).toBeVisible();
  await expect
    .poll(() => user.pullRows('visits'))
    .toMatchObject([
      { population: 4, brood: 3, reserves: 2, aggressiveness: 1, swarming: 'queenCells', queenSeen: true },
    ]);
});

test('an offline visit keeps its photos pending until the device reconnects', { tag: '@check03' }, async ({
  page,
  user,
}) => {
  await signInAtHive(page, user);
  await goOffline(page);
  await pressButton(page, 'Start a visit');
  await chooseOption(page, '4 Strong');
  await selectTab(page, 'Notes and photos');
  await addPhotos(page, 2);
  await page.getByText('Photos (2 of 10)').waitFor();
  await pressButton(page, 'Save');
  await expect(page.getByRole('article')).toContainText('Population 4/5');
  await expect(page.getByRole('article').getByText('Pending')).toHaveCount(2);

  await goOnline(page);
  await expect(page.getByRole('article').getByText('Pending')).toHaveCount(0);
  expect(await user.pullRows('photos')).toMatchObject([{ uploadState: 'uploaded' }, { uploadState: 'uploaded' }]);
  expect(await user.pullRows('visits')).toMatchObject([{ weather: null }]);
});

test('the weather fills in when online', { tag: '@check04' }, async ({ page, user }) => {
  await signInAtHive(page, user);
  await openNotesStep(page);
  await expect(getScreen(page)).toContainText(/-?\d+\s°C · (Clear|Partly cloudy|Overcast)/);
});

test('weather that the user typed survives a change of date', async ({ page, user }) => {
  await signInAtHive(page, user);
  await openNotesStep(page);
  await pressButton(page, 'Edit the weather');
  await fillField(page, 'Temperature (°C)', '-2,5');
  await chooseOption(page, 'Yesterday');
  await pressButton(page, 'Save');
  await expect
    .poll(() => user.pullRows('visits'))
    .toMatchObject([{ weather: expect.stringContaining('"tempC":-2.5') }]);
});

test('with location denied, the weather stays blank until one tap fills it', async ({ page, context, user }) => {
  await context.grantPermissions([]);
  await signInAtHive(page, user);
  await openNotesStep(page);
  await expect(getScreen(page)).toContainText('Not recorded');
  await pressButton(page, 'Fill in from the apiary’s pin');
  await expect(getScreen(page)).toContainText('°C');
});

test('a photo is resized to 2048 px and loses its GPS data', async ({ page, user }) => {
  await signInAtHive(page, user);
  await openNotesStep(page);
  await addPhotos(page, 1, 4000, 3000);
  await page.getByText('Photos (1 of 10)').waitFor();
  await pressButton(page, 'Save');
  await expect.poll(() => user.pullRows('photos')).toMatchObject([{ uploadState: 'uploaded' }]);

  const [photo] = await user.pullRows('photos');
  const response = await fetch(user.serverUrl + (await user.sendRequest('GET', `/media/${photo.id}`)).body.url);
  const { width, height, exif } = await sharp(await response.arrayBuffer()).metadata();
  expect({ width, height, exif }).toEqual({ width: 2048, height: 1536, exif: undefined });
});

test('a visit takes ten photos at most', async ({ page, user }) => {
  await signInAtHive(page, user);
  await openNotesStep(page);
  await addPhotos(page, 11);
  await expect(getScreen(page)).toContainText('The others were left out.');
  await expect(page.getByRole('button', { name: 'Open photo' })).toHaveCount(10);
});

test('a draft survives a reload, with its step and photo', async ({ page, user }) => {
  await signInAtHive(page, user);
  await openNotesStep(page);
  await fillField(page, 'Notes', 'Half written');
  await addPhotos(page, 1);
  await pressButton(page, 'Open photo 1');
  await pressButton(page, 'Close');
  await page.reload();
  await expect(page.getByRole('textbox', { name: 'Notes' })).toHaveValue('Half written');
  await expect(page.getByRole('button', { name: 'Open photo 1' })).toBeVisible();
});

test('two taps on Save, 50 ms apart, make one visit', async ({ page, user }) => {
  await signInAtHive(page, user);
  await openNotesStep(page);
  await page.getByRole('button', { name: 'Save' }).evaluate((button) => {
    button.click();
    setTimeout(() => button.click(), 50);
  });
  await expect.poll(() => user.pullRows('visits')).toHaveLength(1);
  await expect(page.getByRole('article')).toHaveCount(1);
});

test('a double tap on "Start a visit" finds Save disabled', async ({ page, user }) => {
  await signInAtHive(page, user);
  const isSaveDisabled = await page.getByRole('button', { name: 'Start a visit' }).evaluate(
    (startButton) =>
      new Promise((resolve) => {
        new MutationObserver(() => {
          const saveButton = Array.from(document.querySelectorAll('button')).find(
            ({ textContent }) => textContent === 'Save',
          );
          if (saveButton) resolve(saveButton.disabled);
        }).observe(document.body, { childList: true, subtree: true });
        startButton.click();
      }),
  );
  expect(isSaveDisabled).toBe(true);
});

test('a draft restored weeks later shows its date on the first screen', async ({ page, user }) => {
  await page.clock.install({ time: new Date('2024-04-01T12:00Z') });
  await signInAtHive(page, user);
  await pressButton(page, 'Start a visit');
  await chooseOption(page, '4 Strong');
  await expect(getScreen(page)).toContainText('How much brood?');
  await pressButton(page, 'Back');
  await page.clock.setSystemTime(new Date('2024-04-22T12:00Z'));
  await pressButton(page, 'Start a visit');
  await expect(getScreen(page)).toContainText('21 days ago · Orchard');
});

test.describe('a stored visit', () => {
  test.beforeEach(async ({ page, user }) => {
    const { hiveId } = await user.createApiary();
    await user.saveRecord('visits', { hiveId, at: Date.UTC(2026, 4, 9, 12), reserves: 1 });
    await openApp(page, user, `/hives/${hiveId}`);
  });

  test('can be corrected', async ({ page }) => {
    await pressButton(page, 'Edit the visit of 9 May 2026');
    await selectTab(page, 'Reserves');
    await chooseOption(page, '5 Full');
    await pressButton(page, 'Save');
    await expect(page.getByRole('article')).toContainText('Reserves 5/5');
  });

  test('can be deleted, and the status follows', async ({ page }) => {
    await pressButton(page, 'Edit the visit of 9 May 2026');
    await pressButton(page, 'Delete visit');
    await expect(getScreen(page)).toContainText('Never visited');
  });

  test('is charted for the scores that were checked only', async ({ page }) => {
    await selectTab(page, 'Charts');
    await expect(page.getByRole('group', { name: 'from 1 to 5' })).toHaveText([/Reserves: 1, Empty/]);
  });
});
