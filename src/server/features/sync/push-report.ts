import { MEBIBYTE } from '../../../domain/limits';
import type { TableName } from '../../../domain/records/registry';
import type { Deferral, PushResponse, Rejection } from '../../../domain/sync/protocol';
import { countJsonBytes } from './record-quota';

const MAX_DETAIL_BYTES = MEBIBYTE;
const MAX_ID_LENGTH = 40;
const MAX_FIELD_PATH_LENGTH = 100;
const MAX_MESSAGE_LENGTH = 500;

/** Collects the records that a push did not store. Its size does not follow that of the push, or of stored records. */
export class PushReport {
  readonly response: PushResponse = { rejected: [], deferred: [] };
  private detailBytes = 0;

  /** `id`, `message` and the fields of `issues` may quote unvalidated input. */
  addRejection({ id, message, issues, ...details }: Omit<Rejection, 'id'> & { id: unknown }): void {
    this.addEntry(this.response.rejected, {
      ...details,
      id: typeof id === 'string' ? id.slice(0, MAX_ID_LENGTH) : '',
      message: message.slice(0, MAX_MESSAGE_LENGTH),
      issues: issues.map((issue) => ({ ...issue, field: issue.field.slice(0, MAX_FIELD_PATH_LENGTH) })),
    });
  }

  addDeferral(deferral: Deferral): void {
    this.addEntry(this.response.deferred, deferral);
  }

  /** An entry is never dropped, because the device takes a record without one as stored. */
  private addEntry<Entry extends Rejection | Deferral>(entries: Entry[], entry: Entry): void {
    if (this.detailBytes >= MAX_DETAIL_BYTES) {
      this.response.deferred.push({ table: entry.table as TableName, id: entry.id, code: 'responseFull' });
      return;
    }
    this.detailBytes += countJsonBytes(entry);
    entries.push(entry);
  }
}
