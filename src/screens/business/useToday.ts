import { useValue } from '@legendapp/state/react';
import { formatISO } from 'date-fns/formatISO';

import { useApplication } from '@/state/application/application.context';

/** Returns the device's calendar date as YYYY-MM-DD. A listing takes its time zone from there. */
export function useToday(): string {
  return formatISO(useValue(useApplication().deviceStatus.todayMs$), { representation: 'date' });
}
