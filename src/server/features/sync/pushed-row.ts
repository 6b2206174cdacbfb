import { createObjectTemplate } from '../../../domain/collections';
import { isId } from '../../../domain/id';
import { MAX_UNKNOWN_FIELDS } from '../../../domain/limits';
import type { Field } from '../../../domain/records/declaration';
import { findField, listFields, TABLE_NAMES, type TableName } from '../../../domain/records/registry';
import { encodeColumns, isJsonField, type Row } from '../../../domain/records/row';
import { FIELD_NAME_PATTERN, ValidationError, validateFields } from '../../../domain/records/validation';
import { isFieldName } from '../../../domain/sync/merge';
import { BASE_STAMP_KEY, encodeStamps, readStamps } from '../../../domain/sync/stamps';
import { MINUTE_MS } from '../../../domain/time';

const MAX_CLOCK_SKEW_MS = 5 * MINUTE_MS;
/** Above the number of columns that any valid record has. */
const MAX_ENTRY_COUNT = 200;

const FIELD_TEMPLATES = new Map(
  TABLE_NAMES.map((table) => [table, createObjectTemplate(listFields(table).map(([name]) => name))]),
);

interface ServerClock {
  now: number;
  /** A stamp that wins over the stored record. It replaces a missing `updatedAt`. */
  nextStamp: number;
}

function rejectField(table: TableName, field: string): never {
  throw new ValidationError(table, [{ field, code: 'invalid' }]);
}

function parseJsonColumn(table: TableName, name: string, text: string): unknown {
  try {
    return text === '' ? null : JSON.parse(text);
  } catch {
    return rejectField(table, name);
  }
}

/** Validation builds an error for each invalid entry, so a value that could hold thousands is refused before it. */
function parseJsonField(table: TableName, name: string, field: Field, text: string): unknown {
  const value = parseJsonColumn(table, name, text);
  if (typeof value !== 'object' || value === null) return value;
  const entries = Object.values(value);
  const isPlausible = field.kind === 'idList' ? entries.every(isId) : entries.length <= MAX_ENTRY_COUNT;
  return isPlausible ? value : rejectField(table, name);
}

function isStamp(value: unknown): value is number {
  return Number.isSafeInteger(value) && Number(value) >= 0;
}

function parseStamps(
  table: TableName,
  { stamps, updatedAt }: Record<string, unknown>,
  { now, nextStamp }: ServerClock,
) {
  const baseStamp = updatedAt ?? nextStamp;
  if (!isStamp(baseStamp)) return rejectField(table, 'updatedAt');
  const parsed = (typeof stamps === 'string' ? parseJsonColumn(table, 'stamps', stamps) : stamps) ?? {};
  if (typeof parsed !== 'object') return rejectField(table, 'stamps');

  const entries = Object.entries(parsed);
  const isValidEntry = ([name, stamp]: [string, unknown]) =>
    (name === BASE_STAMP_KEY || FIELD_NAME_PATTERN.test(name)) && isStamp(stamp);
  if (entries.length > listFields(table).length + MAX_UNKNOWN_FIELDS + 1 || !entries.every(isValidEntry)) {
    return rejectField(table, 'stamps');
  }
  // A client that edits a pulled row without knowing about stamps echoes them, and advances only `updatedAt`.
  const areStampsCurrent = entries.some(([, stamp]) => stamp >= Number(updatedAt ?? 0));
  // A client without stamps cannot restamp a deferred record, so its future `updatedAt` is clamped instead.
  const clampedStamp = isFutureStamp(baseStamp, now) ? nextStamp : baseStamp;
  return encodeStamps(new Map([[BASE_STAMP_KEY, clampedStamp], ...(areStampsCurrent ? entries : [])]));
}

export function isFutureStamp(stamp: number, now: number): boolean {
  return stamp > now + MAX_CLOCK_SKEW_MS;
}

/**
 * Checks the envelope of a pushed record, and drops the fields that only the server writes.
 * The result may hold only some fields: `validateRow` checks their values after the merge.
 * @throws ValidationError
 */
export function parsePushedRow(table: TableName, input: Record<string, unknown>, clock: ServerClock): Row {
  if (!isId(input.id)) return rejectField(table, 'id');
  const names = Object.keys(input);
  if (names.length > MAX_ENTRY_COUNT) throw new ValidationError(table, [{ field: '', code: 'tooMany' }]);
  const row: Row = { id: input.id, ...parseStamps(table, input, clock) };
  for (const name of names) {
    const field = findField(table, name);
    if (!isFieldName(name) || field?.serverOwned) continue;
    const value = input[name];
    const isScalar = value === null || typeof value !== 'object';
    if (!isScalar || !(field || FIELD_NAME_PATTERN.test(name))) rejectField(table, name);
    row[name] = value as Row[string];
  }
  return row;
}

/**
 * Completes the parsed `row` of a record that a restore lost with the author named in `input`, not validated yet.
 * A field that an older app does not know gets the stamp 0, so that a newer app's copy of it still wins.
 */
export function buildRecoveredRow(table: TableName, row: Row, input: Record<string, unknown>): Row {
  const stamps = readStamps(row);
  for (const [name] of listFields(table)) {
    if (!(name in input)) stamps.set(name, 0);
  }
  const author = encodeColumns({ authorId: input.authorId, authorName: input.authorName });
  return { ...row, ...author, ...encodeStamps(stamps) };
}

/** Returns `row` with normalized values and defaults. @throws ValidationError */
export function validateRow(table: TableName, row: Row): Row {
  const fields: Record<string, unknown> = { ...FIELD_TEMPLATES.get(table) };
  const metadata: Row = { id: row.id };
  for (const name of Object.keys(row)) {
    const value = row[name];
    const field = findField(table, name);
    if (!isFieldName(name)) metadata[name] = value;
    else if (field && isJsonField(field) && typeof value === 'string')
      fields[name] = parseJsonField(table, name, field, value);
    else fields[name] = value;
  }
  return Object.assign(encodeColumns(validateFields(table, fields)), metadata);
}
