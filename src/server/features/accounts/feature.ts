import Joi from 'joi';
import { DAY_MS } from '../../../domain/time';
import type { Job, ServerFeature } from '../../context';
import { deleteSession, refreshSession } from './sessions';
import { registerSignInRoutes } from './sign-in-routes';
import { copyProfilesToUsers } from './users';

/** Longer than a year, because many keepers do not open the app between autumn and spring. */
const SESSION_IDLE_TIMEOUT_MS = 400 * DAY_MS;

const refreshBody = Joi.object<{ refreshToken: string }>({ refreshToken: Joi.string().max(200).required() }).unknown();

const deleteExpiredCredentialsJob: Job = {
  name: 'deleteExpiredCredentials',
  schedule: '17 * * * *',
  async run({ db }) {
    const now = new Date();
    await db.deleteFrom('sign_in_codes').where('expires_at', '<', now).execute();
    await db.deleteFrom('used_nonces').where('expires_at', '<', now).execute();
    await db.deleteFrom('rate_counters').where('expires_at', '<', now).execute();
    await db
      .deleteFrom('sessions')
      .where('refreshed_at', '<', new Date(now.getTime() - SESSION_IDLE_TIMEOUT_MS))
      .execute();
  },
};

export const accountsFeature: ServerFeature = {
  jobs: [deleteExpiredCredentialsJob],
  writeHooks: { beforeCommit: copyProfilesToUsers },
  registerRoutes({ publicRouter, userRouter }, context) {
    registerSignInRoutes(publicRouter, context);

    publicRouter.post('/auth/refresh', { schema: { body: refreshBody } }, (request) =>
      refreshSession(context, request.body.refreshToken),
    );

    userRouter.post('/auth/sign-out', async (request) => {
      await deleteSession(context, request.caller.sessionId);
      return {};
    });
  },
};
