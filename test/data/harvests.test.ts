import { beforeEach, expect, it } from 'vitest';
import { listHarvests, loadRegister } from '../../src/app/features/harvests/register/register-data';
import { sumGrams, sumGramsByApiary, sumGramsByHive } from '../../src/domain/harvests/yields';
import { shareWith } from '../support/sharing';
import { TestDevice } from '../support/test-device';
import { startTestServer } from '../support/test-server';

const server = await startTestServer();
let user;
let phone;
let apiaryId;
let hiveIds;
let harvestId;

beforeEach(async () => {
  user = await server.signIn();
  ({ apiaryId, hiveIds } = await user.createApiary('Orchard', ['H1', 'H2']));
  harvestId = await user.saveRecord('harvests', {
    scope: 'flow',
    hiveIds,
    date: '2025-07-15',
    honeyType: 'lime',
    weightKg: 300,
  });
  phone = await TestDevice.signIn(server, user.email);
  await phone.syncAll();
});

async function loadSyncedTotals(device) {
  expect(await device.syncAll()).toBeNull();
  const { ownSeasons, names } = await device.store.runQuery(loadRegister);
  const harvests = listHarvests(ownSeasons);
  const parts = [...sumGramsByHive(harvests), ...sumGramsByApiary(harvests)];
  return { total: sumGrams(harvests), ...Object.fromEntries(parts.map(([id, grams]) => [names.get(id), grams])) };
}

it('shows a correction from 300 to 30 kg on both devices', async () => {
  const laptop = await TestDevice.signIn(server, user.email);
  await laptop.syncAll();
  await phone.saveRecord('harvests', { weightKg: 30 }, harvestId);
  for (const device of [phone, laptop])
    expect(await loadSyncedTotals(device)).toEqual({ total: 30_000, Orchard: 30_000, H1: 15_000, H2: 15_000 });
});

it.each([
  ['dies', () => phone.saveRecord('hives', { status: 'dead', endedOn: '2026-02-10' }, hiveIds[0])],
  ['is deleted', () => phone.saveRecord('hives', { deleted: true }, hiveIds[0])],
  [
    'moves',
    async () => {
      const toApiaryId = await phone.saveRecord('apiaries', { name: 'Heath' });
      await phone.saveRecord('moves', {
        hiveId: hiveIds[0],
        fromApiaryId: apiaryId,
        toApiaryId,
        at: Date.parse('2026-02-10'),
      });
    },
  ],
])("keeps last summer's totals when a hive %s in February", async (_description, changeHive) => {
  await changeHive();
  expect(await loadSyncedTotals(phone)).toEqual({ total: 300_000, Orchard: 300_000, H1: 150_000, H2: 150_000 });
});

it("keeps a shared hive's part out of the collaborator's own totals", async () => {
  const member = await server.signIn();
  await shareWith(user, member, { hiveId: hiveIds[0] }, 'viewer');
  const device = await TestDevice.signIn(server, member.email);
  await device.syncAll();
  expect(await device.store.runQuery(loadRegister)).toMatchObject({
    ownSeasons: [],
    sharedSeasons: [{ season: 2025, grams: 150_000 }],
  });
});

it('finds only the harvests whose hive list includes a hive', async () => {
  await phone.saveRecord('harvests', {
    scope: 'hive',
    hiveIds: [hiveIds[0]],
    date: '2025-08-01',
    honeyType: 'lime',
    weightKg: 5,
  });
  expect(await phone.listRecords('harvests', { hiveIds: { includes: hiveIds[1] } })).toMatchObject([{ id: harvestId }]);
});
