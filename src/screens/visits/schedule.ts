import { HOUR_MS } from '@domain/time';
import type { TimeWindow } from '@domain/visit';
import { addDays } from 'date-fns/addDays';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

/** A time window as its form fields hold it, in the device's time zone. */
export interface Schedule {
  /** YYYY-MM-DD. */
  date: string;
  /** HH:mm. */
  startTime: string;
  durationHours: number;
}

export function toCalendarDate(time: Date | number): string {
  return format(time, 'yyyy-MM-dd');
}

export function createDefaultSchedule(nowMs: number): Schedule {
  return { date: toCalendarDate(addDays(nowMs, 1)), startTime: '10:00', durationHours: 2 };
}

export function toSchedule({ startMs, endMs }: TimeWindow): Schedule {
  return {
    date: toCalendarDate(startMs),
    startTime: format(startMs, 'HH:mm'),
    durationHours: (endMs - startMs) / HOUR_MS,
  };
}

export function toTimeWindow({ date, startTime, durationHours }: Schedule): TimeWindow {
  const startMs = parseISO(`${date}T${startTime}`).getTime();
  return { startMs, endMs: startMs + Math.round(durationHours * HOUR_MS) };
}
