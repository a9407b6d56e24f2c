import { z } from 'zod';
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
  listsWhoIsOnSite: z.boolean(),
  /** Somebody unseen for this long no longer counts as on site. */
  onSiteHours: z.number().int().min(1).max(168),
});
export type SettingsInput = z.infer<typeof settingsInput>;

export const settings = settingsInput.extend({
  timezone: z.string(),
  /** False until an admin has saved the settings once. */
  setUp: z.boolean(),
  mapsKey: z.string().nullable(),
});
export type Settings = z.infer<typeof settings>;
