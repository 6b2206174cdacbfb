import { fork } from 'node:child_process';
import { once } from 'node:events';
import pg from 'pg';
import { afterEach, beforeEach, expect, it, onTestFinished, vi } from 'vitest';
import { downloadPhoto } from '../support/download-photo';
import { TestDevice } from '../support/test-device';
import { startTestServer } from '../support/test-server';

const POLL_OPTIONS = { timeout: 30_000 };

const server = await startTestServer({ settings: { logLevel: 'silent' } });
const { databaseUrl } = server.context.settings;
let device;
let hiveId;
let client;

beforeEach(async () => {
  device = await TestDevice.signIn(server);
  ({ hiveId } = await device.createHive());
  await device.syncAll();
  client = new pg.Client(databaseUrl);
  await client.connect();
});

afterEach(() => client.end());

/** Points the device at a server in a process of its own. */
async function connectToServerProcess() {
  const serverProcess = fork('test/support/stalling-server-process.ts', [databaseUrl, server.dataDirectory], {
    execArgv: ['--import', 'tsx'],
  });
  onTestFinished(() => void serverProcess.kill('SIGKILL'));
  [device.account.api.serverUrl] = await once(serverProcess, 'message');
  return serverProcess;
}

/** Saves a visit, and calls `causeFault` while its push is inside its transaction. Resolves to the sync's failure. */
async function interruptPush(causeFault) {
  await device.saveRecord('visits', { hiveId, at: 1 });
  await client.query('begin; lock table feed in exclusive mode');
  const sync = device.syncAll();
  const waitingLocksSql = `select 1 from pg_locks where not granted and pg_backend_pid() = any(pg_blocking_pids(pid))`;
  await expect.poll(async () => (await client.query(waitingLocksSql)).rowCount, POLL_OPTIONS).toBeGreaterThan(0);
  await causeFault();
  const failure = await sync;
  await client.query('rollback');
  return failure;
}

async function expectVisitToArriveOnce() {
  expect((await device.loadUnsentWork()).changeCount).toBe(1);
  device.account.api.serverUrl = server.url;
  await expect.poll(() => device.syncAll(), POLL_OPTIONS).toBeNull();
  expect(await (await server.signIn(device.email)).pullRows('visits')).toHaveLength(1);
  expect((await device.loadUnsentWork()).totalCount).toBe(0);
}

async function expectPhotoToArrive(photoId) {
  expect((await device.loadUnsentWork()).pendingPhotoCount).toBe(1);
  device.account.api.serverUrl = server.url;
  await expect(downloadPhoto(device, photoId)).rejects.toMatchObject({ code: 'notUploaded' });
  await device.account.photoQueue.retryUploads([photoId]);
  expect(await downloadPhoto(device, photoId)).toEqual(device.photoFiles.files.get(`${photoId}.jpg`));
}

it('keeps a visit when the server is killed during its push', async () => {
  const serverProcess = await connectToServerProcess();
  expect(await interruptPush(() => serverProcess.kill('SIGKILL'))).toBe('offline');
  await expectVisitToArriveOnce();
});

it('keeps a photo when the server is killed during its upload', async () => {
  const serverProcess = await connectToServerProcess();
  serverProcess.once('message', () => serverProcess.kill('SIGKILL'));
  const photoId = await device.savePhoto(hiveId);
  await device.syncAll();
  await expectPhotoToArrive(photoId);
});

it('keeps a visit when every database connection is cut during its push', async () => {
  const cutConnections = () =>
    client.query(`select pg_terminate_backend(pid) from pg_stat_activity
      where datname = current_database() and usename = current_user and pid <> pg_backend_pid()`);
  expect(await interruptPush(cutConnections)).toBe('server');
  await expectVisitToArriveOnce();
});

it('keeps a visit when the database reports a full disk at the commit', async () => {
  await client.query(`
    create function raise_disk_full() returns trigger language plpgsql as 'begin raise disk_full; end';
    create constraint trigger disk_full after insert on records initially deferred
      for each row execute function raise_disk_full()`);
  await device.saveRecord('visits', { hiveId, at: 1 });
  const failure = await device.syncAll();
  await client.query('drop function raise_disk_full cascade');
  expect(failure).toBe('server');
  await expectVisitToArriveOnce();
});

it('keeps a photo when the file store reports a full disk', async () => {
  const diskFullError = Object.assign(new Error('No space left on device'), { code: 'ENOSPC' });
  vi.spyOn(server.context.services.files, 'writeFile').mockRejectedValueOnce(diskFullError);
  const photoId = await device.savePhoto(hiveId);
  await device.syncAll();
  await expectPhotoToArrive(photoId);
});
