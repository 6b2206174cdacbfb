import { execFile, spawn } from 'node:child_process';
import { EventEmitter, once } from 'node:events';
import { mkdtemp, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createInterface } from 'node:readline';
import { text } from 'node:stream/consumers';
import { promisify } from 'node:util';
import { SMTPServer } from 'smtp-server';
import { afterAll, beforeAll, describe, expect, it, vi } from 'vitest';
import { createTemporaryDatabase } from '../../dev/databases';
import { MINUTE_MS } from '../../src/domain/time';
import { ApiUser, createEmail, sendRequest } from '../support/api-user';
import { findFreePorts } from '../support/free-ports';
import { createJpeg } from '../support/jpeg';
import { listenOnLoopback } from '../support/loopback-server';

/** Emits `mail` with the message and the function that accepts it. */
const inbox = new EventEmitter();
const smtp = new SMTPServer({
  disabledCommands: ['STARTTLS', 'AUTH'],
  onData: async (stream, _session, acceptMail) => inbox.emit('mail', await text(stream), acceptMail),
});

const { databaseUrl, dropDatabase } = await createTemporaryDatabase();
const VARIABLES = {
  DATABASE_URL: databaseUrl,
  SECRET_KEY: 'secret'.repeat(8),
  DATA_DIR: await mkdtemp(path.join(tmpdir(), 'hivelog-')),
  SMTP_URL: `smtp://127.0.0.1:${await listenOnLoopback(smtp.server)}`,
  MAIL_FROM: 'hivelog@example.org',
};
/** Leaves out the developer's own settings, and vitest's NODE_ENV. */
const INHERITED_VARIABLES = Object.fromEntries(
  Object.entries(process.env).filter(([name]) => /^(PATH|HOME|PG[A-Z]+)$/.test(name)),
);

const runScript = (name, variables = {}) =>
  promisify(execFile)('npm', ['run', '--silent', name], { env: { ...INHERITED_VARIABLES, ...variables } });

/** Resolves to the error output of an `npm start` that exits with status 1. */
async function captureStartError(variables) {
  const { code, stderr } = await runScript('start', variables).catch((error) => error);
  if (code !== 1) throw new Error(`npm start exited with status ${code}: ${stderr}`);
  return stderr;
}

function startServer() {
  const env = { ...INHERITED_VARIABLES, ...VARIABLES, PORT: '0' };
  const npm = spawn('npm', ['start'], { env, stdio: ['ignore', 'pipe', 'inherit'] });
  const exitStatus = once(npm, 'exit').then(([status]) => status);
  const stopServer = () => {
    npm.kill('SIGTERM');
    return exitStatus;
  };
  return new Promise((resolve, reject) => {
    npm.on('exit', (status) => reject(new Error(`npm start exited with status ${status}.`)));
    createInterface(npm.stdout).on('line', (line) => {
      const [, url] = /listening at ([^"]+)/.exec(line) ?? [];
      if (url) resolve({ url, stopServer });
    });
  });
}

beforeAll(async () => void (await runScript('build')), 10 * MINUTE_MS);

afterAll(async () => {
  await dropDatabase();
  await rm(VARIABLES.DATA_DIR, { recursive: true });
});

describe('a refused start', () => {
  it('names every missing variable, the secret included', async () => {
    const message = await captureStartError({});
    expect(message.match(/\w+(?=" is required)/g).sort()).toEqual(Object.keys(VARIABLES).sort());
  });

  it('names every invalid variable, without its value', async () => {
    const invalidVariables = { DATABASE_URL: 'hunter2', SECRET_KEY: 'hunter2', TRUSTED_PROXIES: 'hunter2' };
    const message = await captureStartError({ ...VARIABLES, ...invalidVariables });
    expect(message.match(/(?<=^ {2}")\w+/gm).sort()).toEqual(Object.keys(invalidVariables));
    expect(message).not.toContain('hunter2');
  });

  it('explains an unreachable PostgreSQL, without the password or a stack trace', async () => {
    const [port] = await findFreePorts(1);
    const message = await captureStartError({ ...VARIABLES, DATABASE_URL: `postgres://a:hunter2@127.0.0.1:${port}/b` });
    expect(message).toContain(`Cannot connect to PostgreSQL at 127.0.0.1:${port}`);
    expect(message).not.toMatch(/hunter2|^ +at /m);
  });

  it('explains a DATA_DIR that cannot be written', async () => {
    expect(await captureStartError({ ...VARIABLES, DATA_DIR: import.meta.filename })).toContain('Check DATA_DIR');
  });
});

describe('the running server', () => {
  let server;

  beforeAll(async () => {
    server = await startServer();
    return server.stopServer;
  });

  const fetchPage = (pagePath) => fetch(server.url + pagePath, { headers: { accept: 'text/html' } });
  const fetchHeaders = async (filePath) => (await fetch(server.url + filePath, { method: 'HEAD' })).headers;

  async function signInByMail() {
    const email = createEmail();
    const codeRequest = sendRequest(server.url, 'POST', '/auth/code', { email });
    const [message, acceptMail] = await once(inbox, 'mail');
    acceptMail();
    await codeRequest;
    const [code] = /(?<=Your code is )\d{6}/.exec(message);
    return new ApiUser(server.url, (await sendRequest(server.url, 'POST', '/auth/verify', { email, code })).body);
  }

  it('signs in by SMTP, and stores a photo under DATA_DIR', async () => {
    const jpeg = await createJpeg();
    const user = await signInByMail();
    const visitId = await user.saveRecord('visits', { hiveId: (await user.createApiary()).hiveId, at: 0 });
    await user.sendRequest('PUT', `/media/${await user.saveRecord('photos', { visitId })}`, jpeg);
    const [{ storagePath }] = await user.pullRows('photos');
    expect(await readFile(path.join(VARIABLES.DATA_DIR, storagePath))).toEqual(jpeg);
  });

  it('serves the app at any page address, and its script compressed and cached for a year', async () => {
    const [scriptPath] = /\/assets\/[^"]+\.js/.exec(await (await fetchPage('/hives/unknown')).text());
    expect(Object.fromEntries(await fetchHeaders(scriptPath))).toMatchObject({
      'cache-control': 'public, max-age=31536000, immutable',
      'content-encoding': 'gzip',
    });
  });

  it.each([
    ['/', 'public, max-age=0'],
    ['/sw.js', 'public, max-age=0'],
    ['/config', 'no-store'],
    ['/assets/missing.js', 'no-store'],
  ])('serves %s with Cache-Control: %s', async (filePath, expected) => {
    expect((await fetchHeaders(filePath)).get('cache-control')).toBe(expected);
  });

  it('sends security headers, and a CSP without an unsafe source', async () => {
    expect(Object.fromEntries(await fetchHeaders('/'))).toMatchObject({
      'content-security-policy': expect.stringMatching(/^default-src 'none';(?!.*unsafe)/),
      'strict-transport-security': expect.stringContaining('max-age=31536000'),
      'x-content-type-options': 'nosniff',
      'x-frame-options': 'DENY',
    });
  });

  it.each(['GET /dev', 'GET /dev/mail', 'GET /dev/pushes', 'POST /dev/sensors'])('has no %s', async (route) => {
    expect((await sendRequest(server.url, ...route.split(' '))).status).toBe(404);
  });

  it.each(['/..%2Fserver%2Fmain.js', '/%00', '/%E0%A4', '/assets/', `/${'a'.repeat(5000)}`])(
    'refuses the file address %#',
    async (filePath) => {
      expect((await sendRequest(server.url, 'GET', filePath)).status).toBeOneOf([400, 403, 404]);
    },
  );
});

it('finishes a request in flight after SIGTERM, then exits with status 0', async () => {
  const { url, stopServer } = await startServer();
  const codeRequest = sendRequest(url, 'POST', '/auth/code', { email: createEmail() });
  const [, acceptMail] = await once(inbox, 'mail');
  const exitStatus = stopServer();
  await vi.waitFor(() => expect(sendRequest(url, 'GET', '/health')).rejects.toThrow(), { timeout: 8000 });
  acceptMail();
  expect((await codeRequest).status).toBe(200);
  expect(await exitStatus).toBe(0);
});
