import { joinNames } from '../../../../domain/harvests/register';
import { getGrams, listHarvestApiaryIds, sumGrams } from '../../../../domain/harvests/yields';
import { getDeliveredJars, sumDeliveredGrams, sumJarGrams } from '../../../../domain/lots/stock';
import type { TracedTreatment } from '../../../../domain/lots/trace';
import type { Delivery, JarRun } from '../../../../domain/records/registry';
import { joinDetails } from '../../../../domain/strings';
import { useTranslation } from '../../../text/use-translation';
import { useAppNavigation } from '../../../ui/navigation';
import { useLotFormatter } from '../use-lot-formatter';
import type { LotDetail } from './lot-detail';

interface LotRow {
  key: string;
  title: string;
  subtitle: string;
  notes?: string;
  onPress?(): void;
}

interface LotSection {
  title: string;
  summary: string;
  rows: LotRow[];
  /** Without it, a section that has no row is hidden. */
  emptyMessage?: string;
}

/** Returns where the lot came from, then where it went. */
export function useLotSections({
  lot,
  names,
  origins,
  harvests,
  treatments,
  jarRuns,
  deliveries,
}: LotDetail): LotSection[] {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { formatBulk, formatDay, formatGrams, formatHarvest, formatJars } = useLotFormatter();

  function describeTreatment({ treatment: { id, product, batch, startOn, endOn }, hiveIds }: TracedTreatment): LotRow {
    const period = endOn === startOn ? formatDay(startOn) : `${formatDay(startOn)} – ${endOn ? formatDay(endOn) : '…'}`;
    return {
      key: id,
      title: product,
      subtitle: `${joinDetails([period, batch && t('treatments.batchNumber', { batch })])}\n${joinNames(hiveIds, names)}`,
    };
  }

  function describeJarRun(jarRun: JarRun): LotRow {
    const bestBeforeOn = jarRun.bestBeforeOn ?? lot.bestBeforeOn;
    return {
      key: jarRun.id,
      title: formatJars(jarRun),
      subtitle: joinDetails([
        formatDay(jarRun.date),
        bestBeforeOn && t('lots.bestBefore', { date: formatDay(bestBeforeOn) }),
      ]),
      notes: jarRun.notes,
      onPress: () => navigation.navigate('JarRunForm', { id: jarRun.id }),
    };
  }

  function describeDelivery(delivery: Delivery): LotRow {
    const jars = getDeliveredJars(delivery);
    return {
      key: delivery.id,
      title: delivery.destination,
      subtitle: joinDetails([
        formatDay(delivery.date),
        jars ? formatJars(jars) : formatBulk(sumDeliveredGrams([delivery])),
      ]),
      notes: delivery.notes,
      onPress: () => navigation.navigate('DeliveryForm', { id: delivery.id }),
    };
  }

  const sections: LotSection[] = [
    {
      title: t('lots.origin'),
      summary: t('apiaries.hiveCount', { count: new Set(origins.flatMap((origin) => origin.hiveIds)).size }),
      rows: origins.map(({ apiaryId, hiveIds }) => ({
        key: apiaryId,
        title: names.get(apiaryId) ?? t('recordTypes.apiaries'),
        subtitle: joinNames(hiveIds, names),
        onPress: () => navigation.navigate('ApiaryDetail', { id: apiaryId }),
      })),
    },
    {
      title: t('lots.treatments'),
      summary: t('lots.treatmentPeriod'),
      rows: treatments.map(describeTreatment),
      emptyMessage: origins.length > 0 ? t('lots.noTreatments') : undefined,
    },
    {
      title: t('harvests.title'),
      summary: formatGrams(sumGrams(harvests)),
      rows: harvests.map((harvest) => ({
        key: harvest.id,
        title: formatHarvest(harvest),
        subtitle: joinDetails([joinNames(listHarvestApiaryIds(harvest), names), formatGrams(getGrams(harvest))]),
        onPress: () => navigation.navigate('HarvestForm', { id: harvest.id }),
      })),
    },
    { title: t('lots.jarRuns.title'), summary: formatGrams(sumJarGrams(jarRuns)), rows: jarRuns.map(describeJarRun) },
    {
      title: t('lots.deliveries.title'),
      summary: formatGrams(sumDeliveredGrams(deliveries)),
      rows: deliveries.map(describeDelivery),
    },
  ];
  return sections.filter(({ rows, emptyMessage }) => rows.length > 0 || emptyMessage);
}
