import { z } from 'zod';

export const role = z.enum(['admin', 'operator', 'service', 'viewer']);
export type Role = z.infer<typeof role>;

/** The one role table: routes, the live link and the app all read it. */
export const ROLE_TABLE = {
  /** Barriers, groups, schedules, controllers, sensor readings and settings. */
  readSite: ['admin', 'operator', 'service', 'viewer'],
  command: ['admin', 'operator'],
  /** Movements, barrier activity, emergency records, statistics, and who did what. */
  readHistory: ['admin', 'operator', 'viewer'],
  handleAlerts: ['admin', 'operator', 'service'],
  readPermissions: ['admin', 'operator'],
  /** Credential values, raw readings other than plates, sign-ins and edits. */
  readSensitive: ['admin'],
  administer: ['admin'],
} as const satisfies Record<string, readonly Role[]>;

export type Ability = keyof typeof ROLE_TABLE;

export function can(userRole: Role, ability: Ability): boolean {
  return (ROLE_TABLE[ability] as readonly Role[]).includes(userRole);
}
