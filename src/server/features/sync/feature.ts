import Joi from 'joi';
import { MAX_PUSH_BYTES } from '../../../domain/limits';
import type { ServerFeature } from '../../context';
import { pullChanges } from './pull';
import { type PushedChanges, pushChanges } from './push';
import { PushBatcher } from './push-batcher';

const pullBody = Joi.object<{ lastPulledAt: number | null }>({
  lastPulledAt: Joi.number().integer().min(0).allow(null).default(null),
}).unknown();

const pushBody = Joi.object<{ changes: PushedChanges; isRecovery: boolean }>({
  isRecovery: Joi.boolean().default(false),
  changes: Joi.object()
    .pattern(Joi.string().max(60), Joi.object({ created: Joi.array(), updated: Joi.array(), deleted: Joi.array() }))
    .required(),
}).unknown();

export const syncFeature: ServerFeature = {
  registerRoutes({ userRouter }, context) {
    userRouter.post('/sync/pull', { schema: { body: pullBody } }, async (request, reply) => {
      const json = await pullChanges(context.pool, request.caller.userId, request.body.lastPulledAt);
      return reply.type('application/json').send(json);
    });

    const batcher = new PushBatcher(context);
    userRouter.post('/sync/push', { bodyLimit: MAX_PUSH_BYTES, schema: { body: pushBody } }, (request) =>
      pushChanges(batcher, request.caller.userId, request.body.changes, { isRecovery: request.body.isRecovery }),
    );
  },
};
