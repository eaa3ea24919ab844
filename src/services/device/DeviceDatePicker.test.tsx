import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { DeviceDatePicker } from './DeviceDatePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

const isAndroid = Platform.OS === 'android';

function getPickerProps() {
  return isAndroid
    ? jest.mocked(DateTimePickerAndroid.open).mock.lastCall![0]
    : screen.getByTestId('date-picker').props;
}

async function confirmDate(date: Date) {
  if (isAndroid) return getPickerProps().onValueChange({}, date);
  await fireEvent(screen.getByTestId('date-picker'), 'valueChange', {}, date);
  await fireEvent.press(screen.getByRole('button', { name: 'Use date' }));
}

async function cancelPicker() {
  if (isAndroid) return getPickerProps().onDismiss();
  await fireEvent.press(screen.getByRole('button', { name: 'Cancel' }));
}

async function renderPicker() {
  const onClose = jest.fn();
  await render(<DeviceDatePicker initialDate="2027-01-09" onClose={onClose} />);
  return onClose;
}

it('opens at local noon of initialDate', async () => {
  await renderPicker();

  expect(getPickerProps().value).toEqual(new Date(2027, 0, 9, 12));
});

it.each([0, 23])('reports the local date of a value at hour %i', async (hour) => {
  const onClose = await renderPicker();

  await confirmDate(new Date(2027, 0, 25, hour, 30));

  expect(onClose.mock.calls).toEqual([['2027-01-25']]);
});

it('reports null when cancelled', async () => {
  const onClose = await renderPicker();

  await cancelPicker();

  expect(onClose.mock.calls).toEqual([[null]]);
});
