import { indexById } from '../../../domain/collections';
import type { HiveMove } from '../../../domain/hives/hive-location';
import { type MovePlan, planMoves } from '../../../domain/hives/move-plan';
import type { Apiary, Hive } from '../../../domain/records/registry';
import { sortByName } from '../../../domain/strings';
import type { AnyEdit } from '../../../domain/sync/merge';
import { type Access, loadAccess } from '../../data/access';
import { loadHiveHistory } from '../../data/hive-history';
import type { Reader } from '../../data/reader';

type MovedHive = Pick<Hive, 'id' | 'ownerId' | 'apiaryId'>;

export function canMoveHive(hive: MovedHive, access: Access, toApiaryId = hive.apiaryId): boolean {
  return access.canCreate('moves', { hiveId: hive.id, ownerId: hive.ownerId, fromApiaryId: hive.apiaryId, toApiaryId });
}

/** Lists the apiaries between which the user may move the hive, its present one included. */
export async function listDestinations(reader: Reader, hiveId: string): Promise<Apiary[]> {
  const [hive, access] = await Promise.all([reader.findRecord('hives', hiveId), loadAccess(reader)]);
  if (!hive) return [];
  const apiaries = await reader.listRecords('apiaries', { ownerId: hive.ownerId });
  return sortByName(apiaries.filter((apiary) => canMoveHive(hive, access, apiary.id)));
}

/** Resolves to the edits of one transaction that saves `changedMoves`, planned on the records as they are now. */
export async function loadMoveEdits(
  reader: Reader,
  changedMoves: readonly HiveMove[],
  typedNames: Record<string, string> = {},
): Promise<AnyEdit[]> {
  const [history, access, apiaries] = await Promise.all([
    loadHiveHistory(reader),
    loadAccess(reader),
    reader.listWithDeleted('apiaries'),
  ]);
  const { edits, arrivals } = planMoves(history, changedMoves, typedNames);
  const storedMoves = changedMoves.flatMap((move) => history.listMoves(move.hiveId));
  const movesById = indexById([...storedMoves, ...changedMoves]);

  // An editor may not write an apiary that is not shared with them. Such a move keeps its origin.
  function restrictEdit(edit: MovePlan['edits'][number]): AnyEdit {
    const move = movesById.get(edit.id);
    if (edit.table !== 'moves' || !move) return edit;
    const ownerId = history.hivesById.get(move.hiveId)?.ownerId;
    const isAllowed = [move, { ...move, ...edit.fields }].every((fields) =>
      access.canCreate('moves', { ...fields, ownerId }),
    );
    return isAllowed ? edit : { ...edit, fields: { ...edit.fields, fromApiaryId: move.fromApiaryId } };
  }

  // A hive that returns to a deleted apiary brings it back, as on the server.
  const arrivalApiaryIds = new Set(arrivals.map((arrival) => arrival.apiaryId));
  const restorations = apiaries
    .filter((apiary) => apiary.deleted && arrivalApiaryIds.has(apiary.id) && access.canEdit('apiaries', apiary))
    .map(({ id }): AnyEdit => ({ table: 'apiaries', id, fields: { deleted: false } }));
  return [...edits.map(restrictEdit), ...restorations];
}
