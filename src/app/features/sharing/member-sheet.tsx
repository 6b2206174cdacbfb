import UserMinus from 'lucide-react-native/icons/user-minus';
import { useState } from 'react';
import type { MemberRole } from '../../../domain/access/grants';
import type { Share } from '../../../domain/records/registry';
import { getShareTarget } from '../../../domain/sharing/invitation';
import { useStoreQuery } from '../../data/use-store-query';
import { useTranslation } from '../../text/use-translation';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { Checkbox } from '../../ui/checkbox';
import { describeRequestError } from '../../ui/describe-request-error';
import { Sheet } from '../../ui/sheet';
import { Text } from '../../ui/text';
import { useServerEdit } from '../../ui/use-server-edit';
import { listMemberShares } from './queries';
import { RolePicker } from './role-picker';

/** The owner's controls for one share. */
export function MemberSheet({ share, onClose }: { share: Share; onClose(): void }) {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);
  const [removesAll, setRemovesAll] = useState(false);
  const otherShares = useStoreQuery(listMemberShares, share.userId)?.filter(({ id }) => id !== share.id) ?? [];
  const isPending = share.status === 'pending';
  const target = getShareTarget(share);
  const roleChange = useServerEdit<MemberRole>({
    sendRequest: ({ api }, role) => api.requestJson(`/shares/${share.id}`, { method: 'PATCH', body: { role } }),
    successMessage: t('sharing.roleChanged'),
  });
  const removal = useServerEdit({
    async sendRequest({ api }) {
      // This share goes last, so that the sheet is still there to report a failure.
      for (const { id } of removesAll ? [...otherShares, share] : [share])
        await api.requestJson(`/shares/${id}`, { method: 'DELETE' });
    },
    successMessage: t(isPending ? 'sharing.invitationCancelled' : 'sharing.removed'),
    onSuccess: onClose,
  });
  const error = removal.error ?? roleChange.error;
  const removalLabel = isConfirming ? t('sharing.confirmRemove') : t('sharing.remove');

  return (
    <Sheet title={share.userName} onClose={onClose}>
      <Text color="muted">{`${share.userEmail} · ${t(`recordTypes.${target.table}`)} ${share.targetName}`}</Text>
      {isConfirming ? (
        <Text>{t('sharing.removeQuestion', { name: share.userName, target: share.targetName })}</Text>
      ) : (
        <RolePicker
          target={target}
          value={roleChange.isPending ? roleChange.variables : share.role}
          onChange={(role) => roleChange.mutate(role)}
        />
      )}
      {isConfirming && otherShares.length > 0 && (
        <Checkbox
          label={t('sharing.removeOthers')}
          hint={otherShares.map(({ targetName }) => targetName).join(', ')}
          isChecked={removesAll}
          onChange={setRemovesAll}
        />
      )}
      {error && <Banner tone="red" message={describeRequestError(t, error)} />}
      <Button
        variant="danger"
        icon={UserMinus}
        label={isPending ? t('sharing.cancelInvitation') : removalLabel}
        isBusy={removal.isPending}
        onPress={() => (isPending || isConfirming ? removal.mutate() : setIsConfirming(true))}
      />
      {isConfirming && <Button label={t('common.cancel')} onPress={() => setIsConfirming(false)} />}
    </Sheet>
  );
}
