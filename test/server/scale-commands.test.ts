import { execFile } from 'node:child_process';
import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';
import { gzipSync } from 'node:zlib';
import { expect, it } from 'vitest';
import { loadSeries } from '../../dev/replay/load-series';
import { Replay } from '../../dev/replay/replay';
import { formatScorecard } from '../../dev/replay/scorecard';
import { DAY_MS } from '../../src/domain/time';
import { buildCurve } from '../support/curves';
import { TestScale } from '../support/scales';
import { startTestServer } from '../support/test-server';

const server = await startTestServer();
const NOON = Date.UTC(2025, 4, 20, 12);

async function runScript(scriptPath, ...args) {
  const env = { ...process.env, DATABASE_URL: server.context.settings.databaseUrl };
  return (await promisify(execFile)(process.execPath, ['--import', 'tsx', scriptPath, ...args], { env })).stdout;
}

/** One hive that swarms with 1.5 kg, and one from which 12 kg are harvested. */
async function writeReplayDirectory() {
  const writeText = (fileName, content) => writeFile(path.join(server.dataDirectory, fileName), content);
  for (const [name, weightKg] of [
    ['swarmed', 38.5],
    ['harvested', 28],
  ]) {
    const lines = buildCurve(NOON, [weightKg, weightKg], { historyMs: 10 * DAY_MS }).map(
      (reading) => `${new Date(reading.at).toISOString()},${reading.weightKg},,`,
    );
    await writeText(`${name}.csv.gz`, gzipSync(['at,weightKg,tempInC,tempOutC', ...lines].join('\n')));
  }
  await writeText('series.csv', 'series,apiary,lon\nswarmed,north,0\nharvested,south,0\n');
  await writeText('events.csv', 'series,at,kind,labelledBy\nswarmed,2025-05-20T11:55:00Z,swarm,model\n');
  return server.dataDirectory;
}

it('registers a scale whose printed code pairs and whose printed secret uploads', async () => {
  const output = await runScript('platforms/server/register-scales.ts', 'rc-000123');
  const [serial, secret, pairingCode] = output.split('\n')[1].split(',');
  const scale = new TestScale(server.url, serial, secret, pairingCode);
  const user = await server.signIn();
  await scale.requestPairing(user, (await user.createApiary()).hiveId);
  expect((await scale.postReadings({ serial: 'RC-000123', at: NOON })).status).toBe(200);
});

it('registers nothing when one serial is taken', async () => {
  await expect(runScript('platforms/server/register-scales.ts', 'TWICE', 'TWICE')).rejects.toThrow(
    'Serial TWICE is already registered.',
  );
  expect(await server.context.db.selectFrom('scales').selectAll().where('serial', '=', 'TWICE').execute()).toEqual([]);
});

it('replays a directory as one line per urgent push', async () => {
  const output = await runScript('dev/replay/main.ts', await writeReplayDirectory(), '--rings');
  expect(output).toBe('{"series":"swarmed","kind":"weightDrop","at":"2025-05-20T12:15:00.000Z"}\n');
});

it('scores a replay against the thresholds alone', async () => {
  const scorecard = formatScorecard(new Replay(loadSeries(await writeReplayDirectory())), 1);
  expect(scorecard).toMatch(/Thresholds alone: needless rings +1 /);
  expect(scorecard).toMatch(/Thresholds alone: labelled swarms rung +0 of 1 /);
  expect(scorecard).toMatch(/Hivelog: needless rings +0 /);
  expect(scorecard).toMatch(/Hivelog: labelled swarms rung +1 of 1 /);
});
