import { expect } from 'vitest';
import { TestScale } from './scales';

/** A new user whose first hive has a scale. */
export async function createScaleOwner(server, hiveNames = ['H1', 'H2']) {
  const user = await server.signIn();
  const apiary = await user.createApiary('Orchard', hiveNames);
  return { user, ...apiary, scale: await TestScale.pairWithHive(user, apiary.hiveId) };
}

/** Waits until every stored reading has been evaluated and its pushes sent. Timers set for later do not count. */
export async function waitForDetection({ context }) {
  const text =
    "select task_identifier, last_error from graphile_worker.jobs where run_at < now() + interval '1 minute'";
  await expect.poll(async () => (await context.pool.query(text)).rows, { timeout: 30_000, interval: 20 }).toEqual([]);
}

/** Runs now the jobs that are set for later. */
export async function fireTimers(server) {
  await server.context.pool.query(
    'select graphile_worker.reschedule_jobs(array(select id from graphile_worker.jobs), now())',
  );
  await waitForDetection(server);
}

export async function fetchSeries(user, hiveId, from, to, timeZone = 'UTC') {
  return (await user.sendRequest('GET', `/hives/${hiveId}/readings?from=${from}&to=${to}&timeZone=${timeZone}`)).body;
}
