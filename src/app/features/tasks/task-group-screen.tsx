import Ban from 'lucide-react-native/icons/ban';
import Check from 'lucide-react-native/icons/check';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import type { Reader } from '../../data/reader';
import { useNow } from '../../data/use-now';
import { useStoreQuery } from '../../data/use-store-query';
import { useTranslation } from '../../text/use-translation';
import { Button, IconButton } from '../../ui/button';
import { CardList } from '../../ui/card';
import { ListScreen } from '../../ui/list-screen';
import type { ScreenProps } from '../../ui/navigation';
import { FallbackScreen } from '../../ui/screen';
import type { SheetAction } from '../../ui/sheet';
import { ActionSheet } from '../../ui/sheet';
import { useDeleteRecords } from '../../ui/use-delete-records';
import { PostponeSection } from './postpone-section';
import type { TaskEntry } from './queries';
import { loadTaskEntries } from './queries';
import { TaskRow } from './task-row';
import { useSetTaskStatus } from './use-set-task-status';

/** Lists the task `taskId` and those of its group that have its due date. Resolves to null when it is missing. */
async function listGroupEntries(reader: Reader, taskId: string): Promise<TaskEntry[] | null> {
  const task = await reader.findRecord('tasks', taskId);
  if (!task) return null;
  const { groupId, dueAt } = task;
  return loadTaskEntries(reader, groupId ? await reader.listRecords('tasks', { groupId, dueAt }) : [task]);
}

/** One task planned on several hives: each hive is ticked on its own, or all at once. */
export function TaskGroupScreen({ route, navigation }: ScreenProps<'TaskGroup'>) {
  const { t } = useTranslation();
  const now = useNow();
  const setTaskStatus = useSetTaskStatus();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const deleteRecords = useDeleteRecords();
  const entries = useStoreQuery(listGroupEntries, route.params.id);
  if (!entries) return <FallbackScreen result={entries} />;

  const editableTasks = entries.filter(({ task, access }) => access.canEdit('tasks', task)).map(({ task }) => task);
  const openTasks = editableTasks.filter(({ status }) => status === 'open');
  const doneCount = entries.filter(({ task }) => task.status === 'done').length;

  async function closeTasks(status: 'done' | 'cancelled'): Promise<void> {
    if ((await setTaskStatus(openTasks, status)) && navigation.isFocused()) navigation.goBack();
  }

  const menuActions: SheetAction[] = [
    ...(openTasks.length > 0
      ? [{ label: t('bulk.cancelAll'), icon: Ban, onPress: () => closeTasks('cancelled') }]
      : []),
    {
      label: t('bulk.deleteAll'),
      icon: Trash,
      onPress: () =>
        deleteRecords(
          editableTasks.map(({ id }) => ({ table: 'tasks', id })),
          t('tasks.deleted'),
        ),
    },
  ];

  return (
    <>
      <ListScreen
        title={entries[0]?.task.title ?? ''}
        subtitle={t('bulk.progress', { doneCount, totalCount: entries.length })}
        actions={
          editableTasks.length > 0 && (
            <IconButton label={t('common.more')} icon={EllipsisVertical} onPress={() => setIsMenuOpen(true)} />
          )
        }
        header={openTasks.length > 0 && <PostponeSection tasks={openTasks} />}
        items={entries}
        getKey={({ task }) => task.id}
        renderItem={(entry) => (
          <CardList>
            <TaskRow entry={entry} now={now} isTitledByHive />
          </CardList>
        )}
        footer={
          openTasks.length > 0 && (
            <Button variant="primary" icon={Check} label={t('bulk.completeAll')} onPress={() => closeTasks('done')} />
          )
        }
      />
      {isMenuOpen && (
        <ActionSheet
          title={t('hivePicker.count', { count: entries.length })}
          actions={menuActions}
          onClose={() => setIsMenuOpen(false)}
        />
      )}
    </>
  );
}
