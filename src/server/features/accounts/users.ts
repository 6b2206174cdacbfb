import type { User } from '../../../domain/account';
import type { Language } from '../../../domain/language';
import { MAX_NAME_LENGTH } from '../../../domain/limits';
import { createId } from '../../create-id';
import type { Database } from '../../db/connection';
import type { WriteTransaction } from '../sync/write-transaction';

export async function findOrCreateUser(db: Database, email: string, locale: Language): Promise<User> {
  const displayName = email.slice(0, Math.min(email.indexOf('@'), MAX_NAME_LENGTH));
  const row = await db
    .insertInto('users')
    .values({ id: createId(), email, display_name: displayName, locale })
    // DO NOTHING would return no row for an existing user.
    .onConflict((conflict) => conflict.column('email').doUpdateSet({ email }))
    .returningAll()
    .executeTakeFirstOrThrow();
  return { id: row.id, email, displayName: row.display_name, locale: row.locale, createdAt: row.created_at.getTime() };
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
