import { beforeEach, expect, it } from 'vitest';
import { loadMoveEdits } from '../../src/app/features/moves/move-edits';
import { sortActiveMoves } from '../../src/domain/hives/hive-location';
import { shareWith } from '../support/sharing';
import { TestDevice } from '../support/test-device';
import { startTestServer } from '../support/test-server';

const [MAY, JUNE] = ['2025-05-01', '2025-06-01'].map(Date.parse);

const server = await startTestServer();
let owner;
let device;
let hiveId;
let orchardId;
let heathId;
let woodsId;

beforeEach(async () => {
  owner = await server.signIn();
  ({ hiveId, apiaryId: orchardId } = await owner.createApiary());
  heathId = await owner.saveRecord('apiaries', { name: 'Heath' });
  woodsId = await owner.saveRecord('apiaries', { name: 'Woods' });
  device = await TestDevice.signIn(server, owner.email);
  await device.syncAll();
});

/** Resolves to the edits that undo it. */
async function saveMoves(moves, typedNames?) {
  return device.store.saveEdits(await device.store.runQuery(loadMoveEdits, moves, typedNames));
}

function buildMove(toApiaryId, at, fields = {}) {
  return { id: device.store.createId(), hiveId, fromApiaryId: orchardId, toApiaryId, at, deleted: false, ...fields };
}

const listMoves = async () => sortActiveMoves(await device.listRecords('moves'));

async function editMove(index, fields) {
  await saveMoves([{ ...(await listMoves())[index], ...fields }]);
}

/** Checks the hive offline, then that the server accepts every edit and agrees. */
async function expectHive(expectedFields) {
  expect(await device.listRecords('hives', { id: hiveId })).toMatchObject([expectedFields]);
  expect(await device.syncAll()).toBeNull();
  expect((await device.loadUnsentWork()).totalCount).toBe(0);
  expect((await owner.pullRows('hives')).find((hive) => hive.id === hiveId)).toMatchObject(expectedFields);
}

async function moveToHeathThenWoods() {
  await saveMoves([buildMove(woodsId, JUNE)]);
  await saveMoves([buildMove(heathId, MAY, { fromApiaryId: woodsId })]);
}

it('leaves a hive where it is after a back-dated move', async () => {
  await moveToHeathThenWoods();
  await expectHive({ apiaryId: woodsId });
});

it('starts each move where the one before it ended', async () => {
  await moveToHeathThenWoods();
  expect(await listMoves()).toMatchObject([
    { fromApiaryId: orchardId, toApiaryId: heathId },
    { fromApiaryId: heathId, toApiaryId: woodsId },
  ]);
});

it('relocates a hive when a corrected date reorders its moves', async () => {
  await moveToHeathThenWoods();
  await editMove(0, { at: JUNE + 1 });
  await expectHive({ apiaryId: heathId });
});

it('returns a hive to its previous apiary when its last move is deleted', async () => {
  await moveToHeathThenWoods();
  await editMove(1, { deleted: true });
  await expectHive({ apiaryId: heathId });
});

it.each([0, 1])('returns a hive to its first apiary when both moves are deleted, index %i first', async (index) => {
  await moveToHeathThenWoods();
  await editMove(index, { deleted: true });
  await editMove(0, { deleted: true });
  await expectHive({ apiaryId: orchardId });
});

it('restores the deleted apiary to which a hive returns', async () => {
  await saveMoves([buildMove(heathId, MAY)]);
  await device.saveRecord('apiaries', { deleted: true }, orchardId);
  await editMove(0, { deleted: true });
  expect(await device.listRecords('apiaries', { id: orchardId })).toHaveLength(1);
});

it('proposes a name that no other arriving hive has', async () => {
  await device.saveRecord('hives', { apiaryId: heathId, name: 'h1' });
  const otherHiveId = await device.saveRecord('hives', { apiaryId: orchardId, name: 'H1 (2)' });
  await saveMoves([buildMove(heathId, MAY), buildMove(heathId, MAY, { hiveId: otherHiveId })]);
  await expectHive({ apiaryId: heathId, name: 'H1 (3)' });
});

it('restores the apiary and the name when a synced move is undone', async () => {
  await device.saveRecord('hives', { apiaryId: heathId, name: 'H1' });
  const undoEdits = await saveMoves([buildMove(heathId, MAY)], { [hiveId]: 'H9' });
  await expectHive({ apiaryId: heathId, name: 'H9' });
  await device.store.saveEdits(undoEdits);
  await expectHive({ apiaryId: orchardId, name: 'H1' });
});

it("accepts an editor's move dated before the hive left an apiary that is not shared", async () => {
  await owner.saveRecord('moves', { hiveId, fromApiaryId: orchardId, toApiaryId: heathId, at: JUNE });
  const editor = await server.signIn();
  for (const apiaryId of [heathId, woodsId]) await shareWith(owner, editor, { apiaryId });
  device = await TestDevice.signIn(server, editor.email);
  await device.syncAll();
  await saveMoves([buildMove(woodsId, MAY, { fromApiaryId: heathId })]);
  await expectHive({ apiaryId: heathId });
  expect(await owner.pullRows('moves')).toHaveLength(2);
});
