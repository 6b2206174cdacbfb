import type { SignInResponse } from './account';

export const IDENTITY_PROVIDER_NAMES = ['apple', 'google'] as const;
export type IdentityProviderName = (typeof IDENTITY_PROVIDER_NAMES)[number];

/** What a provider's sign-in sheet returns. */
export interface ProviderCredential {
  idToken: string;
  /** Apple only. The server exchanges it for the token that account deletion revokes. */
  authorizationCode?: string;
  /** Apple puts no name in its token, and gives it to the app on the first authorization only. */
  displayName?: string;
}

/** The identity is valid, but an emailed code must prove which account it belongs to. */
export interface PendingLink {
  /** Goes to `POST /auth/verify` with the code. */
  linkToken: string;
  /** The address to propose. Null when the provider gave none. */
  email: string | null;
}

export type ProviderSignInResponse = SignInResponse | PendingLink;
