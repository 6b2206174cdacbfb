import type { TFunction } from 'i18next';
import { loadHiveSelection } from '../../data/hive-selection';
import type { Reader } from '../../data/reader';
import type { PickableHive } from '../hives/picker/pickable-hives';
import { loadPickableHives } from '../hives/picker/pickable-hives';

/** Names the hives that a form opens for. With none of these, the user picks them. */
export interface HiveTargetParams {
  hiveId?: string;
  apiaryId?: string;
  /** The stored selection. 400 ids would not fit in an address. */
  selected?: 'true';
}

export interface HiveTarget {
  /** The hives that may be chosen. */
  hives: PickableHive[];
  /** Those chosen when the form opens. */
  hiveIds: string[];
  /** True when the user has chosen already, so that the form shows no picker. */
  isFixed: boolean;
}

export function getTargetKey({ hiveId, apiaryId, selected }: HiveTargetParams): string {
  return selected ? 'selection' : (hiveId ?? apiaryId ?? '');
}

/** Resolves to null when the user may record on none of the hives. */
export async function loadHiveTarget(
  reader: Reader,
  { hiveId, apiaryId, selected }: HiveTargetParams,
): Promise<HiveTarget | null> {
  const isFixed = Boolean(selected ?? hiveId);
  const fixedIds = new Set(selected ? await loadHiveSelection(reader) : [hiveId]);
  const hives = isFixed
    ? await loadPickableHives(reader, (hive, access) => fixedIds.has(hive.id) && access.canRecordOnHive(hive))
    : await loadPickableHives(reader);
  const chosenHives = hives.filter((hive) => isFixed || hive.apiaryId === apiaryId);
  return hives.length > 0 ? { hives, hiveIds: chosenHives.map(({ id }) => id), isFixed } : null;
}

/** A draft may name other hives than a fixed target, or hives that have since ended or been revoked. */
export function resolveTargetIds(target: HiveTarget, pickedIds: readonly string[]): string[] {
  const chosenIds = new Set(target.isFixed ? target.hiveIds : pickedIds);
  return target.hives.filter(({ id }) => chosenIds.has(id)).map(({ id }) => id);
}

/** Returns the subtitle of a form with a fixed target, such as "17 hives · Orchard". */
export function describeHiveTarget(t: TFunction, { hives, isFixed }: HiveTarget): string | undefined {
  if (!isFixed) return undefined;
  const apiaryNames = [...new Set(hives.map(({ apiaryName }) => apiaryName))];
  const hiveLabel = hives.length === 1 ? hives[0]?.name : t('hivePicker.count', { count: hives.length });
  return [hiveLabel, ...(apiaryNames.length === 1 ? apiaryNames : [])].join(' · ');
}
