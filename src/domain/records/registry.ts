import { mapValues } from '../collections';
import { BASE_FIELDS } from './common-fields';
import type { Field, FieldValues, RecordDeclaration } from './declaration';
import { alerts } from './tables/alerts';
import { apiaries } from './tables/apiaries';
import { colonyEvents } from './tables/colony-events';
import { deliveries } from './tables/deliveries';
import { feedings } from './tables/feedings';
import { harvests } from './tables/harvests';
import { hives } from './tables/hives';
import { honeyFlows } from './tables/honey-flows';
import { inventoryItems } from './tables/inventory-items';
import { jarRuns } from './tables/jar-runs';
import { lots } from './tables/lots';
import { moves } from './tables/moves';
import { photos } from './tables/photos';
import { profiles } from './tables/profiles';
import { sensors } from './tables/sensors';
import { shares } from './tables/shares';
import { tasks } from './tables/tasks';
import { treatmentPurchases } from './tables/treatment-purchases';
import { treatments } from './tables/treatments';
import { varroaCounts } from './tables/varroa-counts';
import { visits } from './tables/visits';

/** Every synced table. Parents come before their children, because pushes follow this order. */
const DECLARATIONS = {
  profiles,
  apiaries,
  hives,
  moves,
  visits,
  photos,
  honey_flows: honeyFlows,
  harvests,
  lots,
  jar_runs: jarRuns,
  deliveries,
  treatment_purchases: treatmentPurchases,
  treatments,
  varroa_counts: varroaCounts,
  feedings,
  colony_events: colonyEvents,
  tasks,
  inventory_items: inventoryItems,
  sensors,
  alerts,
  shares,
};

export type TableName = keyof typeof DECLARATIONS;

/** The fields that the table itself declares: what a form edits. */
export type RecordValues<Table extends TableName> = FieldValues<(typeof DECLARATIONS)[Table]['fields']>;
export type RecordFields<Table extends TableName> = RecordValues<Table> & FieldValues<typeof BASE_FIELDS>;
export type RecordOf<Table extends TableName> = RecordFields<Table> & { id: string; updatedAt: number };

export interface RecordKey {
  table: TableName;
  id: string;
}

export type Apiary = RecordOf<'apiaries'>;
export type ColonyEvent = RecordOf<'colony_events'>;
export type Delivery = RecordOf<'deliveries'>;
export type Feeding = RecordOf<'feedings'>;
export type Hive = RecordOf<'hives'>;
export type JarRun = RecordOf<'jar_runs'>;
export type Lot = RecordOf<'lots'>;
export type Move = RecordOf<'moves'>;
export type Photo = RecordOf<'photos'>;
export type Share = RecordOf<'shares'>;
export type Task = RecordOf<'tasks'>;
export type Treatment = RecordOf<'treatments'>;
export type TreatmentPurchase = RecordOf<'treatment_purchases'>;
export type VarroaCount = RecordOf<'varroa_counts'>;
export type Visit = RecordOf<'visits'>;

export const TABLE_NAMES = Object.keys(DECLARATIONS) as TableName[];

export function isTableName(name: string): name is TableName {
  return (TABLE_NAMES as string[]).includes(name);
}

export function getDeclaration(table: TableName): RecordDeclaration {
  return DECLARATIONS[table] as RecordDeclaration;
}

const FIELD_LISTS = Object.fromEntries(
  TABLE_NAMES.map((table) => [table, Object.entries<Field>({ ...getDeclaration(table).fields, ...BASE_FIELDS })]),
) as Record<TableName, [name: string, field: Field][]>;

/** Lists the table's own fields followed by the base fields. */
export function listFields(table: TableName): readonly [name: string, field: Field][] {
  return FIELD_LISTS[table];
}

const FIELD_MAPS = mapValues(FIELD_LISTS, (fields) => new Map(fields));

export function findField(table: TableName, name: string): Field | undefined {
  return FIELD_MAPS[table].get(name);
}

interface ParentField {
  name: string;
  kind: Field['kind'];
  parent: TableName;
}

const PARENT_FIELD_LISTS = mapValues(FIELD_LISTS, (fields) =>
  fields.flatMap(([name, field]) =>
    'parent' in field ? { name, kind: field.kind, parent: field.parent as TableName } : [],
  ),
);

/** Lists the fields that are declared with `parent`. */
export function listParentFields(table: TableName): readonly ParentField[] {
  return PARENT_FIELD_LISTS[table];
}

export function formatRecordKey({ table, id }: { table: string; id: string }): string {
  return `${table}.${id}`;
}
