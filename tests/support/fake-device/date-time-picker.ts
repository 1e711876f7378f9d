// Replaces @react-native-community/datetimepicker.
import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

export default 'DateTimePicker';

export const DateTimePickerAndroid = { open: jest.fn(), dismiss: jest.fn() };

/** Returns the options of Android's dialog, or the props of iOS's view. */
export function getNativePickerProps() {
  return Platform.OS === 'android'
    ? DateTimePickerAndroid.open.mock.lastCall[0]
    : screen.UNSAFE_getByType('DateTimePicker').props;
}
