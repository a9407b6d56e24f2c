import { foldWords } from '../../../../domain/access/search';
import { addDays, instantOf, wallClockOf } from '../../../../domain/siteTime';
import { asTyped } from '../../../../domain/text';
import { SECOND } from '../../../../domain/time';

export type DateField = 'validFrom' | 'validTo';
/** Which of its two numbers a date such as 03/04/2027 begins with. */
export type DateOrder = 'day' | 'month';

const TIME =
  /[ T,]+(\d{1,2}):(\d\d)(?::(\d\d)(?:[.,]\d+)?)? ?(?:([ap])\.?m\.?|uhr)? ?(Z|UTC|[+-]\d\d(?::?\d\d)?)?$/i;
const YEAR_FIRST = /^(\d{4})(?:[-/.] ?(\d\d?)[-/.] ?(\d\d?)|(\d\d)(\d\d))$/;
const DOTTED = /^(\d\d?)\. ?(\d\d?)\. ?(\d{4}|\d\d)\.?$/;
const EITHER_ORDER = /^(\d\d?)[-/](\d\d?)[-/](\d{4}|\d\d)$/;
const NAMED =
  /(?:^|\s)(?:(\d\d?)(?:st|nd|rd|th)? ?([a-z]{3})[a-z]*|([a-z]{3})[a-z]* (\d\d?)(?:st|nd|rd|th)?) ?(\d{4}|\d\d)$/;
const MONTHS = [
  'jan',
  'feb',
  'mar mrz',
  'apr',
  'may mai',
  'jun',
  'jul',
  'aug',
  'sep',
  'oct okt',
  'nov',
  'dec dez',
];

function split(text: string): { day: string; time: RegExpExecArray | null } {
  const typed = asTyped(text).slice(0, 60);
  const time = TIME.exec(typed);
  return { day: typed.slice(0, time?.index), time };
}

/** A date such as 24/12/2027 settles its column, unless another says the opposite. */
export function orderOf(column: readonly string[]): DateOrder | null {
  const orders = new Set<DateOrder>();
  for (const text of column) {
    if (!/^\d\d?[-/]/.test(text)) continue;
    const [, first, second] = (EITHER_ORDER.exec(split(text).day) ?? []).map(
      Number,
    );
    if (first && second && first > 12 !== second > 12)
      orders.add(first > 12 ? 'day' : 'month');
  }
  const [order = null] = orders;
  return orders.size === 1 ? order : null;
}

/** Year, month and day. */
function partsOf(
  text: string,
  order: DateOrder | null,
): (string | undefined)[] | 'ambiguous' {
  const iso = YEAR_FIRST.exec(text);
  if (iso) return [iso[1], iso[2] ?? iso[4], iso[3] ?? iso[5]];
  const dotted = DOTTED.exec(text);
  if (dotted) return [dotted[3], dotted[2], dotted[1]];
  const named = NAMED.exec(foldWords(text));
  if (named) {
    const month = MONTHS.findIndex(names =>
      names.includes(named[2] ?? named[3] ?? ''),
    );
    return [named[5], String(month + 1), named[1] ?? named[4]];
  }
  const [, first, second, year] = EITHER_ORDER.exec(text) ?? [];
  if (!year) return [];
  if (Number(first) > 12 || Number(first) === Number(second))
    return [year, second, first];
  if (Number(second) > 12 || order === 'month') return [year, first, second];
  return order ? [year, second, first] : 'ambiguous';
}

const twoDigits = (value: string | number): string =>
  String(value).padStart(2, '0');

/** A date alone, or at midnight as databases write it, is the whole day: an end includes it. */
export function readDate(
  text: string,
  field: DateField,
  order: DateOrder | null,
  zone: string,
): number | 'ambiguous' | 'unreadable' {
  const { day: dayText, time } = split(text);
  const parts = partsOf(dayText, order);
  if (parts === 'ambiguous') return parts;
  const [year = '', month = '', day = ''] = parts;
  // Nobody's access starts in 2098, and 31.12.99 is a common way to say that it never ends.
  const century = field === 'validFrom' && year >= '60' ? '19' : '20';
  const date = `${year.padStart(4, century)}-${twoDigits(month)}-${twoDigits(day)}`;
  if (!year || date < '1900' || new Date(date).toJSON()?.slice(0, 10) !== date)
    return 'unreadable';

  const [, hours = '0', minutes = '00', seconds = '00', half, offset] =
    time ?? [];
  const hour = half
    ? (Number(hours) % 12) + (/p/i.test(half) ? 12 : 0)
    : Number(hours);
  const clock = `${twoDigits(hour)}:${minutes}`;
  const stated = offset
    ?.replace(/^(z|utc)$/i, 'Z')
    .replace(/^([+-]\d\d)$/, '$1:00');
  const exact = Date.parse(`${date}T${clock}:${seconds}${stated ?? 'Z'}`);
  if (Number.isNaN(exact)) return 'unreadable';
  if (stated) return exact;
  const isLastDay =
    field === 'validTo' && clock === '00:00' && seconds === '00';
  return (
    instantOf(
      isLastDay && date < '9999' ? addDays(date, 1) : date,
      clock,
      zone,
    ) +
    Number(seconds) * SECOND
  );
}

/** To the minute, as `readDate` reads it. */
export function writeDate(
  time: number,
  field: DateField,
  zone: string,
): string {
  const [date = '', clock = ''] = wallClockOf(time, zone)
    .slice(0, 16)
    .split('T');
  if (clock !== '00:00') return `${date} ${clock}`;
  return field === 'validTo' ? addDays(date, -1) : date;
}
