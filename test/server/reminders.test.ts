import { describe, expect, test } from 'vitest';
import { DAY_MS, HOUR_MS } from '../../src/domain/time';
import { createId } from '../../src/server/create-id';
import { drainPushJobs } from '../support/push';
import { endShare, shareWith } from '../support/sharing';
import { startTestServer } from '../support/test-server';

const server = await startTestServer();

function createTask(user, fields = {}) {
  const remindAt = Date.now() + HOUR_MS;
  return user.saveRecord('tasks', { title: 'Feed', dueAt: remindAt, remindAt, ...fields });
}

const editTask = (user, id, fields) => user.pushRows('tasks', { id, updatedAt: Date.now() + 1, ...fields });

/** Runs the queued reminders as if their time had come, and lists all those that `user` has received. */
async function collectReminders(user) {
  await drainPushJobs(server);
  return server.pushInbox.listPushes(user.id).filter(({ category }) => category === 'reminder');
}

async function listJobTimes(taskId) {
  const { rows } = await server.context.pool.query('select run_at from graphile_worker.jobs where key = $1', [
    `reminder:${taskId}`,
  ]);
  return rows.map((row) => row.run_at.getTime());
}

test('a reminder names the task, its hive and its apiary in the language of the recipient', async () => {
  const user = await server.signIn();
  await user.saveRecord('profiles', { locale: 'fr' }, user.id);
  const taskId = await createTask(user, { hiveId: (await user.createApiary()).hiveId });
  expect(await collectReminders(user)).toMatchObject([
    { title: 'Feed', body: 'Rappel · H1 · Orchard', urgent: true, path: `/tasks/${taskId}` },
  ]);
});

test('the job follows an edit of remindAt', async () => {
  const user = await server.signIn();
  const taskId = await createTask(user);
  const remindAt = Date.now() + DAY_MS;
  await editTask(user, taskId, { remindAt });
  expect(await listJobTimes(taskId)).toEqual([remindAt]);
});

test('an edit after the reminder does not repeat it', async () => {
  const user = await server.signIn();
  const taskId = await createTask(user, { remindAt: Date.now() });
  await drainPushJobs(server);
  await editTask(user, taskId, { title: 'Feed syrup' });
  expect(await collectReminders(user)).toMatchObject([{ title: 'Feed' }]);
});

test('a postponed task is reminded again', async () => {
  const user = await server.signIn();
  const taskId = await createTask(user);
  await drainPushJobs(server);
  await editTask(user, taskId, { remindAt: Date.now() + DAY_MS });
  expect(await collectReminders(user)).toHaveLength(2);
});

test.each([{ status: 'done' }, { status: 'cancelled' }, { deleted: true }, { remindAt: null }])(
  'no reminder is sent after the edit %j',
  async (fields) => {
    const user = await server.signIn();
    await editTask(user, await createTask(user), fields);
    expect(await collectReminders(user)).toEqual([]);
  },
);

test('no reminder is sent for a deleted hive', async () => {
  const user = await server.signIn();
  const { hiveId } = await user.createApiary();
  await createTask(user, { hiveId });
  await user.saveRecord('hives', { deleted: true }, hiveId);
  expect(await collectReminders(user)).toEqual([]);
});

test('no reminder is sent once the user has switched reminders off', async () => {
  const user = await server.signIn();
  await createTask(user);
  await user.saveRecord('profiles', { notifyReminders: false }, user.id);
  expect(await collectReminders(user)).toEqual([]);
});

test.each([
  { savedHoursAgo: 5, remindHoursAgo: 2, expectedCount: 1 },
  { savedHoursAgo: 50, remindHoursAgo: 30, expectedCount: 0 },
  { savedHoursAgo: 0, remindHoursAgo: 2, expectedCount: 0 },
])(
  'a task saved $savedHoursAgo h before its sync, with a reminder $remindHoursAgo h before it, sends $expectedCount',
  async ({ savedHoursAgo, remindHoursAgo, expectedCount }) => {
    const user = await server.signIn();
    const [updatedAt, remindAt] = [savedHoursAgo, remindHoursAgo].map((hourCount) => Date.now() - hourCount * HOUR_MS);
    await user.pushRows('tasks', { id: createId(), title: 'Feed', dueAt: remindAt, remindAt, updatedAt });
    expect(await collectReminders(user)).toHaveLength(expectedCount);
  },
);

describe('on a shared hive', () => {
  async function createSharedHive() {
    const [owner, member] = [await server.signIn(), await server.signIn()];
    const { hiveId } = await owner.createApiary();
    const shareId = await shareWith(owner, member, { hiveId });
    const countReminders = async () => ({
      owner: (await collectReminders(owner)).length,
      member: (await collectReminders(member)).length,
    });
    return { owner, member, hiveId, shareId, countReminders };
  }

  test('only the assignee is reminded', async () => {
    const { owner, member, hiveId, countReminders } = await createSharedHive();
    await createTask(owner, { hiveId, assigneeId: member.id });
    expect(await countReminders()).toEqual({ owner: 0, member: 1 });
  });

  test('an unassigned task of the owner reminds no member', async () => {
    const { owner, hiveId, countReminders } = await createSharedHive();
    await createTask(owner, { hiveId });
    expect(await countReminders()).toEqual({ owner: 1, member: 0 });
  });

  test('an unassigned task of a member reminds its author and the owner', async () => {
    const { member, hiveId, countReminders } = await createSharedHive();
    await createTask(member, { hiveId });
    expect(await countReminders()).toEqual({ owner: 1, member: 1 });
  });

  test('the owner is reminded instead of an assignee who has lost access', async () => {
    const { owner, member, hiveId, shareId, countReminders } = await createSharedHive();
    await createTask(member, { hiveId, assigneeId: member.id });
    await endShare(owner, shareId);
    expect(await countReminders()).toEqual({ owner: 1, member: 0 });
  });
});
