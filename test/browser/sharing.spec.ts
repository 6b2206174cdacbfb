import { buffer, json } from 'node:stream/consumers';
import { ApiUser, createEmail } from '../support/api-user';
import { endShare, inviteMember, shareWith } from '../support/sharing';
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
  triggerSync,
} from './support/actions';
import { test as baseTest, expect } from './support/fixtures';

const test = baseTest.extend({
  owner: async ({ user }, provideFixture) => {
    await user.saveRecord('profiles', { displayName: 'Anna' }, user.id);
    await provideFixture(user);
  },
  member: async ({ baseURL }, provideFixture) => {
    const member = await ApiUser.signIn(baseURL);
    await member.saveRecord('profiles', { displayName: 'Ben' }, member.id);
    await provideFixture(member);
  },
});

async function startNote(page, notes) {
  await pressButton(page, 'Start a visit');
  await selectTab(page, 'Notes and photos');
  await fillField(page, 'Notes', notes);
}

async function downloadFile(page, buttonName) {
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    page.getByRole('dialog').getByRole('button', { name: buttonName }).click(),
  ]);
  return download.createReadStream();
}

test('a viewer who accepts sees the hive, and no add or edit control', { tag: '@check09' }, async ({
  page,
  secondDevice: viewerPage,
  owner,
  member,
}) => {
  const { hiveId } = await owner.createApiary();
  await owner.saveRecord('visits', { hiveId, at: Date.now(), notes: 'Six frames of brood' });
  await owner.saveRecord('tasks', { hiveId, title: 'Feed', dueAt: 1 });
  await owner.saveRecord('harvests', {
    scope: 'hive',
    hiveIds: [hiveId],
    date: '2024-07-01',
    honeyType: 'lime',
    weightKg: 9,
  });
  await openApp(page, owner, `/hives/${hiveId}`);
  await selectTab(page, 'Sharing');
  await pressButton(page, 'Share this hive');
  await fillField(page, 'Email', member.email);
  await chooseOption(page, 'Viewer');
  await pressButton(page, 'Send invitation');
  await expect(page.getByRole('button', { name: /^Ben/ })).toContainText('Invited');

  await openApp(viewerPage, member);
  await expect(getScreen(viewerPage)).toContainText('Anna invites you to the hive H1');
  await pressButton(viewerPage, 'Accept');
  await pressButton(viewerPage, /^Orchard.*Shared by Anna/);
  const editControls = viewerPage
    .getByRole('button', { name: /^(Add|Edit|Start|Visit|Delete|Share|Move|Pair)\b/ })
    .or(viewerPage.getByRole('checkbox'));
  await expect(viewerPage.getByRole('heading', { level: 1 })).toHaveText('Orchard');
  await expect(editControls).toHaveCount(0);
  await pressButton(viewerPage, /^H1/);
  await expect(viewerPage.getByRole('article').filter({ hasText: 'Six frames of brood' })).toContainText('Anna');
  await expect(editControls).toHaveCount(0);
  await selectTab(viewerPage, 'Sharing');
  await expect(getScreen(viewerPage)).toContainText('Owner');
  await expect(editControls).toHaveCount(0);
});

test('a viewer opens no form by its address', { tag: '@check09' }, async ({ page, owner, member }) => {
  const { apiaryId, hiveId } = await owner.createApiary();
  const visitId = await owner.saveRecord('visits', { hiveId, at: 1 });
  const taskId = await owner.saveRecord('tasks', { hiveId, title: 'Feed', dueAt: 1 });
  await shareWith(owner, member, { apiaryId }, 'viewer');
  await openApp(page, member);
  const paths = [
    `/apiaries/edit?id=${apiaryId}`,
    `/apiaries/${apiaryId}/add-hives`,
    `/hives/edit?id=${hiveId}`,
    `/hives/edit?apiaryId=${apiaryId}`,
    `/visits/edit?id=${visitId}`,
    `/visits/edit?hiveId=${hiveId}`,
    `/tasks/edit?id=${taskId}`,
    `/tasks/edit?hiveId=${hiveId}`,
    `/harvests/edit?hiveId=${hiveId}`,
    `/moves/new?hiveId=${hiveId}`,
    `/hives/${hiveId}/scale`,
    `/hives/${hiveId}/alerts`,
    `/share?hiveId=${hiveId}`,
  ];
  for (const path of paths) {
    await page.goto(path);
    await expect(page.getByRole('heading', { level: 1 }), path).toHaveText('Not available');
  }
});

test('an owner and an editor work offline on one hive, and both keep everything', async ({
  page,
  secondDevice,
  owner,
  member,
}) => {
  const { hiveId } = await owner.createApiary();
  await shareWith(owner, member, { hiveId }, 'editor');
  async function workOffline(userPage, user, notes, fieldLabel, fieldValue) {
    await openApp(userPage, user, `/hives/${hiveId}`);
    await goOffline(userPage);
    await pressButton(userPage, 'Edit hive');
    await fillField(userPage, fieldLabel, fieldValue);
    await pressButton(userPage, 'Save');
    await startNote(userPage, notes);
    await pressButton(userPage, 'Save');
    await expect(userPage.getByRole('article')).toHaveCount(1);
  }
  await workOffline(page, owner, 'Added a super', /^Name/, 'Blue');
  await workOffline(secondDevice, member, 'Marked the queen', /origin/i, 'Chimney swarm');

  for (const userPage of [page, secondDevice]) await goOnline(userPage);
  await expect.poll(() => owner.pullRows('visits')).toHaveLength(2);
  for (const userPage of [page, secondDevice]) {
    await triggerSync(userPage);
    await expect(userPage.getByRole('article')).toHaveCount(2);
    await expect(userPage.getByRole('heading', { level: 1 })).toHaveText('Blue');
    await expect(getScreen(userPage)).toContainText('Chimney swarm');
  }
  await expect(page.getByRole('article').filter({ hasText: 'Marked the queen' })).toContainText('Ben');
  await expect(secondDevice.getByRole('article').filter({ hasText: 'Added a super' })).toContainText('Anna');
});

test('the form says when an email has no account', async ({ page, owner }) => {
  await openApp(page, owner, `/share?hiveId=${(await owner.createApiary()).hiveId}`);
  await fillField(page, 'Email', createEmail());
  await pressButton(page, 'Send invitation');
  await expect(getScreen(page).getByRole('alert')).toHaveText('No account with that email');
});

test('several apiaries are shared and accepted at once', async ({ page, secondDevice, owner, member }) => {
  const { apiaryId } = await owner.createApiary();
  for (const name of ['Heath', 'Forest']) await owner.createApiary(name);
  await openApp(page, owner, `/apiaries/${apiaryId}/sharing`);
  await pressButton(page, 'Share this apiary');
  await fillField(page, 'Email', member.email);
  await page.getByRole('checkbox', { name: 'Heath' }).click();
  await pressButton(page, 'Send invitation');
  await page.getByText('Invitation sent').waitFor();

  await openApp(secondDevice, member);
  await pressButton(secondDevice, 'Accept');
  await expect(secondDevice.getByRole('button', { name: /Shared by Anna/ })).toHaveText([/^Heath/, /^Orchard/]);
});

test('an owner changes a role, then removes the member everywhere', async ({ page, owner, member }) => {
  const { apiaryId, hiveId } = await owner.createApiary();
  await shareWith(owner, member, { apiaryId }, 'editor');
  await shareWith(owner, member, { apiaryId: (await owner.createApiary('Heath')).apiaryId }, 'viewer');
  await openApp(page, owner, `/hives/${hiveId}?tab=sharing`);
  await pressButton(page, /^Ben.*Through the apiary Orchard/);
  await chooseOption(page, 'Viewer');
  await expect.poll(() => member.pullRows('shares')).toMatchObject([{ role: 'viewer' }, { role: 'viewer' }]);
  await pressButton(page, 'Remove access');
  await page.getByRole('checkbox', { name: 'Also remove their other access' }).click();
  await pressButton(page, 'Yes, remove');
  await expect(getScreen(page)).toContainText('Only you see this hive');
  expect(await member.pullRows('apiaries')).toMatchObject([{ revoked: true }, { revoked: true }]);
});

test('a member leaves one hive and declines another', async ({ page, owner, member }) => {
  const { hiveIds } = await owner.createApiary('Orchard', ['H1', 'H2']);
  await shareWith(owner, member, { hiveId: hiveIds[0] });
  await inviteMember(owner, member, { hiveId: hiveIds[1] });
  await openApp(page, member, `/hives/${hiveIds[0]}?tab=sharing`);
  await pressButton(page, 'Leave H1');
  await pressButton(page, 'Yes, leave');
  await pressButton(page, 'Decline');
  await expect(getScreen(page)).not.toContainText('Anna');
  expect(await owner.pullRows('shares')).toMatchObject([{ status: 'revoked' }, { status: 'revoked' }]);
});

test('a revoked editor exports their visit from "Not saved", and sends it later', async ({ page, owner, member }) => {
  const { hiveId } = await owner.createApiary();
  const shareId = await shareWith(owner, member, { hiveId });
  await openApp(page, member, `/hives/${hiveId}`);
  await goOffline(page);
  await startNote(page, 'Two queen cells');
  await addPhotos(page, 1);
  await page.getByText('Photos (1 of 10)').waitFor();
  await pressButton(page, 'Save');
  await page.getByRole('article').waitFor();
  await pressButton(page, 'Back');
  await endShare(owner, shareId);
  await goOnline(page);
  await pressButton(page, 'Review');
  await expect(getScreen(page)).toContainText(/Visit · H1.*Two queen cells/);

  await pressButton(page, 'Export');
  expect(await json(await downloadFile(page, 'Visit'))).toMatchObject({
    hiveName: 'H1',
    notes: 'Two queen cells',
    at: expect.stringMatching(/^\d{4}-\d{2}-\d{2}T/),
  });
  const photoBytes = await buffer(await downloadFile(page, 'Photo 1'));
  expect(photoBytes.toString('hex'), 'JPEG signature').toMatch(/^ffd8ff/);
  await pressButton(page, 'Close');

  await shareWith(owner, member, { hiveId });
  await triggerSync(page);
  await pressButton(page, 'Send again');
  await expect.poll(() => owner.pullRows('photos')).toMatchObject([{ uploadState: 'uploaded' }]);
});
