import { groupByKey } from '../../domain/collections';
import { loadAccess } from './access';
import { canCreateRecord } from './form-source';
import type { Reader } from './reader';
import { getRejectedValues, listRejectedEntries, type RejectedEntry } from './rejected-changes';

/** One card of "Not saved": a change and, when it is a visit, the photos that were rejected with it. */
export interface RejectedGroup {
  entry: RejectedEntry;
  photoEntries: RejectedEntry[];
  hiveName: string | undefined;
  /** False while the server would reject the change for lack of access. */
  canResend: boolean;
}

async function canResendEntry(reader: Reader, entry: RejectedEntry): Promise<boolean> {
  const [record] = await reader.listWithDeleted(entry.table, { id: entry.row.id });
  if (record) return (await loadAccess(reader)).canEdit(entry.table, record);
  return canCreateRecord(reader, entry.table, getRejectedValues(entry));
}

export async function listRejectedGroups(reader: Reader): Promise<RejectedGroup[]> {
  const entries = await listRejectedEntries(reader);
  const visitEntries = new Map(entries.filter(({ table }) => table === 'visits').map((entry) => [entry.row.id, entry]));
  const entriesByParent = groupByKey(entries, ({ table, row }) =>
    table === 'photos' ? visitEntries.get(String(row.visitId)) : undefined,
  );
  const hives = await reader.listWithDeleted('hives', { id: entries.map(({ row }) => String(row.hiveId)) });
  const hiveNames = new Map(hives.map((hive) => [hive.id, hive.name]));

  const groups: RejectedGroup[] = [];
  for (const entry of entriesByParent.get(undefined) ?? []) {
    groups.push({
      entry,
      photoEntries: entriesByParent.get(entry) ?? [],
      hiveName: hiveNames.get(String(entry.row.hiveId)) ?? entry.hiveName,
      canResend: await canResendEntry(reader, entry),
    });
  }
  return groups;
}
