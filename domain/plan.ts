import { z } from 'zod';
import { id, name } from './fields';

export const PLAN_LIMITS = {
  megabytes: 25,
  megapixels: 50,
  /** In pixels, after re-encoding. Phones cannot draw a larger picture. */
  longestSide: 4096,
} as const;
export const MAX_PLAN_BYTES = PLAN_LIMITS.megabytes * 1024 * 1024;

export const planInput = z.object({ name });
export type PlanInput = z.infer<typeof planInput>;

const planImage = z.object({
  /** New with each upload. */
  id,
  width: z.number(),
  height: z.number(),
});
export type PlanImage = z.infer<typeof planImage>;

/** A drawing or aerial picture of the grounds, or of one floor. */
export const plan = planInput.extend({ id, image: planImage.nullable() });
export type Plan = z.infer<typeof plan>;

/** `dark` suits the app's theme: a drawing on white is inverted, and a bright picture is dimmed. */
export const planLook = z.enum(['original', 'dark']);
export type PlanLook = z.infer<typeof planLook>;

const share = z.number().min(0).max(1);

/** Where a barrier stands on a plan, from its top left corner (0, 0) to its bottom right (1, 1). */
export const place = z.object({ planId: id, x: share, y: share });
export type Place = z.infer<typeof place>;
