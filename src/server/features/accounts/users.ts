import type { Selectable } from 'kysely';
import type { User } from '../../../domain/account';
import type { Language } from '../../../domain/language';
import { MAX_NAME_LENGTH } from '../../../domain/limits';
import { createId } from '../../create-id';
import type { Database } from '../../db/connection';
import type { Tables } from '../../db/tables';
import type { WriteTransaction } from '../sync/write-transaction';

export function decodeUser({ id, email, display_name, locale, created_at }: Selectable<Tables['users']>): User {
  return { id, email, displayName: display_name, locale, createdAt: created_at.getTime() };
}

/** `locale` and `fullName` apply to a new user only. */
export async function findOrCreateUser(
  db: Database,
  email: string,
  locale: Language,
  fullName?: string,
): Promise<User> {
  const displayName = (fullName || email.slice(0, email.indexOf('@'))).slice(0, MAX_NAME_LENGTH);
  const row = await db
    .insertInto('users')
    .values({ id: createId(), email, display_name: displayName, locale })
    // DO NOTHING would return no row for an existing user.
    .onConflict((conflict) => conflict.column('email').doUpdateSet({ email }))
    .returningAll()
    .executeTakeFirstOrThrow();
  return decodeUser(row);
}

/** Keeps the name and language that mails and pushes use equal to the synced profile. */
export async function copyProfilesToUsers(transaction: WriteTransaction): Promise<void> {
  for (const { record } of transaction.listWrites('profiles')) {
    if (!record.displayName && !record.locale) continue;
    await transaction.db
      .updateTable('users')
      .set({ display_name: record.displayName || undefined, locale: record.locale ?? undefined })
      .where('id', '=', record.id)
      .execute();
  }
}
