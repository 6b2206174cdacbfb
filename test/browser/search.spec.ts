import { openApp, pressButton } from './support/actions';
import { expect, test } from './support/fixtures';

test('a note is found without its accents, and opens its visit', async ({ page, user }) => {
  const { hiveId } = await user.createApiary();
  await user.saveRecord('visits', { hiveId, at: Date.now(), notes: 'Reine marquée en bleu' });
  await openApp(page, user);
  await pressButton(page, 'Search');
  await page.getByRole('searchbox').fill('MARQUEE');
  await pressButton(page, /^H1 · Orchard .* Reine marquée en bleu$/);
  await expect(page.getByRole('textbox', { name: 'Notes' })).toHaveValue('Reine marquée en bleu');
});
