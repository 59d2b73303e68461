import { differenceInCalendarDays, differenceInHours, differenceInMinutes, format, isSameYear } from 'date-fns';
import { ar } from 'date-fns/locale/ar';
import { enUS } from 'date-fns/locale/en-US';
import { es } from 'date-fns/locale/es';
import { hi } from 'date-fns/locale/hi';
import { vi } from 'date-fns/locale/vi';
import { zhCN } from 'date-fns/locale/zh-CN';
import type { TFunction } from 'i18next';

import type { AppLanguage } from './appLanguages';

const DAYS_PER_WEEK = 7;
const DATE_LOCALES = { en: enUS, es, 'zh-Hans': zhCN, ar, hi, vi };

/** Formats timestamps in the phone's time zone. */
export interface TimeFormatter {
  formatTime: (timestamp: number) => string;
  /** "Today", "Yesterday", the weekday, then the date. */
  formatDay: (timestamp: number, now: number) => string;
  /** The time, "Yesterday", the short weekday, then the short date. */
  formatListTime: (timestamp: number, now: number) => string;
  formatMonth: (timestamp: number) => string;
  formatLastSeen: (timestamp: number, now: number) => string;
}

export function createTimeFormatter(t: TFunction, uses24HourClock: boolean, language: AppLanguage): TimeFormatter {
  function formatPattern(timestamp: number, pattern: string): string {
    return format(timestamp, pattern, { locale: DATE_LOCALES[language] });
  }

  function formatTime(timestamp: number): string {
    return formatPattern(timestamp, t(uses24HourClock ? 'time.patterns.time24' : 'time.patterns.time12'));
  }

  function formatDay(timestamp: number, now: number, length: 'short' | 'long' = 'long'): string {
    const dayCount = differenceInCalendarDays(now, timestamp);
    if (dayCount <= 0) {
      return t('time.today');
    }
    if (dayCount === 1) {
      return t('time.yesterday');
    }
    if (dayCount < DAYS_PER_WEEK) {
      return formatPattern(timestamp, t(`time.patterns.${length}.weekday`));
    }
    return formatPattern(
      timestamp,
      t(`time.patterns.${length}.${isSameYear(now, timestamp) ? 'date' : 'dateWithYear'}`),
    );
  }

  return {
    formatTime,
    formatDay,
    formatListTime: (timestamp, now) =>
      differenceInCalendarDays(now, timestamp) <= 0 ? formatTime(timestamp) : formatDay(timestamp, now, 'short'),
    formatMonth: (timestamp) => formatPattern(timestamp, t('time.patterns.month')),
    formatLastSeen(timestamp, now) {
      const minuteCount = differenceInMinutes(now, timestamp);
      const dayCount = differenceInCalendarDays(now, timestamp);
      if (minuteCount < 1) {
        return t('time.lastSeen.justNow');
      }
      if (minuteCount < 60) {
        return t('time.lastSeen.minutes', { count: minuteCount });
      }
      if (dayCount === 0) {
        return t('time.lastSeen.hours', { count: differenceInHours(now, timestamp) });
      }
      return dayCount === 1 ? t('time.lastSeen.yesterday') : t('time.lastSeen.day', { day: formatDay(timestamp, now) });
    },
  };
}

/** Formats 75 as "1:15". */
export function formatDuration(totalSeconds: number): string {
  return `${Math.floor(totalSeconds / 60)}:${String(totalSeconds % 60).padStart(2, '0')}`;
}
