import path from 'node:path';
import { parseArgs } from 'node:util';
import { runMain } from '../../platforms/server/process-lifecycle';
import { loadSeries } from './load-series';
import { Replay } from './replay';
import { formatScorecard } from './scorecard';

function printRings(replay: Replay): void {
  for (const series of replay.allSeries) {
    for (const { kind, judgedAt } of replay.listRings(series)) {
      console.log(JSON.stringify({ series: series.name, kind, at: new Date(judgedAt).toISOString() }));
    }
  }
}

await runMain(async () => {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: { rings: { type: 'boolean' }, seed: { type: 'string', default: '1' } },
  });
  const [directory] = positionals;
  const seed = Number(values.seed);
  if (!directory || !Number.isInteger(seed))
    throw new Error('Usage: npm run -s replay -- DIRECTORY [--rings] [--seed INTEGER]');

  const replay = new Replay(loadSeries(path.resolve(directory)));
  if (values.rings) printRings(replay);
  else console.log(formatScorecard(replay, seed));
});
