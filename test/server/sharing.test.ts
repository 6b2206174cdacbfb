import { beforeEach, describe, expect, it } from 'vitest';
import { DEFAULT_RATE_LIMITS } from '../../src/server/settings';
import { createEmail } from '../support/api-user';
import { endShare, inviteMember, shareWith } from '../support/sharing';
import { startTestServer } from '../support/test-server';

const server = await startTestServer({
  settings: {
    rateLimits: { ...DEFAULT_RATE_LIMITS, codeMailsPerHourPerAddress: 1000, invitationsPerHourPerAccount: 5 },
  },
});
let owner;
let member;
let apiaryId;
let hiveId;

beforeEach(async () => {
  [owner, member] = await Promise.all([server.signIn(), server.signIn()]);
  ({ apiaryId, hiveId } = await owner.createApiary());
});

const postInvitation = (body) => owner.sendRequest('POST', '/shares', { email: member.email, role: 'viewer', ...body });
const saveProfile = (user, fields) => user.saveRecord('profiles', fields, user.id);

describe('inviting', () => {
  it('tells the invitee who shares what', async () => {
    await saveProfile(owner, { displayName: 'Anna' });
    await postInvitation({ hiveId, email: ` ${member.email.toUpperCase()} ` });
    expect(await member.pullRows('shares')).toMatchObject([
      { status: 'pending', role: 'viewer', ownerName: 'Anna', ownerEmail: owner.email, targetName: 'H1' },
    ]);
  });

  it.each([
    ['an email without an account', () => ({ hiveId, email: createEmail() }), 404, 'noAccount'],
    ["the owner's own email", () => ({ hiveId, email: owner.email }), 400, 'ownEmail'],
    ['an unknown role', () => ({ hiveId, role: 'owner' }), 400, 'invalidRequest'],
    ['no target', () => ({}), 400, 'invalidRequest'],
    ['both a hive and an apiary', () => ({ hiveId, apiaryId }), 400, 'invalidRequest'],
  ])('refuses %s', async (_name, buildBody, status, code) => {
    expect(await postInvitation(buildBody())).toMatchObject({ status, body: { code } });
  });

  it('counts unknown emails against the rate limit', async () => {
    for (let index = 0; index < 5; index += 1) await postInvitation({ hiveId, email: createEmail() });
    expect(await postInvitation({ hiveId })).toMatchObject({ status: 429, body: { code: 'rateLimited' } });
  });

  it('makes one share of two simultaneous invitations', async () => {
    const [first, second] = await Promise.all([
      inviteMember(owner, member, { hiveId }),
      inviteMember(owner, member, { hiveId }),
    ]);
    expect(first).toBe(second);
  });

  it('changes only the role when a member is invited again', async () => {
    await shareWith(owner, member, { hiveId }, 'editor');
    await postInvitation({ hiveId, role: 'viewer' });
    expect(await owner.pullRows('shares')).toMatchObject([{ status: 'accepted', role: 'viewer' }]);
  });

  it("sends one push for several apiaries, in the invitee's language", async () => {
    await saveProfile(owner, { displayName: 'Anna' });
    await saveProfile(member, { locale: 'fr' });
    await postInvitation({ apiaryIds: [apiaryId, (await owner.createApiary('Heath')).apiaryId] });
    await expect
      .poll(() => server.pushInbox.listPushes(member.id), { timeout: 15_000 })
      .toMatchObject([
        { title: 'Anna vous invite', body: 'Invitation à suivre, comme lecteur\u00a0: Orchard, Heath.' },
      ]);
  });

  it("shares no apiary when one of them is someone else's", async () => {
    await postInvitation({ apiaryIds: [apiaryId, (await member.createApiary()).apiaryId] });
    expect(await owner.pullRows('shares')).toEqual([]);
  });
});

describe('answering', () => {
  it('takes a JSON content type with an empty body', async () => {
    const shareId = await inviteMember(owner, member, { hiveId });
    const headers = { 'content-type': 'application/json' };
    expect((await member.sendRequest('POST', `/shares/${shareId}/accept`, undefined, headers)).status).toBe(200);
  });

  it('removes a declined invitation from both users', async () => {
    const shareId = await inviteMember(owner, member, { hiveId });
    await member.sendRequest('POST', `/shares/${shareId}/decline`);
    expect(await owner.pullRows('shares')).toMatchObject([{ status: 'revoked', deleted: true }]);
    expect(await member.pullRows('shares')).toEqual([{ id: shareId, revoked: true }]);
  });

  it('does not revive a revoked share', async () => {
    const shareId = await shareWith(owner, member, { hiveId });
    await endShare(owner, shareId);
    expect((await member.sendRequest('POST', `/shares/${shareId}/accept`)).body.code).toBe('shareEnded');
  });

  it('leaves no access when an acceptance races a revocation', async () => {
    const shareId = await inviteMember(owner, member, { hiveId });
    await Promise.all([member.sendRequest('POST', `/shares/${shareId}/accept`), endShare(owner, shareId)]);
    expect((await member.pullRows('hives')).filter((hive) => !hive.revoked)).toEqual([]);
  });

  it('does not let a member change their own role', async () => {
    const shareId = await shareWith(owner, member, { hiveId }, 'viewer');
    expect((await member.sendRequest('PATCH', `/shares/${shareId}`, { role: 'editor' })).status).toBe(403);
  });

  it('lets a member repeat a request to leave', async () => {
    const shareId = await shareWith(owner, member, { hiveId });
    await endShare(member, shareId);
    expect((await member.sendRequest('DELETE', `/shares/${shareId}`)).status).toBe(200);
  });

  it('hides an invitation only while its hive is deleted', async () => {
    await inviteMember(owner, member, { hiveId });
    await owner.saveRecord('hives', { deleted: true }, hiveId);
    expect(await member.pullRows('shares')).toMatchObject([{ deleted: true }]);
    await owner.saveRecord('hives', { deleted: false }, hiveId);
    expect(await member.pullRows('shares')).toMatchObject([{ deleted: false, status: 'pending' }]);
  });
});

describe('names', () => {
  beforeEach(async () => {
    await shareWith(owner, member, { hiveId });
  });

  it("sets the owner and author of an editor's record, whatever the client sends", async () => {
    await saveProfile(member, { displayName: 'Ben' });
    await member.saveRecord('visits', { hiveId, at: 1, ownerId: member.id, authorId: owner.id, authorName: 'Anna' });
    expect(await owner.pullRows('visits')).toMatchObject([
      { ownerId: owner.id, authorId: member.id, authorName: 'Ben' },
    ]);
  });

  it('updates a share when its owner, member or hive is renamed', async () => {
    await saveProfile(owner, { displayName: 'Anna' });
    await saveProfile(member, { displayName: 'Ben' });
    await owner.saveRecord('hives', { name: 'Blue' }, hiveId);
    expect(await member.pullRows('shares')).toMatchObject([{ ownerName: 'Anna', userName: 'Ben', targetName: 'Blue' }]);
  });

  it('updates earlier records when their author is renamed', async () => {
    await member.saveRecord('visits', { hiveId, at: 1 });
    await saveProfile(member, { displayName: 'Ben' });
    await expect.poll(() => owner.pullRows('visits'), { timeout: 15_000 }).toMatchObject([{ authorName: 'Ben' }]);
  });
});

describe('task assignees', () => {
  const saveTask = (fields) =>
    owner.saveRecord('tasks', { hiveId, title: 'Feed', dueAt: 1, assigneeId: member.id, ...fields });
  const listAssigneeIds = async () => (await owner.pullRows('tasks')).map((task) => task.assigneeId);

  it('keeps the owner', async () => {
    await saveTask({ assigneeId: owner.id });
    expect(await listAssigneeIds()).toEqual([owner.id]);
  });

  it("keeps a member of the hive's apiary", async () => {
    await shareWith(owner, member, { apiaryId });
    await saveTask();
    expect(await listAssigneeIds()).toEqual([member.id]);
  });

  it('stores the task unassigned when the assignee is not a member', async () => {
    await inviteMember(owner, member, { hiveId });
    await saveTask();
    expect(await listAssigneeIds()).toEqual([null]);
  });

  it('unassigns an open task at a revocation', async () => {
    const shareId = await shareWith(owner, member, { hiveId });
    await saveTask();
    await endShare(owner, shareId);
    expect(await listAssigneeIds()).toEqual([null]);
  });

  it('unassigns an open task when its hive leaves the shared apiary', async () => {
    await shareWith(owner, member, { apiaryId });
    await saveTask();
    const { apiaryId: toApiaryId } = await owner.createApiary('Heath', []);
    await owner.saveRecord('moves', { hiveId, fromApiaryId: apiaryId, toApiaryId, at: 1 });
    expect(await listAssigneeIds()).toEqual([null]);
  });

  it('keeps a former member on a finished task that is edited later', async () => {
    const shareId = await shareWith(owner, member, { hiveId });
    const taskId = await saveTask({ status: 'done', doneAt: 2 });
    await endShare(owner, shareId);
    await owner.saveRecord('tasks', { title: 'Fed', assigneeId: member.id }, taskId);
    expect(await owner.pullRows('tasks')).toMatchObject([{ title: 'Fed', assigneeId: member.id }]);
  });
});

it('keeps every visit when two owners who share with each other push at once', async () => {
  const { hiveId: memberHiveId } = await member.createApiary();
  await shareWith(owner, member, { hiveId });
  await shareWith(member, owner, { hiveId: memberHiveId });
  const pushVisits = (user, id) => Array.from({ length: 8 }, (_, at) => user.saveRecord('visits', { hiveId: id, at }));
  await Promise.all([...pushVisits(owner, memberHiveId), ...pushVisits(member, hiveId)]);
  expect(await owner.pullRows('visits')).toHaveLength(16);
  expect(await member.pullRows('visits')).toHaveLength(16);
});
