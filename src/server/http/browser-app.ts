import path from 'node:path';
import staticFiles from '@fastify/static';
import { HttpError } from './http-error';
import type { Router } from './router';

/** Serves the built app, and its `index.html` for every page address that no route matches. */
export async function serveBrowserApp(router: Router, appDirectory: string | null): Promise<void> {
  if (appDirectory) {
    await router.register(staticFiles, { root: appDirectory, preCompressed: true });
    // File names under assets/ contain a content hash.
    await router.register(staticFiles, {
      root: path.join(appDirectory, 'assets'),
      prefix: '/assets/',
      preCompressed: true,
      immutable: true,
      maxAge: '1y',
      decorateReply: false,
    });
  }
  router.setNotFoundHandler((request, reply) => {
    const isPageRequest = request.method === 'GET' && request.headers.accept?.includes('text/html');
    if (appDirectory && isPageRequest) return reply.sendFile('index.html');
    throw new HttpError(404, 'notFound', `No route matches ${request.method} ${request.url}.`);
  });
}
