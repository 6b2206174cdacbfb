import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { DateTimeInput } from '../../platforms/phone/date-time-input';
import { UiProvider } from '../../src/app/app';
import { createFormatter, FormatterContext } from '../../src/app/ui/formatter';
import { pressButton } from './support/test-phone';

/** Resolves to the input's `onChange` mock. */
async function openPicker(mode, value) {
  const onChange = jest.fn();
  render(
    <UiProvider languageTags={['en']}>
      <FormatterContext value={createFormatter({ locale: 'en-GB' })}>
        <DateTimeInput mode={mode} label="When" value={value} onChange={onChange} />
      </FormatterContext>
    </UiProvider>,
  );
  await pressButton(/^When/);
  return onChange;
}

function getPickerProps() {
  return Platform.OS === 'ios'
    ? screen.UNSAFE_getByType('DateTimePicker').props
    : DateTimePickerAndroid.open.mock.lastCall[0];
}

async function confirmDate(date) {
  act(() => getPickerProps().onValueChange({}, date));
  if (Platform.OS === 'ios') await pressButton('Done');
}

test('the picker opens on the current value in the local time zone', async () => {
  await openPicker('date', '2026-05-01');
  expect(getPickerProps().value).toEqual(new Date(2026, 4, 1));
});

test('a date picked just after local midnight keeps its day', async () => {
  const onChange = await openPicker('date', null);
  await confirmDate(new Date(2026, 5, 15, 0, 10));
  expect(onChange.mock.calls).toEqual([['2026-06-15']]);
});

test('a picked time is reported as HH:mm', async () => {
  const onChange = await openPicker('time', '14:30');
  await confirmDate(new Date(2001, 0, 15, 7, 5));
  expect(onChange.mock.calls).toEqual([['07:05']]);
});
