import DateTimePicker, {DateTimePickerAndroid} from '@react-native-community/datetimepicker';
import {render} from '@testing-library/react-native';
import {createElement} from 'react';
import {Platform} from 'react-native';
import {DatePicker} from '../../src/native/date-picker.tsx';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: {open: jest.fn(), dismiss: jest.fn()},
}));

/** Returns the props that the library received. */
async function renderPicker(props) {
  await render(createElement(DatePicker, {value: '2027-01-08', onSelect: jest.fn(), onDismiss: jest.fn(), ...props}));
  return (Platform.OS === 'ios' ? DateTimePicker : DateTimePickerAndroid.open).mock.lastCall[0];
}

test('opens on the ISO date in the time zone of the device', async () => {
  const {value} = await renderPicker({value: '2027-03-01'});

  expect(value).toEqual(new Date(2027, 2, 1));
});

test.each([0, 23])('reports the local date of a selection at hour %i', async (hour) => {
  const onSelect = jest.fn();
  const {onValueChange} = await renderPicker({onSelect});

  onValueChange({}, new Date(2027, 11, 31, hour));

  expect(onSelect).toHaveBeenCalledWith('2027-12-31');
});
