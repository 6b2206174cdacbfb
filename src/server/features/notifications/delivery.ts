import type { NotificationMessage } from '../../../domain/notifications/message';
import { SECOND_MS } from '../../../domain/time';
import type { Job, ServerContext } from '../../context';
import type { Database } from '../../db/connection';
import { enqueueJob } from '../../job-queue';
import { deleteInvalidToken } from './devices';
import type { PushService } from './push-service';

/** With the queue's back-off, the last attempt comes about 10 hours after the first. */
const MAX_DELIVERY_ATTEMPTS = 11;

export interface UserDelivery<Content> {
  userId: string;
  expiresAt: number;
  content: Content;
}

/** It names the session instead of the token, so that a retry after a sign-out sends nothing. */
export interface DeviceDelivery<Content> extends UserDelivery<Content> {
  sessionId: string;
}

/**
 * Creates a job that pushes to one device, so that a retry never repeats a push to the user's other devices.
 * @param resolveMessage runs before each attempt, and cancels the delivery by resolving to null
 */
export function createDeliveryJob<Content>(
  name: string,
  resolveMessage: (context: ServerContext, delivery: DeviceDelivery<Content>) => Promise<NotificationMessage | null>,
): Job<DeviceDelivery<Content>> {
  const job: Job<DeviceDelivery<Content>> = {
    name,
    async run(context, delivery) {
      const { db, log, services } = context;
      const ttlSeconds = Math.ceil((delivery.expiresAt - Date.now()) / SECOND_MS);
      const devices = await services.push.listDevices(db, delivery.userId);
      const device = devices.find(({ sessionId }) => sessionId === delivery.sessionId);
      const sender = device && services.push.senders[device.platform];
      if (!sender || ttlSeconds <= 0) return;
      const message = await resolveMessage(context, delivery);
      if (!message) return;

      const result = await sender.sendPush(device.token, message, ttlSeconds);
      if (result.status === 'unregistered') await deleteInvalidToken(db, device, result.invalidSince);
      if (result.status === 'rejected') log.warn(`${device.platform} rejected a push: ${result.reason}`);
      if (result.status === 'throttled')
        await enqueueJob(db, job, delivery, { runAt: new Date(result.retryAt), maxAttempts: MAX_DELIVERY_ATTEMPTS });
    },
  };
  return job;
}

/** Adds one `job` for each device of `delivery.userId`. */
export async function enqueueDeliveries<Content>(
  transaction: Database,
  push: PushService,
  job: Job<DeviceDelivery<Content>>,
  delivery: UserDelivery<Content>,
): Promise<void> {
  for (const { sessionId } of await push.listDevices(transaction, delivery.userId))
    await enqueueJob(transaction, job, { ...delivery, sessionId }, { maxAttempts: MAX_DELIVERY_ATTEMPTS });
}
