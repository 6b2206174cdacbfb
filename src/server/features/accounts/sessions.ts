import type { Tokens } from '../../../domain/account';
import type { ServerContext } from '../../context';
import { createId } from '../../create-id';
import { HttpError } from '../../http/http-error';
import { signMessage, verifySignature } from '../../signatures';
import { type Caller, signAccessToken } from './access-tokens';
import { isAccountDeleted } from './deleted-accounts';

/**
 * A refresh token is a function of session and generation, so a retried refresh gets the same successor.
 * It also names the user, so that it still identifies a deleted account once the session's row is gone.
 */
async function issueTokens(secret: string, caller: Caller, generation: number): Promise<Tokens> {
  const signature = signMessage(secret, ['refreshToken', caller.userId, caller.sessionId, generation]);
  return {
    accessToken: await signAccessToken(secret, caller),
    refreshToken: `${caller.userId}.${caller.sessionId}.${generation}.${signature}`,
  };
}

export async function createSession({ db, settings }: ServerContext, userId: string): Promise<Tokens> {
  const sessionId = createId();
  await db.insertInto('sessions').values({ id: sessionId, user_id: userId }).execute();
  return issueTokens(settings.secret, { userId, sessionId }, 1);
}

export async function deleteSession({ db }: ServerContext, sessionId: string): Promise<void> {
  await db.deleteFrom('sessions').where('id', '=', sessionId).execute();
}

export async function refreshSession(context: ServerContext, refreshToken: string): Promise<Tokens> {
  const { secret } = context.settings;
  const [userId = '', sessionId = '', generationText, signature = ''] = refreshToken.split('.');
  const generation = Number(generationText);
  if (!verifySignature(secret, ['refreshToken', userId, sessionId, generation], signature)) {
    throw new HttpError(401, 'sessionEnded', 'refreshToken is not valid.');
  }

  const session = await context.db
    .updateTable('sessions')
    .set({ generation, refreshed_at: new Date() })
    .where('id', '=', sessionId)
    .where('generation', '<=', generation)
    .returning('user_id')
    .executeTakeFirst();
  if (!session) {
    if (await isAccountDeleted(context.db, userId)) {
      throw new HttpError(410, 'accountDeleted', 'The account of this refreshToken has been deleted.');
    }
    // A token presented after its successor was used may be stolen, so the session ends for both holders.
    await deleteSession(context, sessionId);
    throw new HttpError(401, 'sessionEnded', 'The session of this refreshToken has ended. Sign in again.');
  }
  return issueTokens(secret, { userId: session.user_id, sessionId }, generation + 1);
}
