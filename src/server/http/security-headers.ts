import helmet from '@fastify/helmet';
import type { FastifyInstance } from 'fastify';

const DEFAULT_HEADERS = {
  'permissions-policy': 'camera=(self), geolocation=(self), microphone=(), payment=(), usb=()',
  // Routes whose answers may be cached replace it.
  'cache-control': 'no-store',
};

export async function registerSecurityHeaders(router: FastifyInstance, mapTileUrl: string): Promise<void> {
  await router.register(helmet, {
    contentSecurityPolicy: {
      useDefaults: false,
      directives: {
        defaultSrc: ["'none'"],
        baseUri: ["'none'"],
        formAction: ["'none'"],
        frameAncestors: ["'none'"],
        connectSrc: ["'self'"],
        fontSrc: ["'self'"],
        manifestSrc: ["'self'"],
        scriptSrc: ["'self'"],
        // react-native-web injects its style sheet at run time.
        styleSrc: ["'self'", "'unsafe-inline'"],
        imgSrc: ["'self'", 'blob:', 'data:', new URL(mapTileUrl).origin],
      },
    },
    xFrameOptions: { action: 'deny' },
    // OpenStreetMap's tile policy requires a Referer.
    referrerPolicy: { policy: 'strict-origin' },
  });
  router.addHook('onRequest', (_request, reply, done) => {
    reply.headers(DEFAULT_HEADERS);
    done();
  });
}
