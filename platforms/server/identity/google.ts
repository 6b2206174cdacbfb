import type { IdentityProvider } from '../../../src/server/identity-provider';
import { createIdTokenVerifier, type IdTokenClaims, isEmailVerified } from './id-token-verifier';

export interface GoogleSettings {
  /** The accepted audiences: the web client id, which Android tokens carry, and the iOS client id. */
  clientIds: string[];
  origin?: string;
}

/** Google verifies a third-party address only once, and the mailbox may have changed hands since. */
function isEmailAuthoritative(claims: IdTokenClaims): boolean {
  return /@gmail\.com$/i.test(claims.email ?? '') || (isEmailVerified(claims) && Boolean(claims.hd));
}

export function createGoogleProvider({
  clientIds,
  origin = 'https://www.googleapis.com',
}: GoogleSettings): IdentityProvider {
  return {
    // @react-native-google-signin/google-signin takes no nonce.
    requiresNonce: false,
    verifyIdToken: createIdTokenVerifier({
      keysUrl: new URL('/oauth2/v3/certs', origin),
      issuers: ['accounts.google.com', 'https://accounts.google.com'],
      audiences: clientIds,
      mapClaims: (claims) => ({ isEmailAuthoritative: isEmailAuthoritative(claims), displayName: claims.name }),
    }),
  };
}
