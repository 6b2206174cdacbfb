import { HiveHistory } from '../../domain/hives/hive-history';
import type { Reader } from './reader';

export async function loadHiveHistory(reader: Reader): Promise<HiveHistory> {
  const [hives, moves, events] = await Promise.all([
    reader.listWithDeleted('hives'),
    reader.listWithDeleted('moves'),
    reader.listRecords('colony_events'),
  ]);
  return new HiveHistory(hives, moves, events);
}
