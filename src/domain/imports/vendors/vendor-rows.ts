import { HiveNameSet } from '../../hives/hive-names';
import { MAX_NAME_LENGTH } from '../../limits';
import { foldText } from '../../strings';
import { type Cell, isMissing, type Sheet, splitWords } from '../cells';
import type { ImportField, ImportKind, ImportSource, RowLocation } from '../protocol';
import { createCell, type SourceItem, type SourceRow } from '../source-rows';
import { HEADER_SEARCH_ROW_COUNT, toTable } from '../tables';

export interface VendorExport {
  source: ImportSource;
  items: Iterable<SourceItem>;
}

export type VendorValue = Cell | boolean | null | undefined;
export type FieldValues = Partial<Record<ImportField, VendorValue>>;
/** What has no field here, and goes into the notes. */
export type Remarks = [label: string, value: VendorValue][];

export function createSourceRow(
  kind: ImportKind,
  location: RowLocation,
  values: FieldValues,
  remarks: Remarks = [],
): SourceRow {
  const toCell = (value: VendorValue) => (typeof value === 'number' ? value : String(value ?? '').trim());
  const cells = [
    ...Object.entries(values).map(([field, value]) =>
      createCell(field as ImportField, toCell(value), field === 'notes' ? '' : field),
    ),
    ...remarks.map(([label, value]) => createCell('notes', toCell(value), label)),
  ];
  return { kind, location, cells: cells.filter(({ value }) => !isMissing(value)) };
}

export interface NamedRow {
  location: RowLocation;
  /** By header, in lower case with underscores. */
  values: Record<string, Cell | undefined>;
}

export const toColumnName = (header: Cell) => splitWords(header).join('_');

export function findHeaderIndex({ rows }: Sheet, columnNames: string[]): number {
  return rows.slice(0, HEADER_SEARCH_ROW_COUNT).findIndex((cells) => {
    const names = cells.map(toColumnName);
    return columnNames.every((name) => names.includes(name));
  });
}

export function* iterateNamedRows(sheet: Sheet, rowIndex = 0): Iterable<NamedRow> {
  const { headers, rows } = toTable(sheet, { rowIndex, knownHeaderCount: 0, columnCount: 0 });
  const names = headers.map(toColumnName);
  for (const { location, cells } of rows)
    yield { location, values: Object.fromEntries(names.map((name, index) => [name, cells[index]])) };
}

/** Names hives by the exporter's id. Other apps allow two hives of one name in an apiary, so the later gets a suffix. */
export class VendorHives {
  private readonly namesById = new Map<string, { hive: string; apiary: string }>();
  private readonly namesByApiary = new Map<string, HiveNameSet>();

  addHive(id: VendorValue, hiveName: VendorValue, apiaryName: VendorValue): FieldValues {
    const apiary = String(apiaryName ?? '').slice(0, MAX_NAME_LENGTH);
    const takenNames = this.namesByApiary.get(foldText(apiary)) ?? new HiveNameSet([]);
    const hive = takenNames.reserveName(String(hiveName || id).slice(0, MAX_NAME_LENGTH));
    this.namesByApiary.set(foldText(apiary), takenNames);
    this.namesById.set(String(id), { hive, apiary });
    return { hive, apiary };
  }

  findNames(id: VendorValue): FieldValues | undefined {
    return this.namesById.get(String(id));
  }
}
