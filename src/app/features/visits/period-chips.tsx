import { useTranslation } from '../../text/use-translation';
import { ChipGroup } from '../../ui/chip';

/** Chooses between the last year of a hive's charts and all of its years. */
export function PeriodChips({ showsAll, onChange }: { showsAll: boolean; onChange(showsAll: boolean): void }) {
  const { t } = useTranslation();
  return (
    <ChipGroup
      label={t('visits.charts.period')}
      choices={[
        { value: false, label: t('visits.charts.lastYear') },
        { value: true, label: t('visits.charts.all') },
      ]}
      value={showsAll}
      onChange={onChange}
    />
  );
}
