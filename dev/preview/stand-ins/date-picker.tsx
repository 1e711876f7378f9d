import type { ReactNode } from 'react';

import type { DatePickerProps } from '@/platform/date-picker/date-picker';

/** The browser's date input. */
export function DatePicker({
  label,
  date,
  minimumDate,
  theme,
  onChange,
}: DatePickerProps): ReactNode {
  return (
    <input
      type="date"
      aria-label={label}
      defaultValue={date}
      min={minimumDate}
      required
      onChange={({ target }) => target.validity.valid && onChange(target.value)}
      style={{ colorScheme: theme.isDark ? 'dark' : 'light', fontSize: 16, padding: 12 }}
    />
  );
}
