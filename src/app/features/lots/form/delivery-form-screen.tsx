import { useWatch } from 'react-hook-form';
import { toCalendarDay } from '../../../../domain/calendar-day';
import { sortNewestFirst } from '../../../../domain/harvests/register';
import { findLotEntryIssues } from '../../../../domain/lots/lot-rules';
import { loadFormSource } from '../../../data/form-source';
import type { Reader } from '../../../data/reader';
import { useStoreSnapshot } from '../../../data/use-store-query';
import { useTranslation } from '../../../text/use-translation';
import { ChipGroup } from '../../../ui/chip';
import { ChoiceField } from '../../../ui/form/choice-field';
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

const RECENT_DESTINATION_COUNT = 5;

interface DeliveryFormData extends LotEntryData<'deliveries'> {
  /** In grams. Null stands for bulk. */
  jarSizes: (number | null)[];
  recentDestinations: string[];
}

async function loadDeliveryForm(reader: Reader, params: LotEntryParams): Promise<DeliveryFormData | null> {
  const entryLot = await loadEntryLot(reader, 'deliveries', params);
  if (!entryLot) return null;
  const lotId = entryLot.lot.id;
  const defaults = { lotId, date: toCalendarDay(Date.now()), jarGrams: entryLot.stock.jars[0]?.jarGrams };
  const [source, jarRuns, deliveries] = await Promise.all([
    loadFormSource(reader, 'deliveries', { id: params?.id, defaults }),
    reader.listRecords('jar_runs', { lotId }),
    reader.listRecords('deliveries'),
  ]);
  if (!source) return null;

  const filledSizes = jarRuns.map(({ jarGrams }) => jarGrams).sort((left, right) => left - right);
  const destinations = new Set(sortNewestFirst(deliveries).map(({ destination }) => destination));
  return {
    ...entryLot,
    source,
    jarSizes: [...new Set([...filledSizes, source.baseline.jarGrams, null])],
    recentDestinations: [...destinations].slice(0, RECENT_DESTINATION_COUNT),
  };
}

function DeliveryForm({ source, lot, stock, jarSizes, recentDestinations }: DeliveryFormData) {
  const { t } = useTranslation();
  const { weightUnit, formatGrams, formatJarSize } = useLotFormatter();
  const form = useRecordForm(source, {
    deriveValues: (values) => (values.jarGrams === null ? { jarCount: null } : { bulkKg: null }),
    findIssues: (values) => findLotEntryIssues(values, lot),
  });
  const { control } = form;
  const [jarGrams, destination] = useWatch({ control, name: ['jarGrams', 'destination'] });
  const stockedJarCount = stock.jars.find((jars) => jars.jarGrams === jarGrams)?.jarCount ?? 0;

  return (
    <FormScreen form={form} title={t('recordTypes.deliveries')} subtitle={lot.name}>
      <Stack gap="sm">
        <TextField
          control={control}
          name="destination"
          label={t('lots.deliveries.destination')}
          hint={t('lots.deliveries.destinationHint')}
        />
        {recentDestinations.length > 0 && (
          <ChipGroup
            label={t('common.shortcuts')}
            choices={recentDestinations.map((value) => ({ value, label: value }))}
            value={destination}
            onChange={(value) => setFormValues(form, { destination: value })}
          />
        )}
      </Stack>
      <ChoiceField
        control={control}
        name="jarGrams"
        label={t('lots.deliveries.packaging')}
        choices={jarSizes.map((value) => ({ value, label: value === null ? t('lots.bulk') : formatJarSize(value) }))}
      />
      {jarGrams === null && (
        <NumberField
          control={control}
          name="bulkKg"
          label={t('harvestTerms.columns.weight')}
          unit={weightUnit}
          hint={t('lots.deliveries.inStock', { quantity: formatGrams(stock.bulkGrams) })}
        />
      )}
      {jarGrams !== null && (
        <NumberField
          control={control}
          name="jarCount"
          label={t('lots.jarCount')}
          keyboard="integer"
          hint={t('lots.deliveries.inStock', { quantity: stockedJarCount })}
        />
      )}
      <DayField control={control} name="date" label={t('common.date')} />
      <TextField control={control} name="notes" label={t('common.notes')} multiline />
      {source.record && (
        <DeleteButton
          label={t('lots.deliveries.delete')}
          message={t('lots.deliveries.deleted')}
          records={[{ table: 'deliveries', id: source.record.id }]}
        />
      )}
    </FormScreen>
  );
}

export function DeliveryFormScreen({ route }: ScreenProps<'DeliveryForm'>) {
  const data = useStoreSnapshot(loadDeliveryForm, route.params);
  return data ? <DeliveryForm {...data} /> : <FallbackScreen result={data} />;
}
