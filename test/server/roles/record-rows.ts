import { createId } from '../../../src/server/create-id';
import { LOT } from './role-fixture';

const NOBODY = [];
const OWNER = ['owner'];
const APIARY_EDITORS = ['owner', 'apiaryEditor'];
const APIARY_MEMBERS = ['owner', 'apiaryEditor', 'apiaryViewer'];
const EDITORS = ['owner', 'apiaryEditor', 'editor'];
const MEMBERS = ['owner', 'apiaryEditor', 'editor', 'apiaryViewer', 'viewer'];

const HARVEST = { date: '2024-07-01', honeyType: 'chestnut', weightKg: 12 };
const ALERT = { sensorId: createId(), kind: 'weightDrop', value: 3, at: 1 };
const TASK = { title: 'Feed', dueAt: 1 };

/**
 * The roles that may read, create, edit and delete each kind of record in the owner's account. Every synced table
 * needs a row. `buildFields` receives the result of `createRoleFixture`, and `change` is any valid edit.
 */
export const RECORD_ROWS = [
  {
    table: 'profiles',
    getId: ({ owner }) => owner.id,
    buildFields: () => ({ weightUnit: 'kg' }),
    change: { weightUnit: 'lb' },
    expected: { read: OWNER, create: OWNER, edit: OWNER, delete: OWNER },
  },
  {
    table: 'apiaries',
    variant: 'shared',
    getId: ({ apiaryId }) => apiaryId,
    buildFields: () => ({ name: 'Orchard' }),
    change: { name: 'Meadow' },
    // An apiary that holds a hive cannot be deleted.
    expected: { read: MEMBERS, create: OWNER, edit: OWNER, delete: NOBODY },
  },
  {
    table: 'apiaries',
    variant: 'not shared',
    buildFields: () => ({ name: 'Forest' }),
    change: { name: 'Meadow' },
    expected: { read: OWNER, create: OWNER, edit: OWNER, delete: OWNER },
  },
  {
    table: 'hives',
    variant: 'shared',
    getId: ({ hiveId }) => hiveId,
    buildFields: ({ apiaryId }) => ({ apiaryId, name: 'H1', origin: 'Swarm' }),
    change: { origin: 'Split' },
    expected: { read: MEMBERS, create: EDITORS, edit: EDITORS, delete: OWNER },
  },
  {
    table: 'hives',
    variant: 'added to a shared apiary',
    buildFields: ({ apiaryId }) => ({ apiaryId, name: createId() }),
    change: { origin: 'Split' },
    expected: { read: APIARY_MEMBERS, create: APIARY_EDITORS, edit: APIARY_EDITORS, delete: OWNER },
  },
  {
    table: 'moves',
    buildFields: ({ hiveId, apiaryId, secondApiaryId }) => ({
      hiveId,
      fromApiaryId: secondApiaryId,
      toApiaryId: apiaryId,
      at: 1,
    }),
    change: { at: 2 },
    expected: { read: MEMBERS, create: APIARY_EDITORS, edit: APIARY_EDITORS, delete: APIARY_EDITORS },
  },
  {
    table: 'visits',
    buildFields: ({ hiveId }) => ({ hiveId, at: 1 }),
    change: { notes: 'Calm' },
    expected: { read: MEMBERS, create: EDITORS, edit: EDITORS, delete: EDITORS },
  },
  {
    table: 'photos',
    buildFields: ({ hiveId, visitId }) => ({ hiveId, visitId }),
    change: { width: 640 },
    expected: { read: MEMBERS, create: EDITORS, edit: EDITORS, delete: EDITORS },
  },
  {
    table: 'honey_flows',
    buildFields: () => ({ name: 'Lime', start: '2024-06-01', end: '2024-06-20' }),
    change: { name: 'Linden' },
    expected: { read: OWNER, create: OWNER, edit: OWNER, delete: OWNER },
  },
  {
    table: 'harvests',
    variant: 'of a hive',
    buildFields: ({ hiveId }) => ({ ...HARVEST, scope: 'hive', hiveIds: [hiveId] }),
    change: { weightKg: 13 },
    expected: { read: MEMBERS, create: EDITORS, edit: EDITORS, delete: EDITORS },
  },
  {
    table: 'harvests',
    variant: 'of an apiary',
    buildFields: ({ hiveId, apiaryId }) => ({ ...HARVEST, scope: 'apiary', apiaryId, hiveIds: [hiveId] }),
    change: { weightKg: 13 },
    expected: { read: MEMBERS, create: APIARY_EDITORS, edit: APIARY_EDITORS, delete: APIARY_EDITORS },
  },
  {
    table: 'tasks',
    variant: 'of a hive',
    buildFields: ({ hiveId }) => ({ ...TASK, hiveId }),
    change: { title: 'Treat' },
    expected: { read: MEMBERS, create: EDITORS, edit: EDITORS, delete: EDITORS },
  },
  {
    table: 'tasks',
    variant: 'of an apiary',
    buildFields: ({ apiaryId }) => ({ ...TASK, apiaryId }),
    change: { title: 'Treat' },
    expected: { read: APIARY_MEMBERS, create: APIARY_EDITORS, edit: APIARY_EDITORS, delete: APIARY_EDITORS },
  },
  {
    table: 'tasks',
    variant: 'of the account',
    buildFields: () => TASK,
    change: { title: 'Treat' },
    expected: { read: OWNER, create: OWNER, edit: OWNER, delete: OWNER },
  },
  {
    table: 'treatment_purchases',
    buildFields: () => ({ product: 'Apivar', purchasedOn: '2024-07-01' }),
    change: { batch: 'A12' },
    expected: { read: OWNER, create: OWNER, edit: OWNER, delete: OWNER },
  },
  ...Object.entries({
    treatments: { product: 'Apivar', startOn: '2024-08-15' },
    varroa_counts: { date: '2024-08-01', method: 'wash', miteCount: 9, beeCount: 300 },
    feedings: { date: '2024-09-01', kind: 'fondant', amount: 2, unit: 'kg' },
    colony_events: { date: '2024-05-01', kind: 'requeening' },
  }).map(([table, fields]) => ({
    table,
    buildFields: ({ hiveId }) => ({ ...fields, hiveId }),
    change: { notes: 'Calm' },
    expected: { read: MEMBERS, create: EDITORS, edit: EDITORS, delete: EDITORS },
  })),
  {
    table: 'lots',
    buildFields: () => LOT,
    change: { notes: 'Creamed' },
    expected: { read: OWNER, create: OWNER, edit: OWNER, delete: OWNER },
  },
  {
    table: 'jar_runs',
    buildFields: ({ lotId }) => ({ lotId, date: '2024-07-10', jarCount: 20, jarGrams: 500 }),
    change: { notes: 'Creamed' },
    expected: { read: OWNER, create: OWNER, edit: OWNER, delete: OWNER },
  },
  {
    table: 'deliveries',
    buildFields: ({ lotId }) => ({ lotId, date: '2024-07-12', destination: 'Bakery', bulkKg: 2 }),
    change: { notes: 'Creamed' },
    expected: { read: OWNER, create: OWNER, edit: OWNER, delete: OWNER },
  },
  {
    table: 'inventory_items',
    buildFields: ({ apiaryId }) => ({ apiaryId, name: 'Supers', quantity: 4 }),
    change: { name: 'Frames' },
    expected: { read: OWNER, create: OWNER, edit: OWNER, delete: OWNER },
  },
  {
    table: 'sensors',
    buildFields: ({ hiveId }) => ({ hiveId, serial: 'SCALE-1', pairedAt: 1 }),
    change: { serial: 'SCALE-2' },
    expected: { read: MEMBERS, create: NOBODY, edit: NOBODY, delete: NOBODY },
  },
  {
    table: 'alerts',
    buildFields: ({ hiveId }) => ({ ...ALERT, hiveId }),
    change: { value: 1 },
    expected: { read: MEMBERS, create: NOBODY, edit: NOBODY, delete: NOBODY },
  },
  {
    table: 'alerts',
    variant: 'acknowledgement',
    buildFields: ({ hiveId }) => ({ ...ALERT, hiveId }),
    change: { acknowledged: true },
    expected: { read: MEMBERS, create: NOBODY, edit: EDITORS, delete: NOBODY },
  },
  {
    table: 'shares',
    buildFields: ({ hiveId, users }) => ({ hiveId, userId: users.pending.id, role: 'viewer', status: 'pending' }),
    change: { role: 'editor' },
    expected: { read: ['owner', 'pending'], create: NOBODY, edit: NOBODY, delete: NOBODY },
  },
];
