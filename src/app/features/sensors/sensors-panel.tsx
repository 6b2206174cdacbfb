import Bell from 'lucide-react-native/icons/bell';
import Weight from 'lucide-react-native/icons/weight';
import { useEffect, useState } from 'react';
import { ActivityIndicator } from 'react-native';
import type { CurvePeriod } from '../../data/reading-curves';
import { useNow } from '../../data/use-now';
import { useStoreQuery } from '../../data/use-store-query';
import { useTranslation } from '../../text/use-translation';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { Card, CardList, Section } from '../../ui/card';
import { describeRequestError } from '../../ui/describe-request-error';
import { Stack } from '../../ui/layout';
import { ListRow } from '../../ui/list-row';
import { useAppNavigation } from '../../ui/navigation';
import { useColors } from '../../ui/theme';
import type { HiveDetail } from '../hives/queries';
import { type AlertItem, listHiveAlerts } from './alert-queries';
import { AlertRow } from './alert-row';
import { CurveCharts } from './curve-charts';
import { LastReadingTime, ReadingValues } from './latest-reading';
import { PeriodPicker } from './period-picker';
import { useCurves } from './use-curves';

const MAX_ALERT_ROWS = 10;

function AlertList({ items }: { items: AlertItem[] }) {
  return (
    <CardList>
      {items.slice(0, MAX_ALERT_ROWS).map((item) => (
        <AlertRow key={item.alert.id} item={item} isOnHiveScreen />
      ))}
    </CardList>
  );
}

function ScaleLinks({ detail: { hive, sensor, access } }: { detail: HiveDetail }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const isOwner = hive.ownerId === access.grants.userId;
  const canSetAlerts = sensor !== null && access.canEdit('hives', hive);
  if (!isOwner && !canSetAlerts) return null;
  return (
    <CardList>
      {canSetAlerts && (
        <ListRow
          icon={Bell}
          title={t('sensors.alerts.settings')}
          onPress={() => navigation.navigate('AlertSettings', { hiveId: hive.id })}
        />
      )}
      {isOwner && (
        <ListRow
          icon={Weight}
          title={t(sensor ? 'sensors.scale' : 'sensors.pairing.title')}
          subtitle={sensor?.serial}
          onPress={() => navigation.navigate('Scale', { hiveId: hive.id })}
        />
      )}
    </CardList>
  );
}

export function SensorsPanel({ detail }: { detail: HiveDetail }) {
  const { t } = useTranslation();
  const colors = useColors();
  const now = useNow();
  const { hive, sensor } = detail;
  const [period, setPeriod] = useState<CurvePeriod>({ name: 'week', end: null });
  const { curves, latest, error, refetch } = useCurves(hive.id, period);
  const alertItems = useStoreQuery(listHiveAlerts, hive.id, now) ?? [];
  const activeItems = alertItems.filter((item) => item.isActive);
  const pastItems = alertItems.filter(
    ({ isActive, alert: { at } }) => !isActive && curves && at >= curves.from && at <= curves.to,
  );

  // The synced time advances with every alert, whose step must appear on the curve at once.
  useEffect(() => {
    if (sensor?.lastReadingAt) void refetch({ cancelRefetch: false });
  }, [sensor?.lastReadingAt, refetch]);

  return (
    <Stack>
      {activeItems.length > 0 && <AlertList items={activeItems} />}
      {(latest || sensor) && (
        <Card>
          {latest && <ReadingValues reading={latest} />}
          <LastReadingTime sensor={sensor} latest={latest} />
        </Card>
      )}
      {latest && <PeriodPicker period={period} visibleEnd={curves?.to ?? period.end ?? now} onChange={setPeriod} />}
      {error && (
        <Banner
          message={curves ? t('sensors.charts.stale') : describeRequestError(t, error)}
          action={<Button variant="plain" label={t('common.retry')} onPress={() => refetch()} />}
        />
      )}
      {!curves && !error && (
        <ActivityIndicator aria-label={t('sensors.charts.loading')} color={colors.muted} style={{ height: 360 }} />
      )}
      {latest && curves && <CurveCharts hiveId={hive.id} curves={curves} />}
      {pastItems.length > 0 && (
        <Section title={t('sensors.alerts.title')}>
          <AlertList items={pastItems} />
        </Section>
      )}
      <ScaleLinks detail={detail} />
    </Stack>
  );
}
