import Plus from 'lucide-react-native/icons/plus';
import { useMemo, useState } from 'react';
import { type UseFormReturn, useWatch } from 'react-hook-form';
import { sortByLikelihood } from '../../../../domain/harvests/honey-flows';
import { getHoneyTypeKey } from '../../../../domain/harvests/honey-types';
import type { Reader } from '../../../data/reader';
import { useStoreQuery } from '../../../data/use-store-query';
import { useTranslation } from '../../../text/use-translation';
import { Button } from '../../../ui/button';
import { ChoiceField } from '../../../ui/form/choice-field';
import { SelectField, toChoices } from '../../../ui/form/select-field';
import { useAddedRecord } from '../../../ui/form/use-added-record';
import { useField } from '../../../ui/form/use-field';
import { Row, Stack } from '../../../ui/layout';
import { useAppNavigation } from '../../../ui/navigation';
import { HivePicker } from '../../hives/picker/hive-picker';
import type { HarvestFormData } from './harvest-form-data';
import { getValidDate, type HarvestValues, listEligibleHives } from './harvest-values';

const FLOW_PAGE_SIZE = 4;

interface SourceFieldsProps {
  form: UseFormReturn<HarvestValues>;
  data: HarvestFormData;
  /** From `resolveHiveIds`. */
  hiveIds: string[];
}

const listFlows = (reader: Reader) => reader.listWithDeleted('honey_flows');

function FlowField({ form, data }: Omit<SourceFieldsProps, 'hiveIds'>) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const [visibleCount, setVisibleCount] = useState(FLOW_PAGE_SIZE);
  const [flowId, date] = useWatch({ control: form.control, name: ['flowId', 'date'] });
  // Live, so that a flow added from this form is offered.
  const allFlows = useStoreQuery(listFlows) ?? [];
  const flows = sortByLikelihood(
    allFlows.filter((flow) => !flow.deleted || flow.id === flowId),
    getValidDate(data, date),
  );

  function suggestHoneyType(chosenFlowId: string): void {
    const sourceKey = getHoneyTypeKey(flows.find((flow) => flow.id === chosenFlowId)?.floralSource ?? '');
    const honeyType = data.honeyTypes.find((type) => getHoneyTypeKey(type) === sourceKey);
    if (honeyType && !data.source.record) form.setValue('honeyType', honeyType);
  }

  const watchNewFlow = useAddedRecord(allFlows, (addedFlowId) => {
    form.setValue('flowId', addedFlowId);
    suggestHoneyType(addedFlowId);
  });

  function addFlow(): void {
    watchNewFlow();
    navigation.navigate('HoneyFlowForm');
  }

  return (
    <Stack gap="xs">
      <ChoiceField
        control={form.control}
        name="flowId"
        label={t('harvestTerms.columns.flow')}
        choices={flows
          .filter((flow, index) => index < visibleCount || flow.id === flowId)
          .map((flow) => ({ value: flow.id, label: flow.name }))}
        onEdit={suggestHoneyType}
      />
      <Row wraps style={{ justifyContent: 'space-between' }}>
        <Button variant="plain" icon={Plus} label={t('harvests.flows.newTitle')} onPress={addFlow} />
        {flows.length > visibleCount && (
          <Button variant="plain" label={t('common.more')} onPress={() => setVisibleCount(visibleCount * 2)} />
        )}
      </Row>
    </Stack>
  );
}

function HivesField({ form, data, hiveIds }: SourceFieldsProps) {
  const { t } = useTranslation();
  const { control } = form;
  const [scope, apiaryId] = useWatch({ control, name: ['scope', 'apiaryId'] });
  const hives = useMemo(() => listEligibleHives(data, { scope, apiaryId }), [data, scope, apiaryId]);
  // The API accepts several hives under the scope `hive`. Such a harvest keeps a multiple choice.
  const { baseline } = data.source;
  const isSingle = scope === 'hive' && !(baseline.scope === 'hive' && baseline.hiveIds.length > 1);
  const { setValue, frameProps } = useField<HarvestValues, string[]>({
    control,
    name: 'hiveIds',
    label: t(isSingle ? 'hivePicker.hive' : 'hivePicker.hives'),
    onEdit: () => form.setValue('hasChosenHives', true),
  });
  return <HivePicker {...frameProps} hives={hives} isSingle={isSingle} value={hiveIds} onChange={setValue} />;
}

/** The scope, its apiary or honey flow, and the hives. */
export function SourceFields({ form, data, hiveIds }: SourceFieldsProps) {
  const { t } = useTranslation();
  const { control, setValue } = form;
  const scope = useWatch({ control, name: 'scope' });

  /** Carries the chosen hives over to the new scope, as far as they fit it. */
  function adaptSource(newScope: HarvestValues['scope']): void {
    if (newScope === scope) return;
    const firstHive = data.history.hivesById.get(hiveIds[0] ?? '');
    const apiary = data.apiaries.find(({ id }) => id === firstHive?.apiaryId) ?? data.apiaries[0];
    setValue('hiveIds', newScope === 'hive' && hiveIds.length > 1 ? [] : hiveIds);
    setValue('apiaryId', apiary?.id ?? null);
    setValue('flowId', null);
    setValue('hasChosenHives', false);
  }

  return (
    <>
      {data.scopes.length > 1 && (
        <ChoiceField
          control={control}
          name="scope"
          label={t('harvests.scope')}
          choices={data.scopes.map((value) => ({ value, label: t(`harvestTerms.scopes.${value}`) }))}
          onEdit={adaptSource}
        />
      )}
      {scope === 'apiary' && <ApiaryField form={form} data={data} />}
      {scope === 'flow' && <FlowField form={form} data={data} />}
      <HivesField form={form} data={data} hiveIds={hiveIds} />
    </>
  );
}

function ApiaryField({ form: { control, setValue }, data }: Omit<SourceFieldsProps, 'hiveIds'>) {
  const { t } = useTranslation();
  const apiaryId = useWatch({ control, name: 'apiaryId' });
  if (data.apiaries.every(({ id }) => id === apiaryId)) return null;
  return (
    <SelectField
      control={control}
      name="apiaryId"
      label={t('harvestTerms.columns.apiary')}
      choices={toChoices(data.apiaries)}
      onEdit={(chosenId) => chosenId !== apiaryId && setValue('hasChosenHives', false)}
    />
  );
}
