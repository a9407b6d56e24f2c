import { z } from 'zod';
import { clockTime, id, name, siteDate, timezone } from './fields';

/** Strictest first. */
export const scheduleMode = z.enum([
  'access_only',
  'normally_closed',
  'permanently_open',
]);
export type ScheduleMode = z.infer<typeof scheduleMode>;

/** Day 0 is Sunday. A window that ends at or before its start runs past midnight. */
export const weeklyWindow = z.object({
  day: z.number().int().min(0).max(6),
  start: clockTime,
  end: clockTime,
});
export type WeeklyWindow = z.infer<typeof weeklyWindow>;

export const scheduleInput = z.object({
  name,
  timezone,
  windows: z.array(weeklyWindow.extend({ mode: scheduleMode })).max(100),
  exceptions: z
    .array(z.object({ date: siteDate, mode: scheduleMode }))
    .max(1000),
});
export type ScheduleInput = z.infer<typeof scheduleInput>;

export const schedule = z.object({ id, ...scheduleInput.shape });
export type Schedule = z.infer<typeof schedule>;
