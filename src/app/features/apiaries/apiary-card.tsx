import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { memo } from 'react';
import { useTranslation } from '../../text/use-translation';
import { Card } from '../../ui/card';
import { Icon } from '../../ui/icon';
import { Row } from '../../ui/layout';
import { useAppNavigation } from '../../ui/navigation';
import { Text } from '../../ui/text';
import { SharedByBadge } from '../sharing/shared-by-badge';
import { ConditionStrip, countColonies } from './condition-strip';
import type { ApiaryOverview } from './queries';

export const ApiaryCard = memo(function ApiaryCard({ overview: { apiary, hives } }: { overview: ApiaryOverview }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <Card onPress={() => navigation.navigate('ApiaryDetail', { id: apiary.id })}>
      <Row>
        <Row wraps fills style={{ justifyContent: 'space-between' }}>
          <Text variant="heading">{apiary.name}</Text>
          <Text color="muted">{t('apiaries.hiveCount', { count: countColonies(hives) })}</Text>
        </Row>
        <Icon glyph={ChevronRight} color="muted" size={20} />
      </Row>
      <SharedByBadge apiary={apiary} />
      <ConditionStrip hives={hives} />
    </Card>
  );
});
