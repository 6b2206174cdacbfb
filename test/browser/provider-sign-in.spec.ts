import { readSignInCode } from '../support/api-user';
import { fillField, getScreen, pressButton, signIn, triggerSync, waitUntilSynced } from './support/actions';
import { expect, test } from './support/fixtures';
import { pressProviderButton } from './support/providers';

test('Apple opens the account that has the same email', async ({ page, user }) => {
  await user.createApiary();
  await page.goto('/');
  await pressProviderButton(page, 'Apple', user.email);
  await expect(getScreen(page)).toContainText('Orchard');
});

test('Google with a third-party email asks for an emailed code first', async ({ page, user }) => {
  await user.createApiary();
  await page.goto('/');
  await pressProviderButton(page, 'Google', user.email);
  await expect(getScreen(page)).toContainText('confirm your email with a code');
  await pressButton(page, 'Send me a code');
  await page.getByRole('textbox', { name: '6-digit code' }).waitFor();
  await fillField(page, '6-digit code', await readSignInCode(user.serverUrl, user.email));
  await pressButton(page, 'Sign in');
  await expect(getScreen(page)).toContainText('Orchard');
});

test('a provider that the server lacks has no button', async ({ page }) => {
  await page.route('**/config', (route) => route.fulfill({ json: { identityProviders: ['google'] } }));
  await page.goto('/');
  await expect(page.getByRole('button', { name: /stand-in/ })).toHaveText(['Google (stand-in)']);
});

test('a provider resumes sync after the session has ended', async ({ page, user }) => {
  const [verification] = await Promise.all([page.waitForResponse('**/auth/verify'), signIn(page, user)]);
  const { accessToken } = await verification.json();
  await user.sendRequest('POST', '/auth/sign-out', {}, { authorization: `Bearer ${accessToken}` });
  await triggerSync(page);
  await pressButton(page, 'Sign in again');
  await user.createApiary();
  await pressProviderButton(page, 'Apple', user.email);
  await waitUntilSynced(page);
  await expect(getScreen(page)).toContainText('Orchard');
});
