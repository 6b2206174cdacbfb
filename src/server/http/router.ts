import type { IncomingMessage, Server, ServerResponse } from 'node:http';
import compress from '@fastify/compress';
import rateLimit from '@fastify/rate-limit';
import Fastify, {
  type FastifyBaseLogger,
  type FastifyError,
  type FastifyInstance,
  type FastifyReply,
  type FastifyRequest,
  type FastifyTypeProvider,
} from 'fastify';
import type Joi from 'joi';
import { MINUTE_MS } from '../../domain/time';
import { buildLoggerOptions } from '../logging';
import type { LogStream } from '../services';
import type { ServerSettings } from '../settings';
import { HttpError } from './http-error';
import { registerSecurityHeaders } from './security-headers';

/** Types a route's body, query and params from its `Joi.object<Shape>()` schemas. */
interface JoiTypeProvider extends FastifyTypeProvider {
  validator: this['schema'] extends Joi.AnySchema<infer Value> ? Value : unknown;
}

export type Router = FastifyInstance<Server, IncomingMessage, ServerResponse, FastifyBaseLogger, JoiTypeProvider>;

/** Bounds the time to receive a whole request. A photo on a weak signal takes minutes. */
const REQUEST_TIMEOUT_MS = 10 * MINUTE_MS;
const IDLE_CHECK_INTERVAL_MS = 100;
/** A message may quote the request, whose size must not decide the size of the response. */
const MAX_ERROR_MESSAGE_LENGTH = 500;

const CLIENT_ERROR_CODES: Record<number, string> = {
  404: 'notFound',
  413: 'tooLarge',
  415: 'unsupportedMediaType',
  429: 'rateLimited',
};

function sendError(error: FastifyError | HttpError, request: FastifyRequest, reply: FastifyReply) {
  const { statusCode = 500 } = error;
  const message = String(error.message).slice(0, MAX_ERROR_MESSAGE_LENGTH);
  if (error instanceof HttpError) return reply.code(statusCode).send({ code: error.code, message });
  if (statusCode < 500) {
    return reply.code(statusCode).send({ code: CLIENT_ERROR_CODES[statusCode] ?? 'invalidRequest', message });
  }
  request.log.error({ err: error }, 'Request failed');
  return reply.code(500).send({ code: 'internalError', message: 'Internal server error.' });
}

/** Node keeps a connection that was busy at `close()` open for the whole keep-alive timeout. */
function closeConnectionsWhenIdle(server: Server): void {
  if (!server.listening) return;
  const timer = setInterval(() => server.closeIdleConnections(), IDLE_CHECK_INTERVAL_MS);
  server.once('close', () => clearInterval(timer));
}

export async function createRouter(settings: ServerSettings, logStream?: LogStream): Promise<Router> {
  const router = Fastify({
    logger: buildLoggerOptions(settings.logLevel, logStream),
    trustProxy: settings.trustedProxies ?? false,
    requestTimeout: REQUEST_TIMEOUT_MS,
    frameworkErrors: sendError,
  }).withTypeProvider<JoiTypeProvider>();
  router.addHook('preClose', async () => closeConnectionsWhenIdle(router.server));

  router.setValidatorCompiler<Joi.Schema>(({ schema, httpPart = 'request' }) => {
    const requiredSchema = schema.required().label(httpPart);
    return (data) => requiredSchema.validate(data);
  });
  router.setErrorHandler(sendError);

  // Many clients send this content type on every request, also on a DELETE or a POST that has no body.
  const parseJson = router.getDefaultJsonParser('error', 'error');
  router.addContentTypeParser<string>('application/json', { parseAs: 'string' }, (request, body, done) =>
    body === '' ? done(null, undefined) : parseJson(request, body, done),
  );

  registerSecurityHeaders(router, settings.mapTileUrl);
  await router.register(rateLimit, { max: settings.rateLimits.requestsPerMinutePerAddress, timeWindow: MINUTE_MS });
  await router.register(compress, { encodings: ['gzip'], zlibOptions: { level: 1 }, globalDecompression: false });
  return router;
}
