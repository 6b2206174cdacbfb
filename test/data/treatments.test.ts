import { expect, test } from 'vitest';
import { loadTaskStatusEdits } from '../../src/app/data/task-status';
import { loadEventEffects, loadRestockEdits } from '../../src/app/features/colonies/event-edits';
import { listRunningTreatments } from '../../src/app/features/treatments/queries';
import { loadRemovalTaskEdits, loadTreatmentEndEdits } from '../../src/app/features/treatments/treatment-edits';
import { createTranslator } from '../../src/app/text/i18n';
import { addCalendarDays, toCalendarDay } from '../../src/domain/calendar-day';
import { getRemovalTaskId } from '../../src/domain/health/removal-tasks';
import { createValues } from '../../src/domain/records/row';
import { createId } from '../../src/server/create-id';
import { drainPushJobs } from '../support/push';
import { shareWith } from '../support/sharing';
import { TestDevice } from '../support/test-device';
import { startTestServer } from '../support/test-server';

const server = await startTestServer();
const t = createTranslator('en');
const today = toCalendarDay(Date.now());

/** Signs in a device whose hives all got one treatment in one entry. */
async function createTreatedApiary(hiveCount) {
  const user = await server.signIn();
  const { hiveIds } = await user.createApiary(
    'Orchard',
    Array.from({ length: hiveCount }, (_, index) => `H${index + 1}`),
  );
  const device = await TestDevice.signIn(server, user.email);
  await device.syncAll();
  const fields = {
    groupId: createId(),
    product: 'Apivar',
    startOn: today,
    plannedEndOn: addCalendarDays(today, 70),
    endOn: null,
  };
  const changes = hiveIds.map((hiveId) => ({ previous: null, next: { ...fields, hiveId, id: createId() } }));
  const undoEdits = await device.store.saveEdits([
    ...changes.map(({ next: { id, hiveId } }) => ({ table: 'treatments', id, fields: { ...fields, hiveId } })),
    ...(await device.store.runQuery(loadRemovalTaskEdits, changes, t)),
  ]);
  const saveQueryEdits = async (query, ...args) => device.store.saveEdits(await device.store.runQuery(query, ...args));
  return { user, device, hiveIds, undoEdits, saveQueryEdits, treatments: await device.listRecords('treatments') };
}

async function collectReminderBodies(user) {
  await drainPushJobs(server);
  return server.pushInbox
    .listPushes(user.id)
    .filter(({ category }) => category === 'reminder')
    .map(({ body }) => body);
}

test('a treatment of 400 hives schedules one local reminder', async () => {
  const { device } = await createTreatedApiary(400);
  await device.account.notifications.requestPermission();
  await device.syncAll();
  expect(device.notifications.listScheduled()).toMatchObject([
    { title: 'Remove Apivar', body: 'Reminder · 400 hives' },
  ]);
});

test('a treatment of 400 hives sends one push', async () => {
  const { user, device } = await createTreatedApiary(400);
  await device.syncAll();
  expect(await collectReminderBodies(user)).toEqual(['Reminder · 400 hives']);
});

test('ending a treatment on 15 of 17 hives leaves the reminder of the other 2', async () => {
  const { user, device, treatments, saveQueryEdits } = await createTreatedApiary(17);
  await device.syncAll();
  await saveQueryEdits(loadTreatmentEndEdits, treatments.slice(1, 16), today);
  await device.syncAll();
  expect(await collectReminderBodies(user)).toEqual(['Reminder · 2 hives']);
});

test('the assignee of one hive is reminded of that hive, and the owner of the others', async () => {
  const { user, device, hiveIds } = await createTreatedApiary(3);
  const member = await server.signIn();
  await shareWith(user, member, { hiveId: hiveIds[0] }, 'editor');
  const [task] = await device.listRecords('tasks', { hiveId: hiveIds[0] });
  await device.saveRecord('tasks', { assigneeId: member.id }, task.id);
  await device.syncAll();
  expect(await collectReminderBodies(member)).toEqual(['Reminder · H1 · Orchard']);
  expect(await collectReminderBodies(user)).toEqual(['Reminder · 2 hives']);
});

test('completing a removal task ends its treatment only', async () => {
  const { device, treatments, saveQueryEdits } = await createTreatedApiary(2);
  await saveQueryEdits(loadTaskStatusEdits, [getRemovalTaskId(treatments[0].id)], 'done');
  expect(await device.store.runQuery(listRunningTreatments)).toEqual([treatments[1]]);
});

test('reopening a removal task resumes its treatment', async () => {
  const { device, treatments, saveQueryEdits } = await createTreatedApiary(1);
  await saveQueryEdits(loadTreatmentEndEdits, treatments, today);
  await saveQueryEdits(loadTaskStatusEdits, [getRemovalTaskId(treatments[0].id)], 'open');
  expect(await device.store.runQuery(listRunningTreatments)).toHaveLength(1);
});

test('undo removes every treatment and task, also after a sync', async () => {
  const { user, device, undoEdits } = await createTreatedApiary(17);
  await device.syncAll();
  await device.store.saveEdits(undoEdits);
  await device.syncAll();
  const rows = [...(await user.pullRows('treatments')), ...(await user.pullRows('tasks'))];
  expect(rows.map(({ deleted }) => deleted)).toEqual(new Array(34).fill(true));
});

test('a death leaves its hive with no running treatment and no open task', async () => {
  const {
    device,
    hiveIds: [hiveId],
    saveQueryEdits,
  } = await createTreatedApiary(1);
  await device.saveRecord('tasks', { hiveId, title: 'Weigh', dueAt: Date.now(), repeat: 'days', repeatDays: 7 });
  await saveQueryEdits(loadEventEffects, createValues('colony_events', { hiveId, kind: 'death', date: today }), null);
  expect(await device.store.runQuery(listRunningTreatments)).toEqual([]);
  expect(await device.listRecords('tasks', { status: 'open' })).toEqual([]);
});

test('restocking a hive whose death has no event records that death', async () => {
  const device = await TestDevice.signIn(server);
  const { hiveId } = await device.createHive();
  await device.saveRecord('hives', { status: 'dead', endedOn: '2024-02-10' }, hiveId);
  expect(await device.store.runQuery(loadRestockEdits, hiveId, createId())).toMatchObject([
    { fields: { kind: 'death', date: '2024-02-10' } },
  ]);
});
