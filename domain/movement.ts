import { z } from 'zod';
import { id, instant } from './fields';
import {
  direction,
  movementMethod,
  movementResult,
  reasonCode,
} from './vocabulary';

export const movement = z.object({
  id,
  barrierId: id,
  barrierName: z.string(),
  at: instant,
  receivedAt: instant,
  direction,
  method: movementMethod,
  result: movementResult,
  /** The code with spaces, such as "outside validity". */
  reason: z.string(),
  reasonCode,
  permissionId: id.nullable(),
  holderName: z.string().nullable(),
  plate: z.string().nullable(),
  userId: id.nullable(),
  userName: z.string().nullable(),
  note: z.string().nullable(),
});
export type Movement = z.infer<typeof movement>;
