import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { Keyboard, Platform } from 'react-native';
import type { DateTimeInputProps } from '../../src/app/device';
import { useTranslation } from '../../src/app/text/use-translation';
import { Button } from '../../src/app/ui/button';
import { getInputAppearance } from '../../src/app/ui/form/text-box';
import { useFormatter } from '../../src/app/ui/formatter';
import { Sheet } from '../../src/app/ui/sheet';
import { Text } from '../../src/app/ui/text';
import { useColors } from '../../src/app/ui/theme';
import { Touchable } from '../../src/app/ui/touchable';
import { getStartOfDay, getTimeOfDay, setTimeOfDay, toCalendarDay } from '../../src/domain/calendar-day';

/** A day without a daylight saving change, so that every time of day exists on it. */
const TIME_PICKER_DAY = '2001-01-15';

const MODES = {
  date: { parseValue: getStartOfDay, toValue: toCalendarDay, formatName: 'formatDate', iosDisplay: 'inline' },
  time: {
    parseValue: (timeOfDay: string) => setTimeOfDay(getStartOfDay(TIME_PICKER_DAY), timeOfDay),
    toValue: getTimeOfDay,
    formatName: 'formatTime',
    iosDisplay: 'spinner',
  },
} as const;

interface IosPickerSheetProps extends Pick<DateTimeInputProps, 'mode' | 'label'> {
  initialDate: Date;
  onConfirm(date: Date): void;
  onClose(): void;
}

/** Has a confirm button, because the picker sends no event when the user accepts `initialDate`. */
function IosPickerSheet({ mode, label, initialDate, onConfirm, onClose }: IosPickerSheetProps) {
  const { t } = useTranslation();
  const { locale } = useFormatter();
  const colors = useColors();
  const [date, setDate] = useState(initialDate);
  return (
    <Sheet title={label} onClose={onClose}>
      <DateTimePicker
        mode={mode}
        display={MODES[mode].iosDisplay}
        locale={locale}
        accentColor={colors.link}
        value={date}
        onValueChange={(_event, newDate) => setDate(newDate)}
        style={{ alignSelf: 'center' }}
      />
      <Button variant="primary" label={t('phone.done')} onPress={() => onConfirm(date)} />
    </Sheet>
  );
}

export function DateTimeInput({ mode, label, value, onChange }: DateTimeInputProps) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const colors = useColors();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { parseValue, toValue, formatName } = MODES[mode];
  const initialDate = value ? new Date(parseValue(value)) : new Date();
  const text = value ? formatter[formatName](initialDate.getTime()) : t('phone.choose');

  function confirmDate(date: Date): void {
    setIsSheetOpen(false);
    onChange(toValue(date));
  }

  function openPicker(): void {
    Keyboard.dismiss();
    if (Platform.OS === 'ios') setIsSheetOpen(true);
    else DateTimePickerAndroid.open({ mode, value: initialDate, onValueChange: (_event, date) => confirmDate(date) });
  }

  return (
    <>
      <Touchable
        role="button"
        aria-label={t('common.labelledValue', { label, value: text })}
        onPress={openPicker}
        style={getInputAppearance(colors)}
      >
        <Text color={value ? 'ink' : 'muted'}>{text}</Text>
      </Touchable>
      {isSheetOpen && (
        <IosPickerSheet
          mode={mode}
          label={label}
          initialDate={initialDate}
          onConfirm={confirmDate}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
