import { defineConfig } from 'vitest/config';

/** These replace modules or globals. The other files share each worker's loaded modules, which saves seconds a file. */
const ISOLATED_FILES = ['test/app/**/*.test.ts', 'test/data/simulation.test.ts'];

function defineProject(
  name: string,
  adapter: string,
  options: { include: string[]; exclude?: string[]; isolate: boolean },
) {
  return { extends: true, test: { name, provide: { adapter }, ...options } };
}

export default defineConfig({
  test: {
    testTimeout: 60_000,
    hookTimeout: 60_000,
    expect: { poll: { timeout: 30_000 } },
    unstubEnvs: true,
    // Workers often wait for PostgreSQL, so two cores keep three busy. More could exceed its default of 100 connections.
    maxWorkers: 3,
    globalSetup: ['test/support/template-database.ts'],
    setupFiles: ['test/support/setup.ts'],
    projects: [
      defineProject('node', 'loki', {
        include: ['test/{domain,server,data}/**/*.test.ts'],
        exclude: ISOLATED_FILES,
        isolate: false,
      }),
      defineProject('isolated', 'loki', { include: ISOLATED_FILES, isolate: true }),
      defineProject('platforms', 'sqlite', { include: ['test/{data,platforms}/**/*.test.ts'], isolate: true }),
    ],
  },
});
