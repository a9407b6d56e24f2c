import { z } from 'zod';
import { clockTime } from './fields';

const edge = z.union([clockTime, z.enum(['sunset', 'sunrise'])]).nullable();
const offset = z.number().int().min(-240).max(240).default(0);

/** With `from` and `to` both null, night is switched by hand only. */
export const nightSetup = z.object({
  from: edge,
  to: edge,
  fromOffsetMinutes: offset,
  toOffsetMinutes: offset,
  suspendsOpenWindows: z.boolean().default(true),
  manualExit: z.boolean().default(false),
});
export type NightSetup = z.infer<typeof nightSetup>;

export const NIGHT_BY_HAND: NightSetup = nightSetup.parse({
  from: null,
  to: null,
});
