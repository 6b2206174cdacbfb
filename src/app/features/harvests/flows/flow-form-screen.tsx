import { useWatch } from 'react-hook-form';
import { addCalendarDays, isCalendarDay, toCalendarDay } from '../../../../domain/calendar-day';
import { getSeason } from '../../../../domain/harvests/yields';
import { type FormSource, loadFormSource } from '../../../data/form-source';
import type { Reader } from '../../../data/reader';
import { useStoreSnapshot } from '../../../data/use-store-query';
import { useTranslation } from '../../../text/use-translation';
import { ChipGroup } from '../../../ui/chip';
import { DayField } from '../../../ui/form/date-field';
import { DeleteButton, FormScreen } from '../../../ui/form/form-screen';
import { TextField } from '../../../ui/form/text-field';
import { useRecordForm } from '../../../ui/form/use-record-form';
import { Stack } from '../../../ui/layout';
import type { ScreenProps } from '../../../ui/navigation';
import { FallbackScreen } from '../../../ui/screen';

const USUAL_SOURCES = ['rapeseed', 'acacia', 'lime', 'chestnut', 'lavender', 'sunflower', 'heather'] as const;
const USUAL_WEEK_COUNTS = [2, 3, 4] as const;
const DAYS_PER_WEEK = 7;

function loadFlowForm(reader: Reader, id: string | undefined): Promise<FormSource<'honey_flows'> | null> {
  const start = toCalendarDay(Date.now());
  const end = addCalendarDays(start, USUAL_WEEK_COUNTS[0] * DAYS_PER_WEEK);
  return loadFormSource(reader, 'honey_flows', { id, defaults: { start, end } });
}

function FlowForm({ source }: { source: FormSource<'honey_flows'> }) {
  const { t } = useTranslation();
  const form = useRecordForm(source);
  const { control } = form;
  const { record } = source;
  const [name, floralSource, typedStart] = useWatch({ control, name: ['name', 'floralSource', 'start'] });
  const start = isCalendarDay(typedStart ?? '') ? typedStart : source.baseline.start;
  const usualSources = USUAL_SOURCES.map((type) => t(`harvestTerms.honeyTypes.${type}`));

  /** Also names the flow, unless the user has typed a name. */
  function chooseSource(chosenSource: string): void {
    const suggestName = (sourceName: string) => `${sourceName} ${getSeason(start)}`;
    if (name === '' || name === suggestName(floralSource)) form.setValue('name', suggestName(chosenSource));
    form.setValue('floralSource', chosenSource);
  }

  return (
    <FormScreen form={form} title={t(record ? 'harvests.flows.edit' : 'harvests.flows.newTitle')}>
      <TextField control={control} name="name" label={t('common.name')} />
      <Stack gap="sm">
        <TextField control={control} name="floralSource" label={t('harvests.flows.floralSource')} />
        <ChipGroup
          label={t('common.shortcuts')}
          choices={usualSources.map((value) => ({ value, label: value }))}
          value={floralSource}
          onChange={chooseSource}
        />
      </Stack>
      <DayField control={control} name="start" label={t('harvests.flows.start')} />
      <DayField
        control={control}
        name="end"
        label={t('harvests.flows.end')}
        shortcuts={USUAL_WEEK_COUNTS.map((weeks) => ({
          value: addCalendarDays(start, weeks * DAYS_PER_WEEK),
          label: t('harvests.flows.weeks', { weeks }),
        }))}
      />
      {record && (
        <DeleteButton
          label={t('harvests.flows.delete')}
          message={t('harvests.flows.deleted')}
          records={[{ table: 'honey_flows', id: record.id }]}
        />
      )}
    </FormScreen>
  );
}

export function FlowFormScreen({ route }: ScreenProps<'HoneyFlowForm'>) {
  const source = useStoreSnapshot(loadFlowForm, route.params?.id);
  return source ? <FlowForm source={source} /> : <FallbackScreen result={source} />;
}
