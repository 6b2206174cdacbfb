import Joi from 'joi';
import { MINUTE_MS } from '../../domain/time';
import { signMessage, verifySignature } from '../signatures';
import { HttpError } from './http-error';

const SIGNED_URL_VALIDITY_MS = 10 * MINUTE_MS;

interface UrlSignature {
  expires: number;
  signature: string;
  /** Base64url text that the signature covers. */
  payload: string;
}

export const signedUrlQuery = Joi.object<UrlSignature>({
  expires: Joi.number().integer().required(),
  signature: Joi.string().max(100).required(),
  payload: Joi.string().default(''),
});

/** Returns a relative URL that opens `path` without an access token, for ten minutes. `payloadText` is not secret. */
export function signUrl(secret: string, path: string, payloadText = ''): string {
  const expires = Date.now() + SIGNED_URL_VALIDITY_MS;
  const payload = Buffer.from(payloadText).toString('base64url');
  const signature = signMessage(secret, ['url', path, expires, payload]);
  return `${path}?${new URLSearchParams({ ...(payload && { payload }), expires: String(expires), signature })}`;
}

/**
 * Returns the `payloadText` that `signUrl` received.
 * @throws HttpError 403
 */
export function verifySignedUrl(secret: string, { url, query }: { url: string; query: UrlSignature }): string {
  const [path = ''] = url.split('?');
  const { expires, payload, signature } = query;
  if (expires < Date.now() || !verifySignature(secret, ['url', path, expires, payload], signature)) {
    throw new HttpError(403, 'invalidSignature', 'The URL has expired, or its signature is wrong.');
  }
  return Buffer.from(payload, 'base64url').toString();
}
