import { useWatch } from 'react-hook-form';
import type { Share } from '../../../domain/records/registry';
import { indexUserNames } from '../../../domain/tasks/assignees';
import { useAccount } from '../../data/contexts';
import { useTranslation } from '../../text/use-translation';
import { SelectField } from '../../ui/form/select-field';
import type { TaskForm } from './task-form-data';

export function AssigneeField({ form, shares, editorIds }: { form: TaskForm; shares: Share[]; editorIds: string[] }) {
  const { t } = useTranslation();
  const { userId } = useAccount().store;
  const assigneeId = useWatch({ control: form.control, name: 'assigneeId' });
  const userNames = indexUserNames(shares).set(userId, t('tasks.me')).set(null, t('tasks.unassigned'));
  return (
    <SelectField
      control={form.control}
      name="assigneeId"
      label={t('tasks.assignee')}
      choices={[...new Set([null, ...editorIds, assigneeId])].map((value) => ({
        value,
        label: userNames.get(value) ?? t('tasks.otherMember'),
      }))}
    />
  );
}
