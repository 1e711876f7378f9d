import DateTimePicker from '@react-native-community/datetimepicker';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';

import { AndroidPickerDialog } from '../date-picker/android-picker-dialog.adapter';
import type { TimePickerProps } from './time-picker';

/** The native picker takes a Date and ignores its day. */
const REFERENCE_DATE = '2020-01-15';

/** A dialog on Android, and an inline wheel on iOS. */
export function TimePicker(props: TimePickerProps): ReactNode {
  const { label, time, uses24HourClock, theme, onChange, onClose } = props;
  const value = parseISO(`${REFERENCE_DATE}T${time}`);
  const reportTime = (selectedDate: Date): void => onChange(format(selectedDate, 'HH:mm'));

  if (Platform.OS === 'android') {
    return (
      <AndroidPickerDialog
        mode="time"
        value={value}
        is24Hour={uses24HourClock}
        onSelect={reportTime}
        onClose={onClose}
      />
    );
  }
  // Without a locale, the wheel follows the system's 24-hour setting.
  return (
    <DateTimePicker
      mode="time"
      value={value}
      display="spinner"
      minuteInterval={5}
      accessibilityLabel={label}
      themeVariant={theme.isDark ? 'dark' : 'light'}
      onValueChange={(_event, selectedDate) => reportTime(selectedDate)}
    />
  );
}
