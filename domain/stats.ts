import { z } from 'zod';
import { exportFormat } from './exportFormat';
import { id, instant, siteDate } from './fields';
import { dayOfDate } from './siteTime';
import { MAX_RANGE_DAYS } from './time';
import { language, movementMethod } from './vocabulary';

export const statsGrain = z.enum(['day', 'hour']);
export type StatsGrain = z.infer<typeof statsGrain>;

/** Site dates, both included. */
export const statsRange = z.object({
  from: siteDate,
  to: siteDate,
  barrierId: id.optional(),
});
export type StatsRange = z.infer<typeof statsRange>;

export const statsQuery = statsRange.extend({ by: statsGrain.default('day') });
export type StatsQuery = z.infer<typeof statsQuery>;

export const statsExportQuery = statsRange.extend({
  format: exportFormat,
  lang: language.default('en'),
});
export type StatsExportQuery = z.infer<typeof statsExportQuery>;

export function statsFileName({ from, to }: StatsRange): string {
  return `statistics-${from}-to-${to}`;
}

export function problemWithRange({
  from,
  to,
}: StatsRange): { code: string; message: string } | null {
  const days = dayOfDate(to) - dayOfDate(from) + 1;
  if (days < 1)
    return {
      code: 'invalid_input',
      message: 'The last day must not come before the first',
    };
  if (days > MAX_RANGE_DAYS)
    return {
      code: 'range_too_long',
      message: `Choose at most ${MAX_RANGE_DAYS} days`,
    };
  return null;
}

const outcomes = z.object({
  granted: z.number(),
  denied: z.number(),
  /** From 0 to 1, or null with no movements. */
  denialRate: z.number().nullable(),
});
export type Outcomes = z.infer<typeof outcomes>;

/** `start` carries the site's offset, so it reads as the local date and hour. */
const statsBucket = outcomes.extend({
  start: instant,
  faults: z.number(),
});
export type StatsBucket = z.infer<typeof statsBucket>;

export const stats = outcomes.extend({
  from: siteDate,
  to: siteDate,
  timezone: z.string(),
  faults: z.number(),
  /** Granted and denied alike. */
  byMethod: z.record(movementMethod, z.number()),
  buckets: z.array(statsBucket),
});
export type Stats = z.infer<typeof stats>;

export function outcomesOf(granted: number, denied: number): Outcomes {
  return {
    granted,
    denied,
    denialRate: granted + denied === 0 ? null : denied / (granted + denied),
  };
}

export function dateOf(bucket: StatsBucket): string {
  return bucket.start.slice(0, 10);
}

export function hourOf(bucket: StatsBucket): number {
  return Number(bucket.start.slice(11, 13));
}

/** Rounded here alone, so that the screen, the CSV and the PDF agree. */
export function denialPercent({
  granted,
  denied,
  denialRate,
}: Outcomes): number | null {
  return denialRate === null
    ? null
    : Math.round((1000 * denied) / (granted + denied)) / 10;
}

/** The methods that were used, the busiest first. */
export function methodsByUse({ byMethod }: Stats): (keyof Stats['byMethod'])[] {
  return movementMethod.options
    .filter(method => byMethod[method] > 0)
    .sort((a, b) => byMethod[b] - byMethod[a]);
}
