import type { RecordValues } from '../../src/domain/records/registry';
import { MINUTE_MS } from '../../src/domain/time';
import { climateTable } from '../climate-table';
import type { SeededRandom } from '../random';
import type { DemoPlan } from './demo-plan';

/** One season's visits, with the scores of an average colony. */
const VISIT_SCHEDULE = [
  {
    month: 3,
    day: 12,
    population: 2,
    brood: 2,
    reserves: 3,
    notes: ['First look after winter. Floor cleaned.', 'Willow pollen coming in.'],
  },
  {
    month: 4,
    day: 3,
    population: 3,
    brood: 4,
    reserves: 2,
    notes: ['Two old frames replaced with foundation.', 'First drone brood.'],
  },
  {
    month: 4,
    day: 21,
    population: 4,
    brood: 5,
    reserves: 3,
    notes: ['First super on.', 'Brood on seven frames, compact.'],
  },
  {
    month: 5,
    day: 9,
    population: 5,
    brood: 5,
    reserves: 3,
    notes: ['Super filling fast.', 'Play cups only, all dry.'],
  },
  {
    month: 5,
    day: 28,
    population: 5,
    brood: 4,
    reserves: 4,
    notes: ['Second super on.', 'Two frames of brood taken for a nucleus.'],
  },
  {
    month: 6,
    day: 20,
    population: 5,
    brood: 4,
    reserves: 4,
    notes: ['Bearding in the heat.', 'Super two thirds capped.'],
  },
  { month: 7, day: 18, population: 4, brood: 3, reserves: 4, notes: ['Flow slowing down.', 'Water trough refilled.'] },
  {
    month: 8,
    day: 16,
    population: 4,
    brood: 3,
    reserves: 3,
    notes: ['Supers off. Entrance reduced.', 'Three hornets at the entrance.'],
  },
  {
    month: 9,
    day: 14,
    population: 4,
    brood: 3,
    reserves: 3,
    notes: ['Ivy pollen coming in.', 'A little light, to be fed.'],
  },
  {
    month: 10,
    day: 19,
    population: 4,
    brood: 3,
    reserves: 4,
    notes: ['Ready for winter. Mouse guard on.', 'Divider board added.'],
  },
];
const MINUTES_PER_HIVE = 7;

function drawObservations(
  random: SeededRandom,
  typical: (typeof VISIT_SCHEDULE)[number],
): Partial<RecordValues<'visits'>> {
  const varyScore = (score: number) => Math.min(5, Math.max(1, score + random.drawItem([-1, 0, 0, 0, 0, 1, 1])));
  const hasQueenCells = typical.month === 5 && random.drawFraction() < 0.15;
  return {
    population: varyScore(typical.population),
    brood: varyScore(typical.brood),
    reserves: varyScore(typical.reserves),
    aggressiveness: varyScore(2),
    swarming: hasQueenCells ? 'queenCells' : 'none',
    queenSeen: random.drawFraction() < 0.55,
    notes: hasQueenCells ? 'Five capped queen cells on the bottom bars.' : random.drawItem([...typical.notes, '']),
  };
}

export async function addDemoVisits({ changeSet, random, now, seasons, apiaries }: DemoPlan): Promise<void> {
  const schedule = seasons.flatMap((year) => VISIT_SCHEDULE.map((typical) => ({ year, typical })));
  for (const [apiaryIndex, apiary] of apiaries.entries()) {
    for (const { year, typical } of schedule) {
      const startedAt = new Date(year, typical.month - 1, typical.day + apiaryIndex, 14).getTime();
      const weather = await climateTable.getWeather(apiary, startedAt, new AbortController().signal);
      for (const [hiveIndex, hiveId] of apiary.hiveIds.entries()) {
        const at = startedAt + hiveIndex * MINUTES_PER_HIVE * MINUTE_MS;
        if (at < now) changeSet.addRecord('visits', { hiveId, at, weather, ...drawObservations(random, typical) });
      }
    }
  }
}
