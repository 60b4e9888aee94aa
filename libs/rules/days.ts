import { isValid } from 'date-fns/isValid';
import { parseISO } from 'date-fns/parseISO';

import { madeOnce } from './made-once';
import type { Day } from './model';
import type { Region } from './region';

// A phone's JavaScript keeps the time zone that it started in, so nothing here uses `Date`'s own.

const DAY_MS = 86_400_000;
const DAYS_BEFORE_A_DATE_IS_ODD = 366;

const dayFormatIn = madeOnce(
  (timeZone) =>
    new Intl.DateTimeFormat('en-US', {
      timeZone,
      year: 'numeric',
      month: '2-digit',
      day: '2-digit',
    }),
);
const shownDayFormatOf = madeOnce(
  (locale) =>
    new Intl.DateTimeFormat(locale, {
      timeZone: 'UTC',
      year: 'numeric',
      month: 'short',
      day: 'numeric',
    }),
);

const utcNoonOf = (day: Day): number => Date.parse(`${day}T12:00:00Z`);

/** The calendar day that this instant falls on in the zone. */
export const dayOf = (instant: Date | number, timeZone: string): Day =>
  dayFormatIn(timeZone)
    .format(instant)
    .replace(/^\D*(\d+)\D+(\d+)\D+(\d+)\D*$/, '$3-$1-$2');

export const todayIn = ({ timeZone }: Region): Day => dayOf(Date.now(), timeZone);

/** Some instant of this day in the zone. From twelve hours ahead of UTC, its noon is too late. */
export function instantOn(day: Day, timeZone: string): Date {
  const noon = utcNoonOf(day);
  return new Date(dayOf(noon, timeZone) === day ? noon : noon - DAY_MS / 2);
}

export const addDays = (day: Day, count: number): Day =>
  dayOf(utcNoonOf(day) + count * DAY_MS, 'UTC');

export const isDay = (text: string): boolean =>
  /^[1-9]\d{3}-\d{2}-\d{2}$/.test(text) && isValid(parseISO(text));

/** So long ago that it is more likely a slip than an expense. */
export const isLongAgo = (day: Day, today: Day): boolean =>
  utcNoonOf(today) - utcNoonOf(day) > DAYS_BEFORE_A_DATE_IS_ODD * DAY_MS;

export const formatDay = (day: Day, { locale }: Region): string =>
  shownDayFormatOf(locale).format(utcNoonOf(day));

const weekdayFormat = madeOnce(
  (locale) =>
    new Intl.DateTimeFormat(locale, {
      timeZone: 'UTC',
      weekday: 'long',
      month: 'short',
      day: 'numeric',
    }),
);

/** As the heading of a day's expenses. */
export function nameDay(day: Day, today: Day, region: Region): string {
  if (day === today) return 'Today';
  if (day === addDays(today, -1)) return 'Yesterday';
  if (isLongAgo(day, today)) return formatDay(day, region);
  return weekdayFormat(region.locale).format(utcNoonOf(day));
}

/** Whether the region writes 25 December as 12/25. */
export const isMonthFirst = ({ locale }: Region): boolean =>
  /^\D*12\D+25/.test(
    new Intl.DateTimeFormat(locale, { timeZone: 'UTC' }).format(utcNoonOf('2000-12-25')),
  );

export function formatInstant(instant: number, region: Region): string {
  const { locale, timeZone } = region;
  const time = new Intl.DateTimeFormat(locale, { timeZone, hour: 'numeric', minute: '2-digit' });
  return `${formatDay(dayOf(instant, timeZone), region)}, ${time.format(instant)}`;
}
