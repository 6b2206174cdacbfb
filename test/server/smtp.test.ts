import { text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';
import { expect, it } from 'vitest';
import { createSmtpMailer } from '../../platforms/server/smtp-mailer';
import { listenOnLoopback } from '../support/loopback-server';
import { startTestServer } from '../support/test-server';

const deliveries = [];
const smtp = new SMTPServer({
  allowInsecureAuth: true,
  disabledCommands: ['STARTTLS'],
  onAuth: ({ username, password }, _session, callback) =>
    callback(password === 'p@ss' ? null : new Error('Invalid password'), { user: username }),
  onRcptTo: ({ address }, _session, callback) =>
    callback(address.startsWith('unknown') ? new Error('No such mailbox') : null),
  async onData(stream, session, callback) {
    deliveries.push({
      user: session.user,
      recipients: session.envelope.rcptTo.map(({ address }) => address),
      message: await text(stream),
    });
    callback();
  },
});
const mailer = createSmtpMailer(
  `smtp://hivelog:p%40ss@127.0.0.1:${await listenOnLoopback(smtp.server)}`,
  'hivelog@example.org',
);
const server = await startTestServer({ services: { mailer }, settings: { logLevel: 'silent' } });

it('delivers the code over authenticated SMTP', async () => {
  await server.sendRequest('POST', '/auth/code', { email: 'keeper@example.org' });
  expect(deliveries).toEqual([
    { user: 'hivelog', recipients: ['keeper@example.org'], message: expect.stringMatching(/Your code is \d{6}/) },
  ]);
});

it('reports a refused recipient to the caller', async () => {
  expect((await server.sendRequest('POST', '/auth/code', { email: 'unknown@example.org' })).body.code).toBe(
    'mailFailed',
  );
});
