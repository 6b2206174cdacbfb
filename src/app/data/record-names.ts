import type { RecordNames } from '../../domain/harvests/register';
import type { Reader } from './reader';

/** Includes deleted records, which history and registers still name. */
export async function loadRecordNames(
  reader: Reader,
  tables: ('apiaries' | 'hives' | 'honey_flows')[],
): Promise<RecordNames> {
  const records = await Promise.all(tables.map((table) => reader.listWithDeleted(table)));
  return new Map(records.flat().map(({ id, name }) => [id, name]));
}
