import Bell from 'lucide-react-native/icons/bell';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Repeat from 'lucide-react-native/icons/repeat';
import { useState } from 'react';
import type { Task } from '../../../domain/records/registry';
import { useTranslation } from '../../text/use-translation';
import { Button } from '../../ui/button';
import { Checkbox } from '../../ui/checkbox';
import { Icon } from '../../ui/icon';
import { Row } from '../../ui/layout';
import { ListRow } from '../../ui/list-row';
import { useAppNavigation } from '../../ui/navigation';
import { Text } from '../../ui/text';
import { getVisitParams, type TaskEntry } from './queries';
import { useSetTaskStatus } from './use-set-task-status';
import { STATE_TONES, useTaskDescription } from './use-task-description';

interface TaskRowProps {
  entry: TaskEntry;
  now: number;
  /** For a list whose tasks all have one title. */
  isTitledByHive?: boolean;
  /** For a list whose tasks all belong to one hive. */
  isLocationHidden?: boolean;
  /** Called when the checkbox is pressed, before the new status is saved. */
  onToggle?(): void;
}

function TaskCheckbox({ entry, onToggle }: Omit<TaskRowProps, 'now'>) {
  const { t } = useTranslation();
  const { task, hive, access, groupEntries = [entry] } = entry;
  const hiveLabel = groupEntries.length > 1 ? t('hivePicker.count', { count: groupEntries.length }) : hive?.name;
  const setTaskStatus = useSetTaskStatus();
  // A changed task is a new object, so the toggle is pending until the list shows the next result.
  const [toggledTask, setToggledTask] = useState<Task | null>(null);
  const isPending = toggledTask === task;
  const isDone = task.status === 'done';

  async function toggleTask(): Promise<void> {
    if (isPending) return;
    setToggledTask(task);
    onToggle?.();
    const tasks = groupEntries.map((member) => member.task).filter((member) => access.canEdit('tasks', member));
    const isSaved = await setTaskStatus(tasks, isDone ? 'open' : 'done');
    if (!isSaved) setToggledTask(null);
  }

  return (
    <Checkbox
      isLabelHidden
      label={hiveLabel ? `${task.title}, ${hiveLabel}` : task.title}
      isChecked={isPending ? !isDone : isDone}
      onChange={toggleTask}
    />
  );
}

export function TaskRow({ entry, now, isTitledByHive, isLocationHidden, onToggle }: TaskRowProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { state, due, location, assignee } = useTaskDescription(entry, now);
  const { task, hive, access, groupEntries = [] } = entry;
  const isGroup = groupEntries.length > 1;
  const visitParams = isGroup ? null : getVisitParams(entry);
  return (
    <ListRow
      title={isTitledByHive ? location || task.title : task.title}
      subtitle={[!isTitledByHive && !isLocationHidden && location, assignee].filter(Boolean).join(' · ')}
      leadingControl={
        task.status !== 'cancelled' &&
        access.canEdit('tasks', task) && <TaskCheckbox entry={entry} onToggle={onToggle} />
      }
      trailingControl={
        visitParams && (
          <Button
            variant="tinted"
            label={t('tasks.types.visit')}
            accessibleLabel={t('visits.visitHive', { name: hive?.name })}
            onPress={() => navigation.navigate('VisitForm', visitParams)}
          />
        )
      }
      onPress={() => navigation.navigate(isGroup ? 'TaskGroup' : 'TaskDetail', { id: task.id })}
    >
      <Row gap="xs">
        {state === 'overdue' && <Icon glyph={CircleAlert} color="redText" size={16} />}
        <Text variant="label" color={`${STATE_TONES[state]}Text`}>
          {state === 'open' ? due : `${t(`tasks.states.${state}`)} · ${due}`}
        </Text>
        {task.repeat && <Icon glyph={Repeat} color="muted" size={16} />}
        {task.remindAt !== null && state === 'open' && <Icon glyph={Bell} color="muted" size={16} />}
      </Row>
    </ListRow>
  );
}
