import 'fake-indexeddb/auto';
import { afterEach, beforeEach, expect, it, vi } from 'vitest';
import { openLokiConnection } from '../../platforms/browser/loki-connection';
import { LocalDatabase } from '../../src/app/data/local/local-database';
import { DATABASE_SCHEMA, SCHEMA_VERSION } from '../../src/app/data/local/schema';
import { createId } from '../../src/server/create-id';
import { refuseWrites } from '../support/refuse-writes';

let databaseName;
let connection;

function buildNextSchema(steps) {
  const { schema, migrations } = DATABASE_SCHEMA;
  const version = SCHEMA_VERSION + 1;
  const sortedMigrations = [...migrations.sortedMigrations, { toVersion: version, steps }];
  return { schema: { ...schema, version }, migrations: { ...migrations, maxVersion: version, sortedMigrations } };
}

function saveApiary(targetConnection, name) {
  return new LocalDatabase(targetConnection).runTransaction((batch) =>
    batch.putRow('apiaries', { id: createId(), name }),
  );
}

async function listStoredNames(databaseSchema?) {
  const database = new LocalDatabase(await openLokiConnection(databaseName, databaseSchema));
  return (await database.findRows('apiaries')).map((apiary) => apiary.name).sort();
}

beforeEach(async () => {
  databaseName = createId();
  connection = await openLokiConnection(databaseName);
  await saveApiary(connection, 'Heath');
});

afterEach(() => vi.restoreAllMocks());

it('keeps a database that IndexedDB fails to read', async () => {
  const { getAll } = IDBObjectStore.prototype;
  vi.spyOn(IDBObjectStore.prototype, 'getAll').mockImplementationOnce(function abortRead() {
    queueMicrotask(() => this.transaction.abort());
    return getAll.call(this);
  });
  await expect(openLokiConnection(databaseName)).rejects.toThrow('IndexedDB failed');
  expect(await listStoredNames()).toEqual(['Heath']);
});

it('does not fall back to memory when IndexedDB fails to open', async () => {
  vi.spyOn(console, 'error').mockReturnValue();
  vi.spyOn(indexedDB, 'open').mockImplementation(() => {
    const request = { error: new DOMException('The disk is full.', 'QuotaExceededError') };
    queueMicrotask(() => request.onerror({ target: request }));
    return request;
  });
  await expect(openLokiConnection(databaseName)).rejects.toThrow('QuotaExceededError');
});

it('keeps a database whose migration fails', async () => {
  await expect(openLokiConnection(databaseName, buildNextSchema([{ type: 'unknown' }]))).rejects.toThrow(
    'migration step',
  );
  expect(await listStoredNames()).toEqual(['Heath']);
});

it('keeps a database whose schema is newer than the app', async () => {
  await saveApiary(await openLokiConnection(databaseName, buildNextSchema([])), 'Orchard');
  await expect(openLokiConnection(databaseName)).rejects.toThrow('unknown schema version');
  expect(await listStoredNames(buildNextSchema([]))).toEqual(['Heath', 'Orchard']);
});

it('refuses a late write from a connection that has been replaced', async () => {
  await saveApiary(await openLokiConnection(databaseName), 'Orchard');
  await expect(saveApiary(connection, 'Late')).rejects.toThrow('opened again');
  expect(await listStoredNames()).toEqual(['Heath', 'Orchard']);
});

it('refuses that write even before the new connection has written', async () => {
  await openLokiConnection(databaseName);
  await expect(saveApiary(connection, 'Late')).rejects.toThrow('opened again');
});

it('opens a database on a disk that refuses writes', async () => {
  vi.spyOn(console, 'warn').mockReturnValue();
  await refuseWrites({ connection });
  expect(await listStoredNames()).toEqual(['Heath']);
});

it('still saves after as many refused writes as typing a note causes', async () => {
  const allowWrites = await refuseWrites({ connection });
  for (let index = 0; index < 50; index += 1) await expect(saveApiary(connection, 'Refused')).rejects.toThrow();
  await allowWrites();
  await saveApiary(connection, 'Orchard');
  expect(await listStoredNames()).toEqual(['Heath', 'Orchard']);
});

it('stores no part of a transaction in which one put throws', async () => {
  const { put } = IDBObjectStore.prototype;
  vi.spyOn(IDBObjectStore.prototype, 'put').mockImplementation(function refuseVisits(entry) {
    if (entry.key.startsWith('visits.chunk.')) throw new Error('The value is too large.');
    return put.call(this, entry);
  });
  const transaction = new LocalDatabase(connection).runTransaction((batch) => {
    batch.putRow('apiaries', { id: createId(), name: 'Refused' });
    batch.putRow('visits', { id: createId() });
  });
  await expect(transaction).rejects.toThrow('too large');
  expect(await listStoredNames()).toEqual(['Heath']);
});

it('deletes the database on request', async () => {
  await connection.deleteDatabase();
  expect(await listStoredNames()).toEqual([]);
});
