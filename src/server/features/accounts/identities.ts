import type { User } from '../../../domain/account';
import type { IdentityProviderName } from '../../../domain/identity';
import type { Database } from '../../db/connection';
import { decodeUser } from './users';

/** A user of a provider, whose credential has been verified. */
export interface Identity {
  provider: IdentityProviderName;
  subject: string;
  displayName?: string;
  refreshToken?: string;
}

export async function findLinkedUser(db: Database, { provider, subject }: Identity): Promise<User | undefined> {
  const row = await db
    .selectFrom('identities')
    .innerJoin('users', 'users.id', 'identities.user_id')
    .selectAll('users')
    .where('provider', '=', provider)
    .where('subject', '=', subject)
    .executeTakeFirst();
  return row && decodeUser(row);
}

/** An identity that is already linked keeps its user, and takes the newer refresh token. */
export async function linkIdentity(db: Database, identity: Identity, userId: string): Promise<void> {
  const { provider, subject, refreshToken = null } = identity;
  await db
    .insertInto('identities')
    .values({ provider, subject, user_id: userId, refresh_token: refreshToken })
    .onConflict((conflict) => conflict.columns(['provider', 'subject']).doUpdateSet({ refresh_token: refreshToken }))
    .execute();
}
