// Dates and times with Iraq's own month names, which neither Hermes nor date-fns carries.
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { isSameYear } from 'date-fns/isSameYear';
import type { TFunction } from 'i18next';
import type { Instant } from '@domain/time';

const DAYS_IN_WEEK = 7;

export interface DateFormats {
  time(at: Instant): string;
  /** Today, Yesterday, a weekday, or the date. */
  day(at: Instant, now: Instant): string;
  /** The time if it is today, else the day. */
  brief(at: Instant, now: Instant): string;
  date(at: Instant): string;
  dateAndTime(at: Instant): string;
  /** The name of a `YYYY-MM`. */
  month(month: string): string;
}

export function createDateFormats(t: TFunction, digits: (text: string) => string): DateFormats {
  const months = t('calendar.months').split('|');
  const weekdays = t('calendar.weekdays').split('|');
  const [am, pm] = [t('calendar.am'), t('calendar.pm')];

  function time(at: Instant): string {
    const moment = new Date(at);
    const hours = moment.getHours();
    const minutes = String(moment.getMinutes()).padStart(2, '0');
    return digits(`${hours % 12 || 12}:${minutes}\u00a0${hours < 12 ? am : pm}`);
  }

  function date(at: Instant, pattern: 'dayMonth' | 'dayMonthYear'): string {
    const moment = new Date(at);
    const month = months[moment.getMonth()];
    return digits(
      t(`calendar.${pattern}`, { day: moment.getDate(), month, year: moment.getFullYear() }),
    );
  }

  function day(at: Instant, now: Instant): string {
    const daysAgo = differenceInCalendarDays(now, at);
    if (daysAgo === 0) return t('calendar.today');
    if (daysAgo === 1) return t('calendar.yesterday');
    const weekday = daysAgo > 1 && daysAgo < DAYS_IN_WEEK && weekdays[new Date(at).getDay()];
    return weekday || date(at, isSameYear(at, now) ? 'dayMonth' : 'dayMonthYear');
  }

  return {
    time,
    day,
    date: (at) => date(at, 'dayMonthYear'),
    month: (month) => months[Number(month.slice(5)) - 1] ?? month,
    brief: (at, now) => (differenceInCalendarDays(now, at) === 0 ? time(at) : day(at, now)),
    dateAndTime: (at) =>
      t('calendar.dateAndTime', { date: date(at, 'dayMonthYear'), time: time(at) }),
  };
}
