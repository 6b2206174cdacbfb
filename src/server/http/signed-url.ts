import Joi from 'joi';
import { MINUTE_MS } from '../../domain/time';
import { signMessage, verifySignature } from '../signatures';
import { HttpError } from './http-error';

const SIGNED_URL_VALIDITY_MS = 10 * MINUTE_MS;

interface UrlSignature {
  expires: number;
  signature: string;
}

export const signedUrlQuery = Joi.object<UrlSignature>({
  expires: Joi.number().integer().required(),
  signature: Joi.string().max(100).required(),
});

/** Returns a relative URL that opens `path` without an access token, for ten minutes. */
export function signUrl(secret: string, path: string): string {
  const expires = Date.now() + SIGNED_URL_VALIDITY_MS;
  return `${path}?expires=${expires}&signature=${signMessage(secret, ['url', path, expires])}`;
}

/** @throws HttpError 403 */
export function verifySignedUrl(secret: string, { url, query }: { url: string; query: UrlSignature }): void {
  const [path = ''] = url.split('?');
  if (query.expires < Date.now() || !verifySignature(secret, ['url', path, query.expires], query.signature)) {
    throw new HttpError(403, 'invalidSignature', 'The URL has expired, or its signature is wrong.');
  }
}
