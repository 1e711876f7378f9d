import type { ReactNode } from 'react';

import type { TimePickerProps } from '@/platform/time-picker/time-picker';

/** The browser's time input. */
export function TimePicker({ label, time, theme, onChange }: TimePickerProps): ReactNode {
  return (
    <input
      type="time"
      aria-label={label}
      defaultValue={time}
      required
      onChange={({ target }) => target.validity.valid && onChange(target.value)}
      style={{ colorScheme: theme.isDark ? 'dark' : 'light', fontSize: 16, padding: 12 }}
    />
  );
}
