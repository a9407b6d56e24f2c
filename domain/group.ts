import { z } from 'zod';
import { id, name } from './fields';

export const groupInput = z.object({
  name,
  barrierIds: z.array(id).max(10_000),
  scheduleId: id.nullish(),
});
export type GroupInput = z.infer<typeof groupInput>;

export const group = z.object({
  id,
  name: z.string(),
  barrierIds: z.array(id),
  scheduleId: id.nullable(),
});
export type Group = z.infer<typeof group>;
