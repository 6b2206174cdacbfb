import 'fake-indexeddb/auto';
import fc from 'fast-check';
import { afterEach, expect, it, vi } from 'vitest';
import { openLokiConnection } from '../../platforms/browser/loki-connection';
import { LocalDatabase } from '../../src/app/data/local/local-database';
import { createId } from '../../src/server/create-id';

const HIVE_IDS = ['hiveA', 'hiveB', 'hiveC'];

const openDatabase = async (databaseName) => new LocalDatabase(await openLokiConnection(databaseName));
const listIds = (firstIndex, count) => Array.from({ length: count }, (_, index) => `visit${firstIndex + index}`);

/** A null `hiveId` deletes the visits. */
function writeVisits(database, ids, hiveId) {
  return database.runTransaction((batch) => {
    for (const id of ids) hiveId ? batch.putRow('visits', { id, hiveId }) : batch.deleteRow('visits', id);
  });
}

async function createDatabase(visitCount) {
  const databaseName = createId();
  await writeVisits(await openDatabase(databaseName), listIds(0, visitCount), HIVE_IDS[0]);
  return databaseName;
}

afterEach(() => vi.restoreAllMocks());

it('finds the visits of each hive after any series of writes, deletions and restarts', async () => {
  const step = fc.record({
    firstIndex: fc.nat(300),
    count: fc.integer({ min: 1, max: 150 }),
    hiveId: fc.constantFrom(null, ...HIVE_IDS),
    isFollowedByRestart: fc.boolean(),
  });
  await fc.assert(
    fc.asyncProperty(fc.array(step, { maxLength: 8 }), async (steps) => {
      const databaseName = createId();
      const hiveIdsByVisit = new Map();
      let database = await openDatabase(databaseName);
      for (const { firstIndex, count, hiveId, isFollowedByRestart } of steps) {
        await writeVisits(database, listIds(firstIndex, count), hiveId);
        for (const id of listIds(firstIndex, count)) hiveIdsByVisit.set(id, hiveId);
        if (isFollowedByRestart) database = await openDatabase(databaseName);
        for (const queriedHiveId of HIVE_IDS) {
          const rows = await database.findRows('visits', { hiveId: queriedHiveId });
          const expectedIds = [...hiveIdsByVisit.keys()].filter((id) => hiveIdsByVisit.get(id) === queriedHiveId);
          expect(rows.map((row) => row.id).sort()).toEqual(expectedIds.sort());
        }
      }
    }),
    { numRuns: 25 },
  );
});

it('updates a visit of a table that takes several reads to load', async () => {
  const databaseName = await createDatabase(2500);
  await writeVisits(await openDatabase(databaseName), ['visit250'], HIVE_IDS[1]);
  const rows = await (await openDatabase(databaseName)).findRows('visits');
  expect(rows).toHaveLength(2500);
  expect(rows.filter((row) => row.hiveId === HIVE_IDS[1])).toMatchObject([{ id: 'visit250' }]);
});

it('opens without reading a visit', async () => {
  const databaseName = await createDatabase(1);
  const getAll = vi.spyOn(IDBObjectStore.prototype, 'getAll');
  await openDatabase(databaseName);
  const keys = getAll.mock.results.flatMap(({ value: request }) => request.result.map(({ key }) => key));
  expect(keys.filter((key) => key.startsWith('visits.'))).toEqual(['visits.metadata']);
});

it('keeps the visits that are not loaded yet when another table is written', async () => {
  const databaseName = await createDatabase(3);
  const database = await openDatabase(databaseName);
  await database.runTransaction((batch) => batch.putRow('apiaries', { id: createId(), name: 'Heath' }));
  expect(await (await openDatabase(databaseName)).countRows('visits')).toBe(3);
});

it('reads the visits again after a failed read', async () => {
  const database = await openDatabase(await createDatabase(3));
  vi.spyOn(IDBObjectStore.prototype, 'getAll').mockImplementationOnce(() => {
    throw new Error('Read failure');
  });
  await expect(database.findRows('visits')).rejects.toThrow('Read failure');
  expect(await database.findRows('visits')).toHaveLength(3);
});
