import type { KeyObject } from 'node:crypto';
import { decodeJwt, SignJWT } from 'jose';
import { SECOND_MS } from '../../../src/domain/time';
import type { IdentityProvider, ProviderTokenClient } from '../../../src/server/identity-provider';
import { createIdTokenVerifier, isEmailVerified } from './id-token-verifier';

const APPLE_ISSUER = 'https://appleid.apple.com';
const REQUEST_TIMEOUT_MS = 10 * SECOND_MS;

export interface AppleSettings {
  /** The iOS app's bundle id. */
  clientId: string;
  teamId: string;
  keyId: string;
  /** The Sign in with Apple key that `keyId` names. */
  privateKey: KeyObject;
  origin?: string;
}

function signClientSecret({ clientId, teamId, keyId, privateKey }: AppleSettings): Promise<string> {
  return new SignJWT()
    .setProtectedHeader({ alg: 'ES256', kid: keyId })
    .setIssuer(teamId)
    .setSubject(clientId)
    .setAudience(APPLE_ISSUER)
    .setIssuedAt()
    .setExpirationTime('5m')
    .sign(privateKey);
}

function createTokenClient(settings: Required<AppleSettings>): ProviderTokenClient {
  /** Resolves to the response body, or to null when Apple returns `invalid_grant`. */
  async function postForm(path: string, fields: Record<string, string>): Promise<string | null> {
    const clientFields = { client_id: settings.clientId, client_secret: await signClientSecret(settings) };
    const response = await fetch(new URL(path, settings.origin), {
      method: 'POST',
      body: new URLSearchParams({ ...clientFields, ...fields }),
      signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
    });
    const body = await response.text();
    if (response.ok) return body;
    if (response.status === 400 && JSON.parse(body).error === 'invalid_grant') return null;
    throw new Error(`Apple responded to POST ${path} with status ${response.status}: ${body.slice(0, 200)}`);
  }

  return {
    async exchangeCode(code, subject) {
      const body = await postForm('/auth/token', { grant_type: 'authorization_code', code });
      if (body === null) return null;
      const tokens: { id_token: string; refresh_token: string } = JSON.parse(body);
      // This id token came straight from Apple over TLS, so its signature needs no check.
      return decodeJwt(tokens.id_token).sub === subject ? tokens.refresh_token : null;
    },
    async revokeToken(token) {
      await postForm('/auth/revoke', { token, token_type_hint: 'refresh_token' });
    },
  };
}

export function createAppleProvider({ origin = APPLE_ISSUER, ...settings }: AppleSettings): IdentityProvider {
  return {
    requiresNonce: true,
    verifyIdToken: createIdTokenVerifier({
      keysUrl: new URL('/auth/keys', origin),
      issuers: [APPLE_ISSUER],
      audiences: [settings.clientId],
      mapClaims: (claims) => ({ isEmailAuthoritative: isEmailVerified(claims), nonce: claims.nonce }),
    }),
    tokenClient: createTokenClient({ ...settings, origin }),
  };
}
