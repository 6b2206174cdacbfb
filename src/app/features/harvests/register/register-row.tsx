import { StyleSheet } from 'react-native';
import { joinNames } from '../../../../domain/harvests/register';
import { getGrams, type Harvest, listHarvestApiaryIds } from '../../../../domain/harvests/yields';
import { joinDetails } from '../../../../domain/strings';
import { useTranslation } from '../../../text/use-translation';
import { Card } from '../../../ui/card';
import { BarRow } from '../../../ui/chart/bar-row';
import { useFormatter } from '../../../ui/formatter';
import { Row, Stack } from '../../../ui/layout';
import { useAppNavigation } from '../../../ui/navigation';
import { Heading, Text } from '../../../ui/text';
import { SPACE } from '../../../ui/theme';
import { HarvestConflictBadges } from '../../treatments/harvest-flags';
import { useHoneyFormatter } from '../use-honey-formatter';
import type { Register } from './register-data';
import type { HeadingItem, RegisterItem } from './register-items';

const MAX_NAMED_HIVES = 3;

function HeadingRow({ item: { level, title, detail, grams } }: { item: HeadingItem }) {
  const { formatGrams } = useHoneyFormatter();
  const variant = level === 2 ? 'heading' : 'strong';
  return (
    <Row style={styles.heading}>
      <Stack gap="none" fills>
        <Heading level={level} variant={variant}>
          {title}
        </Heading>
        {detail ? (
          <Text variant="caption" color="muted">
            {detail}
          </Text>
        ) : null}
      </Stack>
      {grams !== undefined && <Text variant={variant}>{formatGrams(grams)}</Text>}
    </Row>
  );
}

function HarvestRow({ harvest, register: { names, access } }: { harvest: Harvest; register: Register }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { formatDay } = useFormatter();
  const { formatGrams, formatPerHive, formatHoneyType } = useHoneyFormatter();
  const { id, hiveIds, flowId, supers, notes } = harvest;
  const grams = getGrams(harvest);
  const origin = [
    // The user's own harvests stand under their type's heading.
    harvest.ownerId !== access.grants.userId && formatHoneyType(harvest.honeyType),
    flowId && names.get(flowId),
    joinNames(listHarvestApiaryIds(harvest), names),
    hiveIds.length <= MAX_NAMED_HIVES && joinNames(hiveIds, names),
  ];
  const quantities = [
    hiveIds.length > MAX_NAMED_HIVES && t('hivePicker.count', { count: hiveIds.length }),
    hiveIds.length > 1 && formatPerHive(grams / hiveIds.length),
    supers !== null && t('harvests.supers', { count: supers }),
    harvest.isPartialView && t('harvests.partialView'),
  ];
  const lines = [origin, quantities].map(joinDetails);
  return (
    <Card onPress={access.canEdit('harvests', harvest) ? () => navigation.navigate('HarvestForm', { id }) : undefined}>
      <Stack gap="xs">
        <Row wraps style={styles.summary}>
          <Text variant="strong">{formatDay(harvest.date)}</Text>
          <Text variant="strong">{formatGrams(grams)}</Text>
        </Row>
        <Text variant="caption" color="muted">
          {lines.filter(Boolean).join('\n')}
        </Text>
        <HarvestConflictBadges harvest={harvest} />
        {notes ? (
          <Text variant="caption" numberOfLines={2}>
            {notes}
          </Text>
        ) : null}
      </Stack>
    </Card>
  );
}

export function RegisterRow({ item, register }: { item: RegisterItem; register: Register }) {
  const { formatGrams } = useHoneyFormatter();
  switch (item.kind) {
    case 'heading':
      return <HeadingRow item={item} />;
    case 'harvest':
      return <HarvestRow harvest={item.harvest} register={register} />;
    case 'bar':
      return (
        <BarRow
          label={item.label}
          value={formatGrams(item.grams)}
          detail={item.detail}
          fraction={item.fraction}
          isMuted={item.isMuted}
        />
      );
  }
}

const styles = StyleSheet.create({
  heading: { marginTop: SPACE.sm },
  summary: { justifyContent: 'space-between' },
});
