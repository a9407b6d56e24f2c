import { hourOf, type Stats } from '../../../../domain/stats';

export interface Bar {
  label: string;
  /** For when every bar is named. */
  shortLabel?: string;
  value: number;
}

/** Each hour of the site's day, summed over the range: it shows when the site is busy. */
export function openingsByHour({ buckets }: Stats): Bar[] {
  return Array.from({ length: 24 }, (_, hour) => ({
    label: `${String(hour).padStart(2, '0')}:00`,
    value: buckets.reduce(
      (sum, bucket) => sum + (hourOf(bucket) === hour ? bucket.granted : 0),
      0,
    ),
  }));
}

/** A round figure at or above the highest bar, whose half is a whole number too. */
export function scaleTop(highest: number): number {
  const unit = Math.max(2, 10 ** Math.floor(Math.log10(highest)));
  return Math.max(1, Math.ceil(highest / unit)) * unit;
}
