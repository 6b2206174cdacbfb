import type { Hive, Share } from '../records/registry';

export type MemberRole = Share['role'];
export type ShareGrant = Pick<Share, 'hiveId' | 'apiaryId' | 'userId' | 'role' | 'status'>;

/** What accepted shares give one user on records that other users own. */
export interface Grants {
  userId: string;
  /** Hives shared directly or through their apiary, with the stronger of the two roles. */
  hiveRoles: Map<string, MemberRole>;
  apiaryRoles: Map<string, MemberRole>;
  /** Apiaries whose name and pin are visible: those shared, and those where a shared hive stands. */
  visibleApiaryIds: Set<string>;
  /** Hives that stand in an apiary shared as editor. */
  movableHiveIds: Set<string>;
}

function grantRole(roles: Map<string, MemberRole>, id: string | null, role: MemberRole | undefined): void {
  if (id && role && roles.get(id) !== 'editor') roles.set(id, role);
}

export function resolveGrants(
  userId: string,
  shares: readonly ShareGrant[],
  hives: readonly Pick<Hive, 'id' | 'apiaryId' | 'deleted'>[],
): Grants {
  const hiveRoles = new Map<string, MemberRole>();
  const apiaryRoles = new Map<string, MemberRole>();
  for (const share of shares) {
    if (share.userId !== userId || share.status !== 'accepted') continue;
    grantRole(hiveRoles, share.hiveId, share.role);
    grantRole(apiaryRoles, share.apiaryId, share.role);
  }

  const visibleApiaryIds = new Set(apiaryRoles.keys());
  const movableHiveIds = new Set<string>();
  for (const hive of hives) {
    const apiaryRole = apiaryRoles.get(hive.apiaryId);
    grantRole(hiveRoles, hive.id, apiaryRole);
    if (apiaryRole === 'editor') movableHiveIds.add(hive.id);
    if (hiveRoles.has(hive.id) && !hive.deleted) visibleApiaryIds.add(hive.apiaryId);
  }
  return { userId, hiveRoles, apiaryRoles, visibleApiaryIds, movableHiveIds };
}
