import { z } from 'zod';
import { MOST_OFFLINE_DAYS } from './copy/status';
import { name, timezone } from './fields';

export const NOT_A_COUNTRY = 'Use a country code like DE';

export const settingsInput = z.object({
  siteName: name,
  timezone,
  country: z
    .string()
    .trim()
    .toUpperCase()
    .regex(/^[A-Z]{2}$/, NOT_A_COUNTRY),
  retentionDays: z.number().int().min(1).max(3650),
  requireOneTimeCodes: z.boolean(),
  /** How long after its last contact a hub still decides from its copy. */
  offlineDays: z.number().int().min(1).max(MOST_OFFLINE_DAYS).optional(),
  listsWhoIsOnSite: z.boolean(),
  /** Somebody unseen for this long no longer counts as on site. */
  onSiteHours: z.number().int().min(1).max(168),
});
export type SettingsInput = z.infer<typeof settingsInput>;

export const settings = settingsInput.extend({
  timezone: z.string(),
  offlineDays: z.number(),
  /** False until an admin has saved the settings once. */
  setUp: z.boolean(),
  mapsKey: z.string().nullable(),
});
export type Settings = z.infer<typeof settings>;
