import type { TimeWindow } from '@domain/visit';
import { useTranslation } from 'react-i18next';

import { useDateFormatter } from '@/screens/shared/useDateFormatter';

/** An en dash with a word joiner, which keeps both times on one line. */
const RANGE_SEPARATOR = '–\u2060';

/** "Sat 9 Jan, 10:00–12:00", in the device's time zone. */
export function useTimeWindowText({ startMs, endMs }: TimeWindow): string {
  const { t } = useTranslation();
  const { formatTime, formatWeekdayDate } = useDateFormatter();
  const start = new Date(startMs);
  const times = [start, new Date(endMs)].map(formatTime).join(RANGE_SEPARATOR);
  return t('visits.timeWindow', { date: formatWeekdayDate(start), times });
}
