import Bug from 'lucide-react-native/icons/bug';
import type { VarroaThresholds } from '../../../domain/health/varroa';
import type { VarroaCount } from '../../../domain/records/registry';
import { loadProfile } from '../../data/profile';
import { useTranslation } from '../../text/use-translation';
import { Text } from '../../ui/text';
import { RecordCard } from '../hives/record-card';
import { getSortInstant } from '../hives/sort-instant';
import type { TimelineContext, TimelineSource } from '../hives/timeline-card';
import { VarroaRate } from './varroa-rate';

interface CountCardProps {
  count: VarroaCount;
  thresholds: VarroaThresholds;
  context: TimelineContext;
}

function CountCard({ count, thresholds, context }: CountCardProps) {
  const { t } = useTranslation();
  const { method, miteCount, beeCount, dayCount, phase } = count;
  const details = [
    t(`healthTerms.varroaMethods.${method}`),
    t('varroa.mites', { count: miteCount }),
    method === 'naturalFall'
      ? t('tasks.dayCount', { count: Number(dayCount) })
      : t('varroa.bees', { count: Number(beeCount) }),
    t(`healthTerms.varroaPhases.${phase}`),
  ];
  return (
    <RecordCard table="varroa_counts" record={count} day={count.date} icon={Bug} context={context}>
      <VarroaRate count={count} thresholds={thresholds} />
      <Text variant="caption" color="muted">
        {details.join(' · ')}
      </Text>
    </RecordCard>
  );
}

export const loadVarroaEntries: TimelineSource = async (reader, context) => {
  const [counts, thresholds] = await Promise.all([
    reader.listRecords('varroa_counts', { hiveId: context.hive.id }),
    loadProfile(reader),
  ]);
  return counts.map((count) => ({
    key: count.id,
    at: getSortInstant(count),
    renderCard: () => <CountCard count={count} thresholds={thresholds} context={context} />,
  }));
};
