import type { Readable } from 'node:stream';
import type Joi from 'joi';
import type { Routers, ServerContext } from '../context';
import { signedUrlQuery, signUrl, verifySignedUrl } from './signed-url';

export interface DownloadFile {
  /** May contain text that a user typed. */
  fileName: string;
  mimeType: string;
  content: Buffer | Readable;
}

interface SignedDownload<Params, Source> {
  /** It must end with a file extension, or the app's service worker intercepts it: `/labels.pdf`. */
  path: string;
  /** The validated body becomes part of the URL, so it must be small, and survive a JSON round trip. */
  bodySchema: Joi.ObjectSchema<Params>;
  /** Checks access and throws an `HttpError`. It runs when the URL is issued, and again when it is opened. */
  loadSource(userId: string, params: Params): Promise<Source>;
  createFile(source: Source, params: Params): Promise<DownloadFile>;
}

/** RFC 8187 reserves four characters that `encodeURIComponent` leaves as they are. */
function formatContentDisposition(fileName: string): string {
  const encodeCharacter = (character: string) => `%${character.charCodeAt(0).toString(16)}`;
  return `attachment; filename*=UTF-8''${encodeURIComponent(fileName).replace(/['()*]/g, encodeCharacter)}`;
}

/**
 * Registers `POST path`, which needs an access token and returns `{url}`, and `GET path`, which serves the file at
 * that relative URL without a token for ten minutes.
 */
export function registerSignedDownload<Params, Source>(
  { publicRouter, userRouter }: Routers,
  { settings }: ServerContext,
  { path, bodySchema, loadSource, createFile }: SignedDownload<Params, Source>,
): void {
  userRouter.post(path, { schema: { body: bodySchema } }, async ({ caller: { userId }, body }) => {
    await loadSource(userId, body as Params);
    return { url: signUrl(settings.secret, path, JSON.stringify({ userId, params: body })) };
  });

  publicRouter.get(path, { schema: { querystring: signedUrlQuery } }, async (request, reply) => {
    const { userId, params }: { userId: string; params: Params } = JSON.parse(
      verifySignedUrl(settings.secret, request),
    );
    const { fileName, mimeType, content } = await createFile(await loadSource(userId, params), params);
    return reply
      .type(mimeType)
      .header('cache-control', 'no-store')
      .header('content-disposition', formatContentDisposition(fileName))
      .send(content);
  });
}
