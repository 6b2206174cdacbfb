import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { HOUR_MS } from '../../../domain/time';
import { type CurvePeriod, PERIOD_DURATIONS_MS, PERIOD_NAMES } from '../../data/reading-curves';
import { useTranslation } from '../../text/use-translation';
import { IconButton } from '../../ui/button';
import { ChipGroup } from '../../ui/chip';
import { useFormatter } from '../../ui/formatter';
import { Row, Stack } from '../../ui/layout';
import { Text } from '../../ui/text';

interface PeriodPickerProps {
  period: CurvePeriod;
  /** Where the curves on screen end. */
  visibleEnd: number;
  onChange(period: CurvePeriod): void;
}

export function PeriodPicker({ period, visibleEnd, onChange }: PeriodPickerProps) {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const durationMs = PERIOD_DURATIONS_MS[period.name];
  const setEnd = (end: number) => onChange({ ...period, end: end > Date.now() - HOUR_MS ? null : end });
  return (
    <Stack gap="xs">
      <ChipGroup
        label={t('sensors.periods.label')}
        choices={PERIOD_NAMES.map((value) => ({ value, label: t(`sensors.periods.${value}`) }))}
        value={period.name}
        onChange={(name) => onChange({ ...period, name })}
      />
      <Row gap="none" style={{ justifyContent: 'space-between' }}>
        <IconButton
          label={t('sensors.charts.earlier')}
          icon={ChevronLeft}
          onPress={() => setEnd(visibleEnd - durationMs)}
        />
        <Text variant="label" isCentered aria-live="polite">
          {`${formatDate(visibleEnd - durationMs)} – ${formatDate(visibleEnd)}`}
        </Text>
        <IconButton
          label={t('sensors.charts.later')}
          icon={ChevronRight}
          isDisabled={period.end === null}
          onPress={() => setEnd(visibleEnd + durationMs)}
        />
      </Row>
    </Stack>
  );
}
