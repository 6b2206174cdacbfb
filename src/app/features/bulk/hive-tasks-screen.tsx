import { toCalendarDay } from '../../../domain/calendar-day';
import type { RecordValues, Share } from '../../../domain/records/registry';
import { findRecordIssues } from '../../../domain/records/validation';
import { listCommonAssigneeIds } from '../../../domain/tasks/assignees';
import { buildDue } from '../../../domain/tasks/schedule';
import type { FormSource } from '../../data/form-source';
import { loadFormSource } from '../../data/form-source';
import type { Reader } from '../../data/reader';
import { useStoreSnapshot } from '../../data/use-store-query';
import { useTranslation } from '../../text/use-translation';
import { FormScreen } from '../../ui/form/form-screen';
import { useDraftForm } from '../../ui/form/use-draft-form';
import { useStableIds } from '../../ui/form/use-stable-ids';
import type { ScreenProps } from '../../ui/navigation';
import { FallbackScreen } from '../../ui/screen';
import { AssigneeField } from '../tasks/assignee-field';
import { resolveTaskTitle, TaskFields } from '../tasks/task-fields';
import type { HiveTarget, HiveTargetParams } from './hive-target';
import { describeHiveTarget, loadHiveTarget } from './hive-target';

interface HiveTasksData {
  source: FormSource<'tasks'>;
  target: HiveTarget;
  shares: Share[];
  editorIds: string[];
}

async function loadHiveTasksForm(reader: Reader, params: HiveTargetParams = {}): Promise<HiveTasksData | null> {
  const defaults = { ...buildDue(toCalendarDay(Date.now())), type: 'visit' as const };
  const source = await loadFormSource(reader, 'tasks', { id: undefined, defaults, draftScope: 'selection' });
  const target = await loadHiveTarget(reader, params);
  if (!source || !target?.isFixed) return null;
  const [shares, hives] = await Promise.all([
    reader.listRecords('shares'),
    reader.listRecords('hives', { id: target.hiveIds }),
  ]);
  return { source, target, shares, editorIds: listCommonAssigneeIds(shares, hives) };
}

/** Plans one task per hive, so that each is completed on its own. Their `groupId` makes them one row and one reminder. */
function HiveTasksEditor({ source, target, shares, editorIds }: HiveTasksData) {
  const { t } = useTranslation();
  const getStableId = useStableIds();
  const { hiveIds } = target;
  const toTaskValues = (values: RecordValues<'tasks'>) => ({
    ...values,
    title: resolveTaskTitle(t, values),
    groupId: hiveIds.length > 1 ? getStableId('group') : null,
  });
  const form = useDraftForm<RecordValues<'tasks'>>({
    ...source,
    findIssues: (values) => findRecordIssues('tasks', toTaskValues(values)),
    buildEdits(values) {
      const taskValues = toTaskValues(values);
      return hiveIds.map((hiveId) => ({ table: 'tasks', id: getStableId(hiveId), fields: { ...taskValues, hiveId } }));
    },
    getFeedback: () => ({ message: t('bulk.planned', { count: hiveIds.length }), offersUndo: true }),
  });

  return (
    <FormScreen form={form} title={t('tasks.newTitle')} subtitle={describeHiveTarget(t, target)}>
      <TaskFields form={form}>
        {editorIds.length > 1 && <AssigneeField form={form} shares={shares} editorIds={editorIds} />}
      </TaskFields>
    </FormScreen>
  );
}

export function HiveTasksScreen({ route }: ScreenProps<'HiveTasksForm'>) {
  const data = useStoreSnapshot(loadHiveTasksForm, route.params);
  return data ? <HiveTasksEditor {...data} /> : <FallbackScreen result={data} />;
}
