import { z } from 'zod';
import { hubName, name } from './fields';

/** Every barrier has these two; commands switch them like any other output. */
export const NIGHT = 'night';
export const MANUAL_EXIT = 'manual_exit';

export const outputSetup = z.object({
  name: hubName,
  label: name.nullable().default(null),
  icon: z
    .enum(['light', 'siren', 'heater', 'bell', 'traffic_light', 'switch'])
    .default('switch'),
  kind: z.enum(['latch', 'pulse']),
  pulseMs: z.number().int().min(100).max(60_000).default(1000),
  maxOnSeconds: z.number().int().min(1).max(86_400).nullable().default(null),
  followsNight: z.boolean().default(false),
  inEmergency: z.enum(['on', 'off', 'keep']).default('keep'),
  movesBarrier: z.boolean().default(false),
});
export type OutputSetup = z.infer<typeof outputSetup>;

export const outputList = z.array(outputSetup).max(32);
