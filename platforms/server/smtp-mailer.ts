import nodemailer from 'nodemailer';
import type { Mailer } from '../../src/server/services';

const IMPLICIT_TLS_PORT = 465;
const SUBMISSION_PORT = 587;
const SMTP_TIMEOUT_MS = 10_000;
const LOOPBACK_HOSTS = ['localhost', '127.0.0.1', '::1'];

/** @param smtpUrl `smtp://user:password@host:port`, with percent-encoded credentials */
export function createSmtpMailer(smtpUrl: string, from: string): Mailer {
  const url = new URL(smtpUrl);
  const host = url.hostname.replace(/^\[|\]$/g, '');
  const port = Number(url.port) || (url.protocol === 'smtps:' ? IMPLICIT_TLS_PORT : SUBMISSION_PORT);
  // Traffic to a relay on the same machine crosses no network, and such relays rarely have a valid certificate.
  const isLoopback = LOOPBACK_HOSTS.includes(host);
  const transport = nodemailer.createTransport({
    host,
    port,
    secure: port === IMPLICIT_TLS_PORT,
    requireTLS: !isLoopback,
    ignoreTLS: isLoopback,
    auth: url.username ? { user: decodeURIComponent(url.username), pass: decodeURIComponent(url.password) } : undefined,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });
  return {
    async sendMail({ to, subject, text }) {
      await transport.sendMail({ from, to: { name: '', address: to }, subject, text });
    },
  };
}
