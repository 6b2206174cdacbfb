import path from 'node:path';
import type { RsbuildPlugin } from '@rsbuild/core';
import { generateSW } from 'workbox-build';

export const PUSH_WORKER_NAME = 'push-worker';

/** Writes `sw.js`, which stores every file of the build on the device. It is the last file that a build writes. */
export const serviceWorkerPlugin: RsbuildPlugin = {
  name: 'service-worker',
  setup(api) {
    api.onAfterBuild(async ({ stats }) => {
      // Named one by one, because in watch mode the directory also holds the files of earlier builds.
      const assetNames =
        stats?.toJson({ all: false, assets: true, cachedAssets: true }).assets?.map(({ name }) => name) ?? [];
      await generateSW({
        swDest: path.join(api.context.distPath, 'sw.js'),
        globDirectory: api.context.distPath,
        globPatterns: ['*.{html,svg,png,webmanifest}', ...assetNames.filter((name) => /\.(js|css|woff2)$/.test(name))],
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
