import { getStartOfDay, setTimeOfDay, toCalendarDay } from '../../src/domain/calendar-day';
import { getHoneyTypeName } from '../../src/domain/harvests/honey-types';
import { roundToDecimals } from '../../src/domain/numbers';
import type { RecordValues } from '../../src/domain/records/registry';
import type { DemoApiary, DemoPlan } from './demo-plan';

const KILOGRAMS_PER_SUPER = 13;
const MIGRATING_HIVE_COUNT = 4;

type DemoHarvest = Partial<RecordValues<'harvests'>> & Pick<RecordValues<'harvests'>, 'date' | 'hiveIds'>;

/** The last hive of each apiary is a nucleus, which yields nothing. */
const listProductionHives = (apiary: DemoApiary) => apiary.hiveIds.slice(0, -1);

function addSeason({ changeSet, random, now, apiaries }: DemoPlan, season: number): void {
  const [orchard, woods, plateau] = apiaries as [DemoApiary, DemoApiary, DemoApiary];
  const migratingHiveIds = orchard.hiveIds.slice(0, MIGRATING_HIVE_COUNT);
  const today = toCalendarDay(now);

  function addHarvest(harvest: DemoHarvest, usualYieldKg: number): void {
    if (harvest.date >= today) return;
    const weightKg = roundToDecimals(harvest.hiveIds.length * usualYieldKg * (0.7 + 0.6 * random.drawFraction()), 1);
    changeSet.addRecord('harvests', { ...harvest, weightKg, supers: Math.ceil(weightKg / KILOGRAMS_PER_SUPER) });
  }

  function addFlow(honeyType: string, start: string, end: string) {
    const floralSource = getHoneyTypeName(honeyType, 'en');
    const flow = {
      name: `${floralSource} ${season}`,
      floralSource,
      start: `${season}-${start}`,
      end: `${season}-${end}`,
    };
    return { scope: 'flow', flowId: changeSet.addRecord('honey_flows', flow), honeyType, date: flow.end } as const;
  }

  function addMoves(from: DemoApiary, to: DemoApiary, day: string): void {
    if (day >= today) return;
    const at = setTimeOfDay(getStartOfDay(day), '21:30');
    for (const hiveId of migratingHiveIds)
      changeSet.addRecord('moves', { hiveId, fromApiaryId: from.id, toApiaryId: to.id, at });
  }

  const springHives = listProductionHives(orchard);
  addHarvest(
    { scope: 'apiary', apiaryId: orchard.id, hiveIds: springHives, date: `${season}-05-08`, honeyType: 'spring' },
    8,
  );
  for (const hiveId of springHives.slice(1, 4))
    addHarvest({ scope: 'hive', hiveIds: [hiveId], date: `${season}-05-30`, honeyType: 'acacia' }, 10);
  addHarvest({ ...addFlow('chestnut', '06-12', '07-08'), hiveIds: listProductionHives(woods) }, 14);
  addMoves(orchard, plateau, `${season}-06-20`);
  addHarvest(
    {
      ...addFlow('lavender', '06-22', '07-30'),
      hiveIds: [...listProductionHives(plateau), ...migratingHiveIds],
      notes: 'Well capped. Taken off the day before the fields were cut.',
    },
    15,
  );
  addMoves(plateau, orchard, `${season}-08-06`);
}

/** Each season, a few hives of the first apiary go to the lavender and come back. */
export function addDemoHarvests(plan: DemoPlan): void {
  for (const season of plan.seasons) addSeason(plan, season);
}
