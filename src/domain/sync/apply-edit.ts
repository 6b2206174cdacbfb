import { decodeRow, encodeColumns, type Row } from '../records/row';
import { validateFields } from '../records/validation';
import { type AnyEdit, listFieldsToStamp } from './merge';
import { BASE_STAMP_KEY, encodeStamps, getNextStamp, readStamps } from './stamps';

/**
 * Validates `edit` against `current` and stamps the fields that it changes.
 * Returns `current` itself when nothing changes.
 * @throws ValidationError
 */
export function applyEdit(
  current: Row | undefined,
  { table, id, fields, fallbackFields, sourceStamp }: AnyEdit,
  now: number,
): Row {
  const stamp = getNextStamp(current, now);
  if (!current) {
    const columns = encodeColumns(validateFields(table, { createdAt: now, ...fallbackFields, ...fields }));
    const initialStamps = new Map([[BASE_STAMP_KEY, Math.min(sourceStamp ?? stamp, stamp)]]);
    if (sourceStamp !== undefined) initialStamps.set('deleted', stamp);
    return { ...columns, id, ...encodeStamps(initialStamps) };
  }

  const currentRecord = decodeRow(table, current);
  const definedFields = Object.fromEntries(Object.entries(fields).filter(([, value]) => value !== undefined));
  const columns = encodeColumns(validateFields(table, { ...currentRecord, ...definedFields }));
  const fieldNames = listFieldsToStamp(table, encodeColumns(currentRecord), columns);
  if (fieldNames.length === 0) return current;

  const stamps = readStamps(current);
  for (const name of fieldNames) stamps.set(name, stamp);
  return { ...current, ...columns, id, ...encodeStamps(stamps) };
}
