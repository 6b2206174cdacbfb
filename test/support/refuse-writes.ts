import { inject, onTestFinished, vi } from 'vitest';

function abortIndexedDbTransactions() {
  const commit = vi.spyOn(IDBTransaction.prototype, 'commit').mockImplementation(IDBTransaction.prototype.abort);
  return () => commit.mockRestore();
}

async function makeSqliteReadOnly({ adapter }) {
  const runStatement = (statement) =>
    new Promise((resolve) => adapter.unsafeExecute({ sqls: [[statement, []]] }, resolve));
  await runStatement('pragma query_only = true');
  return () => runStatement('pragma query_only = false');
}

/** Makes the storage engine under `device` refuse every write, until the returned function is called or the test ends. */
export async function refuseWrites(device) {
  const allowWrites =
    inject('adapter') === 'loki' ? abortIndexedDbTransactions() : await makeSqliteReadOnly(device.connection);
  onTestFinished(allowWrites);
  return allowWrites;
}
