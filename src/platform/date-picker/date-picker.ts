import type { Language } from '@domain/language';
import type { ComponentType } from 'react';

import type { Theme } from '@/constants/theme';

/** Every date is a calendar date as YYYY-MM-DD. */
export interface DatePickerProps {
  label: string;
  date: string;
  minimumDate?: string;
  language: Language;
  theme: Theme;
  onChange: (date: string) => void;
  /** Called when a picker that is a dialog has closed, with or without a selection. */
  onClose: () => void;
}

/** The system's calendar. It is open while it is mounted. */
export type DatePickerComponent = ComponentType<DatePickerProps>;
