import { z } from 'zod';
import { id, instant, name } from './fields';
import { abilitiesOf, role, type Ability } from './roles';

export const keyRole = z.enum([...role.options, 'permissions']);
export type KeyRole = z.infer<typeof keyRole>;

export const apiKeyInput = z.object({
  name,
  role: keyRole,
  expiresAt: instant.nullish(),
  /** A restore switches every key off, until an admin switches it on again. */
  active: z.boolean().optional(),
});
export type ApiKeyInput = z.infer<typeof apiKeyInput>;

export const apiKey = z.object({
  id,
  name: z.string(),
  role: keyRole,
  expiresAt: instant.nullable(),
  active: z.boolean(),
  expired: z.boolean(),
  createdAt: instant,
  lastUsedAt: instant.nullable(),
});
export type ApiKey = z.infer<typeof apiKey>;

export const newApiKey = apiKey.extend({ key: z.string() });
export type NewApiKey = z.infer<typeof newApiKey>;

const FOR_PEOPLE_ONLY: readonly Ability[] = ['manageAccounts', 'ownAccount'];

export function abilitiesOfKey(given: KeyRole): Ability[] {
  // Without `readHistory`, `readSensitive` shows only the credentials of permissions and blocks.
  return given === 'permissions'
    ? ['readPermissions', 'readSensitive', 'managePermissions']
    : abilitiesOf(given).filter(each => !FOR_PEOPLE_ONLY.includes(each));
}
