import type { Apiary, Share } from '../../../domain/records/registry';
import type { ShareTarget } from '../../../domain/sharing/invitation';
import { sortByName } from '../../../domain/strings';
import type { Reader } from '../../data/reader';

export interface Membership {
  target: ShareTarget;
  targetName: string;
  isOwner: boolean;
  /** Every share that reaches the target, or a hive in it. A member's device holds only that member's own. */
  shares: Share[];
}

export interface ShareFormData {
  target: ShareTarget;
  targetName: string;
  ownApiaries: Apiary[];
  /** One share of each person whom the user already shares something with. */
  knownMembers: Share[];
}

function sortByUserName(shares: Share[]): Share[] {
  return sortByName(shares.map((share) => ({ share, name: `${share.userName} ${share.targetName}` }))).map(
    ({ share }) => share,
  );
}

export async function loadMembership(reader: Reader, target: ShareTarget): Promise<Membership | null> {
  const record = await reader.findRecord(target.table, target.id);
  if (!record) return null;
  const [hives, shares] = await Promise.all([
    reader.listRecords('hives', target.table === 'hives' ? { id: target.id } : { apiaryId: target.id }),
    reader.listRecords('shares', { ownerId: record.ownerId }),
  ]);
  const relatedIds = new Set<string | null>([target.id, ...hives.flatMap((hive) => [hive.id, hive.apiaryId])]);
  const isOwner = record.ownerId === reader.userId;
  const relatedShares = shares.filter(
    (share) => relatedIds.has(share.hiveId ?? share.apiaryId) && (isOwner || share.status === 'accepted'),
  );
  return { target, targetName: record.name, isOwner, shares: sortByUserName(relatedShares) };
}

/** Resolves to null unless the user owns the target, so that no address opens the form for a member. */
export async function loadShareForm(reader: Reader, target: ShareTarget): Promise<ShareFormData | null> {
  const ownerId = reader.userId;
  const [record, apiaries, shares] = await Promise.all([
    reader.findRecord(target.table, target.id),
    reader.listRecords('apiaries', { ownerId }),
    reader.listRecords('shares', { ownerId }),
  ]);
  if (record?.ownerId !== ownerId) return null;
  const sharesByUser = new Map(shares.map((share) => [share.userId, share]));
  return {
    target,
    targetName: record.name,
    ownApiaries: sortByName(apiaries),
    knownMembers: sortByUserName([...sharesByUser.values()]),
  };
}

/** Lists everything that the user shares with `memberId`. */
export function listMemberShares(reader: Reader, memberId: string): Promise<Share[]> {
  return reader.listRecords('shares', { ownerId: reader.userId, userId: memberId });
}
