import { formatRecordKey, getDeclaration, type TableName } from '../../domain/records/registry';
import type { Row } from '../../domain/records/row';
import { JsonTable, type RowSource } from './local/json-table';
import type { Batch } from './local/local-database';

/** Other people's records that were edited on this device. A row does not name who edited its fields. */
const editMarkers = new JsonTable<true>('local_values');

const getMarkerKey = (table: TableName, { id }: Row) => `edited.${formatRecordKey({ table, id })}`;

const isOwnerOrAuthor = (userId: string, row: Row) => row.ownerId === userId || row.authorId === userId;

export function markOwnWork(batch: Batch, userId: string, table: TableName, row: Row): void {
  if (!isOwnerOrAuthor(userId, row)) editMarkers.putValue(batch, getMarkerKey(table, row), true);
}

/** False for a row that is only a copy of what the server or another user wrote. */
export async function isOwnWork(source: RowSource, userId: string, table: TableName, row: Row): Promise<boolean> {
  if (getDeclaration(table).serverOwned || row.isPartialView) return false;
  return isOwnerOrAuthor(userId, row) || (await editMarkers.findValue(source, getMarkerKey(table, row))) === true;
}
