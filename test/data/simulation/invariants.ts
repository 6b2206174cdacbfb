import assert from 'node:assert/strict';
import { listRejectedEntries } from '../../../src/app/data/rejected-changes';

const FIELDS_BY_TABLE = {
  apiaries: ['name', 'notes', 'deleted', 'ownerId'],
  hives: ['name', 'origin', 'apiaryId', 'deleted', 'ownerId', 'authorId'],
  moves: ['hiveId', 'toApiaryId', 'at', 'deleted', 'ownerId', 'authorId'],
  visits: ['hiveId', 'notes', 'at', 'deleted', 'ownerId', 'authorId'],
};
const TABLES = Object.keys(FIELDS_BY_TABLE);

export async function loadServerRecords({ context }) {
  const { rows } = await context.pool.query('select type, body from records where type = any($1::text[])', [TABLES]);
  return new Map(rows.map(({ type, body }) => [body.id, { ...body, table: type }]));
}

export async function loadDeviceRecords({ store }) {
  const records = new Map();
  for (const table of TABLES) {
    for (const row of await store.database.findRows(table)) records.set(row.id, { ...row, table });
  }
  return records;
}

function pickComparedFields(records) {
  const pickFields = (record) => Object.fromEntries(FIELDS_BY_TABLE[record.table].map((name) => [name, record[name]]));
  return Object.fromEntries(records.map((record) => [`${record.table}.${record.id}`, pickFields(record)]));
}

/** A device with nothing left to sync holds exactly what its user may see, with the server's values. */
export async function checkConvergence(device, records, access) {
  const { userId } = device.store;
  const expected = [...records.values()]
    .filter((record) => access.canSeeRecord(userId, record, records))
    .map((record) => (record.table === 'apiaries' && record.ownerId !== userId ? { ...record, notes: null } : record));
  assert.deepEqual(pickComparedFields([...(await loadDeviceRecords(device)).values()]), pickComparedFields(expected));

  const shares = await device.store.database.findRows('shares', { status: 'accepted' });
  assert.deepEqual(new Set(shares.map((share) => share.id)), new Set(access.listShareIds(userId)));
}

export function checkHiveLocations(records) {
  const allRecords = [...records.values()];
  for (const hive of allRecords.filter((record) => record.table === 'hives')) {
    const [lastMove] = allRecords
      .filter((move) => move.table === 'moves' && move.hiveId === hive.id && !move.deleted)
      .sort((left, right) => right.at - left.at);
    if (lastMove) assert.equal(hive.apiaryId, lastMove.toApiaryId, `Hive ${hive.id} ignores its last move.`);
    assert(hive.deleted || !records.get(hive.apiaryId).deleted, `Hive ${hive.id} stands in a deleted apiary.`);
  }
}

/** Whether `row` has the value of `edit`, or that of a permitted edit whose stamp may be at least as great. */
function hasWinningValue(row, edit, edits) {
  const isSameField = (other) => other.id === edit.id && other.field === edit.field;
  const canWinMerge = (other) => other === edit || other.maxStamp >= edit.minStamp;
  return (
    row?.id === edit.id &&
    edits.some((other) => isSameField(other) && other.value === row[edit.field] && canWinMerge(other))
  );
}

const describeEdit = ({ device, ...edit }) => JSON.stringify({ ...edit, device: device.label });

/** Every edit is on the server, lost to one that may beat it, or is under "Not saved" on its device. */
export async function checkEdits(device, edits, records) {
  const { userId } = device.store;
  const rejectedRows = (await device.store.runQuery(listRejectedEntries)).map((entry) => entry.row);
  assert.deepEqual(
    rejectedRows.filter((row) => row.ownerId === userId),
    [],
  );

  const permittedEdits = edits.filter((edit) => edit.wasPermitted);
  for (const edit of edits.filter((candidate) => candidate.device === device)) {
    const record = records.get(edit.id);
    if (record && edit.isCreation) assert.equal(record.authorId, userId, `Wrong author: ${describeEdit(edit)}`);
    if (!edit.wasPermitted && edit.field !== 'deleted') {
      assert.notEqual(record?.[edit.field], edit.value, `Forbidden edit was stored: ${describeEdit(edit)}`);
    }
    // The server undoes the deletion of an apiary that holds a hive.
    const isUndeleted = edit.table === 'apiaries' && edit.field === 'deleted' && record?.deleted === false;
    const isRetained =
      hasWinningValue(record, edit, permittedEdits) || rejectedRows.some((row) => hasWinningValue(row, edit, edits));
    assert(isRetained || isUndeleted || edit.isUnrecoverable, `Lost edit: ${describeEdit(edit)}`);
  }
}
