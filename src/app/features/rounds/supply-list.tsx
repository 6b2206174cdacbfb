import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import { addCalendarDays, toCalendarDay } from '../../../domain/calendar-day';
import type { Apiary } from '../../../domain/records/registry';
import type { Supply } from '../../../domain/rounds/supplies';
import { buildRecreateTaskEdit } from '../../../domain/tasks/task-edits';
import { canCreateRecord } from '../../data/form-source';
import { useNow } from '../../data/use-now';
import { useStoreQuery } from '../../data/use-store-query';
import { useTranslation } from '../../text/use-translation';
import { Button } from '../../ui/button';
import { CardList, Section } from '../../ui/card';
import { ListRow } from '../../ui/list-row';
import { Text } from '../../ui/text';
import { useSaveEdits } from '../../ui/use-save-edits';
import { findTaskEntry } from '../tasks/queries';
import { TaskRow } from '../tasks/task-row';

const DAYS_TO_NEXT_ROUND = 7;
/** Keeps a row readable, and the whole list within the length of a task's notes. */
const MAX_HIVE_LIST_LENGTH = 300;

interface SupplyListProps {
  apiary: Apiary;
  supplies: Supply[];
  taskId: string;
}

function formatHiveNames({ hiveNames }: Supply): string {
  const text = hiveNames.join(', ');
  return text.length > MAX_HIVE_LIST_LENGTH ? `${text.slice(0, text.lastIndexOf(', ', MAX_HIVE_LIST_LENGTH))}…` : text;
}

/** The summary ends with its round, so the list is kept as a task of the apiary. */
function NextRoundTask({ apiary, supplies, taskId }: SupplyListProps) {
  const { t } = useTranslation();
  const now = useNow();
  const saveEdits = useSaveEdits();
  const entry = useStoreQuery(findTaskEntry, taskId);
  const isAllowed = useStoreQuery(canCreateRecord, 'tasks', { apiaryId: apiary.id });

  function describeSupply(supply: Supply): string {
    const label = `${supply.hiveNames.length} × ${t(`rounds.supplies.${supply.kind}`)}`;
    return t('common.labelledValue', { label, value: formatHiveNames(supply) });
  }

  function createTask(): void {
    const edit = buildRecreateTaskEdit(taskId, {
      apiaryId: apiary.id,
      type: 'visit',
      title: t('rounds.nextRound'),
      notes: supplies.map(describeSupply).join('\n'),
      day: addCalendarDays(toCalendarDay(now), DAYS_TO_NEXT_ROUND),
    });
    void saveEdits([edit]);
  }

  if (!entry) return isAllowed && <Button icon={CalendarPlus} label={t('rounds.saveList')} onPress={createTask} />;
  return (
    <CardList>
      <TaskRow entry={entry} now={now} />
    </CardList>
  );
}

export function SupplyList(props: SupplyListProps) {
  const { t } = useTranslation();
  return (
    <Section title={t('rounds.bringTitle')}>
      {props.supplies.length === 0 ? (
        <Text color="muted">{t('rounds.nothingToBring')}</Text>
      ) : (
        <>
          <CardList>
            {props.supplies.map((supply) => (
              <ListRow
                key={supply.kind}
                title={t(`rounds.supplies.${supply.kind}`)}
                subtitle={formatHiveNames(supply)}
                accessory={<Text variant="heading">× {supply.hiveNames.length}</Text>}
              />
            ))}
          </CardList>
          <NextRoundTask {...props} />
        </>
      )}
    </Section>
  );
}
