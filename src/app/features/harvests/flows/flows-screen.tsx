import Flower from 'lucide-react-native/icons/flower-2';
import Plus from 'lucide-react-native/icons/plus';
import { compareCalendarDays } from '../../../../domain/calendar-day';
import type { HoneyFlow } from '../../../../domain/harvests/honey-flows';
import { sumGramsByFlow } from '../../../../domain/harvests/yields';
import type { Reader } from '../../../data/reader';
import { useStoreQuery } from '../../../data/use-store-query';
import { useTranslation } from '../../../text/use-translation';
import { Button } from '../../../ui/button';
import { CardList } from '../../../ui/card';
import { EmptyState } from '../../../ui/empty-state';
import { useFormatter } from '../../../ui/formatter';
import { ListRow } from '../../../ui/list-row';
import { ListScreen } from '../../../ui/list-screen';
import type { ScreenProps } from '../../../ui/navigation';
import { Text } from '../../../ui/text';
import { useHoneyFormatter } from '../use-honey-formatter';

type FlowTotal = HoneyFlow & { grams: number };

async function listFlowTotals(reader: Reader): Promise<FlowTotal[]> {
  const flows = await reader.listRecords('honey_flows');
  const gramsByFlow = sumGramsByFlow(await reader.listRecords('harvests', { flowId: flows.map((flow) => flow.id) }));
  return flows
    .map((flow) => ({ ...flow, grams: gramsByFlow.get(flow.id) ?? 0 }))
    .sort((left, right) => compareCalendarDays(right.start, left.start));
}

function FlowRow({ flow, onPress }: { flow: FlowTotal; onPress(): void }) {
  const { formatDay } = useFormatter();
  const { formatGrams, formatHoneyType } = useHoneyFormatter();
  const details = [formatHoneyType(flow.floralSource), flow.grams > 0 && formatGrams(flow.grams)].filter(Boolean);
  return (
    <CardList>
      <ListRow title={flow.name} subtitle={`${formatDay(flow.start)} – ${formatDay(flow.end)}`} onPress={onPress}>
        {details.length > 0 && <Text variant="caption">{details.join(' · ')}</Text>}
      </ListRow>
    </CardList>
  );
}

export function FlowsScreen({ navigation }: ScreenProps<'HoneyFlows'>) {
  const { t } = useTranslation();
  const flows = useStoreQuery(listFlowTotals);
  return (
    <ListScreen
      title={t('harvests.flows.title')}
      items={flows ?? []}
      getKey={(flow) => flow.id}
      renderItem={(flow) => (
        <FlowRow flow={flow} onPress={() => navigation.navigate('HoneyFlowForm', { id: flow.id })} />
      )}
      emptyState={
        flows && (
          <EmptyState icon={Flower} title={t('harvests.flows.emptyTitle')} message={t('harvests.flows.emptyMessage')} />
        )
      }
      footer={
        <Button
          variant="primary"
          icon={Plus}
          label={t('harvests.flows.add')}
          onPress={() => navigation.navigate('HoneyFlowForm')}
        />
      }
    />
  );
}
