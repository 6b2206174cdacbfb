import type { TFunction } from 'i18next';
import type { PropsWithChildren } from 'react';
import { useWatch } from 'react-hook-form';
import type { Task } from '../../../domain/records/registry';
import { TASK_TYPES } from '../../../domain/records/tables/tasks';
import { useTranslation } from '../../text/use-translation';
import { ChoiceField } from '../../ui/form/choice-field';
import { TextField } from '../../ui/form/text-field';
import { DueField, ReminderFields, RepeatFields } from './schedule-fields';
import type { TaskForm } from './task-form-data';

/** The type names an untitled task, so that planning one in gloves needs no typing. */
export function resolveTaskTitle(t: TFunction, { title, type }: Pick<Task, 'title' | 'type'>): string {
  return title.trim() || (type === 'other' ? '' : t(`tasks.types.${type}`));
}

/** `children` choose the task's target. */
export function TaskFields({ form, children }: PropsWithChildren<{ form: TaskForm }>) {
  const { t } = useTranslation();
  const { control } = form;
  const type = useWatch({ control, name: 'type' });
  return (
    <>
      <ChoiceField
        control={control}
        name="type"
        label={t('tasks.type')}
        choices={TASK_TYPES.map((value) => ({ value, label: t(`tasks.types.${value}`) }))}
      />
      <TextField
        control={control}
        name="title"
        label={t('tasks.taskTitle')}
        placeholder={resolveTaskTitle(t, { title: '', type })}
      />
      <DueField form={form} />
      {children}
      <ReminderFields form={form} />
      <RepeatFields form={form} />
      <TextField control={control} name="notes" label={t('common.notes')} multiline />
    </>
  );
}
