import { groupByKey } from '../collections';
import { MAX_NAME_LENGTH } from '../limits';
import type { IssueCode } from '../records/declaration';
import type { Hive } from '../records/registry';
import type { Edit } from '../sync/merge';
import type { HiveHistory } from './hive-history';
import { deriveApiaryId, type HiveMove, sortActiveMoves } from './hive-location';
import { HiveNameSet } from './hive-names';

/** A hive whose present apiary changes. */
interface Arrival {
  hive: Hive;
  apiaryId: string;
}

/** An arriving hive whose name is already in use in its new apiary. */
export interface NameClash {
  hive: Hive;
  /** The name that the user typed, or the proposal. */
  name: string;
  issueCode: IssueCode | null;
}

export interface MovePlan {
  edits: (Edit<'moves'> | Edit<'hives'>)[];
  arrivals: Arrival[];
  clashes: NameClash[];
}

/**
 * Returns one hive's moves with `changedMove` applied, each starting where the one before it ended.
 * A deleted move starts from the hive's first apiary, to which `deriveApiaryId` returns the hive when no move is left.
 */
function linkMoves(storedMoves: readonly HiveMove[], changedMove: HiveMove): HiveMove[] {
  const firstApiaryId = (sortActiveMoves(storedMoves)[0] ?? changedMove).fromApiaryId;
  const moves = [...storedMoves.filter((move) => move.id !== changedMove.id), changedMove];
  const activeMoves = sortActiveMoves(moves);
  return [
    ...activeMoves.map((move, index) => ({
      ...move,
      fromApiaryId: activeMoves[index - 1]?.toApiaryId ?? firstApiaryId,
    })),
    ...moves.filter((move) => move.deleted).map((move) => ({ ...move, fromApiaryId: firstApiaryId })),
  ];
}

function findNameIssue(name: string, takenNames: HiveNameSet): IssueCode | null {
  if (name.trim() === '') return 'required';
  if (name.trim().length > MAX_NAME_LENGTH) return 'tooLong';
  return takenNames.hasName(name) ? 'nameTaken' : null;
}

function listNameClashes(arrivals: Arrival[], hives: readonly Hive[], typedNames: Record<string, string>): NameClash[] {
  const arrivingIds = new Set(arrivals.map(({ hive }) => hive.id));
  return [...groupByKey(arrivals, (arrival) => arrival.apiaryId)].flatMap(([apiaryId, apiaryArrivals]) => {
    const residents = hives.filter((hive) => hive.apiaryId === apiaryId && !hive.deleted && !arrivingIds.has(hive.id));
    const takenNames = new HiveNameSet(residents.map((hive) => hive.name));
    // Names without a clash are reserved first, so that no proposal takes one of them.
    const clashingHives: Hive[] = [];
    for (const { hive } of apiaryArrivals) {
      if (takenNames.hasName(hive.name)) clashingHives.push(hive);
      else takenNames.reserveName(hive.name);
    }
    return clashingHives.map((hive) => {
      const typedName = typedNames[hive.id];
      const issueCode = typedName === undefined ? null : findNameIssue(typedName, takenNames);
      const reservedName = takenNames.reserveName(typedName ?? hive.name);
      return { hive, name: typedName ?? reservedName, issueCode };
    });
  });
}

/**
 * Works out every edit that new, corrected or deleted moves imply, as the server would, so that it shows offline.
 * @param changedMoves at most one per hive
 * @param typedNames by hive id, the names that replace the proposals for clashing names
 */
export function planMoves(
  history: HiveHistory,
  changedMoves: readonly HiveMove[],
  typedNames: Record<string, string> = {},
): MovePlan {
  const edits: MovePlan['edits'] = [];
  const arrivals: Arrival[] = [];
  for (const changedMove of changedMoves) {
    const moves = linkMoves(history.listMoves(changedMove.hiveId), changedMove);
    for (const { id, hiveId, fromApiaryId, toApiaryId, at, deleted } of moves) {
      const fields = id === changedMove.id ? { hiveId, fromApiaryId, toApiaryId, at, deleted } : { fromApiaryId };
      edits.push({ table: 'moves', id, fields });
    }
    const hive = history.hivesById.get(changedMove.hiveId);
    const apiaryId = deriveApiaryId(moves);
    if (hive && apiaryId && apiaryId !== hive.apiaryId) arrivals.push({ hive, apiaryId });
  }

  const clashes = listNameClashes(arrivals, history.hives, typedNames);
  for (const { hive, apiaryId } of arrivals) edits.push({ table: 'hives', id: hive.id, fields: { apiaryId } });
  for (const { hive, name } of clashes) edits.push({ table: 'hives', id: hive.id, fields: { name } });
  return { edits, arrivals, clashes };
}
