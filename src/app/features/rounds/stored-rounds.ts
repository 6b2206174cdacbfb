import type { Hive, Visit } from '../../../domain/records/registry';
import { isRoundExpired, type Round } from '../../../domain/rounds/round';
import { sortByName } from '../../../domain/strings';
import { type Access, loadAccess } from '../../data/access';
import { JsonTable } from '../../data/local/json-table';
import type { Batch } from '../../data/local/local-database';
import type { Reader } from '../../data/reader';

export interface RoundEntry {
  hive: Hive;
  /** The hive's visit in this round. */
  visit: Visit | null;
}

const rounds = new JsonTable<Round>('local_values');

const getStorageKey = (apiaryId: string) => `round.${apiaryId}`;

export function putRound(batch: Batch, round: Round): void {
  rounds.putValue(batch, getStorageKey(round.apiaryId), round);
}

export function deleteRound(batch: Batch, round: Round): void {
  rounds.deleteValue(batch, getStorageKey(round.apiaryId));
}

export async function listOpenRounds(reader: Reader, apiaryIds: string[]): Promise<Round[]> {
  const storedRounds = await rounds.findValues(reader, apiaryIds.map(getStorageKey));
  return [...storedRounds.values()].filter((round) => !isRoundExpired(round, Date.now()));
}

export function isRoundHive(hive: Hive, access: Access): boolean {
  return hive.status === 'active' && access.canRecordOnHive(hive);
}

/** Lists the hives in visiting order. A hive that is added, moved or lost during the round joins or leaves it. */
export async function listRoundEntries(
  reader: Reader,
  { apiaryId, visitIdsByHiveId }: Pick<Round, 'apiaryId' | 'visitIdsByHiveId'>,
): Promise<RoundEntry[]> {
  const [hives, visits, access] = await Promise.all([
    reader.listRecords('hives', { apiaryId }),
    reader.listRecords('visits', { id: Object.values(visitIdsByHiveId) }),
    loadAccess(reader),
  ]);
  const visitsByHiveId = new Map(visits.map((visit) => [visit.hiveId, visit]));
  return sortByName(hives)
    .filter((hive) => isRoundHive(hive, access))
    .map((hive) => ({ hive, visit: visitsByHiveId.get(hive.id) ?? null }));
}

/** Returns the values of the `rounds.progress` text. */
export function countProgress(entries: RoundEntry[]) {
  return { count: entries.filter(({ visit }) => visit).length, total: entries.length };
}
