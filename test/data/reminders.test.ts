import { afterEach, describe, expect, test, vi } from 'vitest';
import { HOUR_MS, MINUTE_MS } from '../../src/domain/time';
import { failRequest, interceptFetch } from '../support/intercept-fetch';
import { drainPushJobs, RecordingSender } from '../support/push';
import { shareWith } from '../support/sharing';
import { TestDevice } from '../support/test-device';
import { startTestServer } from '../support/test-server';

const sender = new RecordingSender();
const server = await startTestServer({ services: { push: { senders: { fcm: sender } } } });

afterEach(() => void vi.useRealTimers());

async function signInWithPermission(email?) {
  const device = await TestDevice.signIn(server, email);
  await device.syncAll();
  await device.account.notifications.requestPermission();
  return device;
}

function createTask(client, fields = {}) {
  const remindAt = Date.now() + 2 * MINUTE_MS;
  return client.saveRecord('tasks', { title: 'Feed', dueAt: remindAt, remindAt, ...fields });
}

const listScheduledTitles = (device) => device.notifications.listScheduled().map(({ title }) => title);

async function collectPushedTitles(device) {
  await drainPushJobs(server);
  return sender.listTitles(device.notifications.pushToken);
}

describe('the local schedule', () => {
  test('a reminder saved offline is scheduled', async () => {
    const phone = await signInWithPermission();
    const remindAt = Date.now() + HOUR_MS;
    interceptFetch(server.url, failRequest);
    await createTask(phone, { remindAt, hiveId: (await phone.createHive()).hiveId });
    expect(await phone.syncAll()).toBe('offline');
    expect(phone.notifications.listScheduled()).toMatchObject([
      { title: 'Feed', body: 'Reminder · H1 · Orchard', instant: remindAt },
    ]);
  });

  test('an edit replaces the scheduled reminder', async () => {
    const phone = await signInWithPermission();
    const taskId = await createTask(phone);
    await phone.syncAll();
    const remindAt = Date.now() + HOUR_MS;
    await phone.saveRecord('tasks', { title: 'Feed syrup', remindAt }, taskId);
    await phone.syncAll();
    expect(phone.notifications.listScheduled()).toMatchObject([{ title: 'Feed syrup', instant: remindAt }]);
  });

  test('a task completed on another device is cancelled at the next sync', async () => {
    const phone = await signInWithPermission();
    const taskId = await createTask(phone);
    await phone.syncAll();
    await (await server.signIn(phone.email)).saveRecord('tasks', { status: 'done' }, taskId);
    const stopObserving = phone.account.notifications.observeReminders();
    await phone.syncAll();
    await expect.poll(() => listScheduledTitles(phone), { timeout: 30_000 }).toEqual([]);
    stopObserving();
  });

  test('the nearest 60 are scheduled, and the next one follows at launch', async () => {
    const phone = await signInWithPermission();
    const start = Date.now() + 2 * MINUTE_MS;
    const titles = Array.from({ length: 62 }, (_, index) => `Task ${index}`);
    const edits = titles.map((title, index) => ({
      table: 'tasks',
      id: phone.store.createId(),
      fields: { title, dueAt: start, remindAt: start + index * HOUR_MS },
    }));
    await phone.store.saveEdits(edits.reverse());
    await phone.syncAll();
    expect(listScheduledTitles(phone)).toEqual(titles.slice(0, 60));

    vi.setSystemTime(start + 1);
    await phone.restartApp();
    await phone.syncAll();
    expect(listScheduledTitles(phone).at(-1)).toBe('Task 60');
  });

  test('an alarm that the system has not fired on time is not cancelled', async () => {
    const phone = await signInWithPermission();
    await createTask(phone);
    await phone.syncAll();
    vi.setSystemTime(Date.now() + 3 * MINUTE_MS);
    await phone.syncAll();
    expect(listScheduledTitles(phone)).toEqual(['Feed']);
  });

  test('switching reminders off cancels them', async () => {
    const phone = await signInWithPermission();
    await createTask(phone);
    await phone.syncAll();
    await phone.saveRecord('profiles', { notifyReminders: false }, phone.account.user.id);
    await phone.syncAll();
    expect(listScheduledTitles(phone)).toEqual([]);
  });

  test('a change of language translates the reminders and the channels', async () => {
    const phone = await signInWithPermission();
    await createTask(phone);
    await phone.syncAll();
    await phone.saveRecord('profiles', { locale: 'fr' }, phone.account.user.id);
    await phone.syncAll();
    expect(phone.notifications.listScheduled()).toMatchObject([{ body: 'Rappel' }]);
    expect(phone.notifications.channelNames.urgent).toBe('Rappels et alertes urgentes');
  });

  test('an assigned task is scheduled on the device of the assignee only', async () => {
    const [owner, member] = [await server.signIn(), await server.signIn()];
    const { hiveId } = await owner.createApiary();
    await shareWith(owner, member, { hiveId });
    await createTask(owner, { hiveId, title: 'Assigned', assigneeId: member.id });
    await createTask(owner, { hiveId, title: 'Unassigned' });
    expect(listScheduledTitles(await signInWithPermission(owner.email))).toEqual(['Unassigned']);
    expect(listScheduledTitles(await signInWithPermission(member.email))).toEqual(['Assigned']);
  });

  test('nothing is scheduled or registered when the user refuses the permission', async () => {
    const phone = await TestDevice.signIn(server);
    phone.notifications.dialogAnswer = 'denied';
    await createTask(phone);
    await phone.syncAll();
    await phone.account.notifications.requestPermission();
    expect(phone.account.notifications.permission.getValue()).toBe('denied');
    expect(phone.notifications).toMatchObject({ scheduledByKey: new Map(), pushToken: null });
  });

  test('signing out offline cancels the reminders and deletes the push token', async () => {
    const phone = await signInWithPermission();
    await createTask(phone);
    await phone.syncAll();
    interceptFetch(server.url, failRequest);
    await phone.account.signOut();
    expect(phone.notifications).toMatchObject({ scheduledByKey: new Map(), pushToken: null });
  });
});

describe('the push of a reminder', () => {
  test('it goes only to the device that has not scheduled the task', async () => {
    const phone = await signInWithPermission();
    const tablet = await signInWithPermission(phone.email);
    await createTask(phone);
    await phone.syncAll();
    expect(await collectPushedTitles(phone)).toEqual([]);
    expect(await collectPushedTitles(tablet)).toEqual(['Feed']);
  });

  test('it goes to a device that has scheduled an older version', async () => {
    const phone = await signInWithPermission();
    const taskId = await createTask(phone);
    await phone.syncAll();
    await (await server.signIn(phone.email)).saveRecord('tasks', { title: 'Feed syrup' }, taskId);
    expect(await collectPushedTitles(phone)).toEqual(['Feed syrup']);
  });

  test('it does not repeat a reminder that was shown before the task was synced', async () => {
    const phone = await signInWithPermission();
    const restoreFetch = interceptFetch(server.url, failRequest);
    await createTask(phone);
    await phone.syncAll();
    vi.setSystemTime(Date.now() + 3 * MINUTE_MS);
    restoreFetch();
    await phone.restartApp();
    await phone.syncAll();
    expect(await collectPushedTitles(phone)).toEqual([]);
    expect(server.pushInbox.listPushes(phone.account.user.id)).toHaveLength(1);
  });

  test('it goes to a browser, whose schedule ends when the page closes', async () => {
    const browser = await signInWithPermission();
    browser.notifications.isScheduleDurable = false;
    await createTask(browser);
    await browser.syncAll();
    expect(await collectPushedTitles(browser)).toEqual(['Feed']);
  });
});
