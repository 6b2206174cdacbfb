import { normalizeIP } from '@fastify/rate-limit';
import type { FastifyRequest } from 'fastify';
import Joi from 'joi';
import { emailSchema, type SignInResponse, signInCodeSchema, type User } from '../../../domain/account';
import { IDENTITY_PROVIDER_NAMES, type ProviderSignInResponse } from '../../../domain/identity';
import { type Language, selectLanguage } from '../../../domain/language';
import { idSchema, storableTextSchema } from '../../../domain/records/validation';
import type { ServerContext } from '../../context';
import type { Router } from '../../http/router';
import { isAccountDeleted } from './deleted-accounts';
import { linkIdentity } from './identities';
import { readLinkToken } from './link-tokens';
import { createNonce } from './nonces';
import { authenticateWithProvider, type ProviderSignInRequest } from './provider-sign-in';
import { createSession } from './sessions';
import { sendSignInCode, verifySignInCode } from './sign-in-codes';
import { findOrCreateUser } from './users';

const tokenSchema = Joi.string().max(8192);

const codeBody = Joi.object<{ email: string }>({ email: emailSchema }).unknown();
const verifyBody = Joi.object<{ email: string; code: string; linkToken?: string; previousUserId?: string }>({
  email: emailSchema,
  code: signInCodeSchema,
  linkToken: tokenSchema,
  previousUserId: idSchema,
}).unknown();
const providerBody = Joi.object<ProviderSignInRequest & { previousUserId?: string }>({
  provider: Joi.valid(...IDENTITY_PROVIDER_NAMES).required(),
  idToken: tokenSchema.required(),
  authorizationCode: tokenSchema,
  displayName: storableTextSchema.trim().max(500).empty(''),
  expectedEmail: emailSchema.optional(),
  previousUserId: idSchema,
}).unknown();

function getRequestLanguage({ headers }: Pick<FastifyRequest, 'headers'>): Language {
  return selectLanguage(headers['accept-language']?.split(',') ?? []);
}

export function registerSignInRoutes(router: Router, context: ServerContext): void {
  const { db, settings } = context;

  async function completeSignIn(user: User, previousUserId: string | undefined): Promise<SignInResponse> {
    const isPreviousAccountDeleted = previousUserId ? await isAccountDeleted(db, previousUserId) : undefined;
    return { ...(await createSession(context, user.id)), user, isPreviousAccountDeleted };
  }

  router.post('/auth/code', { schema: { body: codeBody } }, async (request) => {
    const { email } = request.body;
    // An IPv6 client chooses freely within its /64 subnet, so the subnet counts as one address.
    const networkAddress = normalizeIP(request.ip);
    await sendSignInCode(context, { email, language: getRequestLanguage(request), networkAddress });
    return {};
  });

  router.post('/auth/verify', { schema: { body: verifyBody } }, async (request) => {
    const { email, code, linkToken, previousUserId } = request.body;
    const identity = linkToken ? await readLinkToken(settings.secret, linkToken) : null;
    await verifySignInCode(context, email, code);
    const user = await findOrCreateUser(db, email, getRequestLanguage(request), identity?.displayName);
    if (identity) await linkIdentity(db, identity, user.id);
    return completeSignIn(user, previousUserId);
  });

  router.post('/auth/nonce', async () => ({ nonce: createNonce(context) }));

  router.post(
    '/auth/provider',
    { schema: { body: providerBody } },
    async (request): Promise<ProviderSignInResponse> => {
      const result = await authenticateWithProvider(context, request.body, getRequestLanguage(request));
      return 'linkToken' in result ? result : completeSignIn(result, request.body.previousUserId);
    },
  );
}
