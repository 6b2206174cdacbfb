import { spawn } from 'node:child_process';
import { existsSync } from 'node:fs';
import { rm } from 'node:fs/promises';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';

const POLL_INTERVAL_MS = 100;

/**
 * Builds the browser app from the dev entry, and resolves after the first build. It is a real build, service worker
 * included, so that offline behaviour is the production one. A child process keeps its memory out of the server's.
 */
export async function buildDevApp(outputDirectory: string, { isWatching }: { isWatching: boolean }): Promise<void> {
  const lastOutputFile = path.join(outputDirectory, 'sw.js');
  await rm(lastOutputFile, { force: true });
  const buildArguments = ['build', '--config', 'dev/browser/rsbuild.config.ts', '--log-level', 'error'];
  const bundler = spawn(
    process.execPath,
    ['node_modules/@rsbuild/core/bin/rsbuild.js', ...buildArguments, ...(isWatching ? ['--watch'] : [])],
    { env: { ...process.env, APP_DIR: outputDirectory }, stdio: ['ignore', 'inherit', 'inherit'] },
  );
  process.on('exit', () => bundler.kill());

  while (!existsSync(lastOutputFile)) {
    if (bundler.exitCode !== null) throw new Error(`The browser build exited with status ${bundler.exitCode}.`);
    await sleep(POLL_INTERVAL_MS);
  }
}
