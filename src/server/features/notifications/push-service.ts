import type { NotificationMessage } from '../../../domain/notifications/message';
import type { Database } from '../../db/connection';

export interface PushDevice {
  sessionId: string;
  platform: string;
  token: string;
}

export type PushResult =
  | { status: 'accepted' }
  /** The token has been invalid since the instant `invalidSince`. */
  | { status: 'unregistered'; invalidSince: number }
  | { status: 'throttled'; retryAt: number }
  /** A retry would fail in the same way, but the token may still be valid. */
  | { status: 'rejected'; reason: string };

export interface PushSender {
  /** Tokens come from users. One that fails this check is never stored. */
  isValidToken(token: string): boolean;
  /**
   * Rejects on a transient failure, which is then retried with exponential back-off.
   * @param ttlSeconds how long the provider keeps `message` for a device that is offline
   */
  sendPush(token: string, message: NotificationMessage, ttlSeconds: number): Promise<PushResult>;
}

export interface PushService {
  /** By platform. The devices of a platform without a sender receive no push. */
  senders: Partial<Record<string, PushSender>>;
  /** The VAPID key with which browsers subscribe. */
  webPushPublicKey: string | null;
  listDevices(db: Database, userId: string): Promise<PushDevice[]>;
}
