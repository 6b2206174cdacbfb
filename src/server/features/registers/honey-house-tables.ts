import { compareCalendarDays } from '../../../domain/calendar-day';
import { groupByKey, indexById, sumBy } from '../../../domain/collections';
import { sortNewestFirst } from '../../../domain/harvests/register';
import { getGrams, type Harvest, listHarvestApiaryIds } from '../../../domain/harvests/yields';
import { getDeliveredJars, sumDeliveredGrams, sumJarGrams } from '../../../domain/lots/stock';
import type { Delivery, JarRun, Lot } from '../../../domain/records/registry';
import { sortByName } from '../../../domain/strings';
import type { PdfColumn, PdfRow, PdfTable } from '../../pdf/table-layout';
import type { RegisterFormatter } from './register-formatter';
import type { RegisterRecords } from './register-records';

type WithLot<Entry> = Entry & { lot: Lot };

/** Adds a last column of weights, and a last row with their total. */
function buildWeightTable(
  { text, formatGrams }: RegisterFormatter,
  { title, columns, rows }: { title: string; columns: PdfColumn[]; rows: (PdfRow & { grams: number })[] },
): PdfTable {
  const totalRow = {
    cells: columns.map((_, index) => (index === 0 ? text.total : '')),
    grams: sumBy(rows, (row) => row.grams),
    isBold: true,
  };
  return {
    title,
    columns: [...columns, { title: text.weight, width: 9, isNumeric: true }],
    rows: (rows.length > 0 ? [...rows, totalRow] : []).map((row) => ({
      ...row,
      cells: [...row.cells, formatGrams(row.grams)],
    })),
  };
}

function buildHarvestTable(harvests: Harvest[], lots: Lot[], formatter: RegisterFormatter): PdfTable {
  const { text } = formatter;
  const lotsByHarvest = groupByKey(
    lots.flatMap(({ name, harvestIds }) => harvestIds.map((harvestId) => ({ name, harvestId }))),
    ({ harvestId }) => harvestId,
  );
  return buildWeightTable(formatter, {
    title: text.harvests,
    columns: [
      { title: text.date, width: 9 },
      { title: text.apiary, width: 27 },
      { title: text.hives, width: 17 },
      { title: text.honeyType, width: 14 },
      { title: text.lotNumber, width: 17 },
      { title: text.supers, width: 7, isNumeric: true },
    ],
    rows: harvests.map((harvest) => {
      const hives = formatter.formatHives(harvest.hiveIds);
      return {
        cells: [
          formatter.formatDay(harvest.date),
          formatter.formatApiaries(listHarvestApiaryIds(harvest)),
          hives.cell,
          formatter.formatHoneyType(harvest.honeyType),
          (lotsByHarvest.get(harvest.id) ?? []).map((lot) => lot.name).join(', '),
          String(harvest.supers ?? ''),
        ],
        grams: getGrams(harvest),
        details: [hives.detail, formatter.formatDetail(text.notes, harvest.notes)],
      };
    }),
  });
}

function buildLotTable(lots: Lot[], harvests: Harvest[], formatter: RegisterFormatter): PdfTable {
  const { text, formatDay } = formatter;
  const harvestsById = indexById(harvests);
  return buildWeightTable(formatter, {
    title: text.lots,
    columns: [
      { title: text.extraction, width: 9 },
      { title: text.lotNumber, width: 12 },
      { title: text.honeyType, width: 14 },
      { title: text.apiary, width: 24 },
      { title: text.harvestDates, width: 16 },
      { title: text.bestBefore, width: 9 },
      { title: text.moisture, width: 7, isNumeric: true },
    ],
    rows: lots.map((lot) => {
      const sources = lot.harvestIds.flatMap((id) => harvestsById.get(id) ?? []);
      return {
        cells: [
          formatDay(lot.extractedOn),
          lot.name,
          formatter.formatHoneyType(lot.honeyType),
          formatter.formatApiaries(sources.flatMap(listHarvestApiaryIds)),
          [...new Set(sources.map((harvest) => harvest.date))].sort().map(formatDay).join(', '),
          formatDay(lot.bestBeforeOn),
          formatter.formatPercent(lot.moisturePercent),
        ],
        grams: getGrams(lot),
        details: [formatter.formatDetail(text.notes, lot.notes)],
      };
    }),
  });
}

function listLotEntryColumns({ text }: RegisterFormatter): PdfColumn[] {
  return [
    { title: text.date, width: 9 },
    { title: text.lotNumber, width: 12 },
    { title: text.honeyType, width: 14 },
    { title: text.containers, width: 14 },
  ];
}

function listLotEntryCells(
  { date, lot }: WithLot<{ date: string }>,
  containers: string,
  formatter: RegisterFormatter,
): string[] {
  return [formatter.formatDay(date), lot.name, formatter.formatHoneyType(lot.honeyType), containers];
}

function buildJarRunTable(jarRuns: WithLot<JarRun>[], formatter: RegisterFormatter): PdfTable {
  const { text } = formatter;
  return buildWeightTable(formatter, {
    title: text.jarRuns,
    columns: [...listLotEntryColumns(formatter), { title: text.bestBefore, width: 42 }],
    rows: jarRuns.map((jarRun) => ({
      cells: [
        ...listLotEntryCells(jarRun, formatter.formatJars(jarRun), formatter),
        formatter.formatDay(jarRun.bestBeforeOn ?? jarRun.lot.bestBeforeOn),
      ],
      grams: sumJarGrams([jarRun]),
      details: [formatter.formatDetail(text.notes, jarRun.notes)],
    })),
  });
}

function buildDeliveryTable(deliveries: WithLot<Delivery>[], formatter: RegisterFormatter): PdfTable {
  const { text } = formatter;
  return buildWeightTable(formatter, {
    title: text.deliveries,
    columns: [...listLotEntryColumns(formatter), { title: text.destination, width: 42 }],
    rows: deliveries.map((delivery) => {
      const jars = getDeliveredJars(delivery);
      return {
        cells: [
          ...listLotEntryCells(delivery, jars ? formatter.formatJars(jars) : text.bulk, formatter),
          delivery.destination,
        ],
        grams: sumDeliveredGrams([delivery]),
        details: [formatter.formatDetail(text.notes, delivery.notes)],
      };
    }),
  });
}

/** Also lists an older lot that was jarred or delivered in the period, so that the register shows its origin. */
export async function loadHoneyHouseTables(
  records: RegisterRecords,
  formatter: RegisterFormatter,
): Promise<PdfTable[]> {
  const harvests = sortNewestFirst(await records.listRecords('harvests')).reverse();
  const lots = sortByName(await records.listRecords('lots')).sort((left, right) =>
    compareCalendarDays(left.extractedOn, right.extractedOn),
  );
  const lotsById = indexById(lots);

  function attachLot<Entry extends { lotId: string }>(entry: Entry): WithLot<Entry>[] {
    const lot = lotsById.get(entry.lotId);
    return lot ? [{ ...entry, lot }] : [];
  }

  const jarRuns = (await records.listInPeriod('jar_runs', 'date')).flatMap(attachLot);
  const deliveries = (await records.listInPeriod('deliveries', 'date')).flatMap(attachLot);
  const usedLotIds = new Set([...jarRuns, ...deliveries].map((entry) => entry.lotId));
  const listedLots = lots.filter((lot) => records.isInPeriod(lot.extractedOn) || usedLotIds.has(lot.id));
  const listedHarvests = harvests.filter((harvest) => records.isInPeriod(harvest.date));
  return [
    buildHarvestTable(listedHarvests, lots, formatter),
    buildLotTable(listedLots, harvests, formatter),
    buildJarRunTable(jarRuns, formatter),
    buildDeliveryTable(deliveries, formatter),
  ];
}
