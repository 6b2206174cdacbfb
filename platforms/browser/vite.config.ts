import path from 'node:path';
import react from '@vitejs/plugin-react';
import { defineConfig, type Plugin } from 'vite';
import { compression } from 'vite-plugin-compression2';
import { VitePWA } from 'vite-plugin-pwa';

const PAPER_COLOR = '#FBF7EF';
const PUSH_WORKER_FILE_NAME = 'push-worker.js';

const pushWorkerPlugin: Plugin = {
  name: 'push-worker',
  buildStart() {
    const id = path.join(import.meta.dirname, 'push-worker/main.ts');
    this.emitFile({ type: 'chunk', id, fileName: PUSH_WORKER_FILE_NAME });
  },
};

export default defineConfig({
  root: import.meta.dirname,
  publicDir: path.join(import.meta.dirname, 'public'),
  define: { global: 'globalThis', __DEV__: 'false' },
  resolve: {
    alias: [{ find: /^react-native$/, replacement: 'react-native-web' }],
    // React Native libraries ship their browser code as `.web.js` files.
    extensions: ['.web.js', '.mjs', '.js', '.ts', '.tsx', '.json'],
  },
  // WatermelonDB is CommonJS with `__esModule`, and Metro reads its default exports that way too.
  legacy: { inconsistentCjsInterop: true },
  build: {
    outDir: '../../dist/browser',
    emptyOutDir: true,
    chunkSizeWarningLimit: 1200,
    rolldownOptions: { moduleTypes: { '.js': 'jsx' } },
  },
  plugins: [
    react(),
    pushWorkerPlugin,
    compression({ algorithms: ['gzip'] }),
    VitePWA({
      registerType: 'autoUpdate',
      injectRegister: 'script-defer',
      workbox: {
        importScripts: [PUSH_WORKER_FILE_NAME],
        skipWaiting: true,
        clientsClaim: true,
        globPatterns: ['**/*.{js,css,html,svg,woff2,wasm}'],
        // URLs that the server handles itself must not open the app.
        navigateFallbackDenylist: [/^\/(dev|health|ready)\b/, /^[^?]*\.\w+(\?|$)/],
      },
      manifest: {
        name: 'Hivelog',
        short_name: 'Hivelog',
        description: 'A hive log that works with no signal.',
        theme_color: PAPER_COLOR,
        background_color: PAPER_COLOR,
        icons: [
          { src: '/icon-192.png', sizes: '192x192', type: 'image/png' },
          { src: '/icon-512.png', sizes: '512x512', type: 'image/png' },
          { src: '/icon-512.png', sizes: '512x512', type: 'image/png', purpose: 'maskable' },
        ],
      },
    }),
  ],
});
