import Milk from 'lucide-react-native/icons/milk';
import type { Feeding } from '../../../domain/records/registry';
import { useTranslation } from '../../text/use-translation';
import { Text } from '../../ui/text';
import { RecordCard } from '../hives/record-card';
import { getSortInstant } from '../hives/sort-instant';
import type { TimelineContext, TimelineSource } from '../hives/timeline-card';
import { useFormatQuantity } from '../treatments/use-format-quantity';

function FeedingCard({ feeding, context }: { feeding: Feeding; context: TimelineContext }) {
  const { t } = useTranslation();
  const formatQuantity = useFormatQuantity();
  return (
    <RecordCard table="feedings" record={feeding} day={feeding.date} icon={Milk} context={context}>
      <Text variant="heading">{`${t(`healthTerms.feedKinds.${feeding.kind}`)} · ${formatQuantity(feeding.amount, feeding.unit)}`}</Text>
    </RecordCard>
  );
}

export const loadFeedingEntries: TimelineSource = async (reader, context) =>
  (await reader.listRecords('feedings', { hiveId: context.hive.id })).map((feeding) => ({
    key: feeding.id,
    at: getSortInstant(feeding),
    renderCard: () => <FeedingCard feeding={feeding} context={context} />,
  }));
