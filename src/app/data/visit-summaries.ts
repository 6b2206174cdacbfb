import { groupByKey } from '../../domain/collections';
import { getColonyStart } from '../../domain/hives/hive-history';
import type { Hive, TableName } from '../../domain/records/registry';
import type { Row } from '../../domain/records/row';
import { summarizeVisits, type VisitSummary } from '../../domain/visits/visit-summary';
import { JsonTable } from './local/json-table';
import type { Batch } from './local/local-database';
import { SCHEMA_VERSION } from './local/schema';
import type { Reader } from './reader';

interface CacheEntry {
  schemaVersion: number;
  /** Compared on each read, so that other edits of a hive, such as a move, keep its entry. */
  hiveStatus?: Hive['status'];
  summary: VisitSummary | null;
}

const SOURCE_TABLES: readonly TableName[] = ['visits', 'colony_events'];

/** A cache by hive id, so that opening a list of hives costs the same after ten years as after one. */
const summaryCache = new JsonTable<CacheEntry>('visit_summaries');

/** Deletes the summary that depends on `changedRow`, if any does. */
export function invalidateVisitSummary(batch: Batch, table: TableName, changedRow: Row): void {
  if (SOURCE_TABLES.includes(table)) summaryCache.deleteValue(batch, String(changedRow.hiveId));
}

/** Returns each hive's summary by hive id: null for a hive whose colony was never visited. */
export async function loadVisitSummaries(reader: Reader, hives: Hive[]): Promise<Map<string, VisitSummary | null>> {
  for (const table of SOURCE_TABLES) reader.tablesRead.add(table);
  const entries = await summaryCache.findValues(
    reader.database,
    hives.map(({ id }) => id),
  );
  const staleHives = hives.filter(({ id, status }) => {
    const entry = entries.get(id);
    return entry?.schemaVersion !== SCHEMA_VERSION || entry.hiveStatus !== status;
  });

  async function rebuildSummaries(batch: Batch): Promise<void> {
    const filter = { hiveId: staleHives.map(({ id }) => id) };
    const visitsByHive = groupByKey(await reader.listRecords('visits', filter), (visit) => visit.hiveId);
    const eventsByHive = groupByKey(await reader.listRecords('colony_events', filter), (event) => event.hiveId);
    for (const hive of staleHives) {
      const colonyStart = getColonyStart(hive, eventsByHive.get(hive.id) ?? []);
      const visits = (visitsByHive.get(hive.id) ?? []).filter(({ at }) => at >= colonyStart);
      const entry = { schemaVersion: SCHEMA_VERSION, hiveStatus: hive.status, summary: summarizeVisits(visits) };
      entries.set(hive.id, entry);
      summaryCache.putValue(batch, hive.id, entry);
    }
  }

  if (staleHives.length > 0) await reader.database.runTransaction(rebuildSummaries, { isDurable: false });
  return new Map([...entries].map(([hiveId, { summary }]) => [hiveId, summary]));
}
