import type { z } from 'zod';
import type { BlockInput } from '../../domain/block';
import type { outputSetup } from '../../domain/outputs';
import type { PermissionInput } from '../../domain/permission';
import type { ProfileInput } from '../../domain/profile';
import type { RecipientInput } from '../../domain/recipient';
import type { WeeklyWindow } from '../../domain/schedule';
import type { SitePlan } from '../plan';

export const TIMEZONE = 'Europe/Berlin';

export interface Holder extends Omit<
  PermissionInput,
  'validFrom' | 'validTo' | 'targets'
> {
  /** Names of groups or barriers. */
  targets: string[];
  /** Names of profiles. */
  profiles?: string[];
  /** One of many alike, which the simulator does not offer. */
  unlisted?: boolean;
  /** Days from today. */
  from?: number;
  to?: number;
  /** The barriers that they come to, whether or not they may pass there. */
  visits: string[];
  visitsADay: number;
}

/** Its `targets` are names of groups or barriers. */
export type SampleProfile = ProfileInput;

export interface Visitor {
  name: string;
  host: string;
  profile: string;
  /** With none, the pass is a QR code. */
  plate?: string;
  /** Hours from the present one. */
  from: number;
  hours: number;
  maxEntries?: number;
  arrived?: boolean;
  /** Where they come in. */
  barrier: string;
}

export interface SampleSite extends SitePlan {
  folder: string;
  name: string;
  kind: 'cloud' | 'on-premises';
  holders: Holder[];
  profiles?: SampleProfile[];
  visitors?: Visitor[];
  blocks?: BlockInput[];
  /** Whose public holidays fill the calendar. */
  holidayRegion?: string;
  /** Where strangers turn up, the desk lets visitors in, and vehicles leave. */
  mainEntrance: string;
  recipients: RecipientInput[];
}

export function weekdays(start: string, end: string): WeeklyWindow[] {
  return [1, 2, 3, 4, 5].map(day => ({ day, start, end }));
}

type Output = z.input<typeof outputSetup>;

export const floodlight: Output = {
  name: 'floodlight',
  label: 'Floodlight',
  icon: 'light',
  kind: 'latch',
  followsNight: true,
  inEmergency: 'on',
};
export const siren: Output = {
  name: 'siren',
  label: 'Siren',
  icon: 'siren',
  kind: 'latch',
  inEmergency: 'on',
};
export const heater: Output = {
  name: 'heater',
  label: 'Heater',
  icon: 'heater',
  kind: 'latch',
  maxOnSeconds: 7200,
};
export const bell: Output = {
  name: 'bell',
  label: 'Bell',
  icon: 'bell',
  kind: 'pulse',
};
