import type { Hive, Share } from '../records/registry';

export interface TaskTarget {
  ownerId: string;
  hiveId: string | null;
  /** For a hive's task, the apiary where the hive stands now. */
  apiaryId: string | null;
}

/** Lists who can complete a task on `target`: its owner, then the editors among `shares`. */
export function listAssigneeIds(shares: readonly Share[], { ownerId, hiveId, apiaryId }: TaskTarget): string[] {
  const editorIds = shares
    .filter((share) => share.status === 'accepted' && share.role === 'editor')
    .filter((share) => (share.hiveId ? share.hiveId === hiveId : share.apiaryId === apiaryId))
    .map((share) => share.userId);
  return [...new Set([ownerId, ...editorIds])];
}

/** Lists who can complete a task on every one of `hives`. */
export function listCommonAssigneeIds(shares: readonly Share[], hives: readonly Hive[]): string[] {
  const [firstIds = [], ...otherIdLists] = hives.map(({ id, apiaryId, ownerId }) =>
    listAssigneeIds(shares, { ownerId: String(ownerId), hiveId: id, apiaryId }),
  );
  return firstIds.filter((userId) => otherIdLists.every((ids) => ids.includes(userId)));
}

/** Returns the name, or else the e-mail address, of both users of each share, by user id. */
export function indexUserNames(shares: readonly Share[]): Map<string | null, string> {
  return new Map(
    shares.flatMap((share) => [
      [share.ownerId, share.ownerName || share.ownerEmail] as const,
      [share.userId, share.userName || share.userEmail] as const,
    ]),
  );
}
