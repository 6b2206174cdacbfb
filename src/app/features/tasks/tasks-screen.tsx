import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import ListFilter from 'lucide-react-native/icons/list-filter';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { type CalendarDay, getStartOfDay, toCalendarDay } from '../../../domain/calendar-day';
import { groupByKey } from '../../../domain/collections';
import { DEFAULT_TASK_FILTER, groupTasks, matchesTaskFilter } from '../../../domain/tasks/task-groups';
import { useNow } from '../../data/use-now';
import { useStoreQuery } from '../../data/use-store-query';
import { useTranslation } from '../../text/use-translation';
import { Button } from '../../ui/button';
import { CardList } from '../../ui/card';
import { EmptyState } from '../../ui/empty-state';
import { useFormatter } from '../../ui/formatter';
import { GroupHeading } from '../../ui/group-heading';
import { ListScreen } from '../../ui/list-screen';
import { useAppNavigation } from '../../ui/navigation';
import { FallbackScreen } from '../../ui/screen';
import { Sheet } from '../../ui/sheet';
import { TabStrip } from '../../ui/tab-strip';
import { useIsWideLayout } from '../../ui/theme';
import { useHeldValue } from '../../ui/use-held-value';
import { NotificationsBanner } from '../notifications/notifications-banner';
import { CalendarExportButton } from './calendar-export-button';
import { LONG_DAY_FORMAT, MonthCalendar } from './month-calendar';
import { listTaskEntries, mergeTaskRows } from './queries';
import { ActiveTaskFilters, TaskFilterFields } from './task-filters';
import { TaskRow } from './task-row';

const VIEW_NAMES = ['list', 'calendar'] as const;

export function TasksScreen() {
  const { t } = useTranslation();
  const { formatInstant } = useFormatter();
  const navigation = useAppNavigation();
  const isWide = useIsWideLayout();
  const now = useNow();
  const [viewName, setViewName] = useState<(typeof VIEW_NAMES)[number]>('list');
  const [filter, setFilter] = useState(DEFAULT_TASK_FILTER);
  const [isFilterSheetOpen, setIsFilterSheetOpen] = useState(false);
  // Null follows the current day, also when the app stays open overnight.
  const [pickedDay, setPickedDay] = useState<CalendarDay | null>(null);
  const [storedEntries, holdRows] = useHeldValue(useStoreQuery(listTaskEntries, filter.status));
  if (!storedEntries) return <FallbackScreen result={storedEntries} />;

  const isCalendar = viewName === 'calendar';
  const selectedDay = pickedDay ?? toCalendarDay(now);
  const entries = mergeTaskRows(storedEntries.filter((entry) => matchesTaskFilter(entry, filter, now)));
  const entriesByDay = groupByKey(entries, (entry) => entry.dueDay);
  const dayName = formatInstant(getStartOfDay(selectedDay), LONG_DAY_FORMAT);
  const groups = isCalendar
    ? [
        {
          title: dayName.charAt(0).toUpperCase() + dayName.slice(1),
          entries: entriesByDay.get(selectedDay) ?? [],
        },
      ]
    : groupTasks(entries, now).map((group) => ({ title: t(`tasks.groups.${group.name}`), entries: group.entries }));
  const emptyReason = storedEntries.length === 0 && filter.status === 'open' ? 'empty' : 'noMatch';
  const filterFields = <TaskFilterFields filter={filter} onChange={setFilter} />;
  const closeFilterSheet = () => setIsFilterSheetOpen(false);
  const addTask = () =>
    navigation.navigate('TaskForm', {
      apiaryId: filter.apiaryId ?? undefined,
      day: isCalendar ? selectedDay : undefined,
    });

  return (
    <>
      <ListScreen
        title={t('tasks.title')}
        actions={
          !isWide && (
            <Button
              variant="plain"
              icon={ListFilter}
              label={t('tasks.filters.title')}
              onPress={() => setIsFilterSheetOpen(true)}
            />
          )
        }
        aside={
          <>
            <TabStrip<typeof viewName>
              label={t('tasks.views.label')}
              choices={VIEW_NAMES.map((value) => ({ value, label: t(`tasks.views.${value}`) }))}
              value={viewName}
              onChange={setViewName}
            />
            {!isCalendar && <NotificationsBanner />}
            {isCalendar && (
              <MonthCalendar selectedDay={selectedDay} entriesByDay={entriesByDay} now={now} onSelect={setPickedDay} />
            )}
            {isCalendar && <CalendarExportButton />}
            {isWide && filterFields}
          </>
        }
        header={<ActiveTaskFilters filter={filter} onChange={setFilter} />}
        items={groups.flatMap((group) => [group, ...group.entries])}
        getKey={(item) => ('task' in item ? item.task.id : item.title)}
        renderItem={(item) =>
          'task' in item ? (
            <CardList>
              <TaskRow entry={item} now={now} onToggle={holdRows} />
            </CardList>
          ) : (
            <GroupHeading title={item.title} summary={t('tasks.count', { count: item.entries.length })} />
          )
        }
        emptyState={
          <EmptyState
            icon={CalendarCheck}
            title={t(`tasks.${emptyReason}.title`)}
            message={t(`tasks.${emptyReason}.message`)}
          />
        }
        footer={<Button variant="primary" icon={Plus} label={t('tasks.add')} onPress={addTask} />}
      />
      {isFilterSheetOpen && (
        <Sheet title={t('tasks.filters.title')} onClose={closeFilterSheet}>
          {filterFields}
          <Button
            variant="primary"
            label={t('tasks.filters.show', { count: entries.length })}
            onPress={closeFilterSheet}
          />
        </Sheet>
      )}
    </>
  );
}
