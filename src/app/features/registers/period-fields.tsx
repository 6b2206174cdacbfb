import { useState } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { buildYearPeriod, type RegisterPeriod } from '../../../domain/registers/register-request';
import { useTranslation } from '../../text/use-translation';
import { ChipGroup } from '../../ui/chip';
import { DayField } from '../../ui/form/date-field';
import { FieldFrame } from '../../ui/form/field-frame';
import { setFormValues } from '../../ui/form/set-form-values';
import { Stack } from '../../ui/layout';

/** A register must be kept for this long. */
const RETENTION_YEARS = 5;

/** `form` must start with the period of `currentYear`. */
export function PeriodFields({ form, currentYear }: { form: UseFormReturn<RegisterPeriod>; currentYear: number }) {
  const { t } = useTranslation();
  const [presetName, setPresetName] = useState('thisYear');
  const presets = [
    { value: 'thisYear', label: String(currentYear), period: buildYearPeriod(currentYear) },
    { value: 'lastYear', label: String(currentYear - 1), period: buildYearPeriod(currentYear - 1) },
    {
      value: 'retention',
      label: t('registers.fiveYears'),
      period: buildYearPeriod(currentYear - RETENTION_YEARS, currentYear),
    },
    { value: 'custom', label: t('registers.otherPeriod') },
  ];

  function choosePreset(name: string): void {
    setPresetName(name);
    setFormValues(form, presets.find(({ value }) => value === name)?.period ?? {});
  }

  return (
    <Stack>
      <FieldFrame label={t('registers.period')}>
        <ChipGroup label={t('registers.period')} choices={presets} value={presetName} onChange={choosePreset} />
      </FieldFrame>
      {presetName === 'custom' && (
        <>
          <DayField control={form.control} name="from" label={t('registers.from')} shortcuts={[]} />
          <DayField control={form.control} name="to" label={t('registers.to')} shortcuts={[]} />
        </>
      )}
    </Stack>
  );
}
