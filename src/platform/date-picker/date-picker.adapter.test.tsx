import { render } from '@testing-library/react-native';
import { getNativePickerProps } from '@tests/support/fake-device/date-time-picker';
import { Platform } from 'react-native';

import { darkTheme } from '@/constants/theme';

import { DatePicker } from './date-picker.adapter';

jest.mock('@react-native-community/datetimepicker', () =>
  jest.requireActual('@tests/support/fake-device/date-time-picker'),
);

function renderPicker() {
  const handlers = { onChange: jest.fn(), onClose: jest.fn() };
  render(
    <DatePicker
      label="Last day"
      date="2027-01-31"
      minimumDate="2027-01-10"
      language="ms"
      theme={darkTheme}
      {...handlers}
    />,
  );
  return { ...handlers, nativeProps: getNativePickerProps() };
}

test('passes calendar dates to the native picker as local midnight', () => {
  expect(renderPicker().nativeProps).toMatchObject({
    mode: 'date',
    value: new Date(2027, 0, 31),
    minimumDate: new Date(2027, 0, 10),
  });
});

test.each([0, 23])('reports the local calendar date of a selection at hour %i', (hour) => {
  const { nativeProps, onChange } = renderPicker();

  nativeProps.onValueChange({}, new Date(2027, 1, 14, hour));

  expect(onChange).toHaveBeenCalledWith('2027-02-14');
});

test('closes after a selection only on Android, where it is a dialog', () => {
  const { nativeProps, onClose } = renderPicker();

  nativeProps.onValueChange({}, new Date(2027, 1, 14));

  expect(onClose).toHaveBeenCalledTimes(Platform.OS === 'android' ? 1 : 0);
});
