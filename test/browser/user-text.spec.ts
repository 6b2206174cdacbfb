import { ApiUser } from '../support/api-user';
import { inviteMember } from '../support/sharing';
import { getScreen, openApp } from './support/actions';
import { expect, test } from './support/fixtures';

/** HTML, an entity, and i18next's interpolation and nesting syntax. */
const MARKUP = '<img src=x> &amp; {{count}} $t(sync.allSaved) $&';

test('markup in names and notes shows as it was typed', async ({ page, user }) => {
  const { apiaryId, hiveId } = await user.createApiary(`A ${MARKUP}`, [`H ${MARKUP}`]);
  await user.saveRecord('visits', { hiveId, at: Date.now(), notes: `V ${MARKUP}` });
  await openApp(page, user);
  await expect(getScreen(page)).toContainText(`A ${MARKUP}`);
  await page.goto(`/apiaries/${apiaryId}`);
  await expect(getScreen(page)).toContainText(`H ${MARKUP}`);
  await page.goto(`/hives/${hiveId}`);
  await expect(getScreen(page)).toContainText(`V ${MARKUP}`);
});

test("markup in another user's name and hive stays text inside a translated sentence", async ({ page, user }) => {
  const owner = await ApiUser.signIn(user.serverUrl);
  await owner.saveRecord('profiles', { displayName: `O ${MARKUP}` }, owner.id);
  await inviteMember(owner, user, { hiveId: (await owner.createApiary('Orchard', [`H ${MARKUP}`])).hiveId });
  await openApp(page, user);
  await expect(getScreen(page)).toContainText(`O ${MARKUP}`);
  await expect(getScreen(page)).toContainText(`H ${MARKUP}`);
});

test('the content security policy blocks inline scripts and styles', async ({ page, pageErrors }) => {
  await page.goto('/');
  await page.evaluate(() => {
    for (const tagName of ['script', 'style']) {
      document.head.append(Object.assign(document.createElement(tagName), { textContent: '/* inline */' }));
    }
  });
  await expect
    .poll(() => pageErrors)
    .toEqual([expect.stringContaining('script-src'), expect.stringContaining('style-src')]);
  pageErrors.length = 0;
});
