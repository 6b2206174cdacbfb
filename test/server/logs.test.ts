import { expect, it, onTestFinished } from 'vitest';
import { createEmail, readSignInCode } from '../support/api-user';
import { startTestServer } from '../support/test-server';

const lines = [];
const server = await startTestServer({
  settings: { logLevel: 'info' },
  services: { logStream: { write: (line) => lines.push(line) } },
});

/** Leaves out the numbers that the logger measures, whose digits could match a code by chance. */
const listEntries = () => lines.map((line) => ({ ...JSON.parse(line), time: 0, pid: 0, responseTime: 0 }));
const getLogText = () => JSON.stringify(listEntries());

it('logs a request by its route, without its path or query', async () => {
  const user = await server.signIn();
  await user.sendRequest('GET', '/hives/PathValue1234567/readings?lat=45.7641');
  expect(listEntries().map((entry) => entry.req)).toContainEqual({ method: 'GET', route: '/hives/:id/readings' });
  expect(getLogText()).not.toMatch(/PathValue|45\.7641/);
});

it('logs no email, code or token of a sign-in', async () => {
  const { email, session } = await server.signIn();
  const secrets = [email, await readSignInCode(server.url, email), session.accessToken, session.refreshToken];
  expect(secrets.filter((secret) => getLogText().includes(secret))).toEqual([]);
});

it('logs the constraint that refused a row, without the row', async () => {
  const { pool } = server.context;
  await pool.query("alter table records add constraint no_apiaries check (type <> 'apiaries')");
  onTestFinished(() => pool.query('alter table records drop constraint no_apiaries'));
  await expect((await server.signIn()).createApiary('Hidden orchard')).rejects.toThrow('internalError');
  expect(listEntries().findLast((entry) => entry.err).err).toMatchObject({ code: '23514', constraint: 'no_apiaries' });
  expect(getLogText()).not.toMatch(/Hidden orchard|45\.76/);
});

it('redacts the value that a PostgreSQL message quotes', async () => {
  const error = await server.context.pool.query('select $1::int', ['say "private" words']).catch((cause) => cause);
  server.context.log.error({ err: error }, 'Query failed');
  expect(listEntries().at(-1).err.code).toBe('22P02');
  expect(getLogText()).not.toMatch(/private\W+words/);
});

it("redacts the email in a mail server's refusal, and in its cause", () => {
  const email = createEmail();
  const error = new Error(`550 <${email}> unknown`, { cause: new Error(`RCPT TO ${email}`) });
  server.context.log.error({ err: Object.assign(error, { rejected: [email] }) }, 'Sending failed');
  expect(listEntries().at(-1).err.message).toBe('550 [redacted] unknown');
  expect(getLogText()).not.toContain(email);
});

it.each([
  ['No data at 45.7641, 4.8357.', 'No data at [redacted], [redacted].'],
  ['GET /v1/forecast?apikey=abc failed', 'GET /v1/forecast[redacted] failed'],
  ['Refused 123456', 'Refused [redacted]'],
  ['Bad token dGhpcy1pcy1hLXNlY3JldC10b2tlbg', 'Bad token [redacted]'],
  ['connect ECONNREFUSED 127.0.0.1:5432', 'connect ECONNREFUSED 127.0.0.1:5432'],
])('logs the message %s as %s', (message, expected) => {
  server.context.log.warn(message);
  expect(listEntries().at(-1).msg).toBe(expected);
});

it('logs a failed job by its name, without its payload', async () => {
  const { pool } = server.context;
  await pool.query('alter table used_nonces rename to hidden_nonces');
  onTestFinished(() => pool.query('alter table hidden_nonces rename to used_nonces'));
  await pool.query("select graphile_worker.add_job('deleteExpiredCredentials', $1)", [{ note: 'Payload text' }]);
  await expect
    .poll(listEntries, { timeout: 30_000 })
    .toContainEqual(expect.objectContaining({ msg: 'Job failed', job: 'deleteExpiredCredentials' }));
  expect(getLogText()).not.toContain('Payload text');
});
