import Mail from 'lucide-react-native/icons/mail';
import User from 'lucide-react-native/icons/user';
import UserPlus from 'lucide-react-native/icons/user-plus';
import Users from 'lucide-react-native/icons/users';
import { useState } from 'react';
import type { Share } from '../../../domain/records/registry';
import { getShareTarget } from '../../../domain/sharing/invitation';
import { useTranslation } from '../../text/use-translation';
import { Badge } from '../../ui/banner';
import { Button } from '../../ui/button';
import { CardList } from '../../ui/card';
import { EmptyState } from '../../ui/empty-state';
import { Row, Stack } from '../../ui/layout';
import { ListRow } from '../../ui/list-row';
import { useAppNavigation } from '../../ui/navigation';
import { LeaveButton } from './leave-button';
import { MemberSheet } from './member-sheet';
import type { Membership } from './queries';

function MemberRow({ share, membership: { target, isOwner } }: { share: Share; membership: Membership }) {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const isPending = share.status === 'pending';
  const isIndirect = getShareTarget(share).table !== target.table;
  return (
    <>
      <ListRow
        icon={isPending ? Mail : User}
        title={isOwner ? share.userName : t('sharing.you')}
        subtitle={share.userEmail}
        onPress={isOwner ? () => setIsSheetOpen(true) : undefined}
      >
        <Row wraps gap="xs">
          <Badge tone={isPending ? 'grey' : 'green'} label={t(`sharing.roles.${share.role}`)} />
          {isPending && <Badge tone="amber" label={t('sharing.pending')} />}
          {isIndirect && (
            <Badge
              label={t(share.hiveId ? 'sharing.oneHiveOnly' : 'sharing.throughApiary', { name: share.targetName })}
            />
          )}
        </Row>
      </ListRow>
      {isSheetOpen && <MemberSheet share={share} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}

function ShareButton({ target: { table, id } }: Pick<Membership, 'target'>) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <Button
      // The hive's screen already has its primary action.
      variant={table === 'hives' ? 'tinted' : 'primary'}
      icon={UserPlus}
      label={t(`sharing.${table}.share`)}
      onPress={() => navigation.navigate('ShareForm', table === 'hives' ? { hiveId: id } : { apiaryId: id })}
    />
  );
}

/** Who has access to a hive or an apiary, with the controls that the user's role allows. */
export function MemberList({ membership }: { membership: Membership }) {
  const { t } = useTranslation();
  const { target, isOwner, shares } = membership;
  const [firstShare] = shares;
  if (!firstShare) {
    return (
      isOwner && (
        <EmptyState icon={Users} title={t(`sharing.${target.table}.emptyTitle`)} message={t('sharing.emptyMessage')}>
          <ShareButton target={target} />
        </EmptyState>
      )
    );
  }
  return (
    <Stack>
      <CardList>
        <ListRow icon={User} title={isOwner ? t('sharing.you') : firstShare.ownerName} subtitle={firstShare.ownerEmail}>
          <Row>
            <Badge label={t('sharing.owner')} />
          </Row>
        </ListRow>
        {shares.map((share) => (
          <MemberRow key={share.id} share={share} membership={membership} />
        ))}
      </CardList>
      {isOwner ? <ShareButton target={target} /> : shares.map((share) => <LeaveButton key={share.id} share={share} />)}
    </Stack>
  );
}
