import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { useState } from 'react';
import type { CalendarDay } from '../../../domain/calendar-day';
import { addCalendarDays } from '../../../domain/calendar-day';
import { sortNewestFirst } from '../../../domain/harvests/register';
import { VARROA_MEASURES } from '../../../domain/health/varroa';
import { loadProfile } from '../../data/profile';
import type { Reader } from '../../data/reader';
import { useStoreQuery } from '../../data/use-store-query';
import { useTranslation } from '../../text/use-translation';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { Stack } from '../../ui/layout';
import { useAppNavigation } from '../../ui/navigation';
import { FeedTotals } from '../feedings/feed-totals';
import { VarroaChart } from '../varroa/varroa-chart';
import { PeriodChips } from '../visits/period-chips';
import type { HiveDetail } from './queries';

const RECENT_DAY_COUNT = 365;

async function loadHealthRecords(reader: Reader, hiveId: string) {
  const [counts, treatments, feedings, thresholds] = await Promise.all([
    reader.listRecords('varroa_counts', { hiveId }),
    reader.listRecords('treatments', { hiveId }),
    reader.listRecords('feedings', { hiveId }),
    loadProfile(reader),
  ]);
  return { counts: sortNewestFirst(counts).reverse(), treatments, feedings, thresholds };
}

export function HealthPanel({ detail }: { detail: HiveDetail }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const records = useStoreQuery(loadHealthRecords, detail.hive.id);
  const [showsAll, setShowsAll] = useState(false);
  if (!records) return null;

  const { counts, treatments, feedings, thresholds } = records;
  const lastCount = counts[counts.length - 1];
  const recentStart = lastCount ? addCalendarDays(lastCount.date, -RECENT_DAY_COUNT) : '';
  const isShown = (day: CalendarDay) => showsAll || day >= recentStart;

  return (
    <Stack>
      {counts.some(({ date }) => date < recentStart) && <PeriodChips showsAll={showsAll} onChange={setShowsAll} />}
      {VARROA_MEASURES.map((measure) => (
        <VarroaChart
          key={measure}
          measure={measure}
          counts={counts.filter(({ date }) => isShown(date))}
          treatments={treatments.filter(({ startOn }) => isShown(startOn))}
          thresholds={thresholds}
        />
      ))}
      {lastCount ? (
        <Button
          icon={SlidersHorizontal}
          label={t('varroa.thresholds')}
          onPress={() => navigation.navigate('VarroaThresholds')}
        />
      ) : (
        <Banner message={t('varroa.noCounts')} />
      )}
      <FeedTotals feedings={feedings} />
    </Stack>
  );
}
