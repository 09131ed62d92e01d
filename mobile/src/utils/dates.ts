import { TZDate } from '@date-fns/tz';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { enGB } from 'date-fns/locale/en-GB';
import { fr } from 'date-fns/locale/fr';

import { i18n } from '@/i18n';

import { getServerTime } from './serverClock';

export const SERVICE_TIME_ZONE = 'Europe/Paris';

/** A `Date`, an ISO 8601 string or epoch milliseconds. */
export type DateInput = Date | string | number;

export function toParisDate(value: DateInput): TZDate {
  return new TZDate(new Date(value).getTime(), SERVICE_TIME_ZONE);
}

/** Formats `value` in Europe/Paris and the app's language with a date-fns `pattern`. */
export function formatParisDate(value: DateInput, pattern: string): string {
  return format(toParisDate(value), pattern, { locale: i18n.language === 'fr' ? fr : enGB });
}

function capitalizeFirstLetter(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

export function formatTime(value: DateInput): string {
  return formatParisDate(value, 'HH:mm');
}

export function formatDate(value: DateInput): string {
  return formatParisDate(value, 'd MMM yyyy');
}

export function formatMonth(value: DateInput): string {
  return capitalizeFirstLetter(formatParisDate(value, 'LLLL yyyy'));
}

export function formatWeekday(value: DateInput): string {
  return capitalizeFirstLetter(formatParisDate(value, 'EEE'));
}

export function formatRelativeDay(value: DateInput): string {
  const date = toParisDate(value);
  const today = toParisDate(getServerTime());
  const dayOffset = differenceInCalendarDays(date, today);
  if (dayOffset === 0) return i18n.t('dates.today');
  if (dayOffset === 1) return i18n.t('dates.tomorrow');
  if (dayOffset === -1) return i18n.t('dates.yesterday');
  if (date.getFullYear() !== today.getFullYear()) return formatDate(date);
  return capitalizeFirstLetter(formatParisDate(date, 'EEE d MMM'));
}

export function formatRelativeDateTime(value: DateInput): string {
  return `${formatRelativeDay(value)}, ${formatTime(value)}`;
}

/** Returns the instant that `text` ("2027-03-26" or "2027-03-26T08:00") denotes in Paris. */
export function parseParisDateTime(text: string): Date | null {
  const match = /^([1-9]\d{3})-(\d{2})-(\d{2})(?:T(\d{2}):(\d{2}))?$/.exec(text);
  if (!match) return null;
  const [, year, month, day, hours = '0', minutes = '0'] = match;
  const date = new TZDate(
    Number(year),
    Number(month) - 1,
    Number(day),
    Number(hours),
    Number(minutes),
    SERVICE_TIME_ZONE,
  );
  return new Date(date.getTime());
}
