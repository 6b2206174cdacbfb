import Pill from 'lucide-react-native/icons/pill';
import type { Treatment } from '../../../domain/records/registry';
import { joinDetails } from '../../../domain/strings';
import { useTranslation } from '../../text/use-translation';
import { Badge } from '../../ui/banner';
import { useFormatter } from '../../ui/formatter';
import { Text } from '../../ui/text';
import { RecordCard } from '../hives/record-card';
import { getSortInstant } from '../hives/sort-instant';
import type { TimelineContext, TimelineSource } from '../hives/timeline-card';
import { useFormatQuantity } from './use-format-quantity';

function TreatmentCard({ treatment, context }: { treatment: Treatment; context: TimelineContext }) {
  const { t } = useTranslation();
  const { formatDay } = useFormatter();
  const formatQuantity = useFormatQuantity();
  const { product, dose, doseUnit, startOn, plannedEndOn, endOn, withdrawalDays, hasSupers, batch, supplier, vet } =
    treatment;
  const details = [
    withdrawalDays === null ? t('treatments.withdrawalUnknown') : t('treatments.withdrawal', { count: withdrawalDays }),
    hasSupers && t('treatments.supersOn'),
    batch && t('treatments.batchNumber', { batch }),
    supplier,
    vet,
  ];

  function describeState(): string {
    if (endOn === startOn) return t('treatments.singleApplication');
    if (endOn) return t('treatments.endedOn', { date: formatDay(endOn) });
    return plannedEndOn ? t('treatments.removeOn', { date: formatDay(plannedEndOn) }) : t('treatments.running');
  }

  return (
    <RecordCard table="treatments" record={treatment} day={startOn} icon={Pill} context={context}>
      <Text variant="heading">
        {dose !== null && doseUnit ? `${product} · ${formatQuantity(dose, doseUnit)}` : product}
      </Text>
      <Badge tone={endOn ? 'grey' : 'amber'} label={describeState()} />
      <Text variant="caption" color="muted" selectable>
        {joinDetails(details)}
      </Text>
    </RecordCard>
  );
}

export const loadTreatmentEntries: TimelineSource = async (reader, context) =>
  (await reader.listRecords('treatments', { hiveId: context.hive.id })).map((treatment) => ({
    key: treatment.id,
    at: getSortInstant({ ...treatment, date: treatment.startOn }),
    renderCard: () => <TreatmentCard treatment={treatment} context={context} />,
  }));
