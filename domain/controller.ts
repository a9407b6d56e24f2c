import { z } from 'zod';
import { barrierType } from './barrier';
import { copyStatus } from './copy/status';
import { id, instant, name } from './fields';

export const controllerInput = z.object({ name });
export type ControllerInput = z.infer<typeof controllerInput>;

export const controller = z.object({
  id,
  name: z.string(),
  model: z.string().nullable(),
  serial: z.string().nullable(),
  firmware: z.string().nullable(),
  lastSeen: instant.nullable(),
  online: z.boolean(),
  /** Null for a hub that has not asked for a copy. */
  copy: copyStatus.nullable(),
  /** What the hub announced when it last connected. */
  channels: z.array(
    z.object({
      channel: z.string(),
      type: barrierType.optional(),
      outputs: z.array(z.string()),
    }),
  ),
});
export type Controller = z.infer<typeof controller>;

export const controllerWithKey = controller.extend({ key: z.string() });
export type ControllerWithKey = z.infer<typeof controllerWithKey>;
