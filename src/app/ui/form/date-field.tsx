import type { PropsWithChildren } from 'react';
import type { FieldValues } from 'react-hook-form';
import { View } from 'react-native';
import {
  addCalendarDays,
  type CalendarDay,
  getTimeOfDay,
  isCalendarDay,
  setCalendarDay,
  setTimeOfDay,
  toCalendarDay,
} from '../../../domain/calendar-day';
import { useDevice } from '../../data/contexts';
import { useTranslation } from '../../text/use-translation';
import { ChipGroup, type Choice } from '../chip';
import { Row } from '../layout';
import { FieldFrame, type FieldFrameProps } from './field-frame';
import { type FieldProps, useField } from './use-field';

interface DayPickerProps extends FieldFrameProps {
  day: CalendarDay | null;
  /** Defaults to Today and Yesterday. A null value clears an optional date. */
  shortcuts?: Choice<CalendarDay | null>[];
  onChange(day: CalendarDay | null): void;
}

/** The platform's date picker and shortcut chips. `children` stand beside the picker. */
export function DayPicker({ day, shortcuts, onChange, children, ...frameProps }: PropsWithChildren<DayPickerProps>) {
  const { t } = useTranslation();
  const { DateTimeInput } = useDevice();
  const today = toCalendarDay(Date.now());
  const choices = shortcuts ?? [
    { value: today, label: t('common.today') },
    { value: addCalendarDays(today, -1), label: t('common.yesterday') },
  ];
  return (
    <FieldFrame {...frameProps}>
      <Row wraps>
        <View style={{ flexGrow: 2, flexBasis: 170 }}>
          <DateTimeInput mode="date" label={frameProps.label} value={day} onChange={onChange} />
        </View>
        {children ? <View style={{ flexGrow: 1, flexBasis: 140 }}>{children}</View> : null}
      </Row>
      {choices.length > 0 && (
        <ChipGroup label={t('common.shortcuts')} choices={choices} value={day} onChange={onChange} />
      )}
    </FieldFrame>
  );
}

type DayFieldProps<Values extends FieldValues> = FieldProps<Values, CalendarDay | null> &
  Pick<DayPickerProps, 'shortcuts'>;

export function DayField<Values extends FieldValues>({ shortcuts, ...fieldProps }: DayFieldProps<Values>) {
  const { value, setValue, frameProps } = useField<Values, CalendarDay | null>(fieldProps);
  return <DayPicker {...frameProps} day={value} shortcuts={shortcuts} onChange={setValue} />;
}

interface InstantFieldProps<Values extends FieldValues>
  extends FieldProps<Values, number>,
    Pick<DayPickerProps, 'shortcuts'> {
  /** For a form with two times. */
  timeLabel?: string;
}

/** A required date and time. An incomplete entry leaves the value as it was. */
export function InstantField<Values extends FieldValues>({
  shortcuts,
  timeLabel,
  ...fieldProps
}: InstantFieldProps<Values>) {
  const { t } = useTranslation();
  const { DateTimeInput } = useDevice();
  const { value, setValue, frameProps } = useField<Values, number>(fieldProps);
  const instant = value ?? Date.now();
  return (
    <DayPicker
      {...frameProps}
      day={toCalendarDay(instant)}
      shortcuts={shortcuts}
      onChange={(day) => day && isCalendarDay(day) && setValue(setCalendarDay(instant, day))}
    >
      <DateTimeInput
        mode="time"
        label={timeLabel ?? t('common.time')}
        value={getTimeOfDay(instant)}
        onChange={(time) => time && setValue(setTimeOfDay(instant, time))}
      />
    </DayPicker>
  );
}
