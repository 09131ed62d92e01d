import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { DateTimeField } from './DateTimeField';

const onChange = jest.fn();
const pickedDate = new Date('2027-03-29T06:00:00Z');

function getPickerProps() {
  return Platform.OS === 'android'
    ? DateTimePickerAndroid.open.mock.lastCall[0]
    : screen.getByTestId('date-time-picker').props;
}

beforeEach(() => {
  render(
    <DateTimeField label="When" value={new Date('2027-03-26T07:00:00Z')} onChange={onChange} />,
  );
  fireEvent.press(screen.getByRole('button', { name: /^When, .*08:00$/ }));
});

test('opens the picker in the time zone of Paris', () => {
  expect(getPickerProps().timeZoneName).toBe('Europe/Paris');
});

test('reports one value after the date and the time are picked', () => {
  for (const mode of Platform.OS === 'android' ? ['date', 'time'] : ['datetime']) {
    expect(getPickerProps().mode).toBe(mode);
    getPickerProps().onValueChange({}, pickedDate);
  }

  expect(onChange.mock.calls).toEqual([[pickedDate]]);
});
