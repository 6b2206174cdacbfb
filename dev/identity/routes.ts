import { createHash } from 'node:crypto';
import Joi from 'joi';
import { IDENTITY_PROVIDER_NAMES, type IdentityProviderName } from '../../src/domain/identity';
import type { Router } from '../../src/server/http/router';
import type { StandInIdentityProvider } from './stand-in-provider';

const credentialBody = Joi.object<{ provider: IdentityProviderName; email: string; nonce?: string }>({
  provider: Joi.valid(...IDENTITY_PROVIDER_NAMES).required(),
  email: Joi.string().trim().lowercase().allow('').required(),
  nonce: Joi.string(),
});

/** `POST /dev/identity` returns what a provider's sign-in sheet would. An empty `email` gives a token without one. */
export function registerIdentityRoutes(router: Router, identityProvider: StandInIdentityProvider): void {
  router.post('/dev/identity', { schema: { body: credentialBody } }, ({ body: { provider, email, nonce } }) =>
    identityProvider.issueCredential(provider, {
      sub: createHash('sha256').update(`${provider}:${email}`).digest('hex'),
      nonce,
      ...(email && { email, email_verified: true }),
    }),
  );
}
