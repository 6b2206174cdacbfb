import { addCalendarDays, getStartOfDay, toCalendarDay } from '../../src/domain/calendar-day';
import { buildCreateTaskEdit, type NewTask } from '../../src/domain/tasks/task-edits';
import { HOUR_MS } from '../../src/domain/time';
import { createId } from '../../src/server/create-id';
import type { DemoPlan } from './demo-plan';

export function addDemoTasks({ changeSet, now, apiaries: [orchard, chestnuts, plateau] }: DemoPlan): void {
  const today = toCalendarDay(now);
  const year = new Date(now).getFullYear();
  const getRelativeDay = (dayCount: number) => addCalendarDays(today, dayCount);
  const getNextDay = (monthAndDay: string) => `${`${year}-${monthAndDay}` < today ? year + 1 : year}-${monthAndDay}`;

  const tasks: NewTask[] = [
    { type: 'treatment', title: 'Remove the varroa strips', hiveId: chestnuts?.hiveIds[2], day: getRelativeDay(-2) },
    { type: 'visit', title: 'Check the stores', hiveId: orchard?.hiveIds[1], day: today },
    {
      title: 'Refill the water trough',
      apiaryId: plateau?.id,
      day: getRelativeDay(2),
      timeOfDay: '10:00',
      repeat: 'days',
      repeatDays: 10,
      hasReminder: true,
    },
    { type: 'visit', title: 'Look for eggs', hiveId: orchard?.hiveIds[7], day: getRelativeDay(5), hasReminder: true },
    {
      title: 'Order foundation and jars',
      day: getRelativeDay(12),
      notes: '10 kg of Dadant foundation, 600 jars of 500 g.',
    },
    {
      type: 'transhumance',
      title: 'Move to the lavender',
      apiaryId: chestnuts?.id,
      day: getNextDay('06-20'),
      timeOfDay: '21:30',
      repeat: 'yearly',
      notes: 'Call the grower a week before.',
    },
    {
      type: 'declaration',
      title: 'Yearly hive declaration',
      day: getNextDay('09-01'),
      repeat: 'yearly',
      hasReminder: true,
    },
    { title: 'Clear the entrances', apiaryId: orchard?.id, day: getRelativeDay(-6), status: 'done' },
    { title: 'Melt the old combs', day: getRelativeDay(-15), status: 'done' },
    { title: 'Repaint the roofs', apiaryId: plateau?.id, day: getRelativeDay(-9), status: 'cancelled' },
  ];
  for (const task of tasks) {
    const doneAt = task.status === 'done' ? getStartOfDay(task.day) + 15 * HOUR_MS : null;
    const { id, fields } = buildCreateTaskEdit(createId(), { ...task, doneAt });
    changeSet.addRecord('tasks', fields, id);
  }
}
