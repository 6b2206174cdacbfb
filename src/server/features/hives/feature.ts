import { groupByKey } from '../../../domain/collections';
import { deriveApiaryId } from '../../../domain/hives/hive-location';
import { HiveNameSet } from '../../../domain/hives/hive-names';
import type { ServerFeature } from '../../context';
import type { WriteTransaction } from '../sync/write-transaction';

/** Two devices may move one hive while offline. Both moves are kept, and the later `at` decides. */
async function applyMoves(transaction: WriteTransaction): Promise<void> {
  const movedHiveIds = new Set(transaction.listWrites('moves').map(({ record }) => record.hiveId));
  const relocatedHiveIds = transaction
    .listWrites('hives')
    .filter(({ record, previous }) => previous && previous.apiaryId !== record.apiaryId)
    .map(({ record }) => record.id);

  await transaction.loadRows([...movedHiveIds].map((id) => ({ table: 'hives', id })));
  const moves = await transaction.findRecords('moves', 'hive_id', [...movedHiveIds, ...relocatedHiveIds]);
  for (const [hiveId, hiveMoves] of groupByKey(moves, (move) => move.hiveId)) {
    const apiaryId = deriveApiaryId(movedHiveIds.has(hiveId) ? hiveMoves : hiveMoves.filter((move) => !move.deleted));
    if (apiaryId) await transaction.editRecord({ table: 'hives', id: hiveId, fields: { apiaryId } });
  }
}

/** An apiary that holds a hive cannot stay deleted, whichever of the two changes arrives first. */
async function restoreOccupiedApiaries(transaction: WriteTransaction): Promise<void> {
  const apiaryIds = new Set([
    ...transaction.listWrites('apiaries').map(({ record }) => record.id),
    ...transaction.listWrites('hives').map(({ record }) => record.apiaryId),
  ]);
  const apiaries = await transaction.loadRows([...apiaryIds].map((id) => ({ table: 'apiaries', id })));
  const deletedApiaryIds = apiaries.flatMap((apiary) => (apiary?.deleted ? apiary.id : []));
  for (const hive of await transaction.findRecords('hives', 'apiary_id', deletedApiaryIds)) {
    if (!hive.deleted)
      await transaction.editRecord({ table: 'apiaries', id: hive.apiaryId, fields: { deleted: false } });
  }
}

/** A sync is never refused for a duplicate name: the hive that arrives later gets a suffix. */
async function renameDuplicateHives(transaction: WriteTransaction): Promise<void> {
  const arrivingHives = transaction
    .listWrites('hives')
    .filter(
      ({ record, previous }) =>
        previous?.deleted || previous?.name !== record.name || previous.apiaryId !== record.apiaryId,
    )
    .map(({ record }) => record)
    .filter((hive) => !hive.deleted);
  const arrivingIds = new Set(arrivingHives.map((hive) => hive.id));
  const arrivingByApiary = groupByKey(arrivingHives, (hive) => hive.apiaryId);
  const allHives = await transaction.findRecords('hives', 'apiary_id', [...arrivingByApiary.keys()]);
  const existingHives = allHives.filter((hive) => !hive.deleted && !arrivingIds.has(hive.id));
  const existingByApiary = groupByKey(existingHives, (hive) => hive.apiaryId);

  for (const [apiaryId, hives] of arrivingByApiary) {
    const names = new HiveNameSet(existingByApiary.get(apiaryId)?.map((hive) => hive.name) ?? []);
    for (const hive of hives) {
      const name = names.reserveName(hive.name);
      if (name !== hive.name) await transaction.editRecord({ table: 'hives', id: hive.id, fields: { name } });
    }
  }
}

export const hivesFeature: ServerFeature = {
  writeHooks: {
    async beforeCommit(transaction) {
      await applyMoves(transaction);
      await restoreOccupiedApiaries(transaction);
      await renameDuplicateHives(transaction);
    },
  },
};
