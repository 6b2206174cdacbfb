import { formatRecordKey } from '../../../domain/records/registry';
import { getShareTarget, type Invitation, listInvitationTargets } from '../../../domain/sharing/invitation';
import { HOUR_MS } from '../../../domain/time';
import type { ServerContext } from '../../context';
import { createId } from '../../create-id';
import { consumeQuota } from '../../db/rate-counters';
import { HttpError } from '../../http/http-error';
import { INVITATION_PUSH } from '../../text/invitation-push';
import { enqueueNotification } from '../notifications/enqueue-notification';
import { runWrite } from '../sync/run-write';
import { getOwnedRecord } from '../sync/sharing-state';
import type { WriteTransaction } from '../sync/write-transaction';
import { saveShare } from './save-share';

async function getOwnedTargets({ client }: WriteTransaction, ownerId: string, invitation: Invitation) {
  const targets = [];
  for (const { table, id } of listInvitationTargets(invitation)) {
    const { name } = await getOwnedRecord(client, ownerId, table, id);
    targets.push({ table, id, name });
  }
  return targets;
}

async function getParticipants({ db, locks }: WriteTransaction, ownerId: string, email: string) {
  const users = db.selectFrom('users').select(['id', 'email', 'display_name as name']);
  const owner = await users.where('id', '=', ownerId).executeTakeFirstOrThrow();
  const invitee = await users.where('email', '=', email).executeTakeFirst();
  if (!invitee) throw new HttpError(404, 'noAccount', 'No account with that email');
  if (invitee.id === ownerId) throw new HttpError(400, 'ownEmail', "email is the caller's own address.");
  locks.requireLocks([invitee.id]);
  return { owner, invitee };
}

/**
 * Invites the account of `invitation.email` to every target, or to none. Resolves to one share id per target.
 * A target that is already shared with that account keeps its share and takes the new role, so a retry is harmless.
 */
export async function inviteUser(context: ServerContext, ownerId: string, invitation: Invitation): Promise<string[]> {
  // Failures count too, because each response reveals whether an email has an account.
  await consumeQuota(context, {
    name: 'invitations per account',
    subject: ownerId,
    max: context.settings.rateLimits.invitationsPerHourPerAccount,
    windowMs: HOUR_MS,
  });

  return runWrite(context, [ownerId], async (transaction) => {
    const targets = await getOwnedTargets(transaction, ownerId, invitation);
    const { owner, invitee } = await getParticipants(transaction, ownerId, invitation.email);
    const sharesByTarget = new Map(
      (await transaction.findRecords('shares', 'owner_id', [ownerId]))
        .filter((share) => share.userId === invitee.id && share.status !== 'revoked')
        .map((share) => [formatRecordKey(getShareTarget(share)), share]),
    );

    const shareIds: string[] = [];
    for (const target of targets) {
      const existingShare = sharesByTarget.get(formatRecordKey(target));
      const shareId = existingShare?.id ?? createId();
      await saveShare(transaction, shareId, {
        ...(target.table === 'hives' ? { hiveId: target.id } : { apiaryId: target.id }),
        targetName: target.name,
        ownerId,
        ownerName: owner.name,
        ownerEmail: owner.email,
        userId: invitee.id,
        userName: invitee.name,
        userEmail: invitee.email,
        role: invitation.role,
        status: existingShare?.status ?? 'pending',
      });
      shareIds.push(shareId);
    }

    const newTargetNames = targets
      .filter((target) => !sharesByTarget.has(formatRecordKey(target)))
      .map(({ name }) => name);
    if (newTargetNames.length > 0) {
      await enqueueNotification(transaction.db, {
        userId: invitee.id,
        category: 'invitation',
        isUrgent: false,
        collapseKey: `invitation-${shareIds[0]}`,
        path: '/',
        buildText: ({ language }) => INVITATION_PUSH[language](owner.name, newTargetNames, invitation.role),
      });
    }
    return shareIds;
  });
}
