import assert from 'node:assert/strict';
import { MINUTE_MS } from '../../../src/domain/time';

const MAX_ACCEPTED_SKEW_MS = 5 * MINUTE_MS;
const EDITED_FIELDS = {
  apiaries: ['name', 'notes'],
  hives: ['name', 'origin'],
  visits: ['notes', 'at'],
  moves: ['at'],
};

/** Deleted and read-only records are drawn too, as on a screen that was opened before the change arrived. */
async function drawRow({ random }, device, table, filter = {}) {
  const rows = await device.store.database.findRows(table, filter);
  return random.drawItem(rows.sort((left, right) => (left.id < right.id ? -1 : 1)));
}

/** Every value is unique, so that it identifies its edit. Instants are in random order, which back-dates moves. */
function drawValues(simulation, fieldNames) {
  const drawValue = (name) => (name === 'at' ? simulation.random.drawInteger(1, 2 ** 32) : simulation.random.drawId());
  return Object.fromEntries(fieldNames.map((name) => [name, drawValue(name)]));
}

/** Saves `values` and adds them to the model. `references` are checked through convergence and access instead. */
async function saveValues(simulation, device, table, current, values, references = {}) {
  const { network } = simulation;
  const id = current?.id ?? simulation.random.drawId();
  await network.runAs(device, () => device.saveRecord(table, { ...values, ...references }, id));
  const [{ updatedAt: stamp, ownerId }] = await device.store.database.findRows(table, { id });
  simulation.logEvent(
    'edit',
    device.label,
    table,
    id,
    JSON.stringify({ ...values, ...references }),
    stamp - network.serverTime,
  );

  assert(!current || stamp > current.updatedAt, 'An edit must win over the version that its author saw.');
  assert(!device.isClockKnown || stamp >= network.serverTime, 'A synced device must correct its clock.');
  // A stamp too far ahead is lowered at its push, to no less than the server's time.
  const minStamp = stamp > network.serverTime + MAX_ACCEPTED_SKEW_MS ? network.serverTime : stamp;
  for (const [field, value] of Object.entries(values)) {
    simulation.edits.push({
      device,
      table,
      id,
      ownerId,
      field,
      value,
      minStamp,
      maxStamp: stamp,
      isCreation: !current,
    });
  }
  simulation.markPermittedEdits();
}

function createRecord(simulation, device, table, references?) {
  const values = { ...drawValues(simulation, EDITED_FIELDS[table]), deleted: false };
  return saveValues(simulation, device, table, undefined, values, references);
}

export function createApiary(simulation, device) {
  return createRecord(simulation, device, 'apiaries');
}

export async function createHive(simulation, device) {
  const apiary = await drawRow(simulation, device, 'apiaries');
  if (apiary) await createRecord(simulation, device, 'hives', { apiaryId: apiary.id });
}

export async function createVisit(simulation, device) {
  const hive = await drawRow(simulation, device, 'hives');
  if (hive) await createRecord(simulation, device, 'visits', { hiveId: hive.id });
}

export async function moveHive(simulation, device) {
  const hive = await drawRow(simulation, device, 'hives');
  const apiary =
    hive && (await drawRow(simulation, device, 'apiaries', { ownerId: hive.ownerId, id: { not: hive.apiaryId } }));
  if (!apiary) return;
  await createRecord(simulation, device, 'moves', {
    hiveId: hive.id,
    fromApiaryId: hive.apiaryId,
    toApiaryId: apiary.id,
  });
  await saveValues(simulation, device, 'hives', hive, {}, { apiaryId: apiary.id });
}

async function drawEditTarget(simulation, device) {
  const table = simulation.random.drawItem(['apiaries', 'hives', 'hives', 'visits', 'visits', 'moves']);
  // A member holds a redacted apiary, for which the app has no form.
  return {
    table,
    row: await drawRow(simulation, device, table, table === 'apiaries' ? { ownerId: device.store.userId } : {}),
  };
}

export async function editField(simulation, device) {
  const { table, row } = await drawEditTarget(simulation, device);
  if (row)
    await saveValues(
      simulation,
      device,
      table,
      row,
      drawValues(simulation, [simulation.random.drawItem(EDITED_FIELDS[table])]),
    );
}

export async function toggleDeletion(simulation, device) {
  const { table, row } = await drawEditTarget(simulation, device);
  if (row) await saveValues(simulation, device, table, row, { deleted: !row.deleted });
}
