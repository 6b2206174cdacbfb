import path from 'node:path';
import SqliteDatabase from 'better-sqlite3';
import { expect, it, onTestFinished } from 'vitest';
import { createId } from '../../src/server/create-id';
import { TestDevice } from '../support/test-device';
import { startTestServer } from '../support/test-server';

const server = await startTestServer();

it('rebuilds no index for a batch of 1,000 rows', async () => {
  const { account, id } = await TestDevice.signIn(server);
  const sqlite = new SqliteDatabase(path.join(server.dataDirectory, `hivelog_${account.user.id}_${id}.db`));
  onTestFinished(() => sqlite.close());
  const getSchemaChangeCount = () => sqlite.pragma('schema_version', { simple: true });
  const initialCount = getSchemaChangeCount();
  expect(initialCount).toBeGreaterThan(0);

  await account.store.database.runTransaction((batch) => {
    for (let index = 0; index < 1000; index += 1) batch.putRow('visits', { id: createId() });
  });
  expect(getSchemaChangeCount()).toBe(initialCount);
});
