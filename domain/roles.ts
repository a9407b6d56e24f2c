import { z } from 'zod';

export const role = z.enum(['admin', 'operator', 'service', 'viewer']);
export type Role = z.infer<typeof role>;

/** The one role table: routes, the live link and the app all read it. */
const ROLE_TABLE = {
  /** Barriers, groups, schedules, controllers, sensor readings and settings. */
  readSite: ['admin', 'operator', 'service', 'viewer'],
  command: ['admin', 'operator'],
  /** Movements, barrier activity, emergency records, statistics, and who did what. */
  readHistory: ['admin', 'operator', 'viewer'],
  /** What cameras saw at barriers. */
  seePictures: ['admin', 'operator'],
  handleAlerts: ['admin', 'operator', 'service'],
  readPermissions: ['admin', 'operator'],
  /** Who is on site, and roll calls. */
  accountForPeople: ['admin', 'operator'],
  /** Setting and lifting blocks on credentials. */
  block: ['admin', 'operator'],
  /** Credential values, raw readings other than plates, sign-ins and edits. */
  readSensitive: ['admin'],
  managePermissions: ['admin'],
  /** Signing out, and one's own password and codes. An API key never has it. */
  ownAccount: ['admin', 'operator', 'service', 'viewer'],
  /** Users, API keys, webhooks and the rules for signing in. An API key never has it. */
  manageAccounts: ['admin'],
  /** Every other edit, and data protection. */
  administer: ['admin'],
} as const satisfies Record<string, readonly Role[]>;

export type Ability = keyof typeof ROLE_TABLE;

/** Someone who asks, as far as the rules need to know them. */
export interface Caller {
  abilities: readonly Ability[];
}

/** For the backend's own reads, from which no credential's value is hidden. */
export const SEES_EVERYTHING: Caller = { abilities: ['readSensitive'] };

export function can(who: Role | Caller, ability: Ability): boolean {
  return typeof who === 'string'
    ? (ROLE_TABLE[ability] as readonly Role[]).includes(who)
    : who.abilities.includes(ability);
}

export function abilitiesOf(userRole: Role): Ability[] {
  return (Object.keys(ROLE_TABLE) as Ability[]).filter(ability =>
    can(userRole, ability),
  );
}
