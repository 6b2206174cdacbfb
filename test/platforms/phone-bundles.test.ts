import { execFile } from 'node:child_process';
import { mkdtemp, readFile, rm, stat } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import manifest from '../../package.json';

const SERVER_URL = 'https://hivelog.example.org';
const BUILD_TIMEOUT_MS = 600_000;
const HERMESC_PATH = `node_modules/hermes-compiler/hermesc/${process.platform === 'darwin' ? 'osx' : 'linux64'}-bin/hermesc`;

const runCommand = promisify(execFile);
const outputDirectory = await mkdtemp(path.join(tmpdir(), 'hivelog-bundles-'));
afterAll(() => rm(outputDirectory, { recursive: true }));

/** Runs the bundle command of a Gradle or Xcode release build. Resolves to the bundle's path. */
async function buildBundle(platform, serverUrl) {
  const bundlePath = path.join(outputDirectory, `${platform}.js`);
  const options = {
    '--platform': platform,
    '--dev': 'false',
    '--minify': 'false',
    '--entry-file': manifest.main,
    '--bundle-output': bundlePath,
    '--sourcemap-output': `${bundlePath}.map`,
  };
  await runCommand('npx', ['expo', 'export:embed', ...Object.entries(options).flat()], {
    env: {
      ...process.env,
      NODE_ENV: 'production',
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_NO_DOTENV: '1',
      EXPO_PUBLIC_SERVER_URL: serverUrl,
    },
  });
  return bundlePath;
}

describe.each(['android', 'ios'])('the %s release bundle', (platform) => {
  let bundlePath;
  let modulePaths;

  beforeAll(async () => {
    bundlePath = await buildBundle(platform, SERVER_URL);
    modulePaths = JSON.parse(await readFile(`${bundlePath}.map`, 'utf8')).sources;
  }, BUILD_TIMEOUT_MS);

  test('compiles to Hermes bytecode', { timeout: BUILD_TIMEOUT_MS }, async () => {
    // -O0 skips the optimizer, which takes most of the compile time.
    await runCommand(HERMESC_PATH, ['-w', '-O0', '-emit-binary', '-out', `${bundlePath}.hbc`, bundlePath]);
    expect((await stat(`${bundlePath}.hbc`)).size).toBeGreaterThan(0);
  });

  test('contains the configured server URL', async () => {
    expect((await readFile(bundlePath, 'utf8')).includes(`serverUrl: "${SERVER_URL}"`)).toBe(true);
  });

  test('contains no browser, server or development module', () => {
    const forbiddenPath =
      /^\/(dev|test|src\/server|platforms\/(browser|server))\/|\/(react-native-web|react-dom|lokijs)\//;
    expect(modulePaths).toContain(`/${manifest.main}`);
    expect(modulePaths.filter((modulePath) => forbiddenPath.test(modulePath))).toEqual([]);
  });

  test('contains the build of joi that needs no Node module', () => {
    expect(modulePaths).toContain('/node_modules/joi/dist/joi-browser.min.js');
  });
});

test.each([
  ['is missing', undefined],
  ['uses cleartext HTTP', 'http://hivelog.example.org'],
  ['has a trailing slash', `${SERVER_URL}/`],
])('a release build fails when the server URL %s', async (_description, serverUrl) => {
  await expect(buildBundle('android', serverUrl)).rejects.toThrow(`EXPO_PUBLIC_SERVER_URL is "${serverUrl ?? ''}"`);
});
