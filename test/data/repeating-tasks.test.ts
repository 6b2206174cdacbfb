import { beforeEach, expect, it } from 'vitest';
import { loadTaskStatusEdits } from '../../src/app/data/task-status';
import { deriveSuccessorId } from '../../src/domain/id';
import { buildDue } from '../../src/domain/tasks/schedule';
import { TestDevice } from '../support/test-device';
import { startTestServer } from '../support/test-server';

const server = await startTestServer();
let phone;
let laptop;
let taskId;

/** Resolves to the edits that undo the change. */
async function setStatus({ store }, id, status) {
  return store.saveEdits(await store.runQuery(loadTaskStatusEdits, [id], status));
}

/** Syncs both devices, checks that they agree, and lists their tasks as "day status". */
async function syncAndListTasks() {
  for (const device of [phone, laptop, phone]) expect(await device.syncAll()).toBeNull();
  const listTasks = async (device) =>
    (await device.listRecords('tasks')).map((task) => `${task.dueOn} ${task.status}`).sort();
  expect(await listTasks(laptop)).toEqual(await listTasks(phone));
  return listTasks(phone);
}

beforeEach(async () => {
  phone = await TestDevice.signIn(server);
  laptop = await TestDevice.signIn(server, phone.email);
  taskId = await phone.saveRecord('tasks', { title: 'Feed', ...buildDue('2100-05-01'), repeat: 'days', repeatDays: 7 });
  await syncAndListTasks();
});

it('creates one next occurrence when two offline devices complete the task', async () => {
  await setStatus(phone, taskId, 'done');
  await setStatus(laptop, taskId, 'done');
  expect(await syncAndListTasks()).toEqual(['2100-05-01 done', '2100-05-08 open']);
});

it('keeps the next occurrence done when another device completes the first one later', async () => {
  await setStatus(phone, taskId, 'done');
  await setStatus(phone, deriveSuccessorId(taskId), 'done');
  await setStatus(laptop, taskId, 'done');
  expect(await syncAndListTasks()).toEqual(['2100-05-01 done', '2100-05-08 done', '2100-05-15 open']);
});

it('keeps an edit of the next occurrence when the task is reopened and completed again', async () => {
  await setStatus(phone, taskId, 'done');
  await phone.saveRecord('tasks', buildDue('2100-05-10'), deriveSuccessorId(taskId));
  await setStatus(phone, taskId, 'open');
  await setStatus(phone, taskId, 'done');
  expect(await syncAndListTasks()).toEqual(['2100-05-01 done', '2100-05-10 open']);
});

it('removes the next occurrence on undo', async () => {
  await phone.store.saveEdits(await setStatus(phone, taskId, 'done'));
  expect(await syncAndListTasks()).toEqual(['2100-05-01 open']);
});

it('continues the series when the task is completed after an undo', async () => {
  await phone.store.saveEdits(await setStatus(phone, taskId, 'done'));
  await setStatus(phone, taskId, 'done');
  expect(await syncAndListTasks()).toEqual(['2100-05-01 done', '2100-05-08 open']);
});

it('continues the series when one occurrence is cancelled', async () => {
  await setStatus(phone, taskId, 'cancelled');
  expect(await syncAndListTasks()).toEqual(['2100-05-01 cancelled', '2100-05-08 open']);
});
