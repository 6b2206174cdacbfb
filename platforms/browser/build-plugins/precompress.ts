import { gzipSync } from 'node:zlib';
import type { RsbuildPlugin } from '@rsbuild/core';

/** Writes a `.gz` file beside each script and style sheet, which the server sends in its place. */
export const precompressPlugin: RsbuildPlugin = {
  name: 'precompress',
  setup(api) {
    api.processAssets({ stage: 'optimize-transfer' }, ({ assets, compilation, sources }) => {
      for (const [fileName, asset] of Object.entries(assets)) {
        if (/\.(js|css)$/.test(fileName))
          compilation.emitAsset(`${fileName}.gz`, new sources.RawSource(gzipSync(asset.buffer(), { level: 9 })));
      }
    });
  },
};
