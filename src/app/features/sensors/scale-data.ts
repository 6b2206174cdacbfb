import type { Hive, RecordOf } from '../../../domain/records/registry';
import type { ScaleCredentials } from '../../../domain/sensors/pairing';
import type { Reader } from '../../data/reader';
import { loadPickableHives, type PickableHive } from '../hives/picker/pickable-hives';

export interface ScaleData {
  hive: Hive;
  sensor: RecordOf<'sensors'> | null;
  /** The user's own hives that could take a scale. */
  freeHives: PickableHive[];
}

/** Resolves to null unless the user owns the hive. */
export async function loadScaleData(reader: Reader, hiveId: string): Promise<ScaleData | null> {
  const hive = await reader.findRecord('hives', hiveId);
  if (hive?.ownerId !== reader.userId) return null;
  const isFree = ({ id, ownerId, sensorId, status }: Hive) =>
    ownerId === reader.userId && !sensorId && (status === 'active' || id === hiveId);
  return {
    hive,
    sensor: hive.sensorId ? await reader.findRecord('sensors', hive.sensorId) : null,
    freeHives: await loadPickableHives(reader, isFree),
  };
}

export interface ScaleCallbacks {
  onKeyCreated(credentials: ScaleCredentials): void;
  onPaired(hiveId: string): void;
}
