import Droplet from 'lucide-react-native/icons/droplet';
import { getGrams, getHiveGrams, type Harvest } from '../../../domain/harvests/yields';
import type { HarvestConflict } from '../../../domain/health/harvest-conflicts';
import { TreatmentIndex } from '../../../domain/health/harvest-conflicts';
import { loadRecordNames } from '../../data/record-names';
import { useTranslation } from '../../text/use-translation';
import { Badge } from '../../ui/banner';
import { useFormatter } from '../../ui/formatter';
import { Row } from '../../ui/layout';
import { useAppNavigation } from '../../ui/navigation';
import { Text } from '../../ui/text';
import { getSortInstant } from '../hives/sort-instant';
import { TimelineCard, type TimelineContext, type TimelineSource } from '../hives/timeline-card';
import { ConflictBadges } from '../treatments/harvest-flags';
import { useHoneyFormatter } from './use-honey-formatter';

interface HarvestCardProps {
  harvest: Harvest;
  flowName: string;
  conflicts: HarvestConflict[];
  context: TimelineContext;
}

function HarvestCard({ harvest, flowName, conflicts, context: { hive, access, getAuthorName } }: HarvestCardProps) {
  const { t } = useTranslation();
  const { formatGrams, formatHoneyType } = useHoneyFormatter();
  const navigation = useAppNavigation();
  const date = useFormatter().formatDay(harvest.date);
  const { hiveIds, isPartialView, supers, notes } = harvest;
  const isPart = isPartialView || hiveIds.length > 1;
  return (
    <TimelineCard
      icon={Droplet}
      title={t('recordTypes.harvests')}
      details={[date, flowName, getAuthorName(harvest)]}
      editAction={
        access.canEdit('harvests', harvest) && {
          label: t('harvests.editOn', { date }),
          onPress: () => navigation.navigate('HarvestForm', { id: harvest.id }),
        }
      }
    >
      <Row wraps>
        <Text variant="heading">{formatGrams(getHiveGrams(harvest, hive.id))}</Text>
        <Badge label={formatHoneyType(harvest.honeyType)} />
        {!isPart && supers !== null && <Badge label={t('harvests.supers', { count: supers })} />}
      </Row>
      <ConflictBadges conflicts={conflicts} />
      {isPart && (
        <Text variant="caption" color="muted">
          {isPartialView
            ? t('harvests.partialView')
            : t('harvests.partOf', { weight: formatGrams(getGrams(harvest)), hiveCount: hiveIds.length })}
        </Text>
      )}
      {notes ? <Text selectable>{notes}</Text> : null}
    </TimelineCard>
  );
}

export const loadHarvestEntries: TimelineSource = async (reader, context) => {
  const [harvests, flowNames, treatments] = await Promise.all([
    reader.listRecords('harvests', { hiveIds: { includes: context.hive.id } }),
    loadRecordNames(reader, ['honey_flows']),
    reader.listRecords('treatments', { hiveId: context.hive.id }),
  ]);
  const treatmentIndex = new TreatmentIndex(treatments, harvests);
  return harvests.map((harvest) => ({
    key: harvest.id,
    at: getSortInstant(harvest),
    renderCard: () => (
      <HarvestCard
        harvest={harvest}
        flowName={flowNames.get(harvest.flowId ?? '') ?? ''}
        conflicts={treatmentIndex.listConflicts(harvest)}
        context={context}
      />
    ),
  }));
};
