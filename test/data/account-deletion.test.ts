import { beforeEach, expect, it } from 'vitest';
import { NetworkError } from '../../src/app/data/api/http';
import { SignInClient } from '../../src/app/data/api/sign-in';
import { deleteAccount } from '../support/account-deletion';
import { readSignInCode } from '../support/api-user';
import { failRequest, interceptFetch } from '../support/intercept-fetch';
import { shareWith } from '../support/sharing';
import { TestDevice } from '../support/test-device';
import { startTestServer } from '../support/test-server';

const server = await startTestServer();
const { db } = server.context;
let user;
let device;
let hiveId;

beforeEach(async () => {
  user = await server.signIn();
  ({ hiveId } = await user.createApiary());
  device = await TestDevice.signIn(server, user.email);
  await device.syncAll();
});

async function signInAgain() {
  const client = new SignInClient({ serverUrl: server.url, secrets: device.secrets }, 'en', device.account.user);
  await client.requestCode(user.email);
  await device.account.replaceSession(
    await client.verifyCode(user.email, await readSignInCode(server.url, user.email)),
  );
  await device.restartApp();
}

async function endDeviceSession() {
  await device.account.api.requestJson('/auth/sign-out', { body: {} });
  await device.syncAll();
}

/** Leaves the database as a backup from before the account's creation would. */
async function simulateRestore() {
  await db.deleteFrom('records').where('owner_id', '=', user.id).execute();
  await db.deleteFrom('feed').where('user_id', '=', user.id).execute();
  await db.deleteFrom('users').where('id', '=', user.id).execute();
}

function expectLocalDataDeleted() {
  expect(device.deletedStorageNames).toEqual([`hivelog_${user.id}`]);
  expect(device.sessions.getValue()).toBeNull();
}

it('deletes the local copy on the device that deletes the account', async () => {
  await device.account.deleteAccount();
  expectLocalDataDeleted();
});

it('deletes the local copy on another device at its next sync', async () => {
  await deleteAccount(server, user);
  await device.syncAll();
  expectLocalDataDeleted();
});

it('deletes the local copy at the next sync when the response was lost', async () => {
  interceptFetch('/account', (sendRequest) => sendRequest().then(failRequest));
  await expect(device.account.deleteAccount()).rejects.toThrow(NetworkError);
  await device.syncAll();
  expectLocalDataDeleted();
});

it.each([
  ['no connection', failRequest],
  ['a captive portal', async () => Response.json({ portal: true })],
])('keeps the local copy when the deletion meets %s', async (_description, handleRequest) => {
  interceptFetch('/account', handleRequest);
  await expect(device.account.deleteAccount()).rejects.toThrow(NetworkError);
  expect(device.deletedStorageNames).toEqual([]);
});

it('keeps the local copy when only the session has ended', async () => {
  await endDeviceSession();
  expect(await device.syncAll()).toBe('sessionEnded');
  expect(device.deletedStorageNames).toEqual([]);
});

it('keeps the local copy when a restored server lacks the account', async () => {
  await simulateRestore();
  await device.syncAll();
  await signInAgain();
  await device.syncAll();
  expect(await device.listRecords('hives')).toMatchObject([{ id: hiveId }]);
});

it('does not refill a new account from a device whose session ended before the deletion', async () => {
  await endDeviceSession();
  await deleteAccount(server, user);
  await signInAgain();
  expect(await device.syncAll()).toBeNull();
  expect(device.deletedStorageNames).toEqual([`hivelog_${user.id}`]);
  expect(await (await server.signIn(user.email)).pullRows('apiaries')).toEqual([]);
});

it("removes a deleted owner's hive from a member's device, even with an unsent edit", async () => {
  const owner = await server.signIn();
  const sharedHiveId = (await owner.createApiary()).hiveId;
  await shareWith(owner, user, { hiveId: sharedHiveId });
  await device.syncAll();
  await device.saveRecord('hives', { name: 'Renamed offline' }, sharedHiveId);
  await deleteAccount(server, owner);
  await device.syncAll();
  expect(await device.listRecords('hives')).toMatchObject([{ id: hiveId }]);
});
