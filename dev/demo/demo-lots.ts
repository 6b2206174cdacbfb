import { addCalendarDays, type CalendarDay, toCalendarDay } from '../../src/domain/calendar-day';
import { groupByKey } from '../../src/domain/collections';
import { sumGrams, toKilograms } from '../../src/domain/harvests/yields';
import { proposeLotLabel } from '../../src/domain/lots/proposals';
import { roundToDecimals } from '../../src/domain/numbers';
import { decodeRow } from '../../src/domain/records/row';
import type { DemoPlan } from './demo-plan';

const DAYS_TO_SELL_A_LOT = 400;
const OUTLETS = [
  { destination: 'Marché de Crest', jarGrams: 500, lotFraction: 0.5, dayOffset: 14 },
  { destination: 'Épicerie du Pont', jarGrams: 250, lotFraction: 0.2, dayOffset: 45 },
];

function addJarsAndDeliveries(
  { changeSet, now }: DemoPlan,
  lotId: string,
  extractedOn: CalendarDay,
  grams: number,
): void {
  for (const { destination, jarGrams, lotFraction, dayOffset } of OUTLETS) {
    const filledOn = addCalendarDays(extractedOn, dayOffset);
    const deliveredOn = addCalendarDays(filledOn, 5);
    if (deliveredOn > toCalendarDay(now)) return;
    const jarCount = Math.floor((grams * lotFraction) / jarGrams);
    changeSet.addRecord('jar_runs', { lotId, date: filledOn, jarGrams, jarCount });
    changeSet.addRecord('deliveries', {
      lotId,
      date: deliveredOn,
      destination,
      jarGrams,
      jarCount: Math.ceil(jarCount * 0.75),
    });
  }
}

/** The harvests of each day make one lot, which is extracted the day after. */
export function addDemoLots(plan: DemoPlan): void {
  const { changeSet, random, now } = plan;
  const harvests = (changeSet.changes.harvests?.created ?? []).map((row) => decodeRow('harvests', row));
  const numberedLots: { name: string; createdAt: null }[] = [];
  for (const [date, dayHarvests] of groupByKey(harvests, (harvest) => harvest.date)) {
    const extractedOn = addCalendarDays(date, 1);
    const label = proposeLotLabel(extractedOn, numberedLots);
    const grams = sumGrams(dayHarvests);
    const lotId = changeSet.addRecord('lots', {
      ...label,
      extractedOn,
      harvestIds: dayHarvests.map((harvest) => harvest.id),
      honeyType: dayHarvests[0].honeyType,
      weightKg: toKilograms(grams),
      moisturePercent: roundToDecimals(16.5 + 2 * random.drawFraction(), 1),
      isFinished: addCalendarDays(extractedOn, DAYS_TO_SELL_A_LOT) < toCalendarDay(now),
    });
    numberedLots.push({ name: label.name, createdAt: null });
    addJarsAndDeliveries(plan, lotId, extractedOn, grams);
  }
}
