import type { Cell, Sheet } from '../cells';
import type { ImportKind } from '../protocol';
import type { SourceItem } from '../source-rows';
import {
  createSourceRow,
  type FieldValues,
  iterateNamedRows,
  type NamedRow,
  type Remarks,
  type VendorExport,
  VendorHives,
} from './vendor-rows';

type Values = NamedRow['values'];

/** b.tree's ratings have no stated scale, so they stay in the notes with its frame counts. */
const CHECKUP_REMARKS = [
  'strong',
  'brood',
  'capped_brood',
  'pollen',
  'comb',
  'temper',
  'calm_comb',
  'swarm',
  'varroa',
  'broodframes',
  'honeyframes',
  'foundation',
  'emptyframes',
  'weight',
];

/** b.tree stores 0 for a number that was not entered. */
const omitZero = (cell: Cell | undefined) => (Number(cell) === 0 ? undefined : cell);
const pickRemarks = (values: Values, names: string[]): Remarks => names.map((name) => [name, omitZero(values[name])]);

class BtreeTables {
  private readonly rowsByTable: Map<string, NamedRow[]>;
  private readonly valuesByKey = new Map<string, Values>();

  constructor(sheets: Sheet[]) {
    this.rowsByTable = new Map(sheets.map((sheet) => [sheet.name.replace('.csv', ''), [...iterateNamedRows(sheet)]]));
    for (const [table, rows] of this.rowsByTable)
      for (const { values } of rows) this.valuesByKey.set(`${table}.${values.id}`, values);
  }

  listLiveRows(table: string): NamedRow[] {
    return (this.rowsByTable.get(table) ?? []).filter(({ values }) => values.deleted !== '1');
  }

  findValues(table: string, id: Cell | undefined): Values {
    return this.valuesByKey.get(`${table}.${id}`) ?? {};
  }

  indexLatestByHive(table: string): Map<Cell | undefined, Values> {
    const rows = this.listLiveRows(table).map(({ values }) => values);
    rows.sort((left, right) => String(left.date).localeCompare(String(right.date)));
    return new Map(rows.map((values) => [values.hive_id, values]));
  }
}

type EventMapper = (values: Values, tables: BtreeTables) => [FieldValues, Remarks];

const EVENT_TABLES: [table: string, kind: ImportKind, mapEvent: EventMapper][] = [
  [
    'checkups',
    'visits',
    (values, tables) => [
      {
        queenSeen: omitZero(values.queen),
        eggsSeen: omitZero(values.eggs),
        swarming: values.queencells === '1' ? 'queen cells' : null,
        tempOut: omitZero(values.temperature),
      },
      [
        ['type', tables.findValues('checkup_types', values.type_id).name],
        ...pickRemarks(values, ['time', ...CHECKUP_REMARKS]),
      ],
    ],
  ],
  [
    'harvests',
    'harvests',
    (values, tables) => [
      { weight: values.amount, honeyType: tables.findValues('harvest_types', values.type_id).name },
      pickRemarks(values, ['frames', 'water', 'charge']),
    ],
  ],
  [
    'treatments',
    'treatments',
    (values, tables) => [
      {
        product: tables.findValues('treatment_types', values.type_id).name,
        endDate: values.enddate,
        withdrawalDays: values.wait,
        vet: tables.findValues('treatment_vets', values.vet_id).name,
      },
      [
        ['disease', tables.findValues('treatment_diseases', values.disease_id).name],
        ...pickRemarks(values, ['amount', 'temperature']),
      ],
    ],
  ],
];

function* iterateHives(tables: BtreeTables, hives: VendorHives): Iterable<SourceItem> {
  const lastMoves = tables.indexLatestByHive('movedates');
  const lastQueens = tables.indexLatestByHive('queens');
  for (const { location, values } of tables.listLiveRows('hives')) {
    const {
      name: apiaryName,
      latitude,
      longitude,
    } = tables.findValues('apiaries', lastMoves.get(values.id)?.apiary_id);
    yield createSourceRow('hives', location, {
      ...hives.addHive(values.id, values.name, apiaryName),
      latitude,
      longitude,
      hiveType: tables.findValues('hive_types', values.type_id).name,
      origin: tables.findValues('hive_sources', values.source_id).name,
      queenYear: String(lastQueens.get(values.id)?.date ?? '').slice(0, 4),
      ...(values.modus === '0' && { status: 'dead', endDate: values.modus_date }),
      notes: values.note,
    });
  }
}

function* iterateItems(tables: BtreeTables): Iterable<SourceItem> {
  const hives = new VendorHives();
  yield* iterateHives(tables, hives);
  for (const [table, kind, mapEvent] of EVENT_TABLES) {
    for (const { location, values } of tables.listLiveRows(table)) {
      if (tables.findValues('hives', values.hive_id).deleted === '1') continue;
      const [fields, remarks] = mapEvent(values, tables);
      const commonFields = {
        ...hives.findNames(values.hive_id),
        sourceId: values.id,
        date: values.date,
        notes: values.note,
      };
      yield values.done === '0'
        ? { ...location, code: 'plannedRow' }
        : createSourceRow(kind, location, { ...commonFields, ...fields }, remarks);
    }
  }
  for (const { location, values } of tables.listLiveRows('scale_data')) {
    const names = hives.findNames(tables.findValues('scales', values.scale_id).hive_id);
    yield createSourceRow('readings', location, { ...names, date: values.datetime, weight: values.weight });
  }
  for (const table of ['feeds', 'todos'])
    for (const { location } of tables.listLiveRows(table)) yield { ...location, code: 'unsupportedRecord' };
}

export function isBtreeArchive(entryNames: string[]): boolean {
  return ['apiaries.csv', 'hives.csv', 'movedates.csv'].every((name) => entryNames.includes(name));
}

/** @param sheets one per CSV file of the archive, named after it */
export function mapBtreeExport(sheets: Sheet[]): VendorExport {
  return { source: 'btree', items: iterateItems(new BtreeTables(sheets)) };
}
