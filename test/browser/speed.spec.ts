import { fillField, getScreen, openApp, pressButton, selectTab } from './support/actions';
import { expect, test } from './support/fixtures';

const FIRST_LOAD_BUDGET_BYTES = 400_000;

test.describe('on a first load', () => {
  test.use({ serviceWorkers: 'block' });

  test('the sign-in page stays within the JavaScript budget', async ({ page }) => {
    await page.goto('/');
    await page.getByRole('textbox', { name: 'Email' }).waitFor();
    const byteCount = await page.evaluate(() =>
      performance
        .getEntriesByType('resource')
        .filter(({ name }) => name.endsWith('.js'))
        .reduce((total, { encodedBodySize }) => total + encodedBodySize, 0),
    );
    expect(byteCount).toBeGreaterThan(0);
    expect(byteCount).toBeLessThan(FIRST_LOAD_BUDGET_BYTES);
  });
});

test('a tab that was hidden during a save shows the change', async ({ page, user }) => {
  await user.createApiary();
  await openApp(page, user);
  await selectTab(page, 'Tasks');
  await pressButton(page, 'Add a task');
  await fillField(page, 'Title', 'Order jars');
  await pressButton(page, 'Save');
  await selectTab(page, 'Home');
  await expect(getScreen(page)).toContainText(/Order jars.*Orchard/);
});
