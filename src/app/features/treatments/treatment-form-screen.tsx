import { useWatch } from 'react-hook-form';
import { deriveTreatmentEnd } from '../../../domain/health/treatment-period';
import { containsAmitraz } from '../../../domain/health/treatment-products';
import type { RecordKey } from '../../../domain/records/registry';
import { DOSE_UNITS } from '../../../domain/records/tables/treatment-purchases';
import { useAccount } from '../../data/contexts';
import type { Reader } from '../../data/reader';
import { useStoreQuery, useStoreSnapshot } from '../../data/use-store-query';
import { useTranslation } from '../../text/use-translation';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { ChoiceField } from '../../ui/form/choice-field';
import { DeleteButton, FormScreen } from '../../ui/form/form-screen';
import { MoreFields } from '../../ui/form/more-fields';
import { NumberField } from '../../ui/form/number-field';
import { TextField } from '../../ui/form/text-field';
import type { ScreenProps } from '../../ui/navigation';
import { FallbackScreen } from '../../ui/screen';
import type { GroupFormData } from '../bulk/group-form';
import { listEditedRecords, useGroupForm } from '../bulk/group-form';
import { GroupScopeField } from '../bulk/group-scope-field';
import { describeHiveTarget, resolveTargetIds } from '../bulk/hive-target';
import { PeriodFields } from './period-fields';
import { ProductFields } from './product-fields';
import { loadRemovalTaskEdits } from './treatment-edits';
import type { TreatmentForm } from './treatment-form-data';
import { listSubstanceChoices, loadTreatmentForm } from './treatment-form-data';

function RegisterFields({ form: { control } }: { form: TreatmentForm }) {
  const { t } = useTranslation();
  const purchaseId = useWatch({ control, name: 'purchaseId' });
  return (
    <>
      {purchaseId === null && (
        <>
          <ChoiceField
            control={control}
            name="substance"
            label={t('treatments.substance')}
            choices={listSubstanceChoices(t)}
          />
          <TextField control={control} name="batch" label={t('treatments.batch')} autoCorrect={false} />
          <TextField control={control} name="supplier" label={t('treatments.supplier')} />
        </>
      )}
      <TextField control={control} name="vet" label={t('treatments.vet')} hint={t('treatments.vetHint')} />
      <TextField control={control} name="prescription" label={t('treatments.prescription')} autoCorrect={false} />
      <TextField control={control} name="notes" label={t('common.notes')} multiline />
    </>
  );
}

function HoneySafetyFields({ form: { control } }: { form: TreatmentForm }) {
  const { t } = useTranslation();
  const [product, substance, hasSupers] = useWatch({ control, name: ['product', 'substance', 'hasSupers'] });
  return (
    <>
      <NumberField
        control={control}
        name="withdrawalDays"
        keyboard="integer"
        label={t('treatments.withdrawalDays')}
        hint={t('treatments.withdrawalHint')}
      />
      <ChoiceField
        control={control}
        name="hasSupers"
        label={t('treatments.supers')}
        choices={[
          { value: false, label: t('treatments.noSupers') },
          { value: true, label: t('treatments.supersOn') },
        ]}
      />
      {hasSupers === true && containsAmitraz({ product, substance }) && (
        <Banner tone="amber" message={t('treatments.amitrazWarning')} />
      )}
    </>
  );
}

function TreatmentEditor({ data }: { data: GroupFormData<'treatments'> }) {
  const { t } = useTranslation();
  const { store, notifications } = useAccount();
  const { target, source } = data;
  const { record } = source;
  const isOwnTarget = (pickedIds: string[]) => {
    const [hiveId] = resolveTargetIds(target, pickedIds);
    return (target.hives.find(({ id }) => id === hiveId)?.ownerId ?? store.userId) === store.userId;
  };
  const form: TreatmentForm = useGroupForm(data, {
    deriveValues: (values) => ({
      endOn: deriveTreatmentEnd(values, record),
      purchaseId: record || isOwnTarget(values.hiveIds) ? values.purchaseId : null,
    }),
    findIssues: ({ plannedEndOn, endOn }) =>
      plannedEndOn || endOn ? [] : [{ field: 'plannedEndOn', code: 'required' }],
    buildRelatedEdits: (changes) => store.runQuery(loadRemovalTaskEdits, changes, t),
    getMessage: (count) => t('treatments.saved', { count }),
  });
  const { control } = form;
  const [hiveIds, appliesToGroup] = useWatch({ control, name: ['hiveIds', 'appliesToGroup'] });
  const editedIds = listEditedRecords(data, appliesToGroup).map(({ id }) => id);

  function saveTreatment(): void {
    if (!record && deriveTreatmentEnd(form.getValues(), null) === null) void notifications.requestPermission();
    void form.submitForm();
  }

  return (
    <FormScreen
      form={form}
      title={t(record ? 'treatments.edit' : 'treatments.newTitle')}
      subtitle={describeHiveTarget(t, target)}
      footer={<Button variant="primary" label={t('common.save')} onPress={saveTreatment} />}
    >
      <GroupScopeField control={control} data={data} />
      <ProductFields form={form} canUsePurchases={isOwnTarget(hiveIds)} />
      <NumberField control={control} name="dose" label={t('treatments.dose')} hint={t('treatments.doseHint')} />
      <ChoiceField
        control={control}
        name="doseUnit"
        label={t('treatments.unit')}
        choices={DOSE_UNITS.map((value) => ({ value, label: t(`healthTerms.units.${value}`) }))}
      />
      <PeriodFields form={form} isStored={record !== null} />
      <HoneySafetyFields form={form} />
      <MoreFields isInitiallyOpen={record !== null || form.isDraftRestored}>
        <RegisterFields form={form} />
      </MoreFields>
      {record && <DeleteTreatmentsButton treatmentIds={editedIds} />}
    </FormScreen>
  );
}

async function listKeysToDelete(reader: Reader, treatmentIds: string[]): Promise<RecordKey[]> {
  const tasks = await reader.listRecords('tasks', { treatmentId: treatmentIds });
  return [
    ...treatmentIds.map((id): RecordKey => ({ table: 'treatments', id })),
    ...tasks.map(({ id }): RecordKey => ({ table: 'tasks', id })),
  ];
}

function DeleteTreatmentsButton({ treatmentIds }: { treatmentIds: string[] }) {
  const { t } = useTranslation();
  const records = useStoreQuery(listKeysToDelete, treatmentIds);
  return records ? (
    <DeleteButton
      label={t('treatments.delete', { count: treatmentIds.length })}
      message={t('treatments.deleted')}
      records={records}
    />
  ) : null;
}

export function TreatmentFormScreen({ route }: ScreenProps<'TreatmentForm'>) {
  const data = useStoreSnapshot(loadTreatmentForm, route.params);
  return data ? <TreatmentEditor data={data} /> : <FallbackScreen result={data} />;
}
