import { type SqlBool, sql } from 'kysely';
import type { RecordOf, RecordValues, TableName } from '../../../domain/records/registry';
import { decodeRow } from '../../../domain/records/row';
import type { RegisterPeriod } from '../../../domain/registers/register-request';
import type { Database } from '../../db/connection';
import { HttpError } from '../../http/http-error';

const MAX_RECORDS_PER_TABLE = 50_000;

/** Reads the records that one user owns. Those that others share with the user belong to their owners' registers. */
export class RegisterRecords {
  constructor(
    private readonly db: Database,
    private readonly ownerId: string,
    readonly period: RegisterPeriod,
  ) {}

  async listWithDeleted<Table extends TableName>(table: Table): Promise<RecordOf<Table>[]> {
    const rows = await this.selectBodies(table).execute();
    return rows.map(({ body }) => decodeRow(table, body));
  }

  async listRecords<Table extends TableName>(table: Table): Promise<RecordOf<Table>[]> {
    return (await this.listWithDeleted(table)).filter((record) => !record.deleted);
  }

  /**
   * Lists the records whose days from `startField` to `endField` overlap the period, in date order. A null `endField`
   * is an open end.
   * @throws HttpError 413 past `MAX_RECORDS_PER_TABLE`
   */
  async listInPeriod<Table extends TableName>(
    table: Table,
    startField: keyof RecordValues<Table> & string,
    endField = startField,
  ): Promise<RecordOf<Table>[]> {
    const { from, to } = this.period;
    const rows = await this.selectBodies(table)
      .where(sql<SqlBool>`body->'deleted' is distinct from 'true'`)
      .where(sql<SqlBool>`body->>${startField}::text <= ${to}`)
      .where(sql<SqlBool>`coalesce(body->>${endField}::text >= ${from}, true)`)
      .orderBy(sql`body->>${startField}::text, body->'createdAt', id`)
      .limit(MAX_RECORDS_PER_TABLE + 1)
      .execute();
    if (rows.length > MAX_RECORDS_PER_TABLE) {
      throw new HttpError(413, 'registerTooLarge', `The period holds more than ${MAX_RECORDS_PER_TABLE} ${table}.`);
    }
    return rows.map(({ body }) => decodeRow(table, body));
  }

  isInPeriod(day: string | null): boolean {
    return day !== null && day >= this.period.from && day <= this.period.to;
  }

  private selectBodies(table: TableName) {
    return this.db.selectFrom('records').select('body').where('owner_id', '=', this.ownerId).where('type', '=', table);
  }
}
