import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { text } from 'node:stream/consumers';
import { AwsClient } from 'aws4fetch';
import { afterAll, vi } from 'vitest';
import { createId } from '../../src/server/create-id';
import { findFreePorts } from './free-ports';

const PORT_FLAGS = ['master', 'volume', 'filer', 's3'].flatMap((name) => [`-${name}.port`, `-${name}.port.grpc`]);

/** The object proves that a volume is writable, which happens later than the API starts responding. */
async function createBucket({ bucketUrl, ...credentials }) {
  const client = new AwsClient({ ...credentials, service: 's3', retries: 0 });
  await client.fetch(bucketUrl, { method: 'PUT' });
  const response = await client.fetch(`${bucketUrl}/ready`, { method: 'PUT', body: 'ready' });
  if (!response.ok) throw new Error(await response.text());
}

/** Runs the `weed` on PATH, on loopback, until the end of the file. Resolves to the `S3Settings` of a new bucket. */
export async function startSeaweedFs() {
  const directory = await mkdtemp(path.join(tmpdir(), 'hivelog-s3-'));
  const [accessKey, secretKey] = [createId(), createId()];
  const identity = { name: 'test', credentials: [{ accessKey, secretKey }], actions: ['Admin'] };
  await writeFile(path.join(directory, 's3.json'), JSON.stringify({ identities: [identity] }));

  const ports = await findFreePorts(PORT_FLAGS.length);
  const flags = [
    ...PORT_FLAGS.map((flag, index) => `${flag}=${ports[index]}`),
    '-ip=127.0.0.1',
    '-ip.bind=127.0.0.1',
    '-master.telemetry=false',
    '-master.volumeSizeLimitMB=64',
    '-volume.max=32',
    `-dir=${directory}`,
    `-filer.localSocket=${directory}/filer.sock`,
    '-s3',
    `-s3.config=${directory}/s3.json`,
    `-s3.localSocket=${directory}/s3.sock`,
    '-s3.port.iceberg=0',
  ];
  const weed = spawn('weed', ['-logtostderr', 'server', ...flags], {
    cwd: directory,
    // It would take AWS_ variables as further credentials.
    env: { PATH: process.env.PATH },
    stdio: ['ignore', 'ignore', 'pipe'],
  });
  await once(weed, 'spawn');
  const log = text(weed.stderr);

  async function stopSeaweedFs() {
    weed.kill('SIGKILL');
    await log;
    await rm(directory, { recursive: true });
  }

  const bucketUrl = `http://127.0.0.1:${ports[PORT_FLAGS.indexOf('-s3.port')]}/hivelog`;
  const settings = { bucketUrl, region: 'us-east-1', accessKeyId: accessKey, secretAccessKey: secretKey };
  try {
    await vi.waitFor(() => createBucket(settings), { timeout: 90_000, interval: 250 });
  } catch (cause) {
    await stopSeaweedFs();
    throw new Error(`SeaweedFS did not start:\n${await log}`, { cause });
  }
  afterAll(stopSeaweedFs);
  return settings;
}
