import Joi from 'joi';
import type { NotificationMessage } from '../src/domain/notifications/message';
import { listRegisteredDevices } from '../src/server/features/notifications/devices';
import type { PushResult, PushSender, PushService } from '../src/server/features/notifications/push-service';
import type { Router } from '../src/server/http/router';

const MAX_STORED_PUSHES = 10_000;

interface InboxPush extends Omit<NotificationMessage, 'isUrgent'> {
  userId: string;
  urgent: boolean;
}

/** Keeps pushes in memory instead of sending them. The token of a user's stand-in device is the user's id. */
export class PushInbox implements PushSender {
  private readonly pushes: InboxPush[] = [];

  isValidToken(): boolean {
    return true;
  }

  async sendPush(userId: string, { isUrgent, ...message }: NotificationMessage): Promise<PushResult> {
    this.pushes.unshift({ ...message, userId, urgent: isUrgent });
    this.pushes.splice(MAX_STORED_PUSHES);
    return { status: 'accepted' };
  }

  /** Newest first. Without `userId`, lists every push. */
  listPushes(userId?: string): InboxPush[] {
    return this.pushes.filter((push) => !userId || push.userId === userId);
  }

  /** Returns `service` with one more device for every user, whose pushes arrive in this inbox. */
  extendService(service?: PushService): PushService {
    return {
      senders: { ...service?.senders, inbox: this },
      webPushPublicKey: service?.webPushPublicKey ?? null,
      listDevices: async (db, userId) => [
        ...(await listRegisteredDevices(db, userId)),
        { sessionId: 'inbox', platform: 'inbox', token: userId },
      ],
    };
  }

  registerRoute(router: Router): void {
    const querystring = Joi.object<{ userId?: string }>({ userId: Joi.string().allow('') });
    router.get('/dev/pushes', { schema: { querystring } }, async (request) => this.listPushes(request.query.userId));
  }
}
