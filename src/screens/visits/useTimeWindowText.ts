import type { TimeWindow } from '@domain/visit';

import { useDateFormatter } from '@/screens/shared/useDateFormatter';

/** "Sat 9 Jan, 10:00–12:00", in the device's time zone. */
export function useTimeWindowText({ startMs, endMs }: TimeWindow): string {
  const { formatTime, formatWeekdayDate } = useDateFormatter();
  const start = new Date(startMs);
  return `${formatWeekdayDate(start)}, ${formatTime(start)}–${formatTime(new Date(endMs))}`;
}
