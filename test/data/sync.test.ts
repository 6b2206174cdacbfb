import { beforeEach, expect, it, vi } from 'vitest';
import { listRejectedEntries } from '../../src/app/data/rejected-changes';
import { DAY_MS } from '../../src/domain/time';
import { failRequest, interceptFetch } from '../support/intercept-fetch';
import { TestDevice } from '../support/test-device';
import { startTestServer } from '../support/test-server';

const server = await startTestServer();
let phone;
let laptop;
let hiveId;

async function syncBothDevices() {
  for (const device of [phone, laptop, phone]) expect(await device.syncAll()).toBeNull();
}

beforeEach(async () => {
  phone = await TestDevice.signIn(server);
  laptop = await TestDevice.signIn(server, phone.email);
  ({ hiveId } = await phone.createHive());
  await syncBothDevices();
});

it('keeps offline edits of two devices to different fields', async () => {
  await phone.saveRecord('hives', { name: 'Rose' }, hiveId);
  await laptop.saveRecord('hives', { queenYear: 2026 }, hiveId);
  await syncBothDevices();
  expect(await phone.listRecords('hives')).toMatchObject([{ name: 'Rose', queenYear: 2026 }]);
  expect(await laptop.listRecords('hives')).toEqual(await phone.listRecords('hives'));
});

it('stores a record once when the response to its push is lost', async () => {
  await phone.saveRecord('visits', { hiveId, at: 1 });
  const restoreFetch = interceptFetch('/sync/push', (sendRequest) => sendRequest().then(failRequest));
  await phone.syncAll();
  restoreFetch();
  await syncBothDevices();
  expect(await laptop.listRecords('visits')).toHaveLength(1);
  expect((await phone.loadUnsentWork()).totalCount).toBe(0);
});

it('keeps an edit made while the previous one is being pushed', async () => {
  await phone.saveRecord('hives', { name: 'First' }, hiveId);
  const restoreFetch = interceptFetch('/sync/push', async (sendRequest) => {
    restoreFetch();
    await phone.saveRecord('hives', { name: 'Second' }, hiveId);
    return sendRequest();
  });
  await phone.syncAll();
  await syncBothDevices();
  expect(await laptop.listRecords('hives')).toMatchObject([{ name: 'Second' }]);
});

it('pulls and retries after a 409', async () => {
  await phone.saveRecord('hives', { name: 'Rose' }, hiveId);
  await laptop.saveRecord('hives', { origin: 'Split' }, hiveId);
  const restoreFetch = interceptFetch('/sync/push', async (sendRequest) => {
    restoreFetch();
    await laptop.syncAll();
    return sendRequest();
  });
  await phone.syncAll();
  await laptop.syncAll();
  expect(await laptop.listRecords('hives')).toMatchObject([{ name: 'Rose', origin: 'Split' }]);
});

it('restamps an edit made with a fast clock, so that it cannot block later edits', async () => {
  vi.setSystemTime(Date.now() + 3 * DAY_MS);
  await phone.saveRecord('hives', { name: 'Early' }, hiveId);
  vi.useRealTimers();
  await syncBothDevices();
  const [hive] = await laptop.listRecords('hives');
  expect(hive.name).toBe('Early');
  expect(hive.updatedAt).toBeLessThanOrEqual(Date.now());
});

it('moves a refused record to "Not saved", and sends the others', async () => {
  const { hiveId: foreignHiveId } = await (await server.signIn()).createApiary();
  await phone.saveRecord('visits', { hiveId: foreignHiveId, at: 1, notes: 'Refused' });
  await phone.saveRecord('visits', { hiveId, at: 1, notes: 'Accepted' });
  await syncBothDevices();
  expect(await phone.store.runQuery(listRejectedEntries)).toMatchObject([
    { code: 'forbidden', row: { notes: 'Refused' } },
  ]);
  expect(await laptop.listRecords('visits')).toMatchObject([{ notes: 'Accepted' }]);
});

it('renews an access token that the server refuses', async () => {
  await phone.sessions.updateSession(phone.sessions.getValue(), { accessToken: 'expired' });
  expect(await phone.syncAll()).toBeNull();
});

it('keeps unsent work when the session has ended, and sends it after a new sign-in', async () => {
  await phone.saveRecord('visits', { hiveId, at: 1 });
  await phone.account.api.requestJson('/auth/sign-out', { body: {} });
  expect(await phone.syncAll()).toBe('sessionEnded');
  await phone.sessions.startSession((await server.signIn(phone.email)).session);
  await syncBothDevices();
  expect(await laptop.listRecords('visits')).toHaveLength(1);
});
