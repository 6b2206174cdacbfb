import path from 'node:path';
import { parseArgs } from 'node:util';
import { runMain } from '../../platforms/server/process-lifecycle';
import { loadSeries } from './load-series';
import { Replay } from './replay';
import { formatScorecard } from './scorecard';

function printAlarms(replay: Replay): void {
  for (const series of replay.allSeries) {
    for (const { kind, evaluatedAt } of replay.listAlarms(series)) {
      console.log(JSON.stringify({ series: series.name, kind, at: new Date(evaluatedAt).toISOString() }));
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
  if (values.rings) printAlarms(replay);
  else console.log(formatScorecard(replay, seed));
});
