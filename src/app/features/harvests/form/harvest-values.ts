import { isCalendarDay } from '../../../../domain/calendar-day';
import { listEndedHives, locateHarvest } from '../../../../domain/harvests/harvest-rules';
import { getSeason } from '../../../../domain/harvests/yields';
import type { ValidationIssue } from '../../../../domain/records/declaration';
import type { RecordValues } from '../../../../domain/records/registry';
import type { PickableHive } from '../../hives/picker/pickable-hives';
import type { HarvestFormData } from './harvest-form-data';

export interface HarvestInputs {
  /** While false, the hives of an apiary's harvest follow its apiary and date. */
  hasChosenHives: boolean;
}

export type HarvestValues = RecordValues<'harvests'> & HarvestInputs;

type SourceValues = Pick<HarvestValues, 'scope' | 'apiaryId' | 'date' | 'hiveIds' | 'hasChosenHives'>;

/** The date input holds null, or a year such as 0002, while the user types. */
export function getValidDate({ source }: HarvestFormData, date: string | null): string {
  return date && isCalendarDay(date) ? date : source.baseline.date;
}

/** Lists the hives that have the same owner as the harvest's apiary or honey flow. */
export function listEligibleHives(
  { hives, apiaries, userId }: HarvestFormData,
  { scope, apiaryId }: Pick<SourceValues, 'scope' | 'apiaryId'>,
): PickableHive[] {
  if (scope === 'hive') return hives;
  const ownerId = scope === 'flow' ? userId : apiaries.find((apiary) => apiary.id === apiaryId)?.ownerId;
  return hives.filter((hive) => !ownerId || hive.ownerId === ownerId);
}

export function resolveHiveIds(data: HarvestFormData, values: SourceValues): string[] {
  const hiveIds =
    values.scope === 'apiary' && !values.hasChosenHives
      ? data.history.listActiveHiveIds(values.apiaryId ?? '', getValidDate(data, values.date))
      : values.hiveIds;
  const eligibleIds = new Set(listEligibleHives(data, values).map((hive) => hive.id));
  return hiveIds.filter((hiveId) => eligibleIds.has(hiveId));
}

export function deriveHarvest(data: HarvestFormData, values: HarvestValues): Partial<RecordValues<'harvests'>> {
  const date = getValidDate(data, values.date);
  const hiveIds = resolveHiveIds(data, values);
  return {
    hiveIds,
    season: getSeason(date),
    ...locateHarvest({ ...values, hiveIds, date }, data.source.record, data.history),
  };
}

export function findSourceIssues(data: HarvestFormData, values: HarvestValues): ValidationIssue[] {
  const { record } = data.source;
  const { scope, apiaryId, flowId, hasChosenHives } = values;
  const harvest = { ...values, date: getValidDate(data, values.date), hiveIds: resolveHiveIds(data, values) };
  const issues: ValidationIssue[] = [];
  // The API accepts a harvest without its apiary, its flow or a flow's hives. Such a harvest stays editable.
  const isScopeStored = record?.scope === scope;
  if (scope === 'apiary' && !apiaryId && !isScopeStored) return [{ field: 'apiaryId', code: 'required' }];
  if (scope === 'flow' && !flowId && !isScopeStored) issues.push({ field: 'flowId', code: 'required' });
  if (harvest.hiveIds.length === 0 && !(isScopeStored && record.hiveIds.length === 0))
    issues.push({ field: 'hiveIds', code: scope === 'apiary' && !hasChosenHives ? 'noActiveHive' : 'noHiveChosen' });
  if (listEndedHives(harvest, record, data.history).length > 0) issues.push({ field: 'hiveIds', code: 'hiveEnded' });
  return issues;
}
