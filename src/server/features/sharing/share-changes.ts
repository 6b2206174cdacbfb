import type { MemberRole } from '../../../domain/access/grants';
import type { RecordFields } from '../../../domain/records/registry';
import type { ServerContext } from '../../context';
import { HttpError } from '../../http/http-error';
import { runWrite } from '../sync/run-write';
import { saveShare } from './save-share';

export interface ShareChange {
  allowedParties: ('owner' | 'member')[];
  fields: Partial<RecordFields<'shares'>>;
}

const ENDED_FIELDS = { status: 'revoked', deleted: true } as const;

export const ACCEPT_SHARE: ShareChange = { allowedParties: ['member'], fields: { status: 'accepted' } };
export const DECLINE_SHARE: ShareChange = { allowedParties: ['member'], fields: ENDED_FIELDS };
/** The owner revokes, or the member leaves. */
export const END_SHARE: ShareChange = { allowedParties: ['owner', 'member'], fields: ENDED_FIELDS };

export function createRoleChange(role: MemberRole): ShareChange {
  return { allowedParties: ['owner'], fields: { role } };
}

/**
 * Applies a change on behalf of `userId`. Repeating one succeeds, so that a lost response can be retried.
 * @throws HttpError 404 unless `userId` is a party to the share, 403 when the change is the other party's to make
 */
export function changeShare(
  context: ServerContext,
  userId: string,
  shareId: string,
  { allowedParties, fields }: ShareChange,
): Promise<void> {
  return runWrite(context, [userId], async (transaction) => {
    // Every write to a share locks both of its parties, so the caller's lock keeps this read current.
    const share = await transaction.findRecord('shares', shareId);
    const isParty = share !== undefined && [share.ownerId, share.userId].includes(userId);
    if (!isParty || (share.deleted && !fields.deleted)) {
      throw new HttpError(404, 'shareEnded', `This user has no current share with id ${shareId}.`);
    }
    const party = share.ownerId === userId ? 'owner' : 'member';
    if (!allowedParties.includes(party)) {
      throw new HttpError(403, 'forbidden', `The ${party} of share ${shareId} may not make this change.`);
    }
    if (share.status !== 'revoked') await saveShare(transaction, shareId, fields);
  });
}
