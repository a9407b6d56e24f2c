import type { HolidayInput, HolidayRegion } from '../../../domain/holiday';
import { covers, datesBetween } from '../../../domain/siteTime';
import { toIso } from '../../../domain/time';

/** Loaded only when asked for: it holds the calendars of some 200 countries. */
const library = async (): Promise<typeof import('date-holidays').default> =>
  (await import('date-holidays')).default;

export async function regionsOf(
  country: string,
): Promise<HolidayRegion['regions']> {
  const Calendar = await library();
  return Object.entries(new Calendar().getStates(country) ?? {}).map(
    ([code, name]) => ({ code, name }),
  );
}

/** Named in the country's language. A feast of several days gives each date whose noon it covers. */
export async function publicHolidays(
  country: string,
  region: string | null,
  years: readonly number[],
): Promise<HolidayInput[]> {
  const Calendar = await library();
  const calendar = new Calendar(
    { country, state: region ?? undefined },
    { types: ['public'] },
  );
  calendar.setTimezone('UTC');
  const dateOf = (time: number): string => toIso(time).slice(0, 10);
  return years
    .flatMap(year => calendar.getHolidays(year))
    .flatMap(({ name, ...feast }) => {
      const span = { start: feast.start.getTime(), end: feast.end.getTime() };
      return datesBetween(dateOf(span.start), dateOf(span.end))
        .filter(date => covers(span, Date.parse(`${date}T12:00Z`)))
        .map(date => ({ name, date }));
    });
}
