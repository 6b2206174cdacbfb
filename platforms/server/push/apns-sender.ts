import { createPrivateKey } from 'node:crypto';
import { type ClientHttp2Session, connect, type OutgoingHttpHeaders } from 'node:http2';
import { text } from 'node:stream/consumers';
import { SignJWT } from 'jose';
import type { NotificationMessage } from '../../../src/domain/notifications/message';
import { MINUTE_MS, SECOND_MS } from '../../../src/domain/time';
import type { PushSender } from '../../../src/server/features/notifications/push-service';
import { classifyResponse, REQUEST_TIMEOUT_MS } from './provider-response';

export const APNS_ORIGINS = {
  production: 'https://api.push.apple.com',
  sandbox: 'https://api.sandbox.push.apple.com',
};

/** APNs refuses a provider token older than 60 minutes, and a renewal within 20. */
const PROVIDER_TOKEN_LIFETIME_MS = 40 * MINUTE_MS;

export interface ApnsSettings {
  origin: string;
  teamId: string;
  keyId: string;
  /** The PEM text of the `.p8` key. */
  privateKey: string;
  bundleId: string;
}

function buildPayload({ title, body, category, isUrgent, path }: NotificationMessage) {
  return {
    aps: {
      alert: { title, body },
      'thread-id': category,
      'interruption-level': isUrgent ? 'active' : 'passive',
      ...(isUrgent && { sound: 'default' }),
    },
    // expo-notifications exposes the top-level `body` object as the notification's `data`.
    body: { path },
  };
}

export function createApnsSender({ origin, teamId, keyId, privateKey, bundleId }: ApnsSettings): PushSender {
  const signingKey = createPrivateKey(privateKey);
  let providerToken: { value: Promise<string>; renewAt: number } | undefined;
  let cachedSession: ClientHttp2Session | undefined;

  function getProviderToken(): Promise<string> {
    if (!providerToken || providerToken.renewAt <= Date.now()) {
      const jwt = new SignJWT().setProtectedHeader({ alg: 'ES256', kid: keyId }).setIssuer(teamId).setIssuedAt();
      providerToken = { value: jwt.sign(signingKey), renewAt: Date.now() + PROVIDER_TOKEN_LIFETIME_MS };
    }
    return providerToken.value;
  }

  function getSession(): ClientHttp2Session {
    if (!cachedSession || cachedSession.closed || cachedSession.destroyed) {
      // Open streams receive the session's error. An idle session is replaced at the next request.
      cachedSession = connect(origin).on('error', () => undefined);
      cachedSession.unref();
    }
    return cachedSession;
  }

  async function postJson(headers: OutgoingHttpHeaders, payload: object) {
    const session = getSession();
    const signal = AbortSignal.timeout(REQUEST_TIMEOUT_MS);
    try {
      const stream = session.request({ ':method': 'POST', ...headers }, { signal }).end(JSON.stringify(payload));
      let status: number | undefined;
      stream.on('response', (responseHeaders) => {
        status = responseHeaders[':status'];
      });
      const body = await text(stream);
      if (status === undefined) throw new Error('APNs closed the stream without a response.');
      return { status, body };
    } catch (error) {
      // The connection may have been dropped silently, so the retry must open a new one.
      session.destroy();
      throw error;
    }
  }

  return {
    isValidToken: (token) => /^[0-9a-f]{64,200}$/i.test(token),
    async sendPush(token, message, ttlSeconds) {
      const headers = {
        ':path': `/3/device/${token}`,
        authorization: `bearer ${await getProviderToken()}`,
        'apns-topic': bundleId,
        'apns-push-type': 'alert',
        'apns-priority': message.isUrgent ? 10 : 5,
        'apns-collapse-id': message.collapseKey,
        'apns-expiration': Math.floor(Date.now() / SECOND_MS) + ttlSeconds,
      };
      const { status, body } = await postJson(headers, buildPayload(message));
      if (status === 410) return { status: 'unregistered', invalidSince: JSON.parse(body).timestamp };
      if (status === 403 && JSON.parse(body).reason === 'ExpiredProviderToken') {
        providerToken = undefined;
        throw new Error('APNs returned status 403 ExpiredProviderToken.');
      }
      return classifyResponse(status, body);
    },
  };
}
