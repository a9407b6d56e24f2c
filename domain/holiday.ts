import { z } from 'zod';
import { id, line, name, siteDate } from './fields';
import type { Schedule } from './schedule';

export const holidayInput = z.object({ name, date: siteDate });
export type HolidayInput = z.infer<typeof holidayInput>;

export const holiday = z.object({
  id,
  name: z.string(),
  date: siteDate,
  /** It came from the public calendar, so choosing another region replaces it. False once edited. */
  public: z.boolean(),
});
export type Holiday = z.infer<typeof holiday>;

/** With no region, the holidays that the whole country keeps. */
export const holidayRegionInput = z.object({ region: line(10).nullable() });

/** Where the calendar's public holidays come from. */
export const holidayRegion = z.object({
  country: z.string(),
  region: z.string().nullable(),
  /** The last year that has been filled; null before the first time. */
  filledThrough: z.number().nullable(),
  regions: z.array(z.object({ code: z.string(), name: z.string() })),
});
export type HolidayRegion = z.infer<typeof holidayRegion>;

/** Turns the holidays into exceptions of a schedule that has a mode for them. Its own exceptions win. */
export function withHolidays(
  schedule: Schedule,
  holidays: ReadonlySet<string>,
): Schedule {
  const { holidayMode: mode, exceptions } = schedule;
  if (!mode) return schedule;
  const own = new Set(exceptions.map(({ date }) => date));
  const added = [...holidays]
    .filter(date => !own.has(date))
    .map(date => ({ date, mode }));
  return { ...schedule, exceptions: [...exceptions, ...added] };
}
