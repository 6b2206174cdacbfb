import { sortNewestFirst } from '../../../../domain/harvests/register';
import { isLotNumberTaken } from '../../../../domain/lots/lot-rules';
import { computeLotStock } from '../../../../domain/lots/stock';
import { listLotOrigins, traceTreatments } from '../../../../domain/lots/trace';
import type { Reader } from '../../../data/reader';
import { loadRecordNames } from '../../../data/record-names';
import { loadTreatmentIndex } from '../../treatments/queries';

export async function loadLotDetail(reader: Reader, lotId: string) {
  const lots = await reader.listRecords('lots');
  const lot = lots.find(({ id }) => id === lotId);
  if (!lot) return null;

  const harvests = await reader.listRecords('harvests', { id: lot.harvestIds });
  const hiveIds = [...new Set(harvests.flatMap((harvest) => harvest.hiveIds))];
  const [jarRuns, deliveries, treatments, treatmentIndex, names] = await Promise.all([
    reader.listRecords('jar_runs', { lotId }),
    reader.listRecords('deliveries', { lotId }),
    reader.listRecords('treatments', { hiveId: hiveIds }),
    loadTreatmentIndex(reader, hiveIds),
    loadRecordNames(reader, ['apiaries', 'hives']),
  ]);
  const otherLots = lots.filter(({ id }) => id !== lotId);
  return {
    lot,
    names,
    stock: computeLotStock(lot, jarRuns, deliveries),
    harvests: sortNewestFirst(harvests),
    jarRuns: sortNewestFirst(jarRuns),
    deliveries: sortNewestFirst(deliveries),
    origins: listLotOrigins(harvests),
    treatments: traceTreatments(harvests, treatments),
    distinctConflicts: treatmentIndex.listBlendConflicts(harvests),
    // Two devices that are offline may both accept the same proposed number.
    isNumberTaken: isLotNumberTaken(lot.name, otherLots),
  };
}

export type LotDetail = NonNullable<Awaited<ReturnType<typeof loadLotDetail>>>;
