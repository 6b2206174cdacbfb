import { sumBy } from '../../../domain/collections';
import { MAX_PUSH_RECORDS } from '../../../domain/limits';
import { isTableName, TABLE_NAMES } from '../../../domain/records/registry';
import type { PushResponse } from '../../../domain/sync/protocol';
import { HttpError } from '../../http/http-error';
import type { PushBatcher } from './push-batcher';

interface PushedTable {
  created?: unknown[];
  updated?: unknown[];
  deleted?: unknown[];
}

export type PushedChanges = Partial<Record<string, PushedTable>>;

function countRecords({ created = [], updated = [], deleted = [] }: PushedTable = {}): number {
  return created.length + updated.length + deleted.length;
}

/** Ids under `deleted` become soft deletes. An item that is not an object becomes a record without an id. */
function listInputs({ created = [], updated = [], deleted = [] }: PushedTable = {}): Record<string, unknown>[] {
  const inputs = [...created, ...updated].map((item) => (typeof item === 'object' ? { ...item } : {}));
  return [...inputs, ...deleted.map((id) => ({ id, deleted: true }))];
}

/** Merges `changes` on behalf of `userId`, with every access check. Resolves after the commit. */
export async function pushChanges(
  batcher: PushBatcher,
  userId: string,
  changes: PushedChanges,
  { isRecovery = false } = {},
): Promise<PushResponse> {
  const recordCount = sumBy(Object.values(changes), countRecords);
  if (recordCount > MAX_PUSH_RECORDS) {
    throw new HttpError(413, 'tooLarge', `changes holds ${recordCount} records; the limit is ${MAX_PUSH_RECORDS}.`);
  }

  const records = TABLE_NAMES.flatMap((table) => listInputs(changes[table]).map((input) => ({ table, input })));
  const report = await batcher.storePush({ userId, records, isRecovery });

  for (const table of Object.keys(changes).filter((name) => !isTableName(name))) {
    for (const { id } of listInputs(changes[table])) {
      report.addRejection({
        table,
        id,
        code: 'invalid',
        message: `Unknown table "${table}".`,
        issues: [],
        current: null,
      });
    }
  }
  return report.response;
}
