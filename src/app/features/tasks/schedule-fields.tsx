import { useWatch } from 'react-hook-form';
import { addCalendarDays, isCalendarDay, toCalendarDay } from '../../../domain/calendar-day';
import { TASK_REPEATS } from '../../../domain/records/tables/tasks';
import { getDefaultRemindAt, getDueDay, getDueTime, setDueDay, setDueTime } from '../../../domain/tasks/schedule';
import { useAccount, useDevice } from '../../data/contexts';
import { useNow } from '../../data/use-now';
import { useTranslation } from '../../text/use-translation';
import { Checkbox } from '../../ui/checkbox';
import { ChoiceField } from '../../ui/form/choice-field';
import { DayPicker, InstantField } from '../../ui/form/date-field';
import { NumberField } from '../../ui/form/number-field';
import { setFormValues } from '../../ui/form/set-form-values';
import { useField } from '../../ui/form/use-field';
import { Stack } from '../../ui/layout';
import type { TaskForm } from './task-form-data';

const DEFAULT_DUE_TIME = '10:00';
const DEFAULT_REPEAT_DAYS = 7;

function useSchedule({ control }: TaskForm) {
  const [dueAt, dueOn, remindAt] = useWatch({ control, name: ['dueAt', 'dueOn', 'remindAt'] });
  return { dueAt, dueOn, remindAt };
}

export function DueField({ form }: { form: TaskForm }) {
  const { t } = useTranslation();
  const { DateTimeInput } = useDevice();
  const { frameProps } = useField({ control: form.control, name: 'dueAt', label: t('tasks.dueDate') });
  const schedule = useSchedule(form);
  const today = toCalendarDay(Date.now());
  const dueTime = getDueTime(schedule);
  const changeTime = (time: string | null) => setFormValues(form, setDueTime(schedule, time));
  return (
    <Stack gap="sm">
      <DayPicker
        {...frameProps}
        day={getDueDay(schedule)}
        shortcuts={[
          { value: today, label: t('common.today') },
          { value: addCalendarDays(today, 1), label: t('common.tomorrow') },
          { value: addCalendarDays(today, 7), label: t('common.inDays', { days: 7 }) },
        ]}
        onChange={(day) => day && isCalendarDay(day) && setFormValues(form, setDueDay(schedule, day))}
      />
      <Checkbox
        label={t('tasks.addTime')}
        isChecked={dueTime !== null}
        onChange={(hasTime) => changeTime(hasTime ? DEFAULT_DUE_TIME : null)}
      />
      {dueTime !== null && (
        <DateTimeInput
          mode="time"
          label={t('common.time')}
          value={dueTime}
          onChange={(time) => time && changeTime(time)}
        />
      )}
    </Stack>
  );
}

export function ReminderFields({ form }: { form: TaskForm }) {
  const { t } = useTranslation();
  const { notifications } = useAccount();
  const now = useNow();
  const schedule = useSchedule(form);
  const dueDay = getDueDay(schedule);

  function toggleReminder(isEnabled: boolean): void {
    setFormValues(form, { remindAt: isEnabled ? getDefaultRemindAt(schedule) : null });
    if (isEnabled) void notifications.requestPermission();
  }

  return (
    <Stack gap="sm">
      <Checkbox label={t('tasks.setReminder')} isChecked={schedule.remindAt !== null} onChange={toggleReminder} />
      {schedule.remindAt !== null && (
        <InstantField
          control={form.control}
          name="remindAt"
          label={t('tasks.reminderDate')}
          timeLabel={t('tasks.reminderTime')}
          hint={schedule.remindAt < now ? t('tasks.reminderPassed') : undefined}
          shortcuts={[
            { value: dueDay, label: t('tasks.sameDay') },
            { value: addCalendarDays(dueDay, -1), label: t('tasks.dayBefore') },
            { value: addCalendarDays(dueDay, -7), label: t('tasks.weekBefore') },
          ]}
        />
      )}
    </Stack>
  );
}

export function RepeatFields({ form }: { form: TaskForm }) {
  const { t } = useTranslation();
  const [repeat, repeatDays] = useWatch({ control: form.control, name: ['repeat', 'repeatDays'] });
  return (
    <>
      <ChoiceField
        control={form.control}
        name="repeat"
        label={t('tasks.repeat')}
        hint={repeat ? t('tasks.repeatHint') : undefined}
        choices={[null, ...TASK_REPEATS].map((value) => ({ value, label: t(`tasks.repeats.${value ?? 'never'}`) }))}
        onEdit={(value) =>
          setFormValues(form, { repeatDays: value === 'days' ? (repeatDays ?? DEFAULT_REPEAT_DAYS) : null })
        }
      />
      {repeat === 'days' && (
        <NumberField control={form.control} name="repeatDays" label={t('tasks.repeatDays')} keyboard="integer" />
      )}
    </>
  );
}
