import type { NotificationMessage, NotificationText } from '../../../domain/notifications/message';
import { DAY_MS } from '../../../domain/time';
import type { Job } from '../../context';
import type { Database } from '../../db/connection';
import { enqueueJob } from '../../job-queue';
import { createDeliveryJob, enqueueDeliveries, type UserDelivery } from './delivery';
import { findRecipient, type Recipient } from './recipient';

const NOTIFICATION_TTL_MS = DAY_MS;
// At 6 bytes of JSON per character, the payload stays under Web Push's 3,993 bytes, the lowest provider limit.
const MAX_TITLE_CHARACTERS = 200;
const MAX_BODY_CHARACTERS = 350;

export interface NotificationRequest extends Omit<NotificationMessage, keyof NotificationText> {
  userId: string;
  buildText(recipient: Recipient): NotificationText;
}

export const deliverNotificationJob = createDeliveryJob<NotificationMessage>(
  'deliverNotification',
  async (_context, { content }) => content,
);

export const dispatchNotificationJob: Job<UserDelivery<NotificationMessage>> = {
  name: 'dispatchNotification',
  run: ({ db, services }, delivery) =>
    db
      .transaction()
      .execute((transaction) => enqueueDeliveries(transaction, services.push, deliverNotificationJob, delivery)),
};

function truncateText(text: string, maxCharacters: number): string {
  const characters = [...text];
  return characters.length > maxCharacters ? `${characters.slice(0, maxCharacters - 1).join('')}…` : text;
}

/**
 * Queues a push to every device of `userId`, unless the user has switched its category off.
 * When `db` is a transaction, the push is sent only if that transaction commits.
 */
export async function enqueueNotification(
  db: Database,
  { userId, buildText, ...attributes }: NotificationRequest,
): Promise<void> {
  const recipient = await findRecipient(db, userId, attributes.category);
  if (!recipient) return;
  const { title, body } = buildText(recipient);
  await enqueueJob(db, dispatchNotificationJob, {
    userId,
    expiresAt: Date.now() + NOTIFICATION_TTL_MS,
    content: {
      ...attributes,
      title: truncateText(title, MAX_TITLE_CHARACTERS),
      body: truncateText(body, MAX_BODY_CHARACTERS),
    },
  });
}
