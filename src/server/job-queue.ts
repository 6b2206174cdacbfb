import { Logger, parseCronItems, type Job as QueuedJob, run } from 'graphile-worker';
import { sql } from 'kysely';
import type { Job, ServerContext } from './context';
import { createPool, type Database } from './db/connection';

const WORKER_CONCURRENCY = 4;
/** Bounds the lateness of a job with a `runAt`. Other jobs start at once. */
const POLL_INTERVAL_MS = 500;

interface EnqueueOptions {
  runAt?: Date;
  /** A waiting job with the same key is replaced. */
  jobKey?: string;
  maxAttempts?: number;
}

/** Adds a job through `db`. Inside a transaction, the job exists only if that transaction commits. */
export async function enqueueJob<Payload>(
  db: Database,
  job: Job<Payload>,
  payload: Payload,
  { runAt, jobKey, maxAttempts }: EnqueueOptions = {},
): Promise<void> {
  await sql`select 1 from graphile_worker.add_job(
    ${job.name}, ${JSON.stringify(payload)}::json,
    run_at := ${runAt ?? null}, job_key := ${jobKey ?? null}, max_attempts := ${maxAttempts ?? null}
  )`.execute(db);
}

/**
 * Deletes the waiting and failed jobs whose payload contains one of `ids`. A running job is left to finish.
 * It reads the private table, because graphile-worker's public `jobs` view omits the payload.
 */
export async function deleteJobsMentioning(db: Database, ids: string[]): Promise<void> {
  const patterns = ids.map((id) => `%${id}%`);
  await sql`select count(*) from graphile_worker.complete_jobs(array(
    select id from graphile_worker._private_jobs where payload::text like any(${patterns}::text[])
  ))`.execute(db);
}

/** Starts running `jobs`. Resolves to the function that stops the worker. */
export async function startWorker(context: ServerContext, jobs: Job[]): Promise<() => Promise<void>> {
  const pool = createPool(context.settings.databaseUrl, context.log, { max: WORKER_CONCURRENCY + 1 });
  const runner = await run({
    pgPool: pool,
    concurrency: WORKER_CONCURRENCY,
    pollInterval: POLL_INTERVAL_MS,
    noHandleSignals: true,
    logger: new Logger(() => (level, message, meta) => {
      if (level !== 'error') return;
      const job = meta?.job as QueuedJob | undefined;
      const details = { err: meta?.error, job: job?.task_identifier, attempt: job?.attempts };
      context.log.error(details, job ? 'Job failed' : message);
    }),
    taskList: Object.fromEntries(
      jobs.map((job) => [job.name, (payload: unknown) => job.run(context, payload as never)]),
    ),
    parsedCronItems: parseCronItems(
      jobs.flatMap(({ name, schedule }) => (schedule ? [{ task: name, match: schedule }] : [])),
    ),
  });
  return async () => {
    await runner.stop();
    await pool.end();
  };
}
