import { expect, it } from 'vitest';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../src/domain/time';
import { detectAlertsJob } from '../../src/server/features/sensors/detection-jobs';
import { publishSilentScalesJob } from '../../src/server/features/sensors/last-reading';
import { buildCurve, buildSwarm } from '../support/curves';
import { createScaleOwner, fireTimers, waitForDetection } from '../support/scale-server';
import { TestScale } from '../support/scales';
import { inviteMember, shareWith } from '../support/sharing';
import { startTestServer } from '../support/test-server';

const server = await startTestServer();
const NOON = (Math.floor(Date.now() / DAY_MS) - 1.5) * DAY_MS;

async function postAndDetect(scale, readings) {
  expect((await scale.postReadings(readings)).status).toBe(200);
  await waitForDetection(server);
}

/** Oldest first. */
const listPushUrgencies = (user) =>
  server.pushInbox
    .listPushes(user.id)
    .map(({ urgent }) => urgent)
    .reverse();

it('sends an urgent push for a drop whose readings arrive in reverse order', async () => {
  const { user, hiveId, scale } = await createScaleOwner(server);
  for (const reading of buildSwarm(NOON).reverse()) await postAndDetect(scale, reading);
  expect(await user.pullRows('alerts')).toMatchObject([
    { hiveId, sensorId: scale.sensorId, kind: 'weightDrop', value: 3, at: NOON, urgent: true, acknowledged: false },
  ]);
  expect(listPushUrgencies(user)).toEqual([true]);
});

it("words the push in the recipient's language, units and time zone", async () => {
  const { user, scale } = await createScaleOwner(server);
  await user.saveRecord('profiles', { locale: 'fr', weightUnit: 'lb', timeZone: 'Europe/Paris' }, user.id);
  await postAndDetect(scale, buildSwarm(Date.UTC(2024, 4, 2, 9, 40)));
  expect(server.pushInbox.listPushes(user.id)).toMatchObject([
    { title: 'H1 · Orchard', body: 'H1 a perdu 6,6\u00a0lb à 11:40 (2 mai 2024). Essaimage probable.' },
  ]);
});

it('pushes to the members who see the hive, and to no other', async () => {
  const { user, hiveIds, scale } = await createScaleOwner(server);
  const [viewer, invitee, otherHiveMember] = await Promise.all([server.signIn(), server.signIn(), server.signIn()]);
  await shareWith(user, viewer, { hiveId: hiveIds[0] }, 'viewer');
  await inviteMember(user, invitee, { hiveId: hiveIds[0] });
  await shareWith(user, otherHiveMember, { hiveId: hiveIds[1] });
  await postAndDetect(scale, buildSwarm(NOON));
  const countAlertPushes = ({ id }) =>
    server.pushInbox.listPushes(id).filter(({ category }) => category === 'alert').length;
  expect([user, viewer, invitee, otherHiveMember].map(countAlertPushes)).toEqual([1, 1, 0, 0]);
});

it('raises one alert when two workers evaluate the same readings', async () => {
  const { user, hiveId, scale } = await createScaleOwner(server);
  const { sensorId } = scale;
  const rows = buildSwarm(NOON).map(({ at, weightKg }) => ({
    at,
    weight_kg: weightKg,
    owner_id: user.id,
    hive_id: hiveId,
    source: scale.serial,
    sensor_id: sensorId,
  }));
  await server.context.db.insertInto('readings').values(rows).execute();
  const runJob = () =>
    detectAlertsJob.run(server.context, { sensorId, periods: [{ from: NOON, to: NOON }], lastReadingAt: NOON });
  await Promise.all([runJob(), runJob()]);
  await waitForDetection(server);
  expect(await user.pullRows('alerts')).toHaveLength(1);
  expect(listPushUrgencies(user)).toEqual([true]);
});

it('turns an acknowledged quiet alert urgent once the weight settles', async () => {
  const { user, scale } = await createScaleOwner(server);
  await postAndDetect(scale, buildCurve(NOON, [37]));
  const [{ id }] = await user.pullRows('alerts');
  await user.saveRecord('alerts', { acknowledged: true }, id);
  await postAndDetect(scale, { at: NOON + 15 * MINUTE_MS, weightKg: 37 });
  expect(await user.pullRows('alerts')).toMatchObject([{ id, cause: 'swarm', urgent: true, acknowledged: false }]);
  expect(listPushUrgencies(user)).toEqual([false, true]);
});

it('sends an urgent push by a timer when the scale falls silent after a drop', async () => {
  const { user, scale } = await createScaleOwner(server);
  await postAndDetect(scale, buildCurve(NOON, [0, null]));
  await fireTimers(server);
  expect(await user.pullRows('alerts')).toMatchObject([{ cause: 'hiveGone' }]);
  expect(listPushUrgencies(user)).toEqual([false, true]);
});

it('sends one urgent push for a backlog, also when it comes in several uploads', async () => {
  const { user, scale } = await createScaleOwner(server);
  await postAndDetect(scale, [...buildSwarm(NOON - 20 * DAY_MS), ...buildSwarm(NOON - 10 * DAY_MS)]);
  await postAndDetect(scale, buildSwarm(NOON));
  expect(await user.pullRows('alerts')).toHaveLength(3);
  expect(listPushUrgencies(user).sort()).toEqual([false, false, true]);
});

it.each([
  ['visits', (hiveId) => ({ hiveId, at: NOON })],
  [
    'harvests',
    (hiveId) => ({
      scope: 'hive',
      hiveIds: [hiveId],
      date: new Date(NOON).toISOString().slice(0, 10),
      honeyType: 'acacia',
      weightKg: 3,
      createdAt: NOON,
    }),
  ],
])('stays quiet when one of the %s was logged at that time', async (table, buildFields) => {
  const { user, hiveId, scale } = await createScaleOwner(server);
  await user.saveRecord(table, buildFields(hiveId));
  await postAndDetect(scale, buildCurve(NOON, [37, 37]));
  expect(await user.pullRows('alerts')).toMatchObject([{ cause: 'handling', urgent: false }]);
});

it('stays quiet when two neighbouring scales were disturbed', async () => {
  const { user, hiveIds, scale } = await createScaleOwner(server, ['H1', 'H2', 'H3']);
  for (const hiveId of hiveIds.slice(1)) {
    await postAndDetect(await TestScale.pairWithHive(user, hiveId), buildCurve(NOON - HOUR_MS, [28, 28]));
  }
  await postAndDetect(scale, buildCurve(NOON, [37, 37]));
  expect(listPushUrgencies(user)).toEqual([false, false, false]);
});

it('records a muted alert without a push', async () => {
  const { user, hiveId, scale } = await createScaleOwner(server);
  await user.saveRecord('hives', { notifyWeightDrop: false }, hiveId);
  await postAndDetect(scale, buildSwarm(NOON));
  expect(await user.pullRows('alerts')).toMatchObject([{ urgent: false, acknowledged: true }]);
  expect(listPushUrgencies(user)).toEqual([]);
});

it('lets a client change nothing of an alert but `acknowledged`', async () => {
  const { user, scale } = await createScaleOwner(server);
  await postAndDetect(scale, buildSwarm(NOON));
  const [alert] = await user.pullRows('alerts');
  for (const row of [
    { id: alert.id, value: 9 },
    { id: alert.id, deleted: true },
    { ...alert, id: 'A'.repeat(16) },
  ]) {
    expect((await user.pushRows('alerts', row)).body.rejected).toMatchObject([{ code: 'forbidden' }]);
  }
});

it('syncs a small advance of lastReadingAt only once the scale is silent', async () => {
  const { user, scale } = await createScaleOwner(server);
  await postAndDetect(scale, { at: NOON, weightKg: 40 });
  await postAndDetect(scale, { at: NOON + 5 * MINUTE_MS, weightKg: 40 });
  expect(await user.pullRows('sensors')).toMatchObject([{ lastReadingAt: NOON }]);
  await publishSilentScalesJob.run(server.context);
  expect(await user.pullRows('sensors')).toMatchObject([{ lastReadingAt: NOON + 5 * MINUTE_MS }]);
});

it('sends a second urgent push for one alert when the hive disappears two hours after a swarm', async () => {
  const { user, scale } = await createScaleOwner(server);
  const readings = buildCurve(NOON, [...Array(8).fill(37), 0, 0]);
  await postAndDetect(scale, readings.slice(0, -2));
  // Dates the first urgent push at its event, as if the readings had arrived live and not as one backlog.
  await server.context.pool.query(
    "update records set body = jsonb_set(body, '{rungAt}', body->'at') where type = 'alerts' and owner_id = $1",
    [user.id],
  );
  await postAndDetect(scale, readings.slice(-2));
  expect(await user.pullRows('alerts')).toMatchObject([{ cause: 'hiveGone', value: 37, at: NOON }]);
  expect(listPushUrgencies(user)).toEqual([true, true]);
});

it('stays quiet when the hive leaves its scale at the time of a logged move', async () => {
  const { user, apiaryId, hiveId, scale } = await createScaleOwner(server);
  const toApiaryId = await user.saveRecord('apiaries', { name: 'Plateau' });
  await user.saveRecord('moves', { hiveId, fromApiaryId: apiaryId, toApiaryId, at: NOON });
  await postAndDetect(scale, buildCurve(NOON, [0, 0]));
  expect(await user.pullRows('alerts')).toMatchObject([{ cause: 'handling', urgent: false }]);
});
