import type { ComponentType } from 'react';

import type { Theme } from '@/constants/theme';

/** Every time is a local time of day as HH:mm. */
export interface TimePickerProps {
  label: string;
  time: string;
  uses24HourClock: boolean;
  theme: Theme;
  onChange: (time: string) => void;
  /** Called when a picker that is a dialog has closed, with or without a selection. */
  onClose: () => void;
}

/** The system's time picker. It is open while it is mounted. */
export type TimePickerComponent = ComponentType<TimePickerProps>;
