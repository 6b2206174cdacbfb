import { compareCalendarDays } from '../../../domain/calendar-day';
import { groupByKey } from '../../../domain/collections';
import { HiveHistory } from '../../../domain/hives/hive-history';
import { sortActiveMoves } from '../../../domain/hives/hive-location';
import type { Feeding, Hive, Move } from '../../../domain/records/registry';
import { healthTerms } from '../../../domain/text/health-terms';
import type { PdfTable } from '../../pdf/table-layout';
import { locateRecords, mergeHiveRecords } from './hive-entries';
import { buildPurchaseTable, buildTreatmentTable } from './medicine-tables';
import type { RegisterFormatter } from './register-formatter';
import type { RegisterRecords } from './register-records';

function buildFeedingTable(feedings: (Feeding & { apiaryId: string })[], formatter: RegisterFormatter): PdfTable {
  const { text, formatQuantity } = formatter;
  const entries = mergeHiveRecords(feedings, ['apiaryId', 'date', 'kind', 'amount', 'unit', 'notes']);
  return {
    title: text.feedings,
    columns: [
      { title: text.date, width: 9 },
      { title: text.apiary, width: 27 },
      { title: text.hives, width: 24 },
      { title: text.feed, width: 20 },
      { title: text.perHive, width: 10, isNumeric: true },
      { title: text.total, width: 10, isNumeric: true },
    ],
    rows: entries.map(({ values: { apiaryId, date, kind, amount, unit, notes }, hiveIds }) => {
      const hives = formatter.formatHives(hiveIds);
      return {
        cells: [
          formatter.formatDay(date),
          formatter.formatApiaries([apiaryId]),
          hives.cell,
          healthTerms[formatter.language].feedKinds[kind],
          formatQuantity(amount, unit),
          formatQuantity(amount * hiveIds.length, unit),
        ],
        details: [hives.detail, formatter.formatDetail(text.notes, notes)],
      };
    }),
  };
}

function buildMoveTable(moves: (Move & { day: string })[], formatter: RegisterFormatter): PdfTable {
  const { text, formatApiaries } = formatter;
  return {
    title: text.moves,
    columns: [
      { title: text.date, width: 9 },
      { title: text.origin, width: 33 },
      { title: text.arrival, width: 33 },
      { title: text.hives, width: 25 },
    ],
    rows: mergeHiveRecords(moves, ['day', 'fromApiaryId', 'toApiaryId']).map(({ values, hiveIds }) => {
      const hives = formatter.formatHives(hiveIds);
      return {
        cells: [
          formatter.formatDay(values.day),
          formatApiaries([values.fromApiaryId]),
          formatApiaries([values.toApiaryId]),
          hives.cell,
        ],
        details: [hives.detail],
      };
    }),
  };
}

/** Also lists an older purchase that was used or disposed of in the period. */
export async function loadLivestockTables(
  records: RegisterRecords,
  formatter: RegisterFormatter,
  hives: readonly Hive[],
): Promise<PdfTable[]> {
  const treatments = await records.listInPeriod('treatments', 'startOn', 'endOn');
  const feedings = await records.listInPeriod('feedings', 'date');
  const moves = sortActiveMoves(await records.listRecords('moves'));
  const locationSource = { history: new HiveHistory(hives, moves), timeZone: formatter.timeZone };

  const usedPurchaseIds = new Set(treatments.map((treatment) => treatment.purchaseId));
  const purchases = (await records.listRecords('treatment_purchases'))
    .filter(
      ({ id, purchasedOn, disposedOn }) =>
        usedPurchaseIds.has(id) || records.isInPeriod(purchasedOn) || records.isInPeriod(disposedOn),
    )
    .sort((left, right) => compareCalendarDays(left.purchasedOn, right.purchasedOn));
  // Hives move together, and converting an instant to a time zone is slow.
  const listedMoves = [...groupByKey(moves, (move) => move.at)].flatMap(([instant, group]) => {
    const day = formatter.getLocalDay(instant);
    return records.isInPeriod(day) ? group.map((move) => ({ ...move, day })) : [];
  });
  const locatedTreatments = locateRecords(treatments, (treatment) => treatment.startOn, locationSource);
  const locatedFeedings = locateRecords(feedings, (feeding) => feeding.date, locationSource);

  return [
    buildTreatmentTable(locatedTreatments, purchases, formatter),
    buildPurchaseTable(purchases, formatter),
    buildFeedingTable(locatedFeedings, formatter),
    buildMoveTable(listedMoves, formatter),
  ];
}
