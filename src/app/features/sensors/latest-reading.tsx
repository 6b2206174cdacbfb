import type { RecordOf } from '../../../domain/records/registry';
import { isSensorOffline, type Reading } from '../../../domain/sensors/reading';
import { loadSyncHorizon } from '../../data/sync/sync-state';
import { useNow } from '../../data/use-now';
import { useStoreQuery } from '../../data/use-store-query';
import { useTranslation } from '../../text/use-translation';
import { Banner } from '../../ui/banner';
import { useFormatter } from '../../ui/formatter';
import { Row, Stack } from '../../ui/layout';
import { Text } from '../../ui/text';

/** The newer of the fetched reading and the synced time, which lags by up to an hour. */
export function LastReadingTime({
  sensor,
  latest,
}: {
  sensor: RecordOf<'sensors'> | null;
  latest: Reading | undefined;
}) {
  const { t } = useTranslation();
  const { formatRelativeDate, formatTime } = useFormatter();
  const syncHorizon = useStoreQuery(loadSyncHorizon, useNow()) ?? 0;
  const lastReadingAt = Math.max(latest?.at ?? 0, sensor?.lastReadingAt ?? 0) || null;
  return (
    <>
      <Text variant="caption" color="muted">
        {lastReadingAt === null
          ? t('sensors.noReadingYet')
          : t('common.labelledValue', {
              label: t('sensors.lastReading'),
              value: `${formatRelativeDate(lastReadingAt)}, ${formatTime(lastReadingAt)}`,
            })}
      </Text>
      {sensor && isSensorOffline({ ...sensor, lastReadingAt }, syncHorizon) && (
        <Banner tone="amber" message={t('sensors.offlineHint')} />
      )}
    </>
  );
}

export function ReadingValues({ reading }: { reading: Reading }) {
  const { t } = useTranslation();
  const { formatWeight, formatTemperature, formatNumber } = useFormatter();
  const { weightKg, tempInC, tempOutC, battery, batteryVolts } = reading;
  const details = [
    tempInC !== null && { label: t('sensors.inside'), value: formatTemperature(tempInC, 1) },
    tempOutC !== null && { label: t('sensors.outside'), value: formatTemperature(tempOutC, 1) },
    battery !== null
      ? { label: t('sensors.battery'), value: t('sensors.percent', { value: formatNumber(battery, 0) }) }
      : batteryVolts !== null && { label: t('sensors.battery'), value: `${formatNumber(batteryVolts, 2)}\u00a0V` },
  ].filter((detail) => detail !== false);
  return (
    <>
      {weightKg !== null && <Text variant="display">{formatWeight(weightKg)}</Text>}
      {details.length > 0 && (
        <Row wraps gap="xl">
          {details.map(({ label, value }) => (
            <Stack key={label} gap="none">
              <Text variant="caption" color="muted">
                {label}
              </Text>
              <Text variant="strong">{value}</Text>
            </Stack>
          ))}
        </Row>
      )}
    </>
  );
}
