import type pg from 'pg';
import type { ServerContext } from '../../context';
import { AccountLocks, MissingLockError } from './account-locks';
import { loadSharingState } from './sharing-state';
import { WriteTransaction } from './write-transaction';

async function beginWrite(client: pg.PoolClient, userIds: string[]): Promise<WriteTransaction> {
  // The connection is pipelined: these statements run in order, in one round trip.
  const [, locks, states] = await Promise.all([
    client.query('begin'),
    AccountLocks.acquireLocks(client, userIds),
    Promise.all(userIds.map(async (userId) => [userId, await loadSharingState(client, userId)] as const)),
  ]);
  return new WriteTransaction(client, locks, new Map(states));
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
): Promise<Result> {
  const client = await context.pool.connect();
  try {
    const transaction = await beginWrite(client, userIds);
    const result = await work(transaction);
    for (const hooks of context.writeHooks) await hooks.beforeCommit?.(transaction);
    await transaction.publishChanges();
    await client.query('commit');
    client.release();
    return result;
  } catch (error) {
    // Passing the rollback's error makes the pool discard the broken connection.
    await client.query('rollback').then(
      () => client.release(),
      (rollbackError: Error) => client.release(rollbackError),
    );
    if (error instanceof MissingLockError) return runWrite(context, [...userIds, ...error.userIds], work);
    throw error;
  }
}
