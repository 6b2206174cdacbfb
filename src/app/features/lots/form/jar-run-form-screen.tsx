import { useWatch } from 'react-hook-form';
import { isCalendarDay, toCalendarDay } from '../../../../domain/calendar-day';
import { sortNewestFirst } from '../../../../domain/harvests/register';
import { getJarUnit } from '../../../../domain/lots/jar-sizes';
import { findLotEntryIssues } from '../../../../domain/lots/lot-rules';
import { proposeBestBefore } from '../../../../domain/lots/proposals';
import { countFillableJars } from '../../../../domain/lots/stock';
import { WEIGHT_UNITS } from '../../../../domain/units';
import { loadFormSource } from '../../../data/form-source';
import { loadProfile } from '../../../data/profile';
import type { Reader } from '../../../data/reader';
import { useStoreSnapshot } from '../../../data/use-store-query';
import { useTranslation } from '../../../text/use-translation';
import { ChipGroup } from '../../../ui/chip';
import { DayField } from '../../../ui/form/date-field';
import { DeleteButton, FormScreen } from '../../../ui/form/form-screen';
import { NumberField } from '../../../ui/form/number-field';
import { setFormValues } from '../../../ui/form/set-form-values';
import { TextField } from '../../../ui/form/text-field';
import { useRecordForm } from '../../../ui/form/use-record-form';
import { Stack } from '../../../ui/layout';
import type { ScreenProps } from '../../../ui/navigation';
import { FallbackScreen } from '../../../ui/screen';
import type { LotEntryParams } from '../routes';
import { useLotFormatter } from '../use-lot-formatter';
import { type LotEntryData, loadEntryLot } from './lot-entry-data';

async function loadJarRunForm(reader: Reader, params: LotEntryParams): Promise<LotEntryData<'jar_runs'> | null> {
  const entryLot = await loadEntryLot(reader, 'jar_runs', params);
  if (!entryLot) return null;
  const [latestRun] = sortNewestFirst(await reader.listRecords('jar_runs'));
  const jarUnit = getJarUnit(WEIGHT_UNITS[(await loadProfile(reader)).weightUnit]);
  const defaults = {
    lotId: entryLot.lot.id,
    date: toCalendarDay(Date.now()),
    jarGrams: latestRun?.jarGrams ?? jarUnit.toMetric(jarUnit.usualSizes[0]),
  };
  const source = await loadFormSource(reader, 'jar_runs', { id: params?.id, defaults });
  return source && { ...entryLot, source };
}

function JarRunForm({ source, lot, stock }: LotEntryData<'jar_runs'>) {
  const { t } = useTranslation();
  const { jarUnit, formatBulk, formatDay, formatJarSize } = useLotFormatter();
  const form = useRecordForm(source, { findIssues: (values) => findLotEntryIssues(values, lot) });
  const { control } = form;
  const [jarGrams, typedDate, bestBeforeOn] = useWatch({ control, name: ['jarGrams', 'date', 'bestBeforeOn'] });
  const date = isCalendarDay(typedDate ?? '') ? typedDate : source.baseline.date;

  return (
    <FormScreen form={form} title={t('recordTypes.jar_runs')} subtitle={`${lot.name} · ${formatBulk(stock.bulkGrams)}`}>
      <Stack gap="sm">
        <NumberField control={control} name="jarGrams" label={t('lots.jarRuns.size')} unit={jarUnit} />
        <ChipGroup
          label={t('common.shortcuts')}
          choices={jarUnit.usualSizes.map(jarUnit.toMetric).map((value) => ({ value, label: formatJarSize(value) }))}
          value={jarGrams}
          onChange={(value) => setFormValues(form, { jarGrams: value })}
        />
      </Stack>
      <NumberField
        control={control}
        name="jarCount"
        label={t('lots.jarCount')}
        keyboard="integer"
        hint={jarGrams > 0 ? t('lots.jarRuns.capacity', { jarCount: countFillableJars(stock, jarGrams) }) : undefined}
      />
      <DayField control={control} name="date" label={t('common.date')} />
      <DayField
        control={control}
        name="bestBeforeOn"
        label={t('lots.bestBeforeOn')}
        hint={
          lot.bestBeforeOn && !bestBeforeOn ? t('lots.bestBefore', { date: formatDay(lot.bestBeforeOn) }) : undefined
        }
        shortcuts={[
          { value: null, label: t('lots.jarRuns.lotDate') },
          { value: proposeBestBefore(date), label: t('lots.jarRuns.twoYears') },
        ]}
      />
      <TextField control={control} name="notes" label={t('common.notes')} multiline />
      {source.record && (
        <DeleteButton
          label={t('lots.jarRuns.delete')}
          message={t('lots.jarRuns.deleted')}
          records={[{ table: 'jar_runs', id: source.record.id }]}
        />
      )}
    </FormScreen>
  );
}

export function JarRunFormScreen({ route }: ScreenProps<'JarRunForm'>) {
  const data = useStoreSnapshot(loadJarRunForm, route.params);
  return data ? <JarRunForm {...data} /> : <FallbackScreen result={data} />;
}
