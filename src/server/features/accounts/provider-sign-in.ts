import { emailSchema, type User } from '../../../domain/account';
import type { IdentityProviderName, PendingLink, ProviderCredential } from '../../../domain/identity';
import type { Language } from '../../../domain/language';
import type { ServerContext } from '../../context';
import { HttpError } from '../../http/http-error';
import type { VerifiedIdentity } from '../../identity-provider';
import { findLinkedUser, type Identity, linkIdentity } from './identities';
import { createLinkToken } from './link-tokens';
import { consumeNonce } from './nonces';
import { findOrCreateUser } from './users';

export interface ProviderSignInRequest extends ProviderCredential {
  provider: IdentityProviderName;
  /** Restricts the sign-in to this account, whose records the device holds. */
  expectedEmail?: string;
}

function rejectCredential(message: string): never {
  throw new HttpError(401, 'invalidCredential', message);
}

async function verifyCredential(
  context: ServerContext,
  { provider: providerName, idToken, authorizationCode }: ProviderSignInRequest,
): Promise<VerifiedIdentity & { refreshToken?: string }> {
  const provider = context.services.identityProviders[providerName];
  if (!provider) throw new HttpError(400, 'providerNotConfigured', `provider "${providerName}" is not configured.`);

  function reportUnavailable(error: unknown): never {
    context.log.error({ err: error }, `A request to identity provider "${providerName}" failed`);
    throw new HttpError(424, 'providerUnavailable', `A request to provider "${providerName}" failed. Retry later.`);
  }

  const verified = await provider.verifyIdToken(idToken).catch(reportUnavailable);
  if (!verified) rejectCredential('idToken has a wrong signature, issuer or audience, or has expired.');
  if (provider.requiresNonce && !(await consumeNonce(context, verified.nonce ?? ''))) {
    rejectCredential('The nonce of idToken is missing, expired, used, or not from POST /auth/nonce.');
  }
  if (!provider.tokenClient) return verified;

  if (!authorizationCode) rejectCredential(`authorizationCode is required for provider "${providerName}".`);
  const refreshToken = await provider.tokenClient
    .exchangeCode(authorizationCode, verified.subject)
    .catch(reportUnavailable);
  if (!refreshToken) rejectCredential('authorizationCode is expired, used, or belongs to another user.');
  return { ...verified, refreshToken };
}

/** Resolves to the user that the credential proves, or to a pending link when only an emailed code can tell. */
export async function authenticateWithProvider(
  context: ServerContext,
  request: ProviderSignInRequest,
  locale: Language,
): Promise<User | PendingLink> {
  const { db, settings } = context;
  const { provider, expectedEmail } = request;
  const { subject, refreshToken, ...claims } = await verifyCredential(context, request);
  const displayName = claims.displayName ?? request.displayName;
  const identity: Identity = { provider, subject, refreshToken, displayName };

  let user = await findLinkedUser(db, identity);
  if (!user) {
    const { value, error } = emailSchema.validate(claims.email);
    const email = error ? null : value;
    if (!email || !claims.isEmailAuthoritative || (expectedEmail && email !== expectedEmail)) {
      return { linkToken: await createLinkToken(settings.secret, identity), email: expectedEmail ?? email };
    }
    user = await findOrCreateUser(db, email, locale, displayName);
  }

  await linkIdentity(db, identity, user.id);
  if (expectedEmail && user.email !== expectedEmail) {
    throw new HttpError(409, 'otherAccount', 'This identity is linked to an account other than expectedEmail.');
  }
  return user;
}
