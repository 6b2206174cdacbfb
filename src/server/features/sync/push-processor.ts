import type { Grants } from '../../../domain/access/grants';
import { canWriteRow, getRowView } from '../../../domain/access/permissions';
import { isId } from '../../../domain/id';
import {
  getDeclaration,
  listFields,
  listParentFields,
  type RecordKey,
  type TableName,
} from '../../../domain/records/registry';
import { listParentKeys, type Row } from '../../../domain/records/row';
import { ValidationError } from '../../../domain/records/validation';
import { mergeRows } from '../../../domain/sync/merge';
import type { Deferral } from '../../../domain/sync/protocol';
import { getNextStamp } from '../../../domain/sync/stamps';
import type { ServerContext } from '../../context';
import { HttpError } from '../../http/http-error';
import type { LockedAccount } from './account-locks';
import { PushReport } from './push-report';
import { buildRecoveredRow, isFutureStamp, parsePushedRow, validateRow } from './pushed-row';
import { isLargerRow } from './record-quota';
import type { WriteTransaction } from './write-transaction';

export interface PushedRecord {
  table: TableName;
  input: Record<string, unknown>;
}

interface PushMode {
  /** The device is sending back what it holds, other people's records included, after a restore. */
  isRecovery: boolean;
  /** A record that the server lacks keeps the author that the device names. */
  keepsAuthors: boolean;
}

class ForbiddenError extends Error {
  constructor({ table, id }: RecordKey) {
    super(`This user may not make this change to ${table} record ${id}.`);
  }
}

/** Lists the record's own key and those of its parents. `input` is not validated yet. */
export function listRelatedKeys({ table, input }: PushedRecord): RecordKey[] {
  const parentKeys = listParentFields(table).map(({ name, parent }) => ({ table: parent, id: input[name] }));
  return [{ table, id: input.id }, ...parentKeys].filter((key): key is RecordKey => isId(key.id));
}

/** @throws ValidationError when `next` changes a field that is declared `immutable` */
function checkImmutableFields(table: TableName, next: Row, current: Row): void {
  const changedField = listFields(table).find(([name, field]) => field.immutable && next[name] !== current[name]);
  if (changedField) throw new ValidationError(table, [{ field: changedField[0], code: 'invalid' }]);
}

/** Merges the records of one push. A record that cannot be stored is reported, and never blocks the others. */
export class PushProcessor {
  private readonly grantsCache = new Map<string, Grants>();

  constructor(
    private readonly transaction: WriteTransaction,
    private readonly caller: LockedAccount,
    private readonly context: Pick<ServerContext, 'settings' | 'writeHooks'>,
    private readonly mode: PushMode,
  ) {}

  /** @param records parents first @throws HttpError 409 when a record carries an outdated `rev` */
  async processRecords(records: PushedRecord[]): Promise<PushReport> {
    const relatedRows = await this.transaction.loadRows(records.flatMap(listRelatedKeys));
    await this.transaction.requireOwners([...new Set(relatedRows.flatMap((row) => (row ? String(row.ownerId) : [])))]);

    const report = new PushReport();
    for (const record of records) {
      try {
        const deferral = await this.mergeRecord(record);
        if (deferral) report.addDeferral(deferral);
      } catch (error) {
        const isInvalid = error instanceof ValidationError;
        if (!isInvalid && !(error instanceof ForbiddenError)) throw error;
        report.addRejection({
          table: record.table,
          id: record.input.id,
          code: isInvalid ? 'invalid' : 'forbidden',
          message: error.message,
          issues: isInvalid ? error.issues : [],
          current: await this.findCurrentView(record),
        });
      }
    }
    return report;
  }

  private async mergeRecord({ table, input }: PushedRecord): Promise<Deferral | null> {
    const { transaction } = this;
    const current = await this.findCurrentRow({ table, input });
    const maxStamp = getNextStamp(current, transaction.now);
    const incoming = parsePushedRow(table, input, { now: transaction.now, nextStamp: maxStamp });
    const key = { table, id: incoming.id };
    // Checked before the merge, so that no response depends on the content of a record that the caller may not write.
    if (input.isPartialView || (current && !(await this.canWrite(table, current, current))))
      throw new ForbiddenError(key);

    if (current && typeof input.rev === 'number' && input.rev > 0 && input.rev < Number(current.rev)) {
      throw new HttpError(
        409,
        'conflict',
        `${table} record ${key.id} has rev ${current.rev}, not ${input.rev}. Pull, then retry.`,
      );
    }
    if (isFutureStamp(Number(incoming.updatedAt), transaction.now) && Number(incoming.updatedAt) > maxStamp) {
      return { ...key, code: 'futureStamp', maxStamp };
    }

    const merged = current ? mergeRows(current, incoming) : incoming;
    if (merged === current) return null;
    const isRecovered = !current && this.mode.keepsAuthors;
    const validated = validateRow(table, isRecovered ? buildRecoveredRow(table, incoming, input) : merged);

    const parentKeys = listParentKeys(table, validated);
    const parents = await transaction.loadRows(parentKeys);
    const missingParent = parentKeys.find((_, index) => !parents[index]);
    if (missingParent) {
      return {
        ...key,
        code: 'missingParent',
        parent: missingParent,
        current: await this.findCurrentView({ table, input }),
      };
    }
    // A member's copy of a lost apiary must not become their own apiary.
    const isNewRoot = !current && parentKeys.length === 0;
    if (this.mode.isRecovery && isNewRoot && input.ownerId !== this.caller.id) throw new ForbiddenError(key);

    const row = current ? validated : this.assignOwnership(table, validated, parents[0]);
    await transaction.requireOwners([String(row.ownerId)]);
    const hasOneOwner = parents.every((parent) => parent?.ownerId === row.ownerId);
    if (!hasOneOwner || !(await this.canWrite(table, row, current))) throw new ForbiddenError(key);
    if (current) checkImmutableFields(table, row, current);

    await this.applyDerivedColumns(table, row, current);
    if (this.isOverQuota(row, current)) return { ...key, code: 'quotaExceeded' };
    transaction.stageRow(table, row);
    return null;
  }

  /** A full account still takes deletions, and edits that make no record larger. */
  private isOverQuota(row: Row, current: Row | undefined): boolean {
    const { recordBytes } = this.transaction.locks.getAccount(String(row.ownerId));
    return recordBytes >= this.context.settings.storageLimits.recordBytes && isLargerRow(row, current);
  }

  private async applyDerivedColumns(table: TableName, row: Row, current: Row | undefined): Promise<void> {
    for (const { beforePush } of this.context.writeHooks) {
      const deriveColumns = beforePush?.[table];
      if (!deriveColumns) continue;
      Object.assign(row, await deriveColumns(this.transaction, row, current));
      // A derived hive list may name hives that the caller could not have sent.
      if (!(await this.canWrite(table, row, current))) throw new ForbiddenError({ table, id: row.id });
    }
  }

  /** A new record belongs to the owner of its parent, or to the caller when it has none. */
  private assignOwnership(table: TableName, row: Row, parent: Row | undefined): Row {
    const ownerId = parent?.ownerId ?? this.caller.id;
    const isCallerAuthor = !this.mode.keepsAuthors || row.authorId === this.caller.id;
    const inheritsHive = getDeclaration(table).scope === 'hiveChild' && !row.hiveId;
    return {
      ...row,
      ...(inheritsHive && { hiveId: parent?.hiveId }),
      createdAt: row.createdAt ?? this.transaction.now,
      ownerId,
      ...(isCallerAuthor && {
        authorId: this.caller.id,
        authorName: ownerId === this.caller.id ? '' : this.caller.displayName,
      }),
    };
  }

  /** Cached per table: the hives of a push change what its later tables may refer to. */
  private async getGrants(table: TableName, row: Row): Promise<Grants> {
    const cacheKey = `${table}.${row.ownerId}`;
    const grants =
      this.grantsCache.get(cacheKey) ?? (await this.transaction.loadGrants(this.caller.id, String(row.ownerId)));
    this.grantsCache.set(cacheKey, grants);
    return grants;
  }

  private async canWrite(table: TableName, next: Row, current: Row | undefined): Promise<boolean> {
    return canWriteRow(await this.getGrants(table, next), table, next, current);
  }

  private async findCurrentRow({ table, input: { id } }: PushedRecord): Promise<Row | undefined> {
    const [current] = await this.transaction.loadRows(isId(id) ? [{ table, id }] : []);
    return current;
  }

  private async findCurrentView(record: PushedRecord): Promise<Row | null> {
    const current = await this.findCurrentRow(record);
    return current ? getRowView(await this.getGrants(record.table, current), record.table, current) : null;
  }
}
