import type { IdentityProviderName } from '../../../domain/identity';
import type { Job, ServerFeature } from '../../context';
import type { Database } from '../../db/connection';
import { enqueueJob } from '../../job-queue';
import { insertTombstone } from '../accounts/deleted-accounts';
import { revokeShareAccess } from './collaborators';
import { deleteAccountJob } from './delete-account-job';

/** The queue's back-off levels off at six hours, so these attempts span about eight months. */
const JOB_OPTIONS = { maxAttempts: 1000 };

/** Separate from `deleteAccountJob`, so that a provider's outage does not delay the removal of data. */
const revokeProviderTokenJob: Job<{ provider: IdentityProviderName; refreshToken: string }> = {
  name: 'revokeProviderToken',
  async run({ services }, { provider, refreshToken }) {
    const tokenClient = services.identityProviders[provider]?.tokenClient;
    if (!tokenClient) throw new Error(`Cannot revoke a refresh token: provider "${provider}" is not configured.`);
    await tokenClient.revokeToken(refreshToken);
  },
};

/** Ends all access, frees the email and identities for a new account, and queues the removal of the data. */
async function closeAccount(transaction: Database, userId: string): Promise<void> {
  const user = await transaction
    .selectFrom('users')
    .select('email')
    .where('id', '=', userId)
    .forUpdate()
    .executeTakeFirst();
  if (!user) return;

  // The placeholder is unique, and is not a valid email, so nobody can sign in as it or invite it.
  await transaction
    .updateTable('users')
    .set({ email: `deleted:${userId}`, display_name: '' })
    .where('id', '=', userId)
    .execute();
  await transaction.deleteFrom('sessions').where('user_id', '=', userId).execute();
  await transaction.deleteFrom('sign_in_codes').where('email', '=', user.email).execute();
  await revokeShareAccess(transaction, userId);
  await insertTombstone(transaction, userId);

  const identities = await transaction
    .deleteFrom('identities')
    .where('user_id', '=', userId)
    .returning(['provider', 'refresh_token as refreshToken'])
    .execute();
  for (const { provider, refreshToken } of identities) {
    if (refreshToken) await enqueueJob(transaction, revokeProviderTokenJob, { provider, refreshToken }, JOB_OPTIONS);
  }
  await enqueueJob(transaction, deleteAccountJob, { userId }, JOB_OPTIONS);
}

export const accountDeletionFeature: ServerFeature = {
  jobs: [deleteAccountJob, revokeProviderTokenJob],
  registerRoutes({ userRouter }, { db }) {
    userRouter.delete('/account', async ({ caller }) => {
      await db.transaction().execute((transaction) => closeAccount(transaction, caller.userId));
      return { isDeleted: true };
    });
  },
};
