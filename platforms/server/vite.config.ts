import { defineConfig } from 'vite';

export default defineConfig({
  publicDir: false,
  build: {
    ssr: true,
    target: 'node20',
    outDir: 'dist/server',
    rolldownOptions: {
      input: [
        'platforms/server/main.ts',
        'platforms/server/import-worker.ts',
        'platforms/server/restore.ts',
        'platforms/server/register-scales.ts',
      ],
    },
  },
});
