import { tz } from '@date-fns/tz';
import { format, parseISO } from 'date-fns';
import type { Day } from 'date-fns';
import { de } from 'date-fns/locale/de';
import { enGB } from 'date-fns/locale/en-GB';
import { DAY, HOUR, MINUTE, SECOND } from '../../../domain/time';
import type { Language } from '../../../domain/vocabulary';

/** ISO 8601 or epoch milliseconds. */
type Moment = string | number;

export interface SiteTime {
  zone: string;
  time: (at: Moment) => string;
  seconds: (at: Moment) => string;
  date: (at: Moment) => string;
  dateTime: (at: Moment) => string;
  full: (at: Moment) => string;
  /** The time alone if it is today at the site, and otherwise with its date. */
  moment: (at: Moment) => string;
  /** The site's date, as `2027-01-06`. */
  day: (at: Moment) => string;
  calendarDate: (day: string) => string;
  weekday: (day: number, width?: 'short' | 'long') => string;
  duration: (ms: number) => string;
  ago: (at: Moment, now: number) => string;
}

const STYLES = {
  en: { locale: enGB, date: 'EEE d MMM', year: 'd MMM yyyy', days: 'd' },
  de: { locale: de, date: 'EEE d. MMM', year: 'd. MMM yyyy', days: 'T' },
};

export function siteTimeFormat(
  zone: string,
  language: Language,
  now: () => number,
): SiteTime {
  const { locale, date, year, days } = STYLES[language];
  const as =
    (pattern: string) =>
    (at: Moment): string =>
      format(new Date(at), pattern, { in: tz(zone), locale });
  const time = as('HH:mm');
  const dateTime = as(`${date}, HH:mm`);
  const day = as('yyyy-MM-dd');

  function duration(ms: number): string {
    const count = (unit: number, within = Infinity): number =>
      Math.floor((Math.max(ms, 0) % within) / unit);
    const pair = (large: string, small: number, unit: string): string =>
      small ? `${large} ${small} ${unit}` : large;
    if (ms >= DAY) return pair(`${count(DAY)} ${days}`, count(HOUR, DAY), 'h');
    if (ms >= HOUR) return pair(`${count(HOUR)} h`, count(MINUTE, HOUR), 'min');
    return ms >= MINUTE ? `${count(MINUTE)} min` : `${count(SECOND)} s`;
  }

  return {
    zone,
    time,
    dateTime,
    day,
    duration,
    seconds: as('HH:mm:ss'),
    date: as(date),
    full: as(`${year}, HH:mm:ss`),
    moment: at => (day(at) === day(now()) ? time(at) : dateTime(at)),
    calendarDate: text => format(parseISO(text), year, { locale }),
    weekday: (index, width = 'short') =>
      locale.localize.day(index as Day, {
        width: width === 'long' ? 'wide' : 'abbreviated',
        context: 'standalone',
      }),
    ago: (at, present) => {
      const span = duration(present - new Date(at).getTime());
      return language === 'de' ? `vor ${span}` : `${span} ago`;
    },
  };
}
