import { z } from 'zod';
import { id, line } from './fields';
import { role } from './roles';

export const email = z
  .string()
  .trim()
  .toLowerCase()
  .max(254)
  .pipe(z.email('Enter an email address'));
export const newPassword = z
  .string()
  .min(8, 'Use at least 8 characters')
  .max(200);

export const user = z.object({
  id,
  instanceId: id,
  email: z.string(),
  name: z.string().nullable(),
  role,
  active: z.boolean(),
  hasOneTimeCodes: z.boolean(),
});
export type User = z.infer<typeof user>;

export const userInput = z.object({
  email,
  password: newPassword,
  role,
  name: line(100).nullish(),
  active: z.boolean().optional(),
});
export type UserInput = z.infer<typeof userInput>;

export const signInInput = z.object({
  email,
  password: z.string().min(1, 'Enter your password').max(200),
  code: line(20).nullish(),
});
export type SignInInput = z.infer<typeof signInInput>;

export const signedIn = z.object({ token: z.string(), role, user });
export type SignedIn = z.infer<typeof signedIn>;

/** How a user is named in history and beside a lock. */
export function displayName(person: Pick<User, 'name' | 'email'>): string {
  return person.name || person.email;
}
