import type pg from 'pg';
import type { RecordKey } from '../../../domain/records/registry';
import type { ServerContext } from '../../context';
import { sendInOneWrite } from '../../db/connection';
import { AccountLocks, MissingLockError } from './account-locks';
import { selectRowsByKey } from './record-queries';
import { loadSharingStates } from './sharing-state';
import { WriteTransaction } from './write-transaction';

interface WriteOptions {
  /** Records that the work will read. They are fetched in the round trip that takes the locks. */
  preloadedKeys?: RecordKey[];
  /** When false, the write fails at once if another transaction holds one of the accounts. */
  waitsForLocks?: boolean;
}

async function beginWrite(client: pg.PoolClient, userIds: string[], options: WriteOptions) {
  const { preloadedKeys = [], waitsForLocks = true } = options;
  // Separate statements, because the reads need a snapshot that is taken after the locks are granted.
  const [, locks, states, preloadedRows] = await sendInOneWrite(client, () =>
    Promise.all([
      client.query('begin'),
      AccountLocks.acquireLocks(client, userIds, waitsForLocks),
      loadSharingStates(client, userIds),
      selectRowsByKey(client, preloadedKeys),
    ]),
  );
  return new WriteTransaction(client, locks, states, preloadedRows);
}

/**
 * Runs `work` in a transaction that holds the locks of `userIds` and of their members, then the write hooks, then
 * advances the feeds and commits. It restarts when another account turns out to be involved, so `work` must have no
 * effect outside the transaction.
 */
export async function runWrite<Result>(
  context: ServerContext,
  userIds: string[],
  work: (transaction: WriteTransaction) => Promise<Result>,
  options: WriteOptions = {},
): Promise<Result> {
  const client = await context.pool.connect();
  try {
    const transaction = await beginWrite(client, userIds, options);
    const result = await work(transaction);
    for (const hooks of context.writeHooks) await hooks.beforeCommit?.(transaction);
    await transaction.commitChanges();
    client.release();
    return result;
  } catch (error) {
    // Passing the rollback's error makes the pool discard the broken connection.
    await client.query('rollback').then(
      () => client.release(),
      (rollbackError: Error) => client.release(rollbackError),
    );
    if (error instanceof MissingLockError) return runWrite(context, [...userIds, ...error.userIds], work, options);
    throw error;
  }
}
