import type { FastifyRequest } from 'fastify';
import Joi from 'joi';
import { emailSchema, type SignInResponse, signInCodeSchema } from '../../../domain/account';
import { type Language, selectLanguage } from '../../../domain/language';
import { DAY_MS } from '../../../domain/time';
import type { Job, ServerFeature } from '../../context';
import { createSession, deleteSession, refreshSession } from './sessions';
import { sendSignInCode, verifySignInCode } from './sign-in-codes';
import { copyProfilesToUsers, findOrCreateUser } from './users';

/** Longer than a year, because many keepers do not open the app between autumn and spring. */
const SESSION_IDLE_TIMEOUT_MS = 400 * DAY_MS;

const codeBody = Joi.object<{ email: string }>({ email: emailSchema }).unknown();
const verifyBody = Joi.object<{ email: string; code: string }>({
  email: emailSchema,
  code: signInCodeSchema,
}).unknown();
const refreshBody = Joi.object<{ refreshToken: string }>({ refreshToken: Joi.string().max(200).required() }).unknown();

const deleteExpiredCredentialsJob: Job = {
  name: 'deleteExpiredCredentials',
  schedule: '17 * * * *',
  async run({ db }) {
    const now = new Date();
    await db.deleteFrom('sign_in_codes').where('expires_at', '<', now).execute();
    await db.deleteFrom('rate_counters').where('expires_at', '<', now).execute();
    await db
      .deleteFrom('sessions')
      .where('refreshed_at', '<', new Date(now.getTime() - SESSION_IDLE_TIMEOUT_MS))
      .execute();
  },
};

function getRequestLanguage({ headers }: Pick<FastifyRequest, 'headers'>): Language {
  return selectLanguage(headers['accept-language']?.split(',') ?? []);
}

export const accountsFeature: ServerFeature = {
  jobs: [deleteExpiredCredentialsJob],
  writeHooks: { beforeCommit: copyProfilesToUsers },
  registerRoutes({ publicRouter, userRouter }, context) {
    publicRouter.post('/auth/code', { schema: { body: codeBody } }, async (request) => {
      const { email } = request.body;
      await sendSignInCode(context, { email, language: getRequestLanguage(request), networkAddress: request.ip });
      return {};
    });

    publicRouter.post('/auth/verify', { schema: { body: verifyBody } }, async (request): Promise<SignInResponse> => {
      const { email, code } = request.body;
      await verifySignInCode(context, email, code);
      const user = await findOrCreateUser(context.db, email, getRequestLanguage(request));
      return { ...(await createSession(context, user.id)), user };
    });

    publicRouter.post('/auth/refresh', { schema: { body: refreshBody } }, (request) =>
      refreshSession(context, request.body.refreshToken),
    );

    userRouter.post('/auth/sign-out', async (request) => {
      await deleteSession(context, request.caller.sessionId);
      return {};
    });
  },
};
