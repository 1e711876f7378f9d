import type { Language } from '@domain/language';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { isSameYear } from 'date-fns/isSameYear';
import { enUS } from 'date-fns/locale/en-US';
import { id } from 'date-fns/locale/id';
import { ms } from 'date-fns/locale/ms';
import { zhCN } from 'date-fns/locale/zh-CN';
import type { TFunction } from 'i18next';

const DAY_FIRST_PATTERNS = { time12: 'h:mm a', date: 'd MMM', dateWithYear: 'd MMM y' };

const DATE_CONVENTIONS = {
  en: { locale: enUS, ...DAY_FIRST_PATTERNS },
  ms: { locale: ms, ...DAY_FIRST_PATTERNS },
  id: { locale: id, ...DAY_FIRST_PATTERNS },
  zh: { locale: zhCN, time12: 'ah:mm', date: 'M月d日', dateWithYear: 'y年M月d日' },
};

export interface DateFormatter {
  /** "18:02" or "6:02 PM". */
  formatTime: (date: Date) => string;
  /** "9 Jan", with the year if it is not the current one. */
  formatDate: (date: Date) => string;
  /** "Sat 9 Jan". */
  formatWeekdayDate: (date: Date) => string;
  /** "Today", "Yesterday", "Tuesday" within the last week, and else the date. */
  formatRelativeDay: (date: Date) => string;
  /** The time today, then "Yesterday", "Tue" within the last week, and else the date. */
  formatRelativeTime: (date: Date) => string;
}

interface DateFormatterOptions {
  t: TFunction;
  language: Language;
  todayMs: number;
  uses24HourClock: boolean;
}

export function createDateFormatter(options: DateFormatterOptions): DateFormatter {
  const { t, language, todayMs, uses24HourClock } = options;
  const { locale, ...patterns } = DATE_CONVENTIONS[language];

  const formatTime = (date: Date): string =>
    format(date, uses24HourClock ? 'H:mm' : patterns.time12, { locale });
  const formatDate = (date: Date): string =>
    format(date, isSameYear(date, todayMs) ? patterns.date : patterns.dateWithYear, { locale });

  function formatRelative(date: Date, todayText: string, weekdayPattern: string): string {
    const ageInDays = differenceInCalendarDays(todayMs, date);
    if (ageInDays === 0) return todayText;
    if (ageInDays === 1) return t('common.yesterday');
    return ageInDays > 1 && ageInDays < 7
      ? format(date, weekdayPattern, { locale })
      : formatDate(date);
  }

  return {
    formatTime,
    formatDate,
    formatWeekdayDate(date) {
      const weekday = format(date, 'EEE', { locale });
      return language === 'zh' ? `${formatDate(date)}${weekday}` : `${weekday} ${formatDate(date)}`;
    },
    formatRelativeDay: (date) => formatRelative(date, t('common.today'), 'EEEE'),
    formatRelativeTime: (date) => formatRelative(date, formatTime(date), 'EEE'),
  };
}

/** "0:24", "12:05" or "1:02:03". */
export function formatDuration(totalSeconds: number): string {
  const hours = Math.floor(totalSeconds / 3600);
  const minutes = String(Math.floor(totalSeconds / 60) % 60);
  const seconds = String(Math.floor(totalSeconds) % 60).padStart(2, '0');
  return hours > 0 ? `${hours}:${minutes.padStart(2, '0')}:${seconds}` : `${minutes}:${seconds}`;
}
