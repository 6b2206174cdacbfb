import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { HarvestConflict, HarvestOrigin } from '../../../domain/health/harvest-conflicts';
import type { Hive } from '../../../domain/records/registry';
import { sortByName } from '../../../domain/strings';
import { useStoreQuery } from '../../data/use-store-query';
import { useTranslation } from '../../text/use-translation';
import { Badge, Banner } from '../../ui/banner';
import { listHarvestConflicts } from './queries';

const MAX_NAMED_HIVES = 5;

export function ConflictBadges({ conflicts }: { conflicts: readonly HarvestConflict[] }) {
  const { t } = useTranslation();
  return conflicts.map(({ reason, product }) => (
    <Badge
      key={`${reason}.${product}`}
      tone={reason === 'amitraz' ? 'red' : 'amber'}
      icon={TriangleAlert}
      label={t(`treatments.flags.${reason}`, { product })}
    />
  ));
}

function useHarvestConflicts({ date, hiveIds }: HarvestOrigin): HarvestConflict[] {
  return useStoreQuery(listHarvestConflicts, { date, hiveIds }) ?? [];
}

/** Runs its own query, so that a list reads only the treatments of the rows that it shows. */
export function HarvestConflictBadges({ harvest }: { harvest: HarvestOrigin }) {
  return <ConflictBadges conflicts={useHarvestConflicts(harvest)} />;
}

interface ConflictBannerProps {
  harvest: HarvestOrigin;
  hivesById: ReadonlyMap<string, Hive>;
}

/** Warns in the harvest form. It never blocks: the harvest happened, and the register must hold it. */
export function ConflictBanner({ harvest, hivesById }: ConflictBannerProps) {
  const { t } = useTranslation();
  const conflicts = useHarvestConflicts(harvest);
  const [worstConflict] = conflicts;
  if (!worstConflict) return null;

  const lines = conflicts.map(({ reason, product, hiveIds }) => {
    const names = sortByName(hiveIds.flatMap((id) => hivesById.get(id) ?? [])).map(({ name }) => name);
    const hives = names.length > MAX_NAMED_HIVES ? t('hivePicker.count', { count: names.length }) : names.join(', ');
    return t(`treatments.warnings.${reason}`, { product, hives });
  });
  return <Banner tone={worstConflict.reason === 'amitraz' ? 'red' : 'amber'} message={lines.join('\n')} />;
}
