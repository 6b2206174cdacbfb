import { errors, jwtVerify, SignJWT } from 'jose';
import { deriveKey } from '../../signatures';

export interface Caller {
  userId: string;
  sessionId: string;
}

export interface AccessClaims extends Caller {
  expiresAt: number;
}

const KEY_PURPOSE = 'accessTokenKey';

export function signAccessToken(secret: string, { userId, sessionId }: Caller): Promise<string> {
  return new SignJWT({ sid: sessionId })
    .setProtectedHeader({ alg: 'HS256' })
    .setSubject(userId)
    .setExpirationTime('1h')
    .sign(deriveKey(secret, KEY_PURPOSE));
}

/** Resolves to undefined when `token` is malformed, forged or expired. */
export async function verifyAccessToken(secret: string, token: string): Promise<AccessClaims | undefined> {
  try {
    const { payload } = await jwtVerify<{ sub: string; sid: string; exp: number }>(
      token,
      deriveKey(secret, KEY_PURPOSE),
      {
        algorithms: ['HS256'],
      },
    );
    return { userId: payload.sub, sessionId: payload.sid, expiresAt: payload.exp * 1000 };
  } catch (error) {
    if (error instanceof errors.JOSEError) return undefined;
    throw error;
  }
}
