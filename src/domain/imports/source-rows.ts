import { groupByKey } from '../collections';
import { type Cell, isMissing } from './cells';
import { guessField, mentionsUtc, parseHiveHeader } from './headers';
import { findUnitColumnIndex, listHiveColumns, type TableMapping } from './mapping';
import { parseNumber } from './parse-number';
import type { Column, ColumnMapping, ImportField, ImportKind, ImportProblem, RowLocation } from './protocol';
import type { Table } from './tables';

export interface SourceColumn extends ColumnMapping {
  /** Precedes the value when it goes into the notes. Blank for a column of notes. */
  label: string;
  isUtc?: boolean;
  /** A comma in the value belongs to a name, and does not separate two. */
  isVerbatim?: boolean;
}

export interface SourceCell {
  column: SourceColumn;
  value: Cell;
}

/** The cells of one future record. Spreadsheets and other apps' exports are both reduced to these. */
export interface SourceRow {
  kind: ImportKind;
  location: RowLocation;
  cells: SourceCell[];
}

export type SourceItem = SourceRow | ImportProblem;

export function createCell(field: ImportField, value: Cell, label = ''): SourceCell {
  return { column: { field, label, isVerbatim: true }, value };
}

/** The columns that make one record of a row. */
interface ColumnGroup {
  columns: Column[];
  headerCells: SourceCell[];
}

function groupByHive(hiveColumns: Column[]): ColumnGroup[] {
  const groups = groupByKey(hiveColumns, ({ header }) => {
    const { hiveName, apiaryName } = parseHiveHeader(header);
    return JSON.stringify([hiveName, apiaryName]);
  });
  return [...groups.values()].map((columns) => {
    const { hiveName, apiaryName } = parseHiveHeader(columns[0]?.header ?? '');
    const headerCells = [createCell('hive', hiveName), createCell('apiary', apiaryName)];
    return { columns, headerCells: headerCells.filter(({ value }) => value !== '') };
  });
}

/** With records side by side, each date column starts the next one. */
function groupByDate(columns: Column[]): ColumnGroup[] {
  const [, ...laterDateColumns] = columns.filter(({ field }) => field === 'date');
  if (laterDateColumns.length === 0) return [{ columns, headerCells: [] }];
  const groups = groupByKey(
    columns.filter(({ field }) => field !== 'hive' && field !== 'apiary'),
    (column) => laterDateColumns.filter(({ index }) => index <= column.index).length,
  );
  return [...groups.values()].map((groupColumns) => ({ columns: groupColumns, headerCells: [] }));
}

const SUMMARY_LABEL = /^(?:(?:grand |sous-|sub)?tota(?:ls?|ux)|average|moyenne)\s*:?$/i;

function isSummaryRow(cells: Cell[], columns: Column[]): boolean {
  return columns.some(
    ({ field, index }) => ['hive', 'apiary', 'date'].includes(field) && SUMMARY_LABEL.test(String(cells[index])),
  );
}

function toSourceColumn(column: Column): SourceColumn {
  const isPlainNotes = column.field === 'notes' && guessField(column.header) === 'notes';
  return { ...column, label: isPlainNotes ? '' : column.header, isUtc: mentionsUtc(column.header) };
}

export function* iterateSourceRows(table: Table, { kind, columns: allColumns }: TableMapping): Iterable<SourceItem> {
  const sourceColumns = allColumns.map(toSourceColumn);
  const columns = allColumns.filter(({ field }) => field !== 'ignore');
  const hiveColumns = listHiveColumns(columns);
  const groups = hiveColumns.length > 0 ? groupByHive(hiveColumns) : groupByDate(columns);
  const groupedColumns = new Set(groups.flatMap((group) => group.columns));
  const sharedColumns = columns.filter((column) => !groupedColumns.has(column));
  const unitIndex = findUnitColumnIndex(table);
  const endsWithNotes = guessField(table.headers[table.headers.length - 1] ?? '') === 'notes';

  for (const { location, cells } of table.rows) {
    if (isSummaryRow(cells, columns)) {
      yield { ...location, code: 'summaryRow' };
      continue;
    }
    const listCells = (selectedColumns: Column[]) =>
      selectedColumns.flatMap(({ index, field }) => {
        const value = cells[index] ?? '';
        if (isMissing(value)) return [];
        const hasRowUnit = field === 'weight' && !isMissing(cells[unitIndex]) && parseNumber(value) !== null;
        return {
          column: sourceColumns[index] as SourceColumn,
          value: hasRowUnit ? `${value} ${cells[unitIndex]}` : value,
        };
      });

    // An unquoted delimiter shifts every later cell. That is harmless only inside text in the last column.
    const extraCells = cells.slice(table.headers.length).filter((cell) => cell !== '');
    if (extraCells.length > 0 && !(endsWithNotes && /^\D/.test(String(cells[table.headers.length - 1])))) {
      yield { ...location, code: 'extraCells' };
      continue;
    }
    const sharedCells = listCells(sharedColumns);
    const noteCells = extraCells.map((cell) => createCell('notes', cell));
    for (const group of groups) {
      const ownCells = listCells(group.columns);
      if (ownCells.length > 0)
        yield { kind, location, cells: [...group.headerCells, ...ownCells, ...sharedCells, ...noteCells] };
    }
  }
}
