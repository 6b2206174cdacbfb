import LogOut from 'lucide-react-native/icons/log-out';
import { useState } from 'react';
import type { Share } from '../../../domain/records/registry';
import { useTranslation } from '../../text/use-translation';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { describeRequestError } from '../../ui/describe-request-error';
import { useAppNavigation } from '../../ui/navigation';
import { Sheet } from '../../ui/sheet';
import { Text } from '../../ui/text';
import { useServerEdit } from '../../ui/use-server-edit';

export function LeaveButton({ share }: { share: Share }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const [isConfirming, setIsConfirming] = useState(false);
  const request = useServerEdit({
    async sendRequest(account) {
      // Unsent records and photos go first, while the server still takes them.
      await account.syncAll();
      await account.api.requestJson(`/shares/${share.id}`, { method: 'DELETE' });
    },
    successMessage: t('sharing.left', { target: share.targetName }),
    onSuccess() {
      setIsConfirming(false);
      navigation.popToTop();
    },
  });
  const label = t('sharing.leave', { target: share.targetName });
  return (
    <>
      <Button variant="danger" icon={LogOut} label={label} onPress={() => setIsConfirming(true)} />
      {isConfirming && (
        <Sheet title={label} onClose={() => setIsConfirming(false)}>
          <Text>{t('sharing.leaveQuestion', { name: share.ownerName })}</Text>
          {request.error && <Banner tone="red" message={describeRequestError(t, request.error)} />}
          <Button
            variant="danger"
            label={t('sharing.confirmLeave')}
            isBusy={request.isPending}
            onPress={() => request.mutate()}
          />
        </Sheet>
      )}
    </>
  );
}
