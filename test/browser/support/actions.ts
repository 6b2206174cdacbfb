import { expect } from '@playwright/test';
import { ApiUser, readSignInCode } from '../../support/api-user';
import { createJpeg } from '../../support/jpeg';
import { storeSecret } from './secrets';
import { waitForServiceWorker } from './service-worker';

/** The screen on top. Those beneath it stay in the document, so look for text inside this locator. */
export const getScreen = (page) => page.getByRole('main');

export const pressButton = (page, name) => page.getByRole('button', { name, exact: true }).click();
export const chooseOption = (page, name) => page.getByRole('radio', { name, exact: true }).click();
export const selectTab = (page, name) => page.getByRole('tab', { name }).click();
export const fillField = (page, name, text) => page.getByRole('textbox', { name, exact: true }).fill(text);

function waitForFirstScreen(page) {
  return page
    .getByRole('navigation')
    .or(page.getByRole('button', { name: /^(Back|Retour)$/ }))
    .first()
    .waitFor();
}

/** Signs in through the screens, in either language, and waits for the screen at `path`. */
export async function signIn(page, { email, serverUrl }, path = '/') {
  await page.goto(path);
  await fillField(page, /^E-?mail$/, email);
  await page.keyboard.press('Enter');
  const codeField = page.getByRole('textbox', { name: /code/i });
  await codeField.waitFor();
  await codeField.fill(await readSignInCode(serverUrl, email));
  await page.keyboard.press('Enter');
  await waitForFirstScreen(page);
}

/** Like `signIn`, without the sign-in screens: the device starts with a new session of its own. */
export async function openApp(page, { email, serverUrl }, path = '/') {
  const { session } = await ApiUser.signIn(serverUrl, email);
  const storedSession = { ...session, storageName: `hivelog_${session.user.id}`, isEnded: false };
  const initScript = await page.addInitScript(storeSecret, ['session', JSON.stringify(storedSession)]);
  await page.goto(path);
  await initScript.dispose();
  await waitForFirstScreen(page);
}

/** Waits for the service worker first, so that the app still loads afterwards. */
export async function goOffline(page) {
  await waitForServiceWorker(page);
  await page.context().setOffline(true);
}

export const goOnline = (page) => page.context().setOffline(false);

/** Starts a sync now instead of at the next poll. */
export const triggerSync = (page) => page.evaluate(() => dispatchEvent(new Event('online')));

/** The current screen must show the sync line. */
export const waitUntilSynced = (page) =>
  expect(getScreen(page).getByText(/^(All saved|Tout est enregistré)$/)).toBeVisible();

export async function addPhotos(page, photoCount, width?, height?) {
  const buffer = await createJpeg(width, height);
  const [fileChooser] = await Promise.all([page.waitForEvent('filechooser'), pressButton(page, /^(Library|Galerie)$/)]);
  await fileChooser.setFiles(
    Array.from({ length: photoCount }, (_, index) => ({ name: `${index}.jpg`, mimeType: 'image/jpeg', buffer })),
  );
}
