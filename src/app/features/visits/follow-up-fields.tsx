import { useWatch } from 'react-hook-form';
import { addCalendarDays, toCalendarDay } from '../../../domain/calendar-day';
import { FOLLOW_UP_DAY_COUNTS, FOLLOW_UP_TYPES } from '../../../domain/tasks/follow-up';
import { useAccount } from '../../data/contexts';
import { useTranslation } from '../../text/use-translation';
import { CheckboxField, ChoiceField } from '../../ui/form/choice-field';
import { DayField } from '../../ui/form/date-field';
import { TextField } from '../../ui/form/text-field';
import { Stack } from '../../ui/layout';
import type { VisitForm } from './use-visit-form';

export function FollowUpFields({ form: { control } }: { form: VisitForm }) {
  const { t } = useTranslation();
  const { notifications } = useAccount();
  const [hasFollowUp, type] = useWatch({ control, name: ['hasFollowUp', 'followUpType'] });
  const today = toCalendarDay(Date.now());
  return (
    <Stack>
      <CheckboxField
        control={control}
        name="hasFollowUp"
        label={t('tasks.followUp.create')}
        onEdit={(isChecked) => isChecked && notifications.requestPermission()}
      />
      {hasFollowUp && (
        <>
          <ChoiceField
            control={control}
            name="followUpType"
            label={t('tasks.type')}
            choices={FOLLOW_UP_TYPES.map((value) => ({ value, label: t(`tasks.types.${value}`) }))}
          />
          <TextField
            control={control}
            name="followUpTitle"
            label={t('tasks.taskTitle')}
            placeholder={t(`tasks.followUp.titles.${type}`)}
          />
          <DayField
            control={control}
            name="followUpOn"
            label={t('tasks.dueDate')}
            shortcuts={FOLLOW_UP_DAY_COUNTS.map((days) => ({
              value: addCalendarDays(today, days),
              label: t('common.inDays', { days }),
            }))}
          />
        </>
      )}
    </Stack>
  );
}
