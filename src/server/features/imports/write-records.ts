import { listVisitAdditions } from '../../../domain/imports/merge-visit';
import type { PlannedRecord } from '../../../domain/imports/plan-types';
import type { ValidationIssue } from '../../../domain/records/declaration';
import { formatRecordKey, getDeclaration } from '../../../domain/records/registry';
import { createValues, decodeRow, encodeColumns, listParentKeys, type Row } from '../../../domain/records/row';
import { findRecordIssues } from '../../../domain/records/validation';
import type { AnyEdit } from '../../../domain/sync/merge';
import { getNextStamp } from '../../../domain/sync/stamps';
import type { ServerContext } from '../../context';
import { hashToId } from '../../create-id';
import { HttpError } from '../../http/http-error';
import { PushProcessor } from '../sync/push-processor';
import type { WriteTransaction } from '../sync/write-transaction';
import type { BatchOutcome, ImportRow } from './import-rows';

const PUSH_MODE = { isRecovery: false, keepsAuthors: false };

/** The fields that an import changed on a visit that already existed. */
export interface VisitChange {
  before: Record<string, unknown>;
  after: Record<string, unknown>;
}

function hashContent({ table, id, fields }: PlannedRecord): string | null {
  return table === 'visits' ? hashToId([id, fields]) : null;
}

/** Writes one batch. A record that exists is never overwritten, and one that was deleted is restored. */
export class RecordWriter {
  private readonly outcome: BatchOutcome = { addedCount: 0, existingCount: 0, problems: [], effects: [] };

  constructor(
    private readonly context: ServerContext,
    private readonly transaction: WriteTransaction,
    private readonly importRow: ImportRow,
  ) {}

  async writeRecords(records: PlannedRecord[], mergesVisits: boolean): Promise<BatchOutcome> {
    const currentRows = await this.transaction.loadRows(records);
    const importedHashes = await this.loadImportedHashes(records.filter((_, index) => currentRows[index]));
    const pushedRecords = new Map<PlannedRecord, Row | undefined>();
    for (const [index, record] of records.entries()) {
      const current = currentRows[index];
      if (current && current.ownerId !== this.importRow.user_id) this.reportProblem(record);
      else if (record.table === 'profiles') await this.fillProfile(record, current);
      else if (current && (!current.deleted || record.fields.deleted)) {
        const hasNewContent = mergesVisits && record.table === 'visits' && !importedHashes.has(hashContent(record));
        if (hasNewContent) await this.completeVisit(record, current);
        else if (!current.deleted) this.outcome.existingCount += 1;
      } else if (getDeclaration(record.table).serverOwned) await this.restoreServerRecord(record);
      else pushedRecords.set(record, current);
    }
    await this.pushRecords(pushedRecords);
    return this.outcome;
  }

  /** Rows that were imported before are not merged again, even if the keeper has since edited their visit. */
  private async loadImportedHashes(records: PlannedRecord[]): Promise<Set<string | null>> {
    const hashes = records.flatMap((record) => hashContent(record) ?? []);
    if (hashes.length === 0) return new Set();
    const rows = await this.transaction.db
      .selectFrom('import_effects')
      .select('content_hash')
      .where('content_hash', 'in', hashes)
      .execute();
    return new Set(rows.map((row) => row.content_hash));
  }

  private reportProblem({ location }: PlannedRecord, issue?: ValidationIssue): void {
    this.outcome.problems.push({ ...location, code: 'invalidRecord', issue });
  }

  private reportAddition(record: PlannedRecord, change?: VisitChange): void {
    // An export holds a deleted record only because another one refers to it.
    if (record.fields.deleted) return;
    this.outcome.addedCount += 1;
    const detail = change ? JSON.stringify(change) : null;
    this.outcome.effects.push({ type: record.table, record_id: record.id, content_hash: hashContent(record), detail });
  }

  /** Applies the validation, access rules and hooks of a device's push. */
  private async pushRecords(currentRows: Map<PlannedRecord, Row | undefined>): Promise<void> {
    const { transaction, importRow } = this;
    const caller = transaction.locks.findAccount(importRow.user_id);
    if (!caller) throw new Error(`Account ${importRow.user_id} of import ${importRow.id} does not exist.`);
    const inputs = [...currentRows].map(([{ table, id, fields }, current]) => {
      // A harvest is stamped before the hives of its import, so that it is accepted on one that has since died.
      const stamp = table === 'harvests' ? importRow.created_at.getTime() : transaction.now;
      const values = { ...createValues(table, fields), createdAt: fields.createdAt, deleted: fields.deleted === true };
      return { table, input: { ...encodeColumns(values), id, updatedAt: getNextStamp(current, stamp) } };
    });
    const report = await new PushProcessor(transaction, caller, this.context, PUSH_MODE).processRecords(inputs);
    const { rejected, deferred } = report.response;
    if (deferred.some(({ code }) => code === 'quotaExceeded')) {
      throw new HttpError(413, 'quotaExceeded', `Account ${caller.id} has reached its record storage limit.`);
    }
    const failures = new Map([...rejected, ...deferred].map((failure) => [formatRecordKey(failure), failure]));
    for (const record of currentRows.keys()) {
      const failure = failures.get(formatRecordKey(record));
      if (failure) this.reportProblem(record, 'issues' in failure ? failure.issues[0] : undefined);
      else this.reportAddition(record);
    }
  }

  private async completeVisit(record: PlannedRecord, current: Row): Promise<void> {
    const visit: Record<string, unknown> = decodeRow('visits', current);
    const after = listVisitAdditions(visit, record.fields, this.importRow.request?.language ?? 'en');
    const before = Object.fromEntries(Object.keys(after).map((name) => [name, visit[name]]));
    const [issue] = findRecordIssues('visits', { ...visit, ...after });
    if (issue) this.reportProblem(record, issue);
    else if (Object.keys(after).length === 0) this.outcome.existingCount += 1;
    else {
      await this.transaction.editRecord({ table: 'visits', id: record.id, fields: after });
      const stored: Record<string, unknown> = { ...(await this.transaction.findRecord('visits', record.id)) };
      for (const name of Object.keys(after)) after[name] = stored[name];
      this.reportAddition(record, { before, after });
    }
  }

  /** Restores history that no device may push, such as past alerts, under the keeper's own records only. */
  private async restoreServerRecord(record: PlannedRecord): Promise<void> {
    const { table, id } = record;
    const fields = { ...record.fields, ownerId: this.importRow.user_id };
    const [issue] = findRecordIssues(table, fields);
    const parents = issue ? [] : await this.transaction.loadRows(listParentKeys(table, encodeColumns(fields)));
    if (issue || parents.some((parent) => parent?.ownerId !== fields.ownerId)) return this.reportProblem(record, issue);
    await this.transaction.editRecord({ table, id, fields } as AnyEdit);
    this.reportAddition(record);
  }

  /** Sets only the preferences that still have their default value. Undo leaves them. */
  private async fillProfile(record: PlannedRecord, current: Row | undefined): Promise<void> {
    const userId = this.importRow.user_id;
    const [issue] = findRecordIssues('profiles', record.fields);
    if (issue || record.id !== userId) return this.reportProblem(record, issue);
    const unsetEntries = Object.entries(createValues('profiles'))
      .filter(([name, defaultValue]) => (current?.[name] ?? defaultValue) === defaultValue)
      .map(([name]) => [name, record.fields[name]]);
    const fields = { ...Object.fromEntries(unsetEntries), ownerId: userId, authorId: userId };
    await this.transaction.editRecord({ table: 'profiles', id: userId, fields });
  }
}
