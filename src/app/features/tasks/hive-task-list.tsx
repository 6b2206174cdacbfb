import { useState } from 'react';
import type { Reader } from '../../data/reader';
import { useNow } from '../../data/use-now';
import { useStoreQuery } from '../../data/use-store-query';
import { useTranslation } from '../../text/use-translation';
import { CardList } from '../../ui/card';
import { ListRow } from '../../ui/list-row';
import { useIsWideLayout } from '../../ui/theme';
import { useHeldValue } from '../../ui/use-held-value';
import { loadTaskEntries } from './queries';
import { TaskRow } from './task-row';

/** On a phone, the hive's tabs come after these rows and must stay on the first screen. */
const MAX_ROW_COUNTS = { narrow: 1, wide: 4 };

async function listOpenHiveTasks(reader: Reader, hiveId: string) {
  return loadTaskEntries(reader, await reader.listRecords('tasks', { hiveId, status: 'open' }));
}

/** The open tasks of one hive, in due order. */
export function HiveTaskList({ hiveId }: { hiveId: string }) {
  const { t } = useTranslation();
  const now = useNow();
  const maxRowCount = MAX_ROW_COUNTS[useIsWideLayout() ? 'wide' : 'narrow'];
  const [isExpanded, setIsExpanded] = useState(false);
  const [entries, holdRows] = useHeldValue(useStoreQuery(listOpenHiveTasks, hiveId));
  if (!entries?.length) return null;

  const visibleEntries = isExpanded ? entries : entries.slice(0, maxRowCount);
  const hiddenCount = entries.length - visibleEntries.length;
  return (
    <CardList>
      {visibleEntries.map((entry) => (
        <TaskRow key={entry.task.id} entry={entry} now={now} isLocationHidden onToggle={holdRows} />
      ))}
      {hiddenCount > 0 && (
        <ListRow title={t('tasks.moreOpen', { count: hiddenCount })} onPress={() => setIsExpanded(true)} />
      )}
    </CardList>
  );
}
