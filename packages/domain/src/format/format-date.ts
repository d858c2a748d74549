import {DateTime} from 'luxon';

// A fixed offset and locale keep luxon away from the Intl features that Hermes lacks. Taiwan has no daylight saving.
const TAIWAN_TIME = {zone: 'UTC+8', locale: 'en-US'};

/** The date in Taiwan, as YYYY-MM-DD. */
export function getTaiwanDate(instant: Date = new Date()): string {
  return DateTime.fromJSDate(instant, TAIWAN_TIME).toFormat('yyyy-MM-dd');
}

/** Formats an ISO date or timestamp as `2027/1/6`. */
export function formatDate(isoDate: string): string {
  return DateTime.fromISO(isoDate, TAIWAN_TIME).toFormat('yyyy/M/d');
}

/** Like `formatDate`, but omits the year of a date within six months of `now`. */
export function formatShortDate(isoDate: string, now: Date = new Date()): string {
  const date = DateTime.fromISO(isoDate, TAIWAN_TIME);
  const monthCount = Math.abs(date.diff(DateTime.fromJSDate(now, TAIWAN_TIME)).as('months'));
  return monthCount < 6 ? date.toFormat('M/d') : formatDate(isoDate);
}
