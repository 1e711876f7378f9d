import DateTimePicker from '@react-native-community/datetimepicker';
import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';

import { AndroidPickerDialog } from './android-picker-dialog.adapter';
import type { DatePickerProps } from './date-picker';

/** A dialog on Android, and an inline calendar on iOS. */
export function DatePicker(props: DatePickerProps): ReactNode {
  const { label, date, minimumDate, language, theme, onChange, onClose } = props;
  // parseISO and formatISO use local time, as the picker does. `new Date(date)` would use UTC.
  const dateProps = {
    value: parseISO(date),
    minimumDate: minimumDate === undefined ? undefined : parseISO(minimumDate),
  };
  const reportDate = (selectedDate: Date): void =>
    onChange(formatISO(selectedDate, { representation: 'date' }));

  if (Platform.OS === 'android') {
    return (
      <AndroidPickerDialog mode="date" {...dateProps} onSelect={reportDate} onClose={onClose} />
    );
  }
  return (
    <DateTimePicker
      mode="date"
      {...dateProps}
      display="inline"
      accessibilityLabel={label}
      locale={language}
      accentColor={theme.colors.accent}
      themeVariant={theme.isDark ? 'dark' : 'light'}
      onValueChange={(_event, selectedDate) => reportDate(selectedDate)}
    />
  );
}
