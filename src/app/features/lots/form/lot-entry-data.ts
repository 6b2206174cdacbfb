import { computeLotStock, type LotStock } from '../../../../domain/lots/stock';
import type { Lot } from '../../../../domain/records/registry';
import { type FormSource, loadFormSource } from '../../../data/form-source';
import type { Reader } from '../../../data/reader';
import type { LotEntryParams } from '../routes';

type LotEntryTable = 'jar_runs' | 'deliveries';

export interface LotEntryData<Table extends LotEntryTable> {
  source: FormSource<Table>;
  lot: Lot;
  /** The stock without the edited record. */
  stock: LotStock;
}

/** Resolves to the lot of the jar run or delivery that `params` names, or null when either is missing. */
export async function loadEntryLot(reader: Reader, table: LotEntryTable, params: LotEntryParams = {}) {
  const source = await loadFormSource(reader, table, { id: params.id, defaults: { lotId: params.lotId ?? '' } });
  const lot = source && (await reader.findRecord('lots', source.baseline.lotId));
  if (!lot) return null;

  const [jarRuns, deliveries] = await Promise.all([
    reader.listRecords('jar_runs', { lotId: lot.id }),
    reader.listRecords('deliveries', { lotId: lot.id }),
  ]);
  const isOtherRecord = ({ id }: { id: string }) => id !== params.id;
  return { lot, stock: computeLotStock(lot, jarRuns.filter(isOtherRecord), deliveries.filter(isOtherRecord)) };
}
