import { beforeEach, describe, expect, it } from 'vitest';
import { createId } from '../../src/server/create-id';
import { shareWith } from '../support/sharing';
import { startTestServer } from '../support/test-server';

const HARVEST = { date: '2025-07-15', honeyType: 'acacia', weightKg: 30 };

const server = await startTestServer();
let user;
let apiaryId;
let hiveId;
let otherHiveId;

beforeEach(async () => {
  user = await server.signIn();
  ({
    apiaryId,
    hiveIds: [hiveId, otherHiveId],
  } = await user.createApiary('Orchard', ['H1', 'H2']));
});

const saveHiveHarvest = (fields = {}) =>
  user.saveRecord('harvests', { ...HARVEST, scope: 'hive', hiveIds: [hiveId], ...fields });
const endHive = (endedOn) => user.saveRecord('hives', { status: 'dead', endedOn }, hiveId);

async function listApiaryHarvestHives() {
  await user.saveRecord('harvests', { ...HARVEST, scope: 'apiary', apiaryId });
  const [harvest] = await user.pullRows('harvests');
  return JSON.parse(harvest.hiveIds).sort();
}

async function moveHive(movedHiveId, localTime) {
  const toApiaryId = await user.saveRecord('apiaries', { name: 'Heath' });
  await user.saveRecord('moves', {
    hiveId: movedHiveId,
    fromApiaryId: apiaryId,
    toApiaryId,
    at: Date.parse(localTime),
  });
  return toApiaryId;
}

async function listPushIssues(fields) {
  const { body } = await user.pushRows('harvests', { id: createId(), ...fields });
  return body.rejected.flatMap((rejection) => rejection.issues.map((issue) => issue.code));
}

it('derives the season from the date', async () => {
  await saveHiveHarvest({ date: '2025-12-31', season: 2026 });
  expect(await user.pullRows('harvests')).toMatchObject([{ date: '2025-12-31', season: 2025 }]);
});

it('updates the season when only the date is sent', async () => {
  await user.saveRecord('harvests', { date: '2024-08-01' }, await saveHiveHarvest());
  expect(await user.pullRows('harvests')).toMatchObject([{ season: 2024 }]);
});

it("refuses a hive's harvest without a hive", async () => {
  expect(await listPushIssues({ ...HARVEST, scope: 'hive' })).toEqual(['noHiveChosen']);
});

it('stores the apiary of each hive when they stood in several', async () => {
  const heathId = await moveHive(otherHiveId, '2025-06-01T21:00');
  await saveHiveHarvest({ scope: 'flow', hiveIds: [hiveId, otherHiveId] });
  expect(await user.pullRows('harvests')).toMatchObject([
    { apiaryId: null, hiveApiaryIds: JSON.stringify([apiaryId, heathId]) },
  ]);
});

it('updates the apiary when only the hives are sent', async () => {
  const heathId = await moveHive(otherHiveId, '2025-06-01T21:00');
  await user.saveRecord('harvests', { hiveIds: [otherHiveId] }, await saveHiveHarvest());
  expect(await user.pullRows('harvests')).toMatchObject([{ apiaryId: heathId }]);
});

describe("an apiary's harvest without a hive list", () => {
  it.each([
    ['died that day', { status: 'dead', endedOn: '2025-07-15' }],
    ['was sold earlier', { status: 'sold', endedOn: '2025-04-01' }],
    ['started later', { startedOn: '2025-07-16' }],
    ['is deleted', { deleted: true }],
  ])('excludes a hive that %s', async (_description, fields) => {
    await user.saveRecord('hives', fields, hiveId);
    expect(await listApiaryHarvestHives()).toEqual([otherHiveId]);
  });

  it('excludes a hive that had moved away', async () => {
    await moveHive(hiveId, '2025-07-01T21:00');
    expect(await listApiaryHarvestHives()).toEqual([otherHiveId]);
  });

  it('includes hives that died or moved afterwards', async () => {
    await endHive('2025-07-16');
    await moveHive(otherHiveId, '2025-08-01T21:00');
    expect(await listApiaryHarvestHives()).toEqual([hiveId, otherHiveId].sort());
  });

  it('includes the hives of an apiary that was emptied that evening', async () => {
    await moveHive(hiveId, '2025-07-15T21:00');
    await moveHive(otherHiveId, '2025-07-15T21:00');
    expect(await listApiaryHarvestHives()).toEqual([hiveId, otherHiveId].sort());
  });

  it('is refused from an editor when it would cover a hive that is no longer shared', async () => {
    const editor = await server.signIn();
    await shareWith(user, editor, { apiaryId });
    await moveHive(hiveId, '2025-08-01T21:00');
    const { body } = await editor.pushRows('harvests', { ...HARVEST, id: createId(), scope: 'apiary', apiaryId });
    expect(body.rejected).toMatchObject([{ code: 'forbidden' }]);
  });

  it('is refused when no hive qualifies', async () => {
    const emptyApiaryId = await user.saveRecord('apiaries', { name: 'Empty' });
    expect(await listPushIssues({ ...HARVEST, scope: 'apiary', apiaryId: emptyApiaryId })).toEqual(['noActiveHive']);
  });
});

describe('a dead hive', () => {
  it.each([
    ['2025-07-16', []],
    ['2025-07-15', ['hiveEnded']],
    [null, ['hiveEnded']],
  ])('that ended on %s answers a harvest of 2025-07-15 with the issues %j', async (endedOn, expectedIssues) => {
    await endHive(endedOn);
    expect(await listPushIssues({ ...HARVEST, scope: 'hive', hiveIds: [hiveId] })).toEqual(expectedIssues);
  });

  it.each([{ weightKg: 3 }, { date: '2025-07-14' }, { deleted: true }])(
    'leaves its stored harvest open to the edit %j',
    async (fields) => {
      const harvestId = await saveHiveHarvest();
      await endHive('2025-07-01');
      await user.saveRecord('harvests', fields, harvestId);
      expect(await user.pullRows('harvests')).toMatchObject([fields]);
    },
  );

  it('refuses to have a harvest postponed past its end', async () => {
    const id = await saveHiveHarvest();
    await endHive('2025-08-01');
    expect(await listPushIssues({ id, date: '2025-08-01' })).toEqual(['hiveEnded']);
  });

  it('keeps a harvest that was saved offline before its end was recorded', async () => {
    const updatedAt = Date.now() - 1000;
    await endHive(HARVEST.date);
    await saveHiveHarvest({ updatedAt });
    expect(await user.pullRows('harvests')).toHaveLength(1);
  });
});
