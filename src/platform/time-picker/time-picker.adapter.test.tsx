import { render } from '@testing-library/react-native';
import { getNativePickerProps } from '@tests/support/fake-device/date-time-picker';
import { Platform } from 'react-native';

import { darkTheme } from '@/constants/theme';

import { TimePicker } from './time-picker.adapter';

jest.mock('@react-native-community/datetimepicker', () =>
  jest.requireActual('@tests/support/fake-device/date-time-picker'),
);

function renderPicker() {
  const handlers = { onChange: jest.fn(), onClose: jest.fn() };
  render(<TimePicker label="From" time="14:30" uses24HourClock theme={darkTheme} {...handlers} />);
  return { ...handlers, nativeProps: getNativePickerProps() };
}

test('passes the time to the native picker as local time', () => {
  const { mode, value } = renderPicker().nativeProps;

  expect([mode, value.getHours(), value.getMinutes()]).toEqual(['time', 14, 30]);
});

test('reports a selection as HH:mm', () => {
  const { nativeProps, onChange } = renderPicker();

  nativeProps.onValueChange({}, new Date(2027, 1, 14, 9, 5));

  expect(onChange).toHaveBeenCalledWith('09:05');
});

test('closes after a selection only on Android, where it is a dialog', () => {
  const { nativeProps, onClose } = renderPicker();

  nativeProps.onValueChange({}, new Date(2027, 1, 14, 9, 5));

  expect(onClose).toHaveBeenCalledTimes(Platform.OS === 'android' ? 1 : 0);
});
