import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { Task } from '../../../domain/records/registry';
import { TASK_TYPES } from '../../../domain/records/tables/tasks';
import { useStoreSnapshot } from '../../data/use-store-query';
import { ChoiceField } from '../../ui/form/choice-field';
import { FormScreen } from '../../ui/form/form-screen';
import { TextField } from '../../ui/form/text-field';
import { useRecordForm } from '../../ui/form/use-record-form';
import type { ScreenProps } from '../../ui/navigation';
import { FallbackScreen } from '../../ui/screen';
import { DueField, ReminderFields, RepeatFields } from './schedule-fields';
import { TargetFields } from './target-fields';
import { loadTaskForm, type TaskFormData } from './task-form-data';

function TaskEditor({ data }: { data: TaskFormData }) {
  const { t } = useTranslation();
  // The type names an untitled task, so that planning one in gloves needs no typing.
  const getDefaultTitle = (type: Task['type']) => (type === 'other' ? '' : t(`tasks.types.${type}`));
  const form = useRecordForm(data.source, {
    deriveValues: ({ title, type }) => ({ title: title.trim() || getDefaultTitle(type) }),
  });
  const { control } = form;
  const type = useWatch({ control, name: 'type' });
  return (
    <FormScreen form={form} title={t(data.source.record ? 'tasks.edit' : 'tasks.newTitle')}>
      <ChoiceField
        control={control}
        name="type"
        label={t('tasks.type')}
        choices={TASK_TYPES.map((value) => ({ value, label: t(`tasks.types.${value}`) }))}
      />
      <TextField control={control} name="title" label={t('tasks.taskTitle')} placeholder={getDefaultTitle(type)} />
      <DueField form={form} />
      <TargetFields form={form} data={data} />
      <ReminderFields form={form} />
      <RepeatFields form={form} />
      <TextField control={control} name="notes" label={t('common.notes')} multiline />
    </FormScreen>
  );
}

export function TaskFormScreen({ route }: ScreenProps<'TaskForm'>) {
  const data = useStoreSnapshot(loadTaskForm, route.params);
  return data ? <TaskEditor data={data} /> : <FallbackScreen result={data} />;
}
