import { DAY } from '../../../domain/time';
import type { SiteTime } from './siteTimeFormat';

const SAME_SEASON = 180 * DAY;

/** With its year if it is far from `from`. */
export function dateTimeFrom(from: number, at: string, time: SiteTime): string {
  return Math.abs(Date.parse(at) - from) < SAME_SEASON
    ? time.dateTime(at)
    : `${time.calendarDate(time.day(at))}, ${time.time(at)}`;
}
