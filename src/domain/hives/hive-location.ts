import type { Move } from '../records/registry';

export type HiveMove = Pick<Move, 'id' | 'hiveId' | 'fromApiaryId' | 'toApiaryId' | 'at' | 'createdAt' | 'deleted'>;

/** Orders moves by `at`, then by creation, then by id, so that every device picks the same last move. */
function compareMoves(left: HiveMove, right: HiveMove): number {
  return left.at - right.at || (left.createdAt ?? 0) - (right.createdAt ?? 0) || (left.id < right.id ? -1 : 1);
}

/** Lists the moves that are not deleted, oldest first. */
export function sortActiveMoves<Item extends HiveMove>(moves: readonly Item[]): Item[] {
  return moves.filter((move) => !move.deleted).sort(compareMoves);
}

/**
 * Returns the apiary that one hive's `moves` (deleted ones included) put it in, or null without any move.
 * When every move is deleted, the hive returns to the apiary that it left in the first move recorded.
 */
export function deriveApiaryId(moves: readonly HiveMove[]): string | null {
  const lastMove = sortActiveMoves(moves).pop();
  const [firstRecorded] = [...moves].sort(
    (left, right) => (left.createdAt ?? 0) - (right.createdAt ?? 0) || compareMoves(left, right),
  );
  return lastMove?.toApiaryId ?? firstRecorded?.fromApiaryId ?? null;
}
