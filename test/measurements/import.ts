import { setTimeout } from 'node:timers/promises';
import { MEBIBYTE } from '../../src/domain/limits';
import { DAY_MS } from '../../src/domain/time';
import { downloadFile } from '../support/downloads';
import { importFile, undoImport } from '../support/imports';
import { startTemporaryServer } from '../support/temporary-server';

const ROW_COUNT = 100_000;
const HIVE_COUNT = 400;
const PROBE_INTERVAL_MS = 50;

function formatVisitRow(_, index) {
  const day = new Date(Date.UTC(2015, 0, 1) + Math.floor(index / HIVE_COUNT) * 10 * DAY_MS).toISOString().slice(0, 10);
  return `${day},Apiary ${index % 20},H${index % HIVE_COUNT},${1 + (index % 5)},3,yes,${index % 11},Visit ${index}: calm on the frames`;
}

const server = await startTemporaryServer();
const keeper = await server.signIn();
const bystander = await server.signIn();
const { hiveId } = await bystander.createApiary();

/** Times `runOperation`, and the saves of another user while it runs. */
async function measureOperation(name, runOperation) {
  const latencies = [];
  let peakBytes = 0;
  let isRunning = true;
  const startedAt = performance.now();
  const result = runOperation().finally(() => {
    isRunning = false;
  });
  while (isRunning) {
    const sentAt = performance.now();
    await bystander.saveRecord('visits', { hiveId, at: Date.now() });
    latencies.push(Math.round(performance.now() - sentAt));
    peakBytes = Math.max(peakBytes, process.memoryUsage.rss());
    await setTimeout(PROBE_INTERVAL_MS);
  }
  latencies.sort((left, right) => left - right);
  const [median, p99, max] = [0.5, 0.99, 1].map((rank) => latencies[Math.ceil(rank * latencies.length) - 1]);
  const seconds = Math.round((performance.now() - startedAt) / 1000);
  console.log(
    `${name}: ${seconds} s, ${Math.round(peakBytes / MEBIBYTE)} MiB; other saves: median ${median}, p99 ${p99}, max ${max} ms`,
  );
  return result;
}

const csv = [
  'Date,Apiary,Hive,Population,Brood,Queen seen,Frames,Notes',
  ...Array.from({ length: ROW_COUNT }, formatVisitRow),
].join('\n');
await measureOperation('Idle', () => setTimeout(5000));
const summary = await measureOperation('Import', () => importFile(keeper, csv));
console.log(`${summary.addedCount} records added, ${summary.problemCount} problems`);
await measureOperation('Export', () => downloadFile(keeper, '/export.zip', {}));
await measureOperation('Undo', () => undoImport(keeper, summary));
await server.stopServer();
