import type { ColonyStock } from '../../../domain/inventory/stock';
import { useTranslation } from '../../text/use-translation';
import { Card, Section } from '../../ui/card';
import { useFormatter } from '../../ui/formatter';
import { Row, Stack } from '../../ui/layout';
import { Text } from '../../ui/text';

export function ColonyCard({ stock: { totalCount, countsByType, sharedCount } }: { stock: ColonyStock }) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();
  return (
    <Section title={t('inventory.colonies')}>
      <Card>
        <Row wraps accessible style={{ alignItems: 'baseline' }}>
          <Text variant="display">{formatNumber(totalCount)}</Text>
          <Text color="muted">{t('inventory.livingColonies', { count: totalCount })}</Text>
        </Row>
        {countsByType.length > 0 && (
          <Stack gap="xs" role="list">
            {countsByType.map(({ type, count }) => (
              <Row key={type} role="listitem" accessible style={{ justifyContent: 'space-between' }}>
                <Text>{t(`hiveTerms.types.${type}`)}</Text>
                <Text variant="strong">{formatNumber(count)}</Text>
              </Row>
            ))}
          </Stack>
        )}
        {sharedCount > 0 && (
          <Text variant="caption" color="muted">
            {t('inventory.sharedColonies', { count: sharedCount })}
          </Text>
        )}
      </Card>
    </Section>
  );
}
