import type { MemberRole } from '../access/grants';
import type { Share } from '../records/registry';

export const MAX_APIARIES_PER_INVITATION = 1000;

export interface ShareTarget {
  table: 'hives' | 'apiaries';
  id: string;
}

/** The body of `POST /shares`. Exactly one of `hiveId`, `apiaryId` and `apiaryIds` is set. */
export interface Invitation {
  hiveId?: string;
  apiaryId?: string;
  apiaryIds?: string[];
  email: string;
  role: MemberRole;
}

export function getShareTarget({ hiveId, apiaryId }: Partial<Pick<Share, 'hiveId' | 'apiaryId'>>): ShareTarget {
  return hiveId ? { table: 'hives', id: hiveId } : { table: 'apiaries', id: apiaryId ?? '' };
}

export function listInvitationTargets(invitation: Invitation): ShareTarget[] {
  return invitation.apiaryIds?.map((apiaryId) => getShareTarget({ apiaryId })) ?? [getShareTarget(invitation)];
}
