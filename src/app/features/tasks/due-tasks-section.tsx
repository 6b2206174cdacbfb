import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import type { Reader } from '../../data/reader';
import { useNow } from '../../data/use-now';
import { useStoreQuery } from '../../data/use-store-query';
import { useTranslation } from '../../text/use-translation';
import { Button } from '../../ui/button';
import { CardList, Section } from '../../ui/card';
import { ListRow } from '../../ui/list-row';
import { useAppNavigation } from '../../ui/navigation';
import { useIsWideLayout } from '../../ui/theme';
import { useHeldValue } from '../../ui/use-held-value';
import { listDueTaskEntries, mergeTaskRows } from './queries';
import { TaskRow } from './task-row';

/** On a phone, the apiaries come after these rows and must stay within one swipe. */
const MAX_ROW_COUNTS = { narrow: 5, wide: 8 };

async function loadDueTasks(reader: Reader, now: number) {
  const [entries, apiaries] = await Promise.all([listDueTaskEntries(reader, now), reader.listRecords('apiaries')]);
  return { entries: mergeTaskRows(entries), hasApiaries: apiaries.length > 0 };
}

export function DueTasksSection() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const isWide = useIsWideLayout();
  const now = useNow();
  const [dueTasks, holdRows] = useHeldValue(useStoreQuery(loadDueTasks, now));
  const { entries = [], hasApiaries = false } = dueTasks ?? {};
  // Home's second column would be blank without this section.
  const fillsColumn = isWide && hasApiaries;
  if (entries.length === 0 && !fillsColumn) return null;

  const visibleEntries = entries.slice(0, MAX_ROW_COUNTS[isWide ? 'wide' : 'narrow']);
  const hiddenCount = entries.length - visibleEntries.length;
  const openTasks = () => navigation.navigate('Tabs', { screen: 'Tasks' });
  return (
    <Section
      title={t('tasks.dueTitle')}
      action={<Button variant="plain" label={t('tasks.seeAll')} onPress={openTasks} />}
    >
      <CardList>
        {visibleEntries.map((entry) => (
          <TaskRow key={entry.task.id} entry={entry} now={now} onToggle={holdRows} />
        ))}
        {hiddenCount > 0 && <ListRow title={t('tasks.moreDue', { count: hiddenCount })} onPress={openTasks} />}
        {entries.length === 0 && <ListRow icon={CalendarCheck} title={t('tasks.nothingDue')} />}
      </CardList>
    </Section>
  );
}
