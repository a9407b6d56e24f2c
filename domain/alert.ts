import { z } from 'zod';
import { id, instant } from './fields';
import { severity } from './vocabulary';

export const alertCode = z.enum([
  'emergency_lock',
  'not_secured',
  'fault',
  'fire_input',
  'forced_open',
  'panic',
  'controller_offline',
  'loop_stuck',
  'output_mismatch',
  'keypad_blocked',
  'emergency_released',
  'test',
]);
export type AlertCode = z.infer<typeof alertCode>;

export const alert = z.object({
  id,
  barrierId: id.nullable(),
  severity,
  code: alertCode,
  message: z.string(),
  at: instant,
  state: z.enum(['active', 'acknowledged', 'cleared']),
  ackBy: id.nullable(),
});
export type Alert = z.infer<typeof alert>;
