import { fireEvent, render, screen } from '@testing-library/react-native';
import { PaperProvider } from 'react-native-paper';

import { NativeDatePicker } from '../../components/datePicker/NativeDatePicker';
import { OverlayHost } from '../../components/overlay/Overlay';
import { setTimeZone } from '../support/timeZone';

const PROPS = {
  value: '2027-01-10',
  minimumDate: '2027-01-08',
  onConfirm: jest.fn(),
  onDismiss: jest.fn(),
};

function selectTime(isoTime) {
  const nativeEvent = { timestamp: Date.parse(isoTime) };
  fireEvent(screen.getByTestId('calendar'), 'change', { nativeEvent });
}

beforeEach(async () => {
  setTimeZone('America/Los_Angeles');
  render(
    <OverlayHost>
      <NativeDatePicker {...PROPS} />
    </OverlayHost>,
    { wrapper: PaperProvider },
  );
  await screen.findByTestId('calendar');
});

test('opens on the local days of value and minimumDate', () => {
  const calendar = screen.getByTestId('calendar');

  expect(calendar).toHaveProp('date', Date.parse('2027-01-10T00:00-08:00'));
  expect(calendar).toHaveProp('minimumDate', Date.parse('2027-01-08T00:00-08:00'));
});

test('confirms the local day when UTC is already on the next', () => {
  selectTime('2027-01-12T23:30-08:00');

  fireEvent.press(screen.getByLabelText('Done'));

  expect(PROPS.onConfirm).toHaveBeenCalledWith('2027-01-12');
});

test('confirms value when the user selects no other day', () => {
  fireEvent.press(screen.getByLabelText('Done'));

  expect(PROPS.onConfirm).toHaveBeenCalledWith('2027-01-10');
});

test('discards the selection when the sheet is closed', () => {
  selectTime('2027-01-12T12:00-08:00');

  fireEvent.press(screen.getByLabelText('Close sheet'));

  expect(PROPS.onDismiss).toHaveBeenCalled();
  expect(PROPS.onConfirm).not.toHaveBeenCalled();
});
