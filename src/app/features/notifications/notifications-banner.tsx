import { useAccount, useDevice, useObservableValue } from '../../data/contexts';
import { listReminders } from '../../data/notifications/reminder-queries';
import { useStoreQuery } from '../../data/use-store-query';
import { useTranslation } from '../../text/use-translation';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';

/** Explains what the user misses without the permission, and how to grant it. Renders nothing once it is granted. */
export function PermissionBanner() {
  const { t } = useTranslation();
  const { notifications } = useAccount();
  const { openSettings } = useDevice().notifications;
  const permission = useObservableValue(notifications.permission);

  if (permission === 'prompt') {
    const action = (
      <Button variant="plain" label={t('notifications.turnOn')} onPress={notifications.requestPermission} />
    );
    return <Banner message={t('notifications.off')} action={action} />;
  }
  if (permission !== 'denied') return null;
  if (!openSettings)
    return <Banner tone="amber" message={`${t('notifications.denied')} ${t('notifications.allowSite')}`} />;
  const action = <Button variant="plain" label={t('notifications.openSettings')} onPress={openSettings} />;
  return <Banner tone="amber" message={t('notifications.denied')} action={action} />;
}

/** For Tasks. A user who has not decided yet sees it only once they have a reminder. */
export function NotificationsBanner() {
  const permission = useObservableValue(useAccount().notifications.permission);
  const reminders = useStoreQuery(listReminders);
  return permission === 'denied' || reminders?.length ? <PermissionBanner /> : null;
}
