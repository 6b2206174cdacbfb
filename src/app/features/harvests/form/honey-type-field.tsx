import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import { getHoneyTypeKey } from '../../../../domain/harvests/honey-types';
import { useTranslation } from '../../../text/use-translation';
import { Button } from '../../../ui/button';
import { ChipGroup } from '../../../ui/chip';
import { FieldFrame } from '../../../ui/form/field-frame';
import { TextBox } from '../../../ui/form/text-box';
import { type FieldProps, useField } from '../../../ui/form/use-field';
import { useHoneyFormatter } from '../use-honey-formatter';

const COLLAPSED_TYPE_COUNT = 5;

/** Offers the likeliest of `honeyTypes`, then on demand all of them and a box for a new one. */
export function HoneyTypeField<Values extends FieldValues>({
  honeyTypes,
  ...fieldProps
}: Omit<FieldProps<Values, string>, 'label'> & { honeyTypes: string[] }) {
  const { t } = useTranslation();
  const { formatHoneyType } = useHoneyFormatter();
  const { value, setValue, frameProps } = useField<Values, string>({
    ...fieldProps,
    label: t('harvestTerms.columns.honeyType'),
  });
  const valueKey = getHoneyTypeKey(value ?? '');
  const selectedType = honeyTypes.find((type) => getHoneyTypeKey(type) === valueKey) ?? null;
  const [isExpanded, setIsExpanded] = useState(selectedType === null);
  // Typing "Acacia and lime" passes through "Acacia", which must not empty the box.
  const [typedText, setTypedText] = useState(selectedType === null ? value : '');
  const choices = honeyTypes
    .filter((type, index) => isExpanded || index < COLLAPSED_TYPE_COUNT || type === selectedType)
    .map((type) => ({ value: type, label: formatHoneyType(type) }));

  function changeText(text: string): void {
    setTypedText(text);
    setValue(text);
  }

  return (
    <FieldFrame {...frameProps}>
      <ChipGroup label={frameProps.label} choices={choices} value={selectedType} onChange={setValue} />
      {isExpanded ? (
        <TextBox
          label={t('harvests.ownType')}
          value={typedText === value ? (value ?? '') : ''}
          onChangeText={changeText}
        />
      ) : (
        <Button
          variant="plain"
          icon={ChevronDown}
          label={t('harvests.otherTypes')}
          onPress={() => setIsExpanded(true)}
        />
      )}
    </FieldFrame>
  );
}
