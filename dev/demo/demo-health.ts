import { addCalendarDays, toCalendarDay } from '../../src/domain/calendar-day';
import { buildRemovalTaskEdits } from '../../src/domain/health/removal-tasks';
import { getQueenColor } from '../../src/domain/hives/queen-color';
import type { RecordValues } from '../../src/domain/records/registry';
import { createValues } from '../../src/domain/records/row';
import { createId } from '../../src/server/create-id';
import type { DemoPlan } from './demo-plan';

const APIVAR_DAY_COUNT = 70;
const SUPPLIER = { supplier: 'Groupement sanitaire apicole', supplierAddress: '12 route des Tilleuls, 26400 Crest' };

type TreatmentValues = Partial<RecordValues<'treatments'>>;

function addTreatments({ changeSet, now }: DemoPlan, hiveIds: string[], values: TreatmentValues): void {
  const groupId = createId();
  for (const hiveId of hiveIds) {
    const fields = createValues('treatments', { ...values, hiveId, groupId, withdrawalDays: 0, hasSupers: false });
    const next = { ...fields, id: changeSet.addRecord('treatments', fields) };
    for (const edit of buildRemovalTaskEdits({ next, previous: null }, undefined, {
      title: `Remove ${next.product}`,
      now,
    }))
      changeSet.addRecord('tasks', edit.fields, edit.id);
  }
}

/** A count, Apivar after the last harvest, syrup for the winter and a second count, as far as `year` has gone. */
function addAutumn(plan: DemoPlan, year: number): void {
  const { changeSet, random, apiaries } = plan;
  const today = toCalendarDay(plan.now);
  const startOn = `${year}-08-25`;
  if (startOn > today) return;

  const product = {
    product: 'Apivar',
    substance: 'amitraz',
    batch: `AV${year}-114`,
    supplier: SUPPLIER.supplier,
  } as const;
  const purchaseId = changeSet.addRecord('treatment_purchases', {
    ...product,
    ...SUPPLIER,
    purchasedOn: `${year}-06-12`,
    quantity: 6,
    proofOfPurchase: `F-${year}-0412`,
    expiresOn: `${year + 2}-01-31`,
  });
  const plannedEndOn = addCalendarDays(startOn, APIVAR_DAY_COUNT);
  const counts = [
    { date: `${year}-04-12`, phase: 'spring', miteCounts: [0, 1, 2] },
    { date: `${year}-06-28`, phase: 'beforeTreatment', miteCounts: [3, 5, 7] },
    { date: `${year}-08-20`, phase: 'beforeTreatment', miteCounts: [10, 13, 17] },
    { date: `${year}-11-10`, phase: 'afterTreatment', miteCounts: [1, 2, 4] },
  ] as const;

  for (const { hiveIds } of apiaries) {
    addTreatments(plan, hiveIds, {
      ...product,
      purchaseId,
      dose: 2,
      doseUnit: 'strips',
      startOn,
      plannedEndOn,
      endOn: plannedEndOn < today ? plannedEndOn : null,
    });
    const feeding = { groupId: createId(), date: `${year}-09-14`, kind: 'heavySyrup', amount: 4, unit: 'l' } as const;
    for (const hiveId of feeding.date <= today ? hiveIds : []) changeSet.addRecord('feedings', { ...feeding, hiveId });
    for (const hiveId of hiveIds.slice(0, 3))
      for (const { miteCounts, ...count } of counts.filter(({ date }) => date <= today))
        changeSet.addRecord('varroa_counts', {
          ...count,
          hiveId,
          method: 'sugarRoll',
          beeCount: 300,
          miteCount: random.drawItem<number>(miteCounts),
        });
  }
}

function addColonyEvents({ changeSet, apiaries, seasons: [firstYear = 0] }: DemoPlan): void {
  const deathCauses = ['queenFailure', 'varroa', 'starvation'] as const;
  apiaries.forEach(({ id: apiaryId, hiveIds: [firstHiveId, secondHiveId] }, index) => {
    const startedOn = `${firstYear}-05-0${index + 2}`;
    const endedOn = `${firstYear + 1}-02-1${index}`;
    const hiveId = changeSet.addRecord('hives', {
      apiaryId,
      name: `N${index + 1}`,
      type: 'nucleus',
      origin: 'Split',
      queenYear: firstYear,
      status: 'dead',
      startedOn,
      endedOn,
    });
    changeSet.addRecord('colony_events', { hiveId, kind: 'split', date: startedOn, relatedHiveId: firstHiveId });
    changeSet.addRecord('colony_events', {
      hiveId,
      kind: 'requeening',
      date: `${firstYear}-06-08`,
      relatedHiveId: secondHiveId,
      queenYear: firstYear,
      queenMark: getQueenColor(firstYear),
    });
    changeSet.addRecord('colony_events', { hiveId, kind: 'death', date: endedOn, deathCause: deathCauses[index] });
    changeSet.addRecord('feedings', {
      hiveId: firstHiveId,
      date: `${firstYear + 1}-01-20`,
      kind: 'fondant',
      amount: 2.5,
      unit: 'kg',
    });
  });
}

export function addDemoHealth(plan: DemoPlan): void {
  for (const year of plan.seasons) addAutumn(plan, year);
  addColonyEvents(plan);
}
