import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import { foldText } from '../../../domain/strings';
import { useTranslation } from '../../text/use-translation';
import { ChipGroup, type Choice, type ChoiceProps } from '../chip';
import { Icon } from '../icon';
import { Row } from '../layout';
import { Sheet } from '../sheet';
import { Text } from '../text';
import { useColors } from '../theme';
import { Touchable } from '../touchable';
import { FieldFrame, type FocusableFrameProps } from './field-frame';
import { getInputAppearance, TextBox } from './text-box';
import { type FieldProps, useField } from './use-field';

const MAX_INLINE_CHOICES = 6;
const MAX_SHEET_CHOICES = 50;

/** Lists `records` by id and name. With `nullLabel`, a first choice stands for no record. */
export function toChoices(
  records: readonly { id: string; name: string }[],
  nullLabel?: string,
): Choice<string | null>[] {
  const choices = records.map(({ id, name }) => ({ value: id, label: name }));
  return nullLabel ? [{ value: null, label: nullLabel }, ...choices] : choices;
}

function ChoiceSheet<Value>({ choices, onClose, ...groupProps }: ChoiceProps<Value> & { onClose(): void }) {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const matches = choices.filter((choice) => foldText(choice.label).includes(foldText(query)));
  const visibleChoices = matches.slice(0, MAX_SHEET_CHOICES);
  return (
    <Sheet title={groupProps.label} onClose={onClose}>
      {choices.length > MAX_SHEET_CHOICES && (
        <TextBox
          label={t('search.title')}
          hint={t('search.visibleChoices', { visibleCount: visibleChoices.length, totalCount: choices.length })}
          value={query}
          onChangeText={setQuery}
        />
      )}
      <ChipGroup {...groupProps} choices={visibleChoices} />
    </Sheet>
  );
}

/** One choice from a list that grows with the account: chips when they are few, and otherwise a searchable sheet. */
export function Select<Value>({ hint, error, ref, ...choiceProps }: ChoiceProps<Value> & FocusableFrameProps) {
  const { t } = useTranslation();
  const colors = useColors();
  const [isOpen, setIsOpen] = useState(false);
  const { label, choices, value, onChange } = choiceProps;
  const selectedLabel = choices.find((choice) => choice.value === value)?.label ?? '';

  function selectValue(selectedValue: Value): void {
    setIsOpen(false);
    onChange(selectedValue);
  }

  return (
    <FieldFrame label={label} hint={hint} error={error} ref={ref}>
      {choices.length <= MAX_INLINE_CHOICES ? (
        <ChipGroup {...choiceProps} />
      ) : (
        <Touchable
          role="button"
          aria-label={t('common.labelledValue', { label, value: selectedLabel })}
          onPress={() => setIsOpen(true)}
          style={getInputAppearance(colors)}
        >
          <Row style={{ justifyContent: 'space-between' }}>
            <Text>{selectedLabel}</Text>
            <Icon glyph={ChevronDown} />
          </Row>
        </Touchable>
      )}
      {isOpen && <ChoiceSheet {...choiceProps} onChange={selectValue} onClose={() => setIsOpen(false)} />}
    </FieldFrame>
  );
}

export function SelectField<Values extends FieldValues, Value>(
  props: FieldProps<Values, Value> & Pick<ChoiceProps<Value>, 'choices'>,
) {
  const { value, setValue, frameProps } = useField<Values, Value>(props);
  return <Select {...frameProps} choices={props.choices} value={value} onChange={setValue} />;
}
