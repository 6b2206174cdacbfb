import Ban from 'lucide-react-native/icons/ban';
import Bell from 'lucide-react-native/icons/bell';
import Calendar from 'lucide-react-native/icons/calendar';
import Check from 'lucide-react-native/icons/check';
import Landmark from 'lucide-react-native/icons/landmark';
import MapPin from 'lucide-react-native/icons/map-pin';
import Pencil from 'lucide-react-native/icons/pencil';
import Pill from 'lucide-react-native/icons/pill';
import Repeat from 'lucide-react-native/icons/repeat';
import UserRound from 'lucide-react-native/icons/user-round';
import { getStartOfDay } from '../../../domain/calendar-day';
import { useNow } from '../../data/use-now';
import { useStoreQuery } from '../../data/use-store-query';
import { useTranslation } from '../../text/use-translation';
import { Badge } from '../../ui/banner';
import { Button, IconButton } from '../../ui/button';
import { Card, CardList } from '../../ui/card';
import { DeleteButton } from '../../ui/form/form-screen';
import { useFormatter } from '../../ui/formatter';
import { Row, Stack } from '../../ui/layout';
import { ListRow } from '../../ui/list-row';
import { type ScreenProps, useAppNavigation } from '../../ui/navigation';
import { FallbackScreen, Screen } from '../../ui/screen';
import { Heading, Text } from '../../ui/text';
import { PostponeSection } from './postpone-section';
import { findTaskEntry, getVisitParams, type TaskEntry } from './queries';
import { isTreatmentToRecord, useRecordTreatment } from './use-record-treatment';
import { useSetTaskStatus } from './use-set-task-status';
import { STATE_TONES, useTaskDescription } from './use-task-description';

function TaskDetails({ entry }: { entry: TaskEntry }) {
  const { t } = useTranslation();
  const { formatDate, formatInstant, formatTime } = useFormatter();
  const navigation = useAppNavigation();
  const { state, due, location, repeat, assignee } = useTaskDescription(entry, useNow());
  const { task, hive, apiary, dueDay } = entry;
  const target = hive ?? apiary;
  const formatDateTime = (instant: number) => `${formatDate(instant)}, ${formatTime(instant)}`;
  return (
    <Stack>
      <Heading variant="title">{task.title}</Heading>
      <Row wraps>
        <Badge tone={STATE_TONES[state]} label={t(`tasks.states.${state}`)} />
        {task.type !== 'other' && <Badge label={t(`tasks.types.${task.type}`)} />}
      </Row>
      <CardList>
        <ListRow
          icon={Calendar}
          title={due}
          subtitle={formatInstant(getStartOfDay(dueDay), {
            weekday: 'long',
            day: 'numeric',
            month: 'long',
            year: 'numeric',
          })}
        />
        {target && (
          <ListRow
            icon={MapPin}
            title={location}
            onPress={
              target.deleted
                ? undefined
                : () => navigation.navigate(hive ? 'HiveDetail' : 'ApiaryDetail', { id: target.id })
            }
          />
        )}
        {task.type === 'declaration' && (
          <ListRow
            icon={Landmark}
            title={t('registers.declaration.title')}
            subtitle={t('registers.declaration.hint')}
            onPress={() => navigation.navigate('Declaration')}
          />
        )}
        {task.remindAt !== null && (
          <ListRow icon={Bell} title={t('tasks.reminder')} subtitle={formatDateTime(task.remindAt)} />
        )}
        {task.repeat && <ListRow icon={Repeat} title={repeat} />}
        {task.assigneeId !== null && <ListRow icon={UserRound} title={assignee} />}
        {task.doneAt !== null && (
          <ListRow icon={Check} title={t('tasks.states.done')} subtitle={formatDateTime(task.doneAt)} />
        )}
      </CardList>
      {task.notes ? (
        <Card>
          <Text selectable>{task.notes}</Text>
        </Card>
      ) : null}
    </Stack>
  );
}

function EditableTask({ entry }: { entry: TaskEntry }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const setTaskStatus = useSetTaskStatus();
  const recordTreatment = useRecordTreatment();
  const { task } = entry;
  const isOpen = task.status === 'open';
  const visitParams = getVisitParams(entry);

  async function closeTask(status: 'done' | 'cancelled'): Promise<void> {
    if ((await setTaskStatus([task], status)) && navigation.isFocused()) navigation.goBack();
  }

  // The second tap of a double tap on "Mark as done" reaches this button while the screen animates out.
  const reopenTask = () => navigation.isFocused() && setTaskStatus([task], 'open');

  return (
    <Screen
      title={t('recordTypes.tasks')}
      actions={
        <IconButton
          label={t('tasks.edit')}
          icon={Pencil}
          onPress={() => navigation.navigate('TaskForm', { id: task.id })}
        />
      }
      footer={
        isOpen ? (
          <>
            <Button
              variant={visitParams ? 'secondary' : 'primary'}
              icon={Check}
              label={t('tasks.complete')}
              onPress={() => closeTask('done')}
            />
            {visitParams && (
              <Button
                variant="primary"
                label={t('visits.start')}
                onPress={() => navigation.replace('VisitForm', visitParams)}
              />
            )}
          </>
        ) : (
          <Button label={t('tasks.reopen')} onPress={reopenTask} />
        )
      }
    >
      <TaskDetails entry={entry} />
      {isOpen && <PostponeSection tasks={[task]} />}
      <Stack>
        {isOpen && (
          <Button
            icon={Ban}
            label={t(task.repeat ? 'tasks.skip' : 'tasks.cancel')}
            onPress={() => closeTask('cancelled')}
          />
        )}
        {task.status === 'done' && isTreatmentToRecord(task) && (
          <Button
            variant="tinted"
            icon={Pill}
            label={t('treatments.record')}
            onPress={() => recordTreatment(navigation, [task])}
          />
        )}
        <DeleteButton
          label={t(isOpen && task.repeat ? 'tasks.deleteSeries' : 'tasks.delete')}
          message={t('tasks.deleted')}
          records={[{ table: 'tasks', id: task.id }]}
        />
      </Stack>
    </Screen>
  );
}

export function TaskScreen({ route }: ScreenProps<'TaskDetail'>) {
  const { t } = useTranslation();
  const entry = useStoreQuery(findTaskEntry, route.params.id);
  if (!entry) return <FallbackScreen result={entry} />;
  if (entry.access.canEdit('tasks', entry.task)) return <EditableTask entry={entry} />;
  return (
    <Screen title={t('recordTypes.tasks')}>
      <TaskDetails entry={entry} />
    </Screen>
  );
}
