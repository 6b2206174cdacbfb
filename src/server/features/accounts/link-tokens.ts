import { EncryptJWT, errors, jwtDecrypt } from 'jose';
import { HttpError } from '../../http/http-error';
import { deriveKey } from '../../signatures';
import type { Identity } from './identities';

const KEY_PURPOSE = 'linkTokenKey';

/** Carries a verified identity until its email is confirmed. Encrypted, because it holds Apple's refresh token. */
export function createLinkToken(secret: string, identity: Identity): Promise<string> {
  return new EncryptJWT({ identity })
    .setProtectedHeader({ alg: 'dir', enc: 'A256GCM' })
    .setExpirationTime('30m')
    .encrypt(deriveKey(secret, KEY_PURPOSE));
}

/** @throws HttpError 401 when `linkToken` is malformed, forged or expired */
export async function readLinkToken(secret: string, linkToken: string): Promise<Identity> {
  try {
    const { payload } = await jwtDecrypt<{ identity: Identity }>(linkToken, deriveKey(secret, KEY_PURPOSE), {
      keyManagementAlgorithms: ['dir'],
      contentEncryptionAlgorithms: ['A256GCM'],
    });
    return payload.identity;
  } catch (error) {
    if (error instanceof errors.JOSEError) throw new HttpError(401, 'linkExpired', 'linkToken is invalid or expired.');
    throw error;
  }
}
