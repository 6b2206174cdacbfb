import type { FastifyInstance } from 'fastify';
import helmet from 'helmet';

declare module 'fastify' {
  interface FastifyContextConfig {
    /** For a route that only scales call. */
    skipsBrowserHeaders?: true;
  }
}

/** The style elements that libraries inject. When an upgrade changes one, the browser tests fail with its new hash. */
const INLINE_STYLE_HASHES = {
  reactNativeWeb: "'sha256-47DEQpj8HBSa+/TImW+5JCeuQeRkm5NMpJWZG3hSuFU='",
  reactNavigation: "'sha256-uvb21NzwV1y6pFLXjsjoIurVpftchdt/uVanOagNv8Y='",
};

const DEFAULT_HEADERS = {
  'permissions-policy': 'camera=(self), geolocation=(self), microphone=(), payment=(), usb=()',
  // Routes whose responses may be cached replace it.
  'cache-control': 'no-store',
};

export function registerSecurityHeaders(router: FastifyInstance, mapTileUrl: string): void {
  // Built once. @fastify/helmet would parse the policy again for every request.
  const setHelmetHeaders = helmet({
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
        styleSrc: ["'self'", ...Object.values(INLINE_STYLE_HASHES)],
        imgSrc: ["'self'", 'blob:', 'data:', new URL(mapTileUrl).origin],
      },
    },
    xFrameOptions: { action: 'deny' },
    // OpenStreetMap's tile policy requires a Referer.
    referrerPolicy: { policy: 'strict-origin' },
  });
  router.addHook('onRequest', (request, reply, done) => {
    if (request.routeOptions.config.skipsBrowserHeaders) return done();
    reply.headers(DEFAULT_HEADERS);
    setHelmetHeaders(request.raw, reply.raw, () => done());
  });
}
