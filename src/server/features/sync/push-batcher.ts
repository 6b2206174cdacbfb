import { getDeclaration } from '../../../domain/records/registry';
import type { ServerContext } from '../../context';
import { QueryBatcher } from '../../db/query-batcher';
import { HttpError } from '../../http/http-error';
import { isLockUnavailable } from './account-locks';
import { isInRecoveryPeriod } from './epochs';
import { listRelatedKeys, type PushedRecord, PushProcessor } from './push-processor';
import type { PushReport } from './push-report';
import { runWrite } from './run-write';
import type { WriteTransaction } from './write-transaction';

const MAX_BATCHED_RECORDS_PER_PUSH = 10;

export interface Push {
  userId: string;
  /** Parents first. */
  records: PushedRecord[];
  isRecovery: boolean;
}

async function mergePush(context: ServerContext, transaction: WriteTransaction, { userId, records, isRecovery }: Push) {
  const caller = transaction.locks.findAccount(userId);
  if (!caller) throw new HttpError(401, 'unauthorized', `Account ${userId} no longer exists.`);
  const keepsAuthors = isRecovery && (await isInRecoveryPeriod(transaction.db, transaction.now));
  return new PushProcessor(transaction, caller, context, { isRecovery, keepsAuthors }).processRecords(records);
}

/** Records of these scopes change nobody's access, so the pushes of a batch cannot affect each other's checks. */
function canShareTransaction({ records }: Push): boolean {
  return (
    records.length <= MAX_BATCHED_RECORDS_PER_PUSH &&
    records.every(({ table }) => ['hiveChild', 'task'].includes(getDeclaration(table).scope))
  );
}

/** Stores pushes. Small ones that arrive together share one transaction, and so its statements and its commit. */
export class PushBatcher {
  private readonly batcher = new QueryBatcher((pushes: Push[]) => this.storeBatch(pushes));

  constructor(private readonly context: ServerContext) {}

  /** Resolves after the commit. */
  async storePush(push: Push): Promise<PushReport> {
    const report = canShareTransaction(push) ? await this.batcher.submitInput(push) : null;
    return report ?? this.storeAlone(push);
  }

  private storeAlone(push: Push): Promise<PushReport> {
    const preloadedKeys = push.records.flatMap(listRelatedKeys);
    return runWrite(this.context, [push.userId], (transaction) => mergePush(this.context, transaction, push), {
      preloadedKeys,
    });
  }

  /** One push's error or locked account rolls back the batch. Every report is then null, so that each is stored alone. */
  private async storeBatch(pushes: Push[]): Promise<(PushReport | null)[]> {
    const mergePushes = async (transaction: WriteTransaction) => {
      const reports: PushReport[] = [];
      for (const push of pushes) reports.push(await mergePush(this.context, transaction, push));
      return reports;
    };
    const userIds = pushes.map((push) => push.userId);
    const preloadedKeys = pushes.flatMap((push) => push.records).flatMap(listRelatedKeys);
    try {
      return await runWrite(this.context, userIds, mergePushes, { preloadedKeys, waitsForLocks: false });
    } catch (error) {
      if (pushes.length === 1 && !isLockUnavailable(error)) throw error;
      return pushes.map(() => null);
    }
  }
}
