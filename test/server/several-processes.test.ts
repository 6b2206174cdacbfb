import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { afterAll, expect, it } from 'vitest';
import { createDevServer } from '../../dev/create-dev-server';
import { createTemporaryDatabase } from '../../dev/databases';
import { ApiUser, createEmail, readSignInCode, sendRequest } from '../support/api-user';
import { createJpeg } from '../support/jpeg';
import { inviteMember } from '../support/sharing';

const { databaseUrl, dropDatabase } = await createTemporaryDatabase();
const dataDirectory = await mkdtemp(path.join(tmpdir(), 'hivelog-'));

/** The instances share the database, the files and the secret, and nothing else. */
async function startInstance(role) {
  const settings = { role, secret: 'shared'.repeat(8), databasePoolSize: 4 };
  const instance = await createDevServer({ databaseUrl, dataDirectory, settings });
  return { ...instance, url: await instance.router.listen({ host: '127.0.0.1', port: 0 }) };
}

const instances = await Promise.all(['api', 'api', 'worker', 'worker'].map(startInstance));
const [firstApi, secondApi, ...workers] = instances;

afterAll(async () => {
  await Promise.all(instances.map(({ router }) => router.close()));
  await dropDatabase();
  await rm(dataDirectory, { recursive: true });
});

/** Resolves to one session's client for each API instance. */
async function signInOnBoth() {
  const firstClient = await ApiUser.signIn(firstApi.url);
  return [firstClient, new ApiUser(secondApi.url, firstClient.session)];
}

it('has every instance ready after they started together on an empty database', async () => {
  const responses = await Promise.all(instances.map(({ url }) => sendRequest(url, 'GET', '/ready')));
  expect(responses.map(({ status }) => status)).toEqual([200, 200, 200, 200]);
});

it('serves no API from a worker', async () => {
  expect((await sendRequest(workers[0].url, 'GET', '/config')).status).toBe(404);
});

it('runs each job once, on a worker', async () => {
  const [owner, member] = [await ApiUser.signIn(firstApi.url), await ApiUser.signIn(secondApi.url)];
  const { hiveIds } = await owner.createApiary('Orchard', ['H1', 'H2', 'H3', 'H4']);
  for (const hiveId of hiveIds) await inviteMember(owner, member, { hiveId });
  const listPushes = (senders) => senders.flatMap(({ pushInbox }) => pushInbox.listPushes(member.id));
  await expect.poll(() => listPushes(workers), { timeout: 30_000 }).toHaveLength(4);
  expect(listPushes([firstApi, secondApi])).toEqual([]);
});

it('keeps every record that is pushed to both instances at once', async () => {
  const clients = await signInOnBoth();
  const saveApiary = (_, index) => clients[index % 2].saveRecord('apiaries', { name: `Apiary ${index}` });
  const ids = await Promise.all(Array.from({ length: 20 }, saveApiary));
  expect((await clients[0].pullRows('apiaries')).map(({ id }) => id).sort()).toEqual(ids.sort());
});

it('serves a photo that another instance stored and signed', async () => {
  const user = await ApiUser.signIn(firstApi.url);
  const visitId = await user.saveRecord('visits', { hiveId: (await user.createApiary()).hiveId, at: 0 });
  const mediaPath = `/media/${await user.saveRecord('photos', { visitId })}`;
  await user.sendRequest('PUT', mediaPath, await createJpeg());
  const response = await fetch(secondApi.url + (await user.sendRequest('GET', mediaPath)).body.url);
  expect((await response.blob()).type).toBe('image/jpeg');
});

it('ends a session on every instance at once', async () => {
  const [firstClient, secondClient] = await signInOnBoth();
  await secondClient.pullRows('apiaries');
  await firstClient.sendRequest('POST', '/auth/sign-out');
  expect((await secondClient.sendRequest('POST', '/sync/pull', {})).status).toBe(401);
});

it('counts wrong sign-in codes over all instances', async () => {
  const email = createEmail();
  await sendRequest(firstApi.url, 'POST', '/auth/code', { email });
  const code = await readSignInCode(firstApi.url, email);
  for (const { url } of [firstApi, secondApi, firstApi, secondApi, firstApi]) {
    await sendRequest(url, 'POST', '/auth/verify', { email, code: code === '000000' ? '111111' : '000000' });
  }
  expect((await sendRequest(secondApi.url, 'POST', '/auth/verify', { email, code })).body.code).toBe('codeExpired');
});

it('counts wrong pairing codes over all instances', async () => {
  const clients = await signInOnBoth();
  const { hiveId } = await clients[0].createApiary();
  const { pairingCode } = (await sendRequest(firstApi.url, 'POST', '/dev/sensors')).body;
  const statuses = [];
  for (const client of [...clients, ...clients, ...clients]) {
    statuses.push((await client.sendRequest('POST', '/sensors/pair', { serial: 'NONE', pairingCode, hiveId })).status);
  }
  expect(statuses).toEqual([400, 400, 400, 400, 400, 429]);
});
