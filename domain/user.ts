import { z } from 'zod';
import { errorBody, id, line } from './fields';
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

export const userChanges = userInput.partial();
export type UserChanges = z.infer<typeof userChanges>;

const ownPassword = z.string().min(1, 'Enter your password').max(200);

export const signInInput = z.object({
  email,
  password: ownPassword,
  code: line(20).nullish(),
});
export type SignInInput = z.infer<typeof signInInput>;

export const signedIn = z.object({ token: z.string(), role, user });
export type SignedIn = z.infer<typeof signedIn>;

export const passwordCheck = z.object({ password: ownPassword });

export const passwordChange = z.object({
  currentPassword: ownPassword,
  password: newPassword,
});
export type PasswordChange = z.infer<typeof passwordChange>;

/** Authenticator apps show the digits in two groups, and people type the space. */
export const codeCheck = z.object({
  code: z
    .string()
    .trim()
    .regex(/^\d{3} ?\d{3}$/, 'Enter the 6-digit code'),
});

/** For an authenticator app: `uri` as a QR code, or `secret` typed in. */
export const codeEnrolment = z.object({ secret: z.string(), uri: z.string() });
export type CodeEnrolment = z.infer<typeof codeEnrolment>;

/** With the code `enrolment_required`, signing in again with a code for `enrolment` enrols the user. */
export const signInRefusal = errorBody.extend({
  enrolment: codeEnrolment.optional(),
});
export type SignInRefusal = z.infer<typeof signInRefusal>;

/** How a user is named in history and beside a lock. */
export function displayName(person: Pick<User, 'name' | 'email'>): string {
  return person.name || person.email;
}
