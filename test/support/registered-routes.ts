import { subscribe } from 'node:diagnostics_channel';

// By instance, because the stand-in sign-in providers are Fastify servers too.
const routesByInstance = new Map();
subscribe('fastify.initialization', ({ fastify }) => {
  const routes = [];
  routesByInstance.set(fastify, routes);
  fastify.addHook('onRoute', ({ method, url, schema = {} }) => {
    if (method !== 'HEAD' && !/^\/dev(\/|$)/.test(url)) routes.push({ name: `${method} ${url}`, method, url, schema });
  });
});

/** Lists the production routes of a server that started after this module was imported. */
export const listRegisteredRoutes = (server) => routesByInstance.get(server.router);
