import { execFile } from 'node:child_process';
import { rm } from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';
import { expect, it, onTestFinished } from 'vitest';
import { createDevServer } from '../../dev/create-dev-server';
import { createTemporaryDatabase } from '../../dev/databases';
import { ApiUser } from '../support/api-user';
import { downloadPhoto } from '../support/download-photo';
import { TestDevice } from '../support/test-device';
import { startTestServer } from '../support/test-server';

const runCommand = promisify(execFile);
const server = await startTestServer();
const { dataDirectory } = server;
const sourceUrl = server.context.settings.databaseUrl;
const dumpPath = path.join(dataDirectory, 'backup.dump');

function runRestore(databaseUrl, ...args) {
  const env = {
    ...process.env,
    DATABASE_URL: databaseUrl,
    DATA_DIR: dataDirectory,
    SECRET_KEY: server.context.settings.secret,
    SMTP_URL: 'smtp://127.0.0.1',
    MAIL_FROM: 'hivelog@example.org',
  };
  return runCommand(process.execPath, ['--import', 'tsx', 'platforms/server/restore.ts', ...args], { env });
}

async function createEmptyDatabase() {
  const { databaseUrl, dropDatabase } = await createTemporaryDatabase();
  onTestFinished(dropDatabase);
  return databaseUrl;
}

it("gets today's visits and every lost photo file back from a phone after restoring last night's dump", async () => {
  const phone = await TestDevice.signIn(server);
  const { hiveId } = await phone.createHive();
  const photoIds = [await phone.savePhoto(hiveId)];
  await phone.syncAll();
  await runCommand('pg_dump', ['--format=custom', `--file=${dumpPath}`, sourceUrl]);
  for (let at = 1; at <= 50; at += 1) await phone.saveRecord('visits', { hiveId, at, notes: 'Today' });
  photoIds.push(await phone.savePhoto(hiveId));
  await phone.syncAll();

  await rm(path.join(dataDirectory, 'users'), { recursive: true });
  const databaseUrl = await createEmptyDatabase();
  expect((await runRestore(databaseUrl, dumpPath)).stdout).toContain('Photos without a file: 1.');
  const { router } = await createDevServer({ databaseUrl, dataDirectory });
  onTestFinished(() => router.close());
  const restoredUrl = await router.listen({ host: '127.0.0.1', port: 0 });
  const user = await ApiUser.signIn(restoredUrl, phone.email);
  expect(await user.pullRows('visits')).toHaveLength(1);

  phone.account.api.serverUrl = restoredUrl;
  expect(await phone.syncAll()).toBeNull();
  expect((await user.pullRows('visits')).filter((visit) => visit.notes === 'Today')).toHaveLength(50);
  for (const photoId of photoIds)
    expect(await downloadPhoto(phone, photoId)).toEqual(phone.photoFiles.files.get(`${photoId}.jpg`));
}, 180_000);

it('sets a new epoch on a database that was restored by other means', async () => {
  const readEpoch = () => server.context.db.selectFrom('sync_epoch').select('epoch').execute();
  const previousEpoch = await readEpoch();
  await runRestore(sourceUrl, '--in-place');
  expect(await readEpoch()).not.toEqual(previousEpoch);
});

it('refuses to load a dump over existing data', async () => {
  await expect(runRestore(sourceUrl, dumpPath)).rejects.toThrow('must name an empty database');
});

it('fails on a file that is not a dump', async () => {
  await expect(runRestore(await createEmptyDatabase(), 'package.json')).rejects.toThrow('The database is unchanged');
});
