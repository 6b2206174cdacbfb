import type { Control, FieldPathByValue } from 'react-hook-form';
import { useTranslation } from '../../text/use-translation';
import { CheckboxField } from '../../ui/form/choice-field';
import { HivePickerField } from '../hives/picker/hive-picker';
import type { GroupInputs } from './group-form';
import type { HiveTarget } from './hive-target';

interface GroupScopeFieldProps<Values extends GroupInputs> {
  control: Control<Values>;
  data: { target: HiveTarget; groupRecords: readonly unknown[] };
}

/** Which hives a `useGroupForm` saves to: a picker for a new entry, and a checkbox for a correction. */
export function GroupScopeField<Values extends GroupInputs>({
  control,
  data: { target, groupRecords },
}: GroupScopeFieldProps<Values>) {
  const { t } = useTranslation();
  if (!target.isFixed) {
    const name = 'hiveIds' as FieldPathByValue<Values, string[] | null | undefined>;
    return <HivePickerField control={control} name={name} label={t('hivePicker.hives')} hives={target.hives} />;
  }
  const name = 'appliesToGroup' as FieldPathByValue<Values, boolean | null | undefined>;
  return (
    groupRecords.length > 1 && (
      <CheckboxField control={control} name={name} label={t('bulk.applyToGroup', { hiveCount: groupRecords.length })} />
    )
  );
}
