import CalendarArrowUp from 'lucide-react-native/icons/calendar-arrow-up';
import { joinNames } from '../../../domain/harvests/register';
import { ICALENDAR_MIME_TYPE } from '../../../domain/icalendar';
import type { Task } from '../../../domain/records/registry';
import { joinDetails } from '../../../domain/strings';
import { formatTaskCalendar } from '../../../domain/tasks/task-calendar';
import { useAccount } from '../../data/contexts';
import type { Reader } from '../../data/reader';
import { loadRecordNames } from '../../data/record-names';
import { useStoreQuery } from '../../data/use-store-query';
import { useTranslation } from '../../text/use-translation';
import { Button } from '../../ui/button';
import { useExportFile } from '../../ui/use-export-file';

/** Lists the open tasks that are not assigned to someone else. */
async function listExportedTasks(reader: Reader): Promise<Task[]> {
  const openTasks = await reader.listRecords('tasks', { status: 'open' });
  return openTasks.filter(({ assigneeId }) => assigneeId === null || assigneeId === reader.userId);
}

async function buildCalendarText(reader: Reader, tasks: Task[]): Promise<string> {
  const [names, hives] = await Promise.all([
    loadRecordNames(reader, ['apiaries', 'hives']),
    reader.listWithDeleted('hives'),
  ]);
  const apiaryIdsByHive = new Map<string | null, string>(hives.map((hive) => [hive.id, hive.apiaryId]));
  return formatTaskCalendar(tasks, {
    now: Date.now(),
    describeLocation(group) {
      const apiaryIds = group.flatMap((task) => apiaryIdsByHive.get(task.hiveId) ?? task.apiaryId ?? []);
      const hiveIds = group.flatMap((task) => task.hiveId ?? []);
      return joinDetails([joinNames(apiaryIds, names), joinNames(hiveIds, names)]);
    },
  });
}

export function CalendarExportButton() {
  const { t } = useTranslation();
  const { store } = useAccount();
  const tasks = useStoreQuery(listExportedTasks) ?? [];
  const { mutate: exportCalendar, isPending } = useExportFile(async () => ({
    fileName: `${t('taskExport.fileName')}.ics`,
    mimeType: ICALENDAR_MIME_TYPE,
    content: { text: await store.runQuery(buildCalendarText, tasks) },
  }));
  // RFC 5545 requires at least one component.
  if (tasks.length === 0) return null;
  return (
    <Button
      variant="plain"
      icon={CalendarArrowUp}
      label={t('taskExport.action')}
      isBusy={isPending}
      onPress={exportCalendar}
    />
  );
}
