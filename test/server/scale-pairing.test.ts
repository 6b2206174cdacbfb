import { expect, it } from 'vitest';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../src/domain/time';
import { createScaleOwner, fetchSeries, fireTimers, waitForDetection } from '../support/scale-server';
import { TestScale } from '../support/scales';
import { shareWith } from '../support/sharing';
import { startTestServer } from '../support/test-server';

const server = await startTestServer();

const getWrongCode = (scale) => (scale.pairingCode === '000000' ? '000001' : '000000');

async function createKeeper() {
  const user = await server.signIn();
  return { user, ...(await user.createApiary()) };
}

async function listWeights(user, hiveId) {
  const { weightKg } = await fetchSeries(user, hiveId, Date.now() - DAY_MS, Date.now() + HOUR_MS);
  return weightKg.map(([, weight]) => weight);
}

it('syncs a pairing as a sensor record and as the sensorId of its hive', async () => {
  const { user, hiveId, scale } = await createScaleOwner(server, ['H1']);
  expect(await user.pullRows('sensors')).toMatchObject([
    { id: scale.sensorId, serial: scale.serial, hiveId, lastReadingAt: null },
  ]);
  expect(await user.pullRows('hives')).toMatchObject([{ sensorId: scale.sensorId }]);
});

it("gives the same response for a wrong code, an unknown serial and someone else's scale", async () => {
  const { scale: takenScale } = await createScaleOwner(server);
  const freeScale = await TestScale.registerScale(server.url);
  const { user, hiveId } = await createKeeper();
  const expected = await freeScale.requestPairing(user, hiveId, getWrongCode(freeScale));
  expect(expected).toMatchObject({ status: 400, body: { code: 'pairingFailed' } });
  expect(await takenScale.requestPairing(user, hiveId)).toEqual(expected);
  expect(await new TestScale(server.url, 'HL-NONE', '', '123456').requestPairing(user, hiveId)).toEqual(expected);
});

it('allows five wrong codes a day per account, also in parallel', async () => {
  const scale = await TestScale.registerScale(server.url);
  const { user, hiveId } = await createKeeper();
  const answers = await Promise.all(
    Array.from({ length: 7 }, () => scale.requestPairing(user, hiveId, getWrongCode(scale))),
  );
  expect(answers.map(({ status }) => status).sort()).toEqual([400, 400, 400, 400, 400, 429, 429]);
});

it('allows ten wrong codes a day per serial', async () => {
  const scale = await TestScale.registerScale(server.url);
  for (const { user, hiveId } of [await createKeeper(), await createKeeper()]) {
    await Promise.all(Array.from({ length: 5 }, () => scale.requestPairing(user, hiveId, getWrongCode(scale))));
  }
  const { user, hiveId } = await createKeeper();
  expect((await scale.requestPairing(user, hiveId)).status).toBe(429);
});

it('does not count a right code against the limit', async () => {
  const { user, hiveId, scale } = await createScaleOwner(server);
  for (let attempt = 0; attempt < 6; attempt++) expect((await scale.requestPairing(user, hiveId)).status).toBe(200);
});

it('refuses pairing by an editor', async () => {
  const { user, hiveId } = await createKeeper();
  const editor = await server.signIn();
  await shareWith(user, editor, { hiveId });
  expect((await (await TestScale.registerScale(server.url)).requestPairing(editor, hiveId)).status).toBe(403);
});

it('refuses a second scale on one hive', async () => {
  const { user, hiveId } = await createScaleOwner(server);
  expect((await (await TestScale.registerScale(server.url)).requestPairing(user, hiveId)).body.code).toBe(
    'hiveHasScale',
  );
});

it.each([
  ['unpairs it', ({ user, scale }) => user.sendRequest('DELETE', `/sensors/${scale.sensorId}`)],
  ['deletes its hive', ({ user, hiveId }) => user.saveRecord('hives', { deleted: true }, hiveId)],
  ['deletes their account', ({ user }) => user.sendRequest('DELETE', '/account', { email: user.email })],
])('frees a scale when its owner %s', async (_name, releaseScale) => {
  const owner = await createScaleOwner(server);
  await releaseScale(owner);
  await fireTimers(server);
  expect((await owner.scale.postReadings({ at: Date.now(), weightKg: 40 })).status).toBe(404);
  const { user, hiveId } = await createKeeper();
  expect((await owner.scale.requestPairing(user, hiveId)).status).toBe(200);
});

it('keeps the scale of a hive whose deletion was undone', async () => {
  const { user, hiveId, scale } = await createScaleOwner(server);
  await user.saveRecord('hives', { deleted: true }, hiveId);
  await user.saveRecord('hives', { deleted: false }, hiveId);
  await fireTimers(server);
  expect((await scale.postReadings({ at: Date.now(), weightKg: 40 })).status).toBe(200);
});

it('deletes readings with their account', async () => {
  const { user, scale } = await createScaleOwner(server);
  await scale.postReadings({ at: Date.now(), weightKg: 40 });
  await user.sendRequest('DELETE', '/account', { email: user.email });
  await fireTimers(server);
  expect(await server.context.db.selectFrom('readings').selectAll().where('owner_id', '=', user.id).execute()).toEqual(
    [],
  );
});

it('compares nothing across a move', async () => {
  const { user, hiveIds, scale } = await createScaleOwner(server);
  await scale.postReadings({ at: Date.now() - 30 * MINUTE_MS, weightKg: 40 });
  await user.sendRequest('POST', `/sensors/${scale.sensorId}/move`, { hiveId: hiveIds[1] });
  await scale.postReadings({ at: Date.now(), weightKg: 25 });
  await waitForDetection(server);
  expect([await listWeights(user, hiveIds[0]), await listWeights(user, hiveIds[1])]).toEqual([[40], [25]]);
  expect(await user.pullRows('alerts')).toEqual([]);
});

it('gives a reading that arrives after a move to the hive that it was taken on', async () => {
  const { user, hiveIds, scale } = await createScaleOwner(server);
  await server.context.db
    .updateTable('pairings')
    .set({ paired_at: Date.now() - DAY_MS })
    .where('serial', '=', scale.serial)
    .execute();
  await scale.requestPairing(user, hiveIds[1]);
  await scale.postReadings({ at: Date.now() - HOUR_MS, weightKg: 40 });
  expect([await listWeights(user, hiveIds[0]), await listWeights(user, hiveIds[1])]).toEqual([[40], []]);
});

it("replaces the key of a keeper's own scale", async () => {
  const { user, hiveId } = await createKeeper();
  const { id, serial, secret } = (await user.sendRequest('POST', '/sensors/own', { hiveId })).body;
  const renewed = (await user.sendRequest('POST', `/sensors/${id}/key`)).body;
  const scale = new TestScale(server.url, serial, renewed.secret);
  expect((await scale.postReadings([], secret)).status).toBe(401);
  expect((await scale.postReadings([])).status).toBe(200);
});
