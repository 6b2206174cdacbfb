import Plus from 'lucide-react-native/icons/plus';
import { useMemo, useState } from 'react';
import { type Control, useWatch } from 'react-hook-form';
import { getGrams, sumGrams } from '../../../../domain/harvests/yields';
import { createValues } from '../../../../domain/records/row';
import { useStoreSnapshot } from '../../../data/use-store-query';
import { useTranslation } from '../../../text/use-translation';
import { Banner } from '../../../ui/banner';
import { Button } from '../../../ui/button';
import { DayField } from '../../../ui/form/date-field';
import { DeleteButton, FormScreen } from '../../../ui/form/form-screen';
import { NumberField } from '../../../ui/form/number-field';
import { TextField } from '../../../ui/form/text-field';
import { useRecordForm } from '../../../ui/form/use-record-form';
import { useFormatter } from '../../../ui/formatter';
import { FieldPair } from '../../../ui/layout';
import type { ScreenProps } from '../../../ui/navigation';
import { FallbackScreen } from '../../../ui/screen';
import { ConflictBanner } from '../../treatments/harvest-flags';
import { useHoneyFormatter } from '../use-honey-formatter';
import { type HarvestFormData, loadHarvestForm } from './harvest-form-data';
import {
  deriveHarvest,
  findSourceIssues,
  getValidDate,
  type HarvestInputs,
  type HarvestValues,
  resolveHiveIds,
} from './harvest-values';
import { HoneyTypeField } from './honey-type-field';
import { SourceFields } from './source-fields';

function QuantityFields({ control, hiveCount }: { control: Control<HarvestValues>; hiveCount: number }) {
  const { t } = useTranslation();
  const { weightUnit } = useFormatter();
  const { formatPerHive } = useHoneyFormatter();
  const weightKg = useWatch({ control, name: 'weightKg' });
  return (
    <FieldPair>
      <NumberField
        control={control}
        name="weightKg"
        label={t('harvestTerms.columns.weight')}
        unit={weightUnit}
        hint={weightKg > 0 && hiveCount > 1 ? formatPerHive(getGrams({ weightKg }) / hiveCount) : undefined}
      />
      <NumberField control={control} name="supers" label={t('harvestTerms.columns.supers')} keyboard="integer" />
    </FieldPair>
  );
}

interface HarvestFormProps {
  data: HarvestFormData;
  savedWeighings: HarvestValues[];
  onWeighingSaved(values: HarvestValues): void;
}

function HarvestForm({ data, savedWeighings, onWeighingSaved }: HarvestFormProps) {
  const { t } = useTranslation();
  const { formatGrams } = useHoneyFormatter();
  const { id, record } = data.source;
  const form = useRecordForm<'harvests', HarvestInputs>(data.source, {
    extraValues: { hasChosenHives: savedWeighings[0]?.hasChosenHives ?? id !== undefined },
    deriveValues: (values) => deriveHarvest(data, values),
    findIssues: (values) => findSourceIssues(data, values),
  });
  const { control } = form;
  const [scope, apiaryId, date, chosenHiveIds, hasChosenHives] = useWatch({
    control,
    name: ['scope', 'apiaryId', 'date', 'hiveIds', 'hasChosenHives'],
  });
  const hiveIds = resolveHiveIds(data, { scope, apiaryId, date, hiveIds: chosenHiveIds, hasChosenHives });

  return (
    <FormScreen
      form={form}
      title={t(record ? 'harvests.edit' : 'harvests.newTitle')}
      footer={
        <>
          <ConflictBanner harvest={{ date: getValidDate(data, date), hiveIds }} hivesById={data.history.hivesById} />
          <Button variant="primary" label={t('common.save')} onPress={form.submitForm} />
        </>
      }
    >
      {savedWeighings.length > 0 && (
        <Banner
          tone="green"
          message={t('harvests.weighings', {
            count: savedWeighings.length,
            weight: formatGrams(sumGrams(savedWeighings)),
          })}
        />
      )}
      <SourceFields form={form} data={data} hiveIds={hiveIds} />
      <QuantityFields control={control} hiveCount={hiveIds.length} />
      <HoneyTypeField control={control} name="honeyType" honeyTypes={data.honeyTypes} />
      <DayField control={control} name="date" label={t('common.date')} />
      <TextField control={control} name="notes" label={t('common.notes')} multiline />
      {record && (
        <DeleteButton
          label={t('harvests.delete')}
          message={t('harvests.deleted')}
          records={[{ table: 'harvests', id: record.id }]}
        />
      )}
      {id === undefined && (
        <Button
          icon={Plus}
          label={t('harvests.saveAndAdd')}
          onPress={() => form.submitForm({ onSaved: onWeighingSaved })}
        />
      )}
    </FormScreen>
  );
}

/** The next weighing keeps everything of `lastWeighing` but its quantities and notes. */
function prepareNextWeighing(data: HarvestFormData, lastWeighing: HarvestValues): HarvestFormData {
  const baseline = createValues('harvests', { ...lastWeighing, weightKg: undefined, supers: null, notes: '' });
  return { ...data, source: { ...data.source, baseline, draft: undefined } };
}

export function HarvestFormScreen({ route }: ScreenProps<'HarvestForm'>) {
  const initialData = useStoreSnapshot(loadHarvestForm, route.params);
  // The latest first.
  const [savedWeighings, setSavedWeighings] = useState<HarvestValues[]>([]);
  const [lastWeighing] = savedWeighings;
  const data = useMemo(
    () => (initialData && lastWeighing ? prepareNextWeighing(initialData, lastWeighing) : initialData),
    [initialData, lastWeighing],
  );
  if (!data) return <FallbackScreen result={data} />;
  return (
    <HarvestForm
      // A form saves once, so each weighing gets its own.
      key={savedWeighings.length}
      data={data}
      savedWeighings={savedWeighings}
      onWeighingSaved={(values) => setSavedWeighings([values, ...savedWeighings])}
    />
  );
}
