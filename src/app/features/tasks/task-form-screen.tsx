import { useStoreSnapshot } from '../../data/use-store-query';
import { useTranslation } from '../../text/use-translation';
import { FormScreen } from '../../ui/form/form-screen';
import { useRecordForm } from '../../ui/form/use-record-form';
import type { ScreenProps } from '../../ui/navigation';
import { FallbackScreen } from '../../ui/screen';
import { TargetFields } from './target-fields';
import { resolveTaskTitle, TaskFields } from './task-fields';
import { loadTaskForm, type TaskFormData } from './task-form-data';

function TaskEditor({ data }: { data: TaskFormData }) {
  const { t } = useTranslation();
  const form = useRecordForm(data.source, { deriveValues: (values) => ({ title: resolveTaskTitle(t, values) }) });
  return (
    <FormScreen form={form} title={t(data.source.record ? 'tasks.edit' : 'tasks.newTitle')}>
      <TaskFields form={form}>
        <TargetFields form={form} data={data} />
      </TaskFields>
    </FormScreen>
  );
}

export function TaskFormScreen({ route }: ScreenProps<'TaskForm'>) {
  const data = useStoreSnapshot(loadTaskForm, route.params);
  return data ? <TaskEditor data={data} /> : <FallbackScreen result={data} />;
}
