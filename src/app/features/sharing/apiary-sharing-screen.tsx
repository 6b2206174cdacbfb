import { useStoreQuery } from '../../data/use-store-query';
import { useTranslation } from '../../text/use-translation';
import type { ScreenProps } from '../../ui/navigation';
import { FallbackScreen, Screen } from '../../ui/screen';
import { MemberList } from './member-list';
import { loadMembership } from './queries';

export function ApiarySharingScreen({ route }: ScreenProps<'ApiarySharing'>) {
  const { t } = useTranslation();
  const membership = useStoreQuery(loadMembership, { table: 'apiaries', id: route.params.apiaryId });
  if (!membership) return <FallbackScreen result={membership} />;
  return (
    <Screen title={t('sharing.title')} subtitle={membership.targetName}>
      <MemberList membership={membership} />
    </Screen>
  );
}
