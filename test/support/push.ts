import { expect } from 'vitest';

const PUSH_JOBS_SQL = `select id from graphile_worker.jobs where task_identifier ~ '^(dispatch|deliver)(Notification|Reminder)$'`;

/** Runs every queued reminder and push now, retries included, and waits until none is left. */
export async function drainPushJobs({ context: { pool } }) {
  async function expediteJobs() {
    await pool.query(`select 1 from graphile_worker.reschedule_jobs(array(${PUSH_JOBS_SQL}), run_at := now())`);
    await pool.query('notify "jobs:insert"');
    return (await pool.query(PUSH_JOBS_SQL)).rowCount;
  }
  await expect.poll(expediteJobs, { interval: 20, timeout: 30_000 }).toBe(0);
}

/** A `PushSender` that records each attempt. */
export class RecordingSender {
  attempts = [];
  handlersByToken = new Map();

  isValidToken = (token) => token !== 'malformed';

  sendPush = async (token, message) => {
    this.attempts.push({ token, message });
    return (await this.handlersByToken.get(token)?.shift()?.()) ?? { status: 'accepted' };
  };

  /** The next attempts for `token` call `handlers` in turn. Later ones are accepted. */
  queueHandlers(token, ...handlers) {
    this.handlersByToken.set(token, handlers);
  }

  listTitles(token) {
    return this.attempts.filter((attempt) => attempt.token === token).map(({ message }) => message.title);
  }
}

/** Registers an FCM token for the session of `user`, and resolves to it. */
export async function registerToken(user, token = crypto.randomUUID()) {
  expect((await user.sendRequest('POST', '/notifications/token', { platform: 'fcm', token })).status).toBe(200);
  return token;
}

export const ALERT_MESSAGE = {
  category: 'alert',
  title: 'Ruche n° 1',
  body: 'Essaimage probable',
  isUrgent: true,
  collapseKey: 'alert-1',
  path: '/hives/1',
};
