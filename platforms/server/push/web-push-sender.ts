import { createHash, ECDH } from 'node:crypto';
import Joi from 'joi';
import { generateRequestDetails, setVapidDetails } from 'web-push';
import type { PushSender } from '../../../src/server/features/notifications/push-service';
import { classifyResponse, REQUEST_TIMEOUT_MS } from './provider-response';

const MAX_TOPIC_LENGTH = 32;

/** A subscription's endpoint comes from the user, so only the push services of Chrome, Firefox, Safari and Edge pass. */
const PUSH_ENDPOINT_PATTERN =
  /^https:\/\/(fcm\.googleapis\.com|jmt17\.google\.com|updates\.push\.services\.mozilla\.com|[a-z0-9-]+\.(push\.apple|notify\.windows)\.com)\//;

const subscriptionSchema = Joi.object({
  endpoint: Joi.string().pattern(PUSH_ENDPOINT_PATTERN),
  keys: {
    // `convertKey` throws unless the key is a point of the curve.
    p256dh: Joi.string()
      .pattern(/^[\w-]{87}$/)
      .custom((key) => ECDH.convertKey(key, 'prime256v1', 'base64url')),
    auth: Joi.string().pattern(/^[\w-]{22}$/),
  },
}).prefs({ presence: 'required', allowUnknown: true });

export interface VapidDetails {
  /** A `mailto:` or `https:` address at which push services can reach the operator. */
  subject: string;
  publicKey: string;
  privateKey: string;
}

const tokenSchema = Joi.string().custom((token) => Joi.attempt(JSON.parse(token), subscriptionSchema));

/** @throws Error when `subject` or a key is malformed */
export function createWebPushSender(
  { subject, publicKey, privateKey }: VapidDetails,
  fetchImplementation: typeof fetch,
): PushSender {
  setVapidDetails(subject, publicKey, privateKey);
  return {
    isValidToken: (token) => !tokenSchema.validate(token).error,
    async sendPush(token, message, ttlSeconds) {
      const sentAt = Date.now();
      const { endpoint, headers, body } = generateRequestDetails(JSON.parse(token), JSON.stringify(message), {
        TTL: ttlSeconds,
        urgency: message.isUrgent ? 'high' : 'normal',
        topic: createHash('sha256').update(message.collapseKey).digest('base64url').slice(0, MAX_TOPIC_LENGTH),
      });
      const response = await fetchImplementation(endpoint, {
        method: 'POST',
        headers,
        body,
        redirect: 'manual',
        signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
      });
      const responseBody = await response.text();
      if (response.status === 404 || response.status === 410) return { status: 'unregistered', invalidSince: sentAt };
      return classifyResponse(response.status, responseBody, response.headers.get('retry-after'));
    },
  };
}
