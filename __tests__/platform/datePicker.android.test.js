import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import {
  mockAndroidDialogDateChange,
  mockAndroidDialogDismissal,
} from '@react-native-community/datetimepicker/jest';
import { render, waitFor } from '@testing-library/react-native';

import { NativeDatePicker } from '../../components/datePicker/NativeDatePicker';
import { setTimeZone } from '../support/timeZone';

const PROPS = {
  value: '2027-01-10',
  minimumDate: '2027-01-08',
  onConfirm: jest.fn(),
  onDismiss: jest.fn(),
};

const openDialog = jest.spyOn(DateTimePickerAndroid, 'open');
const dismissDialog = jest.spyOn(DateTimePickerAndroid, 'dismiss');

beforeEach(() => {
  setTimeZone('America/Los_Angeles');
  mockAndroidDialogDismissal();
});

test('opens on the local days of value and minimumDate', () => {
  render(<NativeDatePicker {...PROPS} />);

  expect(openDialog).toHaveBeenCalledWith(
    expect.objectContaining({
      value: new Date('2027-01-10T00:00-08:00'),
      minimumDate: new Date('2027-01-08T00:00-08:00'),
    }),
  );
});

test('confirms the local day when UTC is already on the next', async () => {
  mockAndroidDialogDateChange(new Date('2027-01-12T23:30-08:00'));

  render(<NativeDatePicker {...PROPS} />);

  await waitFor(() => expect(PROPS.onConfirm).toHaveBeenCalledWith('2027-01-12'));
});

test('calls only onDismiss when the user cancels', async () => {
  render(<NativeDatePicker {...PROPS} />);

  await waitFor(() => expect(PROPS.onDismiss).toHaveBeenCalled());
  expect(PROPS.onConfirm).not.toHaveBeenCalled();
});

test('does not reopen the dialog when the callbacks change', () => {
  const { rerender } = render(<NativeDatePicker {...PROPS} />);

  rerender(<NativeDatePicker {...PROPS} onConfirm={jest.fn()} onDismiss={jest.fn()} />);

  expect(openDialog).toHaveBeenCalledTimes(1);
});

test('closes the dialog when unmounted', () => {
  render(<NativeDatePicker {...PROPS} />).unmount();

  expect(dismissDialog).toHaveBeenCalledWith('date');
});
