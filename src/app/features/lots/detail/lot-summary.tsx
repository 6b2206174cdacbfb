import { getGrams } from '../../../../domain/harvests/yields';
import { getMoistureLimit } from '../../../../domain/lots/lot-rules';
import { useTranslation } from '../../../text/use-translation';
import { Badge, Banner } from '../../../ui/banner';
import { Card } from '../../../ui/card';
import { useFormatter } from '../../../ui/formatter';
import { Row, Stack } from '../../../ui/layout';
import { Text } from '../../../ui/text';
import { ConflictBadges } from '../../treatments/harvest-flags';
import { MoistureWarning } from '../moisture-warning';
import { useLotFormatter } from '../use-lot-formatter';
import type { LotDetail } from './lot-detail';

export function LotSummary({ detail }: { detail: LotDetail }) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();
  const { formatBulk, formatDay, formatGrams, formatJars } = useLotFormatter();
  const { lot, stock } = detail;
  const details = [
    t('lots.extracted', { date: formatDay(lot.extractedOn) }),
    lot.bestBeforeOn && t('lots.bestBefore', { date: formatDay(lot.bestBeforeOn) }),
    lot.moisturePercent &&
      t('lots.moistureValue', {
        moisture: formatNumber(lot.moisturePercent, 2),
        limit: getMoistureLimit(lot.honeyType),
      }),
  ];
  return (
    <>
      <Card>
        <Stack gap="none">
          <Text variant="display">{formatGrams(stock.totalGrams)}</Text>
          <Text color="muted">{t('lots.leftOf', { weight: formatGrams(getGrams(lot)) })}</Text>
        </Stack>
        <Row wraps>
          {stock.totalGrams === 0 && <Badge label={t('lots.finished')} />}
          {stock.bulkGrams > 0 && <Badge label={formatBulk(stock.bulkGrams)} />}
          {stock.jars.map((jars) => (
            <Badge key={jars.jarGrams} label={formatJars(jars)} />
          ))}
        </Row>
        <Text>{details.filter(Boolean).join('\n')}</Text>
        <ConflictBadges conflicts={detail.distinctConflicts} />
      </Card>
      <MoistureWarning lot={lot} />
      {stock.excessGrams > 0 && !lot.isFinished && (
        <Banner tone="amber" message={t('lots.excess', { weight: formatGrams(stock.excessGrams) })} />
      )}
      {detail.isNumberTaken && <Banner tone="amber" message={t('lots.numberTaken')} />}
      {detail.harvests.length === 0 && <Banner message={t('lots.noOrigin')} />}
    </>
  );
}
