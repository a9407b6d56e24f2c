import { z } from 'zod';
import { id, name } from './fields';
import { weeklyWindow } from './schedule';

export const NO_TARGET = 'Choose a barrier or a group';

/** Barriers and groups. */
export const targets = z.array(id).max(2000);
/** In the site's zone. With none, any time. */
export const weeklyWindows = z.array(weeklyWindow).max(100);

/** Where and when a set of holders may pass, so that their hours change in one edit. */
export const profileInput = z.object({
  name,
  targets: targets.min(1, NO_TARGET),
  weeklyWindows: weeklyWindows.nullish(),
  /** False denies on the dates of the holiday calendar. */
  onHolidays: z.boolean().nullish(),
});
export type ProfileInput = z.infer<typeof profileInput>;

export const profile = z.object({
  id,
  name: z.string(),
  targets: z.array(id),
  weeklyWindows: z.array(weeklyWindow),
  onHolidays: z.boolean(),
});
export type Profile = z.infer<typeof profile>;
