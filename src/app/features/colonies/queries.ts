import { indexById } from '../../../domain/collections';
import type { ColonyEvent } from '../../../domain/records/registry';
import type { Reader } from '../../data/reader';

/** Lists the events of the hive, and those of other hives that name it. */
export async function listLinkedEvents(reader: Reader, hiveId: string | string[]): Promise<ColonyEvent[]> {
  const events = await Promise.all([
    reader.listRecords('colony_events', { hiveId }),
    reader.listRecords('colony_events', { relatedHiveId: hiveId }),
  ]);
  return [...indexById(events.flat()).values()];
}
