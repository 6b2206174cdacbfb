import pg from 'pg';

export interface LockedAccount {
  id: string;
  displayName: string;
  feedSequence: number;
  recordBytes: number;
}

/** Locks are taken once, in id order, to rule out deadlocks. `runWrite` catches this and restarts with more. */
export class MissingLockError extends Error {
  constructor(readonly userIds: string[]) {
    super(`Accounts ${userIds.join(', ')} are not locked by this transaction.`);
  }
}

const LOCK_NOT_AVAILABLE_CODE = '55P03';

export function isLockUnavailable(error: unknown): boolean {
  return error instanceof pg.DatabaseError && error.code === LOCK_NOT_AVAILABLE_CODE;
}

// Members are included in advance, which spares an owner who shares a restart.
const LOCK_ACCOUNTS_SQL = `
  select id, display_name as "displayName", feed_sequence as "feedSequence", record_bytes as "recordBytes" from users
  where id = any($1::text[] || array(select user_id::text from shares where owner_id = any($1) and status <> 'revoked'))
  order by id for no key update`;

/** The account row locks that one transaction holds. They serialize writes, and so order each user's feed. */
export class AccountLocks {
  private constructor(
    private readonly requestedIds: string[],
    private readonly accounts: Map<string, LockedAccount>,
  ) {}

  static async acquireLocks(client: pg.PoolClient, userIds: string[], waitsForLocks: boolean): Promise<AccountLocks> {
    const statement = waitsForLocks
      ? { name: 'lockAccounts', text: LOCK_ACCOUNTS_SQL }
      : { name: 'lockAccountsNowait', text: `${LOCK_ACCOUNTS_SQL} nowait` };
    const { rows } = await client.query<LockedAccount>({ ...statement, values: [userIds] });
    return new AccountLocks(userIds, new Map(rows.map((account) => [account.id, account])));
  }

  /** @throws MissingLockError */
  requireLocks(userIds: string[]): void {
    const missingIds = userIds.filter((userId) => !this.accounts.has(userId) && !this.requestedIds.includes(userId));
    if (missingIds.length > 0) throw new MissingLockError(missingIds);
  }

  /** Returns undefined when the account does not exist. @throws MissingLockError */
  findAccount(userId: string): LockedAccount | undefined {
    this.requireLocks([userId]);
    return this.accounts.get(userId);
  }

  getAccount(userId: string): LockedAccount {
    const account = this.findAccount(userId);
    if (!account) throw new Error(`Cannot write to the account of user ${userId}: it does not exist.`);
    return account;
  }

  allocateSequence(userId: string): number {
    const account = this.getAccount(userId);
    account.feedSequence += 1;
    return account.feedSequence;
  }
}
