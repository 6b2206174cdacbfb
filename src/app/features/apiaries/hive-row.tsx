import { memo } from 'react';
import { useTranslation } from '../../text/use-translation';
import { Button } from '../../ui/button';
import { CardList } from '../../ui/card';
import { useFormatter } from '../../ui/formatter';
import { Row } from '../../ui/layout';
import { ListRow } from '../../ui/list-row';
import { useAppNavigation } from '../../ui/navigation';
import { Text } from '../../ui/text';
import { ConditionLabel } from '../hives/condition-label';
import { QueenMark } from '../hives/queen-mark';
import type { HiveOverview } from '../hives/queries';
import { SensorOfflineBadge } from '../sensors/offline-badge';
import { TreatmentBadge } from '../treatments/treatment-badge';

export const HiveRow = memo(function HiveRow({
  overview: { hive, summary, condition, hasOfflineSensor, runningTreatments },
  canVisit,
}: {
  overview: HiveOverview;
  canVisit: boolean;
}) {
  const { t } = useTranslation();
  const { formatRelativeDate } = useFormatter();
  const navigation = useAppNavigation();
  const visitButton = (
    <Button
      variant="tinted"
      size="glove"
      label={t('visits.visit')}
      accessibleLabel={t('visits.visitHive', { name: hive.name })}
      onPress={() => navigation.navigate('VisitForm', { hiveId: hive.id })}
    />
  );
  return (
    <CardList>
      <ListRow
        title={hive.name}
        onPress={() => navigation.navigate('HiveDetail', { id: hive.id })}
        trailingControl={canVisit && hive.status === 'active' && visitButton}
      >
        <ConditionLabel condition={condition} />
        {hasOfflineSensor && <SensorOfflineBadge />}
        <TreatmentBadge treatments={runningTreatments} />
        <Row wraps gap="md" style={{ rowGap: 0 }}>
          {summary && (
            <Text variant="caption" color="muted">
              {formatRelativeDate(summary.lastVisitAt)}
            </Text>
          )}
          {hive.queenYear !== null && <QueenMark year={hive.queenYear} mark={hive.queenMark} isCompact />}
        </Row>
      </ListRow>
    </CardList>
  );
});
