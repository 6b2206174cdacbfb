import { MINUTE_MS } from '../../../domain/time';
import type { ServerContext } from '../../context';
import { createId } from '../../create-id';
import { signMessage, verifySignature } from '../../signatures';

const NONCE_LIFETIME_MS = 10 * MINUTE_MS;

/** A nonce is signed, so that issuing one to an anonymous caller stores nothing. */
export function createNonce({ settings }: ServerContext): string {
  const nonceId = createId();
  const expiresAt = Date.now() + NONCE_LIFETIME_MS;
  return `${nonceId}.${expiresAt}.${signMessage(settings.secret, ['nonce', nonceId, expiresAt])}`;
}

/** Resolves to true once for each unexpired nonce from `createNonce`. */
export async function consumeNonce({ db, settings }: ServerContext, nonce: string): Promise<boolean> {
  const [nonceId = '', expiresAtText, signature = ''] = nonce.split('.');
  const expiresAt = Number(expiresAtText);
  if (!verifySignature(settings.secret, ['nonce', nonceId, expiresAt], signature)) return false;
  if (expiresAt <= Date.now()) return false;

  const insertedRow = await db
    .insertInto('used_nonces')
    .values({ nonce: nonceId, expires_at: new Date(expiresAt) })
    .onConflict((conflict) => conflict.doNothing())
    .returning('nonce')
    .executeTakeFirst();
  return insertedRow !== undefined;
}
