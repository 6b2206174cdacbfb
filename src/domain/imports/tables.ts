import { groupByKey } from '../collections';
import { foldText } from '../strings';
import { type Cell, isMissing, type Sheet, splitWords } from './cells';
import { guessField, parseHiveHeader } from './headers';
import { isWrittenDate } from './parse-date';
import { findUnit } from './parse-number';
import type { RowLocation } from './protocol';

export const HEADER_SEARCH_ROW_COUNT = 50;

export interface TableRow {
  location: RowLocation;
  cells: Cell[];
}

/** The rows under one header. Sheets with the same header make one table. */
export interface Table {
  name: string;
  headers: string[];
  rows: TableRow[];
  knownHeaderCount: number;
  /** True when the last column is not in the file, and holds the name of each row's sheet. */
  hasSheetColumn: boolean;
}

export interface HeaderRow {
  /** -1 when the data starts without a header. */
  rowIndex: number;
  knownHeaderCount: number;
  columnCount: number;
}

/** A ruled line, such as `----`, is empty too. */
const isEmptyRow = (cells: Cell[]) => cells.every((cell) => /^[-=_*`~]*$/.test(String(cell)));

/** Recognises a second header row, such as `lb` under "Weight". */
function isUnitsRow(headers: Cell[], cells: Cell[] = []): boolean {
  const namesUnit = headers.some((header, index) => {
    const field = guessField(header) ?? parseHiveHeader(String(header)).field;
    return field && findUnit(field, splitWords(cells[index] ?? ''));
  });
  return namesUnit && !cells.some((cell) => /\d/.test(String(cell)));
}

/** Finds the row with the most known headers, or else the widest, among those before the first dated row of data. */
export function findHeaderRow(rows: Cell[][]): HeaderRow {
  let best: HeaderRow = { rowIndex: -1, knownHeaderCount: 0, columnCount: 0 };
  for (const [rowIndex, cells] of rows.slice(0, HEADER_SEARCH_ROW_COUNT).entries()) {
    const filledCells = cells.filter((cell) => cell !== '');
    const isData = filledCells.some(isWrittenDate);
    const knownHeaderCount = isData ? 0 : new Set(filledCells.flatMap((cell) => guessField(cell) ?? [])).size;
    const isWider = filledCells.length > best.columnCount && (!isData || best.columnCount < 2);
    if (knownHeaderCount > best.knownHeaderCount || (knownHeaderCount === best.knownHeaderCount && isWider))
      best = { rowIndex: isData ? -1 : rowIndex, knownHeaderCount, columnCount: filledCells.length };
    if (isData && best.knownHeaderCount >= 2) break;
  }
  return best;
}

export function toTable({ name, rows }: Sheet, headerRow = findHeaderRow(rows)): Table {
  const { rowIndex, knownHeaderCount } = headerRow;
  const maxWidth = rows.reduce((width, cells) => Math.max(width, cells.length), 0);
  const titles = rows[rowIndex]?.map(String) ?? Array<string>(maxWidth).fill('');
  const unitCells = isUnitsRow(titles, rows[rowIndex + 1]) ? rows[rowIndex + 1] : undefined;
  const headers = titles.map((title, index) => (unitCells?.[index] ? `${title} (${unitCells[index]})` : title));
  const isRepeatedHeader = (cells: Cell[]) => titles.every((title, index) => title === (cells[index] ?? ''));
  const dataRows = rows.flatMap((cells, index) =>
    index <= rowIndex || cells === unitCells || isEmptyRow(cells) || isRepeatedHeader(cells)
      ? []
      : { location: { ...(name && { sheet: name }), row: index + 1 }, cells },
  );
  return { name, headers, rows: dataRows, knownHeaderCount, hasSheetColumn: false };
}

function joinTables(tables: Table[], sheetHeader: string): Table[] {
  const [first] = tables;
  if (!first || tables.length === 1) return tables;
  // A sheet per year adds nothing to its rows. A sheet per hive or per apiary does.
  const hasSheetColumn = !tables.every(({ name }) => /^(\D*(19|20)\d\d|(sheet|feuil|feuille) ?\d+)$/i.test(name));
  const rows = tables.flatMap(({ name, rows: sheetRows }) =>
    hasSheetColumn ? sheetRows.map((row) => ({ ...row, cells: [...row.cells, name] })) : sheetRows,
  );
  const headers = hasSheetColumn ? [...first.headers, sheetHeader] : first.headers;
  return [{ ...first, name: tables.map(({ name }) => name).join(', '), headers, rows, hasSheetColumn }];
}

export function listTables(sheets: Sheet[], sheetHeader: string): Table[] {
  const tables = sheets.map((sheet) => toTable(sheet)).filter(({ rows }) => rows.length > 0);
  const groups = groupByKey(tables, ({ headers }) => JSON.stringify(headers.map(foldText)));
  return [...groups.values()].flatMap((group) => joinTables(group, sheetHeader));
}

/** Lists the first `maxCount` values of a column. */
export function listValues({ rows }: Table, columnIndex: number, maxCount = Number.POSITIVE_INFINITY): Cell[] {
  const values: Cell[] = [];
  for (const { cells } of rows) {
    const cell = cells[columnIndex] ?? '';
    if (!isMissing(cell) && values.push(cell) >= maxCount) break;
  }
  return values;
}

const GUESS_SAMPLE_SIZE = 200;

export function hasMostly(table: Table, columnIndex: number, isMatch: (cell: Cell) => boolean): boolean {
  const values = listValues(table, columnIndex, GUESS_SAMPLE_SIZE);
  return values.filter(isMatch).length > values.length / 2;
}
