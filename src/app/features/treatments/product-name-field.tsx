import type { FieldValues } from 'react-hook-form';
import { USUAL_PRODUCTS } from '../../../domain/health/treatment-products';
import { useTranslation } from '../../text/use-translation';
import { ChipGroup } from '../../ui/chip';
import { TextBox } from '../../ui/form/text-box';
import { type FieldProps, useField } from '../../ui/form/use-field';
import { Stack } from '../../ui/layout';

const PRODUCT_CHOICES = USUAL_PRODUCTS.map(({ name }) => ({ value: name, label: name }));

/** A product's name, typed or chosen among the usual ones. */
export function ProductNameField<Values extends FieldValues>(props: Omit<FieldProps<Values, string>, 'label'>) {
  const { t } = useTranslation();
  const { value, setValue, frameProps } = useField<Values, string>({ ...props, label: t('treatments.product') });
  return (
    <Stack gap="sm">
      <TextBox {...frameProps} autoCorrect={false} value={value ?? ''} onChangeText={setValue} />
      <ChipGroup label={t('treatments.usualProducts')} choices={PRODUCT_CHOICES} value={value} onChange={setValue} />
    </Stack>
  );
}
