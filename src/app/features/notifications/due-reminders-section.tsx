import { useLinkTo } from '@react-navigation/native';
import BellRing from 'lucide-react-native/icons/bell-ring';
import X from 'lucide-react-native/icons/x';
import { describeReminderTargets, getReminderPath, type Reminder } from '../../../domain/notifications/reminders';
import { useAccount, useObservableValue } from '../../data/contexts';
import { useNow } from '../../data/use-now';
import { useStoreQuery } from '../../data/use-store-query';
import { useTranslation } from '../../text/use-translation';
import { IconButton } from '../../ui/button';
import { CardList, Section } from '../../ui/card';
import { useFormatter } from '../../ui/formatter';
import { ListRow } from '../../ui/list-row';
import { dismissReminder, isReminderDue, listUndismissedReminders } from './queries';

const MAX_VISIBLE_REMINDERS = 3;

function ReminderRow({ reminder }: { reminder: Reminder }) {
  const { t, language } = useTranslation();
  const { store } = useAccount();
  const { formatRelativeDate } = useFormatter();
  const linkTo = useLinkTo();
  const { task } = reminder;
  return (
    <ListRow
      icon={BellRing}
      title={task.title}
      subtitle={[formatRelativeDate(task.dueAt), ...describeReminderTargets(reminder, language)].join(' · ')}
      onPress={() => linkTo(getReminderPath(reminder))}
      trailingControl={
        <IconButton
          icon={X}
          label={t('notifications.dismiss', { title: task.title })}
          onPress={() => dismissReminder(store, reminder)}
        />
      }
    />
  );
}

function DueReminderList() {
  const { t } = useTranslation();
  const linkTo = useLinkTo();
  const now = useNow();
  const reminders = useStoreQuery(listUndismissedReminders)?.filter((reminder) => isReminderDue(reminder, now));
  if (!reminders?.length) return null;
  const hiddenCount = reminders.length - MAX_VISIBLE_REMINDERS;
  return (
    <Section title={t('notifications.dueReminders')}>
      <CardList>
        {reminders.slice(0, MAX_VISIBLE_REMINDERS).map((reminder) => (
          <ReminderRow key={reminder.task.id} reminder={reminder} />
        ))}
        {hiddenCount > 0 && (
          <ListRow title={t('notifications.moreReminders', { count: hiddenCount })} onPress={() => linkTo('/tasks')} />
        )}
      </CardList>
    </Section>
  );
}

/** Shows on Home the reminders that the system is not allowed to show. */
export function DueRemindersSection() {
  const permission = useObservableValue(useAccount().notifications.permission);
  return permission === 'denied' || permission === 'prompt' ? <DueReminderList /> : null;
}
