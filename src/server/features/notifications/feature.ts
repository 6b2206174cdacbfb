import Joi from 'joi';
import { PUSH_PLATFORMS, type PushRegistration } from '../../../domain/notifications/message';
import { MAX_REPORTED_REMINDERS } from '../../../domain/notifications/reminders';
import type { ServerFeature } from '../../context';
import { HttpError } from '../../http/http-error';
import { registerDevice, saveLocalReminders } from './devices';
import { deliverNotificationJob, dispatchNotificationJob } from './enqueue-notification';
import { deliverReminderJob, dispatchReminderJob, purgeSentRemindersJob, scheduleReminders } from './reminders';

const MAX_TOKEN_LENGTH = 2048;
const MAX_VERSION_LENGTH = 1300;

const registrationBody = Joi.object<PushRegistration>({
  platform: Joi.valid(...PUSH_PLATFORMS).required(),
  token: Joi.string()
    .max(MAX_TOKEN_LENGTH)
    .pattern(/^[ -~]+$/, 'printable ASCII')
    .required(),
});

const versionSchema = Joi.string().max(MAX_VERSION_LENGTH).pattern(/\0/, { name: 'NUL', invert: true });
const localRemindersBody = Joi.object<{ versions: string[] }>({
  versions: Joi.array().items(versionSchema).max(MAX_REPORTED_REMINDERS).required(),
});

export const notificationsFeature: ServerFeature = {
  registerRoutes({ userRouter }, { db, services }) {
    userRouter.post('/notifications/token', { schema: { body: registrationBody } }, async ({ body, caller }) => {
      const sender = services.push.senders[body.platform];
      if (!sender) throw new HttpError(400, 'pushUnavailable', `This server has no sender for ${body.platform}.`);
      if (!sender.isValidToken(body.token))
        throw new HttpError(400, 'invalidPushToken', `"token" is not a valid ${body.platform} token.`);
      await registerDevice(db, { ...body, sessionId: caller.sessionId });
      return {};
    });

    userRouter.post('/notifications/local-reminders', { schema: { body: localRemindersBody } }, async (request) => {
      await saveLocalReminders(db, request.caller.sessionId, request.body.versions);
      return {};
    });
  },
  jobs: [
    dispatchNotificationJob,
    deliverNotificationJob,
    dispatchReminderJob,
    deliverReminderJob,
    purgeSentRemindersJob,
  ],
  writeHooks: { beforeCommit: scheduleReminders },
};
