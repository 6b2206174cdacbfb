import Bell from 'lucide-react-native/icons/bell';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Repeat from 'lucide-react-native/icons/repeat';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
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

/** The row stays this long after a tap, so that a double tap cannot complete the task that moves into its position. */
const TOGGLE_DELAY_MS = 350;

function TaskCheckbox({ entry: { task, hive } }: { entry: TaskEntry }) {
  const setTaskStatus = useSetTaskStatus();
  const [pendingIsDone, setPendingIsDone] = useState<boolean | null>(null);

  function toggleTask(isDone: boolean): void {
    if (pendingIsDone !== null) return;
    setPendingIsDone(isDone);
    setTimeout(
      () => setTaskStatus(task, isDone ? 'done' : 'open').finally(() => setPendingIsDone(null)),
      TOGGLE_DELAY_MS,
    );
  }

  return (
    <Checkbox
      isLabelHidden
      label={hive ? `${task.title}, ${hive.name}` : task.title}
      isChecked={pendingIsDone ?? task.status === 'done'}
      onChange={toggleTask}
    />
  );
}

export function TaskRow({ entry, now }: { entry: TaskEntry; now: number }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { state, due, location, assignee } = useTaskDescription(entry, now);
  const { task, hive, access } = entry;
  const visitParams = getVisitParams(entry);
  return (
    <ListRow
      title={task.title}
      subtitle={[location, assignee].filter(Boolean).join(' · ')}
      leadingControl={task.status !== 'cancelled' && access.canEdit('tasks', task) && <TaskCheckbox entry={entry} />}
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
      onPress={() => navigation.navigate('TaskDetail', { id: task.id })}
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
