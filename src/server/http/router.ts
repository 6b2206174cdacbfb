import type { IncomingMessage, Server, ServerResponse } from 'node:http';
import compress from '@fastify/compress';
import helmet from '@fastify/helmet';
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
import type { ServerSettings } from '../settings';
import { HttpError } from './http-error';

/** Types a route's body, query and params from its `Joi.object<Shape>()` schemas. */
interface JoiTypeProvider extends FastifyTypeProvider {
  validator: this['schema'] extends Joi.AnySchema<infer Value> ? Value : unknown;
}

export type Router = FastifyInstance<Server, IncomingMessage, ServerResponse, FastifyBaseLogger, JoiTypeProvider>;

const CLIENT_ERROR_CODES: Record<number, string> = {
  404: 'notFound',
  413: 'tooLarge',
  415: 'unsupportedMediaType',
  429: 'rateLimited',
};

function sendError(error: FastifyError | HttpError, request: FastifyRequest, reply: FastifyReply) {
  const { statusCode = 500, message } = error;
  if (error instanceof HttpError) return reply.code(statusCode).send({ code: error.code, message });
  if (statusCode < 500) {
    return reply.code(statusCode).send({ code: CLIENT_ERROR_CODES[statusCode] ?? 'invalidRequest', message });
  }
  request.log.error({ err: error }, 'Request failed');
  return reply.code(500).send({ code: 'internalError', message: 'Internal server error.' });
}

export async function createRouter(settings: ServerSettings): Promise<Router> {
  const router = Fastify({
    logger: {
      level: settings.logLevel,
      // Query strings hold coordinates and URL signatures.
      serializers: { req: ({ method, url }) => ({ method, url: url.split('?')[0] }) },
    },
  }).withTypeProvider<JoiTypeProvider>();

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

  await router.register(helmet, {
    contentSecurityPolicy: {
      useDefaults: false,
      directives: {
        defaultSrc: ["'self'"],
        baseUri: ["'none'"],
        objectSrc: ["'none'"],
        frameAncestors: ["'none'"],
        formAction: ["'self'"],
        // react-native-web injects its style sheet at run time.
        styleSrc: ["'self'", "'unsafe-inline'"],
        imgSrc: ["'self'", 'blob:', 'data:', new URL(settings.mapTileUrl).origin],
      },
    },
    // OpenStreetMap's tile policy requires a Referer.
    referrerPolicy: { policy: 'strict-origin' },
  });
  await router.register(rateLimit, { max: settings.rateLimits.requestsPerMinutePerAddress, timeWindow: MINUTE_MS });
  await router.register(compress, { encodings: ['gzip'], zlibOptions: { level: 1 }, globalDecompression: false });
  return router;
}
