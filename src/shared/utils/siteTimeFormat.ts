import { format, parseISO } from 'date-fns';
import type { Day } from 'date-fns';
import { de } from 'date-fns/locale/de';
import { enGB } from 'date-fns/locale/en-GB';
import { wallClockOf } from '../../../domain/siteTime';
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
  const wallClock = (at: Moment): string =>
    wallClockOf(new Date(at).getTime(), zone);
  const day = (at: Moment): string => wallClock(at).slice(0, 10);
  const time = (at: Moment): string => wallClock(at).slice(11, 16);
  const seconds = (at: Moment): string => wallClock(at).slice(11, 19);
  const inWords = (text: string, pattern: string): string =>
    format(parseISO(text), pattern, { locale });
  const dateTime = (at: Moment): string =>
    `${inWords(day(at), date)}, ${time(at)}`;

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
    seconds,
    date: at => inWords(day(at), date),
    full: at => `${inWords(day(at), year)}, ${seconds(at)}`,
    moment: at => (day(at) === day(now()) ? time(at) : dateTime(at)),
    calendarDate: text => inWords(text, year),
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
