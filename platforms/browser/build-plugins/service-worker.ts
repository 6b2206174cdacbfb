import path from 'node:path';
import type { RsbuildPlugin } from '@rsbuild/core';
import { generateSW } from 'workbox-build';

export const PUSH_WORKER_NAME = 'push-worker';

/** Writes `sw.js`, which stores every file of the build on the device. It is the last file that a build writes. */
export const serviceWorkerPlugin: RsbuildPlugin = {
  name: 'service-worker',
  setup(api) {
    api.onAfterBuild(async () => {
      await generateSW({
        swDest: path.join(api.context.distPath, 'sw.js'),
        globDirectory: api.context.distPath,
        globPatterns: ['**/*.{js,css,html,svg,png,woff2,webmanifest}'],
        dontCacheBustURLsMatching: /^assets\//,
        importScripts: [`${PUSH_WORKER_NAME}.js`],
        inlineWorkboxRuntime: true,
        sourcemap: false,
        skipWaiting: true,
        clientsClaim: true,
        navigateFallback: 'index.html',
        // URLs that the server handles itself must not open the app.
        navigateFallbackDenylist: [/^\/(dev|health|ready)\b/, /^[^?]*\.\w+(\?|$)/],
      });
    });
  },
};
