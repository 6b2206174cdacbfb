import { useWatch } from 'react-hook-form';
import type { Apiary } from '../../../domain/records/registry';
import { listAssigneeIds } from '../../../domain/tasks/assignees';
import { useTranslation } from '../../text/use-translation';
import { Select, toChoices } from '../../ui/form/select-field';
import { setFormValues } from '../../ui/form/set-form-values';
import { AssigneeField } from './assignee-field';
import { canPlanOnApiary } from './task-actions';
import type { TaskForm, TaskFormData } from './task-form-data';

/** Where the task is, and who among the editors of that hive or apiary does it. */
export function TargetFields({ form, data }: { form: TaskForm; data: TaskFormData }) {
  const { t } = useTranslation();
  const { source, apiaries, hives, shares, access } = data;
  const { userId } = access.grants;
  const [hiveId, apiaryId, assigneeId] = useWatch({
    control: form.control,
    name: ['hiveId', 'apiaryId', 'assigneeId'],
  });
  const findApiary = (id: string | null) => apiaries.find((apiary) => apiary.id === id);
  const listHives = (apiary: Apiary) => hives.filter((hive) => hive.apiaryId === apiary.id);
  const listEditorIds = (apiary: Apiary | undefined, targetHiveId: string | null) =>
    listAssigneeIds(shares, { ownerId: apiary?.ownerId ?? userId, apiaryId: apiary?.id ?? null, hiveId: targetHiveId });

  function setTarget(apiary: Apiary | undefined, targetHiveId: string | null): void {
    setFormValues(form, {
      hiveId: targetHiveId,
      apiaryId: targetHiveId ? null : (apiary?.id ?? null),
      assigneeId: listEditorIds(apiary, targetHiveId).find((id) => id === assigneeId) ?? null,
    });
  }

  function selectApiary(id: string | null): void {
    const apiary = findApiary(id);
    const [requiredHive] = apiary && !canPlanOnApiary({ apiary, access }) ? listHives(apiary) : [];
    setTarget(apiary, requiredHive?.id ?? null);
  }

  const selectedApiary = findApiary(hives.find((hive) => hive.id === hiveId)?.apiaryId ?? apiaryId);
  const canOmitApiary = !source.record || source.record.ownerId === userId;
  const editorIds = listEditorIds(selectedApiary, hiveId);
  return (
    <>
      {apiaries.length > 0 && (
        <Select
          label={t('recordTypes.apiaries')}
          choices={toChoices(apiaries, canOmitApiary ? t('tasks.noApiary') : undefined)}
          value={selectedApiary?.id ?? null}
          onChange={selectApiary}
        />
      )}
      {selectedApiary && listHives(selectedApiary).length > 0 && (
        <Select
          label={t('recordTypes.hives')}
          choices={toChoices(
            listHives(selectedApiary),
            canPlanOnApiary({ apiary: selectedApiary, access }) ? t('tasks.wholeApiary') : undefined,
          )}
          value={hiveId}
          onChange={(id) => setTarget(selectedApiary, id)}
        />
      )}
      {(editorIds.length > 1 || source.baseline.assigneeId !== null) && (
        <AssigneeField form={form} shares={shares} editorIds={editorIds} />
      )}
    </>
  );
}
