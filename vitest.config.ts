import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    testTimeout: 60_000,
    hookTimeout: 60_000,
    setupFiles: ['test/support/setup.ts'],
    projects: [
      {
        extends: true,
        test: { name: 'node', include: ['test/{domain,app,server,data}/**/*.test.ts'], provide: { adapter: 'loki' } },
      },
      {
        extends: true,
        test: { name: 'platforms', include: ['test/{data,platforms}/**/*.test.ts'], provide: { adapter: 'sqlite' } },
      },
    ],
  },
});
