import { groupByKey } from '../../domain/collections';
import { summarizeVisits, type VisitSummary } from '../../domain/visits/visit-summary';
import { JsonTable } from './local/json-table';
import type { Batch } from './local/local-database';
import { SCHEMA_VERSION } from './local/schema';
import type { Reader } from './reader';

/** A cache by hive id, so that opening a list of hives costs the same after ten years as after one. */
const summaryCache = new JsonTable<{ schemaVersion: number; summary: VisitSummary | null }>('visit_summaries');

export function invalidateVisitSummary(batch: Batch, hiveId: string): void {
  summaryCache.deleteValue(batch, hiveId);
}

/** Returns each hive's summary by hive id: null for a hive that was never visited. */
export async function loadVisitSummaries(reader: Reader, hiveIds: string[]): Promise<Map<string, VisitSummary | null>> {
  reader.tablesRead.add('visits');
  const entries = await summaryCache.findValues(reader.database, hiveIds);
  const staleHiveIds = hiveIds.filter((hiveId) => entries.get(hiveId)?.schemaVersion !== SCHEMA_VERSION);

  async function rebuildSummaries(batch: Batch): Promise<void> {
    const visits = await reader.listRecords('visits', { hiveId: staleHiveIds });
    const visitsByHive = groupByKey(visits, (visit) => visit.hiveId);
    for (const hiveId of staleHiveIds) {
      const entry = { schemaVersion: SCHEMA_VERSION, summary: summarizeVisits(visitsByHive.get(hiveId) ?? []) };
      entries.set(hiveId, entry);
      summaryCache.putValue(batch, hiveId, entry);
    }
  }

  if (staleHiveIds.length > 0) await reader.database.runTransaction(rebuildSummaries, { isDurable: false });
  return new Map([...entries].map(([hiveId, { summary }]) => [hiveId, summary]));
}
