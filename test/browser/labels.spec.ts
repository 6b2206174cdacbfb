import { readFile } from 'node:fs/promises';
import { renderSVG } from 'uqr';
import { createId } from '../../src/server/create-id';
import { extractPdfText } from '../support/pdf';
import { getScreen, goOffline, openApp, pressButton } from './support/actions';
import { installFakeCamera, isCameraActive, setCameraImage } from './support/fake-camera';
import { expect, test } from './support/fixtures';

const showQrCode = (page, text) =>
  setCameraImage(
    page,
    renderSVG(text, { border: 4 }).replace('<svg', '<svg width="200" height="200"'),
    'image/svg+xml',
  );

test("an apiary's labels download as a PDF", async ({ page, user }) => {
  const { apiaryId } = await user.createApiary('Orchard', ['H1', 'H2']);
  await openApp(page, user, `/apiaries/${apiaryId}`);
  await pressButton(page, /actions/i);
  await pressButton(page, 'QR labels');
  const [download] = await Promise.all([page.waitForEvent('download'), pressButton(page, 'Get the PDF')]);
  expect(download.suggestedFilename()).toBe('QR Orchard.pdf');
  const [text] = await extractPdfText(await readFile(await download.path()));
  expect(text.split(/\s+/)).toEqual(['H1', 'Orchard', 'H2', 'Orchard']);
});

test('a first scan, offline, opens the hive and releases the camera', async ({ page, user }) => {
  const { hiveIds } = await user.createApiary('Orchard', ['H1', 'H2']);
  await installFakeCamera(page);
  await openApp(page, user, `/labels?hiveId=${hiveIds[1]}`);
  const labelImage = await page.getByRole('img', { name: 'Preview of the label of H2' }).screenshot();
  await goOffline(page);
  await page.goto('/');
  await pressButton(page, 'Search');
  await pressButton(page, 'Scan a label');
  await setCameraImage(page, labelImage, 'image/png');
  await expect(page.getByRole('heading', { level: 1 })).toHaveText('H2');
  await expect.poll(() => isCameraActive(page)).toBe(false);
});

test('the scanner explains a code that it cannot open, and keeps scanning', async ({ page, user, baseURL }) => {
  await installFakeCamera(page);
  await openApp(page, user, '/scan');
  await showQrCode(page, 'https://shop.example.org/frames');
  await expect(getScreen(page)).toContainText('This code is not a Hivelog label.');
  await showQrCode(page, `${baseURL}/hives/${createId()}`);
  await expect(getScreen(page)).toContainText('This hive is not on this device.');
});

test('a denied camera is explained', async ({ page, user }) => {
  await page.addInitScript(() => {
    navigator.mediaDevices.getUserMedia = () => Promise.reject(new DOMException('Denied', 'NotAllowedError'));
  });
  await openApp(page, user, '/scan');
  await expect(getScreen(page)).toContainText('Allow the camera for Hivelog');
});
