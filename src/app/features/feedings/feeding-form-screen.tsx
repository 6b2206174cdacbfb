import { useWatch } from 'react-hook-form';
import { toCalendarDay } from '../../../domain/calendar-day';
import { sumFeedings, USUAL_FEED_UNITS } from '../../../domain/health/feed-totals';
import { roundToDecimals } from '../../../domain/numbers';
import type { Feeding } from '../../../domain/records/registry';
import { FEED_KINDS, FEED_UNITS } from '../../../domain/records/tables/feedings';
import type { Reader } from '../../data/reader';
import { useStoreSnapshot } from '../../data/use-store-query';
import { useTranslation } from '../../text/use-translation';
import { ChoiceField } from '../../ui/form/choice-field';
import { DayField } from '../../ui/form/date-field';
import { DeleteButton, FormScreen } from '../../ui/form/form-screen';
import { NumberField } from '../../ui/form/number-field';
import { setFormValues } from '../../ui/form/set-form-values';
import { TextField } from '../../ui/form/text-field';
import { useFormatter } from '../../ui/formatter';
import type { ScreenProps } from '../../ui/navigation';
import { FallbackScreen } from '../../ui/screen';
import type { GroupFormData, GroupFormParams } from '../bulk/group-form';
import { listEditedRecords, loadGroupForm, useGroupForm } from '../bulk/group-form';
import { GroupScopeField } from '../bulk/group-scope-field';
import { describeHiveTarget, resolveTargetIds } from '../bulk/hive-target';
import { useFormatQuantity } from '../treatments/use-format-quantity';

function loadFeedingForm(reader: Reader, params: GroupFormParams = {}) {
  return loadGroupForm(reader, 'feedings', params, {
    date: toCalendarDay(Date.now()),
    kind: 'heavySyrup',
    unit: USUAL_FEED_UNITS.heavySyrup,
  });
}

function FeedingEditor({ data }: { data: GroupFormData<'feedings'> }) {
  const { t } = useTranslation();
  const { weightUnit } = useFormatter();
  const formatQuantity = useFormatQuantity();
  const { record } = data.source;
  const form = useGroupForm(data, { getMessage: (count) => t('feedings.saved', { count }) });
  const { control } = form;
  const [hiveIds, appliesToGroup, kind, amount, unit] = useWatch({
    control,
    name: ['hiveIds', 'appliesToGroup', 'kind', 'amount', 'unit'],
  });
  const editedRecords = listEditedRecords(data, appliesToGroup);
  const hiveCount = resolveTargetIds(data.target, hiveIds).length;
  const [total] = hiveCount > 1 && amount > 0 ? sumFeedings([{ kind, amount: amount * hiveCount, unit }]) : [];

  /** The typed number stays. Only kilograms are entered in the user's weight unit and stored converted. */
  function setUnit(nextUnit: Feeding['unit']): void {
    setFormValues(form, { unit: nextUnit });
    if (!amount || (unit === 'kg') === (nextUnit === 'kg')) return;
    setFormValues(form, {
      amount: nextUnit === 'kg' ? weightUnit.toMetric(amount) : roundToDecimals(weightUnit.fromMetric(amount), 2),
    });
  }

  return (
    <FormScreen form={form} title={t('recordTypes.feedings')} subtitle={describeHiveTarget(t, data.target)}>
      <GroupScopeField control={control} data={data} />
      <ChoiceField
        control={control}
        name="kind"
        label={t('feedings.kind')}
        choices={FEED_KINDS.map((value) => ({ value, label: t(`healthTerms.feedKinds.${value}`) }))}
        onEdit={(nextKind) =>
          USUAL_FEED_UNITS[nextKind] !== USUAL_FEED_UNITS[kind] && setUnit(USUAL_FEED_UNITS[nextKind])
        }
      />
      <NumberField
        control={control}
        name="amount"
        label={unit === 'kg' ? t('feedings.amount') : `${t('feedings.amount')} (${t(`healthTerms.units.${unit}`)})`}
        unit={unit === 'kg' ? weightUnit : undefined}
        hint={total && t('feedings.total', { quantity: formatQuantity(total.amount, total.unit) })}
      />
      <ChoiceField
        control={control}
        name="unit"
        label={t('treatments.unit')}
        choices={FEED_UNITS.map((value) => ({
          value,
          label: value === 'kg' ? weightUnit.symbol : t(`healthTerms.units.${value}`),
        }))}
        onEdit={setUnit}
      />
      <DayField control={control} name="date" label={t('common.date')} />
      <TextField control={control} name="notes" label={t('common.notes')} multiline />
      {record && (
        <DeleteButton
          label={t('feedings.delete', { count: editedRecords.length })}
          message={t('feedings.deleted')}
          records={editedRecords.map(({ id }) => ({ table: 'feedings', id }))}
        />
      )}
    </FormScreen>
  );
}

export function FeedingFormScreen({ route }: ScreenProps<'FeedingForm'>) {
  const data = useStoreSnapshot(loadFeedingForm, route.params);
  return data ? <FeedingEditor data={data} /> : <FallbackScreen result={data} />;
}
