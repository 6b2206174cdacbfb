import { isCalendarDay, toCalendarDay } from '../../../domain/calendar-day';
import type { Apiary, Hive, RecordValues, Share } from '../../../domain/records/registry';
import { sortByName } from '../../../domain/strings';
import { buildDue } from '../../../domain/tasks/schedule';
import { type Access, loadAccess } from '../../data/access';
import { type FormSource, loadFormSource } from '../../data/form-source';
import type { Reader } from '../../data/reader';
import type { DraftForm } from '../../ui/form/use-draft-form';
import type { RouteParams } from '../../ui/navigation';
import { canPlanOnApiary } from './task-actions';

export type TaskForm = DraftForm<RecordValues<'tasks'>>;

export interface TaskFormData {
  source: FormSource<'tasks'>;
  /** Where the user may put this task, sorted by name. */
  apiaries: Apiary[];
  hives: Hive[];
  shares: Share[];
  access: Access;
}

export async function loadTaskForm(
  reader: Reader,
  { id, hiveId, apiaryId, day = '' }: RouteParams['TaskForm'] = {},
): Promise<TaskFormData | null> {
  const due = buildDue(isCalendarDay(day) ? day : toCalendarDay(Date.now()));
  const [source, allApiaries, allHives, shares, access] = await Promise.all([
    loadFormSource(reader, 'tasks', {
      id,
      defaults: { ...(hiveId ? { hiveId } : { apiaryId }), ...due, type: 'visit' },
    }),
    reader.listWithDeleted('apiaries'),
    reader.listWithDeleted('hives'),
    reader.listWithDeleted('shares'),
    loadAccess(reader),
  ]);
  if (!source) return null;

  const { record, baseline } = source;
  // A stored task cannot move to another owner's account.
  const hasTaskOwner = ({ ownerId }: Apiary | Hive) => !record || record.ownerId === ownerId;
  const isHiveOffered = (hive: Hive) => hive.status === 'active' && !hive.deleted && access.canRecordOnHive(hive);
  const hives = allHives.filter(hasTaskOwner).filter((hive) => hive.id === baseline.hiveId || isHiveOffered(hive));
  const requiredApiaryIds = new Set([baseline.apiaryId, ...hives.map((hive) => hive.apiaryId)]);
  const apiaries = allApiaries
    .filter(hasTaskOwner)
    .filter((apiary) => requiredApiaryIds.has(apiary.id) || (!apiary.deleted && canPlanOnApiary({ apiary, access })));
  return { source, apiaries: sortByName(apiaries), hives: sortByName(hives), shares, access };
}
