import { describe, expect, it } from 'vitest';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../src/domain/time';
import {
  createPartitions,
  expireReadings,
  storeImportedReadings,
} from '../../src/server/features/sensors/reading-storage';
import { runWrite } from '../../src/server/features/sync/run-write';
import { DEFAULT_RATE_LIMITS } from '../../src/server/settings';
import { buildCurve, buildSwarm } from '../support/curves';
import { createScaleOwner, fetchSeries, waitForDetection } from '../support/scale-server';
import { TestScale } from '../support/scales';
import { startTestServer } from '../support/test-server';

const UPLOAD_LIMIT = 30;
const server = await startTestServer({
  settings: { rateLimits: { ...DEFAULT_RATE_LIMITS, uploadsPerMinutePerScale: UPLOAD_LIMIT } },
});
const { db } = server.context;
const MIDNIGHT = (Math.floor(Date.now() / DAY_MS) - 2) * DAY_MS;

const listStoredReadings = (hiveId) =>
  db.selectFrom('readings').selectAll().where('hive_id', '=', hiveId).orderBy('at').execute();
const importReadings = (user, hiveId, readings) =>
  runWrite(server.context, [user.id], (transaction) => storeImportedReadings(transaction, hiveId, readings));

describe('POST /ingest', async () => {
  const { scale: sharedScale } = await createScaleOwner(server);

  it('has stored the reading when it responds', async () => {
    const { hiveId, scale } = await createScaleOwner(server);
    await scale.postReadings({
      serial: scale.serial,
      at: '2024-05-02T16:00:00+02:00',
      weightKg: 41.2,
      tempInC: 34.8,
      tempOutC: -127,
      battery: 87,
    });
    expect(await listStoredReadings(hiveId)).toMatchObject([
      { at: Date.UTC(2024, 4, 2, 14), weight_kg: 41.2, temp_in_c: 34.8, temp_out_c: null, battery: 87 },
    ]);
  });

  it('stores a repeat once', async () => {
    const { hiveId, scale } = await createScaleOwner(server);
    const reading = { at: MIDNIGHT, weightKg: 40 };
    const answers = await Promise.all([reading, reading, [reading, reading]].map((body) => scale.postReadings(body)));
    expect(answers.map(({ status }) => status)).toEqual([200, 200, 200]);
    expect(await listStoredReadings(hiveId)).toHaveLength(1);
  });

  it('authenticates each of the uploads that share a commit', async () => {
    const { hiveId, scale } = await createScaleOwner(server);
    const senders = [
      scale,
      new TestScale(server.url, scale.serial, 'wrong'),
      await TestScale.registerScale(server.url),
      new TestScale(server.url, 'no such serial', 'x'),
      scale,
    ];
    const answers = await Promise.all(senders.map((sender, index) => sender.postReadings({ at: MIDNIGHT + index })));
    expect(answers.map(({ status }) => status)).toEqual([200, 401, 404, 404, 200]);
    expect(await listStoredReadings(hiveId)).toMatchObject([{ at: MIDNIGHT }, { at: MIDNIGHT + 4 }]);
  });

  it.each([
    [{ at: Date.now() + 25 * HOUR_MS }, /24 hours ahead/],
    [{ at: 'yesterday' }, /at.*ISO 8601/],
    [{ at: 1_714_658_400 }, /milliseconds/],
    [{ weightKg: 40 }, /at.*required/],
    [{ at: MIDNIGHT, weightKg: 'heavy' }, /weightKg/],
    [{ at: MIDNIGHT, weightKg: 1e30 }, /weightKg/],
    [{ at: MIDNIGHT, serial: 'OTHER' }, /serial/],
    [null, /object/],
  ])('refuses %j', async (body, expectedMessage) => {
    expect(await sharedScale.postReadings(body)).toMatchObject({
      status: 400,
      body: { message: expect.stringMatching(expectedMessage) },
    });
  });

  it('limits the uploads of one scale', async () => {
    const { scale } = await createScaleOwner(server);
    const answers = await Promise.all(Array.from({ length: UPLOAD_LIMIT + 1 }, () => scale.postReadings([])));
    expect(answers.filter(({ status }) => status === 429)).toHaveLength(1);
  });

  it('takes BEEP-style JSON', async () => {
    const { hiveId, scale } = await createScaleOwner(server);
    await server.sendRequest('POST', `/ingest/beep/${scale.serial}`, {
      key: scale.secret,
      weight_kg: 41.5,
      t_i: 35,
      t: 18,
      bv: 3.7,
      h: 60,
    });
    expect(await listStoredReadings(hiveId)).toMatchObject([
      { weight_kg: 41.5, temp_in_c: 35, temp_out_c: 18, battery_volts: 3.7 },
    ]);
  });

  it("takes The Things Stack's uplinks from the scale's own device only", async () => {
    const { hiveId, scale } = await createScaleOwner(server);
    for (const [deviceId, Gewicht] of [
      ['other', 12],
      ['mine', 52.3],
    ]) {
      const message = {
        end_device_ids: { device_id: deviceId },
        received_at: '2025-05-02T14:00:00.123456789Z',
        uplink_message: { f_port: 1, decoded_payload: { Gewicht, TempIn: 99.9, TempOut: 17, VBatt: 4.1 } },
      };
      await server.sendRequest('POST', `/ingest/things-stack/${scale.serial}/mine`, message, {
        'x-device-secret': scale.secret,
      });
    }
    expect(await listStoredReadings(hiveId)).toMatchObject([
      { at: Date.UTC(2025, 4, 2, 14, 0, 0, 123), weight_kg: 52.3, temp_in_c: null, temp_out_c: 17 },
    ]);
  });
});

describe('GET /hives/{id}/readings', () => {
  it("keeps a swarm's step in a downsampled year", async () => {
    const { user, hiveId } = await createScaleOwner(server);
    await importReadings(
      user,
      hiveId,
      buildCurve(MIDNIGHT, Array(30).fill(38), { intervalMinutes: 60, historyMs: 360 * DAY_MS }),
    );
    const { weightKg } = await fetchSeries(user, hiveId, MIDNIGHT - 363 * DAY_MS, MIDNIGHT + 2 * DAY_MS);
    expect(weightKg.length).toBeLessThan(400);
    expect([...new Set(weightKg.map(([, weight]) => weight))]).toEqual([40, 38]);
  });

  it('marks a gap', async () => {
    const { user, hiveId, scale } = await createScaleOwner(server);
    await scale.postReadings([0, 1, 2, 14, 15].map((hour) => ({ at: MIDNIGHT + hour * HOUR_MS, weightKg: 40 })));
    const { weightKg } = await fetchSeries(user, hiveId, MIDNIGHT, MIDNIGHT + DAY_MS);
    expect(weightKg.map(([, weight]) => weight)).toEqual([40, 40, 40, null, 40, 40]);
  });

  it.each([
    ['UTC', [1.5, -0.5]],
    ['Asia/Tokyo', [1, 0]],
  ])('measures daily changes between the midnights of %s', async (timeZone, expected) => {
    const { user, hiveId, scale } = await createScaleOwner(server);
    await scale.postReadings(
      [
        [-12, 40],
        [12, 41],
        [20, 41.5],
        [36, 41],
      ].map(([hour, weightKg]) => ({ at: MIDNIGHT + hour * HOUR_MS, weightKg })),
    );
    const { dailyChangeKg } = await fetchSeries(user, hiveId, MIDNIGHT, MIDNIGHT + 2 * DAY_MS, timeZone);
    expect(dailyChangeKg.map(([, change]) => change)).toEqual(expected);
  });

  it.each([
    [0, 'UTC'],
    [500, 'UTC'],
    [1, 'Mars/Olympus'],
  ])('refuses %i days in %s', async (dayCount, timeZone) => {
    const { user, hiveId } = await createScaleOwner(server);
    expect((await fetchSeries(user, hiveId, MIDNIGHT, MIDNIGHT + dayCount * DAY_MS, timeZone)).code).toBe(
      'invalidRequest',
    );
  });
});

describe('imported readings', () => {
  it('raise no alert', async () => {
    const { user, hiveId, scale } = await createScaleOwner(server);
    await importReadings(user, hiveId, buildSwarm(MIDNIGHT));
    await scale.postReadings({ at: MIDNIGHT + MINUTE_MS, weightKg: 30 });
    await waitForDetection(server);
    expect(await user.pullRows('alerts')).toEqual([]);
  });

  it('become one summary a day when over a year old, however often they are imported', async () => {
    const { user, hiveId } = await createScaleOwner(server);
    const noon = MIDNIGHT - 800 * DAY_MS + 12 * HOUR_MS;
    await importReadings(user, hiveId, buildSwarm(noon + HOUR_MS));
    await importReadings(user, hiveId, buildSwarm(noon + HOUR_MS));
    expect(await fetchSeries(user, hiveId, noon - DAY_MS, noon + DAY_MS)).toMatchObject({
      weightKg: [[noon, 38.5]],
      latest: { at: noon },
    });
  });
});

// Last, because it expires the readings of every test above.
it('replaces readings with daily summaries after a year', async () => {
  const { user, hiveId, scale } = await createScaleOwner(server);
  await scale.postReadings([
    { at: MIDNIGHT, weightKg: 40 },
    { at: MIDNIGHT + HOUR_MS, weightKg: 41 },
  ]);
  await waitForDetection(server);
  await expireReadings(db, MIDNIGHT + 365 * DAY_MS);
  expect(await listStoredReadings(hiveId)).toHaveLength(2);

  await createPartitions(db, MIDNIGHT + 366 * DAY_MS);
  await expireReadings(db, MIDNIGHT + 366 * DAY_MS);
  expect(await listStoredReadings(hiveId)).toEqual([]);
  expect((await fetchSeries(user, hiveId, MIDNIGHT, MIDNIGHT + DAY_MS)).weightKg).toEqual([
    [MIDNIGHT + 12 * HOUR_MS, 40.5],
  ]);
});
