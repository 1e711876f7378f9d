import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { render, screen } from '@testing-library/react-native';

import { AndroidPickerDialog } from './android-picker-dialog.adapter';

jest.mock('@react-native-community/datetimepicker', () =>
  jest.requireActual('@tests/support/fake-device/date-time-picker'),
);

const DATE = new Date(2027, 0, 31);

const getDialogOptions = () => jest.mocked(DateTimePickerAndroid.open).mock.lastCall[0];

function createDialog({ onSelect = jest.fn(), onClose = jest.fn() } = {}) {
  return <AndroidPickerDialog mode="date" value={DATE} onSelect={onSelect} onClose={onClose} />;
}

beforeEach(() => jest.clearAllMocks());

test('does not reopen the dialog when its callbacks change', () => {
  render(createDialog());

  screen.rerender(createDialog());

  expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
});

test('reports a selection to the latest callback', () => {
  const onSelect = jest.fn();
  render(createDialog());
  screen.rerender(createDialog({ onSelect }));

  getDialogOptions().onValueChange({}, DATE);

  expect(onSelect).toHaveBeenCalledWith(DATE);
});

test.each(['onDismiss', 'onError'])('closes without a selection after %s', (callbackName) => {
  const handlers = { onSelect: jest.fn(), onClose: jest.fn() };
  render(createDialog(handlers));

  getDialogOptions()[callbackName]();

  expect(handlers.onClose).toHaveBeenCalledTimes(1);
  expect(handlers.onSelect).not.toHaveBeenCalled();
});

test('dismisses the dialog when it unmounts', () => {
  render(createDialog());

  screen.unmount();

  expect(DateTimePickerAndroid.dismiss).toHaveBeenCalledWith('date');
});
