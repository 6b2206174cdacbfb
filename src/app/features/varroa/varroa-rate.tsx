import Check from 'lucide-react-native/icons/check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { VarroaResult, VarroaThresholds } from '../../../domain/health/varroa';
import { assessVarroaCount } from '../../../domain/health/varroa';
import { useTranslation } from '../../text/use-translation';
import { Badge } from '../../ui/banner';
import { useFormatter } from '../../ui/formatter';
import { Stack } from '../../ui/layout';
import { Text } from '../../ui/text';

/** A count's rate, and where it stands against its threshold. */
export function VarroaRate({ count, thresholds }: { count: VarroaResult; thresholds: VarroaThresholds }) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();
  const { measure, rate, threshold, isOverThreshold } = assessVarroaCount(count, thresholds);
  return (
    <Stack gap="sm">
      <Text variant="heading">{t(`varroa.rates.${measure}`, { rate: formatNumber(rate, 2) })}</Text>
      <Badge
        tone={isOverThreshold ? 'red' : 'green'}
        icon={isOverThreshold ? TriangleAlert : Check}
        label={t(isOverThreshold ? 'varroa.overThreshold' : 'varroa.withinThreshold', {
          threshold: formatNumber(threshold, 2),
        })}
      />
    </Stack>
  );
}
