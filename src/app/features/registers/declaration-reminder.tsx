import Bell from 'lucide-react-native/icons/bell';
import { toCalendarDay } from '../../../domain/calendar-day';
import type { Task } from '../../../domain/records/registry';
import { buildDeclarationTaskEdits, findDeclarationTask } from '../../../domain/registers/declaration-task';
import { getDueDay } from '../../../domain/tasks/schedule';
import { useAccount } from '../../data/contexts';
import type { Reader } from '../../data/reader';
import { useStoreQuery } from '../../data/use-store-query';
import { useTranslation } from '../../text/use-translation';
import { Button } from '../../ui/button';
import { CardList } from '../../ui/card';
import { useFormatter } from '../../ui/formatter';
import { ListRow } from '../../ui/list-row';
import { useAppNavigation } from '../../ui/navigation';
import { useSaveEdits } from '../../ui/use-save-edits';

function listOwnTasks(reader: Reader): Promise<Task[]> {
  return reader.listWithDeleted('tasks', { ownerId: reader.userId });
}

/** Offers the yearly task, or shows it once it exists. */
export function DeclarationReminder() {
  const { t } = useTranslation();
  const { formatDay } = useFormatter();
  const { user } = useAccount();
  const navigation = useAppNavigation();
  const saveEdits = useSaveEdits();
  const ownTasks = useStoreQuery(listOwnTasks);
  if (!ownTasks) return null;

  const task = findDeclarationTask(ownTasks);
  if (task) {
    return (
      <CardList>
        <ListRow
          icon={Bell}
          title={task.title}
          subtitle={`${formatDay(getDueDay(task))} · ${t('tasks.repeatSummary.yearly')}`}
          onPress={() => navigation.navigate('TaskDetail', { id: task.id })}
        />
      </CardList>
    );
  }
  const title = t('registers.declaration.taskTitle');
  const addTask = () =>
    saveEdits(buildDeclarationTaskEdits(ownTasks, { userId: user.id, title, today: toCalendarDay(Date.now()) }));
  return <Button icon={Bell} label={t('registers.declaration.addTask')} onPress={addTask} />;
}
