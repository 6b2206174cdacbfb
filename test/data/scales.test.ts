import { expect, it } from 'vitest';
import { fetchCurves, loadCachedCurves } from '../../src/app/data/reading-curves';
import { loadHiveDetail } from '../../src/app/features/hives/queries';
import { DAY_MS } from '../../src/domain/time';
import { buildSwarm } from '../support/curves';
import { createScaleOwner, waitForDetection } from '../support/scale-server';
import { endShare, shareWith } from '../support/sharing';
import { TestDevice } from '../support/test-device';
import { startTestServer } from '../support/test-server';

const server = await startTestServer();
const LATEST_WEEK = { name: 'week', end: null };

/** An editor's device, synced with a hive whose last reading is a swarm at `swarmAt`. */
async function createEditorDevice(swarmAt = Date.now() - 30 * DAY_MS) {
  const { user: owner, hiveId, scale } = await createScaleOwner(server);
  const editor = await server.signIn();
  const shareId = await shareWith(owner, editor, { hiveId });
  await scale.postReadings(buildSwarm(swarmAt));
  await waitForDetection(server);
  const device = await TestDevice.signIn(server, editor.email);
  await device.syncAll();
  return { owner, hiveId, shareId, device };
}

it("syncs an editor's acknowledgement to the owner", async () => {
  const { owner, device } = await createEditorDevice();
  const [alert] = await device.listRecords('alerts');
  await device.saveRecord('alerts', { acknowledged: true }, alert.id);
  await device.syncAll();
  expect(await owner.pullRows('alerts')).toMatchObject([{ acknowledged: true }]);
});

it('opens the curves of a silent scale at its last readings', async () => {
  const { hiveId, device } = await createEditorDevice();
  const { weightKg } = await fetchCurves(device.account, hiveId, LATEST_WEEK);
  expect(weightKg.map(([, weight]) => weight)).toEqual([40, 37]);
});

it('keeps the last curves across a restart, until the hive is revoked', async () => {
  const { owner, hiveId, shareId, device } = await createEditorDevice();
  const week = await fetchCurves(device.account, hiveId, LATEST_WEEK);
  await device.restartApp();
  expect(await device.store.runQuery(loadCachedCurves, hiveId)).toEqual({ week });
  await endShare(owner, shareId);
  await device.syncAll();
  expect(await device.store.runQuery(loadCachedCurves, hiveId)).toEqual({});
});

it.each([
  ['was reporting', 0, false],
  ['was already silent', DAY_MS, true],
])('two days after the last sync, a sensor that %s keeps that state', async (_state, silenceMs, hasOfflineSensor) => {
  const { hiveId, device } = await createEditorDevice(Date.now() - silenceMs);
  const detail = await device.store.runQuery(loadHiveDetail, hiveId, Date.now() + 2 * DAY_MS);
  expect(detail).toMatchObject({ hasOfflineSensor });
});
