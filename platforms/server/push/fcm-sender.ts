import type { JWT } from 'google-auth-library';
import { getChannelId, type NotificationMessage } from '../../../src/domain/notifications/message';
import type { PushSender } from '../../../src/server/features/notifications/push-service';
import { classifyResponse, REQUEST_TIMEOUT_MS } from './provider-response';

const MESSAGING_SCOPE = 'https://www.googleapis.com/auth/firebase.messaging';

/** The fields that are read from a service account's JSON key. */
export interface ServiceAccount {
  project_id: string;
  client_email: string;
  private_key: string;
}

interface FcmErrorResponse {
  error?: { details?: { errorCode?: string }[] };
}

function buildPayload(token: string, message: NotificationMessage, ttlSeconds: number) {
  const { title, body, path, isUrgent, collapseKey } = message;
  return {
    message: {
      token,
      notification: { title, body },
      // While the app is open, expo-notifications shows the message itself and identifies it by `data.tag`.
      data: { path, tag: collapseKey },
      android: {
        priority: isUrgent ? 'HIGH' : 'NORMAL',
        ttl: `${ttlSeconds}s`,
        notification: { channel_id: getChannelId(message), tag: collapseKey, default_sound: isUrgent },
      },
    },
  };
}

function isUnregistered({ error }: FcmErrorResponse): boolean {
  return error?.details?.some(({ errorCode }) => errorCode === 'UNREGISTERED') ?? false;
}

export function createFcmSender(account: ServiceAccount, fetchImplementation: typeof fetch): PushSender {
  const sendUrl = `https://fcm.googleapis.com/v1/projects/${account.project_id}/messages:send`;
  async function createAuthClient(): Promise<JWT> {
    // Loaded on first use, which keeps it out of an idle server's memory.
    const library = await import('google-auth-library');
    return new library.JWT({
      email: account.client_email,
      key: account.private_key,
      scopes: MESSAGING_SCOPE,
      transporterOptions: { fetchImplementation, timeout: REQUEST_TIMEOUT_MS },
    });
  }
  let authClient: Promise<JWT> | undefined;

  return {
    isValidToken: (token) => /^[\w:.-]+$/.test(token),
    async sendPush(token, message, ttlSeconds) {
      const sentAt = Date.now();
      authClient ??= createAuthClient();
      const { token: accessToken } = await (await authClient).getAccessToken();
      const response = await fetchImplementation(sendUrl, {
        method: 'POST',
        headers: { authorization: `Bearer ${accessToken}`, 'content-type': 'application/json' },
        body: JSON.stringify(buildPayload(token, message, ttlSeconds)),
        signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
      });
      const body = await response.text();
      if (response.status === 404 && isUnregistered(JSON.parse(body)))
        return { status: 'unregistered', invalidSince: sentAt };
      if (response.status === 401) {
        // The client would reuse the refused access token until it expires.
        authClient = undefined;
        throw new Error(`FCM returned status 401: ${body}`);
      }
      return classifyResponse(response.status, body, response.headers.get('retry-after'));
    },
  };
}
