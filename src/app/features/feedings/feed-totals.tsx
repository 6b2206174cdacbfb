import { groupByKey } from '../../../domain/collections';
import { sortNewestFirst } from '../../../domain/harvests/register';
import { getSeason } from '../../../domain/harvests/yields';
import { sumFeedings } from '../../../domain/health/feed-totals';
import type { Feeding } from '../../../domain/records/registry';
import { useTranslation } from '../../text/use-translation';
import { Card } from '../../ui/card';
import { Row, Stack } from '../../ui/layout';
import { Heading, Text } from '../../ui/text';
import { useFormatQuantity } from '../treatments/use-format-quantity';

/** One card per year, latest first. */
export function FeedTotals({ feedings }: { feedings: readonly Feeding[] }) {
  const { t } = useTranslation();
  const formatQuantity = useFormatQuantity();
  return [...groupByKey(sortNewestFirst(feedings), ({ date }) => getSeason(date))].map(([year, yearFeedings]) => (
    <Card key={year}>
      <Heading variant="strong">{t('feedings.yearTotal', { year })}</Heading>
      <Stack gap="xs" role="list">
        {sumFeedings(yearFeedings).map(({ kind, amount, unit }) => (
          <Row key={`${kind}.${unit}`} role="listitem" accessible style={{ justifyContent: 'space-between' }}>
            <Text>{t(`healthTerms.feedKinds.${kind}`)}</Text>
            <Text variant="strong">{formatQuantity(amount, unit)}</Text>
          </Row>
        ))}
      </Stack>
    </Card>
  ));
}
