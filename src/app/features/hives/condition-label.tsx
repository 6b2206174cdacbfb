import type { HiveCondition } from '../../../domain/hives/hive-condition';
import { useTranslation } from '../../text/use-translation';
import { ConditionMark } from '../../ui/hexagon';
import { Row } from '../../ui/layout';
import { Text } from '../../ui/text';

export function ConditionLabel({
  condition: { level, reason },
  isLarge,
}: {
  condition: HiveCondition;
  isLarge?: boolean;
}) {
  const { t } = useTranslation();
  return (
    <Row gap={isLarge ? 'sm' : 'xs'}>
      <ConditionMark level={level} size={isLarge ? 28 : 20} />
      <Text variant={isLarge ? 'heading' : 'label'} color={`${level}Text`}>
        {t(`hives.reasons.${reason}`)}
      </Text>
    </Row>
  );
}
