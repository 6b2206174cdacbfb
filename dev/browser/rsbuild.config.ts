import { mergeRsbuildConfig } from '@rsbuild/core';
import productionConfig from '../../platforms/browser/rsbuild.config';

export default mergeRsbuildConfig(productionConfig, {
  source: { entry: { index: './dev/browser/main.ts' } },
  output: { distPath: { root: process.env.APP_DIR } },
});
