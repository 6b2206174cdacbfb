import { chooseOption, openApp, triggerSync } from './support/actions';
import { expect, test } from './support/fixtures';

test('language and units follow to a second device', async ({ page, secondDevice, user }) => {
  await openApp(page, user, '/settings');
  await openApp(secondDevice, user, '/settings');
  for (const option of ['Pounds', '°F', 'Français']) await chooseOption(page, option);
  await expect
    .poll(() => user.pullRows('profiles'))
    .toMatchObject([{ locale: 'fr', weightUnit: 'lb', temperatureUnit: 'fahrenheit' }]);

  await triggerSync(secondDevice);
  await expect(secondDevice.getByRole('heading', { name: 'Réglages' })).toBeVisible();
  await expect(secondDevice.getByRole('radio', { checked: true })).toContainText(['Français', 'Livres', '°F']);
});
