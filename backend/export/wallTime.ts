import { wallClockOf } from '../../domain/siteTime';

/** As a clock at the site shows it: `2027-01-06 14:02:11`. */
export function wallTime(time: number, zone: string): string {
  return wallClockOf(time, zone).replace('T', ' ');
}
