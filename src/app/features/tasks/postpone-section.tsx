import { toCalendarDay } from '../../../domain/calendar-day';
import type { Task } from '../../../domain/records/registry';
import { getDueDay, postponeSchedule } from '../../../domain/tasks/schedule';
import { useTranslation } from '../../text/use-translation';
import { Button } from '../../ui/button';
import { Section } from '../../ui/card';
import { useFormatter } from '../../ui/formatter';
import { Row } from '../../ui/layout';
import { useSaveEdits } from '../../ui/use-save-edits';

const POSTPONE_DAY_COUNTS = [1, 3, 7];

/** `tasks` have one due date. */
export function PostponeSection({ tasks }: { tasks: readonly Task[] }) {
  const { t } = useTranslation();
  const { formatDay } = useFormatter();
  const saveEdits = useSaveEdits();

  function postponeTasks(dayCount: number): void {
    const today = toCalendarDay(Date.now());
    const edits = tasks.map((task) => ({
      table: 'tasks' as const,
      id: task.id,
      fields: postponeSchedule(task, dayCount, today),
    }));
    const message = edits[0] && t('tasks.postponed', { date: formatDay(getDueDay(edits[0].fields)) });
    void saveEdits(edits, { message, offersUndo: true });
  }

  return (
    <Section title={t('tasks.postpone')}>
      <Row wraps>
        {POSTPONE_DAY_COUNTS.map((count) => (
          <Button key={count} fills label={t('tasks.dayCount', { count })} onPress={() => postponeTasks(count)} />
        ))}
      </Row>
    </Section>
  );
}
