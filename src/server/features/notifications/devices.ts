import type { Database } from '../../db/connection';
import type { PushDevice } from './push-service';

export function listRegisteredDevices(db: Database, userId: string): Promise<PushDevice[]> {
  return db
    .selectFrom('push_devices')
    .innerJoin('sessions', 'sessions.id', 'push_devices.session_id')
    .select(['session_id as sessionId', 'platform', 'token'])
    .where('user_id', '=', userId)
    .execute();
}

/** Serializes the writes of one session, and skips `write` when a concurrent sign-out has deleted the session. */
async function writeForSession(db: Database, sessionId: string, write: (transaction: Database) => Promise<unknown>) {
  await db.transaction().execute(async (transaction) => {
    const sessionQuery = transaction.selectFrom('sessions').select('id').where('id', '=', sessionId).forUpdate();
    if (await sessionQuery.executeTakeFirst()) await write(transaction);
  });
}

/** A session has one token, and a token belongs to the session that registered it last. */
export function registerDevice(db: Database, { sessionId, platform, token }: PushDevice): Promise<void> {
  const registration = { session_id: sessionId, registered_at: new Date() };
  return writeForSession(db, sessionId, async (transaction) => {
    await transaction.deleteFrom('push_devices').where('session_id', '=', sessionId).execute();
    await transaction
      .insertInto('push_devices')
      .values({ platform, token, ...registration })
      .onConflict((conflict) => conflict.columns(['platform', 'token']).doUpdateSet(registration))
      .execute();
  });
}

/** Keeps a token that was registered again after `invalidSince`. */
export async function deleteInvalidToken(db: Database, device: PushDevice, invalidSince: number): Promise<void> {
  await db
    .deleteFrom('push_devices')
    .where('platform', '=', device.platform)
    .where('token', '=', device.token)
    .where('registered_at', '<=', new Date(invalidSince))
    .execute();
}

export function saveLocalReminders(db: Database, sessionId: string, versions: string[]): Promise<void> {
  return writeForSession(db, sessionId, (transaction) =>
    transaction
      .insertInto('local_reminders')
      .values({ session_id: sessionId, versions })
      .onConflict((conflict) => conflict.column('session_id').doUpdateSet({ versions }))
      .execute(),
  );
}

export async function hasLocalReminder(db: Database, sessionId: string, version: string): Promise<boolean> {
  const row = await db
    .selectFrom('local_reminders')
    .select('versions')
    .where('session_id', '=', sessionId)
    .executeTakeFirst();
  return row?.versions.includes(version) ?? false;
}
