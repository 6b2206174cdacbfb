import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';
import type { Harvest } from '../../../domain/harvests/yields';
import type { HarvestConflict } from '../../../domain/health/harvest-conflicts';
import { TreatmentIndex } from '../../../domain/health/harvest-conflicts';
import type { Hive } from '../../../domain/records/registry';
import { sortByName } from '../../../domain/strings';
import type { Reader } from '../../data/reader';
import { useStoreQuery } from '../../data/use-store-query';
import { Badge, Banner } from '../../ui/banner';

const MAX_NAMED_HIVES = 5;

export async function loadTreatmentIndex(reader: Reader): Promise<TreatmentIndex> {
  const [treatments, harvests] = await Promise.all([reader.listRecords('treatments'), reader.listRecords('harvests')]);
  return new TreatmentIndex(treatments, harvests);
}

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

interface ConflictBannerProps {
  harvest: Pick<Harvest, 'date' | 'hiveIds'>;
  hivesById: ReadonlyMap<string, Hive>;
}

/** Warns in the harvest form. It never blocks: the harvest happened, and the register must hold it. */
export function ConflictBanner({ harvest, hivesById }: ConflictBannerProps) {
  const { t } = useTranslation();
  const conflicts = useStoreQuery(loadTreatmentIndex)?.listConflicts(harvest) ?? [];
  const [worstConflict] = conflicts;
  if (!worstConflict) return null;

  const lines = conflicts.map(({ reason, product, hiveIds }) => {
    const names = sortByName(hiveIds.flatMap((id) => hivesById.get(id) ?? [])).map(({ name }) => name);
    const hives = names.length > MAX_NAMED_HIVES ? t('hivePicker.count', { count: names.length }) : names.join(', ');
    return t(`treatments.warnings.${reason}`, { product, hives });
  });
  return <Banner tone={worstConflict.reason === 'amitraz' ? 'red' : 'amber'} message={lines.join('\n')} />;
}
