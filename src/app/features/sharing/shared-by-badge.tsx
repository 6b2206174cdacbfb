import Users from 'lucide-react-native/icons/users';
import type { Apiary } from '../../../domain/records/registry';
import { findOwnerName } from '../../data/owner-name';
import { useStoreQuery } from '../../data/use-store-query';
import { useTranslation } from '../../text/use-translation';
import { Badge } from '../../ui/banner';
import { Row } from '../../ui/layout';

/** Renders nothing for the user's own apiary. */
export function SharedByBadge({ apiary }: { apiary: Apiary }) {
  const { t } = useTranslation();
  const ownerName = useStoreQuery(findOwnerName, apiary.ownerId);
  if (!ownerName) return null;
  return (
    <Row>
      <Badge icon={Users} label={t('sharing.sharedBy', { name: ownerName })} />
    </Row>
  );
}
