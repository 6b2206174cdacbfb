import { defineConfig, type Rspack } from '@rsbuild/core';
import { precompressPlugin } from './build-plugins/precompress';
import { PUSH_WORKER_NAME, serviceWorkerPlugin } from './build-plugins/service-worker';

const isUnnamedChunk = (chunk: Rspack.Chunk) => !chunk.name;

// The output must stay classic scripts: Chromium keeps the bytecode of no module that a service worker serves.
export default defineConfig({
  source: {
    entry: {
      index: './platforms/browser/main.ts',
      [PUSH_WORKER_NAME]: { import: './platforms/browser/push-worker/main.ts', filename: '[name].js', html: false },
    },
    define: { __DEV__: 'false' },
  },
  resolve: {
    alias: { 'react-native$': 'react-native-web' },
    // React Native libraries ship their browser code as `.web.js` files.
    extensions: ['.web.js', '.mjs', '.js', '.ts', '.tsx', '.json'],
  },
  html: { template: './platforms/browser/index.html' },
  server: { publicDir: { name: './platforms/browser/public' } },
  output: {
    distPath: { root: 'dist/browser', js: 'assets', css: 'assets', font: 'assets', image: 'assets' },
    cleanDistPath: true,
    overrideBrowserslist: ['chrome >= 111', 'firefox >= 114', 'safari >= 16.4'],
  },
  // Every dynamic import without a `webpackChunkName` goes into one file.
  splitChunks: {
    preset: 'none',
    cacheGroups: {
      default: false,
      defaultVendors: false,
      screens: { name: 'screens', chunks: isUnnamedChunk, enforce: true },
    },
  },
  tools: {
    swc: { jsc: { transform: { react: { runtime: 'automatic' } } } },
    // React Navigation's ES modules load react-native-screens with `require`.
    rspack: { module: { rules: [{ test: /@react-navigation.+\.js$/, type: 'javascript/auto' }] } },
  },
  plugins: [precompressPlugin, serviceWorkerPlugin],
});
