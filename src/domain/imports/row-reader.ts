import { DAY_MS } from '../time';
import type { Cell } from './cells';
import { type ParsedDate, parseDate, parseTime } from './parse-date';
import { parseMeasurement, parseNumber } from './parse-number';
import type { DateOrder, DecimalMark, ImportField, ImportProblem, RowLocation } from './protocol';
import type { SourceCell, SourceColumn, SourceRow } from './source-rows';

const MAX_QUOTED_LENGTH = 80;

/** Thrown to leave one row out. It is not an `Error`, because a stack trace per bad row would dominate the run time. */
export class RowRejection {
  constructor(readonly cause: Omit<ImportProblem, keyof RowLocation>) {}
}

export interface CellFormats {
  dateOrder: DateOrder | null;
  decimalMark: DecimalMark | null;
  /** Some dates have a time. A reading without one is then at midnight, which spreadsheets omit. */
  hasTimes?: boolean;
}

type CellParser<Value> = (cell: Cell, column: SourceColumn) => Value | null;

export function abbreviateCell(cell: Cell): string {
  return String(cell).slice(0, MAX_QUOTED_LENGTH);
}

/** Hands out the cells of one row. A cell that no field takes ends up in the notes, so no content is dropped. */
export class RowReader {
  readonly location: RowLocation;
  private readonly unreadCells: SourceCell[];

  constructor(
    row: SourceRow,
    readonly formats: CellFormats,
    private readonly now: number,
  ) {
    this.location = row.location;
    this.unreadCells = [...row.cells];
  }

  findCell(field: ImportField): SourceCell | undefined {
    return this.unreadCells.find(({ column }) => column.field === field);
  }

  /** Returns null, and leaves the cell for the notes, when `parseCell` does. */
  readValue<Value>(field: ImportField, parseCell: CellParser<Value>): Value | null {
    const cell = this.findCell(field);
    const value = cell ? parseCell(cell.value, cell.column) : null;
    if (cell && value !== null) this.unreadCells.splice(this.unreadCells.indexOf(cell), 1);
    return value;
  }

  /** @throws RowRejection for the cell of `field`, which is missing or could not be read */
  rejectField(field: ImportField, code: ImportProblem['code'] = 'invalidValue'): never {
    const cell = this.findCell(field);
    throw new RowRejection(cell ? { code, field, value: abbreviateCell(cell.value) } : { code: 'missingValue', field });
  }

  readText(field: ImportField, maxLength: number): string | null {
    return this.readValue(field, (cell) => (String(cell).length <= maxLength ? String(cell) : null));
  }

  readInteger(field: ImportField, { min, max }: { min: number; max: number }): number | null {
    return this.readValue(field, (cell) => {
      const number = parseNumber(cell);
      return number !== null && Number.isInteger(number) && number >= min && number <= max ? number : null;
    });
  }

  readMeasurement(field: ImportField, { min, max }: { min: number; max: number }): number | null {
    return this.readValue(field, (cell, column) => {
      const value = parseMeasurement(cell, column, this.formats.decimalMark);
      return value !== null && value >= min && value <= max ? value : null;
    });
  }

  readOptionalDate(field: 'date' | 'endDate'): ParsedDate | null {
    return this.readValue(field, (cell) => parseDate(cell, this.formats.dateOrder ?? 'dmy'));
  }

  /** Reads the date, with the time column if there is one. @throws RowRejection */
  readPastDate(): ParsedDate {
    const cell = this.findCell('date');
    const isUtc = cell?.column.isUtc || this.findCell('time')?.column.isUtc;
    const { dayStart, time: ownTime } = this.readOptionalDate('date') ?? this.rejectField('date', 'invalidDate');
    if (dayStart > this.now + DAY_MS)
      throw new RowRejection({ code: 'futureDate', field: 'date', value: abbreviateCell(cell?.value ?? '') });
    const time = ownTime?.timeOfDay ? ownTime : (this.readValue('time', parseTime) ?? ownTime);
    return { dayStart, time: time && isUtc ? { ...time, offsetMinutes: time.offsetMinutes ?? 0 } : time };
  }

  /** Must be called after every field has been read. */
  buildNotes(): string {
    const plainCells = this.unreadCells.filter(({ column }) => !column.label);
    const labelledCells = this.unreadCells.filter(({ column }) => column.label);
    return [
      ...plainCells.map(({ value }) => String(value)),
      ...labelledCells.map(({ column, value }) => `${column.label}: ${value}`),
    ].join('\n');
  }
}
