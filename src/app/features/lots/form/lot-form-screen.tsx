import { useWatch } from 'react-hook-form';
import { type CalendarDay, isCalendarDay } from '../../../../domain/calendar-day';
import { findLotIssues, getMoistureLimit } from '../../../../domain/lots/lot-rules';
import { proposeLotContent, proposeLotLabel } from '../../../../domain/lots/proposals';
import type { RecordValues } from '../../../../domain/records/registry';
import { useStoreSnapshot } from '../../../data/use-store-query';
import { useTranslation } from '../../../text/use-translation';
import { DayField } from '../../../ui/form/date-field';
import { FormScreen } from '../../../ui/form/form-screen';
import { NumberField } from '../../../ui/form/number-field';
import { setFormValues } from '../../../ui/form/set-form-values';
import { TextField } from '../../../ui/form/text-field';
import { useRecordForm } from '../../../ui/form/use-record-form';
import { useFormatter } from '../../../ui/formatter';
import { FieldPair } from '../../../ui/layout';
import { type ScreenProps, useAppNavigation } from '../../../ui/navigation';
import { FallbackScreen } from '../../../ui/screen';
import { HoneyTypeField } from '../../harvests/form/honey-type-field';
import { ConflictBadges } from '../../treatments/harvest-flags';
import { MoistureWarning } from '../moisture-warning';
import { HarvestPickerField } from './harvest-picker';
import { type LotFormData, loadLotForm } from './lot-form-data';

interface LotInputs {
  /** The fields that still follow the harvests and the extraction date, because the user has not edited them. */
  proposedFields: string[];
}

const PROPOSED_FIELDS = ['name', 'honeyType', 'weightKg', 'bestBeforeOn'] as const;

function LotForm({ source, names, harvests, otherLots, numberedLots, honeyTypes, treatmentIndex }: LotFormData) {
  const { t } = useTranslation();
  const { weightUnit } = useFormatter();
  const navigation = useAppNavigation();
  const selectHarvests = (harvestIds: string[]) => harvests.filter(({ id }) => harvestIds.includes(id));
  const form = useRecordForm<'lots', LotInputs>(source, {
    extraValues: { proposedFields: source.id ? [] : [...PROPOSED_FIELDS] },
    findIssues: (values) => findLotIssues(values, selectHarvests(values.harvestIds), otherLots),
    onSaved: (id) => (source.record ? navigation.goBack() : navigation.replace('LotDetail', { id })),
  });
  const { control } = form;
  const [honeyType, moisturePercent, selectedIds] = useWatch({
    control,
    name: ['honeyType', 'moisturePercent', 'harvestIds'],
  });

  function applyProposal(proposal: Partial<RecordValues<'lots'>>): void {
    const proposedFields = form.getValues('proposedFields');
    setFormValues(form, Object.fromEntries(Object.entries(proposal).filter(([name]) => proposedFields.includes(name))));
  }

  function updateLabel(extractedOn: CalendarDay | null): void {
    if (extractedOn && isCalendarDay(extractedOn)) applyProposal(proposeLotLabel(extractedOn, numberedLots));
  }

  function bindProposedField<Name extends (typeof PROPOSED_FIELDS)[number]>(name: Name) {
    const listOtherFields = () => form.getValues('proposedFields').filter((fieldName) => fieldName !== name);
    return { control, name, onEdit: () => form.setValue('proposedFields', listOtherFields()) };
  }

  return (
    <FormScreen form={form} title={t(source.record ? 'lots.edit' : 'lots.newTitle')}>
      <HarvestPickerField
        control={control}
        name="harvestIds"
        label={t('harvests.title')}
        harvests={harvests}
        names={names}
        onEdit={(harvestIds) => applyProposal(proposeLotContent(selectHarvests(harvestIds)))}
      />
      <ConflictBadges conflicts={treatmentIndex.listBlendConflicts(selectHarvests(selectedIds))} />
      <DayField control={control} name="extractedOn" label={t('lots.extractedOn')} onEdit={updateLabel} />
      <FieldPair>
        <NumberField {...bindProposedField('weightKg')} label={t('harvestTerms.columns.weight')} unit={weightUnit} />
        <NumberField
          control={control}
          name="moisturePercent"
          label={t('lots.moisture')}
          hint={t('lots.moistureHint', { limit: getMoistureLimit(honeyType) })}
        />
      </FieldPair>
      <MoistureWarning lot={{ honeyType, moisturePercent }} />
      <HoneyTypeField {...bindProposedField('honeyType')} honeyTypes={honeyTypes} />
      <TextField
        {...bindProposedField('name')}
        label={t('lots.number')}
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <DayField {...bindProposedField('bestBeforeOn')} label={t('lots.bestBeforeOn')} shortcuts={[]} />
      <TextField control={control} name="notes" label={t('common.notes')} multiline />
    </FormScreen>
  );
}

export function LotFormScreen({ route }: ScreenProps<'LotForm'>) {
  const data = useStoreSnapshot(loadLotForm, route.params?.id);
  return data ? <LotForm {...data} /> : <FallbackScreen result={data} />;
}
