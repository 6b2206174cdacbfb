import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createInterface } from 'node:readline';
import { createTemporaryDatabase } from '../../../dev/databases';

function readServerUrl(devServer) {
  return new Promise((resolve, reject) => {
    devServer.on('exit', (status) => reject(new Error(`The dev server exited with status ${status}.`)));
    createInterface(devServer.stdout).on('line', (line) => {
      const [, url] = /running at (\S+)/.exec(line) ?? [];
      if (url) resolve(url);
    });
  });
}

/** Runs the dev entry on its own database, data directory and port. Resolves to the teardown function. */
export default async function startDevServer() {
  const { databaseUrl, dropDatabase } = await createTemporaryDatabase();
  const dataDirectory = await mkdtemp(path.join(tmpdir(), 'hivelog-'));
  const devServer = spawn(process.execPath, ['--import', 'tsx', 'dev/main.ts'], {
    env: { ...process.env, DATABASE_URL: databaseUrl, DATA_DIR: dataDirectory, PORT: '0' },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exit = once(devServer, 'exit');

  async function stopDevServer() {
    devServer.kill();
    await exit;
    await dropDatabase();
    await rm(dataDirectory, { recursive: true });
  }

  try {
    process.env.TEST_SERVER_URL = await readServerUrl(devServer);
  } catch (error) {
    await stopDevServer();
    throw error;
  }
  return stopDevServer;
}
