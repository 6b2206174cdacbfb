import { createRemoteJWKSet, errors, type JWTVerifyGetKey, jwtVerify } from 'jose';
import type { VerifiedIdentity } from '../../../src/server/identity-provider';

const CLOCK_TOLERANCE_SECONDS = 60;

export interface IdTokenClaims {
  sub: string;
  email?: string;
  email_verified?: boolean | 'true' | 'false';
  /** Google's hosted domain, present for Workspace accounts. */
  hd?: string;
  name?: string;
  nonce?: string;
}

interface VerifierSettings {
  keysUrl: URL;
  issuers: string[];
  audiences: string[];
  /** Returns the part of the identity that differs between providers. */
  mapClaims(claims: IdTokenClaims): Omit<VerifiedIdentity, 'subject' | 'email'>;
}

export function isEmailVerified(claims: IdTokenClaims): boolean {
  return claims.email_verified === true || claims.email_verified === 'true';
}

/** The returned function resolves to null for an invalid token, and rejects when the key set cannot be loaded. */
export function createIdTokenVerifier({ keysUrl, issuers, audiences, mapClaims }: VerifierSettings) {
  // jose caches the keys for 10 minutes, and reloads them for an unknown key id at most every 30 seconds.
  const getRemoteKey = createRemoteJWKSet(keysUrl);

  const getKey: JWTVerifyGetKey = (header, token) =>
    getRemoteKey(header, token).catch((cause: unknown) => {
      if (cause instanceof errors.JWKSNoMatchingKey || cause instanceof errors.JWKSMultipleMatchingKeys) throw cause;
      throw new Error(`Loading the key set at ${keysUrl} failed.`, { cause });
    });

  return async function verifyIdToken(idToken: string): Promise<VerifiedIdentity | null> {
    try {
      const { payload } = await jwtVerify<IdTokenClaims>(idToken, getKey, {
        algorithms: ['RS256'],
        issuer: issuers,
        audience: audiences,
        requiredClaims: ['sub', 'exp'],
        clockTolerance: CLOCK_TOLERANCE_SECONDS,
      });
      return { subject: payload.sub, email: payload.email, ...mapClaims(payload) };
    } catch (error) {
      if (error instanceof errors.JOSEError) return null;
      throw error;
    }
  };
}
