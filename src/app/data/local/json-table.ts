import type { Batch, LocalDatabase } from './local-database';
import type { LocalTableName } from './schema';

/** `LocalDatabase`, or a `Reader` when the result should be observed. */
export type RowSource = Pick<LocalDatabase, 'findRows'>;

/** Typed access to a device-only table. */
export class JsonTable<Value> {
  constructor(readonly name: LocalTableName) {}

  /** Returns the values by id: those of `ids` that exist, or all. */
  async findValues(source: RowSource, ids?: string[]): Promise<Map<string, Value>> {
    const rows = await source.findRows(this.name, ids && { id: ids });
    return new Map(rows.map((row) => [row.id, JSON.parse(String(row.json))]));
  }

  async findValue(source: RowSource, id: string): Promise<Value | undefined> {
    return (await this.findValues(source, [id])).get(id);
  }

  putValue(batch: Batch, id: string, value: Value): void {
    batch.putRow(this.name, { id, json: JSON.stringify(value) });
  }

  deleteValue(batch: Batch, id: string): void {
    batch.deleteRow(this.name, id);
  }
}
