import { useMutation } from '@tanstack/react-query';
import LogOut from 'lucide-react-native/icons/log-out';
import { useAccount } from '../../data/contexts';
import { syncBeforeSignOut } from '../../data/sync/final-sync';
import { useTranslation } from '../../text/use-translation';
import { Button } from '../../ui/button';
import { Sheet } from '../../ui/sheet';
import { Text } from '../../ui/text';

/** Syncs first. Work that is still unsent is deleted only after a confirmation that counts it. */
export function SignOutButton() {
  const { t } = useTranslation();
  const account = useAccount();
  const attempt = useMutation({
    async mutationFn() {
      const { totalCount } = await syncBeforeSignOut(account);
      if (totalCount === 0) await account.signOut();
      return totalCount;
    },
  });
  const unsentCount = attempt.data ?? 0;
  return (
    <>
      <Button icon={LogOut} label={t('settings.signOut')} isBusy={attempt.isPending} onPress={attempt.mutate} />
      {unsentCount > 0 && (
        <Sheet title={t('settings.unsentTitle')} onClose={attempt.reset}>
          <Text>{t('settings.unsent', { count: unsentCount })}</Text>
          <Button variant="primary" label={t('settings.staySignedIn')} onPress={attempt.reset} />
          <Button variant="danger" label={t('settings.discardAndSignOut')} onPress={account.signOut} />
        </Sheet>
      )}
    </>
  );
}
