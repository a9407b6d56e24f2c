import { offsetAt } from '../../domain/siteTime';

/** As a clock at the site shows it: `2027-01-06 14:02:11`. */
export function wallTime(time: number, zone: string): string {
  return new Date(time + offsetAt(time, zone))
    .toISOString()
    .slice(0, 19)
    .replace('T', ' ');
}
