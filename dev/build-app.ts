import { spawn } from 'node:child_process';
import { existsSync } from 'node:fs';
import { rm } from 'node:fs/promises';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';

const POLL_INTERVAL_MS = 100;

/**
 * Builds the browser app from the dev entry, and resolves after the first build. It is a real build, service worker
 * included, so that offline behaviour is the production one. A child process keeps Vite's memory out of the server's.
 */
export async function buildDevApp(outputDirectory: string, { isWatching }: { isWatching: boolean }): Promise<void> {
  const lastOutputFile = path.join(outputDirectory, 'sw.js');
  await rm(lastOutputFile, { force: true });
  const viteArguments = [
    'build',
    'dev/browser',
    '--config',
    'platforms/browser/vite.config.ts',
    '--logLevel',
    'error',
    '--outDir',
    outputDirectory,
  ];
  const vite = spawn(
    process.execPath,
    ['node_modules/vite/bin/vite.js', ...viteArguments, ...(isWatching ? ['--watch'] : [])],
    { stdio: ['ignore', 'inherit', 'inherit'] },
  );
  process.on('exit', () => vite.kill());

  while (!existsSync(lastOutputFile)) {
    if (vite.exitCode !== null) throw new Error(`The browser build exited with status ${vite.exitCode}.`);
    await sleep(POLL_INTERVAL_MS);
  }
}
