export interface VerifiedIdentity {
  /** The `sub` claim: the provider's stable id of the user. */
  subject: string;
  email?: string;
  /** Whether the provider's word proves that the user controls `email` today. */
  isEmailAuthoritative: boolean;
  displayName?: string;
  nonce?: string;
}

/** For a provider that requires its authorization to be revoked when the account is deleted. */
export interface ProviderTokenClient {
  /** Resolves to a refresh token, or to null when the code is expired, used, or was not issued for `subject`. */
  exchangeCode(authorizationCode: string, subject: string): Promise<string | null>;
  /** A token that is no longer valid is not an error. */
  revokeToken(refreshToken: string): Promise<void>;
}

/** Its functions reject when the provider cannot be reached, or refuses the server's own credentials. */
export interface IdentityProvider {
  /** False when the provider's client library cannot put our nonce in its token. */
  requiresNonce: boolean;
  /** Checks signature, issuer, audience and expiry. Resolves to null when `idToken` fails a check. */
  verifyIdToken(idToken: string): Promise<VerifiedIdentity | null>;
  tokenClient?: ProviderTokenClient;
}
