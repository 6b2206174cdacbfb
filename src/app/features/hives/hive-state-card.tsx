import { joinDetails } from '../../../domain/strings';
import { useTranslation } from '../../text/use-translation';
import { Card } from '../../ui/card';
import { useFormatter } from '../../ui/formatter';
import { Row, Stack } from '../../ui/layout';
import { Text } from '../../ui/text';
import { SensorOfflineBadge } from '../sensors/offline-badge';
import { TreatmentBadge } from '../treatments/treatment-badge';
import { ScoreGrid } from '../visits/score-grid';
import { ConditionLabel } from './condition-label';
import { QueenMark } from './queen-mark';
import type { HiveDetail } from './queries';

export function HiveStateCard({ detail }: { detail: HiveDetail }) {
  const { hive, summary, condition, hasOfflineSensor, runningTreatments } = detail;
  const { t } = useTranslation();
  const { formatRelativeDate, formatDay } = useFormatter();
  const lastVisit = summary && { label: t('hives.lastVisit'), value: formatRelativeDate(summary.lastVisitAt) };
  const dateLine = hive.endedOn ? { label: t('hives.endedOn'), value: formatDay(hive.endedOn) } : lastVisit;
  return (
    <Card>
      <Stack gap="xs">
        <ConditionLabel condition={condition} isLarge />
        {hasOfflineSensor && <SensorOfflineBadge />}
        <TreatmentBadge treatments={runningTreatments} />
        {dateLine && (
          <Text variant="caption" color="muted">
            {t('common.labelledValue', dateLine)}
          </Text>
        )}
        <Row wraps gap="md" style={{ rowGap: 0 }}>
          <Text variant="caption" color="muted">
            {joinDetails([t(`hiveTerms.types.${hive.type}`), hive.origin])}
          </Text>
          {hive.queenYear !== null && <QueenMark year={hive.queenYear} mark={hive.queenMark} />}
        </Row>
        {hive.notes ? (
          <Text variant="caption" numberOfLines={4}>
            {hive.notes}
          </Text>
        ) : null}
      </Stack>
      {summary && hive.status === 'active' && <ScoreGrid answers={summary} />}
    </Card>
  );
}
