import Snowflake from 'lucide-react-native/icons/snowflake';
import type { CalendarDay } from '../../../domain/calendar-day';
import { toCalendarDay } from '../../../domain/calendar-day';
import { indexById } from '../../../domain/collections';
import type { LossCount, WinterLosses } from '../../../domain/health/winter-losses';
import { listWinterLosses } from '../../../domain/health/winter-losses';
import type { Apiary } from '../../../domain/records/registry';
import { sortByName } from '../../../domain/strings';
import { loadHiveHistory } from '../../data/hive-history';
import type { Reader } from '../../data/reader';
import { useNow } from '../../data/use-now';
import { useStoreQuery } from '../../data/use-store-query';
import { useTranslation } from '../../text/use-translation';
import { Badge } from '../../ui/banner';
import { Card } from '../../ui/card';
import { BarRow } from '../../ui/chart/bar-row';
import { EmptyState } from '../../ui/empty-state';
import { useFormatter } from '../../ui/formatter';
import { Row } from '../../ui/layout';
import { ListScreen } from '../../ui/list-screen';
import { FallbackScreen } from '../../ui/screen';
import { Heading, Text } from '../../ui/text';

async function loadWinterLosses(reader: Reader, today: CalendarDay) {
  const [history, apiaries] = await Promise.all([loadHiveHistory(reader), reader.listWithDeleted('apiaries')]);
  return {
    winters: listWinterLosses({ history, apiaries, ownerId: reader.userId }, today),
    apiariesById: indexById(apiaries),
  };
}

function WinterCard({ winter, apiariesById }: { winter: WinterLosses; apiariesById: Map<string, Apiary> }) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();
  const { startYear, causes } = winter;
  const formatRate = ({ lossCount, colonyCount }: LossCount) =>
    t('colonies.losses.rate', { percent: formatNumber((100 * lossCount) / colonyCount, 0) });
  const describeLosses = ({ lossCount, colonyCount }: LossCount) =>
    t('colonies.losses.lost', { count: lossCount, colonyCount });
  const apiaries = sortByName(
    winter.apiaries.map((losses) => ({ ...losses, name: apiariesById.get(losses.apiaryId)?.name ?? '' })),
  );

  return (
    <Card>
      <Heading>{t('colonies.losses.winter', { startYear, endYear: startYear + 1 })}</Heading>
      <Row wraps accessible style={{ alignItems: 'baseline' }}>
        <Text variant="display">{formatRate(winter)}</Text>
        <Text color="muted">{describeLosses(winter)}</Text>
      </Row>
      {apiaries.map((losses) => (
        <BarRow
          key={losses.apiaryId}
          label={losses.name}
          detail={describeLosses(losses)}
          value={formatRate(losses)}
          fraction={losses.lossCount / losses.colonyCount}
          isMuted={losses.lossCount === 0}
        />
      ))}
      {causes.length > 0 && (
        <Row wraps gap="xs">
          {causes.map(({ cause, lossCount }) => (
            <Badge
              key={cause}
              label={t('common.labelledValue', { label: t(`healthTerms.deathCauses.${cause}`), value: lossCount })}
            />
          ))}
        </Row>
      )}
    </Card>
  );
}

export function WinterLossesScreen() {
  const { t } = useTranslation();
  const losses = useStoreQuery(loadWinterLosses, toCalendarDay(useNow()));
  if (!losses) return <FallbackScreen result={losses} />;
  return (
    <ListScreen
      title={t('colonies.losses.title')}
      header={
        losses.winters.length > 0 && (
          <Text variant="caption" color="muted">
            {t('colonies.losses.method')}
          </Text>
        )
      }
      items={losses.winters}
      getKey={({ startYear }) => String(startYear)}
      renderItem={(winter) => <WinterCard winter={winter} apiariesById={losses.apiariesById} />}
      emptyState={
        <EmptyState icon={Snowflake} title={t('colonies.losses.emptyTitle')} message={t('colonies.losses.method')} />
      }
    />
  );
}
